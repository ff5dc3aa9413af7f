from datetime import timedelta

import pytest

from tackboard.models import Barn, Profile
from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import FRIDAY, PAID_UNTIL, START_INSTANT, TUESDAY
from tests.support.payloads import build_hours_exception, build_rest_period
from tests.support.records import get_revision
from tests.support.rows import store_horse, update_row
from tests.support.scheduling import cancel_bookings, list_weekly_dates, move_booking
from tests.support.series import (
    HORIZON_TUESDAYS,
    TRAINING_FIELDS,
    TUESDAYS,
    create_class_series,
    create_series,
    list_booked_dates,
    list_occurrences,
)


@pytest.fixture
def run_job(collaborators):
    return lambda: extend_open_ended_series(collaborators)


def list_bodies(profile):
    return {notification["body"] for notification in profile.pull_changes()["notifications"]}


def test_books_an_open_ended_lesson_sixteen_weeks_ahead(barn, run_job):
    create_series(barn, isOpenEnded=True)

    run_job()

    assert list_booked_dates(barn.client) == HORIZON_TUESDAYS


def test_books_one_more_date_a_week_later(barn, run_job, clock):
    create_series(barn, HORIZON_TUESDAYS, isOpenEnded=True)
    clock.shift(timedelta(weeks=1))

    run_job()

    assert list_booked_dates(barn.client) == [*HORIZON_TUESDAYS[1:], "2027-05-04"]


def test_books_from_the_template_and_not_from_the_last_occurrence(barn, run_job):
    template = {"horseId": store_horse(barn, barn.owner), "note": "Short stirrups"}
    [*_, last_lesson] = create_series(barn, isOpenEnded=True, **template)
    move_booking(barn.trainer, last_lesson, venueId=None, offSiteText="The show")

    run_job()

    lesson = list_occurrences(barn.client)[-1]
    assert lesson == lesson | template | {"venueId": barn.venue_id, "originalDate": "2027-04-27"}


def test_books_each_weekday_of_training_every_two_weeks(barn, run_job):
    fields = TRAINING_FIELDS | {"horseId": store_horse(barn, barn.client), "repeatWeeks": 2}
    create_series(barn, [TUESDAY, FRIDAY], isOpenEnded=True, **fields)

    run_job()

    expected_dates = [*HORIZON_TUESDAYS[::2], *list_weekly_dates(FRIDAY, 16)[::2]]
    assert list_booked_dates(barn.client) == sorted(expected_dates)


def test_books_a_class_with_its_regular_riders(barn, run_job):
    create_class_series(barn, is_open_ended=True)

    run_job()

    class_ids = [row["id"] for row in list_occurrences(barn.client, "groupClasses")]
    assert list_booked_dates(barn.client, "groupClasses") == HORIZON_TUESDAYS
    assert [seat["groupClassId"] for seat in list_occurrences(barn.client)] == class_ids


def test_does_not_extend_a_fixed_term_series(barn, run_job):
    create_series(barn)

    run_job()

    assert list_booked_dates(barn.client) == TUESDAYS


def test_does_not_lock_a_barn_with_no_date_due(barn, run_job):
    create_series(barn, HORIZON_TUESDAYS, isOpenEnded=True)
    expected_revision = get_revision(barn)

    run_job()

    assert get_revision(barn) == expected_revision


def test_does_not_restore_a_cancelled_date(barn, run_job):
    [*_, last_lesson] = create_series(barn, isOpenEnded=True)
    cancel_bookings(barn.client, last_lesson)

    run_job()

    assert set(HORIZON_TUESDAYS) - set(list_booked_dates(barn.client)) == {last_lesson["date"]}


def test_does_not_restore_a_moved_date(barn, run_job):
    [*_, last_lesson] = create_series(barn, isOpenEnded=True)
    move_booking(barn.trainer, last_lesson, date=FRIDAY)

    run_job()

    assert set(HORIZON_TUESDAYS) - set(list_booked_dates(barn.client)) == {last_lesson["date"]}


def test_books_a_lesson_without_its_horse_while_the_horse_rests(barn, run_job):
    horse_id = store_horse(barn, barn.owner)
    create_series(barn, isOpenEnded=True, horseId=horse_id)
    rest_period = build_rest_period({"id": horse_id}, startDate="2027-04-27", endDate="2027-04-27")
    barn.owner.push_mutation("saveHorseRestPeriod", rest_period)

    run_job()

    assert [row["horseId"] for row in list_occurrences(barn.client)] == [horse_id] * 15 + [None]


def test_sends_no_message_about_the_dates_that_it_books(barn, run_job):
    create_class_series(barn, is_open_ended=True)
    members = (barn.owner, barn.trainer, barn.client)
    expected_bodies = [list_bodies(member) for member in members]

    run_job()

    assert [list_bodies(member) for member in members] == expected_bodies


class TestSkippedDate:
    @pytest.fixture(autouse=True)
    def close_barn_on_last_date(self, barn):
        closure = build_hours_exception(
            barn, trainerProfileId=None, startDate="2027-04-27", endDate="2027-04-27"
        )
        barn.owner.push_mutation("saveHoursException", closure)
        create_class_series(barn, is_open_ended=True)

    def test_is_not_stored(self, barn, run_job):
        run_job()

        changes = barn.owner.pull_changes()
        stored_dates = {row["date"] for row in changes["groupClasses"] + changes["bookings"]}
        assert stored_dates == set(HORIZON_TUESDAYS[:-1])

    def test_is_reported_once_to_the_barn_and_the_trainer(self, barn, run_job):
        run_job()
        run_job()

        assert [
            [
                row["body"]
                for row in member.pull_changes()["notifications"]
                if row["type"] == "seriesSkipped"
            ]
            for member in (barn.owner, barn.trainer, barn.client)
        ] == [
            [
                "We skipped Beginner Jumping with Sarah Cole on Tue, Apr 27 at 4:00 PM. "
                "The barn is closed then."
            ],
            ["We skipped Beginner Jumping on Tue, Apr 27 at 4:00 PM. The barn is closed then."],
            [],
        ]


class TestPausedBarn:
    @pytest.fixture(autouse=True)
    def pause_barn(self, barn):
        create_series(barn, [TUESDAY], isOpenEnded=True)
        update_row(barn, Barn, barn.id, trial_ends_at=START_INSTANT)

    def test_gets_no_new_date(self, barn, run_job):
        run_job()

        assert list_booked_dates(barn.client) == [TUESDAY]

    def test_gets_only_future_dates_after_renewal(self, barn, run_job, clock):
        since = get_revision(barn)
        clock.shift(timedelta(weeks=2))
        update_row(barn, Barn, barn.id, subscription_expires_at=PAID_UNTIL)

        run_job()

        new_dates = [row["date"] for row in barn.client.pull_changes(since)["bookings"]]
        assert sorted(new_dates) == list_weekly_dates("2027-01-26", 16)


@pytest.mark.parametrize(
    ("creator_name", "expected_dates"), [("client", TUESDAYS), ("trainer", HORIZON_TUESDAYS)]
)
def test_books_for_an_expired_client_only_if_staff_made_the_series(
    barn, run_job, creator_name, expected_dates
):
    create_series(barn, actor=getattr(barn, creator_name), isOpenEnded=True)
    update_row(barn, Profile, barn.client.id, trial_ends_at=START_INSTANT)

    run_job()

    assert list_booked_dates(barn.client) == expected_dates


def test_skips_no_date_for_a_trainer_who_expires_and_renews(barn, run_job):
    create_series(barn, isOpenEnded=True)
    create_class_series(barn, is_open_ended=True)
    update_row(barn, Profile, barn.trainer.id, trial_ends_at=START_INSTANT)
    run_job()
    update_row(barn, Profile, barn.trainer.id, subscription_expires_at=PAID_UNTIL)

    run_job()

    assert list_booked_dates(barn.client) == sorted(2 * HORIZON_TUESDAYS)
