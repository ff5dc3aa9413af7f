"""One barn's waiting writes, while the test holds that barn's lock."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import contextmanager

import pytest

from tackboard import write_queue
from tests.support.factories import build_lesson, create_barn
from tests.support.responses import get_error
from tests.support.scheduling import post_bookings
from tests.support.smtp import WAIT_TIMEOUT_SECONDS

# More than the API has threads or connections.
WAITING_COUNT = 45


@contextmanager
def overfill_queue(barn, waiting_count):
    """Yield the futures of one write more than may run and wait, once the first has ended."""
    write_count = write_queue.MAX_RUNNING_COUNT_PER_BARN + waiting_count + 1
    with ThreadPoolExecutor(write_count) as executor, barn.open_write():
        futures = [
            executor.submit(barn.owner.request, "POST", "/join-code") for _ in range(write_count)
        ]
        next(as_completed(futures, WAIT_TIMEOUT_SECONDS))
        yield futures


@pytest.fixture(autouse=True)
def short_queue(monkeypatch):
    monkeypatch.setattr(write_queue, "MAX_WAITING_COUNT_PER_BARN", WAITING_COUNT)
    monkeypatch.setattr(write_queue, "WAIT_TIMEOUT_SECONDS", None)


def test_waiting_writes_block_neither_reads_nor_another_barn(api, barn):
    other_barn = create_barn(api, "Oak Farm")

    with overfill_queue(barn, WAITING_COUNT):
        responses = [
            api.get("/health"),
            barn.client.request("GET", "/sync"),
            post_bookings(other_barn.client, build_lesson(other_barn)),
        ]

    assert [response.status_code for response in responses] == [200, 200, 201]


def test_only_the_write_past_the_limit_is_refused(barn):
    with overfill_queue(barn, WAITING_COUNT) as futures:
        expected_codes = [200] * (len(futures) - 1) + [503]

    assert sorted(future.result().status_code for future in futures) == expected_codes


def test_write_that_waits_too_long_gets_503(barn, monkeypatch):
    monkeypatch.setattr(write_queue, "WAIT_TIMEOUT_SECONDS", 0.5)

    with overfill_queue(barn, waiting_count=0) as futures:
        response = next(as_completed(futures)).result()

    assert get_error(response) == (503, "service_unavailable")
