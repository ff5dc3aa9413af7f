from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from tackboard.auth import schemas, service
from tackboard.auth.sign_in_codes import (
    count_code_request,
    create_sign_in_code,
    open_verified_transaction,
)
from tackboard.core.collaborators import Collaborators, CollaboratorsDependency
from tackboard.core.errors import InvalidFieldError, declare_errors
from tackboard.core.rate_limits import ClientAddressDependency, count_attempt
from tackboard.core.tokens import encode_token
from tackboard.credentials import AuthSessionIdDependency, authenticate_account, lock_account
from tackboard.models import Account
from tackboard.transactions.transaction import open_transaction

HOURLY_ACCOUNTS_PER_ADDRESS = RateLimitItemPerHour(200, namespace="accounts-per-address")

router = APIRouter(tags=["auth"])


@router.post("/auth/anonymous", responses=declare_errors(429))
def create_anonymous_account(
    collaborators: CollaboratorsDependency, client_address: ClientAddressDependency
) -> schemas.TokenResponse:
    count_attempt(collaborators.rate_limiter, HOURLY_ACCOUNTS_PER_ADDRESS, client_address)
    with open_transaction(collaborators) as transaction:
        account = service.create_account(transaction.session, email=None)
        auth_session_id = service.create_auth_session(transaction.session, account)
        return issue_token(collaborators, account, auth_session_id)


@router.post("/auth/code", status_code=204, responses=declare_errors(422, 429))
def request_sign_in_code(
    collaborators: CollaboratorsDependency,
    client_address: ClientAddressDependency,
    request: schemas.SignInCodeRequest,
) -> None:
    """Email a code; the response does not reveal whether the email has an account."""
    email = request.email
    count_code_request(collaborators.rate_limiter, email=email, client_address=client_address)
    with open_transaction(collaborators) as transaction:
        code = create_sign_in_code(transaction.session, email)
    collaborators.job_queue.enqueue_sign_in_email(email=email, code=code)


@router.post("/auth/verify", responses=declare_errors(401, 422))
def verify_sign_in_code(
    collaborators: CollaboratorsDependency, request: schemas.EmailVerification
) -> schemas.TokenResponse:
    """Sign in to the email's account, creating it if there is none."""
    email = request.email
    with open_verified_transaction(collaborators, request) as transaction:
        session = transaction.session
        account = service.find_account(session, email) or service.create_account(session, email)
        return issue_token(collaborators, account, service.create_auth_session(session, account))


@router.post("/auth/refresh", responses=declare_errors(401, 410))
def refresh_token(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> schemas.TokenResponse:
    """Issue a token for the same session; the old one stays valid, in case the response is lost."""
    with collaborators.read_sessions.begin() as session:
        account = authenticate_account(session, auth_session_id)
        return issue_token(collaborators, account, auth_session_id)


@router.post("/auth/sign-out", status_code=204, responses=declare_errors(401))
def sign_out(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> None:
    """Revoke every token of this session; the account's other sessions stay valid."""
    with open_transaction(collaborators) as transaction:
        service.revoke_auth_session(transaction.session, auth_session_id)


@router.get("/account", responses=declare_errors(401, 410))
def get_account(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> schemas.AccountRecord:
    with collaborators.read_sessions.begin() as session:
        return schemas.AccountRecord.model_validate(authenticate_account(session, auth_session_id))


@router.patch("/account", responses=declare_errors(401, 410, 422))
def update_account(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: schemas.UpdateAccountRequest,
) -> schemas.AccountRecord:
    changes = request.model_dump(exclude_unset=True)
    if not changes:
        raise InvalidFieldError(
            "emailNotificationsEnabled",
            "emailNotificationsEnabled or busyTimeMirroringEnabled is required",
        )
    with open_transaction(collaborators) as transaction:
        account = lock_account(transaction.session, auth_session_id)
        for column_name, value in changes.items():
            setattr(account, column_name, value)
        return schemas.AccountRecord.model_validate(account)


@router.post("/account/email", responses=declare_errors(401, 409, 410, 422))
def add_account_email(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: schemas.EmailVerification,
) -> schemas.TokenResponse:
    """Add an email; if it has an account, this account's profiles and sessions move into it.

    A retry succeeds although its code is used, because the account then already has the email.
    """
    with collaborators.read_sessions.begin() as session:
        account = authenticate_account(session, auth_session_id)
        if account.email == request.email:
            return issue_token(collaborators, account, auth_session_id)
    with open_verified_transaction(collaborators, request) as transaction:
        locked_account = lock_account(transaction.session, auth_session_id)
        account = service.add_email(transaction, locked_account, request.email)
        return issue_token(collaborators, account, auth_session_id)


def issue_token(
    collaborators: Collaborators, account: Account, auth_session_id: UUID
) -> schemas.TokenResponse:
    token = encode_token(auth_session_id, collaborators.jwt_secret)
    return schemas.TokenResponse(token=token, account_id=account.id)
