from uuid import UUID

from fastapi import APIRouter

from tackboard.barns.schemas import AccountProfile
from tackboard.barns.views import build_account_profile
from tackboard.core.billing import SubscriptionStatus
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.credentials import AuthSessionIdDependency, ProfileCredentials, authenticate_actor
from tackboard.subscriptions import service
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn_as_profile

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
        authenticate_actor(session, credentials)
    # Verified between the transactions, so that a slow store never holds the barn's lock.
    status = collaborators.subscription_verifier.verify_report(profile_id=profile_id, report=report)
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        service.record_verified_status(write, status)
        return build_account_profile(write.actor, write.barn)
