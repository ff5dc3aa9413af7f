"""The collaborators of a deployed server: PostgreSQL, Redis and Celery."""

from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from sqlalchemy.orm import sessionmaker

from tackboard.core.billing import RefusingSubscriptionVerifier
from tackboard.core.collaborators import Collaborators
from tackboard.core.database import create_database_engine
from tackboard.core.settings import Settings
from tackboard.job_queue import CeleryJobQueue, create_producer
from tackboard.sync.redis_channel import RedisRevisionChannel

REDIS_TIMEOUT_SECONDS = 0.5


def build_collaborators(settings: Settings) -> Collaborators:
    """Connect lazily, so that a process starts while PostgreSQL or Redis is down."""
    engine = create_database_engine(settings.database_url)
    read_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    producer = create_producer(settings.redis_url, timeout_seconds=REDIS_TIMEOUT_SECONDS)
    rate_limit_storage = RedisStorage(
        settings.redis_url,
        key_prefix="tackboard:limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Collaborators(
        write_sessions=sessionmaker(engine, expire_on_commit=False),
        read_sessions=sessionmaker(read_engine, expire_on_commit=False),
        job_queue=CeleryJobQueue(producer),
        revision_channel=RedisRevisionChannel(settings.redis_url),
        rate_limiter=MovingWindowRateLimiter(rate_limit_storage),
        subscription_verifier=RefusingSubscriptionVerifier(),
        jwt_secret=settings.jwt_secret,
        upload_directory=settings.upload_directory,
    )
