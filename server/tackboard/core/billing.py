"""A phone's purchase report, and the interface that verifies it."""

from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from pydantic import AwareDatetime, ValidationInfo, field_validator

from tackboard.core.errors import ApiError
from tackboard.core.schemas import RequestModel, check_date_bounds

BillingPlan = Literal["barnMonthly", "barnYearly", "memberMonthly", "memberYearly"]


class SubscriptionStatus(RequestModel):
    """The result of the phone's `Billing` interface."""

    active: bool
    expires_at: AwareDatetime | None
    plan: BillingPlan | None = None

    @field_validator("expires_at")
    @classmethod
    def check_expires_at(cls, expires_at: datetime | None, info: ValidationInfo) -> datetime | None:
        if expires_at is not None:
            check_date_bounds(expires_at.date())
        elif info.data.get("active"):
            raise ValueError("expiresAt must not be null when active is true")
        return expires_at


class SubscriptionVerifier(Protocol):
    def verify_report(self, *, profile_id: UUID, report: SubscriptionStatus) -> SubscriptionStatus:
        """Return the status that the store confirms, or raise `ApiError`."""


class RefusingSubscriptionVerifier:
    """Refuses every report, because no store is connected that could confirm one."""

    def verify_report(self, *, profile_id: UUID, report: SubscriptionStatus) -> SubscriptionStatus:
        raise ApiError(
            "billing_unavailable", f"no store can verify a purchase for profile {profile_id}"
        )
