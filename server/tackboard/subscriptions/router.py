from uuid import UUID

from fastapi import APIRouter

from tackboard.auth.credentials import (
    AuthSessionIdDependency,
    ProfileCredentials,
    authenticate_profile,
)
from tackboard.barns.writes import lock_barn_as_profile, open_transaction
from tackboard.collaborators import CollaboratorsDependency
from tackboard.errors import declare_errors
from tackboard.memberships.profiles import AccountProfile, build_account_profile
from tackboard.subscriptions import service
from tackboard.subscriptions.schemas import SubscriptionStatus

router = APIRouter(tags=["subscriptions"], responses=declare_errors(401, 403, 410, 422))


@router.put("/profiles/{profile_id}/subscription")
def report_subscription(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    profile_id: UUID,
    report: SubscriptionStatus,
) -> AccountProfile:
    """Record a purchase, in every state; the id of a barn profile addresses its barn."""
    credentials = ProfileCredentials(auth_session_id, profile_id)
    with collaborators.read_sessions.begin() as session:
        authenticate_profile(session, credentials)
    # Verified between the transactions, so that a slow store never holds the barn's lock.
    status = collaborators.subscription_verifier.verify_report(profile_id=profile_id, report=report)
    with open_transaction(collaborators) as session:
        write = lock_barn_as_profile(session, credentials)
        service.record_verified_status(write, status)
        return build_account_profile(write.actor, write.barn)
