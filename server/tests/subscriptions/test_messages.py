import pytest

from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.notifications.jobs import send_notification_emails
from tackboard.subscriptions import service
from tackboard.subscriptions.jobs import store_due_state_changes
from tackboard.sync.jobs import NOTIFICATION_LIFETIME, prune_obsolete_rows
from tests.support.accounts import EMAIL
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.memberships import add_applicant
from tests.support.records import list_notification_bodies, pull_values

RUNNING_SUBSCRIPTION = "Your own subscription keeps running, and is paid until Sun, Apr 11."


@pytest.fixture
def subscriber(barn):
    return barn.add_client(email=EMAIL, subscription_expires_at=PAID_UNTIL)


def pause_barn(barn):
    with barn.open_write() as write:
        service.set_trial_end(write, write.barn, START_INSTANT)


def delete_barn(barn):
    barn.owner.request("DELETE", "/account").raise_for_status()


def list_notices(member):
    return member.request("GET", "/account/notices").raise_for_status().json()


def test_job_notifies_each_member_of_a_pause_once(barn, collaborators, clock):
    clock.shift(TRIAL_DURATION)

    for _ in range(2):
        store_due_state_changes(collaborators)

    members = (barn.owner, barn.trainer, barn.client)
    types = [pull_values(member, "notifications", "type") for member in members]
    assert types == [["barnPaused"]] * 3


def test_pause_message_states_that_lessons_stay_booked(barn):
    pause_barn(barn)

    [body] = list_notification_bodies(barn.client)
    assert "Lessons and training days stay booked" in body


@pytest.mark.parametrize(
    ("expires_at", "expected_text"),
    [(PAID_UNTIL, RUNNING_SUBSCRIPTION), (None, "You have no active subscription there.")],
)
def test_pause_message_describes_the_members_own_subscription(barn, expires_at, expected_text):
    client = barn.add_client(subscription_expires_at=expires_at)

    pause_barn(barn)

    [body] = list_notification_bodies(client)
    assert expected_text in body


def test_renewal_of_a_paused_barn_is_announced(barn):
    pause_barn(barn)

    with barn.open_write() as write:
        service.set_subscription_end(write, write.barn, PAID_UNTIL)

    assert set(pull_values(barn.client, "notifications", "type")) == {"barnPaused", "barnResumed"}


@pytest.mark.parametrize(
    ("end_barn", "expected_title"), [(pause_barn, "Barn paused"), (delete_barn, "Barn deleted")]
)
def test_member_is_emailed(barn, subscriber, collaborators, smtp_server, end_barn, expected_title):
    end_barn(barn)

    send_notification_emails(collaborators, smtp_server.settings)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (EMAIL, f"Maple Stables: {expected_title}")
    assert RUNNING_SUBSCRIPTION in message.get_content()


def test_deletion_leaves_a_notice_on_the_members_account(barn, subscriber):
    delete_barn(barn)

    [notice] = list_notices(subscriber)
    assert notice["profileId"] == subscriber.id
    assert "lessons and training days are off the schedule" in notice["body"]
    assert RUNNING_SUBSCRIPTION in notice["body"]


def test_deletion_notifies_an_applicant_that_the_request_ended(barn):
    applicant = add_applicant(barn)

    delete_barn(barn)

    assert "Your request to join has ended." in list_notices(applicant)[0]["body"]


def test_deletion_leaves_a_former_member_no_notice(barn):
    former_member = barn.add_client(state="removed")

    delete_barn(barn)

    assert list_notices(former_member) == []


def test_notice_expires_like_a_notification(barn, collaborators, clock):
    delete_barn(barn)
    clock.shift(NOTIFICATION_LIFETIME)

    prune_obsolete_rows(collaborators)

    assert list_notices(barn.client) == []
