"""The access check of WebSockets, batched so that one signal costs one check for all of them."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from tackboard.core.errors import ApiError
from tackboard.credentials import ProfileCredentials
from tackboard.models import Account, AuthSession, Barn, Profile
from tackboard.models.delegates import PROFILE_ACCESS
from tackboard.models.profiles import ProfileState


@dataclass(frozen=True)
class SocketStatus:
    """A profile's state as of its barn's `revision`."""

    barn_id: UUID
    revision: int
    profile_state: ProfileState


StatusesByCredentials = dict[ProfileCredentials, SocketStatus]


class SocketStatusLoader:
    """Answers all calls of one event loop iteration with one query."""

    def __init__(self, read_sessions: sessionmaker[Session]) -> None:
        self._read_sessions = read_sessions
        self._batch: list[ProfileCredentials] = []
        self._batch_task: asyncio.Task[StatusesByCredentials] | None = None

    async def load_status(self, credentials: ProfileCredentials) -> SocketStatus:
        self._batch.append(credentials)
        if self._batch_task is None:
            self._batch_task = asyncio.create_task(self._load_batch())
        # Shielded, so that a socket that disconnects does not cancel the others' query.
        statuses = await asyncio.shield(self._batch_task)
        if credentials not in statuses:
            raise ApiError(
                "invalid_token", f"the token is not valid for profile {credentials.profile_id}"
            )
        return statuses[credentials]

    async def _load_batch(self) -> StatusesByCredentials:
        batch = self._batch
        self._batch = []
        self._batch_task = None
        return await run_in_threadpool(self._query_statuses, batch)

    def _query_statuses(self, batch: list[ProfileCredentials]) -> StatusesByCredentials:
        query = (
            select(AuthSession.id, Profile.id, Barn.id, Barn.revision, Profile.state)
            .join_from(AuthSession, Account)
            .join(PROFILE_ACCESS, PROFILE_ACCESS.c.account_id == Account.id)
            .join(Profile, Profile.id == PROFILE_ACCESS.c.profile_id)
            .join(Barn)
            .where(
                AuthSession.id.in_({credentials.auth_session_id for credentials in batch}),
                ~Account.is_deleted,
            )
        )
        with self._read_sessions.begin() as session:
            rows = session.execute(query).all()
        return {
            ProfileCredentials(auth_session_id, profile_id): SocketStatus(barn_id, revision, state)
            for auth_session_id, profile_id, barn_id, revision, state in rows
        }
