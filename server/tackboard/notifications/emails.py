"""Adding a message to the email outbox, once for each of its readers."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from tackboard.models import Account, Notification, PendingEmail, Profile
from tackboard.models.delegates import PROFILE_ACCESS
from tackboard.transactions.writes import BarnWrite

EMAIL_FOOTER = "You can turn these emails off in the app’s Settings."
READERS_QUERY = (
    select(Account)
    .join(PROFILE_ACCESS, PROFILE_ACCESS.c.account_id == Account.id)
    .where(PROFILE_ACCESS.c.profile_id == bindparam("profile_id"))
)


def list_readers(write: BarnWrite, profile: Profile) -> Sequence[Account]:
    """Return the accounts that receive the messages of `profile`."""
    return write.session.scalars(READERS_QUERY, {"profile_id": profile.id}).all()


def enqueue_emails(
    write: BarnWrite,
    recipient: Profile,
    *,
    title: str,
    body: str,
    notification: Notification | None,
) -> None:
    for reader in list_readers(write, recipient):
        if reader.notification_address is not None:
            write.session.add(
                PendingEmail(
                    account_id=reader.id,
                    notification=notification,
                    subject=f"{write.barn.name}: {title}",
                    body=f"{title}\n\n{body}\n\n{EMAIL_FOOTER}\n",
                    created_at=write.now,
                )
            )
            write.transaction.has_pending_emails = True
