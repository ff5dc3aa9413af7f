import pytest

from tests.support.actors import resolve_actor
from tests.support.dates import FRIDAY, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.payloads import build_rest_period, build_venue
from tests.support.profile_client import generate_id
from tests.support.rows import store_horse
from tests.support.scheduling import create_booking, move_booking
from tests.support.series import (
    TRAINING_FIELDS,
    TUESDAYS,
    create_class_series,
    create_series,
    list_occurrences,
    list_series,
)

NEXT_DATE = "2027-02-02"


def test_new_series_id_creates_a_series_with_its_pattern_and_template(barn):
    [lesson, *_] = create_series(barn, note="Working on canter")

    [series] = list_series(barn.client)

    assert series == series | {
        "id": lesson["seriesId"],
        "kind": "lesson",
        "state": "fixedTerm",
        "repeatWeeks": 1,
        "nextDates": [NEXT_DATE],
        "trainerProfileId": barn.trainer.id,
        "clientProfileId": barn.client.id,
        "venueId": barn.venue_id,
        "start": "10:00",
        "note": "Working on canter",
    }


def test_training_series_continues_each_of_its_weekdays(barn):
    horse_id = store_horse(barn, barn.client)

    create_series(barn, [TUESDAY, FRIDAY, "2027-01-19"], horseId=horse_id, **TRAINING_FIELDS)

    assert list_series(barn.client)[0]["nextDates"] == ["2027-01-22", "2027-01-26"]


def test_pattern_follows_the_original_date_of_an_occurrence_that_is_created_moved(barn):
    create_series(barn, [WEDNESDAY], originalDate=TUESDAY)

    assert list_series(barn.client)[0]["nextDates"] == ["2027-01-19"]


def test_booking_outside_a_series_has_no_original_date(barn):
    assert create_booking(barn.client, build_lesson(barn))["originalDate"] is None


def test_moved_occurrence_keeps_its_original_date(barn):
    [lesson, *_] = create_series(barn)

    move_booking(barn.trainer, lesson, date=WEDNESDAY)

    assert [row["originalDate"] for row in list_occurrences(barn.client)] == TUESDAYS


@pytest.mark.parametrize(
    "changes", [{"date": "2027-01-22"}, {"venueId": None, "offSiteText": "The show"}]
)
def test_moving_the_last_occurrence_leaves_the_series_unchanged(barn, changes):
    [*_, last_lesson] = create_series(barn)
    expected_series = list_series(barn.client)

    result = move_booking(barn.trainer, last_lesson, **changes)

    assert result["status"] == "applied"
    assert list_series(barn.client) == expected_series


def test_series_whose_every_date_is_refused_is_ended(barn):
    lesson = build_lesson(
        barn, seriesId=generate_id(), isOpenEnded=True, start="05:00", end="06:00"
    )

    barn.trainer.push_mutation("createBookings", {"bookings": [lesson]})

    assert list_series(barn.trainer)[0]["state"] == "ended"


@pytest.mark.parametrize(
    ("viewer_name", "expected_kinds"),
    [
        ("owner", {"lesson", "class", "seat"}),
        ("trainer", {"lesson", "class", "seat"}),
        ("client", {"lesson", "class", "seat"}),
        ("other_trainer", {"class"}),
        ("other_client", {"class"}),
        ("pending", set()),
    ],
)
def test_series_is_as_private_as_its_occurrences(barn, viewer_name, expected_kinds):
    create_series(barn)
    create_class_series(barn)

    viewer = resolve_actor(barn, viewer_name)

    assert {series["kind"] for series in list_series(viewer)} == expected_kinds


@pytest.mark.parametrize(
    ("is_open_ended", "expected_state"), [(False, "fixedTerm"), (True, "openEnded")]
)
def test_stored_series_id_extends_its_series(barn, is_open_ended, expected_state):
    [lesson, *_] = create_series(barn)

    create_series(barn, [NEXT_DATE], seriesId=lesson["seriesId"], isOpenEnded=is_open_ended)

    [series] = list_series(barn.client)
    assert (series["state"], series["nextDates"]) == (expected_state, ["2027-02-09"])


def test_extension_replaces_a_deleted_venue_in_the_template(barn):
    [lesson, *_] = create_series(barn)
    venue = build_venue(barn)
    barn.owner.push_mutation("saveVenue", venue)
    barn.owner.push_mutation("deleteVenue", {"venueId": barn.venue_id})

    create_series(barn, [NEXT_DATE], seriesId=lesson["seriesId"], venueId=venue["id"])

    assert list_series(barn.client)[0]["venueId"] == venue["id"]


class TestExtensionByClient:
    @pytest.fixture
    def template(self, barn):
        fields = {"horseId": store_horse(barn, barn.owner), "note": "Short stirrups"}
        [lesson, *_] = create_series(barn, **fields)
        return fields | {"seriesId": lesson["seriesId"]}

    def test_keeps_the_lesson_horse_and_the_note_with_its_author(self, barn, template):
        [lesson] = create_series(barn, [NEXT_DATE], actor=barn.client, **template)

        assert lesson == lesson | template | {"noteAuthorId": barn.trainer.id}

    def test_books_without_the_lesson_horse_while_it_rests(self, barn, template):
        rest_period = build_rest_period(
            {"id": template["horseId"]}, startDate=NEXT_DATE, endDate=NEXT_DATE
        )
        barn.owner.push_mutation("saveHorseRestPeriod", rest_period)

        [lesson] = create_series(barn, [NEXT_DATE], actor=barn.client, **template)

        assert (lesson["state"], lesson["horseId"]) == ("booked", None)

    @pytest.mark.parametrize(
        "changes", [{"date": "2027-02-03"}, {"date": NEXT_DATE, "start": "14:00", "end": "15:00"}]
    )
    def test_books_without_the_lesson_horse_outside_the_pattern(self, barn, template, changes):
        lesson = create_booking(barn.client, build_lesson(barn, **template, **changes))

        assert lesson["horseId"] is None

    def test_cannot_choose_another_lesson_horse(self, barn, template):
        fields = template | {"date": NEXT_DATE, "horseId": store_horse(barn, barn.owner)}

        lesson = create_booking(barn.client, build_lesson(barn, **fields))

        assert lesson["horseId"] == template["horseId"]
