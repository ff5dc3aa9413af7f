import pytest

from tests.support.delegates import add_delegate, revoke_delegate
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.records import apply_mutation, get_revision


def pull_reachability(viewer, since=0):
    records = viewer.pull_changes(since)["emailReachability"]
    return {record["profileId"]: record["isReachable"] for record in records}


@pytest.mark.parametrize(("email", "expected"), [("leo@example.com", True), (None, False)])
def test_client_is_reachable_if_the_account_has_an_email(barn, email, expected):
    client = barn.add_client(email=email)

    assert pull_reachability(barn.trainer)[client.id] is expected


def test_new_rider_without_an_account_is_unreachable(barn):
    rider = {"id": generate_id(), "displayName": "Walter Brandt"}
    revision = get_revision(barn)

    barn.owner.request("POST", "/memberships/riders", json=rider)

    assert pull_reachability(barn.trainer, revision) == {rider["id"]: False}


def test_client_is_reachable_through_a_delegate(barn):
    add_delegate(barn.client)

    assert pull_reachability(barn.owner)[barn.client.id] is True


def test_client_is_not_reachable_through_a_revoked_delegate(barn):
    revoke_delegate(barn.client, add_delegate(barn.client)).raise_for_status()

    assert pull_reachability(barn.owner)[barn.client.id] is False


def test_pull_after_a_cancellation_reports_that_emails_were_turned_off(barn):
    client = barn.add_client(email="leo@example.com")
    lesson = build_lesson(barn, clientProfileId=client.id)
    apply_mutation(client, "createBookings", {"bookings": [lesson]})
    revision = get_revision(barn)
    client.request("PATCH", "/account", json={"emailNotificationsEnabled": False})

    apply_mutation(barn.trainer, "cancelBookings", {"bookingIds": [lesson["id"]]})

    assert pull_reachability(barn.trainer, revision) == {client.id: False}


def test_client_gets_no_reachability(barn):
    assert pull_reachability(barn.client) == {}


def test_raw_pull_of_the_barn_holds_no_email_address(barn):
    barn.add_client(email="leo@example.com")

    assert "leo@example.com" not in barn.owner.request("GET", "/sync").raise_for_status().text
