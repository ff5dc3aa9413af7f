"""The queue in which a write waits, without a thread or a connection, for its barn's turn."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import lru_cache
from uuid import UUID
from weakref import WeakValueDictionary

from anyio import Semaphore, fail_after
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import select
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import Session, sessionmaker

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.database import POOL_SIZE
from tackboard.core.errors import ApiError
from tackboard.models import Profile

# One holds the barn's lock while the others prepare to take it.
MAX_RUNNING_COUNT_PER_BARN = 3
MAX_WAITING_COUNT_PER_BARN = 200
# The other connections stay free for reads.
MAX_RUNNING_COUNT = POOL_SIZE - 2
WAIT_TIMEOUT_SECONDS = 10


class WriteQueue:
    def __init__(self) -> None:
        self._process_semaphore = Semaphore(MAX_RUNNING_COUNT, fast_acquire=True)
        self._semaphores_by_key: WeakValueDictionary[UUID | str, Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def admit_write(self, key: UUID | str) -> AsyncIterator[None]:
        """Wait until a write of `key` may run, or raise `service_unavailable`."""
        semaphore = self._semaphores_by_key.setdefault(
            key, Semaphore(MAX_RUNNING_COUNT_PER_BARN, fast_acquire=True)
        )
        if semaphore.statistics().tasks_waiting >= MAX_WAITING_COUNT_PER_BARN:
            message = f"{MAX_WAITING_COUNT_PER_BARN} writes are already waiting"
            raise ApiError("service_unavailable", message)
        async with AsyncExitStack() as stack:
            try:
                with fail_after(WAIT_TIMEOUT_SECONDS):
                    await stack.enter_async_context(semaphore)
                    await stack.enter_async_context(self._process_semaphore)
            except TimeoutError as error:
                message = f"the write did not start within {WAIT_TIMEOUT_SECONDS} s"
                raise ApiError("service_unavailable", message) from error
            yield


async def queue_write(
    collaborators: CollaboratorsDependency, connection: HTTPConnection
) -> AsyncIterator[None]:
    """A dependency of every route; reads and WebSockets pass at once."""
    if connection.scope.get("method", "GET") == "GET":
        yield
        return
    write_queue: WriteQueue = connection.app.state.write_queue
    key = await resolve_queue_key(collaborators.read_sessions, connection)
    async with write_queue.admit_write(key):
        yield


async def resolve_queue_key(
    sessions: sessionmaker[Session], connection: HTTPConnection
) -> UUID | str:
    """Return the id of the profile's barn; writes that name no profile queue by their route."""
    headers = connection.headers
    profile_id = connection.path_params.get("profile_id") or headers.get("X-Profile-Id", "")
    try:
        return await run_in_threadpool(load_barn_id, sessions, UUID(profile_id))
    except (ValueError, NoResultFound):
        return str(connection.scope["route"].name)


# A profile never changes its barn. An unknown id raises, and so is not cached.
@lru_cache(maxsize=50_000)
def load_barn_id(sessions: sessionmaker[Session], profile_id: UUID) -> UUID:
    with sessions.begin() as session:
        return session.scalars(select(Profile.barn_id).where(Profile.id == profile_id)).one()
