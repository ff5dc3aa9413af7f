"""The routes that decide a request or end a membership."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.credentials import ProfileCredentialsDependency
from tackboard.memberships import decisions, linking, removal, schemas
from tackboard.profiles.schemas import ProfileRecord
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn_as_profile, open_profile_write

router = APIRouter(prefix="/memberships/{profile_id}")


@router.post("/approve")
def approve_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
    request: Annotated[schemas.ApprovalRequest, Body(default_factory=schemas.ApprovalRequest)],
) -> ProfileRecord:
    with open_profile_write(collaborators, credentials) as write:
        profile = decisions.approve_request(write, profile_id, request.trainer_profile_id)
        return ProfileRecord.model_validate(profile)


@router.post("/reject")
def reject_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
) -> ProfileRecord:
    with open_profile_write(collaborators, credentials) as write:
        return ProfileRecord.model_validate(decisions.reject_request(write, profile_id))


@router.post("/withdraw")
def withdraw_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
) -> ProfileRecord:
    """End the acting profile's own request, which leaves it in state `rejected`."""
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        return ProfileRecord.model_validate(decisions.withdraw_request(write, profile_id))


@router.post("/leave")
def end_own_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
) -> ProfileRecord:
    """End the acting profile's own membership, also after expiry, and cancel its bookings."""
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        return ProfileRecord.model_validate(removal.end_own_membership(write, profile_id))


@router.post("/remove")
def remove_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
    request: Annotated[schemas.RemovalRequest, Body(default_factory=schemas.RemovalRequest)],
) -> ProfileRecord:
    """Remove a member; upcoming bookings go to the replacement trainer, or are cancelled."""
    with open_profile_write(collaborators, credentials) as write:
        profile = removal.remove_member(write, profile_id, request.replacement_trainer_profile_id)
        return ProfileRecord.model_validate(profile)


@router.post("/link")
def link_membership(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    profile_id: UUID,
    request: schemas.LinkRequest,
) -> ProfileRecord:
    """Move another member's records to this profile, approving it if it is pending."""
    with open_profile_write(collaborators, credentials) as write:
        profile = linking.link_profiles(
            write, new_profile_id=profile_id, old_profile_id=request.linked_from_profile_id
        )
        return ProfileRecord.model_validate(profile)
