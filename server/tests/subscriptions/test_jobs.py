from datetime import timedelta

import pytest

from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.subscriptions.jobs import TRIAL_REMINDER_LEAD_TIME, store_due_state_changes
from tests.support.dates import START_INSTANT
from tests.support.factories import create_barn
from tests.support.records import list_notification_bodies, pull_record, pull_values

SECOND = timedelta(seconds=1)
PAID_DURATION = timedelta(days=60)
PAID = {"subscription_active": True, "subscription_expires_at": START_INSTANT + PAID_DURATION}
REMINDER_DELAY = TRIAL_DURATION - TRIAL_REMINDER_LEAD_TIME


@pytest.fixture
def run_job_after(collaborators, clock):
    def run_job(delay):
        clock.shift(delay)
        store_due_state_changes(collaborators)

    return run_job


@pytest.mark.parametrize(
    ("columns", "delay", "expected_state"),
    [
        ({}, TRIAL_DURATION - SECOND, "trial"),
        ({}, TRIAL_DURATION, "expired"),
        (PAID, TRIAL_DURATION - SECOND, "trial"),
        (PAID, TRIAL_DURATION, "active"),
        (PAID, PAID_DURATION, "expired"),
        (PAID | {"state": "active", "trial_ends_at": START_INSTANT}, PAID_DURATION, "expired"),
    ],
)
def test_job_stores_the_barn_state(api, run_job_after, columns, delay, expected_state):
    barn = create_barn(api, **columns)

    run_job_after(delay)

    assert barn.owner.pull_changes()["barn"]["state"] == expected_state


@pytest.mark.parametrize(
    ("columns", "delay", "expected_state"),
    [
        ({}, TRIAL_DURATION - SECOND, "trialFaceToFace"),
        ({}, TRIAL_DURATION, "expired"),
        (PAID, TRIAL_DURATION - SECOND, "trialFaceToFace"),
        (PAID, TRIAL_DURATION, "active"),
        (PAID, PAID_DURATION, "expired"),
        ({"state": "active", "face_to_face": False}, TRIAL_DURATION - SECOND, "active"),
        ({"state": "active", "face_to_face": False}, TRIAL_DURATION, "expired"),
        ({"state": "active", "trial_ends_at": None}, PAID_DURATION, "active"),
        (PAID | {"state": "active", "trial_ends_at": None}, PAID_DURATION, "active"),
        ({"state": "removed"}, TRIAL_DURATION, "removed"),
        ({"state": "pending", "trial_ends_at": None}, TRIAL_DURATION, "pending"),
    ],
)
def test_job_stores_the_profile_state(barn, run_job_after, columns, delay, expected_state):
    client = barn.add_client(**{"state": "trialFaceToFace", "face_to_face": True} | columns)

    run_job_after(delay)

    assert pull_record(client, "profiles", client.id)["state"] == expected_state


def test_job_deactivates_a_subscription_that_ends_within_the_trial(barn, run_job_after):
    client = barn.add_client(**PAID | {"subscription_expires_at": START_INSTANT + SECOND})

    run_job_after(SECOND)

    assert pull_record(client, "profiles", client.id)["subscriptionActive"] is False


def test_state_change_reaches_an_incremental_pull_with_updated_at_unchanged(barn, run_job_after):
    snapshot = barn.owner.pull_changes()

    run_job_after(TRIAL_DURATION)

    changes = barn.owner.pull_changes(since=snapshot["revision"])
    records = [changes["barn"], *changes["profiles"]]
    assert [(record["state"], record["updatedAt"]) for record in records] == [
        ("expired", snapshot["barn"]["updatedAt"])
    ] * 3


@pytest.mark.parametrize("columns", [{}, PAID])
@pytest.mark.parametrize("delay", [SECOND, REMINDER_DELAY, TRIAL_DURATION, PAID_DURATION])
def test_job_does_not_lock_a_barn_with_nothing_due(api, run_job_after, columns, delay):
    barn = create_barn(api, **columns)
    barn.add_client(state="removed")
    run_job_after(delay)
    revision = barn.owner.pull_changes()["revision"]

    run_job_after(SECOND)

    assert barn.owner.pull_changes()["revision"] == revision


def test_trial_reminder_is_sent_once(barn, run_job_after):
    run_job_after(REMINDER_DELAY)
    run_job_after(timedelta(days=1))

    announcement = "Your free trial at Maple Stables ends on Wed, Feb 10."
    assert list_notification_bodies(barn.client) == [f"{announcement} Subscribe to keep booking."]
    assert list_notification_bodies(barn.owner) == [
        f"{announcement} Subscribe to keep the barn open for bookings."
    ]


@pytest.mark.parametrize(
    ("columns", "delay"),
    [
        pytest.param({}, REMINDER_DELAY - SECOND, id="too early"),
        pytest.param({}, TRIAL_DURATION, id="trial ended"),
        pytest.param(PAID, REMINDER_DELAY, id="subscribed"),
        pytest.param({"state": "removed"}, REMINDER_DELAY, id="removed"),
    ],
)
def test_trial_reminder_is_not_sent(barn, run_job_after, columns, delay):
    client = barn.add_client(**columns)

    run_job_after(delay)

    assert "trialEnding" not in pull_values(client, "notifications", "type")


def test_member_of_an_expired_barn_gets_no_trial_reminder(api, run_job_after):
    barn = create_barn(api, trial_ends_at=START_INSTANT + SECOND)

    run_job_after(REMINDER_DELAY)

    assert "trialEnding" not in pull_values(barn.client, "notifications", "type")
