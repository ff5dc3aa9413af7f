"""Moving the end of a trial or a subscription, as the operator commands do."""

from datetime import timedelta
from uuid import UUID

from tackboard.core.collaborators import Collaborators
from tackboard.core.schemas import RequestModel
from tackboard.subscriptions import service as subscriptions
from tackboard.transactions.transaction import open_transaction


class AccessChange(RequestModel):
    """Ends in days from now; a negative number lies in the past."""

    profile_id: UUID
    trial_days: int
    subscription_days: int | None = None


def change_access(collaborators: Collaborators, change: AccessChange) -> None:
    with open_transaction(collaborators) as transaction:
        write, subscriber = subscriptions.lock_subscriber(transaction, change.profile_id)
        if change.subscription_days is not None:
            subscriptions.set_subscription_end(
                write, subscriber, write.now + timedelta(days=change.subscription_days)
            )
        subscriptions.set_trial_end(
            write, subscriber, write.now + timedelta(days=change.trial_days)
        )
