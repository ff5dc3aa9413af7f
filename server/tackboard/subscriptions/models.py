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
        """The later of the trial's and the subscription's end; None if there is neither."""
        ends = [end for end in (self.trial_ends_at, self.subscription_expires_at) if end]
        return max(ends, default=None)

    def has_access_ended(self, now: datetime) -> bool:
        return self.access_ends_at is not None and self.access_ends_at <= now
