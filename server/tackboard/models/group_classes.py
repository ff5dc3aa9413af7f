import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.core.clock import get_current_instant
from tackboard.core.conflicts import ConflictCode, ProblemCode
from tackboard.models.base import BarnRow, DeletableBarnRow, build_revision_index
from tackboard.models.bookings import BookingState

# The clients who may take a seat themselves.
ClassAudience = Literal["trainerClients", "allClients", "staffOnly"]


class GroupClass(BarnRow):
    """One occurrence of a class; it, and not its seats, occupies the trainer and the venue."""

    __tablename__ = "group_classes"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "date"))

    title: Mapped[str]
    state: Mapped[BookingState]
    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    off_site_text: Mapped[str | None]
    date: Mapped[datetime.date]
    start: Mapped[str]
    end: Mapped[str]
    capacity: Mapped[int]
    audience: Mapped[ClassAudience] = mapped_column(default="trainerClients")
    min_level_id: Mapped[UUID | None] = mapped_column(ForeignKey("levels.id"))
    kept_problem_codes: Mapped[list[ProblemCode]] = mapped_column(JSONB, default=list)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_instant)
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    repeat_weeks: Mapped[int | None]
    # The date in the series' pattern, which a move of this one occurrence does not change.
    original_date: Mapped[datetime.date | None]
    cancellation_reason: Mapped[str | None]
    conflict_code: Mapped[ConflictCode | None]


class WaitlistEntry(DeletableBarnRow):
    __tablename__ = "waitlist_entries"
    __table_args__ = (build_revision_index(),)

    group_class_id: Mapped[UUID] = mapped_column(ForeignKey("group_classes.id"), index=True)
    client_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id"))
    # Starts at 1, and is renumbered when an earlier entry leaves.
    position: Mapped[int]
    # Such an entry is promoted whatever the class's audience and level, and the booking policy.
    is_added_by_staff: Mapped[bool] = mapped_column(default=False)
    # The booking that ended the wait.
    seat_id: Mapped[UUID | None]
