"""Creating accounts and their sessions, and merging one account into another."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tackboard.core.clock import get_current_instant
from tackboard.core.errors import ApiError
from tackboard.models import Account, AccountNotice, AuthSession, Delegate, Profile
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import lock_barn


def create_account(session: Session, email: str | None) -> Account:
    account = Account(email=email, created_at=get_current_instant())
    session.add(account)
    session.flush()
    return account


def find_account(session: Session, email: str) -> Account | None:
    """Return the email's account, share-locked so that it is not deleted before the commit."""
    return session.scalar(select(Account).where(Account.email == email).with_for_update(read=True))


def create_auth_session(session: Session, account: Account) -> UUID:
    auth_session = AuthSession(account_id=account.id, created_at=get_current_instant())
    session.add(auth_session)
    session.flush()
    return auth_session.id


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def add_email(transaction: Transaction, account: Account, email: str) -> Account:
    """Give the locked `account` a verified email, and return the account that has it."""
    if account.email == email:
        return account
    if account.email is not None:
        raise ApiError("invalid_state", f"account {account.id} already has another email")
    if existing_account := find_account(transaction.session, email):
        merge_accounts(transaction, source=account, target=existing_account)
        return existing_account
    account.email = email
    return account


def merge_accounts(transaction: Transaction, *, source: Account, target: Account) -> None:
    session = transaction.session
    # Barns are locked in order of id, so that concurrent merges cannot deadlock.
    profiles = session.scalars(
        select(Profile).where(Profile.account_id == source.id).order_by(Profile.barn_id)
    ).all()
    for profile in profiles:
        lock_barn(transaction, profile.barn_id)
        profile.account_id = target.id
        # The holder of a profile is never also its delegate.
        session.execute(delete(Delegate).filter_by(profile_id=profile.id, account_id=target.id))
    for model in (AccountNotice, AuthSession):
        session.execute(update(model).filter_by(account_id=source.id).values(account_id=target.id))
    session.delete(source)
