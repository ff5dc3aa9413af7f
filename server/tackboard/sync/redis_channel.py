"""The `RevisionChannel` that reaches every API process through Redis pub/sub."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import redis
import redis.asyncio

from tackboard.sync.subscribers import RevisionSubscribers

CHANNEL_NAME = "tackboard:revisions"
PUBLISH_TIMEOUT_SECONDS = 0.5

logger = logging.getLogger(__name__)


class RedisRevisionChannel:
    """Shares one Redis subscription among all WebSockets of the process."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(
            redis_url,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
        )
        self._subscribers = RevisionSubscribers()
        self._listener: asyncio.Task[None] | None = None
        self._connection_attempt_finished = asyncio.Event()

    def publish_revision(self, *, barn_id: UUID, revision: int) -> None:
        try:
            self._publisher.publish(CHANNEL_NAME, f"{barn_id} {revision}")
        except redis.RedisError as error:
            logger.warning("revision %d of barn %s was not published: %s", revision, barn_id, error)

    @asynccontextmanager
    async def subscribe_to_barn(self, barn_id: UUID) -> AsyncIterator[AsyncIterator[int]]:
        with self._subscribers.add_subscriber(barn_id) as revisions:
            if self._listener is None:
                self._connection_attempt_finished = asyncio.Event()
                self._listener = asyncio.create_task(self._forward_revisions())
            await self._connection_attempt_finished.wait()
            yield revisions

    async def _forward_revisions(self) -> None:
        """Run until Redis fails, then end every subscription, so that phones reconnect and pull."""
        client = redis.asyncio.Redis.from_url(
            self._redis_url, decode_responses=True, socket_timeout=None, socket_keepalive=True
        )
        try:
            async with client, client.pubsub() as subscription:
                await subscription.subscribe(CHANNEL_NAME)
                async for message in subscription.listen():
                    self._connection_attempt_finished.set()
                    if message["type"] == "message":
                        barn_id, revision = message["data"].split()
                        self._subscribers.deliver_revision(UUID(barn_id), int(revision))
        except redis.RedisError as error:
            logger.warning("the subscription to %s ended: %s", CHANNEL_NAME, error)
        finally:
            self._listener = None
            self._connection_attempt_finished.set()
            self._subscribers.end_subscriptions()
