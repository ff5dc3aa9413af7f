"""Builders and shortcuts for tests of bookings and group classes."""

from datetime import date, timedelta

from tests.support.dates import TUESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id

PLACEMENT_FIELDS = ("trainerProfileId", "date", "start", "end", "venueId", "offSiteText")


def list_weekly_dates(first_date, week_count):
    first_day = date.fromisoformat(first_date)
    return [str(first_day + timedelta(weeks=index)) for index in range(week_count)]


def build_training_day(barn, horse_id, **overrides):
    return build_lesson(barn, kind="training", horseId=horse_id, start=None, end=None) | overrides


def build_group_class(barn, **overrides):
    return {
        "id": generate_id(),
        "title": "Beginner Jumping",
        "trainerProfileId": barn.trainer.id,
        "categoryId": None,
        "venueId": barn.venue_id,
        "offSiteText": None,
        "date": TUESDAY,
        "start": "16:00",
        "end": "17:00",
        "capacity": 5,
    } | overrides


def build_seat(group_class, client, **overrides):
    return {
        "id": generate_id(),
        "kind": "lesson",
        "groupClassId": group_class["id"],
        "clientProfileId": client.id,
        **get_placement(group_class),
    } | overrides


def get_placement(record):
    return {field: record.get(field) for field in PLACEMENT_FIELDS}


def post_bookings(actor, *bookings):
    return actor.request("POST", "/bookings", json={"bookings": bookings})


def create_booking(actor, booking):
    [record] = post_bookings(actor, booking).raise_for_status().json()["bookings"]
    return record


def create_group_class(barn, *, riders=(), **overrides):
    """Create a class as the barn profile, with a seat for each of `riders`; return its body."""
    group_class = build_group_class(barn, **overrides)
    seats = [build_seat(group_class, rider) for rider in riders]
    assert push_group_classes(barn.owner, [group_class], seats)["status"] == "applied"
    return group_class


def push_group_classes(actor, group_classes, seats=()):
    return actor.push_mutation(
        "createGroupClasses", {"groupClasses": group_classes, "seats": seats}
    )


def build_move(booking, **changes):
    return {"bookingId": booking["id"], **get_placement(booking), **changes}


def move_booking(actor, booking, **changes):
    return actor.push_mutation("moveBookings", {"moves": [build_move(booking, **changes)]})


def cancel_bookings(actor, *bookings, group_classes=(), reason=None):
    payload = {
        "bookingIds": [booking["id"] for booking in bookings],
        "groupClassIds": [group_class["id"] for group_class in group_classes],
        "reason": reason,
    }
    return actor.push_mutation("cancelBookings", payload)


def update_group_class(actor, group_class, **changes):
    return actor.push_mutation("updateGroupClasses", {"groupClasses": [group_class | changes]})


def join_waitlist(actor, group_class, **overrides):
    payload = {"id": generate_id(), "groupClassId": group_class["id"], "clientProfileId": actor.id}
    return actor.push_mutation("joinWaitlist", payload | overrides)


def list_conflict_codes(result):
    return [conflict["code"] for conflict in result["conflicts"]]


def list_waitlist_positions(clients):
    """Return the position that each client's own phone shows, or None if they are not waiting."""
    return [
        next((entry["position"] for entry in client.pull_changes()["waitlistEntries"]), None)
        for client in clients
    ]
