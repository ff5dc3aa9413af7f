import pytest

from tests.support.dates import WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.records import get_booking
from tests.support.responses import get_error, list_invalid_fields
from tests.support.scheduling import create_booking, post_bookings


@pytest.fixture
def refused_lesson(barn):
    lesson = build_lesson(barn, start="05:00", end="06:00")
    barn.client.push_mutation("createBookings", {"bookings": [lesson]})
    return lesson


def build_rebooking(barn, replaced_id, **overrides):
    return build_lesson(barn, date=WEDNESDAY, replacesBookingId=replaced_id, **overrides)


def test_rebooking_stores_the_id_of_the_refused_booking(barn, refused_lesson):
    rebooking = create_booking(barn.client, build_rebooking(barn, refused_lesson["id"]))

    assert get_booking(barn.client, rebooking)["replacesBookingId"] == refused_lesson["id"]


def test_replacing_a_booking_that_was_not_refused_returns_422(barn, lesson):
    response = post_bookings(barn.client, build_rebooking(barn, lesson["id"]))

    assert list_invalid_fields(response) == ["replacesBookingId"]


def test_replacing_an_unknown_booking_returns_404(barn):
    response = post_bookings(barn.client, build_rebooking(barn, generate_id()))

    assert get_error(response) == (404, "not_found")


def test_replacing_the_booking_of_another_client_returns_403(barn, refused_lesson):
    client = barn.add_client()
    rebooking = build_rebooking(barn, refused_lesson["id"], clientProfileId=client.id)

    assert get_error(post_bookings(client, rebooking)) == (403, "forbidden")
