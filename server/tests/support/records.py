"""Arranging records, and reading them back as a phone would."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from tackboard.bookings.models import Booking
from tackboard.group_classes.models import GroupClass, WaitlistEntry
from tackboard.memberships.models import Profile
from tackboard.notifications.service import create_notification
from tests.support.dates import START_INSTANT, TUESDAY
from tests.support.payloads import build_horse

ONE_HOUR_AGO = (START_INSTANT - timedelta(hours=1)).isoformat()


def apply_mutation(profile, mutation_type, payload, **overrides):
    """Push a mutation that must be applied, and return its payload."""
    result = profile.push_mutation(mutation_type, payload, **overrides)
    assert result["status"] == "applied", result
    return payload


def get_outcome(result):
    """Return the error code of a rejected mutation, or the status of any other."""
    return result["code"] if result["status"] == "rejected" else result["status"]


def get_revision(barn):
    return barn.owner.pull_changes()["revision"]


def list_ids(records):
    return [record["id"] for record in records]


def find_record(records, record_id):
    return next((record for record in records if record["id"] == record_id), None)


def contains_fields(record, fields):
    return fields.items() <= record.items()


def create_horse(barn, **overrides):
    return apply_mutation(barn.owner, "saveHorse", build_horse(barn, **overrides))


def set_profile_state(barn, profile, state):
    with barn.open_write() as write:
        write.session.get_one(Profile, UUID(profile.id)).state = state


def insert_row(barn, model, **columns):
    """Store a row without any rule check, and return its id."""
    row_id = uuid4()
    with barn.open_write() as write:
        write.add_row(model(id=row_id, **columns))
    return str(row_id)


def build_schedule_columns(barn):
    return {
        "state": "booked",
        "trainer_profile_id": UUID(barn.trainer.id),
        "venue_id": UUID(barn.venue_id),
        "date": date.fromisoformat(TUESDAY),
        "start": "10:00",
        "end": "11:00",
        "created_by": UUID(barn.owner.id),
    }


def insert_lesson(barn, horse=None, **columns):
    defaults = {"kind": "lesson", "client_profile_id": UUID(barn.client.id)}
    if horse is not None:
        defaults |= {"horse_id": UUID(horse["id"]), "horse_name": horse["name"]}
    return insert_row(barn, Booking, **build_schedule_columns(barn) | defaults | columns)


def insert_group_class(barn):
    return insert_row(
        barn, GroupClass, title="Pony club", capacity=1, **build_schedule_columns(barn)
    )


def insert_waitlist_entry(barn, **columns):
    return insert_row(
        barn,
        WaitlistEntry,
        group_class_id=UUID(insert_group_class(barn)),
        client_profile_id=UUID(barn.client.id),
        position=1,
        **columns,
    )


def insert_notifications(barn, recipient, titles):
    with barn.open_write() as write:
        for title in titles:
            create_notification(
                write,
                profile_id=UUID(recipient.id),
                notification_type="bookingCreated",
                title=title,
                body="",
                subject_type="booking",
                subject_id=uuid4(),
            )
