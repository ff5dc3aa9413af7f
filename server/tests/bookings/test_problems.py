import pytest

from tests.support.dates import FRIDAY, ONE_HOUR_AGO
from tests.support.records import apply_mutation, create_horse, get_booking, pull_values
from tests.support.scheduling import create_group_class, move_booking, update_group_class


def keep_problem(actor, code, booking, **overrides):
    payload = {"code": code, "bookingIds": [booking["id"]]}
    return actor.push_mutation("keepScheduleProblems", payload, **overrides)


def get_kept_codes(barn, booking):
    return get_booking(barn.client, booking)["keptProblemCodes"]


def test_decisions_of_two_phones_are_both_stored_once(barn, lesson):
    keep_problem(barn.owner, "trainer_away", lesson)

    keep_problem(barn.trainer, "horse_resting", lesson, updatedAt=ONE_HOUR_AGO)
    keep_problem(barn.trainer, "trainer_away", lesson)

    assert get_kept_codes(barn, lesson) == ["horse_resting", "trainer_away"]


def test_move_clears_the_kept_codes(barn, lesson):
    keep_problem(barn.owner, "trainer_away", lesson)

    move_booking(barn.owner, lesson, date=FRIDAY)

    assert get_kept_codes(barn, lesson) == []


def test_another_horse_clears_only_the_horse_codes(barn, lesson):
    keep_problem(barn.owner, "trainer_away", lesson)
    keep_problem(barn.owner, "horse_resting", lesson)

    payload = {"bookingIds": [lesson["id"]], "horseId": create_horse(barn)["id"]}
    apply_mutation(barn.owner, "assignBookingHorse", payload)

    assert get_kept_codes(barn, lesson) == ["trainer_away"]


@pytest.mark.parametrize(
    ("changes", "expected_codes"), [({"title": "Poles"}, ["barn_closed"]), ({"date": FRIDAY}, [])]
)
def test_class_keeps_its_codes_until_it_moves(barn, changes, expected_codes):
    group_class = create_group_class(barn)
    payload = {"code": "barn_closed", "bookingIds": [], "groupClassIds": [group_class["id"]]}
    apply_mutation(barn.trainer, "keepScheduleProblems", payload)

    update_group_class(barn.trainer, group_class, **changes)

    assert pull_values(barn.client, "groupClasses", "keptProblemCodes") == [expected_codes]
