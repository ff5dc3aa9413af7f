import pytest

from tests.support.delegates import (
    accept_invitation,
    add_delegate,
    create_invitation,
    create_invitee,
    get_delegates,
    post_invitation,
    revoke_delegate,
    transfer_profile,
)
from tests.support.profile_client import generate_id
from tests.support.records import pull_record, pull_values
from tests.support.responses import get_error


def test_holder_and_delegate_swap_rights(barn):
    holder = barn.add_client(email="leo@example.com")
    delegate = add_delegate(holder)

    transfer_profile(holder, delegate).raise_for_status()

    [listed_delegate] = get_delegates(delegate).json()["delegates"]
    assert listed_delegate["email"] == "leo@example.com"
    assert get_error(post_invitation(holder)) == (403, "forbidden")


def test_transfer_arrives_in_the_next_pull(barn):
    delegate = add_delegate(barn.client)
    revision = delegate.pull_changes()["revision"]

    transfer_profile(barn.client, delegate)

    assert pull_values(delegate, "profiles", "accountId", revision) == [delegate.account_id]


def test_new_holder_is_notified(barn):
    delegate = add_delegate(barn.client)

    transfer_profile(barn.client, delegate)

    assert pull_values(delegate, "notifications", "type") == ["profileTransferred"]


def test_holder_without_an_email_loses_access(barn):
    transfer_profile(barn.client, add_delegate(barn.client))

    assert get_error(barn.client.request("GET", "/sync")) == (410, "profile_deleted")


def test_barn_is_not_deleted_with_the_account_of_its_previous_owner(barn):
    new_owner = add_delegate(barn.owner)
    transfer_profile(barn.owner, new_owner)

    barn.owner.request("DELETE", "/account").raise_for_status()

    assert new_owner.pull_changes()["barn"]["joinCode"] == barn.join_code


def test_previous_owners_trainer_profile_starts_its_own_trial(barn):
    trainer = {"id": generate_id(), "displayName": "Ann Maple"}
    barn.owner.request("POST", "/memberships/owner-trainer", json=trainer).raise_for_status()
    new_owner = add_delegate(barn.owner)

    transfer_profile(barn.owner, new_owner)

    record = pull_record(new_owner, "profiles", trainer["id"])
    assert (record["coveredByBarn"], record["accessEndsAt"]) == (False, "2027-02-10T13:00:00Z")


def test_transfer_invalidates_the_previous_holders_codes(barn):
    code = create_invitation(barn.client)

    transfer_profile(barn.client, add_delegate(barn.client))

    response = accept_invitation(create_invitee(barn.client, "leo@example.com"), code)
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("create_account", [create_invitee, add_delegate])
def test_transfer_to_an_unrelated_account_or_a_revoked_delegate_returns_404(barn, create_account):
    account = create_account(barn.client)
    revoke_delegate(barn.client, account)

    assert get_error(transfer_profile(barn.client, account)) == (404, "not_found")
