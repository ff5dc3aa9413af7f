from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.subscriptions.jobs import store_due_state_changes
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.memberships import create_listed_barn, post_decision
from tests.support.responses import get_error, list_invalid_fields

EXPIRES_AT = "2027-04-11T13:00:00Z"
EXPIRES_AT_PLUS_TRIAL = "2027-05-11T13:00:00Z"


class FakeSubscriptionVerifier:
    """Confirms each report, with `corrections` applied to it."""

    def __init__(self):
        self.corrections = {}

    def verify_report(self, *, profile_id, report):
        return report.model_copy(update=self.corrections)


@pytest.fixture
def verifier(api, collaborators):
    verifier = FakeSubscriptionVerifier()
    api.app.state.collaborators = replace(collaborators, subscription_verifier=verifier)
    return verifier


def report_subscription(member, profile_id=None, **fields):
    body = {"active": True, "expiresAt": EXPIRES_AT} | fields
    return member.request("PUT", f"/profiles/{profile_id or member.id}/subscription", json=body)


def attempt_write(member):
    return member.request("POST", "/sync", json={"mutations": []})


def test_production_verifier_refuses_a_report(barn):
    assert get_error(report_subscription(barn.owner)) == (403, "billing_unavailable")
    assert barn.owner.pull_changes()["barn"]["subscriptionExpiresAt"] is None


def test_verified_status_is_stored_instead_of_the_report(barn, verifier):
    verifier.corrections = {"expires_at": PAID_UNTIL}

    response = report_subscription(barn.client, expiresAt="2099-01-01T00:00:00Z")

    assert response.json()["profile"]["accessEndsAt"] == EXPIRES_AT_PLUS_TRIAL


@pytest.mark.parametrize(
    ("role", "expected_flags"), [("owner", (True, False)), ("client", (False, True))]
)
def test_only_the_barn_profile_addresses_the_barn(barn, verifier, role, expected_flags):
    body = report_subscription(getattr(barn, role)).json()

    flags = (body["barn"]["subscriptionActive"], body["profile"]["subscriptionActive"])
    assert flags == expected_flags


def test_barn_that_pays_during_its_trial_stays_in_trial(barn, verifier):
    record = report_subscription(barn.owner).json()["barn"]

    assert (record["state"], record["listed"], record["accessEndsAt"]) == (
        "trial",
        False,
        EXPIRES_AT_PLUS_TRIAL,
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"expiresAt": "2027-03-01T00:00:00Z"},
        {"active": False, "expiresAt": None},
        {"active": False, "expiresAt": "2027-01-01T00:00:00Z"},
        {"active": False, "expiresAt": "2028-01-01T00:00:00Z"},
    ],
)
def test_earlier_or_inactive_report_changes_nothing(barn, verifier, fields):
    body = report_subscription(barn.client).raise_for_status().json()

    assert report_subscription(barn.client, **fields).json() == body


def test_renewal_restores_an_expired_member(api, verifier):
    client = create_listed_barn(api).add_client(state="expired", trial_ends_at=START_INSTANT)
    assert get_error(attempt_write(client)) == (403, "member_expired")

    profile = report_subscription(client).json()["profile"]

    assert (profile["state"], attempt_write(client).status_code) == ("active", 200)


def test_renewal_restores_an_expired_barn(barn, verifier, clock, collaborators):
    client = barn.add_client(subscription_expires_at=PAID_UNTIL)
    clock.shift(TRIAL_DURATION)
    store_due_state_changes(collaborators)
    assert get_error(attempt_write(client)) == (403, "barn_expired")

    record = report_subscription(barn.owner).json()["barn"]

    assert (record["state"], record["listed"]) == ("active", True)
    assert attempt_write(client).status_code == 200


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (1, 403)])
def test_access_ends_with_the_subscription_without_the_job(
    barn, verifier, clock, offset_seconds, expected_status
):
    report_subscription(barn.owner)

    clock.move_to(PAID_UNTIL + TRIAL_DURATION + timedelta(seconds=offset_seconds))

    assert attempt_write(barn.owner).status_code == expected_status


@pytest.mark.parametrize("state", ["pending", "rejected", "removed"])
def test_purchase_is_recorded_without_granting_membership(barn, verifier, state):
    profile = report_subscription(barn.add_client(state=state)).json()["profile"]

    assert (profile["state"], profile["subscriptionExpiresAt"]) == (state, EXPIRES_AT)


def test_purchase_gives_a_covered_trainer_no_expiry(barn, verifier):
    trainer = barn.add_trainer(covered_by_barn=True, trial_ends_at=None)

    assert report_subscription(trainer).json()["profile"]["accessEndsAt"] is None


def test_profile_of_another_account_is_forbidden(barn, verifier):
    assert get_error(report_subscription(barn.client, barn.owner.id)) == (403, "forbidden")


@pytest.mark.parametrize("expires_at", [None, "2027-04-11T13:00:00", "9999-12-31T23:59:59-12:00"])
def test_invalid_expiry_returns_422(barn, verifier, expires_at):
    response = report_subscription(barn.client, expiresAt=expires_at)

    assert list_invalid_fields(response) == ["expiresAt"]


@pytest.mark.parametrize(
    ("reports", "expected_end_day"),
    [
        pytest.param([(0, 31)], 61, id="bought on the first day"),
        pytest.param([(20, 51)], 61, id="bought with ten days left"),
        pytest.param([(40, 71)], 71, id="bought after the trial"),
        pytest.param([(0, 31), (10, 31)], 61, id="restored"),
        pytest.param([(0, 31), (31, 59)], 89, id="renewed"),
        pytest.param([(0, 31), (45, 59)], 89, id="renewal reported late"),
        pytest.param([(0, 31), (51, 82)], 92, id="bought again with ten free days left"),
        pytest.param([(0, 31), (70, 101)], 101, id="bought again after the free days"),
    ],
)
def test_unused_trial_days_are_added_once(barn, verifier, clock, reports, expected_end_day):
    for report_day, expiry_day in reports:
        clock.move_to(START_INSTANT + timedelta(days=report_day))
        expires_at = START_INSTANT + timedelta(days=expiry_day)
        response = report_subscription(barn.client, expiresAt=expires_at.isoformat())

    access_ends_at = datetime.fromisoformat(response.json()["profile"]["accessEndsAt"])
    assert access_ends_at == START_INSTANT + timedelta(days=expected_end_day)


def test_barn_stays_listed_during_its_added_days(api, barn, verifier, clock, collaborators):
    report_subscription(barn.owner)
    clock.move_to(PAID_UNTIL + timedelta(days=1))

    store_due_state_changes(collaborators)

    assert barn.owner.pull_changes()["barn"]["state"] == "active"
    assert [card["id"] for card in api.get("/barns").json()["items"]] == [barn.id]


def test_report_changes_the_plan_without_a_new_expiry(barn, verifier):
    report_subscription(barn.client, plan="memberYearly")

    profile = report_subscription(barn.client, plan="memberMonthly").json()["profile"]

    assert profile["subscriptionPlan"] == "memberMonthly"


def test_linking_carries_the_plan_and_the_added_days(barn, verifier):
    report_subscription(barn.client, plan="memberYearly")

    profile = post_decision(
        barn.owner, "link", barn.add_client(), linkedFromProfileId=barn.client.id
    ).json()

    assert profile["subscriptionPlan"] == "memberYearly"
    assert profile["accessEndsAt"] == EXPIRES_AT_PLUS_TRIAL
