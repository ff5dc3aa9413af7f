import socket
from dataclasses import replace

import pytest

from tackboard.sync.redis_channel import RedisRevisionChannel
from tests.support.records import (
    create_horse,
    list_ids,
)
from tests.support.scheduling import get_revision
from tests.support.sockets import open_socket, receive_close

TRY_AGAIN_LATER = 1013


@pytest.fixture
def collaborators(collaborators):
    # A port that is bound but not listening refuses connections, and no other process can take it.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        host, port = closed_socket.getsockname()
        yield replace(
            collaborators, revision_channel=RedisRevisionChannel(f"redis://{host}:{port}")
        )


def test_write_succeeds_when_redis_is_down(barn):
    horse = create_horse(barn)

    assert list_ids(barn.client.pull_changes()["horses"]) == [horse["id"]]


def test_socket_sends_the_current_revision_and_closes_when_redis_is_down(barn):
    with open_socket(barn.client) as websocket:
        assert websocket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(websocket) == (TRY_AGAIN_LATER, "")
