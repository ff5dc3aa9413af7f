"""Celery's use of Redis, against servers of the test's own."""

from contextlib import contextmanager
from unittest.mock import Mock, call

import pytest
from kombu.exceptions import OperationalError

from tackboard.job_queue import (
    NOTIFICATION_DELAY_SECONDS,
    NOTIFICATION_EMAILS_TASK,
    SIGN_IN_EMAIL_TASK,
    CeleryJobQueue,
    create_producer,
)
from tackboard.tasks import create_worker
from tests.support.accounts import EMAIL
from tests.support.processes import run_redis
from tests.support.smtp import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS, find_free_port


@contextmanager
def run_tls_redis(certificate, directory):
    port = find_free_port()
    with certificate.private_key_and_cert_chain_pem.tempfile() as path:
        tls_options = ["--tls-cert-file", path, "--tls-key-file", path, "--tls-auth-clients", "no"]
        with run_redis(port, directory, "--port", "0", "--tls-port", str(port), *tls_options):
            yield f"rediss://{LOOPBACK_HOST}:{port}/0"


@pytest.fixture(params=["producer", "worker"])
def ping_broker(request, collaborators, settings):
    def ping_url(redis_url):
        app = (
            create_producer(redis_url, timeout_seconds=WAIT_TIMEOUT_SECONDS)
            if request.param == "producer"
            else create_worker(collaborators, settings.model_copy(update={"redis_url": redis_url}))
        )
        with app.connection_for_write() as connection:
            return connection.ensure_connection(max_retries=0).default_channel.client.ping()

    return ping_url


def test_trusted_certificate_is_accepted(ping_broker, tmp_path, trusted_authority):
    with run_tls_redis(trusted_authority.issue_cert(LOOPBACK_HOST), tmp_path) as redis_url:
        assert ping_broker(redis_url) is True


def test_invalid_certificate_is_refused(invalid_certificate, ping_broker, tmp_path):
    with (
        run_tls_redis(invalid_certificate, tmp_path) as redis_url,
        pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        ping_broker(redis_url)


def test_sign_in_email_is_delivered_before_an_earlier_task(tmp_path):
    port = find_free_port()
    redis_url = f"redis://{LOOPBACK_HOST}:{port}/0"
    producer = create_producer(redis_url, timeout_seconds=WAIT_TIMEOUT_SECONDS)

    with run_redis(port, tmp_path), producer.connection_for_read() as connection:
        CeleryJobQueue(producer).enqueue_notification_emails()
        CeleryJobQueue(producer).enqueue_sign_in_email(email=EMAIL, code="123456")
        message = connection.default_channel.basic_get("celery", no_ack=True)

    assert message.headers["task"] == SIGN_IN_EMAIL_TASK


@pytest.mark.parametrize(("elapsed_fraction", "expected_task_count"), [(0.9, 1), (1, 2)])
def test_notifications_share_a_task_until_it_is_due(
    elapsed_fraction, expected_task_count, monkeypatch
):
    monotonic = Mock(return_value=0)
    monkeypatch.setattr("tackboard.job_queue.monotonic", monotonic)
    producer = Mock()
    job_queue = CeleryJobQueue(producer)
    job_queue.enqueue_notification_emails()

    monotonic.return_value = elapsed_fraction * NOTIFICATION_DELAY_SECONDS
    job_queue.enqueue_notification_emails()

    expected_call = call(NOTIFICATION_EMAILS_TASK, countdown=NOTIFICATION_DELAY_SECONDS)
    assert producer.send_task.call_args_list == [expected_call] * expected_task_count


def test_notification_task_is_enqueued_again_after_a_failure():
    producer = Mock()
    producer.send_task.side_effect = [OperationalError(), None]
    job_queue = CeleryJobQueue(producer)
    job_queue.enqueue_notification_emails()

    job_queue.enqueue_notification_emails()

    assert producer.send_task.call_count == 2
