"""Storing a purchase from the phone's store, with the trial time that it leaves unused."""

from datetime import datetime, timedelta

from tackboard.core.billing import BillingPlan
from tackboard.models.subscriptions import Subscriber

LONGEST_MONTH = timedelta(days=31)
LONGEST_YEAR = timedelta(days=366)


def record_purchase(
    subscriber: Subscriber, *, expires_at: datetime, plan: BillingPlan | None, now: datetime
) -> None:
    """Never shorten the subscription, because a phone may report an outdated purchase."""
    stored_expires_at = subscriber.subscription_expires_at
    if stored_expires_at is not None and expires_at < stored_expires_at:
        return
    subscriber.subscription_plan = plan or subscriber.subscription_plan
    if expires_at != stored_expires_at:
        period_start = estimate_period_start(subscriber, expires_at, now)
        subscriber.credited_until = expires_at + measure_unused_trial(subscriber, period_start)
        subscriber.subscription_expires_at = expires_at


def estimate_period_start(subscriber: Subscriber, expires_at: datetime, now: datetime) -> datetime:
    """A renewal is reported when the app next opens, which can be long after it was charged."""
    if subscriber.subscription_expires_at is None:
        return now
    is_yearly = subscriber.subscription_plan in ("barnYearly", "memberYearly")
    charged_at = min(now, expires_at - (LONGEST_YEAR if is_yearly else LONGEST_MONTH))
    return max(charged_at, subscriber.subscription_expires_at)


def measure_unused_trial(subscriber: Subscriber, period_start: datetime) -> timedelta:
    """Earlier paid time ends by `period_start`, so any access after it is trial time."""
    if subscriber.access_ends_at is None:
        return timedelta()
    return max(subscriber.access_ends_at - period_start, timedelta())


def transfer_purchase(*, source: Subscriber, target: Subscriber) -> None:
    """Leave `target` with whichever of the two subscriptions ends later, and `source` with none."""
    source_end, target_end = source.subscription_ends_at, target.subscription_ends_at
    if source_end is not None and (target_end is None or target_end < source_end):
        target.subscription_expires_at = source.subscription_expires_at
        target.subscription_plan = source.subscription_plan
        target.credited_until = source.credited_until
    source.subscription_expires_at = source.subscription_plan = source.credited_until = None
