"""Changes to the end of a trial or a subscription, by a purchase or by the operator."""

from datetime import datetime
from uuid import UUID

from tackboard.core.billing import SubscriptionStatus
from tackboard.core.errors import ApiError, NotFoundError
from tackboard.models import Barn, Profile
from tackboard.permissions import can_manage_barn
from tackboard.subscriptions.states import store_derived_state
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import BarnWrite, ProfileWrite, lock_barn


def get_subscriber(write: BarnWrite, profile: Profile) -> Barn | Profile:
    """Return the row that holds the trial and subscription of `profile`."""
    return write.barn if can_manage_barn(profile) else profile


def lock_subscriber(transaction: Transaction, profile_id: UUID) -> tuple[BarnWrite, Barn | Profile]:
    """Lock the barn of `profile_id` without credentials, for a change by the operator."""
    profile = transaction.session.get(Profile, profile_id)
    if profile is None:
        raise NotFoundError(Profile, profile_id)
    write = lock_barn(transaction, profile.barn_id)
    transaction.session.refresh(profile)
    return write, get_subscriber(write, profile)


def record_verified_status(write: ProfileWrite, status: SubscriptionStatus) -> None:
    """Never shorten the subscription, because a phone may report an outdated purchase."""
    subscriber = get_subscriber(write, write.actor)
    if status.active and status.expires_at is not None:
        subscriber.extend_subscription(status.expires_at)
    store_derived_state(subscriber, write.now)


def set_subscription_end(
    write: BarnWrite, subscriber: Barn | Profile, expires_at: datetime
) -> None:
    subscriber.subscription_expires_at = expires_at
    store_derived_state(subscriber, write.now)


def set_trial_end(write: BarnWrite, subscriber: Barn | Profile, ends_at: datetime) -> None:
    if subscriber.trial_ends_at is None:
        raise ApiError("invalid_state", f"profile {subscriber.id} has no trial")
    subscriber.trial_ends_at = ends_at
    subscriber.is_trial_reminder_sent = False
    store_derived_state(subscriber, write.now)
