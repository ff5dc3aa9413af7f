"""Rows stored directly, without the checks and side effects of a mutation."""

from datetime import date
from uuid import UUID

from tackboard.models import (
    BarnHours,
    Booking,
    GroupClass,
    Horse,
    HorseRestPeriod,
    HoursException,
    Profile,
    WaitlistEntry,
)
from tests.support.dates import TOMORROW


def store_row(barn, model, **columns):
    """Return the new row's id; ids are passed and returned as strings, as in the API."""
    ids = {name: UUID(value) for name, value in columns.items() if name.endswith(("_id", "_by"))}
    row = model(**columns | ids)
    with barn.open_write() as write:
        write.add_rows(row)
        write.session.flush()
        return str(row.id)


def update_row(barn, model, row_id, **columns):
    with barn.open_write() as write:
        row = write.session.get_one(model, UUID(row_id))
        for name, value in columns.items():
            setattr(row, name, value)


def set_profile_state(barn, profile, state):
    update_row(barn, Profile, profile.id, state=state)


def set_notice_hours(barn, hour_count):
    barn_hours_id = barn.owner.pull_changes()["barnHours"]["id"]
    update_row(barn, BarnHours, barn_hours_id, cancellation_notice_hours=hour_count)


def store_horse(barn, owner, name="Biscuit", **columns):
    return store_row(barn, Horse, owner_profile_id=owner.id, name=name, **columns)


def store_rest_day(barn, horse_id, iso_date):
    day = date.fromisoformat(iso_date)
    store_row(barn, HorseRestPeriod, horse_id=horse_id, start_date=day, end_date=day)


def store_closed_date(barn, iso_date):
    day = date.fromisoformat(iso_date)
    store_row(barn, HoursException, start_date=day, end_date=day, ranges=[])


def build_schedule_columns(barn):
    return {
        "state": "booked",
        "trainer_profile_id": barn.trainer.id,
        "created_by": barn.owner.id,
        "date": TOMORROW,
        "start": "10:00",
        "end": "11:00",
    }


def store_lesson(barn, **columns):
    defaults = {"kind": "lesson", "client_profile_id": barn.client.id}
    return store_row(barn, Booking, **build_schedule_columns(barn) | defaults | columns)


def store_lesson_with_horse(barn, horse, **columns):
    return store_lesson(barn, horse_id=horse["id"], horse_name=horse["name"], **columns)


def store_training_day(barn, **columns):
    return store_lesson(barn, kind="training", start=None, end=None, **columns)


def store_class(barn, **columns):
    defaults = {"title": "Pony club", "capacity": 1}
    return store_row(barn, GroupClass, **build_schedule_columns(barn) | defaults | columns)


def store_waitlist_entry(barn, class_id, client, position=1):
    return store_row(
        barn, WaitlistEntry, group_class_id=class_id, client_profile_id=client.id, position=position
    )
