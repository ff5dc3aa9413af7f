"""The background job that emails notifications; `Notification.is_email_pending` is its outbox."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.mail import Email, MailDeferredError, MailRejectedError, send_email
from tackboard.core.settings import MailSettings
from tackboard.models import Barn, Notification, Profile
from tackboard.notifications.service import find_recipient_email
from tackboard.transactions.transaction import open_transaction

# An email that is still unsent at this age is dropped; the notification stays in the inbox.
MAX_EMAIL_AGE = timedelta(days=3)

logger = logging.getLogger(__name__)


def send_notification_emails(collaborators: Collaborators, mail_settings: MailSettings) -> None:
    """Send the pending emails, oldest first; if SMTP is down, raise and leave them pending."""
    with collaborators.read_sessions.begin() as session:
        notification_ids = session.scalars(
            select(Notification.id)
            .where(Notification.is_email_pending)
            .order_by(Notification.created_at)
        ).all()
    for notification_id in notification_ids:
        # A transaction per email, so that a later failure does not make a sent one pending again.
        with open_transaction(collaborators) as transaction:
            send_pending_email(transaction.session, mail_settings, notification_id)


def send_pending_email(
    session: Session, mail_settings: MailSettings, notification_id: UUID
) -> None:
    # A row that another worker is sending is locked, and one that it has sent is not pending.
    notification = session.scalar(
        select(Notification)
        .where(Notification.id == notification_id, Notification.is_email_pending)
        .with_for_update(skip_locked=True)
    )
    if notification is None:
        return
    if email := build_email(session, notification):
        try:
            send_email(mail_settings, email)
        except MailDeferredError as error:
            logger.warning("the email of notification %s stays pending: %s", notification_id, error)
            return
        except MailRejectedError as error:
            logger.warning("the email of notification %s was dropped: %s", notification_id, error)
    # Phones do not receive this column, so the statement needs no barn lock or new revision.
    session.execute(
        update(Notification)
        .where(Notification.id == notification_id)
        .values(is_email_pending=False)
    )


def build_email(session: Session, notification: Notification) -> Email | None:
    """Return None if the notification is deleted or stale, or its account accepts no email now."""
    recipient = find_recipient_email(session, notification.profile_id)
    is_stale = get_current_instant() - notification.created_at >= MAX_EMAIL_AGE
    if recipient is None or is_stale or notification.is_deleted:
        return None
    barn = session.get_one(Barn, notification.barn_id)
    profile = session.get_one(Profile, notification.profile_id)
    body = (
        f"{notification.title}\n\n{notification.body}\n\n"
        f"Open Tackboard as {profile.display_name} to see more.\n"
        "You can turn these emails off in the app’s Settings.\n"
    )
    return Email(recipient=recipient, subject=f"{barn.name}: {notification.title}", body=body)
