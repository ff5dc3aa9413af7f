import pytest

from tests.support.dates import MONDAY, TUESDAY
from tests.support.factories import build_lesson
from tests.support.records import get_booking
from tests.support.rows import store_horse
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    move_booking,
)


@pytest.fixture
def training_day(barn):
    horse_id = store_horse(barn, owner=barn.client)
    return create_booking(barn.owner, build_training_day(barn, horse_id, date=MONDAY))


def set_outcome(actor, booking, outcome):
    payload = {"bookingId": booking["id"], "trainingOutcome": outcome}
    return actor.push_mutation("setTrainingOutcome", payload)


@pytest.mark.parametrize("outcome", ["ridden", "lunged", "groundwork", "skipped"])
def test_horse_owner_pulls_the_outcome(barn, training_day, outcome):
    set_outcome(barn.trainer, training_day, outcome)

    assert get_booking(barn.client, training_day)["trainingOutcome"] == outcome


def test_null_clears_the_outcome(barn, training_day):
    set_outcome(barn.trainer, training_day, "ridden")

    set_outcome(barn.trainer, training_day, None)

    assert get_booking(barn.client, training_day)["trainingOutcome"] is None


def test_horse_owner_cannot_mark_the_day_as_skipped(barn, training_day):
    assert set_outcome(barn.client, training_day, "skipped")["code"] == "forbidden"


def test_outcome_of_a_lesson_is_rejected(barn):
    lesson = create_booking(barn.owner, build_lesson(barn, date=MONDAY))

    assert set_outcome(barn.trainer, lesson, "ridden")["code"] == "invalid_state"


def test_outcome_of_a_cancelled_day_is_rejected(barn, training_day):
    cancel_bookings(barn.owner, training_day)

    assert set_outcome(barn.trainer, training_day, "ridden")["code"] == "booking_cancelled"


def test_outcome_of_a_postponed_day_is_rejected(barn, training_day):
    move_booking(barn.owner, training_day, date=TUESDAY)

    assert set_outcome(barn.trainer, training_day, "ridden")["code"] == "invalid_state"
