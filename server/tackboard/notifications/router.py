from fastapi import APIRouter

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.credentials import AuthSessionIdDependency, authenticate_account, lock_account
from tackboard.notifications import notices
from tackboard.notifications.schemas import AccountLocale, AccountNoticeRecord
from tackboard.transactions.transaction import open_transaction

router = APIRouter(tags=["notifications"], responses=declare_errors(401, 410))


@router.put("/account/locale", status_code=204, responses=declare_errors(422))
def set_account_locale(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    locale: AccountLocale,
) -> None:
    """Set the date format and the clock of the account's emails."""
    with open_transaction(collaborators) as transaction:
        account = lock_account(transaction.session, auth_session_id)
        account.language_tag = locale.language_tag
        account.uses_24_hour_clock = locale.uses_24_hour_clock


@router.get("/account/notices")
def list_account_notices(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> list[AccountNoticeRecord]:
    """List the messages about profiles that were deleted with their barn, newest first."""
    with collaborators.read_sessions.begin() as session:
        return notices.list_account_notices(session, authenticate_account(session, auth_session_id))
