"""Valid payloads of the availability and horse mutations, for a barn from `create_barn`."""

from tests.support.dates import FRIDAY, MONDAY, TUESDAY, WEDNESDAY
from tests.support.profile_client import generate_id

MONDAY_MORNING = [{"weekday": 1, "start": "09:00", "end": "12:00"}]


def build_barn_hours(_barn, **overrides):
    return {"weekly": MONDAY_MORNING, "cancellationNoticeHours": 24} | overrides


def build_trainer_defaults(_barn, **overrides):
    return {"weekly": MONDAY_MORNING, "slotMinutes": 45, "horsesPerDay": 2} | overrides


def build_trainer_hours(barn, **overrides):
    return {
        "trainerProfileId": barn.trainer.id,
        "weekly": MONDAY_MORNING,
        "slotMinutes": 30,
    } | overrides


def build_hours_exception(barn, **overrides):
    return {
        "id": generate_id(),
        "trainerProfileId": barn.trainer.id,
        "startDate": TUESDAY,
        "endDate": WEDNESDAY,
        "ranges": [],
    } | overrides


def build_horse_limit(barn, **overrides):
    return {"trainerProfileId": barn.trainer.id, "perDay": 2} | overrides


def build_horse_limit_override(barn, **overrides):
    return {
        "id": generate_id(),
        "trainerProfileId": barn.trainer.id,
        "date": FRIDAY,
        "limit": 0,
    } | overrides


def build_venue(_barn, **overrides):
    return {"id": generate_id(), "name": "Round pen", "capacity": 2, "offSite": False} | overrides


def build_venue_block(barn, **overrides):
    return {
        "id": generate_id(),
        "venueId": barn.venue_id,
        "startDate": TUESDAY,
        "start": "09:00",
        "endDate": TUESDAY,
        "end": "12:00",
        "reason": "New footing",
    } | overrides


def build_horse(barn, **overrides):
    return {
        "id": generate_id(),
        "ownerProfileId": barn.client.id,
        "name": "Biscuit",
        "notes": "Needs a long warm-up",
        "maxLessonsPerDay": None,
    } | overrides


def build_rest_period(horse, **overrides):
    return {
        "id": generate_id(),
        "horseId": horse["id"],
        "startDate": TUESDAY,
        "endDate": WEDNESDAY,
        "reason": "Lost a shoe",
    } | overrides


def build_prepayment(barn):
    return {
        "id": generate_id(),
        "clientProfileId": barn.client.id,
        "kind": "lesson",
        "startDate": MONDAY,
        "note": "Check 1042",
    }


def build_package(barn, **overrides):
    return build_prepayment(barn) | {"bookingCount": 10} | overrides


def build_tuition(barn):
    return build_prepayment(barn) | {"endDate": FRIDAY, "makeUpsPerMonth": 1, "makeUpDays": 30}


def build_event(**overrides):
    dates = {"startDate": TUESDAY, "endDate": TUESDAY}
    return {"id": generate_id(), "title": "Farrier", "audience": "everyone"} | dates | overrides
