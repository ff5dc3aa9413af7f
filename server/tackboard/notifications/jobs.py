"""The background job that empties the email outbox."""

import logging
from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.mail import Email, MailDeferredError, MailError, MailRejectedError, send_email
from tackboard.core.settings import MailSettings
from tackboard.models import Account, PendingEmail
from tackboard.notifications.formatting import build_reader_format, format_body

# An email that is still unsent at this age is dropped; the notification stays in the inbox.
MAX_EMAIL_AGE = timedelta(days=3)
# After this, another run retries the email of a worker that stopped while sending it.
LEASE_DURATION = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def send_notification_emails(collaborators: Collaborators, mail_settings: MailSettings) -> None:
    """Send the pending emails, oldest first; if SMTP is down, raise and leave them pending."""
    for email_id in iterate_pending_ids(collaborators):
        try:
            send_pending_email(collaborators, mail_settings, email_id)
        except MailDeferredError as error:
            logger.warning("email %s stays pending: %s", email_id, error)


def iterate_pending_ids(collaborators: Collaborators) -> Iterator[UUID]:
    """Yield each id once, including those of emails that are added meanwhile."""
    query = select(PendingEmail.id).order_by(PendingEmail.created_at)
    seen_ids: set[UUID] = set()
    while True:
        with collaborators.read_sessions.begin() as session:
            new_ids = [email_id for email_id in session.scalars(query) if email_id not in seen_ids]
        if not new_ids:
            return
        seen_ids.update(new_ids)
        yield from new_ids


def send_pending_email(
    collaborators: Collaborators, mail_settings: MailSettings, email_id: UUID
) -> None:
    """Hold a lease, and no transaction, while sending, so that no write waits for SMTP."""
    is_this_email = PendingEmail.id == email_id
    with collaborators.write_sessions.begin() as session:
        pending_email = acquire_lease(session, email_id)
        if pending_email is None:
            return
        email = build_email(session, pending_email)
    try:
        if email is not None:
            send_email(mail_settings, email)
    except MailRejectedError as error:
        logger.warning("email %s was dropped: %s", email_id, error)
    except MailError:
        with collaborators.write_sessions.begin() as session:
            session.execute(update(PendingEmail).where(is_this_email).values(leased_until=None))
        raise
    with collaborators.write_sessions.begin() as session:
        session.execute(delete(PendingEmail).where(is_this_email))


def acquire_lease(session: Session, email_id: UUID) -> PendingEmail | None:
    """Return None if another worker is sending the email or has sent it."""
    now = get_current_instant()
    return session.scalar(
        update(PendingEmail)
        .where(PendingEmail.id == email_id, func.coalesce(PendingEmail.leased_until <= now, True))
        .values(leased_until=now + LEASE_DURATION)
        .returning(PendingEmail)
    )


def build_email(session: Session, pending_email: PendingEmail) -> Email | None:
    """Return None if the email is stale, or its account accepts no email now."""
    reader = session.get_one(Account, pending_email.account_id)
    is_stale = get_current_instant() - pending_email.created_at >= MAX_EMAIL_AGE
    if reader.notification_address is None or is_stale:
        return None
    return Email(
        recipient=reader.notification_address,
        subject=pending_email.subject,
        body=format_body(pending_email.body, build_reader_format(reader)),
    )
