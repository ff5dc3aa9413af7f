"""Delivery of revisions to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from uuid import UUID


class RevisionSubscribers:
    """The subscribers of each barn; use it only from the event loop's thread."""

    def __init__(self) -> None:
        self._queues_by_barn_id: defaultdict[UUID, set[asyncio.Queue[int | None]]] = defaultdict(
            set
        )

    @contextmanager
    def add_subscriber(self, barn_id: UUID) -> Iterator[AsyncIterator[int]]:
        queue: asyncio.Queue[int | None] = asyncio.Queue()
        queues = self._queues_by_barn_id[barn_id]
        queues.add(queue)
        try:
            yield read_revisions(queue)
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_barn_id[barn_id]

    def deliver_revision(self, barn_id: UUID, revision: int) -> None:
        for queue in self._queues_by_barn_id.get(barn_id, ()):
            queue.put_nowait(revision)

    def end_subscriptions(self) -> None:
        for queues in self._queues_by_barn_id.values():
            for queue in queues:
                queue.put_nowait(None)


async def read_revisions(queue: asyncio.Queue[int | None]) -> AsyncIterator[int]:
    while (revision := await queue.get()) is not None:
        yield revision
