"""Messages that are addressed to accounts, because the profile's inbox is about to be deleted."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tackboard.models import Account, AccountNotice, PendingEmail, Profile
from tackboard.models.delegates import PROFILE_ACCESS
from tackboard.notifications.emails import ProfileEmail, enqueue_emails
from tackboard.notifications.formatting import build_reader_format, format_body
from tackboard.notifications.schemas import AccountNoticeRecord
from tackboard.transactions.writes import BarnWrite


def send_account_notice(write: BarnWrite, profile: Profile, *, title: str, body: str) -> None:
    """Notify each reader of `profile`; `body` may embed dates and times, but mention no profile."""
    reader_ids = write.session.scalars(
        select(Account.id)
        .join(PROFILE_ACCESS, PROFILE_ACCESS.c.account_id == Account.id)
        .where(PROFILE_ACCESS.c.profile_id == profile.id)
    )
    write.session.add_all(
        AccountNotice(
            account_id=reader_id,
            profile_id=profile.id,
            title=title,
            body=body,
            created_at=write.now,
        )
        for reader_id in reader_ids
    )
    enqueue_emails(write, [ProfileEmail(profile, title, body)])


def list_account_notices(session: Session, account: Account) -> list[AccountNoticeRecord]:
    notices = session.scalars(
        select(AccountNotice)
        .where(AccountNotice.account_id == account.id)
        .order_by(AccountNotice.created_at.desc())
    )
    reader_format = build_reader_format(account)
    return [
        AccountNoticeRecord.model_validate(notice).model_copy(
            update={"body": format_body(notice.body, reader_format)}
        )
        for notice in notices
    ]


def delete_account_messages(session: Session, account: Account) -> None:
    session.execute(delete(AccountNotice).where(AccountNotice.account_id == account.id))
    session.execute(delete(PendingEmail).where(PendingEmail.account_id == account.id))
