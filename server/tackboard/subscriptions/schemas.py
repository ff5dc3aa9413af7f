from pydantic import AwareDatetime

from tackboard.schemas import RequestModel


class SubscriptionStatus(RequestModel):
    """The result of the phone's `Billing` interface."""

    active: bool
    expires_at: AwareDatetime | None
