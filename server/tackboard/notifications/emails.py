"""Adding messages to the email outbox, once for each of their readers."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, insert

from tackboard.models import PendingEmail, Profile
from tackboard.models.base import get_table
from tackboard.models.delegates import EMAIL_READERS_QUERY, PROFILE_ACCESS
from tackboard.transactions.writes import BarnWrite

EMAIL_FOOTER = "You can turn these emails off in the app’s Settings."
OUTBOX = get_table(PendingEmail)
CONTENT_COLUMNS = OUTBOX.columns["notification_id", "subject", "body", "created_at"]
ENQUEUE_STATEMENT = (
    insert(OUTBOX)
    .from_select(
        ["id", "account_id", *CONTENT_COLUMNS],
        EMAIL_READERS_QUERY.with_only_columns(
            func.gen_random_uuid(),
            PROFILE_ACCESS.c.account_id,
            *(bindparam(column.name, type_=column.type) for column in CONTENT_COLUMNS),
        ).where(PROFILE_ACCESS.c.profile_id == bindparam("profile_id")),
    )
    .execution_options(preserve_rowcount=True)
)


class ProfileEmail(NamedTuple):
    recipient: Profile
    title: str
    body: str
    notification_id: UUID | None = None


def enqueue_emails(write: BarnWrite, emails: Sequence[ProfileEmail]) -> None:
    parameters = [
        {
            "profile_id": email.recipient.id,
            "notification_id": email.notification_id,
            "subject": f"{write.barn.name}: {email.title}",
            "body": f"{email.title}\n\n{email.body}\n\n{EMAIL_FOOTER}\n",
            "created_at": write.now,
        }
        for email in emails
    ]
    write.session.flush()
    if write.session.connection().execute(ENQUEUE_STATEMENT, parameters).rowcount:
        write.transaction.has_pending_emails = True
