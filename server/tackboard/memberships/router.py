from uuid import UUID

from fastapi import APIRouter

from tackboard.barns.schemas import AccountProfile, BarnRecord
from tackboard.barns.views import list_account_profiles
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import NotFoundError, declare_errors
from tackboard.core.rate_limits import ClientAddressDependency
from tackboard.credentials import (
    AuthSessionIdDependency,
    ProfileCredentialsDependency,
    authenticate_account,
    lock_account,
)
from tackboard.memberships import account_deletion, riders, schemas, sign_up
from tackboard.memberships.decision_router import router as decision_router
from tackboard.models import Barn
from tackboard.permissions import can_manage_barn, require_holder, require_permission
from tackboard.profiles.schemas import NewProfile, ProfileRecord
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn_as_profile, open_profile_write

WRITE_ERRORS = declare_errors(403, 404, 409, 422)

router = APIRouter(tags=["memberships"], responses=declare_errors(401, 410))


@router.get("/profiles")
def list_profiles(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> list[AccountProfile]:
    """List the profiles that the account holds or is a delegate of; `accountId` is the holder."""
    with collaborators.read_sessions.begin() as session:
        account = authenticate_account(session, auth_session_id)
        return list_account_profiles(session, account.id)


@router.delete("/account", status_code=204)
def delete_account(
    collaborators: CollaboratorsDependency, auth_session_id: AuthSessionIdDependency
) -> None:
    """Delete the account and the barns that it owns, in every state."""
    with open_transaction(collaborators) as transaction:
        account_deletion.delete_account(
            transaction, lock_account(transaction.session, auth_session_id)
        )


@router.delete("/barns/{barn_id}", status_code=204, responses=declare_errors(403, 404, 422))
def delete_barn(
    collaborators: CollaboratorsDependency, credentials: ProfileCredentialsDependency, barn_id: UUID
) -> None:
    """Delete the barn for all of its members, in every state; the owner's account stays."""
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        require_permission(can_manage_barn, write.actor)
        require_holder(write.actor, write.delegate_account_id)
        if barn_id != write.barn.id:
            raise NotFoundError(Barn, barn_id)
        account_deletion.delete_barn(write)


@router.post("/join", status_code=201, responses=WRITE_ERRORS | declare_errors(429))
def join_barn(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    client_address: ClientAddressDependency,
    request: schemas.JoinRequest,
) -> ProfileRecord:
    """Join by code: a client of a trial barn is a member at once, anyone else is pending."""
    with open_transaction(collaborators) as transaction:
        profile = sign_up.join_barn(
            transaction,
            request,
            account=lock_account(transaction.session, auth_session_id),
            rate_limiter=collaborators.rate_limiter,
            client_address=client_address,
        )
        return ProfileRecord.model_validate(profile)


@router.post("/join-code", responses=declare_errors(403, 422))
def replace_join_code(
    collaborators: CollaboratorsDependency, credentials: ProfileCredentialsDependency
) -> BarnRecord:
    with open_profile_write(collaborators, credentials) as write:
        sign_up.replace_join_code(write)
        return BarnRecord.model_validate(write.barn)


@router.post("/memberships", status_code=201, responses=WRITE_ERRORS | declare_errors(429))
def request_membership(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: schemas.MembershipRequest,
) -> ProfileRecord:
    """Ask to join a listed barn; any other barn is not found."""
    with open_transaction(collaborators) as transaction:
        account = lock_account(transaction.session, auth_session_id)
        profile = sign_up.request_membership(
            transaction, request, account=account, rate_limiter=collaborators.rate_limiter
        )
        return ProfileRecord.model_validate(profile)


@router.post("/memberships/riders", status_code=201, responses=WRITE_ERRORS)
def add_rider(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: schemas.NewRider,
) -> ProfileRecord:
    """Add a client who does not use the app, and so has no account and no trial."""
    with open_profile_write(collaborators, credentials) as write:
        [profile] = riders.add_riders(write, [request])
        return ProfileRecord.model_validate(profile)


@router.post("/memberships/riders/batch", status_code=201, responses=WRITE_ERRORS)
def add_riders(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: schemas.NewRiders,
) -> list[ProfileRecord]:
    """Add all of the riders or none."""
    with open_profile_write(collaborators, credentials) as write:
        profiles = riders.add_riders(write, request.riders)
        return [ProfileRecord.model_validate(profile) for profile in profiles]


@router.post("/memberships/owner-trainer", status_code=201, responses=WRITE_ERRORS)
def add_owner_trainer(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: NewProfile,
) -> ProfileRecord:
    """Add the one trainer profile that the barn's subscription covers to the owner's account."""
    with open_profile_write(collaborators, credentials) as write:
        return ProfileRecord.model_validate(sign_up.add_owner_trainer(write, request))


router.include_router(decision_router, responses=WRITE_ERRORS)
