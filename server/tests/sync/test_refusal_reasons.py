from tests.support.factories import build_lesson
from tests.support.rows import set_profile_state, store_horse, store_lesson
from tests.support.scheduling import cancel_bookings, post_bookings


def push_lesson(actor, barn, **overrides):
    return actor.push_mutation("createBookings", {"bookings": [build_lesson(barn, **overrides)]})


def get_refusal(body):
    return body["code"], body["reason"]


def test_lesson_with_another_trainer_gives_trainer_not_assigned(barn):
    result = push_lesson(barn.client, barn, trainerProfileId=barn.add_trainer().id)

    assert get_refusal(result) == ("forbidden", "trainer_not_assigned")


def test_lesson_of_another_length_gives_wrong_lesson_length(barn):
    result = push_lesson(barn.client, barn, end="10:30")

    assert get_refusal(result) == ("forbidden", "wrong_lesson_length")


def test_lesson_on_the_horse_of_another_client_gives_not_own_horse(barn):
    result = push_lesson(barn.client, barn, horseId=store_horse(barn, barn.add_client()))

    assert get_refusal(result) == ("forbidden", "not_own_horse")


def test_cancelling_the_lesson_of_another_trainer_gives_not_own_booking(barn):
    result = cancel_bookings(barn.add_trainer(), {"id": store_lesson(barn)})

    assert get_refusal(result) == ("forbidden", "not_own_booking")


def test_lesson_for_a_removed_client_gives_member_left(barn):
    set_profile_state(barn, barn.client, "removed")

    assert get_refusal(push_lesson(barn.trainer, barn)) == ("not_found", "member_left")


def test_error_response_has_the_reason(barn):
    response = post_bookings(barn.client, build_lesson(barn, end="10:30"))

    assert get_refusal(response.json()) == ("forbidden", "wrong_lesson_length")
