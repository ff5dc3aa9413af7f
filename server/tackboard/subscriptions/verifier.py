"""The check between a phone's purchase report and the stored subscription."""

from typing import Protocol
from uuid import UUID

from tackboard.errors import ApiError
from tackboard.subscriptions.schemas import SubscriptionStatus


class SubscriptionVerifier(Protocol):
    def verify_report(self, *, profile_id: UUID, report: SubscriptionStatus) -> SubscriptionStatus:
        """Return the status that the store confirms, or raise `ApiError`."""


class RefusingSubscriptionVerifier:
    """Refuses every report, because no store is connected that could confirm one."""

    def verify_report(self, *, profile_id: UUID, report: SubscriptionStatus) -> SubscriptionStatus:
        raise ApiError(
            "billing_unavailable", f"no store can verify a purchase for profile {profile_id}"
        )
