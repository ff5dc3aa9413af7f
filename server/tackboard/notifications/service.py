from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tackboard.models import Account, Notification, Profile
from tackboard.models.notifications import NotificationType, SubjectType
from tackboard.transactions.writes import BarnWrite

RECIPIENT_EMAIL_QUERY = (
    select(Account.email)
    .join(Profile)
    .where(Profile.id == bindparam("profile_id"), Account.email_notifications_enabled)
)


def create_notification(
    write: BarnWrite,
    *,
    profile_id: UUID,
    notification_type: NotificationType,
    title: str,
    body: str,
    subject_type: SubjectType,
    subject_id: UUID,
) -> None:
    """Add a message to a profile's inbox, and to its email if its account accepts email."""
    is_email_pending = find_recipient_email(write.session, profile_id) is not None
    write.transaction.has_pending_emails |= is_email_pending
    write.add_rows(
        Notification(
            profile_id=profile_id,
            type=notification_type,
            title=title,
            body=body,
            subject_type=subject_type,
            subject_id=subject_id,
            created_at=write.now,
            is_email_pending=is_email_pending,
        )
    )


def find_recipient_email(session: Session, profile_id: UUID) -> str | None:
    return session.scalar(RECIPIENT_EMAIL_QUERY, {"profile_id": profile_id})
