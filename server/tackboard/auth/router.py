from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from tackboard.auth import service
from tackboard.auth.credentials import (
    AuthSessionIdDependency,
    authenticate_account,
    lock_account,
)
from tackboard.auth.models import Account
from tackboard.auth.schemas import (
    AccountRecord,
    EmailVerification,
    SignInCodeRequest,
    TokenResponse,
    UpdateAccountRequest,
)
from tackboard.auth.sign_in_codes import (
    count_code_request,
    create_sign_in_code,
    open_verified_transaction,
)
from tackboard.auth.tokens import encode_token
from tackboard.barns.writes import open_transaction
from tackboard.collaborators import Collaborators, CollaboratorsDependency
from tackboard.errors import declare_errors
from tackboard.rate_limits import ClientAddressDependency, count_attempt

HOURLY_ACCOUNTS_PER_ADDRESS = RateLimitItemPerHour(200, namespace="accounts-per-address")

router = APIRouter(tags=["auth"])


@router.post("/auth/anonymous", responses=declare_errors(429))
def create_anonymous_account(
    collaborators: CollaboratorsDependency, client_address: ClientAddressDependency
) -> TokenResponse:
    count_attempt(collaborators.rate_limiter, HOURLY_ACCOUNTS_PER_ADDRESS, client_address)
    with open_transaction(collaborators) as session:
        account = service.create_account(session, email=None)
        return issue_token(collaborators, account, service.create_auth_session(session, account))


@router.post("/auth/code", status_code=204, responses=declare_errors(422, 429))
def request_sign_in_code(
    collaborators: CollaboratorsDependency,
    client_address: ClientAddressDependency,
    request: SignInCodeRequest,
) -> None:
    """Email a code; the response does not reveal whether the email has an account."""
    email = request.email
    count_code_request(collaborators.rate_limiter, email=email, client_address=client_address)
    with open_transaction(collaborators) as session:
        code = create_sign_in_code(session, email)
    collaborators.job_queue.enqueue_sign_in_email(email=email, code=code)


@router.post("/auth/verify", responses=declare_errors(401, 422))
def verify_sign_in_code(
    collaborators: CollaboratorsDependency, request: EmailVerification
) -> TokenResponse:
    """Sign in to the email's account, creating it if there is none."""
    email = request.email
    with open_verified_transaction(collaborators, request) as session:
        account = service.find_account(session, email) or service.create_account(session, email)
        return issue_token(collaborators, account, service.create_auth_session(session, account))


@router.post("/auth/refresh", responses=declare_errors(401, 410))
def refresh_token(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> TokenResponse:
    """Issue a token for the same session; the old one stays valid, in case the response is lost."""
    with collaborators.read_sessions.begin() as session:
        account = authenticate_account(session, auth_session_id)
        return issue_token(collaborators, account, auth_session_id)


@router.post("/auth/sign-out", status_code=204, responses=declare_errors(401))
def sign_out(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> None:
    """Revoke every token of this session; the account's other sessions stay valid."""
    with open_transaction(collaborators) as session:
        service.revoke_auth_session(session, auth_session_id)


@router.get("/account", responses=declare_errors(401, 410))
def get_account(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> AccountRecord:
    with collaborators.read_sessions.begin() as session:
        return AccountRecord.model_validate(authenticate_account(session, auth_session_id))


@router.patch("/account", responses=declare_errors(401, 410, 422))
def update_account(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: UpdateAccountRequest,
) -> AccountRecord:
    with open_transaction(collaborators) as session:
        account = lock_account(session, auth_session_id)
        account.email_notifications_enabled = request.email_notifications_enabled
        return AccountRecord.model_validate(account)


@router.post("/account/email", responses=declare_errors(401, 409, 410, 422))
def add_account_email(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: EmailVerification,
) -> TokenResponse:
    """Add an email; if it has an account, this account's profiles and sessions move into it."""
    with open_verified_transaction(collaborators, request) as session:
        account = service.add_email(session, lock_account(session, auth_session_id), request.email)
        return issue_token(collaborators, account, auth_session_id)


def issue_token(
    collaborators: Collaborators, account: Account, auth_session_id: UUID
) -> TokenResponse:
    token = encode_token(auth_session_id, collaborators.jwt_secret)
    return TokenResponse(token=token, account_id=account.id)
