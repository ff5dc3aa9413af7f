from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.core.billing import BillingPlan

TRIAL_DURATION = timedelta(days=30)


class Subscriber:
    """The trial and subscription columns of a barn or a member's profile."""

    trial_ends_at: Mapped[datetime | None]
    subscription_active: Mapped[bool] = mapped_column(default=False)
    subscription_expires_at: Mapped[datetime | None]
    subscription_plan: Mapped[BillingPlan | None]
    # A purchase's expiry plus the trial time that it left unused; None for an operator's grant.
    credited_until: Mapped[datetime | None]
    is_trial_reminder_sent: Mapped[bool] = mapped_column(default=False)

    @property
    def subscription_ends_at(self) -> datetime | None:
        return self.credited_until or self.subscription_expires_at

    @classmethod
    def select_subscription_end(cls) -> ColumnElement[datetime | None]:
        """Express `subscription_ends_at` in SQL."""
        return func.coalesce(cls.credited_until, cls.subscription_expires_at)

    @property
    def access_ends_at(self) -> datetime | None:
        """The later of the trial's and the subscription's end; None without a trial.

        A profile without a trial needs no subscription, so the end of one must not expire it.
        """
        if self.trial_ends_at is None or self.subscription_ends_at is None:
            return self.trial_ends_at
        return max(self.trial_ends_at, self.subscription_ends_at)

    def has_access_ended(self, now: datetime) -> bool:
        return self.access_ends_at is not None and self.access_ends_at <= now

    def is_in_trial(self, now: datetime) -> bool:
        return self.trial_ends_at is not None and now < self.trial_ends_at

    def is_subscribed(self, now: datetime) -> bool:
        return self.subscription_ends_at is not None and now < self.subscription_ends_at
