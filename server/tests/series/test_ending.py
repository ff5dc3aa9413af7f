from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import TUESDAY
from tests.support.scheduling import move_booking
from tests.support.series import (
    HORIZON_TUESDAYS,
    create_class_series,
    create_series,
    end_series,
    list_booked_dates,
    list_occurrences,
    list_series,
    update_series,
)


def test_ended_series_gets_no_new_date(barn, collaborators):
    [_, *later_lessons] = create_series(barn, isOpenEnded=True)
    end_series(barn.client, *later_lessons)

    extend_open_ended_series(collaborators)

    assert list_booked_dates(barn.client) == [TUESDAY]


def test_ended_series_loses_the_dates_that_the_phone_had_not_pulled(barn, collaborators):
    [_, *later_lessons] = create_series(barn, isOpenEnded=True)
    extend_open_ended_series(collaborators)

    end_series(barn.client, *later_lessons)

    assert list_booked_dates(barn.client) == [TUESDAY]


def test_ending_a_class_ends_the_series_of_its_seats(barn):
    end_series(barn.trainer, group_classes=create_class_series(barn, is_open_ended=True))

    assert [series["state"] for series in list_series(barn.owner)] == ["ended", "ended"]


def test_ending_a_riders_seats_leaves_their_class_running(barn, collaborators):
    create_class_series(barn, is_open_ended=True)
    end_series(barn.client, *list_occurrences(barn.client))

    extend_open_ended_series(collaborators)

    assert list_booked_dates(barn.client, "groupClasses") == HORIZON_TUESDAYS
    assert list_booked_dates(barn.client) == []


def test_substitute_cancels_only_their_own_date(barn, collaborators):
    [lesson, *_] = create_series(barn, isOpenEnded=True)
    substitute = barn.add_trainer()
    move_booking(barn.owner, lesson, trainerProfileId=substitute.id)

    end_series(substitute, lesson)
    extend_open_ended_series(collaborators)

    assert list_booked_dates(barn.client) == HORIZON_TUESDAYS[1:]


def test_edit_of_the_dates_that_an_ending_cancelled_is_rejected(barn):
    _, second_lesson, _ = create_series(barn)
    end_series(barn.client, second_lesson)

    result = update_series(barn.trainer, second_lesson, start="12:00", end="13:00")

    assert result["code"] == "booking_cancelled"
