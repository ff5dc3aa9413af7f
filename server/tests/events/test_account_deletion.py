import pytest

from tests.support.payloads import build_event
from tests.support.records import apply_mutation, list_notification_bodies, pull_values

NOTE = "Meet at my house, 1 Elm St"


def delete_trainer_account(barn):
    barn.trainer.request("DELETE", "/account").raise_for_status()


@pytest.mark.parametrize(
    ("creator", "author", "expected_note"), [("owner", "trainer", ""), ("trainer", "owner", NOTE)]
)
def test_note_is_erased_with_its_author_not_the_events_creator(
    barn, creator, author, expected_note
):
    event = apply_mutation(getattr(barn, creator), "saveBarnEvent", build_event())
    apply_mutation(getattr(barn, author), "saveBarnEvent", {"id": event["id"], "note": NOTE})

    delete_trainer_account(barn)

    assert pull_values(barn.client, "barnEvents", "note") == [expected_note]


def test_message_in_which_someone_else_sent_the_note_is_erased(barn):
    event = apply_mutation(barn.trainer, "saveBarnEvent", build_event(note=NOTE))
    apply_mutation(barn.owner, "saveBarnEvent", {"id": event["id"], "shouldNotify": True})

    delete_trainer_account(barn)

    assert list_notification_bodies(barn.client) == []
