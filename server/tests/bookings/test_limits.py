from datetime import timedelta

import pytest

from tackboard.booking_rules import schedule_loader
from tackboard.bookings import limits
from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import TODAY, TUESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.records import get_outcome, get_revision, list_ids
from tests.support.scheduling import (
    build_group_class,
    build_seat,
    cancel_bookings,
    create_booking,
    create_group_class,
    list_conflict_codes,
    list_weekly_dates,
    post_bookings,
    push_group_classes,
)
from tests.support.series import create_series, list_booked_dates


@pytest.mark.parametrize(
    ("role", "expected_result"),
    [("client", ("conflict", ["upcoming_limit_reached"])), ("trainer", ("applied", []))],
)
def test_only_staff_book_a_clients_201st_upcoming_lesson(barn, role, expected_result):
    lessons = [
        build_lesson(barn, date=day, start=f"{hour}:00", end=f"{hour + 1}:00")
        for day in list_weekly_dates(TUESDAY, 51)
        for hour in range(10, 14)
    ]
    post_bookings(barn.client, *lessons[:200]).raise_for_status()

    result = getattr(barn, role).push_mutation("createBookings", {"bookings": [lessons[200]]})

    assert (get_outcome(result), list_conflict_codes(result)) == expected_result


def test_open_ended_series_of_a_client_stops_at_the_default_limit(barn, collaborators, monkeypatch):
    monkeypatch.setattr(schedule_loader, "DEFAULT_MAX_UPCOMING_LESSONS", 5)
    create_series(barn, actor=barn.client, isOpenEnded=True)

    extend_open_ended_series(collaborators)

    assert list_booked_dates(barn.client) == list_weekly_dates(TUESDAY, 5)


@pytest.mark.parametrize("day_offset", [-31, 367, 26_000])
def test_booking_outside_the_window_is_refused_and_not_stored(barn, day_offset):
    day = str(TODAY + timedelta(days=day_offset))
    lessons = [
        build_lesson(barn, date=day, seriesId=generate_id(), repeatWeeks=1),
        build_lesson(barn),
    ]
    revision = get_revision(barn)

    result = barn.client.push_mutation("createBookings", {"bookings": lessons})

    changes = barn.client.pull_changes(revision)
    assert list_conflict_codes(result) == ["outside_booking_window"]
    assert list_ids(changes["bookings"]) == [lessons[1]["id"]]
    assert (changes["series"], changes["notifications"]) == ([], [])


def test_class_outside_the_window_is_not_stored_nor_are_its_seats(barn):
    group_classes = [build_group_class(barn, date=day) for day in ("2099-01-06", TUESDAY)]
    seats = [build_seat(group_class, barn.client) for group_class in group_classes]

    result = push_group_classes(barn.owner, group_classes, seats)

    snapshot = barn.owner.pull_changes()
    assert list_conflict_codes(result) == ["outside_booking_window"] * 2
    assert list_ids(snapshot["groupClasses"]) == [group_classes[1]["id"]]
    assert list_ids(snapshot["bookings"]) == [seats[1]["id"]]


def test_cancelled_bookings_count_against_their_creator_only(barn, monkeypatch):
    monkeypatch.setattr(limits, "MAX_OWN_BOOKING_COUNT", 1)
    monkeypatch.setattr(limits, "MAX_STAFF_BOOKING_COUNT_PER_CLIENT", 1)
    cancel_bookings(barn.client, create_booking(barn.client, build_lesson(barn)))

    responses = [post_bookings(actor, build_lesson(barn)) for actor in (barn.client, barn.trainer)]

    assert [response.status_code for response in responses] == [409, 201]
    assert responses[0].json()["reason"] == "too_many_bookings"


def test_class_past_the_limit_is_refused(barn, monkeypatch):
    monkeypatch.setattr(limits, "MAX_CLASS_COUNT", 1)
    create_group_class(barn)

    result = push_group_classes(barn.owner, [build_group_class(barn)])

    assert get_outcome(result) == "limit_reached"
