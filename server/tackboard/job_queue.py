"""The `JobQueue` that sends jobs to the Celery worker through Redis."""

import logging
import ssl
from time import monotonic

from celery import Celery
from kombu.exceptions import OperationalError

from tackboard.core.errors import ApiError
from tackboard.models.auth import SIGN_IN_CODE_LIFETIME

SIGN_IN_EMAIL_TASK = "send_sign_in_email"
NOTIFICATION_EMAILS_TASK = "send_notification_emails"
# What Celery's logs and events show in place of an email address and its code.
REDACTED_ARGUMENTS = "<redacted>"
# A worker takes the task with the lowest number first.
TASK_ROUTES = {SIGN_IN_EMAIL_TASK: {"priority": 0}, "*": {"priority": 6}}
# The task waits this long, so that it also sends the emails that are committed meanwhile.
NOTIFICATION_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def create_celery_app(redis_url: str) -> Celery:
    app = Celery("tackboard", broker=redis_url, set_as_current=False)
    app.conf.task_routes = TASK_ROUTES
    if redis_url.startswith("rediss://"):
        # Celery's default accepts any certificate.
        app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
    return app


def create_producer(redis_url: str, *, timeout_seconds: float) -> Celery:
    """Create a Celery app that only enqueues, and never retries while a request waits."""
    producer = create_celery_app(redis_url)
    producer.conf.update(
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": timeout_seconds,
            "socket_connect_timeout": timeout_seconds,
        },
    )
    return producer


class CeleryJobQueue:
    def __init__(self, producer: Celery) -> None:
        self._producer = producer
        self._notification_task_due_time = monotonic()

    def enqueue_sign_in_email(self, *, email: str, code: str) -> None:
        try:
            self._producer.send_task(
                SIGN_IN_EMAIL_TASK,
                kwargs={"email": email, "code": code},
                kwargsrepr=REDACTED_ARGUMENTS,
                expires=SIGN_IN_CODE_LIFETIME.total_seconds(),
            )
        except OperationalError as error:
            logger.warning("task %s was not enqueued: %s", SIGN_IN_EMAIL_TASK, error)
            raise ApiError("service_unavailable", "the job queue is unreachable") from error

    def enqueue_notification_emails(self) -> None:
        """Enqueue nothing while the previous task is not yet due."""
        now = monotonic()
        if now < self._notification_task_due_time:
            return
        try:
            self._producer.send_task(NOTIFICATION_EMAILS_TASK, countdown=NOTIFICATION_DELAY_SECONDS)
            self._notification_task_due_time = now + NOTIFICATION_DELAY_SECONDS
        except OperationalError as error:
            logger.warning("task %s was not enqueued: %s", NOTIFICATION_EMAILS_TASK, error)
