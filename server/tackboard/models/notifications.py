from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import Base, DeletableBarnRow, build_revision_index

NotificationType = Literal[
    "bookingCreated",
    "bookingMoved",
    "bookingCancelled",
    "bookingConflict",
    "seriesSkipped",
    "waitlistPromoted",
    "eventAnnounced",
    "eventCancelled",
    "editReplaced",
    "membershipRequested",
    "memberJoined",
    "memberLeft",
    "membershipApproved",
    "membershipRejected",
    "membershipRemoved",
    "profileTransferred",
    "trainerChanged",
    "trialEnding",
    "barnPaused",
    "barnResumed",
]
# The only types that a pending, rejected or removed profile receives; they name nobody else.
OWN_MEMBERSHIP_TYPES: tuple[NotificationType, ...] = ("membershipRejected", "membershipRemoved")
SubjectType = Literal["barnEvent", "booking", "groupClass", "horse", "profile", "subscription"]


class Notification(DeletableBarnRow):
    __tablename__ = "notifications"
    __table_args__ = (build_revision_index(), Index(None, "profile_id", "created_at"))

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    type: Mapped[NotificationType]
    title: Mapped[str]
    # Holds the date and time tags of `tackboard.notifications.markup`.
    body: Mapped[str]
    # The profiles whose names or other personal data `body` holds.
    mentioned_profile_ids: Mapped[list[str]] = mapped_column(JSONB, server_default="[]")
    # The record that opens when the notification is tapped.
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime]


class AccountNotice(Base):
    """A message about a profile that was deleted together with its inbox."""

    __tablename__ = "account_notices"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    profile_id: Mapped[UUID]
    title: Mapped[str]
    # Holds the date and time tags of `tackboard.notifications.markup`.
    body: Mapped[str]
    created_at: Mapped[datetime]


class PendingEmail(Base):
    """One reader's copy of a message, until it is sent."""

    __tablename__ = "pending_emails"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    # None for the email of an `AccountNotice`.
    notification_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    subject: Mapped[str]
    # Holds the date and time tags of `tackboard.notifications.markup`.
    body: Mapped[str]
    created_at: Mapped[datetime]
    # Set while a worker sends the email.
    leased_until: Mapped[datetime | None]
