"""Builders and shortcuts for tests of series."""

from tests.support.dates import TUESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.scheduling import (
    build_group_class,
    build_seat,
    list_weekly_dates,
    post_bookings,
    push_group_classes,
)

TUESDAYS = list_weekly_dates(TUESDAY, 3)
# The last is April 27; the horizon of 16 weeks ends on May 3.
HORIZON_TUESDAYS = list_weekly_dates(TUESDAY, 16)
TRAINING_FIELDS = {"kind": "training", "start": None, "end": None}


def create_series(barn, dates=TUESDAYS, *, actor=None, **overrides):
    """Book a weekly series, as the trainer by default, and return the records of its bookings."""
    fields = {"seriesId": generate_id(), "repeatWeeks": 1} | overrides
    bookings = [build_lesson(barn, date=day, **fields) for day in dates]
    return post_bookings(actor or barn.trainer, *bookings).raise_for_status().json()["bookings"]


def create_class_series(barn, *, is_open_ended=False, **seat_overrides):
    """Create a class on `TUESDAYS` with `barn.client` as its regular rider; return its bodies."""
    class_fields = {"seriesId": generate_id(), "repeatWeeks": 1, "isOpenEnded": is_open_ended}
    seat_fields = class_fields | {"seriesId": generate_id()} | seat_overrides
    group_classes = [build_group_class(barn, date=day, **class_fields) for day in TUESDAYS]
    seats = [build_seat(group_class, barn.client, **seat_fields) for group_class in group_classes]
    assert push_group_classes(barn.owner, group_classes, seats)["status"] == "applied"
    return group_classes


def update_series(actor, occurrence, **changes):
    payload = {"id": occurrence["seriesId"], "occurrenceId": occurrence["id"]}
    return actor.push_mutation("updateSeries", payload | changes)


def end_series(actor, *bookings, group_classes=()):
    payload = {
        "bookingIds": [booking["id"] for booking in bookings],
        "groupClassIds": [group_class["id"] for group_class in group_classes],
        "cause": "seriesEnd",
    }
    return actor.push_mutation("cancelBookings", payload)


def list_series(viewer, **fields):
    return [series for series in viewer.pull_changes()["series"] if series == series | fields]


def list_occurrences(viewer, collection="bookings"):
    """Return the booked records of `collection` from today on, by date."""
    records = [row for row in viewer.pull_changes()[collection] if row["state"] == "booked"]
    return sorted(records, key=lambda record: record["date"])


def list_booked_dates(viewer, collection="bookings"):
    return [record["date"] for record in list_occurrences(viewer, collection)]
