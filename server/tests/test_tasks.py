"""The path from the API through Redis and a real Celery worker to SMTP."""

import logging
import re
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from celery.contrib.testing.worker import start_worker
from celery.schedules import crontab

from tackboard.job_queue import SIGN_IN_EMAIL_TASK, CeleryJobQueue, create_producer
from tackboard.tasks import create_worker
from tests.support.accounts import EMAIL, verify_code
from tests.support.notifications import notify_profile
from tests.support.smtp import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def worker(collaborators, settings):
    return create_worker(collaborators, settings)


@contextmanager
def run_worker(worker, api):
    """Connect `api` to a running `worker` through a queue that no other process reads."""
    queue_name = f"test-{uuid4()}"
    producer = create_producer(worker.conf.broker_url, timeout_seconds=WAIT_TIMEOUT_SECONDS)
    producer.conf.task_default_queue = queue_name
    worker.conf.update(
        task_default_queue=queue_name,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    state = api.app.state
    state.collaborators = replace(state.collaborators, job_queue=CeleryJobQueue(producer))
    with start_worker(worker, loglevel="DEBUG", perform_ping_check=False):
        yield
    with worker.connection_for_write() as connection:
        queue = worker.amqp.queues[queue_name].bind(connection)
        queue.declare()
        queue.delete()


def request_code_by_email(api, smtp_server):
    api.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    return re.search(r"\d{6}", smtp_server.wait_for_message().get_content()).group()


def test_emailed_code_signs_in(api, smtp_server, worker):
    with run_worker(worker, api):
        code = request_code_by_email(api, smtp_server)

    assert verify_code(api, code).status_code == 200


def test_logs_of_a_retried_sign_in_email_have_no_address_or_code(api, caplog, smtp_server, worker):
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.DEBUG)
    smtp_server.recipient_refusal_codes.append(450)

    with run_worker(worker, api):
        code = request_code_by_email(api, smtp_server)

    # Celery attaches a task's arguments to its records as `data`, which log collectors store.
    log_text = caplog.text + repr([getattr(record, "data", None) for record in caplog.records])
    assert "Retry in 1s" in log_text
    assert EMAIL not in log_text
    assert not re.search(rf"\b{code}\b", log_text)


def test_rejected_sign_in_email_is_not_retried(smtp_server, worker):
    smtp_server.recipient_refusal_codes.append(550)

    result = worker.tasks[SIGN_IN_EMAIL_TASK].apply(kwargs={"email": EMAIL, "code": "123456"})

    assert (result.state, smtp_server.recipients) == ("FAILURE", [])


def test_notification_is_emailed_after_its_commit(api, barn, smtp_server, worker):
    with run_worker(worker, api):
        notify_profile(barn, barn.add_client(email=EMAIL))

        assert smtp_server.wait_for_message()["To"] == EMAIL


def test_periodic_jobs_are_scheduled(worker):
    schedule = {entry["task"]: entry["schedule"] for entry in worker.conf.beat_schedule.values()}

    assert schedule == {
        "send_notification_emails": timedelta(minutes=1),
        "delete_expired_sign_in_codes": timedelta(minutes=1),
        "store_due_state_changes": timedelta(minutes=1),
        "mirror_busy_times": timedelta(minutes=1),
        "extend_open_ended_series": crontab(minute=5),
        "prune_obsolete_rows": crontab(hour=7, minute=0),
    }


def test_scheduled_tasks_store_the_expiry_of_a_barn(barn, clock, worker):
    clock.shift(timedelta(days=30))

    for entry in worker.conf.beat_schedule.values():
        worker.tasks[entry["task"]].run()

    assert barn.owner.pull_changes()["barn"]["state"] == "expired"
