"""Changes to the end of a trial or a subscription, by a purchase or by the operator."""

from datetime import datetime
from uuid import UUID

from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.core.billing import SubscriptionStatus
from tackboard.core.errors import ApiError, NotFoundError
from tackboard.models import Barn, Profile
from tackboard.notifications.service import send_messages
from tackboard.subscriptions.messages import announce_pause, announce_renewal
from tackboard.subscriptions.purchases import record_purchase
from tackboard.subscriptions.states import get_subscriber, store_derived_state
from tackboard.transactions.rows import list_rows
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import BarnWrite, ProfileWrite, lock_barn


def lock_subscriber(transaction: Transaction, profile_id: UUID) -> tuple[BarnWrite, Barn | Profile]:
    """Lock the barn of `profile_id` without credentials, for a change by the operator.

    A barn's own id stands for its profile, because a reported listing has no other.
    """
    if barn := transaction.session.get(Barn, profile_id):
        profile_id = barn.owner_profile_id
    profile = transaction.session.get(Profile, profile_id)
    if profile is None:
        raise NotFoundError(Profile, profile_id)
    write = lock_barn(transaction, profile.barn_id)
    transaction.session.refresh(profile)
    return write, get_subscriber(write.barn, profile)


def record_verified_status(write: ProfileWrite, status: SubscriptionStatus) -> None:
    subscriber = get_subscriber(write.barn, write.actor)
    if status.active and status.expires_at is not None:
        record_purchase(subscriber, expires_at=status.expires_at, plan=status.plan, now=write.now)
    update_state(write, subscriber)


def set_subscription_end(
    write: BarnWrite, subscriber: Barn | Profile, expires_at: datetime
) -> None:
    subscriber.subscription_expires_at = expires_at
    subscriber.credited_until = None
    update_state(write, subscriber)


def extend_member_subscriptions(write: BarnWrite, expires_at: datetime) -> list[Profile]:
    """Extend, and return, the members who need a subscription and have none that lasts as long."""
    members = [
        profile
        for profile in list_rows(write, Profile, Profile.trial_ends_at.is_not(None))
        if profile.is_member and not profile.is_subscribed(expires_at)
    ]
    for member in members:
        set_subscription_end(write, member, expires_at)
    return members


def set_trial_end(write: BarnWrite, subscriber: Barn | Profile, ends_at: datetime) -> None:
    if subscriber.trial_ends_at is None:
        raise ApiError("invalid_state", f"profile {subscriber.id} has no trial")
    subscriber.trial_ends_at = ends_at
    subscriber.is_trial_reminder_sent = False
    update_state(write, subscriber)


def update_state(write: BarnWrite, subscriber: Barn | Profile) -> None:
    """Store the state of `subscriber`, and notify members if that pauses or reopens the barn."""
    was_paused = write.barn.state == "expired"
    store_derived_state(subscriber, write.now)
    # Promotion skips an expired client, trainer or barn until it renews.
    send_messages(write, promote_waiting_clients(write))
    is_paused = write.barn.state == "expired"
    if is_paused and not was_paused:
        announce_pause(write)
    elif was_paused and not is_paused:
        announce_renewal(write)
