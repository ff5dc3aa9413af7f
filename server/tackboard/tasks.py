"""The Celery tasks that run the background jobs, and their schedule."""

import fcntl
import logging
from datetime import timedelta
from pathlib import Path
from tempfile import mkstemp

from celery import Celery
from celery.schedules import crontab
from kombu.transport.redis import QoS

from tackboard.auth import jobs as auth_jobs
from tackboard.busy_times import jobs as busy_time_jobs
from tackboard.core.collaborators import Collaborators
from tackboard.core.mail import MailError, MailRejectedError
from tackboard.core.settings import Settings
from tackboard.job_queue import (
    NOTIFICATION_EMAILS_TASK,
    REDACTED_ARGUMENTS,
    SIGN_IN_EMAIL_TASK,
    create_celery_app,
)
from tackboard.notifications import jobs as notification_jobs
from tackboard.series import jobs as series_jobs
from tackboard.subscriptions import jobs as subscription_jobs
from tackboard.sync import jobs as sync_jobs

EVERY_MINUTE = timedelta(minutes=1)
EVERY_HOUR = crontab(minute=5)
EVERY_DAY = crontab(hour=7, minute=0)
# Jobs mostly wait for SMTP or PostgreSQL, so this does not depend on the number of cores.
PROCESS_COUNT = 4
# An unacknowledged task is delivered again after this, which exceeds the longest retry delay.
VISIBILITY_TIMEOUT_SECONDS = 300


def create_worker(collaborators: Collaborators, settings: Settings) -> Celery:
    worker = create_celery_app(settings.redis_url)
    worker.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={"visibility_timeout": VISIBILITY_TIMEOUT_SECONDS},
        worker_concurrency=PROCESS_COUNT,
        # A prefetched task would run before a sign-in email that arrives later.
        worker_disable_prefetch=True,
    )
    # Restoring unacknowledged tasks over a lost connection raises in kombu and stops the worker.
    QoS.restore_at_shutdown = False
    # The worker's processes inherit this file, and the kernel releases the lock of one that dies.
    sender_lock_descriptor, sender_lock_path = mkstemp()
    Path(sender_lock_path).unlink()
    # At the DEBUG level, the pool logs each task's raw arguments.
    logging.getLogger("celery.pool").setLevel(logging.INFO)

    @worker.task(
        name=SIGN_IN_EMAIL_TASK,
        shared=False,
        autoretry_for=(MailError,),
        dont_autoretry_for=(MailRejectedError,),
        # Delays of 1, 2, 4, ... 256 seconds, which end within the code's lifetime.
        retry_backoff=True,
        retry_jitter=False,
        max_retries=9,
        # A retry is a new message, whose arguments need redaction again.
        retry_kwargs={"kwargsrepr": REDACTED_ARGUMENTS},
    )
    def send_sign_in_email(*, email: str, code: str) -> None:
        auth_jobs.send_sign_in_email(settings, email=email, code=code)

    @worker.task(name=NOTIFICATION_EMAILS_TASK, shared=False)
    def send_notification_emails() -> None:
        """Occupy one of the worker's processes at most, however slow SMTP is."""
        try:
            fcntl.lockf(sender_lock_descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            return
        try:
            notification_jobs.send_notification_emails(collaborators, settings)
        finally:
            fcntl.lockf(sender_lock_descriptor, fcntl.LOCK_UN)

    @worker.task(name="delete_expired_sign_in_codes", shared=False)
    def delete_expired_sign_in_codes() -> None:
        auth_jobs.delete_expired_sign_in_codes(collaborators)

    @worker.task(name="store_due_state_changes", shared=False)
    def store_due_state_changes() -> None:
        subscription_jobs.store_due_state_changes(collaborators)

    @worker.task(name="mirror_busy_times", shared=False)
    def mirror_busy_times() -> None:
        busy_time_jobs.mirror_busy_times(collaborators)

    @worker.task(name="extend_open_ended_series", shared=False)
    def extend_open_ended_series() -> None:
        series_jobs.extend_open_ended_series(collaborators)

    @worker.task(name="prune_obsolete_rows", shared=False)
    def prune_obsolete_rows() -> None:
        sync_jobs.prune_obsolete_rows(collaborators)

    worker.conf.beat_schedule = {
        task.name: {"task": task.name, "schedule": schedule}
        for task, schedule in (
            (send_notification_emails, EVERY_MINUTE),
            (delete_expired_sign_in_codes, EVERY_MINUTE),
            (store_due_state_changes, EVERY_MINUTE),
            (mirror_busy_times, EVERY_MINUTE),
            (extend_open_ended_series, EVERY_HOUR),
            (prune_obsolete_rows, EVERY_DAY),
        )
    }
    return worker
