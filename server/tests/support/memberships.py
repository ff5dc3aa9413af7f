"""Applicants and membership decisions."""

from tests.support.accounts import build_auth_headers
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.factories import create_barn
from tests.support.profile_client import ProfileClient, generate_id


def create_listed_barn(api, name="Maple Stables", state="active"):
    return create_barn(
        api, name, state=state, trial_ends_at=START_INSTANT, subscription_expires_at=PAID_UNTIL
    )


def add_applicant(barn, role="client", display_name="Nina Park"):
    return barn.add_profile(role, display_name, state="pending", trial_ends_at=None)


def add_profile_to_account(barn, member, display_name, role="client"):
    """Add a profile to the account of `member`."""
    body = {
        "id": generate_id(),
        "joinCode": barn.join_code,
        "role": role,
        "displayName": display_name,
    }
    barn.api.post("/join", json=body, headers=build_auth_headers(member.token)).raise_for_status()
    return ProfileClient(
        barn.api, token=member.token, account_id=member.account_id, profile_id=body["id"]
    )


def post_decision(actor, decision, subject, **body):
    return actor.request("POST", f"/memberships/{subject.id}/{decision}", json=body or None)


def assign_trainer(actor, client, trainer, **overrides):
    payload = {"clientProfileId": client.id, "trainerProfileId": trainer.id if trainer else None}
    return actor.push_mutation("assignClientTrainer", payload, **overrides)
