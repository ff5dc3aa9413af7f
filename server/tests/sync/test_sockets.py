import asyncio
from uuid import UUID

import pytest
from sqlalchemy import event

from tackboard.core.tokens import decode_token
from tackboard.credentials import ProfileCredentials
from tackboard.sync import sockets
from tackboard.sync.socket_status import SocketStatusLoader
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import lock_barn
from tests.support.actors import resolve_actor
from tests.support.factories import create_barn
from tests.support.records import create_horse, get_revision
from tests.support.rows import set_profile_state
from tests.support.sockets import open_socket, receive_close

POLICY_VIOLATION = 1008


@pytest.fixture
def continuous_polling(monkeypatch):
    monkeypatch.setattr(sockets, "STATUS_POLL_INTERVAL_SECONDS", 0)


def test_current_revision_is_sent_at_once(barn):
    with open_socket(barn.client) as socket:
        assert socket.receive_json() == {"revision": get_revision(barn)}


def test_each_write_is_signalled_to_every_socket_of_the_barn(barn):
    with open_socket(barn.client) as client_socket, open_socket(barn.trainer) as trainer_socket:
        client_socket.receive_json()
        trainer_socket.receive_json()
        for _ in range(3):
            create_horse(barn)

            expected = {"revision": get_revision(barn)}
            assert client_socket.receive_json() == trainer_socket.receive_json() == expected


def test_another_barns_write_is_not_signalled(api, barn):
    with open_socket(barn.client) as socket:
        revision = socket.receive_json()["revision"]

        create_barn(api, "Cedar Farm", revision=1000)
        create_horse(barn)

        assert socket.receive_json() == {"revision": revision + 1}


def test_revision_published_out_of_order_is_not_signalled(barn, collaborators):
    with open_socket(barn.client) as socket:
        revision = socket.receive_json()["revision"]

        collaborators.revision_channel.publish_revision(barn_id=UUID(barn.id), revision=1)
        create_horse(barn)

        assert socket.receive_json() == {"revision": revision + 1}


def test_later_messages_from_the_phone_are_ignored(barn):
    with open_socket(barn.client) as socket:
        socket.receive_json()

        socket.send_text("ping")
        socket.send_bytes(b"ping")
        create_horse(barn)

        assert socket.receive_json() == {"revision": get_revision(barn)}


def test_open_socket_holds_no_database_connection(barn, engine):
    with open_socket(barn.client) as socket:
        socket.receive_json()

        assert engine.pool.checkedout() == 0


@pytest.mark.parametrize("state", ["pending", "expired"])
def test_profile_without_write_access_keeps_its_socket(barn, state):
    set_profile_state(barn, barn.client, state)
    with open_socket(barn.client) as socket:
        socket.receive_json()

        set_profile_state(barn, barn.client, "active")

        assert socket.receive_json() == {"revision": get_revision(barn)}


@pytest.mark.parametrize(("actor_name", "state"), [("client", "removed"), ("pending", "rejected")])
def test_exclusion_is_signalled_and_then_closes_the_socket(barn, actor_name, state):
    profile = resolve_actor(barn, actor_name)
    with open_socket(profile) as socket:
        socket.receive_json()

        set_profile_state(barn, profile, state)

        assert socket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(socket) == (POLICY_VIOLATION, "forbidden")


def test_member_removed_while_offline_gets_one_signal_on_reconnecting(barn):
    with open_socket(resolve_actor(barn, "removed")) as socket:
        assert socket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(socket) == (POLICY_VIOLATION, "forbidden")


def test_revoked_token_closes_the_socket_after_the_next_signal(barn):
    with open_socket(barn.client) as socket:
        socket.receive_json()

        barn.client.request("POST", "/auth/sign-out").raise_for_status()
        create_horse(barn)

        assert socket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(socket) == (POLICY_VIOLATION, "invalid_token")


@pytest.mark.usefixtures("continuous_polling")
def test_revoked_token_closes_the_socket_of_an_idle_barn(barn):
    with open_socket(barn.client) as socket:
        socket.receive_json()

        barn.client.request("POST", "/auth/sign-out").raise_for_status()

        assert receive_close(socket) == (POLICY_VIOLATION, "invalid_token")


@pytest.mark.usefixtures("continuous_polling")
def test_revision_that_was_not_published_is_signalled(barn, collaborators):
    with open_socket(barn.client) as socket:
        revision = socket.receive_json()["revision"]

        with collaborators.write_sessions.begin() as session:
            lock_barn(Transaction(session), UUID(barn.id))

        assert socket.receive_json() == {"revision": revision + 1}


def test_malformed_token_gets_no_signal(barn):
    with open_socket(barn.client, token="malformed") as socket:
        assert receive_close(socket) == (POLICY_VIOLATION, "invalid_token")


def test_another_accounts_profile_gets_no_signal(barn):
    with open_socket(barn.client, profileId=barn.owner.id) as socket:
        assert receive_close(socket) == (POLICY_VIOLATION, "invalid_token")


@pytest.mark.parametrize(
    "frame", [{"text": "hello"}, {"text": "[]"}, {"text": '{"token": "a"}'}, {"bytes": b"\xff"}]
)
def test_malformed_first_message_closes_the_socket(api, frame):
    with api.websocket_connect("/sync/updates") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert receive_close(socket) == (POLICY_VIOLATION, "validation_failed")


def test_socket_without_a_first_message_is_closed_after_the_timeout(api, monkeypatch):
    monkeypatch.setattr(sockets, "CREDENTIALS_TIMEOUT_SECONDS", 0)

    with api.websocket_connect("/sync/updates") as socket:
        assert receive_close(socket) == (POLICY_VIOLATION, "validation_failed")


def test_concurrent_status_checks_share_one_transaction(barn, collaborators):
    transactions = []
    event.listen(collaborators.read_sessions, "after_commit", transactions.append)
    loader = SocketStatusLoader(collaborators.read_sessions)
    batch = [
        ProfileCredentials(decode_token(profile.token, collaborators.jwt_secret), UUID(profile.id))
        for profile in (barn.client, resolve_actor(barn, "removed"))
    ]

    async def load_statuses():
        return await asyncio.gather(*map(loader.load_status, batch))

    statuses = asyncio.run(load_statuses())

    assert [status.profile_state for status in statuses] == ["active", "removed"]
    assert len(transactions) == 1
