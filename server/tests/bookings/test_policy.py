"""The booking policy in creations, moves, waitlists and open-ended series."""

from datetime import timedelta

import pytest

from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import FRIDAY, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.levels import save_policy
from tests.support.records import create_horse, list_bookings, list_notification_bodies, pull_values
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    join_waitlist,
    list_conflict_codes,
    list_waitlist_positions,
    list_weekly_dates,
    move_booking,
    post_bookings,
)
from tests.support.series import TUESDAYS, create_series, list_booked_dates, update_series

# Each excludes a lesson on WEDNESDAY at 10:00, which is 50 hours from now.
LIMITS_AND_CODES = [
    ({"minNoticeHours": 51}, "notice_too_short"),
    ({"maxDaysAhead": 1}, "too_far_ahead"),
    ({"canClientsBookLessons": False}, "lesson_booking_closed"),
]


@pytest.mark.parametrize(("limits", "expected_code"), LIMITS_AND_CODES)
def test_policy_binds_a_clients_booking(barn, limits, expected_code):
    save_policy(barn, **limits)

    response = post_bookings(barn.client, build_lesson(barn, date=WEDNESDAY))

    assert list_conflict_codes(response.json()) == [expected_code]


@pytest.mark.parametrize("limits", [limits for limits, _ in LIMITS_AND_CODES])
def test_policy_does_not_bind_a_trainers_booking(barn, limits):
    save_policy(barn, **limits)

    assert post_bookings(barn.trainer, build_lesson(barn, date=WEDNESDAY)).is_success


@pytest.mark.parametrize(("limits", "expected_code"), LIMITS_AND_CODES)
def test_policy_binds_the_new_time_of_a_clients_move(barn, limits, expected_code):
    lesson = create_booking(barn.client, build_lesson(barn))
    save_policy(barn, **limits)

    assert list_conflict_codes(move_booking(barn.client, lesson, date=WEDNESDAY)) == [expected_code]


def test_upcoming_limit_counts_stored_lessons_and_those_of_the_same_request(barn):
    save_policy(barn, maxUpcomingLessons=2)
    create_booking(barn.trainer, build_lesson(barn, date=FRIDAY))
    lessons = [build_lesson(barn, date=day) for day in (TUESDAY, WEDNESDAY)]

    result = barn.client.push_mutation("createBookings", {"bookings": lessons})

    assert result["conflicts"] == [
        {"bookingId": lessons[1]["id"], "code": "upcoming_limit_reached"}
    ]


def test_upcoming_limit_ignores_a_cancelled_lesson(barn):
    save_policy(barn, maxUpcomingLessons=1)
    cancel_bookings(barn.client, create_booking(barn.client, build_lesson(barn)))

    assert post_bookings(barn.client, build_lesson(barn, date=FRIDAY)).is_success


def test_upcoming_limit_ignores_a_series_that_staff_booked(barn):
    save_policy(barn, maxUpcomingLessons=1)
    create_series(barn)

    assert post_bookings(barn.client, build_lesson(barn, date=FRIDAY)).is_success


def test_client_over_the_upcoming_limit_moves_a_lesson(barn):
    [lesson, *_] = create_series(barn, actor=barn.client)
    save_policy(barn, maxUpcomingLessons=1)

    assert move_booking(barn.client, lesson, date=FRIDAY)["status"] == "applied"


def test_client_changes_the_venue_of_a_lesson_outside_the_policy(barn):
    lesson = create_booking(barn.trainer, build_lesson(barn, date=FRIDAY))
    save_policy(barn, maxDaysAhead=1)

    result = move_booking(barn.client, lesson, venueId=None, offSiteText="The trail")

    assert result["status"] == "applied"


def test_client_moves_a_series_whose_later_dates_are_too_far_ahead(barn):
    [lesson, *_] = create_series(barn)
    save_policy(barn, maxDaysAhead=7)

    update_series(barn.client, lesson, date=FRIDAY)

    assert list_booked_dates(barn.client) == list_weekly_dates(FRIDAY, 3)


def test_policy_does_not_bind_a_trainer_whose_horse_a_colleague_trains(barn):
    horse_owner = barn.add_trainer()
    horse = create_horse(barn, ownerProfileId=horse_owner.id)
    training_day = create_booking(barn.owner, build_training_day(barn, horse["id"]))
    save_policy(barn, maxDaysAhead=1)

    assert move_booking(horse_owner, training_day, date=FRIDAY)["status"] == "applied"


def test_policy_binds_joining_a_waitlist(barn, full_class):
    save_policy(barn, minNoticeHours=48)

    assert list_conflict_codes(join_waitlist(barn.add_client(), full_class)) == ["notice_too_short"]


def test_waiting_client_is_promoted_inside_the_notice(barn, waiting_clients):
    save_policy(barn, minNoticeHours=48)

    cancel_bookings(barn.client, *list_bookings(barn.client))

    assert list_waitlist_positions(waiting_clients) == [None, 1, 2]


def test_promotion_skips_a_client_at_the_upcoming_limit(barn, waiting_clients):
    save_policy(barn, maxUpcomingLessons=1)
    create_booking(
        barn.owner, build_lesson(barn, clientProfileId=waiting_clients[0].id, date=FRIDAY)
    )

    cancel_bookings(barn.client, *list_bookings(barn.client))

    assert list_waitlist_positions(waiting_clients) == [1, None, 2]


class TestOpenEndedSeriesOfClient:
    @pytest.fixture(autouse=True, params=[{"maxDaysAhead": 10}, {"maxUpcomingLessons": 2}])
    def extend_series_under_policy(self, request, barn, collaborators):
        save_policy(barn, **request.param)
        create_series(barn, [TUESDAY], actor=barn.client, isOpenEnded=True)
        extend_open_ended_series(collaborators)

    def test_stops_at_the_limit(self, barn):
        assert list_booked_dates(barn.client) == TUESDAYS[:2]

    def test_reports_no_skipped_date(self, barn):
        assert "seriesSkipped" not in pull_values(barn.owner, "notifications", "type")

    def test_advances_a_week_later(self, barn, clock, collaborators):
        clock.shift(timedelta(weeks=1))

        extend_open_ended_series(collaborators)

        assert list_booked_dates(barn.client) == TUESDAYS[1:]


def test_date_that_is_still_over_the_limit_the_day_before_is_reported(barn, collaborators, clock):
    save_policy(barn, maxUpcomingLessons=1)
    create_series(barn, [TUESDAY], actor=barn.client, isOpenEnded=True)
    create_booking(barn.owner, build_lesson(barn, date="2027-01-22"))
    clock.shift(timedelta(weeks=1))

    extend_open_ended_series(collaborators)

    [body] = [body for body in list_notification_bodies(barn.owner) if "We skipped" in body]
    assert "Jan 19" in body
    assert body.endswith("That’s more upcoming lessons than the barn allows at once.")
