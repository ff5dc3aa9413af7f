import pytest

from tests.support.factories import build_lesson
from tests.support.records import apply_mutation, get_outcome, pull_values
from tests.support.rows import store_horse, store_training_day


@pytest.fixture
def key(barn):
    lesson = build_lesson(barn, note="Poles, please")
    apply_mutation(barn.client, "createBookings", {"bookings": [lesson]})
    return {"bookingId": lesson["id"]}


@pytest.mark.usefixtures("key")
def test_creator_is_the_author_of_the_first_note(barn):
    assert pull_values(barn.trainer, "bookings", "noteAuthorId") == [barn.client.id]


def test_editor_becomes_the_author_of_a_changed_note(barn, key):
    apply_mutation(barn.trainer, "updateBookingNote", key | {"note": "Flatwork"})

    assert pull_values(barn.client, "bookings", "noteAuthorId") == [barn.trainer.id]


@pytest.mark.parametrize("role", ["owner", "trainer"])
def test_client_reads_a_trainer_note_beside_their_own(barn, key, role):
    apply_mutation(getattr(barn, role), "updateBookingNote", key | {"trainerNote": "Bring spurs"})

    [booking] = barn.client.pull_changes()["bookings"]
    assert (booking["note"], booking["trainerNote"]) == ("Poles, please", "Bring spurs")


@pytest.mark.parametrize("text", ["Perfect ride", None])
def test_client_cannot_change_the_trainer_note(barn, key, text):
    result = barn.client.push_mutation("updateBookingNote", key | {"trainerNote": text})

    assert get_outcome(result) == "forbidden"


def test_trainer_cannot_change_the_trainer_note_as_the_horses_owner(barn):
    horse_owner = barn.add_trainer()
    horse_id = store_horse(barn, horse_owner)
    booking_id = store_training_day(barn, client_profile_id=horse_owner.id, horse_id=horse_id)

    payload = {"bookingId": booking_id, "trainerNote": "Went well"}

    assert get_outcome(horse_owner.push_mutation("updateBookingNote", payload)) == "forbidden"
