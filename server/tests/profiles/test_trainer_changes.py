import pytest

from tests.support.memberships import add_applicant, assign_trainer, post_decision
from tests.support.records import apply_mutation, list_notification_bodies, pull_values
from tests.support.rows import store_horse, store_lesson


def replace_trainer(barn, replacement):
    post_decision(
        barn.owner, "remove", barn.trainer, replacementTrainerProfileId=replacement.id
    ).raise_for_status()


def test_client_is_notified_of_a_new_trainer_once(barn):
    trainer = barn.add_trainer("Tom Reyes")

    for _ in range(2):
        assign_trainer(barn.owner, barn.client, trainer)

    assert list_notification_bodies(barn.client) == ["Tom Reyes is now your trainer."]


def test_client_without_a_horse_is_notified_that_the_trainer_offers_only_training(barn):
    assign_trainer(barn.owner, barn.client, barn.add_trainer(offers_lessons=False))

    [body] = list_notification_bodies(barn.client)
    assert body.endswith("They offer only horse training, so add your horse to book.")


def test_approval_names_the_trainer(barn):
    applicant = add_applicant(barn)

    post_decision(barn.owner, "approve", applicant, trainerProfileId=barn.trainer.id)

    [body] = list_notification_bodies(applicant)
    assert body.endswith("Sarah Cole is now your trainer.")


def test_owner_is_notified_of_their_horses_new_trainer_once(barn):
    payload = {"horseId": store_horse(barn, barn.client), "trainerProfileId": barn.trainer.id}

    for _ in range(2):
        apply_mutation(barn.owner, "assignHorseTrainer", payload)

    assert list_notification_bodies(barn.client) == ["Sarah Cole now trains Biscuit."]


def test_trainer_replacement_notifies_a_client_who_has_no_booking(barn):
    replace_trainer(barn, barn.add_trainer("Tom Reyes"))

    assert list_notification_bodies(barn.client) == ["Tom Reyes is now your trainer."]


def test_trainer_replacement_sends_one_message_for_trainer_horse_and_lesson(barn):
    store_horse(barn, barn.client, assigned_trainer_id=barn.trainer.id)
    store_lesson(barn)

    replace_trainer(barn, barn.add_trainer("Tom"))

    [body] = list_notification_bodies(barn.client)
    assert body.startswith("Tom is now your trainer. Tom now trains Biscuit. Maple Stables changed")


@pytest.mark.parametrize(
    ("horse_count", "expected_title"), [(0, "No trainer for now"), (1, "New trainer")]
)
def test_replacement_who_offers_only_training_receives_only_horse_owners(
    barn, horse_count, expected_title
):
    replacement = barn.add_trainer(offers_lessons=False)
    for _ in range(horse_count):
        store_horse(barn, barn.client)

    replace_trainer(barn, replacement)

    trainer_ids = pull_values(barn.client, "assignments", "trainerProfileId")
    assert trainer_ids == [replacement.id] * horse_count
    assert pull_values(barn.client, "notifications", "title") == [expected_title]


@pytest.mark.parametrize(("owner", "offers_training"), [("client", False), ("trainer", True)])
def test_horse_is_not_reassigned_without_training_or_after_its_owners_removal(
    barn, owner, offers_training
):
    store_horse(barn, getattr(barn, owner), assigned_trainer_id=barn.trainer.id)

    replace_trainer(barn, barn.add_trainer(offers_training=offers_training))

    assert pull_values(barn.owner, "horses", "assignedTrainerId") == [None]
