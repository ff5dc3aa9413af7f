"""What a delegate reads and writes, and how that ends."""

from unittest.mock import ANY

import pytest

from tackboard.notifications.jobs import send_notification_emails
from tackboard.transactions import writes
from tests.support.actors import resolve_actor
from tests.support.delegates import DELEGATE_EMAIL, add_delegate, get_delegates, revoke_delegate
from tests.support.factories import build_lesson
from tests.support.memberships import add_applicant, add_profile_to_account, post_decision
from tests.support.notifications import notify_profile
from tests.support.records import apply_mutation, get_revision, list_bookings, pull_values
from tests.support.responses import get_error
from tests.support.sockets import open_socket, receive_close
from tests.support.writes import prepare_barn_writes, send_write


@pytest.fixture
def delegate(barn):
    return add_delegate(barn.client)


@pytest.mark.parametrize("actor_name", ["owner", "trainer", "client", "other_client"])
@pytest.mark.parametrize("path", ["/sync", "/sync?since=1", "/bookings"])
def test_delegate_receives_the_holders_raw_response(barn, actor_name, path):
    prepare_barn_writes(barn)
    holder = resolve_actor(barn, actor_name)

    response = add_delegate(holder).request("GET", path).raise_for_status()

    assert response.text == holder.request("GET", path).text


def test_no_raw_sync_response_reveals_a_delegate_or_the_holders_email(barn):
    holder = barn.add_client(email="leo@example.com")
    delegate = add_delegate(holder)

    for viewer in (barn.owner, barn.trainer, barn.client, holder, delegate):
        text = viewer.request("GET", "/sync").raise_for_status().text
        assert "@" not in text
        assert delegate.account_id not in text


def test_delegate_cannot_read_another_profile_of_the_holder(barn, delegate):
    delegate.id = add_profile_to_account(barn, barn.client, "Jack Ward").id

    assert get_error(delegate.request("GET", "/sync")) == (403, "forbidden")
    assert "Jack" not in delegate.request("GET", "/profiles").text


def test_delegate_cannot_list_the_delegates(delegate):
    assert get_error(get_delegates(delegate)) == (403, "forbidden")


def test_delegates_booking_is_the_profiles(barn, delegate):
    apply_mutation(delegate, "createBookings", {"bookings": [build_lesson(barn)]})

    assert [booking["createdBy"] for booking in list_bookings(barn.client)] == [barn.client.id]


def test_holder_and_delegate_each_get_the_email(barn, collaborators, smtp_server):
    holder = barn.add_client(email="leo@example.com")
    add_delegate(holder)

    notify_profile(barn, holder)
    send_notification_emails(collaborators, smtp_server.settings)

    assert sorted(smtp_server.recipients) == [DELEGATE_EMAIL, "leo@example.com"]


def test_barns_delegate_cannot_link_away_or_remove_a_profile_of_the_holder(barn):
    child = add_profile_to_account(barn, barn.owner, "Jack Ward")
    assistant = add_delegate(barn.owner)

    responses = [
        post_decision(assistant, "link", add_applicant(barn), linkedFromProfileId=child.id),
        post_decision(assistant, "remove", child),
    ]

    assert [response.json()["reason"] for response in responses] == ["holder_required"] * 2


def test_linking_does_not_share_the_new_profile(barn, delegate):
    applicant = add_applicant(barn)
    post_decision(barn.owner, "link", applicant, linkedFromProfileId=barn.client.id)

    [account_profile] = delegate.request("GET", "/profiles").json()

    assert account_profile["profile"]["state"] == "removed"


def test_linking_notifies_the_delegate_and_the_new_holder_that_sharing_ended(barn, delegate):
    applicant = add_applicant(barn)

    post_decision(barn.owner, "link", applicant, linkedFromProfileId=barn.client.id)

    for reader in (delegate, applicant):
        [body] = pull_values(reader, "notifications", "body")
        assert "was shared with needs a new code" in body


def test_pull_of_a_revoked_delegate_returns_410(barn, delegate):
    revoke_delegate(barn.client, delegate)

    response = delegate.request("GET", "/sync")

    assert get_error(response) == (410, "profile_deleted")
    assert response.json()["reason"] == "delegate_revoked"


def test_revoked_delegate_no_longer_lists_the_profile(barn, delegate):
    revoke_delegate(barn.client, delegate)

    assert delegate.request("GET", "/profiles").json() == []


def test_revocation_closes_the_socket(barn, delegate):
    with open_socket(delegate) as socket:
        socket.receive_json()

        revoke_delegate(barn.client, delegate)

        assert socket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(socket) == (1008, "invalid_token")


def test_revocation_drops_the_delegates_unsent_emails(barn, delegate, collaborators, smtp_server):
    notify_profile(barn, barn.client)

    revoke_delegate(barn.client, delegate)
    notify_profile(barn, barn.client)
    send_notification_emails(collaborators, smtp_server.settings)

    assert smtp_server.recipients == []


def test_revocation_that_commits_before_the_lock_refuses_the_write(barn, delegate, monkeypatch):
    def lock_barn_after_revocation(transaction, barn_id):
        monkeypatch.undo()
        revoke_delegate(barn.client, delegate)
        return writes.lock_barn(transaction, barn_id)

    monkeypatch.setattr(writes, "lock_barn", lock_barn_after_revocation)

    response = send_write(delegate, "createBookings", {"bookings": [build_lesson(barn)]})

    assert get_error(response) == (410, "profile_deleted")
    assert list_bookings(barn.client) == []


def test_repeated_revocation_succeeds(barn, delegate):
    revoke_delegate(barn.client, delegate)

    assert revoke_delegate(barn.client, delegate).status_code == 204


def test_delegate_can_revoke_itself(barn, delegate):
    revoke_delegate(delegate, delegate).raise_for_status()

    assert get_delegates(barn.client).json()["delegates"] == []


def test_delegates_account_deletion_changes_nothing_in_the_barn(barn):
    assistant = add_delegate(barn.owner)
    apply_mutation(assistant, "createBookings", {"bookings": [build_lesson(barn, note="Boots")]})
    expected_changes = barn.owner.pull_changes()

    assistant.request("DELETE", "/account").raise_for_status()

    # The delegate had the profile's only email address.
    assert barn.owner.pull_changes() == expected_changes | {"emailReachability": ANY}
    assert get_delegates(barn.owner).json()["delegates"] == []


def test_holders_account_deletion_revokes_the_delegate(barn, delegate):
    barn.client.request("DELETE", "/account").raise_for_status()

    assert get_error(delegate.request("GET", "/sync")) == (410, "profile_deleted")
