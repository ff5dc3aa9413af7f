from contextlib import asynccontextmanager

import pytest
from anyio import create_task_group, sleep_forever, wait_all_tasks_blocked

from tackboard.core.request_queue import MAX_WRITE_COUNT, RequestQueues

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def queue():
    return RequestQueues().writes


@asynccontextmanager
async def send_requests(queue, keys):
    """Yield the keys of the admitted requests, each of which runs until the block exits."""
    admitted_keys = []

    async def run_request(key):
        async with queue.admit_request(key):
            admitted_keys.append(key)
            await sleep_forever()

    async with create_task_group() as tasks:
        for key in keys:
            tasks.start_soon(run_request, key)
        await wait_all_tasks_blocked()
        yield admitted_keys
        tasks.cancel_scope.cancel()


async def test_five_locked_barns_do_not_block_a_sixth(queue):
    async with send_requests(queue, "aaabbbcccdddeeef") as admitted_keys:
        assert "f" in admitted_keys


async def test_writes_of_many_barns_stop_at_the_limit_of_the_process(queue):
    async with send_requests(queue, "abcdefghijkl") as admitted_keys:
        assert len(admitted_keys) == MAX_WRITE_COUNT


async def test_cancelled_requests_leave_the_queue(queue):
    async with send_requests(queue, "aaaaa"):
        pass

    async with send_requests(queue, "aaaaa") as admitted_keys:
        assert admitted_keys == ["a", "a", "a"]
