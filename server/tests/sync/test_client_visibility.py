"""A client sees the barn's other clients only while they have a trainer."""

import json

import pytest

from tests.support.memberships import add_profile_to_account, assign_trainer, post_decision
from tests.support.records import get_revision, list_ids


@pytest.fixture
def unassigned_client(barn):
    """A client who joined with the code."""
    return add_profile_to_account(barn, barn.add_profile("client", "Ava Park"), "Nina Park")


def test_snapshot_of_a_client_without_a_trainer_has_no_other_client(barn, unassigned_client):
    barn.add_client(state="removed")

    snapshot = unassigned_client.pull_changes()

    assert set(list_ids(snapshot["profiles"])) == {
        barn.owner.id,
        barn.trainer.id,
        unassigned_client.id,
    }
    assert "Emma" not in json.dumps(snapshot)


def test_client_without_a_trainer_does_not_receive_a_later_client(barn, unassigned_client):
    revision = get_revision(barn)

    add_profile_to_account(barn, barn.client, "Max Ward")

    assert "Max Ward" not in json.dumps(unassigned_client.pull_changes(revision))


def test_assignment_brings_the_other_clients_in_an_incremental_pull(barn, unassigned_client):
    revision = get_revision(barn)

    assign_trainer(barn.owner, unassigned_client, barn.trainer)

    changes = unassigned_client.pull_changes(revision)
    assert not changes["isSnapshot"]
    assert barn.client.id in list_ids(changes["profiles"])


@pytest.mark.parametrize(
    "end_assignment",
    [
        pytest.param(lambda barn: assign_trainer(barn.owner, barn.client, None), id="unassigned"),
        pytest.param(lambda barn: post_decision(barn.owner, "remove", barn.trainer), id="removed"),
    ],
)
def test_end_of_the_assignment_removes_the_other_clients(barn, end_assignment):
    other_client = barn.add_client("Leo Grant")
    revision = get_revision(barn)

    end_assignment(barn)

    changes = barn.client.pull_changes(revision)
    assert other_client.id in changes["removedIds"]
    assert "Leo Grant" not in json.dumps(changes)
