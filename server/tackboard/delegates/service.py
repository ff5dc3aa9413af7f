"""Granting, listing and revoking the access of a profile's delegates."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tackboard.core.errors import NotFoundError
from tackboard.delegates.schemas import DelegateRecord
from tackboard.models import Account, Delegate, Notification, PendingEmail, Profile
from tackboard.permissions import require_holder
from tackboard.transactions.writes import BarnWrite, ProfileWrite

MAX_DELEGATE_COUNT = 4


def list_delegates(session: Session, profile: Profile) -> list[DelegateRecord]:
    rows = session.execute(
        select(Delegate.account_id, Delegate.granted_at, Account.email)
        .join_from(Delegate, Account)
        .where(Delegate.profile_id == profile.id, ~Delegate.is_revoked)
        .order_by(Delegate.granted_at, Account.email)
    )
    return [DelegateRecord.model_validate(row) for row in rows]


def find_delegate(session: Session, profile: Profile, account_id: UUID) -> Delegate | None:
    """Return the account's row, revoked or not."""
    return session.scalar(
        select(Delegate).where(Delegate.profile_id == profile.id, Delegate.account_id == account_id)
    )


def grant_access(write: BarnWrite, profile: Profile, account_id: UUID) -> None:
    delegate = find_delegate(write.session, profile, account_id) or Delegate(
        profile_id=profile.id, account_id=account_id
    )
    delegate.granted_at = write.now
    delegate.is_revoked = False
    write.session.add(delegate)


def revoke_delegate(write: ProfileWrite, account_id: UUID) -> None:
    """The holder revokes any delegate, and a delegate only itself; a repeat changes nothing."""
    if account_id != write.delegate_account_id:
        require_holder(write.actor, write.delegate_account_id)
    if find_delegate(write.session, write.actor, account_id) is None:
        raise NotFoundError(Delegate, account_id)
    revoke_access(write, write.actor, Delegate.account_id == account_id)


def revoke_access(write: BarnWrite, profile: Profile, *conditions: ColumnElement[bool]) -> None:
    """Revoke the matching delegates of `profile`, and drop their unsent emails about it."""
    notification_ids = select(Notification.id).where(Notification.profile_id == profile.id)
    query = select(Delegate).where(
        Delegate.profile_id == profile.id, ~Delegate.is_revoked, *conditions
    )
    for delegate in write.session.scalars(query).all():
        delegate.is_revoked = True
        write.session.execute(
            delete(PendingEmail).where(
                PendingEmail.account_id == delegate.account_id,
                PendingEmail.notification_id.in_(notification_ids),
            )
        )
