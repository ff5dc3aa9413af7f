"""`cancelBookings` with `onlyIfInvalid`."""

from datetime import timedelta

import pytest

from tests.support.dates import ONE_HOUR_AGO, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.payloads import build_horse_limit, build_hours_exception, build_trainer_hours
from tests.support.profile_client import build_mutation
from tests.support.records import apply_mutation, get_booking, get_revision, list_ids, pull_record
from tests.support.rows import store_closed_date, store_horse
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    move_booking,
)


def build_payload(*bookings, **overrides):
    return {"bookingIds": list_ids(bookings), "onlyIfInvalid": True} | overrides


def cancel_if_invalid(actor, *bookings, **overrides):
    apply_mutation(actor, "cancelBookings", build_payload(*bookings, **overrides))


def list_states(barn, *bookings):
    return [get_booking(barn.owner, booking)["state"] for booking in bookings]


@pytest.fixture
def training_days(barn, clock):
    """Three training days on one date, in the order of booking, under a limit of two."""
    bookings = []
    for name in ("Atlas", "Biscuit", "Clover"):
        horse_id = store_horse(barn, barn.client, name)
        bookings.append(create_booking(barn.client, build_training_day(barn, horse_id)))
        clock.shift(timedelta(minutes=1))
    apply_mutation(barn.trainer, "saveHorseLimit", build_horse_limit(barn, perDay=2))
    return bookings


def test_lesson_and_class_on_a_closed_date_are_cancelled(barn, lesson):
    group_class = create_group_class(barn)
    store_closed_date(barn, TUESDAY)

    cancel_if_invalid(barn.owner, lesson, groupClassIds=[group_class["id"]])

    assert list_states(barn, lesson) == ["cancelled"]
    assert pull_record(barn.owner, "groupClasses", group_class["id"])["state"] == "cancelled"


def test_valid_class_stays_booked(barn):
    group_class = create_group_class(barn, riders=[barn.client])

    cancel_if_invalid(barn.owner, groupClassIds=[group_class["id"]])

    assert pull_record(barn.owner, "groupClasses", group_class["id"])["state"] == "booked"


def test_lesson_stays_booked_when_the_hours_change_is_superseded(barn, lesson):
    mornings = [{"weekday": 2, "start": "09:00", "end": "12:00"}]
    afternoons = [{"weekday": 2, "start": "13:00", "end": "17:00"}]
    apply_mutation(barn.owner, "saveTrainerHours", build_trainer_hours(barn, weekly=mornings))

    barn.trainer.push_mutations(
        build_mutation(
            "saveTrainerHours", build_trainer_hours(barn, weekly=afternoons), updatedAt=ONE_HOUR_AGO
        ),
        build_mutation("cancelBookings", build_payload(lesson), updatedAt=ONE_HOUR_AGO),
    )

    assert list_states(barn, lesson) == ["booked"]


def test_lesson_that_moved_to_an_open_date_stays_booked(barn, lesson):
    move_booking(barn.client, lesson, date=WEDNESDAY)
    apply_mutation(barn.trainer, "saveHoursException", build_hours_exception(barn, endDate=TUESDAY))

    cancel_if_invalid(barn.trainer, lesson)

    assert list_states(barn, lesson) == ["booked"]


def test_lesson_older_than_the_booking_window_stays_booked(barn, clock):
    lesson = create_booking(barn.owner, build_lesson(barn, date="2026-12-15"))
    revision = get_revision(barn)
    clock.shift(timedelta(days=10))

    cancel_if_invalid(barn.owner, lesson)

    assert barn.owner.pull_changes(since=revision)["bookings"] == []


def test_last_booked_is_cancelled_over_a_limit_whichever_was_edited_last(barn, training_days):
    note = {"bookingId": training_days[0]["id"], "note": "Lunge first"}
    apply_mutation(barn.client, "updateBookingNote", note)

    cancel_if_invalid(barn.trainer, *reversed(training_days))

    assert list_states(barn, *training_days) == ["booked", "booked", "cancelled"]


def test_chosen_booking_is_cancelled_over_a_limit(barn, training_days):
    cancel_if_invalid(barn.trainer, training_days[0])

    assert list_states(barn, *training_days) == ["cancelled", "booked", "booked"]


def test_booking_stays_once_another_cancellation_satisfies_the_limit(barn, training_days):
    cancel_bookings(barn.client, training_days[0])

    cancel_if_invalid(barn.trainer, training_days[2])

    assert list_states(barn, *training_days) == ["cancelled", "booked", "booked"]


def test_booking_of_another_member_is_forbidden(lesson, other_member):
    result = other_member.push_mutation("cancelBookings", build_payload(lesson))

    assert result["code"] == "forbidden"
