"""One barn's waiting requests, while the test holds that barn's lock or a photo's conversion."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import contextmanager
from functools import partial
from threading import Lock

import pytest

from tackboard.core import request_queue
from tackboard.photos import service as photo_service
from tests.support.accounts import build_auth_headers, create_anonymous_account
from tests.support.delegates import accept_invitation, create_invitation, create_invitee
from tests.support.factories import build_lesson
from tests.support.memberships import create_listed_barn, post_decision
from tests.support.photos import COVER_PHOTO_PATH, encode_image, put_photo
from tests.support.profile_client import generate_id
from tests.support.responses import get_error
from tests.support.scheduling import post_bookings
from tests.support.smtp import WAIT_TIMEOUT_SECONDS

# More than the API has threads or connections.
WAITING_COUNT = 45
RUNNING_COUNT = request_queue.MAX_WRITE_COUNT_PER_BARN


@contextmanager
def overfill_queue(lock, send_request, admitted_count=RUNNING_COUNT + WAITING_COUNT):
    """Hold `lock`, and yield the futures of one request too many once the first has ended."""
    with ThreadPoolExecutor(admitted_count + 1) as executor, lock:
        futures = [executor.submit(send_request) for _ in range(admitted_count + 1)]
        next(as_completed(futures, WAIT_TIMEOUT_SECONDS))
        yield futures


def prepare_write(barn):
    return partial(barn.owner.request, "POST", "/join-code")


def prepare_decision(barn):
    return partial(post_decision, barn.owner, "approve", barn.client)


def prepare_sign_up(barn, path, **barn_fields):
    body = {"id": generate_id(), "role": "client", "displayName": "Ava Hill"} | barn_fields
    headers = build_auth_headers(create_anonymous_account(barn.api)["token"])
    return partial(barn.api.post, path, json=body, headers=headers)


def prepare_join(barn):
    return prepare_sign_up(barn, "/join", joinCode=barn.join_code.lower())


def prepare_application(barn):
    return prepare_sign_up(barn, "/memberships", barnId=barn.id)


def prepare_acceptance(barn):
    invitee = create_invitee(barn.client, f"{barn.id}@example.com")
    return partial(accept_invitation, invitee, create_invitation(barn.client))


@pytest.fixture(autouse=True)
def short_queue(monkeypatch):
    monkeypatch.setattr(request_queue, "MAX_WAITING_COUNT_PER_KEY", WAITING_COUNT)
    monkeypatch.setattr(request_queue, "WAIT_TIMEOUT_SECONDS", None)


@pytest.fixture
def conversion_lock(monkeypatch):
    lock = Lock()

    def convert_when_unlocked(upload):
        with lock:
            return upload.read()

    monkeypatch.setattr(photo_service, "convert_to_jpeg", convert_when_unlocked)
    return lock


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_waiting_writes_do_not_block_a_read(barn, path):
    with overfill_queue(barn.open_write(), prepare_write(barn)):
        assert barn.client.request("GET", path).status_code == 200


@pytest.mark.parametrize(
    "prepare_request",
    [prepare_write, prepare_decision, prepare_join, prepare_application, prepare_acceptance],
)
def test_waiting_writes_do_not_block_those_of_another_barn(api, prepare_request):
    barn, other_barn = create_listed_barn(api), create_listed_barn(api, "Oak Farm")
    send_to_other_barn = prepare_request(other_barn)

    with overfill_queue(barn.open_write(), prepare_request(barn)):
        assert send_to_other_barn().is_success


def test_waiting_photos_do_not_block_a_booking(barn, conversion_lock):
    send_photo = partial(put_photo, barn.owner, COVER_PHOTO_PATH, encode_image())

    with overfill_queue(conversion_lock, send_photo, admitted_count=1 + WAITING_COUNT):
        assert post_bookings(barn.client, build_lesson(barn)).status_code == 201


def test_only_the_write_past_the_limit_is_refused(barn):
    with overfill_queue(barn.open_write(), prepare_write(barn)) as futures:
        expected_codes = [200] * (len(futures) - 1) + [503]

    assert sorted(future.result().status_code for future in futures) == expected_codes


def test_write_that_waits_too_long_gets_503(barn, monkeypatch):
    monkeypatch.setattr(request_queue, "WAIT_TIMEOUT_SECONDS", 0.5)

    with overfill_queue(barn.open_write(), prepare_write(barn), RUNNING_COUNT) as futures:
        response = next(as_completed(futures)).result()

    assert get_error(response) == (503, "service_unavailable")
