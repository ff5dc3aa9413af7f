"""The stand-in server: the same app on in-memory SQLite, without Redis or Celery."""

import asyncio
import time
import warnings
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from threading import Thread
from uuid import UUID

from fastapi import FastAPI
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from sqlalchemy import Engine
from sqlalchemy.orm import sessionmaker

from dev.server.api import create_dev_app
from dev.server.collaborators import AcceptingSubscriptionVerifier
from dev.server.sqlite import create_sqlite_engine
from tackboard.auth.jobs import send_sign_in_email
from tackboard.busy_times.jobs import mirror_busy_times
from tackboard.core.collaborators import Collaborators
from tackboard.core.settings import Settings
from tackboard.migrations.runner import upgrade_database
from tackboard.notifications.jobs import send_notification_emails
from tackboard.series.jobs import extend_open_ended_series
from tackboard.subscriptions.jobs import store_due_state_changes
from tackboard.sync.subscribers import RevisionSubscribers

JOB_INTERVAL_SECONDS = 5


class InProcessJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def enqueue_sign_in_email(self, *, email: str, code: str) -> None:
        send_sign_in_email(self._settings, email=email, code=code)

    def enqueue_notification_emails(self) -> None:
        """Leave the emails to `run_scheduled_jobs`."""


class InProcessRevisionChannel:
    def __init__(self) -> None:
        self._subscribers = RevisionSubscribers()
        self._event_loop: asyncio.AbstractEventLoop | None = None

    def publish_revision(self, *, barn_id: UUID, revision: int) -> None:
        if self._event_loop is not None:
            self._event_loop.call_soon_threadsafe(
                self._subscribers.deliver_revision, barn_id, revision
            )

    @asynccontextmanager
    async def subscribe_to_barn(self, barn_id: UUID) -> AsyncIterator[AsyncIterator[int]]:
        self._event_loop = asyncio.get_running_loop()
        with self._subscribers.add_subscriber(barn_id) as revisions:
            yield revisions


def run_scheduled_jobs(collaborators: Collaborators, settings: Settings) -> None:
    while True:
        time.sleep(JOB_INTERVAL_SECONDS)
        store_due_state_changes(collaborators)
        extend_open_ended_series(collaborators)
        mirror_busy_times(collaborators)
        send_notification_emails(collaborators, settings)


def create_sqlite_database() -> Engine:
    engine = create_sqlite_engine()
    with warnings.catch_warnings():
        # To alter a table, Alembic copies it without such an index, which only PostgreSQL needs.
        warnings.filterwarnings("ignore", "Skipped unsupported reflection of expression-based")
        upgrade_database(engine)
    return engine


def create_in_memory_app() -> FastAPI:
    settings = Settings()
    engine = create_sqlite_database()
    collaborators = Collaborators(
        write_sessions=sessionmaker(engine),
        read_sessions=sessionmaker(engine),
        job_queue=InProcessJobQueue(settings),
        revision_channel=InProcessRevisionChannel(),
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        subscription_verifier=AcceptingSubscriptionVerifier(),
        jwt_secret=settings.jwt_secret,
        upload_directory=settings.upload_directory,
    )
    Thread(target=run_scheduled_jobs, args=(collaborators, settings), daemon=True).start()
    return create_dev_app(collaborators)
