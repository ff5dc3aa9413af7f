from datetime import datetime, timedelta

from sqlalchemy.orm import Mapped, mapped_column

TRIAL_DURATION = timedelta(days=30)


class Subscriber:
    """The trial and subscription columns of a barn or a member's profile."""

    trial_ends_at: Mapped[datetime | None]
    subscription_active: Mapped[bool] = mapped_column(default=False)
    subscription_expires_at: Mapped[datetime | None]
    is_trial_reminder_sent: Mapped[bool] = mapped_column(default=False)

    @property
    def access_ends_at(self) -> datetime | None:
        """The later of the trial's and the subscription's end; None without a trial.

        A profile without a trial needs no subscription, so the end of one must not expire it.
        """
        if self.trial_ends_at is None or self.subscription_expires_at is None:
            return self.trial_ends_at
        return max(self.trial_ends_at, self.subscription_expires_at)

    def has_access_ended(self, now: datetime) -> bool:
        return self.access_ends_at is not None and self.access_ends_at <= now

    def is_in_trial(self, now: datetime) -> bool:
        return self.trial_ends_at is not None and now < self.trial_ends_at

    def is_subscribed(self, now: datetime) -> bool:
        return self.subscription_expires_at is not None and now < self.subscription_expires_at

    def extend_subscription(self, expires_at: datetime) -> None:
        self.subscription_expires_at = max(expires_at, self.subscription_expires_at or expires_at)
