import pytest

from tackboard.bookings import series_limits
from tests.support.dates import FRIDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.records import get_outcome, list_ids
from tests.support.series import create_series, update_series

DISTANT_DATE = "2099-01-06"


def push_series_lesson(actor, barn, **overrides):
    lesson = build_lesson(barn, date=FRIDAY, seriesId=generate_id()) | overrides
    return actor.push_mutation("createBookings", {"bookings": [lesson]})


@pytest.mark.parametrize("times", [{}, {"start": "05:00", "end": "06:00"}], ids=["free", "closed"])
def test_distant_original_date_creates_no_series(barn, times):
    result = push_series_lesson(barn.client, barn, originalDate=DISTANT_DATE, **times)

    assert get_outcome(result) == "validation_failed"


def test_distant_original_date_extends_no_series(barn):
    [lesson, *_] = create_series(barn)

    result = push_series_lesson(
        barn.client, barn, seriesId=lesson["seriesId"], originalDate=DISTANT_DATE
    )

    assert get_outcome(result) == "validation_failed"


@pytest.mark.parametrize("day", [DISTANT_DATE, "2000-01-04"])
def test_pattern_without_occurrences_cannot_move_to_a_distant_date(barn, day):
    lessons = create_series(barn)

    result = update_series(barn.client, lessons[0], date=day, excludedIds=list_ids(lessons))

    assert get_outcome(result) == "validation_failed"


@pytest.mark.parametrize(
    ("role", "expected_outcome"), [("client", "limit_reached"), ("trainer", "applied")]
)
def test_series_count_against_their_creator_only(barn, monkeypatch, role, expected_outcome):
    monkeypatch.setattr(series_limits, "MAX_CLIENT_SERIES_COUNT", 1)
    monkeypatch.setattr(series_limits, "MAX_STAFF_SERIES_COUNT", 1)
    create_series(barn, [WEDNESDAY], actor=barn.client)

    assert get_outcome(push_series_lesson(getattr(barn, role), barn)) == expected_outcome
