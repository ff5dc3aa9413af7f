"""The documented worker command, in a process of its own and with a Redis of its own."""

import os
import signal
import subprocess
import sys
from contextlib import suppress

import pytest

from tackboard.job_queue import NOTIFICATION_EMAILS_TASK, CeleryJobQueue, create_producer
from tests.support.accounts import EMAIL
from tests.support.notifications import notify_profile
from tests.support.processes import run_redis, wait_until
from tests.support.smtp import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS, find_free_port

NOTIFICATION_COUNT = 20


@pytest.fixture
def clock():
    """Leave the clock running, because the worker process cannot share a frozen one."""


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_url(redis_port):
    return f"redis://{LOOPBACK_HOST}:{redis_port}/0"


@pytest.fixture
def producer(redis_url):
    return create_producer(redis_url, timeout_seconds=WAIT_TIMEOUT_SECONDS)


@pytest.fixture
def job_queue(producer):
    return CeleryJobQueue(producer)


@pytest.fixture
def worker_log(environment, redis_url, smtp_server, tmp_path):
    """Run the worker, which waits for Redis, and yield the path of its log."""
    overrides = {
        "REDIS_URL": redis_url,
        "SMTP_PORT": str(smtp_server.settings.smtp_port),
        "SMTP_SECURITY": "none",
    }
    log_path = tmp_path / "worker.log"
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", "celery", "-A", "tackboard.worker", "worker", "--loglevel=info"],
            env=os.environ | environment | overrides,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        ) as process,
    ):
        yield log_path
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
    smtp_server.reply_allowed.set()


def block_on_notifications(barn, producer, smtp_server):
    """Queue more notifications than the worker has processes, while SMTP answers none."""
    smtp_server.reply_allowed.clear()
    client = barn.add_client(email="leo@example.com")
    for _ in range(NOTIFICATION_COUNT):
        notify_profile(barn, client)
        producer.send_task(NOTIFICATION_EMAILS_TASK)
    smtp_server.wait_for_message()


@pytest.mark.usefixtures("worker_log")
def test_sign_in_code_does_not_wait_behind_notifications(
    barn, job_queue, producer, redis_port, smtp_server, tmp_path
):
    with run_redis(redis_port, tmp_path):
        block_on_notifications(barn, producer, smtp_server)

        job_queue.enqueue_sign_in_email(email=EMAIL, code="123456")

        wait_until(lambda: len(smtp_server.recipients) > 1)
    assert smtp_server.recipients[1] == EMAIL


def test_busy_worker_sends_codes_after_a_redis_restart(
    barn, job_queue, producer, redis_port, smtp_server, tmp_path, worker_log
):
    with run_redis(redis_port, tmp_path):
        block_on_notifications(barn, producer, smtp_server)
        # A delayed task, such as a retry, stays unacknowledged even without prefetching.
        delayed_task = producer.send_task(NOTIFICATION_EMAILS_TASK, countdown=300)
        wait_until(lambda: delayed_task.id in worker_log.read_text())
    wait_until(lambda: "Cannot connect to redis" in worker_log.read_text())

    with run_redis(redis_port, tmp_path):
        job_queue.enqueue_sign_in_email(email=EMAIL, code="123456")

        wait_until(lambda: EMAIL in smtp_server.recipients)
    assert "Unrecoverable error" not in worker_log.read_text()
