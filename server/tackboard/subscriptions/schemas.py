from datetime import datetime

from pydantic import AwareDatetime, ValidationInfo, field_validator

from tackboard.schemas import RequestModel, check_date_bounds


class SubscriptionStatus(RequestModel):
    """The result of the phone's `Billing` interface."""

    active: bool
    expires_at: AwareDatetime | None

    @field_validator("expires_at")
    @classmethod
    def check_expires_at(cls, expires_at: datetime | None, info: ValidationInfo) -> datetime | None:
        if expires_at is not None:
            check_date_bounds(expires_at.date())
        elif info.data.get("active"):
            raise ValueError("expiresAt must not be null when active is true")
        return expires_at
