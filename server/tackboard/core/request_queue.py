"""The queues in which a request waits, without a thread or a connection, until it may run."""

from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from operator import countOf
from typing import Annotated
from uuid import UUID

from anyio import Event, move_on_after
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

QueueKey = UUID | str


async def wait_for_admission(admission: Event) -> None:
    with move_on_after(WAIT_TIMEOUT_SECONDS):
        await admission.wait()
    if not admission.is_set():
        message = f"the request did not start within {WAIT_TIMEOUT_SECONDS} s"
        raise ApiError("service_unavailable", message)


class RequestQueue:
    """Limits the requests that run at once in this process, in all and for each key."""

    def __init__(self, *, max_count: int, max_count_per_key: int) -> None:
        self._max_count = max_count
        self._max_count_per_key = max_count_per_key
        self._running_counts: Counter[QueueKey] = Counter()
        # In order of arrival. An event is set when its request may run.
        self._waiting_keys_by_event: dict[Event, QueueKey] = {}

    @asynccontextmanager
    async def admit_request(self, key: QueueKey) -> AsyncIterator[None]:
        """Wait until a request of `key` may run, or raise `service_unavailable`."""
        if countOf(self._waiting_keys_by_event.values(), key) >= MAX_WAITING_COUNT_PER_KEY:
            message = f"{MAX_WAITING_COUNT_PER_KEY} requests are already waiting"
            raise ApiError("service_unavailable", message)
        admission = Event()
        self._waiting_keys_by_event[admission] = key
        self._admit_waiting_requests()
        try:
            if not admission.is_set():
                await wait_for_admission(admission)
            yield
        finally:
            if admission.is_set():
                # Unlike a decrement, this drops a key whose count reaches zero.
                self._running_counts -= Counter([key])
                self._admit_waiting_requests()
            else:
                del self._waiting_keys_by_event[admission]

    def _admit_waiting_requests(self) -> None:
        for admission, key in list(self._waiting_keys_by_event.items()):
            if self._can_admit_request(key):
                del self._waiting_keys_by_event[admission]
                self._running_counts[key] += 1
                admission.set()

    def _can_admit_request(self, key: QueueKey) -> bool:
        key_count = self._running_counts[key]
        # Half is reserved for keys with no running request, or a few locked barns could take all.
        max_count = self._max_count // 2 if key_count else self._max_count
        return key_count < self._max_count_per_key and self._running_counts.total() < max_count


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
