import pytest

from tests.support.factories import build_lesson
from tests.support.scheduling import create_booking


@pytest.fixture
def lesson(barn):
    """The record of a lesson that the client booked for Tuesday 10:00, 26 hours from now."""
    return create_booking(barn.client, build_lesson(barn))


@pytest.fixture(params=["client", "trainer"])
def other_member(barn, request):
    """A member who is neither the client nor the trainer of `lesson`."""
    return barn.add_client() if request.param == "client" else barn.add_trainer()
