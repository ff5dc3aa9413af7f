"""The single-use codes with which a holder shares a profile."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from limits.strategies import RateLimiter
from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from tackboard.core.clock import get_current_instant
from tackboard.core.codes import generate_code
from tackboard.core.errors import ApiError
from tackboard.core.rate_limits import count_attempt, count_refusals
from tackboard.delegates.schemas import INVITATION_CODE_LENGTH, NewInvitation
from tackboard.delegates.service import (
    MAX_DELEGATE_COUNT,
    find_delegate,
    grant_access,
    list_delegates,
)
from tackboard.models import Account, Invitation, Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.permissions import require_holder, require_membership
from tackboard.transactions.writes import BarnWrite, ProfileWrite

INVITATION_LIFETIME = timedelta(days=7)

INVITATIONS_PER_PROFILE = RateLimitItemPerDay(20, namespace="invitations-per-profile")
WRONG_CODES_PER_ACCOUNT = RateLimitItemPerHour(10, namespace="wrong-invitations-per-account")
WRONG_CODES_PER_ADDRESS = RateLimitItemPerHour(100, namespace="wrong-invitations-per-address")


class InvalidInvitationError(ApiError):
    def __init__(self) -> None:
        super().__init__("not_found", "code is wrong, expired or already used")


def create_invitation(write: ProfileWrite, rate_limiter: RateLimiter) -> NewInvitation:
    profile = write.actor
    require_holder(write.actor, write.delegate_account_id)
    require_membership(profile)
    require_delegate_capacity(write.session, profile)
    count_attempt(rate_limiter, INVITATIONS_PER_PROFILE, str(profile.id))
    write.session.execute(
        delete(Invitation).where(
            Invitation.profile_id == profile.id, Invitation.expires_at <= write.now
        )
    )
    code = generate_code(INVITATION_CODE_LENGTH)
    expires_at = write.now + INVITATION_LIFETIME
    write.session.add(
        Invitation(profile_id=profile.id, code_hash=hash_code(code), expires_at=expires_at)
    )
    return NewInvitation(code=code, expires_at=expires_at)


def delete_invitations(write: ProfileWrite) -> None:
    require_holder(write.actor, write.delegate_account_id)
    write.session.execute(delete(Invitation).where(Invitation.profile_id == write.actor.id))


def count_open_invitations(session: Session, profile: Profile) -> int:
    query = select(func.count()).where(
        Invitation.profile_id == profile.id,
        Invitation.accepted_by_account_id.is_(None),
        Invitation.expires_at > get_current_instant(),
    )
    return session.scalars(query).one()


def resolve_invitation_barn(
    session: Session, code: str, *, account: Account, rate_limiter: RateLimiter, client_address: str
) -> UUID:
    """Return the id of the barn to lock, or count a wrong code against the rate limits."""
    with count_refusals(
        rate_limiter,
        (WRONG_CODES_PER_ACCOUNT, str(account.id)),
        (WRONG_CODES_PER_ADDRESS, client_address),
    ):
        _invitation, profile = get_invitation(session, code, account)
    return profile.barn_id


def accept_invitation(write: BarnWrite, code: str, account: Account) -> Profile:
    """Make `account` a delegate; its retry succeeds for as long as it is one."""
    # Read again under the lock, because another account may have used the code meanwhile.
    invitation, profile = get_invitation(write.session, code, account)
    if profile.account_id == account.id:
        raise ApiError("invalid_state", f"account {account.id} holds profile {profile.id}")
    delegate = find_delegate(write.session, profile, account.id)
    if delegate is None or delegate.is_revoked:
        if invitation.accepted_by_account_id is not None:
            raise InvalidInvitationError
        require_delegate_capacity(write.session, profile)
        grant_access(write, profile, account.id)
    invitation.accepted_by_account_id = account.id
    return profile


def get_invitation(session: Session, code: str, account: Account) -> tuple[Invitation, Profile]:
    """Return a member's unexpired invitation that no account but `account` has used."""
    accepted_by = Invitation.accepted_by_account_id
    row = session.execute(
        select(Invitation, Profile)
        .join(Profile)
        .where(
            Invitation.code_hash == hash_code(code),
            Invitation.expires_at > get_current_instant(),
            or_(accepted_by.is_(None), accepted_by == account.id),
            Profile.state.in_(MEMBER_STATES),
        )
        .execution_options(populate_existing=True)
    ).one_or_none()
    if row is None:
        raise InvalidInvitationError
    invitation, profile = row
    return invitation, profile


def require_delegate_capacity(session: Session, profile: Profile) -> None:
    if len(list_delegates(session, profile)) >= MAX_DELEGATE_COUNT:
        message = f"profile {profile.id} already has {MAX_DELEGATE_COUNT} delegates"
        raise ApiError("invalid_state", message, "delegate_limit_reached")


def hash_code(code: str) -> str:
    """Unsalted, because the code alone must find its row."""
    return sha256(code.encode()).hexdigest()
