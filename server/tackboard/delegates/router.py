"""Sharing concerns accounts and not the schedule, so these routes also work after expiry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tackboard.barns.schemas import AccountProfile
from tackboard.barns.views import build_account_profile
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.core.rate_limits import ClientAddressDependency
from tackboard.credentials import (
    AuthSessionIdDependency,
    ProfileCredentials,
    authenticate_actor,
    lock_account,
    require_email,
)
from tackboard.delegates import invitations, schemas, service, transfer
from tackboard.models import Account
from tackboard.permissions import require_holder
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn, lock_barn_as_profile

router = APIRouter(tags=["delegates"], responses=declare_errors(401, 403, 404, 410, 422))


async def read_path_credentials(
    auth_session_id: AuthSessionIdDependency, profile_id: UUID
) -> ProfileCredentials:
    return ProfileCredentials(auth_session_id, profile_id)


PathCredentialsDependency = Annotated[ProfileCredentials, Depends(read_path_credentials)]


@router.post(
    "/profiles/{profile_id}/invitations", status_code=201, responses=declare_errors(409, 429)
)
def create_invitation(
    collaborators: CollaboratorsDependency, credentials: PathCredentialsDependency
) -> schemas.NewInvitation:
    """Return a code that one account can use within seven days; only its hash is stored."""
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        return invitations.create_invitation(write, collaborators.rate_limiter)


@router.delete("/profiles/{profile_id}/invitations", status_code=204)
def delete_invitations(
    collaborators: CollaboratorsDependency, credentials: PathCredentialsDependency
) -> None:
    """Invalidate every code of the profile; its delegates stay."""
    with open_transaction(collaborators) as transaction:
        invitations.delete_invitations(lock_barn_as_profile(transaction, credentials))


@router.post("/invitations/accept", responses=declare_errors(409, 429))
def accept_invitation(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    client_address: ClientAddressDependency,
    request: schemas.AcceptInvitationRequest,
) -> AccountProfile:
    """Become a delegate; the account needs an email, which the holder then sees."""
    with open_transaction(collaborators) as transaction:
        account = lock_account(transaction.session, auth_session_id)
        require_email(account)
        barn_id = invitations.resolve_invitation_barn(
            transaction.session,
            request.code,
            account=account,
            rate_limiter=collaborators.rate_limiter,
            client_address=client_address,
        )
        write = lock_barn(transaction, barn_id)
        profile = invitations.accept_invitation(write, request.code, account)
        return build_account_profile(profile, write.barn)


@router.get("/profiles/{profile_id}/delegates")
def list_delegates(
    collaborators: CollaboratorsDependency, credentials: PathCredentialsDependency
) -> schemas.DelegateList:
    """Only the holder may read the delegates' emails."""
    with collaborators.read_sessions.begin() as session:
        actor = authenticate_actor(session, credentials)
        require_holder(actor.profile, actor.delegate_account_id)
        return schemas.DelegateList(
            delegates=service.list_delegates(session, actor.profile),
            max_delegate_count=service.MAX_DELEGATE_COUNT,
            open_invitation_count=invitations.count_open_invitations(session, actor.profile),
        )


@router.delete("/profiles/{profile_id}/delegates/{account_id}", status_code=204)
def revoke_delegate(
    collaborators: CollaboratorsDependency, credentials: PathCredentialsDependency, account_id: UUID
) -> None:
    """End a delegate's access, as the holder or as that delegate."""
    with open_transaction(collaborators) as transaction:
        service.revoke_delegate(lock_barn_as_profile(transaction, credentials), account_id)


@router.post("/profiles/{profile_id}/transfer", status_code=204)
def transfer_profile(
    collaborators: CollaboratorsDependency,
    credentials: PathCredentialsDependency,
    request: schemas.TransferRequest,
) -> None:
    """Make a delegate the holder; the previous holder becomes a delegate if it has an email."""
    with open_transaction(collaborators) as transaction:
        # Share-locked before the barn, so that the new holder is not deleted before the commit.
        transaction.session.get(Account, request.account_id, with_for_update={"read": True})
        transfer.transfer_profile(
            lock_barn_as_profile(transaction, credentials), request.account_id
        )
