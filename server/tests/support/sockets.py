"""Connecting to `WS /sync/updates`."""

from contextlib import contextmanager


@contextmanager
def open_socket(profile, **overrides):
    with profile.api.websocket_connect("/sync/updates") as socket:
        socket.send_json({"token": profile.token, "profileId": profile.id} | overrides)
        yield socket


def receive_close(socket):
    message = socket.receive()
    assert message["type"] == "websocket.close", message
    return message["code"], message["reason"]
