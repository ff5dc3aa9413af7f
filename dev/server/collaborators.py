"""The collaborators of the development server."""

from dataclasses import replace
from uuid import UUID

from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from sqlalchemy import make_url

from tackboard.core.billing import SubscriptionStatus
from tackboard.core.collaborators import Collaborators
from tackboard.core.settings import Settings
from tackboard.job_queue import CeleryJobQueue, create_producer
from tackboard.production import build_collaborators

ENQUEUE_TIMEOUT_SECONDS = 5


class AcceptingSubscriptionVerifier:
    """Accepts the report of the app's fake `Billing`."""

    def verify_report(self, *, profile_id: UUID, report: SubscriptionStatus) -> SubscriptionStatus:
        return report


def get_queue_name(settings: Settings) -> str:
    """Name the Celery queue after the database, so that tests can run beside `npm run dev`."""
    return str(make_url(settings.database_url).database)


def build_dev_collaborators(settings: Settings) -> Collaborators:
    producer = create_producer(settings.redis_url, timeout_seconds=ENQUEUE_TIMEOUT_SECONDS)
    producer.conf.task_default_queue = get_queue_name(settings)
    return replace(
        build_collaborators(settings),
        job_queue=CeleryJobQueue(producer),
        # In memory, so that a restart lifts every limit.
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        subscription_verifier=AcceptingSubscriptionVerifier(),
    )
