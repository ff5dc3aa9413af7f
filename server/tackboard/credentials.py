"""Reading a request's credentials, and resolving them to an account or a profile.

The dependencies only decode headers. The lookups run in the endpoint's own transaction, so no
dependency holds a database connection.
"""

from dataclasses import dataclass
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import ApiError
from tackboard.core.tokens import decode_token
from tackboard.models import Account, AuthSession, Barn, Delegate, Profile

BearerDependency = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

# Everything that decides whether a token may act as a profile; the revision stands for its row.
ACCESS_QUERY = (
    select(Account.id, Account.is_deleted, Delegate.is_revoked, Profile.revision)
    .join_from(Account, AuthSession)
    .outerjoin(Profile, Profile.id == bindparam("profile_id"))
    .outerjoin(Delegate, (Delegate.profile_id == Profile.id) & (Delegate.account_id == Account.id))
    .where(AuthSession.id == bindparam("auth_session_id"))
)
# One statement, so that a concurrent merge of accounts is seen in every row or in none.
AUTHENTICATION_QUERY = (
    ACCESS_QUERY.add_columns(Profile, Barn)
    .outerjoin(Barn, Barn.id == Profile.barn_id)
    .execution_options(populate_existing=True)
)


class RevokedTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "the bearer token was revoked")


class DeletedAccountError(ApiError):
    def __init__(self, account_id: UUID) -> None:
        super().__init__("account_deleted", f"account {account_id} was deleted")


@dataclass(frozen=True)
class ProfileCredentials:
    auth_session_id: UUID
    profile_id: UUID


class Actor(NamedTuple):
    profile: Profile
    barn: Barn
    # None if the request comes from the profile's holder.
    delegate_account_id: UUID | None
    # The row of `ACCESS_QUERY`.
    access_values: tuple[object, ...]


async def read_auth_session_id(
    collaborators: CollaboratorsDependency, bearer: BearerDependency
) -> UUID:
    if bearer is None:
        raise ApiError("invalid_token", "the Authorization header must hold a bearer token")
    return decode_token(bearer.credentials, collaborators.jwt_secret)


AuthSessionIdDependency = Annotated[UUID, Depends(read_auth_session_id)]


async def read_profile_credentials(
    auth_session_id: AuthSessionIdDependency, x_profile_id: Annotated[UUID, Header()]
) -> ProfileCredentials:
    return ProfileCredentials(auth_session_id, x_profile_id)


ProfileCredentialsDependency = Annotated[ProfileCredentials, Depends(read_profile_credentials)]


def authenticate_account(session: Session, auth_session_id: UUID) -> Account:
    return require_valid_account(session.scalar(select_account(auth_session_id)))


def lock_account(session: Session, auth_session_id: UUID) -> Account:
    """Authenticate the account and lock its row; call this before locking any barn."""
    # FOR NO KEY UPDATE does not block a barn write that inserts a profile of this account.
    statement = select_account(auth_session_id).with_for_update(of=Account, key_share=True)
    return require_valid_account(session.scalar(statement))


def authenticate_actor(session: Session, credentials: ProfileCredentials) -> Actor:
    row = session.execute(AUTHENTICATION_QUERY, vars(credentials)).one_or_none()
    if row is None:
        raise RevokedTokenError
    account_id, is_account_deleted, is_delegate_revoked, _revision, profile, barn = row
    if is_account_deleted:
        raise DeletedAccountError(account_id)
    if profile is None:
        raise ApiError("profile_deleted", f"profile {credentials.profile_id} does not exist")
    if profile.account_id == account_id:
        return Actor(profile, barn, delegate_account_id=None, access_values=row[:-2])
    if is_delegate_revoked is None:
        raise ApiError("forbidden", f"profile {profile.id} does not belong to account {account_id}")
    if is_delegate_revoked:
        message = f"access of account {account_id} to profile {profile.id} was revoked"
        raise ApiError("profile_deleted", message, "delegate_revoked")
    return Actor(profile, barn, delegate_account_id=account_id, access_values=row[:-2])


def reauthenticate_actor(session: Session, credentials: ProfileCredentials, actor: Actor) -> Actor:
    """Load the profile and the barn again only if the access of `actor` has changed."""
    access_values = session.connection().execute(ACCESS_QUERY, vars(credentials)).one_or_none()
    if access_values == actor.access_values:
        return actor
    return authenticate_actor(session, credentials)


def select_account(auth_session_id: UUID) -> Select[Account]:
    return select(Account).join(AuthSession).where(AuthSession.id == auth_session_id)


def require_valid_account(account: Account | None) -> Account:
    if account is None:
        raise RevokedTokenError
    if account.is_deleted:
        raise DeletedAccountError(account.id)
    return account


def require_email(account: Account) -> None:
    if account.email is None:
        raise ApiError("email_required", f"account {account.id} has no verified email")
