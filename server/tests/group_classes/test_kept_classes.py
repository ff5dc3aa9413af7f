"""A class that stays booked although it cannot be held."""

import pytest

from tests.support.payloads import build_hours_exception, build_venue_block
from tests.support.records import apply_mutation, list_bookings
from tests.support.scheduling import (
    build_seat,
    cancel_bookings,
    create_group_class,
    list_conflict_codes,
    list_waitlist_positions,
    post_bookings,
)


def close_barn(barn):
    exception = build_hours_exception(barn, trainerProfileId=None)
    return apply_mutation(barn.owner, "saveHoursException", exception)


def mark_trainer_away(barn):
    return apply_mutation(barn.owner, "saveHoursException", build_hours_exception(barn))


def block_venue(barn):
    return apply_mutation(barn.owner, "saveVenueBlock", build_venue_block(barn, end="16:30"))


def delete_venue(barn):
    return apply_mutation(barn.owner, "deleteVenue", {"venueId": barn.venue_id})


CODES_BY_CHANGE = {
    close_barn: "barn_closed",
    mark_trainer_away: "trainer_unavailable",
    block_venue: "venue_unavailable",
    delete_venue: "venue_unavailable",
}


@pytest.mark.parametrize(("apply_change", "expected_code"), CODES_BY_CHANGE.items())
def test_client_cannot_take_a_seat(barn, apply_change, expected_code):
    group_class = create_group_class(barn)
    apply_change(barn)

    response = post_bookings(barn.client, build_seat(group_class, barn.client))

    assert list_conflict_codes(response.json()) == [expected_code]


@pytest.mark.parametrize("apply_change", CODES_BY_CHANGE)
def test_nobody_is_promoted(barn, waiting_clients, apply_change):
    apply_change(barn)

    cancel_bookings(barn.owner, *list_bookings(barn.client))

    assert list_waitlist_positions(waiting_clients) == [1, 2, 3]


def test_reopening_the_day_promotes_the_first_waiting_client(barn, waiting_clients):
    closure = close_barn(barn)
    cancel_bookings(barn.owner, *list_bookings(barn.client))

    apply_mutation(barn.owner, "deleteHoursException", {"hoursExceptionId": closure["id"]})

    assert list_waitlist_positions(waiting_clients) == [None, 1, 2]
