"""Test logins: accounts at example.com and its subdomains, which need no sign-in code."""

from uuid import UUID

from sqlalchemy import select

from tackboard.auth import service as auth_service
from tackboard.auth.router import issue_token
from tackboard.auth.schemas import TokenResponse
from tackboard.core.collaborators import Collaborators
from tackboard.core.errors import ApiError
from tackboard.core.schemas import ResponseModel
from tackboard.models import Account, Barn, Profile


class TestLogin(ResponseModel):
    email: str
    profile_id: UUID
    display_name: str
    barn_name: str
    role: str
    state: str


def list_test_logins(collaborators: Collaborators, *, domain: str) -> list[TestLogin]:
    query = (
        select(
            Account.email,
            Profile.id.label("profile_id"),
            Profile.display_name,
            Barn.name.label("barn_name"),
            Profile.role,
            Profile.state,
        )
        .select_from(Account)
        .join(Profile)
        .join(Barn)
        .where(Account.email.endswith(f"@{domain}"))
        .order_by(Barn.name.desc(), Profile.role, Profile.display_name)
    )
    with collaborators.read_sessions.begin() as session:
        return [TestLogin.model_validate(row) for row in session.execute(query)]


def issue_test_token(collaborators: Collaborators, email: str | None) -> TokenResponse:
    """Sign in to the account of `email`, creating it if needed; None creates an anonymous one."""
    if email is not None and not email.endswith(("@example.com", ".example.com")):
        raise ApiError("forbidden", "email must be at example.com or one of its subdomains")
    with collaborators.write_sessions.begin() as session:
        account = auth_service.find_account(session, email) if email else None
        account = account or auth_service.create_account(session, email)
        auth_session_id = auth_service.create_auth_session(session, account)
        return issue_token(collaborators, account, auth_session_id)
