from datetime import timedelta

import pytest

from tests.support.dates import FRIDAY
from tests.support.factories import build_lesson
from tests.support.payloads import build_rest_period
from tests.support.records import apply_mutation, create_horse, get_revision, pull_values
from tests.support.rows import store_lesson_with_horse
from tests.support.scheduling import cancel_bookings, create_booking


@pytest.fixture
def horse(barn):
    """A horse that `barn.client` rides on Tuesday and that another client owns."""
    horse = create_horse(barn, ownerProfileId=barn.add_client().id)
    store_lesson_with_horse(barn, horse)
    return horse


def pull_codes(barn, since=0):
    return pull_values(barn.client, "bookings", "horseProblemCode", since)


def remove_owner(barn, horse):
    path = f"/memberships/{horse['ownerProfileId']}/remove"
    barn.owner.request("POST", path, json={}).raise_for_status()


def test_rest_period_reaches_the_riders_booking(barn, horse):
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(horse))

    assert pull_codes(barn, revision) == ["horse_resting"]


def test_moving_the_rest_period_clears_the_code(barn, horse):
    period = apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(horse))

    dates = {"startDate": FRIDAY, "endDate": FRIDAY}
    apply_mutation(barn.owner, "saveHorseRestPeriod", period | dates)

    assert pull_codes(barn) == [None]


def test_deleting_the_rest_period_clears_the_code(barn, horse):
    period = apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(horse))

    apply_mutation(barn.owner, "deleteHorseRestPeriod", {"horseRestPeriodId": period["id"]})

    assert pull_codes(barn) == [None]


def test_deleted_horse_has_departed(barn, horse):
    apply_mutation(barn.owner, "deleteHorse", {"horseId": horse["id"]})

    assert pull_codes(barn) == ["horse_departed"]


def test_horse_of_a_removed_member_has_departed(barn, horse):
    remove_owner(barn, horse)

    assert pull_codes(barn) == ["horse_departed"]


def test_new_owner_of_a_departed_horse_clears_the_code(barn, horse):
    remove_owner(barn, horse)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": barn.owner.id})

    assert pull_codes(barn) == [None]


def test_another_horse_clears_the_code(barn, horse):
    apply_mutation(barn.owner, "deleteHorse", {"horseId": horse["id"]})
    booking_ids = pull_values(barn.client, "bookings", "id")

    payload = {"bookingIds": booking_ids, "horseId": create_horse(barn)["id"]}
    apply_mutation(barn.owner, "assignBookingHorse", payload)

    assert pull_codes(barn) == [None]


class TestLoweredMaximum:
    @pytest.fixture(autouse=True)
    def earlier_lesson(self, barn, clock):
        """Another client's lesson, booked before that of `barn.client` on the same horse."""
        horse = create_horse(barn, ownerProfileId=barn.owner.id)
        fields = {"clientProfileId": barn.add_client().id, "start": "14:00", "end": "15:00"}
        lesson = create_booking(barn.owner, build_lesson(barn, horseId=horse["id"], **fields))
        clock.shift(timedelta(minutes=1))
        create_booking(barn.owner, build_lesson(barn, horseId=horse["id"]))
        apply_mutation(barn.owner, "saveHorse", {"id": horse["id"], "maxLessonsPerDay": 1})
        return lesson

    def test_marks_the_last_booked_lesson(self, barn):
        assert pull_codes(barn) == ["horse_lesson_limit_reached"]

    def test_cancelling_the_other_lesson_clears_the_code(self, barn, earlier_lesson):
        cancel_bookings(barn.owner, earlier_lesson)

        assert pull_codes(barn) == [None]

    def test_keeping_the_other_lesson_as_the_excess_clears_the_code(self, barn, earlier_lesson):
        payload = {"code": "horse_lesson_limit_reached", "bookingIds": [earlier_lesson["id"]]}

        apply_mutation(barn.owner, "keepScheduleProblems", payload)

        assert pull_codes(barn) == [None]
