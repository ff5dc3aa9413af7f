import pytest

from tackboard.models import Profile
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.delegates import add_delegate
from tests.support.memberships import add_applicant, create_listed_barn, post_decision
from tests.support.profile_client import generate_id
from tests.support.records import pull_record, pull_values
from tests.support.rows import update_row


def join_barn(barn, member, display_name="Emma Ward", role="client", path="/join"):
    body = {
        "id": generate_id(),
        "barnId": barn.id,
        "joinCode": barn.join_code,
        "role": role,
        "displayName": display_name,
    }
    return member.request("POST", path, json=body).raise_for_status().json()


@pytest.mark.parametrize("display_name", ["Emma Ward", "  emma   WARD "])
def test_same_name_returns_the_existing_profile_unchanged(barn, display_name):
    expected_profile = pull_record(barn.client, "profiles", barn.client.id)

    assert join_barn(barn, barn.client, display_name) == expected_profile
    assert pull_values(barn.owner, "notifications", "type") == []


def test_second_application_returns_the_pending_one(api):
    barn = create_listed_barn(api)
    applicant = add_applicant(barn)

    assert join_barn(barn, applicant, "Nina Park", path="/memberships")["id"] == applicant.id


def test_delegate_gets_the_shared_profile(barn):
    assert join_barn(barn, add_delegate(barn.client))["id"] == barn.client.id


@pytest.mark.parametrize("difference", [{"display_name": "Jack Ward"}, {"role": "trainer"}])
def test_other_name_or_role_creates_a_profile(barn, difference):
    assert join_barn(barn, barn.client, **difference)["id"] != barn.client.id


def test_same_name_on_another_account_creates_a_profile(barn):
    assert join_barn(barn, barn.trainer)["id"] != barn.client.id


def test_member_who_left_gets_a_new_profile(barn):
    post_decision(barn.client, "leave", barn.client)

    assert join_barn(barn, barn.client)["id"] != barn.client.id


def leave_after_trial(barn, **columns):
    update_row(barn, Profile, barn.client.id, trial_ends_at=START_INSTANT, **columns)
    post_decision(barn.client, "leave", barn.client).raise_for_status()


@pytest.mark.parametrize(
    ("display_name", "expected_state"), [("emma ward", "expired"), ("Jack Ward", "trialFaceToFace")]
)
def test_only_another_name_gets_a_new_trial_after_leaving(barn, display_name, expected_state):
    leave_after_trial(barn)

    assert join_barn(barn, barn.client, display_name)["state"] == expected_state


def test_member_who_left_keeps_their_paid_time(barn):
    leave_after_trial(barn, subscription_expires_at=PAID_UNTIL)

    profile = join_barn(barn, barn.client)

    assert (profile["state"], profile["subscriptionActive"]) == ("active", True)


def test_approval_of_a_former_member_neither_starts_nor_promises_a_trial(api):
    barn = create_listed_barn(api)
    leave_after_trial(barn)
    barn.client.id = join_barn(barn, barn.client)["id"]

    response = post_decision(barn.owner, "approve", barn.client)

    assert response.json()["state"] == "expired"
    assert pull_values(barn.client, "notifications", "body") == ["Welcome back to Maple Stables!"]
