import json

import pytest

from tests.support.factories import build_lesson
from tests.support.memberships import add_applicant, post_decision
from tests.support.records import apply_mutation, create_horse, pull_values


def book_training_day(barn):
    booking = build_lesson(
        barn, kind="training", start=None, end=None, horseId=create_horse(barn)["id"]
    )
    apply_mutation(barn.client, "createBookings", {"bookings": [booking]})


def remove_trainer(barn):
    return post_decision(barn.owner, "remove", barn.trainer)


def link_trainer(barn):
    return post_decision(
        barn.owner, "link", barn.add_trainer(), linkedFromProfileId=barn.trainer.id
    )


@pytest.mark.parametrize("end_membership", [remove_trainer, link_trainer])
@pytest.mark.parametrize("is_fresh_phone", [True, False])
def test_former_member_receives_only_messages_about_their_membership(
    barn, end_membership, is_fresh_phone
):
    book_training_day(barn)
    snapshot = barn.trainer.pull_changes()
    assert "Emma Ward booked a training day for Biscuit" in snapshot["notifications"][0]["body"]

    end_membership(barn).raise_for_status()

    changes = barn.trainer.pull_changes(0 if is_fresh_phone else snapshot["revision"])
    assert changes["isSnapshot"]
    assert [record["type"] for record in changes["notifications"]] == ["membershipRemoved"]
    assert [text for text in ("Emma", "Biscuit", "Jan 12") if text in json.dumps(changes)] == []


def test_former_client_does_not_receive_the_approval_that_names_their_trainer(barn):
    client = add_applicant(barn)
    post_decision(barn.owner, "approve", client, trainerProfileId=barn.trainer.id)

    post_decision(barn.owner, "remove", client).raise_for_status()

    assert "Sarah" not in json.dumps(client.pull_changes())


@pytest.mark.parametrize("name", ["Jan", "Biscuit", "Emma Ward"])
def test_deletion_keeps_a_message_that_has_the_name_but_no_mention(barn, name):
    book_training_day(barn)

    barn.add_trainer(name).request("DELETE", "/account").raise_for_status()

    assert pull_values(barn.trainer, "notifications", "type") == ["bookingCreated"]


def test_deletion_erases_a_message_that_has_an_earlier_name(barn):
    book_training_day(barn)
    profile = {"id": barn.client.id, "offersLessons": False, "offersTraining": False}
    apply_mutation(barn.client, "saveProfile", profile | {"displayName": "Em"})

    barn.client.request("DELETE", "/account").raise_for_status()

    assert "Emma Ward" not in json.dumps(barn.trainer.pull_changes())
