from datetime import timedelta

import pytest

from tests.support.dates import ONE_HOUR_AGO, TUESDAY
from tests.support.factories import create_barn
from tests.support.profile_client import build_mutation
from tests.support.records import get_booking, get_revision, list_notification_bodies
from tests.support.rows import set_notice_hours, store_horse
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    list_weekly_dates,
)
from tests.support.series import list_booked_dates


@pytest.mark.parametrize("role", ["client", "trainer", "owner"])
def test_cancellation_stores_its_actor_time_and_reason(barn, lesson, role):
    actor = getattr(barn, role)

    cancel_bookings(actor, lesson, reason="Arena frozen")

    assert get_booking(barn.client, lesson) == lesson | {
        "state": "cancelled",
        "cancelledBy": actor.id,
        "cancelledAt": "2027-01-11T13:00:00Z",
        "cancellationCause": "rider" if role == "client" else "barn",
        "cancellationReason": "Arena frozen",
    }


def test_other_member_cannot_cancel_a_lesson(other_member, lesson):
    assert cancel_bookings(other_member, lesson)["code"] == "forbidden"


def test_another_barns_booking_is_not_found(api, lesson):
    assert cancel_bookings(create_barn(api, "Oak Farm").owner, lesson)["code"] == "not_found"


def test_cancellation_with_an_earlier_updated_at_applies(barn, lesson):
    payload = {"bookingIds": [lesson["id"]]}

    barn.client.push_mutation("cancelBookings", payload, updatedAt=ONE_HOUR_AGO)

    assert get_booking(barn.client, lesson)["state"] == "cancelled"


def test_second_cancellation_changes_nothing_even_after_the_start(barn, clock, lesson):
    cancel_bookings(barn.trainer, lesson, reason="Arena frozen")
    revision = get_revision(barn)
    clock.shift(timedelta(days=2))

    result = cancel_bookings(barn.client, lesson, reason="Unwell")

    changes = barn.trainer.pull_changes(revision)
    assert result["status"] == "applied"
    assert (changes["bookings"], changes["notifications"]) == ([], [])


@pytest.mark.parametrize(
    ("role", "elapsed_time", "expected_code"),
    [
        ("client", timedelta(hours=25, minutes=59), None),
        ("client", timedelta(hours=26), "booking_started"),
        ("trainer", timedelta(hours=26), None),
    ],
)
def test_only_staff_cancel_after_the_start(barn, clock, lesson, role, elapsed_time, expected_code):
    mutation = build_mutation("cancelBookings", {"bookingIds": [lesson["id"]]})
    clock.shift(elapsed_time)

    [result] = getattr(barn, role).push_mutations(mutation)

    assert result["code"] == expected_code


@pytest.mark.parametrize(
    ("elapsed_time", "expected_code"),
    [(timedelta(hours=22, minutes=59), None), (timedelta(hours=23), "booking_started")],
)
def test_training_day_starts_when_the_barn_opens(barn, clock, elapsed_time, expected_code):
    horse_id = store_horse(barn, barn.client)
    training_day = create_booking(barn.client, build_training_day(barn, horse_id))
    clock.shift(elapsed_time)

    assert cancel_bookings(barn.client, training_day)["code"] == expected_code


@pytest.mark.parametrize(
    ("role", "notice_hours", "expected_is_late"),
    [("client", 0, False), ("client", 26, False), ("client", 27, True), ("trainer", 27, False)],
)
def test_clients_cancellation_inside_the_notice_period_is_late(
    barn, lesson, role, notice_hours, expected_is_late
):
    set_notice_hours(barn, notice_hours)

    cancel_bookings(getattr(barn, role), lesson)

    assert get_booking(barn.owner, lesson)["isLateCancellation"] is expected_is_late


def test_cancellation_removes_another_clients_busy_record(barn, lesson):
    other_client = barn.add_client()
    revision = get_revision(barn)

    cancel_bookings(barn.client, lesson)

    assert other_client.pull_changes(revision)["removedIds"] == [lesson["id"]]


def test_cancelling_a_class_cancels_its_seats(barn):
    group_class = create_group_class(barn, riders=[barn.client])

    cancel_bookings(barn.trainer, group_classes=[group_class], reason="Storm")

    changes = barn.client.pull_changes()
    assert [
        (record["state"], record["cancellationReason"])
        for record in changes["groupClasses"] + changes["bookings"]
    ] == [("cancelled", "Storm")] * 2


def test_other_member_cannot_cancel_a_class(barn, other_member):
    result = cancel_bookings(other_member, group_classes=[create_group_class(barn)])

    assert result["code"] == "forbidden"


def test_cancelling_later_classes_keeps_the_seats_of_earlier_ones(barn):
    dates = list_weekly_dates(TUESDAY, 4)
    group_classes = [create_group_class(barn, riders=[barn.client], date=day) for day in dates]

    cancel_bookings(barn.trainer, group_classes=group_classes[2:])

    assert list_booked_dates(barn.client) == dates[:2]


def test_cancelling_several_classes_notifies_each_rider_once(barn):
    riders = [barn.client, barn.add_client()]
    dates = list_weekly_dates(TUESDAY, 4)
    group_classes = [create_group_class(barn, riders=riders, date=day) for day in dates]
    revision = get_revision(barn)

    cancel_bookings(barn.trainer, group_classes=group_classes)

    expected_body = (
        "Sarah Cole cancelled 4 Beginner Jumping classes every Tuesday at 4:00 PM, "
        "from Tue, Jan 12 through Tue, Feb 2."
    )
    assert [list_notification_bodies(rider, revision) for rider in riders] == [[expected_body]] * 2


def test_trainer_is_notified_that_a_cancellation_is_late(barn, lesson):
    set_notice_hours(barn, 48)
    revision = get_revision(barn)

    cancel_bookings(barn.client, lesson)

    assert list_notification_bodies(barn.trainer, revision) == [
        "Emma Ward cancelled a lesson on Tue, Jan 12 at 10:00 AM. This is a late cancellation."
    ]
