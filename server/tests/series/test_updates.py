from datetime import timedelta

import pytest

from tackboard.series.jobs import extend_open_ended_series
from tests.support.actors import resolve_actor
from tests.support.dates import FRIDAY, START_INSTANT, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.payloads import build_rest_period
from tests.support.rows import store_horse
from tests.support.scheduling import (
    cancel_bookings,
    create_booking,
    list_conflict_codes,
    list_weekly_dates,
    move_booking,
)
from tests.support.series import (
    TRAINING_FIELDS,
    TUESDAYS,
    create_class_series,
    create_series,
    list_booked_dates,
    list_occurrences,
    list_series,
    update_series,
)

THURSDAY = "2027-01-14"
THURSDAYS = list_weekly_dates(THURSDAY, 3)


def list_values(viewer, field, collection="bookings"):
    return [row[field] for row in list_occurrences(viewer, collection)]


def test_new_weekday_applies_to_the_pattern_when_the_first_date_was_moved(barn):
    [lesson, *_] = create_series(barn)
    move_booking(barn.trainer, lesson, date=WEDNESDAY)

    update_series(barn.client, lesson, date=THURSDAY)

    assert list_booked_dates(barn.client) == THURSDAYS
    assert list_values(barn.client, "originalDate") == THURSDAYS
    assert list_series(barn.client)[0]["nextDates"] == ["2027-02-04"]


def test_earlier_and_cancelled_occurrences_stay(barn):
    [_, second_lesson, third_lesson, _] = create_series(barn, list_weekly_dates(TUESDAY, 4))
    cancel_bookings(barn.client, third_lesson)

    update_series(barn.client, second_lesson, date="2027-01-21")

    assert list_booked_dates(barn.client) == [TUESDAY, "2027-01-21", "2027-02-04"]


def test_change_from_an_earlier_date_overrides_a_change_from_a_later_one(barn):
    [first_lesson, second_lesson, _] = create_series(barn)
    update_series(barn.trainer, second_lesson, date="2027-01-22")

    update_series(barn.trainer, first_lesson, date=THURSDAY)

    assert list_booked_dates(barn.client) == THURSDAYS


def test_new_time_keeps_the_date_of_a_moved_occurrence(barn):
    [first_lesson, second_lesson, _] = create_series(barn)
    move_booking(barn.trainer, second_lesson, date="2027-01-20")

    update_series(barn.trainer, first_lesson, start="14:00", end="15:00")

    assert list_booked_dates(barn.client) == [TUESDAY, "2027-01-20", "2027-01-26"]
    assert list_values(barn.client, "start") == ["14:00"] * 3


def test_new_weekday_of_training_replaces_only_that_weekday(barn):
    fields = TRAINING_FIELDS | {"horseId": store_horse(barn, barn.client)}
    [tuesday, *_] = create_series(barn, [TUESDAY, FRIDAY, "2027-01-19", "2027-01-22"], **fields)

    update_series(barn.trainer, tuesday, date=WEDNESDAY)

    assert list_booked_dates(barn.client) == [WEDNESDAY, FRIDAY, "2027-01-20", "2027-01-22"]
    assert list_series(barn.client)[0]["nextDates"] == ["2027-01-27", "2027-01-29"]


@pytest.mark.parametrize(
    "changes",
    [
        {"start": "14:00", "end": "15:00"},
        {"venueId": None, "offSiteText": "The beach"},
        {"note": "Short stirrups"},
    ],
)
def test_change_reaches_the_template_and_the_last_occurrence(barn, changes):
    [lesson, *_] = create_series(barn)

    update_series(barn.client, lesson, **changes)

    for record in (list_series(barn.client)[0], list_occurrences(barn.client)[-1]):
        assert record == record | changes


def test_class_moves_with_its_regular_riders_and_continues_on_the_new_weekday(barn, collaborators):
    [group_class, *_] = create_class_series(barn, is_open_ended=True)

    update_series(barn.trainer, group_class, date=THURSDAY, title="Pony club")
    extend_open_ended_series(collaborators)

    assert list_values(barn.client, "originalDate") == list_weekly_dates(THURSDAY, 16)
    assert list_values(barn.client, "groupClassTitle") == ["Pony club"] * 16


def test_new_trainer_of_a_class_takes_over_the_series_of_its_seats(barn):
    [group_class, *_] = create_class_series(barn)
    new_trainer = barn.add_trainer()

    update_series(barn.owner, group_class, trainerProfileId=new_trainer.id)

    assert len(list_series(new_trainer, kind="seat")) == 1
    assert list_series(barn.trainer, kind="seat") == []


def test_new_horse_reaches_the_template_and_the_dates_on_which_it_is_free(barn):
    [lesson, *_] = create_series(barn)
    horse_id = store_horse(barn, barn.owner)
    rest_period = build_rest_period({"id": horse_id}, startDate=TUESDAYS[1], endDate=TUESDAYS[1])
    barn.owner.push_mutation("saveHorseRestPeriod", rest_period)

    update_series(barn.trainer, lesson, horseId=horse_id)

    assert list_values(barn.client, "horseId") == [horse_id, None, horse_id]
    assert list_series(barn.client)[0]["horseId"] == horse_id


def test_change_queued_offline_reaches_the_dates_that_the_job_booked_meanwhile(
    barn, collaborators, clock
):
    [lesson, *_] = create_series(barn, isOpenEnded=True)
    clock.shift(timedelta(hours=1))
    extend_open_ended_series(collaborators)
    payload = {"id": lesson["seriesId"], "occurrenceId": lesson["id"], "date": THURSDAY}

    result = barn.trainer.push_mutation(
        "updateSeries", payload, updatedAt=START_INSTANT.isoformat()
    )

    assert result["status"] == "applied"
    assert list_booked_dates(barn.client) == list_weekly_dates(THURSDAY, 16)


def test_earlier_change_of_weekday_is_superseded_by_a_later_one(barn, clock):
    [lesson, *_] = create_series(barn)
    clock.shift(timedelta(hours=1))
    update_series(barn.owner, lesson, date=THURSDAY)
    payload = {"id": lesson["seriesId"], "occurrenceId": lesson["id"], "date": FRIDAY}

    result = barn.trainer.push_mutation(
        "updateSeries", payload, updatedAt=START_INSTANT.isoformat()
    )

    assert result["status"] == "superseded"
    assert list_values(barn.client, "originalDate") == THURSDAYS
    assert list_series(barn.client)[0]["nextDates"] == ["2027-02-04"]


def test_one_conflict_leaves_the_series_and_its_occurrences_unchanged(barn):
    [lesson, *_] = create_series(barn)
    other_client = barn.add_client()
    create_booking(
        barn.trainer, build_lesson(barn, date=THURSDAYS[2], clientProfileId=other_client.id)
    )
    expected_series = list_series(barn.client)

    result = update_series(barn.client, lesson, date=THURSDAY)

    assert list_conflict_codes(result) == ["trainer_busy"]
    assert list_values(barn.client, "originalDate") == TUESDAYS
    assert list_series(barn.client) == expected_series


def test_trainer_leaves_the_date_of_a_substitute_unchanged(barn):
    [first_lesson, second_lesson, _] = create_series(barn)
    move_booking(barn.owner, second_lesson, trainerProfileId=barn.add_trainer().id)

    update_series(barn.trainer, first_lesson, date=THURSDAY)

    assert list_booked_dates(barn.client) == [THURSDAYS[0], TUESDAYS[1], THURSDAYS[2]]


def test_message_gives_the_old_and_the_new_pattern(barn):
    [lesson, *_] = create_series(barn, list_weekly_dates(TUESDAY, 6))

    update_series(barn.trainer, lesson, date=THURSDAY)

    assert [
        row["body"]
        for row in barn.client.pull_changes()["notifications"]
        if "moved" in row["title"]
    ] == [
        "Sarah Cole moved 6 lessons every Tuesday at 10:00 AM, "
        "from Tue, Jan 12 through Tue, Feb 16. "
        "They’re now every Thursday from 10:00 AM to 11:00 AM, "
        "from Thu, Jan 14 through Thu, Feb 18."
    ]


@pytest.mark.parametrize("actor_name", ["other_client", "other_trainer"])
def test_other_member_cannot_update_a_series(barn, actor_name):
    [lesson, *_] = create_series(barn)

    result = update_series(resolve_actor(barn, actor_name), lesson, note="Mine")

    assert result["code"] == "forbidden"


def test_client_cannot_update_a_class(barn):
    [group_class, *_] = create_class_series(barn)

    assert update_series(barn.client, group_class, title="Mine")["code"] == "forbidden"


def test_client_cannot_choose_a_lesson_horse(barn):
    [lesson, *_] = create_series(barn)

    result = update_series(barn.client, lesson, horseId=store_horse(barn, barn.owner))

    assert result["code"] == "forbidden"


def test_field_of_another_kind_of_series_is_refused(barn):
    [lesson, *_] = create_series(barn)

    assert update_series(barn.trainer, lesson, capacity=3)["code"] == "validation_failed"


def test_occurrence_of_another_series_is_not_found(barn):
    [lesson, *_] = create_series(barn)
    [other_lesson, *_] = create_series(barn, THURSDAYS)

    result = update_series(barn.trainer, lesson | {"id": other_lesson["id"]}, note="Canter")

    assert result["code"] == "not_found"
