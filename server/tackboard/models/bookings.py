import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, column, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.core.clock import get_current_instant
from tackboard.core.conflicts import ConflictCode, HorseProblemCode, ProblemCode
from tackboard.models.base import BarnRow, build_revision_index

BookingKind = Literal["lesson", "training"]
# "Completed" is not stored: it is derived from the current time.
BookingState = Literal["booked", "cancelled"]
Attendance = Literal["present", "noShow"]
TrainingOutcome = Literal["ridden", "lunged", "groundwork", "skipped"]
CancellationCause = Literal["barn", "rider", "seriesEnd"]

# A booking without a time sorts first in its day. A bound parameter would not match the index.
START_SORT_KEY = func.coalesce(column("start", Text), text("'00:00'"))


class Booking(BarnRow):
    """A lesson, a seat in a group class (a lesson with `group_class_id`) or a training day."""

    __tablename__ = "bookings"
    __table_args__ = (
        build_revision_index(),
        Index("ix_bookings_barn_id_date_start_id", "barn_id", "date", START_SORT_KEY, "id"),
        Index(None, "trainer_profile_id", "date", "id"),
        Index(None, "client_profile_id", "date", "id"),
        Index(None, "horse_problem_code", "barn_id"),
    )

    kind: Mapped[BookingKind]
    state: Mapped[BookingState]
    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    client_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    off_site_text: Mapped[str | None]
    date: Mapped[datetime.date]
    start: Mapped[str | None]
    end: Mapped[str | None]
    attendance: Mapped[Attendance | None]
    training_outcome: Mapped[TrainingOutcome | None]
    is_waived: Mapped[bool] = mapped_column(default=False)
    kept_problem_codes: Mapped[list[ProblemCode]] = mapped_column(JSONB, default=list)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_instant)

    # An author is None while the note is empty. Only staff write `trainer_note`.
    note: Mapped[str] = mapped_column(default="")
    note_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    trainer_note: Mapped[str] = mapped_column(default="", server_default="")
    trainer_note_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))

    # The name, code and title are copied here because a phone may lack the horse or the class.
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id"), index=True)
    horse_name: Mapped[str | None]
    horse_problem_code: Mapped[HorseProblemCode | None]
    group_class_id: Mapped[UUID | None] = mapped_column(ForeignKey("group_classes.id"), index=True)
    group_class_title: Mapped[str | None]

    series_id: Mapped[UUID | None] = mapped_column(index=True)
    repeat_weeks: Mapped[int | None]
    # The date in the series' pattern, which a move of this one occurrence does not change.
    original_date: Mapped[datetime.date | None]

    cancelled_at: Mapped[datetime.datetime | None]
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    cancellation_cause: Mapped[CancellationCause | None]
    cancellation_reason: Mapped[str | None]
    is_late_cancellation: Mapped[bool] = mapped_column(default=False)
    # Set if the booking was cancelled on arrival because it broke a rule.
    conflict_code: Mapped[ConflictCode | None]
    # The refused booking that this one replaces. A foreign key would need an index of its own.
    replaces_booking_id: Mapped[UUID | None]
