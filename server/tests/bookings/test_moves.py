from datetime import timedelta

import pytest

from tests.support.dates import FRIDAY, ONE_HOUR_AGO, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.profile_client import build_mutation
from tests.support.records import get_booking, get_revision, list_bookings
from tests.support.rows import set_notice_hours, store_closed_date, store_horse
from tests.support.scheduling import (
    build_move,
    build_seat,
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    list_conflict_codes,
    list_weekly_dates,
    move_booking,
)


@pytest.mark.parametrize("role", ["client", "trainer", "owner"])
def test_participant_moves_a_lesson(barn, lesson, role):
    changes = {
        "date": FRIDAY,
        "start": "14:00",
        "end": "15:00",
        "venueId": None,
        "offSiteText": "Beach",
    }

    result = move_booking(getattr(barn, role), lesson, **changes)

    assert result["status"] == "applied"
    assert list_bookings(barn.client) == [lesson | changes]


def test_client_moves_a_training_day(barn):
    horse_id = store_horse(barn, barn.client)
    training_day = create_booking(barn.client, build_training_day(barn, horse_id))

    move_booking(barn.client, training_day, date=FRIDAY)

    assert get_booking(barn.client, training_day)["date"] == FRIDAY


def test_lesson_moves_onto_part_of_its_own_time(barn, lesson):
    assert move_booking(barn.client, lesson, start="10:30", end="11:30")["status"] == "applied"


def test_series_shifts_by_a_week_onto_its_own_dates(barn):
    dates = list_weekly_dates(TUESDAY, 4)
    lessons = [create_booking(barn.client, build_lesson(barn, date=day)) for day in dates[:-1]]
    moves = [build_move(lesson, date=day) for lesson, day in zip(lessons, dates[1:], strict=True)]

    barn.client.push_mutation("moveBookings", {"moves": moves})

    assert sorted(booking["date"] for booking in list_bookings(barn.client)) == dates[1:]


def test_one_conflict_rejects_every_move(barn, lesson):
    second_lesson = create_booking(barn.client, build_lesson(barn, date=WEDNESDAY))
    revision = get_revision(barn)
    moves = [build_move(lesson, date=FRIDAY), build_move(second_lesson, date=FRIDAY)]

    result = barn.client.push_mutation("moveBookings", {"moves": moves})

    changes = barn.trainer.pull_changes(revision)
    assert result["status"] == "rejected"
    assert result["conflicts"] == [{"bookingId": second_lesson["id"], "code": "trainer_busy"}]
    assert (changes["bookings"], changes["notifications"]) == ([], [])


def test_rejected_move_leaves_the_old_time_taken_for_the_rest_of_the_batch(barn, lesson):
    store_closed_date(barn, FRIDAY)

    results = barn.trainer.push_mutations(
        build_mutation("moveBookings", {"moves": [build_move(lesson, date=FRIDAY)]}),
        build_mutation("createBookings", {"bookings": [build_lesson(barn)]}),
    )

    assert [list_conflict_codes(result) for result in results] == [
        ["barn_closed"],
        ["trainer_busy"],
    ]


@pytest.mark.parametrize(
    ("role", "expected_code"), [("owner", None), ("trainer", "forbidden"), ("client", "forbidden")]
)
def test_only_the_barn_changes_the_trainer(barn, lesson, role, expected_code):
    result = move_booking(getattr(barn, role), lesson, trainerProfileId=barn.add_trainer().id)

    assert result["code"] == expected_code


def test_other_member_cannot_move_a_lesson(other_member, lesson):
    assert move_booking(other_member, lesson, date=FRIDAY)["code"] == "forbidden"


@pytest.mark.parametrize(
    ("end", "expected_code"), [("10:45", None), ("11:00", None), ("11:30", "forbidden")]
)
def test_client_moves_with_the_staff_chosen_length_or_one_slot(barn, end, expected_code):
    lesson = create_booking(barn.trainer, build_lesson(barn, end="10:45"))

    assert move_booking(barn.client, lesson, date=FRIDAY, end=end)["code"] == expected_code


def test_client_keeps_a_staff_assigned_horse(barn):
    lesson = create_booking(barn.trainer, build_lesson(barn, horseId=store_horse(barn, barn.owner)))

    move_booking(barn.client, lesson, date=FRIDAY)

    assert list_bookings(barn.client) == [lesson | {"date": FRIDAY}]


@pytest.mark.parametrize(
    ("role", "expected_code"), [("client", "booking_started"), ("trainer", None)]
)
def test_only_staff_move_a_lesson_that_has_started(barn, clock, lesson, role, expected_code):
    clock.shift(timedelta(hours=26))

    assert move_booking(getattr(barn, role), lesson, date=FRIDAY)["code"] == expected_code


@pytest.mark.parametrize(
    ("role", "notice_hours", "expected_code"),
    [("client", 26, None), ("client", 27, "inside_notice_period"), ("trainer", 27, None)],
)
def test_only_staff_move_a_lesson_inside_the_notice_period(
    barn, lesson, role, notice_hours, expected_code
):
    set_notice_hours(barn, notice_hours)

    assert move_booking(getattr(barn, role), lesson, date=FRIDAY)["code"] == expected_code


def test_client_cannot_move_a_lesson_into_the_past(barn, lesson):
    result = move_booking(barn.client, lesson, date="2027-01-08")

    assert list_conflict_codes(result) == ["outside_booking_window"]


def test_move_to_another_date_clears_a_no_show(barn, lesson):
    barn.trainer.push_mutation("setAttendance", {"bookingId": lesson["id"], "attendance": "noShow"})

    move_booking(barn.trainer, lesson, date=FRIDAY)

    assert get_booking(barn.trainer, lesson)["attendance"] is None


def test_cancelled_lesson_cannot_be_moved(barn, lesson):
    cancel_bookings(barn.trainer, lesson)

    assert move_booking(barn.client, lesson, date=FRIDAY)["code"] == "booking_cancelled"


def test_seat_cannot_be_moved_without_its_class(barn):
    seat = create_booking(barn.client, build_seat(create_group_class(barn), barn.client))

    assert move_booking(barn.owner, seat, date=FRIDAY)["code"] == "invalid_state"


def test_move_cannot_remove_a_lessons_time(barn, lesson):
    assert move_booking(barn.owner, lesson, start=None, end=None)["code"] == "validation_failed"


def test_move_to_another_barns_venue_is_not_found(api, barn, lesson):
    venue_id = create_barn(api, "Oak Farm").venue_id

    assert move_booking(barn.owner, lesson, venueId=venue_id)["code"] == "not_found"


def test_move_made_before_the_latest_change_is_superseded(barn, lesson):
    payload = {"moves": [build_move(lesson, date=FRIDAY)]}

    result = barn.trainer.push_mutation("moveBookings", payload, updatedAt=ONE_HOUR_AGO)

    assert result["status"] == "superseded"


def test_two_moves_of_one_booking_get_a_422(barn, lesson):
    moves = [build_move(lesson, date=day) for day in (WEDNESDAY, FRIDAY)]
    mutations = [build_mutation("moveBookings", {"moves": moves})]

    assert barn.owner.request("POST", "/sync", json={"mutations": mutations}).status_code == 422
