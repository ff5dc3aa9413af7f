"""The production entry point, run by uvicorn in a process of its own."""

import json
import os
import re
import subprocess
import sys

import httpx2
import pytest
from websockets.sync.client import connect

from tests.support.accounts import EMAIL, build_wrong_code, get_account, request_code, verify_code
from tests.support.faults import build_batch, pause_at_venue_edit, stop_database
from tests.support.payloads import build_horse
from tests.support.profile_client import build_mutation
from tests.support.records import pull_values
from tests.support.smtp import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def clock():
    """Leave the clock running, because the server process cannot share a frozen one."""


@pytest.fixture
def server_process(environment, unused_socket):
    # Requests wait in the socket's backlog until the process has started.
    unused_socket.listen()
    file_descriptor = unused_socket.fileno()
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "tackboard.main:app", f"--fd={file_descriptor}"],
        env=os.environ | environment,
        pass_fds=[file_descriptor],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        yield process
        process.kill()


@pytest.fixture
def owner_client(barn, server_process, unused_socket):
    host, port = unused_socket.getsockname()
    with httpx2.Client(
        base_url=f"http://{host}:{port}",
        headers=barn.owner.headers,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


def test_killing_the_server_mid_batch_loses_nothing(barn, engine, owner_client, server_process):
    def push_batch(mutations):
        return owner_client.post("/sync", json={"mutations": mutations}).raise_for_status()

    push_batch([build_mutation("saveHorse", build_horse(barn, name="Biscuit"))])
    batch = build_batch(barn)

    with pause_at_venue_edit(engine, barn, lambda: push_batch(batch)) as (future, _):
        server_process.kill()
        assert isinstance(future.exception(), httpx2.TransportError)

    assert pull_values(barn.owner, "horses", "name") == ["Biscuit"]
    assert [result["status"] for result in barn.owner.push_mutations(*batch)] == ["applied"] * 3
    assert sorted(pull_values(barn.owner, "horses", "name")) == ["Biscuit", "Clover", "Dakota"]


def test_log_has_no_code_token_or_email_address(
    api, barn, database_url, owner_client, server_process
):
    code = request_code(api)
    verify_code(owner_client, build_wrong_code(code))
    verify_code(owner_client, code, f"{EMAIL}@")
    with stop_database(database_url):
        verify_code(owner_client, code)
    token = verify_code(owner_client, code).json()["token"]
    get_account(owner_client, token)
    get_account(owner_client, f"{token}x")
    socket_url = owner_client.base_url.copy_with(scheme="ws", path="/sync/updates")
    with connect(str(socket_url), proxy=None) as socket:
        socket.send(json.dumps({"token": barn.owner.token, "profileId": barn.owner.id}))
        socket.recv()

    server_process.terminate()
    log_text, _ = server_process.communicate()

    assert log_text.count("POST /auth/verify") == 4
    for secret in (EMAIL, code, token, barn.owner.token):
        assert not re.search(rf"\b{re.escape(secret)}", log_text)
