"""Sharing a profile through the API."""

from tests.support.accounts import build_auth_headers, sign_in
from tests.support.profile_client import ProfileClient

DELEGATE_EMAIL = "kate@example.com"


def post_invitation(holder):
    return holder.request("POST", f"/profiles/{holder.id}/invitations")


def create_invitation(holder):
    return post_invitation(holder).raise_for_status().json()["code"]


def create_invitee(holder, email=DELEGATE_EMAIL):
    """Return a client for the profile of `holder`, on an account that has no access to it yet."""
    session = sign_in(holder.api, email)
    return ProfileClient(
        holder.api, token=session["token"], account_id=session["accountId"], profile_id=holder.id
    )


def accept_invitation(invitee, code):
    headers = build_auth_headers(invitee.token)
    return invitee.api.post("/invitations/accept", json={"code": code}, headers=headers)


def add_delegate(holder, email=DELEGATE_EMAIL):
    invitee = create_invitee(holder, email)
    accept_invitation(invitee, create_invitation(holder)).raise_for_status()
    return invitee


def get_delegates(actor):
    return actor.request("GET", f"/profiles/{actor.id}/delegates")


def revoke_delegate(actor, delegate):
    return actor.request("DELETE", f"/profiles/{actor.id}/delegates/{delegate.account_id}")


def transfer_profile(holder, delegate):
    body = {"accountId": delegate.account_id}
    return holder.request("POST", f"/profiles/{holder.id}/transfer", json=body)
