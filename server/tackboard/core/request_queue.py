"""The queues in which a request waits, without a thread or a connection, until it may run."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from anyio import Semaphore, fail_after
from fastapi import Depends
from fastapi.requests import HTTPConnection

from tackboard.core.database import POOL_SIZE
from tackboard.core.errors import ApiError

# One holds the barn's lock while the others prepare to take it.
MAX_WRITE_COUNT_PER_BARN = 3
# The other connections stay free for reads.
MAX_WRITE_COUNT = POOL_SIZE - 2
MAX_WAITING_COUNT_PER_KEY = 200
WAIT_TIMEOUT_SECONDS = 10


class RequestQueue:
    """Limits the requests that run at once in this process, in all and for each key."""

    def __init__(self, *, max_count: int, max_count_per_key: int) -> None:
        self._max_count_per_key = max_count_per_key
        self._process_semaphore = Semaphore(max_count, fast_acquire=True)
        self._semaphores_by_key: WeakValueDictionary[UUID | str, Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def admit_request(self, key: UUID | str) -> AsyncIterator[None]:
        """Wait until a request of `key` may run, or raise `service_unavailable`."""
        semaphore = self._semaphores_by_key.setdefault(
            key, Semaphore(self._max_count_per_key, fast_acquire=True)
        )
        if semaphore.statistics().tasks_waiting >= MAX_WAITING_COUNT_PER_KEY:
            message = f"{MAX_WAITING_COUNT_PER_KEY} requests are already waiting"
            raise ApiError("service_unavailable", message)
        async with AsyncExitStack() as stack:
            try:
                with fail_after(WAIT_TIMEOUT_SECONDS):
                    await stack.enter_async_context(semaphore)
                    await stack.enter_async_context(self._process_semaphore)
            except TimeoutError as error:
                message = f"the request did not start within {WAIT_TIMEOUT_SECONDS} s"
                raise ApiError("service_unavailable", message) from error
            yield


class RequestQueues:
    """A request's key in either queue is the id of its barn, if it has one."""

    def __init__(self) -> None:
        self.writes = RequestQueue(
            max_count=MAX_WRITE_COUNT, max_count_per_key=MAX_WRITE_COUNT_PER_BARN
        )
        self.photo_conversions = RequestQueue(max_count=1, max_count_per_key=1)


async def get_request_queues(connection: HTTPConnection) -> RequestQueues:
    queues: RequestQueues = connection.app.state.request_queues
    return queues


RequestQueuesDependency = Annotated[RequestQueues, Depends(get_request_queues)]
