"""The scheduled job that deletes the rows that no phone needs any longer."""

from datetime import timedelta

from sqlalchemy import and_, delete, select
from sqlalchemy.orm import Session

from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.models import (
    AccountNotice,
    Barn,
    MirroredBusyTime,
    Notification,
    ProcessedMutation,
    Profile,
)
from tackboard.notifications.service import erase_notifications
from tackboard.sync.pull import MAX_REVISION_GAP
from tackboard.sync.result_limits import delete_excess_results
from tackboard.transactions.barn_jobs import update_each_barn
from tackboard.transactions.transaction import open_transaction

NOTIFICATION_LIFETIME = timedelta(days=90)
# A removed profile's next pull still reports which of its mutations were applied.
REMOVED_PROFILE_RESULT_LIFETIME = timedelta(days=90)


def prune_obsolete_rows(collaborators: Collaborators) -> None:
    with open_transaction(collaborators) as transaction:
        delete_old_tombstones(transaction.session)
        delete_expired_notices(transaction.session)
        delete_results_of_removed_profiles(transaction.session)
        delete_excess_results(transaction.session)
    # Last, because it raises if any one barn fails.
    expire_notifications(collaborators)


def expire_notifications(collaborators: Collaborators) -> None:
    cutoff = get_current_instant() - NOTIFICATION_LIFETIME
    is_expired = and_(Notification.created_at <= cutoff, ~Notification.is_deleted)
    with collaborators.read_sessions.begin() as session:
        barn_ids = session.scalars(select(Notification.barn_id).where(is_expired).distinct()).all()
    update_each_barn(collaborators, barn_ids, lambda write: erase_notifications(write, is_expired))


def delete_old_tombstones(session: Session) -> None:
    """A phone that has not pulled one of these is far enough behind to get a snapshot.

    Those of other tables stay, because a queued edit would otherwise create the record again.
    """
    for model in (MirroredBusyTime, Notification):
        barn_revision = select(Barn.revision).where(Barn.id == model.barn_id).scalar_subquery()
        is_old = model.revision <= barn_revision - MAX_REVISION_GAP
        session.execute(delete(model).where(model.is_deleted, is_old))


def delete_expired_notices(session: Session) -> None:
    cutoff = get_current_instant() - NOTIFICATION_LIFETIME
    session.execute(delete(AccountNotice).where(AccountNotice.created_at <= cutoff))


def delete_results_of_removed_profiles(session: Session) -> None:
    """A member's results have no lifetime, since a phone may resend its queue at any time."""
    removed_ids = select(Profile.id).where(Profile.state == "removed")
    cutoff = get_current_instant() - REMOVED_PROFILE_RESULT_LIFETIME
    session.execute(
        delete(ProcessedMutation).where(
            ProcessedMutation.profile_id.in_(removed_ids), ProcessedMutation.updated_at <= cutoff
        )
    )
