"""The interfaces through which the API reaches everything outside its process."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.strategies import RateLimiter
from pydantic import SecretStr
from sqlalchemy.orm import Session, sessionmaker

from tackboard.core.billing import SubscriptionVerifier


class JobQueue(Protocol):
    def enqueue_sign_in_email(self, *, email: str, code: str) -> None:
        """Queue the message, or raise `ApiError` with code `service_unavailable`."""

    def enqueue_notification_emails(self) -> None:
        """Ask for pending emails to be sent; never raises, because a scheduled job retries."""


class RevisionChannel(Protocol):
    def publish_revision(self, *, barn_id: UUID, revision: int) -> None:
        """Signal a committed revision; never raises, because phones also pull unprompted."""

    def subscribe_to_barn(self, barn_id: UUID) -> AbstractAsyncContextManager[AsyncIterator[int]]:
        """Yield the revisions published for `barn_id` while the context is open."""


@dataclass(frozen=True, kw_only=True)
class Collaborators:
    write_sessions: sessionmaker[Session]
    # REPEATABLE READ, so that a response built from several queries is consistent.
    read_sessions: sessionmaker[Session]
    job_queue: JobQueue
    revision_channel: RevisionChannel
    rate_limiter: RateLimiter
    subscription_verifier: SubscriptionVerifier
    jwt_secret: SecretStr
    upload_directory: Path


async def get_collaborators(connection: HTTPConnection) -> Collaborators:
    collaborators: Collaborators = connection.app.state.collaborators
    return collaborators


CollaboratorsDependency = Annotated[Collaborators, Depends(get_collaborators)]
