from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index

NotificationType = Literal[
    "bookingCreated",
    "bookingMoved",
    "bookingCancelled",
    "bookingConflict",
    "waitlistPromoted",
    "membershipRequested",
    "memberJoined",
    "membershipApproved",
    "membershipRejected",
    "membershipRemoved",
    "trialEnding",
]
SubjectType = Literal["booking", "groupClass", "profile", "subscription"]


class Notification(DeletableBarnRow):
    __tablename__ = "notifications"
    __table_args__ = (
        build_revision_index(),
        Index(None, "profile_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("is_email_pending")),
    )

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    # The record that opens when the notification is tapped.
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime]
    is_email_pending: Mapped[bool]
