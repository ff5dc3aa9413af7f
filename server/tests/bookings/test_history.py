from datetime import date, timedelta
from uuid import UUID

import pytest

from tackboard.models import Booking, Profile
from tests.support.dates import MONDAY, START_INSTANT, YESTERDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.records import list_ids
from tests.support.responses import list_invalid_fields
from tests.support.rows import store_training_day, update_row
from tests.support.scheduling import create_booking

LAST_THURSDAY = "2027-01-07"
LAST_FRIDAY = "2027-01-08"


def get_page(viewer, **params):
    return viewer.request("GET", "/bookings", params=params).raise_for_status().json()


def store_past_bookings(barn, booking_count):
    """Store cancelled lessons and training days that share dates and start times."""
    with barn.open_write() as write:
        for index in range(booking_count):
            is_lesson = index % 2 == 0
            write.add_rows(
                Booking(
                    kind="lesson" if is_lesson else "training",
                    state="cancelled",
                    trainer_profile_id=UUID(barn.trainer.id),
                    client_profile_id=UUID(barn.client.id),
                    created_by=UUID(barn.client.id),
                    date=date(2026, 12, 1 + index % 3),
                    start="10:00" if is_lesson else None,
                    end="11:00" if is_lesson else None,
                )
            )


@pytest.fixture
def past_lesson(barn):
    return create_booking(barn.trainer, build_lesson(barn, date=LAST_FRIDAY))


@pytest.mark.parametrize("role", ["client", "trainer", "owner"])
def test_participant_receives_a_past_lesson(barn, past_lesson, role):
    assert get_page(getattr(barn, role)) == {"items": [past_lesson], "nextCursor": None}


@pytest.mark.usefixtures("past_lesson")
def test_other_member_does_not_receive_a_past_lesson(other_member):
    assert get_page(other_member)["items"] == []


@pytest.mark.usefixtures("past_lesson")
def test_another_barn_does_not_receive_a_past_lesson(api):
    assert get_page(create_barn(api, "Oak Farm").owner)["items"] == []


@pytest.mark.usefixtures("past_lesson")
@pytest.mark.parametrize(("state", "expected_count"), [("expired", 1), ("removed", 0)])
def test_history_requires_a_current_membership(barn, state, expected_count):
    update_row(barn, Profile, barn.client.id, state=state, trial_ends_at=START_INSTANT)

    assert len(get_page(barn.client)["items"]) == expected_count


def test_bookings_are_ordered_newest_first(barn):
    records = [
        create_booking(barn.trainer, build_lesson(barn, date=day, start=start, end=end))
        for day in (LAST_THURSDAY, LAST_FRIDAY)
        for start, end in (("09:00", "10:00"), ("11:00", "12:00"), ("15:00", "16:00"))
    ]

    assert get_page(barn.client)["items"] == records[::-1]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"),
    [(timedelta(hours=15, minutes=59), 0), (timedelta(hours=16), 1)],
)
def test_booking_enters_history_at_the_barns_midnight(barn, clock, elapsed_time, expected_count):
    create_booking(barn.client, build_lesson(barn, date=MONDAY))
    clock.shift(elapsed_time)

    assert len(get_page(barn.client)["items"]) == expected_count


def test_pages_hold_every_booking_once(barn):
    store_past_bookings(barn, 1100)

    first_page = get_page(barn.owner)
    second_page = get_page(barn.owner, cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), len(second_page["items"])) == (1000, 100)
    assert len({item["id"] for item in first_page["items"] + second_page["items"]}) == 1100


def test_full_last_page_has_no_cursor(barn):
    store_past_bookings(barn, 1000)

    assert get_page(barn.owner)["nextCursor"] is None


@pytest.mark.parametrize(
    "cursor",
    [
        "",
        "abc",
        "2027-01-08_10:00_1",
        f"2027-13-08_10:00_{UUID(int=1)}",
        f"2027-01-08_\0_{UUID(int=1)}",
    ],
)
def test_malformed_cursor_gets_a_field_error(barn, cursor):
    response = barn.client.request("GET", "/bookings", params={"cursor": cursor})

    assert list_invalid_fields(response) == ["cursor"]


def test_trainer_receives_a_past_training_day_of_their_own_horse(barn):
    horse_owner = barn.add_trainer()
    booking_id = store_training_day(barn, client_profile_id=horse_owner.id, date=YESTERDAY)

    page = horse_owner.request("GET", "/bookings").json()

    assert list_ids(page["items"]) == [booking_id]
