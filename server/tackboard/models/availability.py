import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import BarnRow, DeletableBarnRow, build_revision_index


class StoredTimeRange(TypedDict):
    start: str
    end: str


class StoredWeeklyRange(StoredTimeRange):
    weekday: int


class BarnHours(BarnRow):
    __tablename__ = "barn_hours"
    __table_args__ = (build_revision_index(), UniqueConstraint("barn_id"))

    weekly: Mapped[list[StoredWeeklyRange]] = mapped_column(JSONB)
    cancellation_notice_hours: Mapped[int] = mapped_column(default=0)


class BookingPolicy(BarnRow):
    """The limits of a client's own bookings; null, like a missing row, is no limit."""

    __tablename__ = "booking_policies"
    __table_args__ = (build_revision_index(), UniqueConstraint("barn_id"))

    min_notice_hours: Mapped[int | None]
    max_days_ahead: Mapped[int | None]
    max_upcoming_lessons: Mapped[int | None]
    can_clients_book_lessons: Mapped[bool] = mapped_column(default=True)


class TrainerDefaults(BarnRow):
    __tablename__ = "trainer_defaults"
    __table_args__ = (build_revision_index(), UniqueConstraint("barn_id"))

    weekly: Mapped[list[StoredWeeklyRange]] = mapped_column(JSONB)
    slot_minutes: Mapped[int]
    horses_per_day: Mapped[int]


class TrainerHours(DeletableBarnRow):
    __tablename__ = "trainer_hours"
    __table_args__ = (build_revision_index(),)

    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), unique=True)
    weekly: Mapped[list[StoredWeeklyRange]] = mapped_column(JSONB)
    slot_minutes: Mapped[int]


class HoursException(DeletableBarnRow):
    """Hours that replace the weekly ones; `trainer_profile_id` is None for the barn's own."""

    __tablename__ = "hours_exceptions"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "end_date"))

    trainer_profile_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]
    ranges: Mapped[list[StoredTimeRange]] = mapped_column(JSONB)


class HorseLimit(DeletableBarnRow):
    __tablename__ = "horse_limits"
    __table_args__ = (build_revision_index(),)

    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), unique=True)
    per_day: Mapped[int]


class HorseLimitOverride(DeletableBarnRow):
    __tablename__ = "horse_limit_overrides"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "date"))

    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    date: Mapped[datetime.date]
    limit: Mapped[int]


class Venue(DeletableBarnRow):
    __tablename__ = "venues"
    __table_args__ = (build_revision_index(),)

    name: Mapped[str]
    capacity: Mapped[int]
    off_site: Mapped[bool] = mapped_column(default=False)


class VenueBlock(DeletableBarnRow):
    """One continuous period, from `start` on `start_date` to `end` on `end_date`."""

    __tablename__ = "venue_blocks"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "end_date"))

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    start_date: Mapped[datetime.date]
    start: Mapped[str]
    end_date: Mapped[datetime.date]
    end: Mapped[str]
    reason: Mapped[str] = mapped_column(default="")
