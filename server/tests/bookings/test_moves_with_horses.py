import pytest

from tests.support.dates import FRIDAY
from tests.support.factories import build_lesson
from tests.support.records import (
    apply_mutation,
    get_revision,
    list_bookings,
    list_notification_bodies,
)
from tests.support.rows import set_profile_state, store_horse, store_rest_day
from tests.support.scheduling import (
    build_seat,
    build_training_day,
    create_booking,
    create_group_class,
    list_conflict_codes,
    move_booking,
    update_group_class,
)


def create_lesson_on_horse_resting_on_friday(barn, owner):
    horse_id = store_horse(barn, owner)
    store_rest_day(barn, horse_id, FRIDAY)
    return create_booking(barn.trainer, build_lesson(barn, horseId=horse_id))


def get_date_and_horse(barn):
    [booking] = list_bookings(barn.client)
    return booking["date"], booking["horseId"], booking["horseName"]


def test_client_moves_without_a_lesson_horse_that_is_not_free(barn):
    lesson = create_lesson_on_horse_resting_on_friday(barn, barn.owner)

    move_booking(barn.client, lesson, date=FRIDAY)

    assert get_date_and_horse(barn) == (FRIDAY, None, None)


@pytest.mark.parametrize("role", ["client", "trainer"])
def test_participant_is_notified_of_the_dropped_horse(barn, role):
    lesson = create_lesson_on_horse_resting_on_friday(barn, barn.owner)
    revision = get_revision(barn)

    move_booking(barn.client, lesson, date=FRIDAY)

    [body] = list_notification_bodies(getattr(barn, role), revision)
    assert body.endswith("Biscuit can’t make it on Fri, Jan 15, so that ride has no horse yet.")


@pytest.mark.parametrize(("role", "owner_role"), [("client", "client"), ("trainer", "owner")])
def test_move_is_refused_if_the_actor_can_see_the_horse(barn, role, owner_role):
    lesson = create_lesson_on_horse_resting_on_friday(barn, getattr(barn, owner_role))

    result = move_booking(getattr(barn, role), lesson, date=FRIDAY)

    assert list_conflict_codes(result) == ["horse_unavailable"]


def test_lesson_moves_without_a_deleted_horse(barn):
    lesson = create_booking(barn.client, build_lesson(barn, horseId=store_horse(barn, barn.client)))
    apply_mutation(barn.owner, "deleteHorse", {"horseId": lesson["horseId"]})

    move_booking(barn.trainer, lesson, date=FRIDAY)

    assert get_date_and_horse(barn) == (FRIDAY, None, None)


def test_lesson_moves_without_a_former_members_horse(barn):
    horse_owner = barn.add_client()
    lesson = create_booking(barn.owner, build_lesson(barn, horseId=store_horse(barn, horse_owner)))
    set_profile_state(barn, horse_owner, "removed")

    move_booking(barn.trainer, lesson, date=FRIDAY)

    assert get_date_and_horse(barn) == (FRIDAY, None, None)


def test_class_moves_without_a_deleted_horse(barn):
    group_class = create_group_class(barn)
    horse_id = store_horse(barn, barn.owner)
    create_booking(barn.owner, build_seat(group_class, barn.client, horseId=horse_id))
    apply_mutation(barn.owner, "deleteHorse", {"horseId": horse_id})

    update_group_class(barn.trainer, group_class, date=FRIDAY)

    assert get_date_and_horse(barn) == (FRIDAY, None, None)


def test_training_day_of_a_deleted_horse_cannot_move(barn):
    horse_id = store_horse(barn, barn.client)
    training_day = create_booking(barn.client, build_training_day(barn, horse_id))
    apply_mutation(barn.owner, "deleteHorse", {"horseId": horse_id})

    result = move_booking(barn.trainer, training_day, date=FRIDAY)

    assert list_conflict_codes(result) == ["horse_unavailable"]
