from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest

from tackboard.notifications.jobs import send_notification_emails
from tests.support.accounts import EMAIL
from tests.support.factories import build_lesson
from tests.support.notifications import notify_profile
from tests.support.records import apply_mutation

OTHER_EMAIL = "mia@example.com"


@pytest.fixture
def run_job(collaborators, smtp_server):
    return partial(send_notification_emails, collaborators, smtp_server.settings)


@pytest.fixture(autouse=True)
def recipient(barn, clock):
    """A client with `EMAIL`, who has the oldest pending email."""
    client = barn.add_client("Leo Grant", email=EMAIL)
    notify_profile(barn, client)
    clock.shift(timedelta(seconds=1))
    return client


def test_commit_of_a_pending_email_enqueues_the_job(collaborators):
    assert collaborators.job_queue.notification_job_count == 1


def test_email_names_the_barn_and_the_profile(run_job, smtp_server):
    run_job()

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (EMAIL, "Maple Stables: You’re in")
    assert "You can book lessons now." in message.get_content()
    assert "Leo Grant" in message.get_content()


def test_second_run_sends_nothing(run_job, smtp_server):
    run_job()
    run_job()

    assert smtp_server.recipients == [EMAIL]


def test_second_worker_skips_an_email_that_is_being_sent(run_job, smtp_server):
    smtp_server.reply_allowed.clear()
    with ThreadPoolExecutor(1) as executor:
        first_run = executor.submit(run_job)
        smtp_server.wait_for_message()

        run_job()
        smtp_server.reply_allowed.set()
        first_run.result()

    assert smtp_server.recipients == [EMAIL]


def test_sending_does_not_change_the_revision(recipient, run_job):
    revision = recipient.pull_changes()["revision"]

    run_job()

    assert recipient.pull_changes()["revision"] == revision


def test_account_without_an_email_is_skipped(barn, run_job, smtp_server):
    notify_profile(barn, barn.client)

    run_job()

    assert smtp_server.recipients == [EMAIL]


def test_turning_notifications_off_stops_a_pending_email(recipient, run_job, smtp_server):
    recipient.request("PATCH", "/account", json={"emailNotificationsEnabled": False})

    run_job()

    assert smtp_server.recipients == []


def test_erased_notification_is_not_emailed(barn, recipient, run_job, smtp_server):
    run_job()
    lesson = build_lesson(barn, clientProfileId=recipient.id)
    apply_mutation(barn.trainer, "createBookings", {"bookings": [lesson]})
    barn.trainer.request("DELETE", "/account").raise_for_status()

    run_job()

    subjects = [message["Subject"] for message in smtp_server.messages]
    assert subjects == ["Maple Stables: You’re in", "Maple Stables: Lesson cancelled"]


def test_write_does_not_wait_for_an_email_that_is_being_sent(recipient, run_job, smtp_server):
    smtp_server.reply_allowed.clear()
    with ThreadPoolExecutor(1) as executor:
        job_run = executor.submit(run_job)
        smtp_server.wait_for_message()

        response = recipient.request("DELETE", "/account")

        assert (response.status_code, job_run.done()) == (204, False)
        smtp_server.reply_allowed.set()


def test_run_sends_an_email_that_is_added_meanwhile(barn, run_job, smtp_server):
    smtp_server.reply_allowed.clear()
    with ThreadPoolExecutor(1) as executor:
        executor.submit(run_job)
        smtp_server.wait_for_message()

        notify_profile(barn, barn.add_client(email=OTHER_EMAIL))
        smtp_server.reply_allowed.set()

    assert smtp_server.recipients == [EMAIL, OTHER_EMAIL]


def test_email_that_is_three_days_old_is_dropped(clock, run_job, smtp_server):
    clock.shift(timedelta(days=3))

    run_job()

    assert smtp_server.recipients == []


@pytest.mark.parametrize("reply_code", [450, 550])
def test_refused_address_does_not_block_later_emails(barn, run_job, smtp_server, reply_code):
    notify_profile(barn, barn.add_client(email=OTHER_EMAIL))
    smtp_server.recipient_refusal_codes.append(reply_code)

    run_job()

    assert smtp_server.recipients == [OTHER_EMAIL]


@pytest.mark.parametrize(("reply_code", "expected_recipients"), [(450, [EMAIL]), (550, [])])
def test_only_a_temporary_refusal_is_retried(run_job, smtp_server, reply_code, expected_recipients):
    smtp_server.recipient_refusal_codes.append(reply_code)
    run_job()

    run_job()

    assert smtp_server.recipients == expected_recipients
