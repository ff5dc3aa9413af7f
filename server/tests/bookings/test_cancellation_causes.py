import pytest

from tests.support.dates import FRIDAY
from tests.support.factories import build_lesson
from tests.support.memberships import post_decision
from tests.support.profile_client import build_mutation
from tests.support.records import apply_mutation, get_booking, list_bookings
from tests.support.responses import list_invalid_fields
from tests.support.rows import set_notice_hours
from tests.support.scheduling import create_booking, create_group_class, move_booking
from tests.support.series import create_series


def get_cause(barn, booking):
    record = get_booking(barn.owner, booking)
    return record["cancellationCause"], record["isLateCancellation"]


@pytest.mark.parametrize(
    ("role", "fields", "expected_cause"),
    [
        ("trainer", {}, ("barn", False)),
        ("trainer", {"cause": "rider"}, ("rider", False)),
        ("trainer", {"cause": "rider", "isLate": True}, ("rider", True)),
        ("owner", {"cause": "seriesEnd"}, ("seriesEnd", False)),
        ("client", {}, ("rider", False)),
        ("client", {"cause": "barn"}, ("rider", False)),
    ],
)
def test_cancellation_stores_its_cause(barn, lesson, role, fields, expected_cause):
    apply_mutation(getattr(barn, role), "cancelBookings", {"bookingIds": [lesson["id"]]} | fields)

    assert get_cause(barn, lesson) == expected_cause


def test_client_who_ends_a_series_is_late_only_inside_the_notice_period(barn, lesson):
    lessons = [lesson, create_booking(barn.client, build_lesson(barn, date=FRIDAY))]
    set_notice_hours(barn, 48)
    payload = {"bookingIds": [row["id"] for row in lessons], "cause": "seriesEnd"}

    apply_mutation(barn.client, "cancelBookings", payload)

    assert [get_cause(barn, row) for row in lessons] == [("rider", True), ("seriesEnd", False)]


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [({"cause": "rider", "isLate": True}, "barn"), ({"cause": "seriesEnd"}, "seriesEnd")],
)
def test_seat_of_a_cancelled_class_is_never_the_riders_cancellation(barn, fields, expected_cause):
    group_class = create_group_class(barn, riders=[barn.client])
    payload = {"bookingIds": [], "groupClassIds": [group_class["id"]]}

    apply_mutation(barn.trainer, "cancelBookings", payload | fields)

    assert get_cause(barn, *list_bookings(barn.client)) == (expected_cause, False)


@pytest.mark.parametrize(("role", "expected_cause"), [("trainer", "barn"), ("client", "rider")])
def test_account_deletion_stores_the_side_that_left(barn, lesson, role, expected_cause):
    getattr(barn, role).request("DELETE", "/account").raise_for_status()

    assert get_cause(barn, lesson) == (expected_cause, False)


@pytest.mark.usefixtures("lesson")
def test_refused_booking_has_no_cause(barn):
    refused_lesson = build_lesson(barn)

    barn.client.push_mutation("createBookings", {"bookings": [refused_lesson]})

    assert get_cause(barn, refused_lesson) == (None, False)


def test_late_mark_without_the_rider_cause_returns_422(barn, lesson):
    mutation = build_mutation("cancelBookings", {"bookingIds": [lesson["id"]], "isLate": True})

    response = barn.owner.request("POST", "/sync", json={"mutations": [mutation]})

    assert list_invalid_fields(response) == ["mutations.0.payload.isLate"]


@pytest.mark.parametrize("role", ["trainer", "client"])
def test_removal_cancels_a_repeating_lesson_as_a_series_end(barn, role):
    occurrence, *_ = create_series(barn)

    post_decision(barn.owner, "remove", getattr(barn, role))

    assert get_cause(barn, occurrence) == ("seriesEnd", False)


@pytest.mark.parametrize("role", ["trainer", "client"])
def test_removal_cancels_a_single_lesson_as_the_barn(barn, lesson, role):
    post_decision(barn.owner, "remove", getattr(barn, role))

    assert get_cause(barn, lesson) == ("barn", False)


def test_removal_of_a_substitute_cancels_their_date_of_a_series_as_the_barn(barn):
    occurrence, *_ = create_series(barn)
    substitute = barn.add_trainer()
    move_booking(barn.owner, occurrence, trainerProfileId=substitute.id)

    post_decision(barn.owner, "remove", substitute)

    assert get_cause(barn, occurrence) == ("barn", False)
