import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AwareDatetime, Field, ValidationInfo, field_validator

from tackboard.bookings.periods import DailyPeriod
from tackboard.bookings.schemas import (
    MAX_BOOKING_COUNT,
    UNIQUE_IDS,
    NewBooking,
    RepeatWeeks,
    SeriesFields,
)
from tackboard.core.conflicts import ConflictCode, ProblemCode
from tackboard.core.schemas import (
    CalendarDate,
    Name,
    RangeEndTime,
    RequestModel,
    ShortText,
    StartTime,
    SyncedRecord,
    TimeRange,
)
from tackboard.models.bookings import BookingState
from tackboard.models.group_classes import ClassAudience

MAX_GROUP_CLASS_COUNT = 100

ClassCapacity = Annotated[int, Field(ge=1, le=50)]


class GroupClassRecord(SyncedRecord):
    title: str
    state: BookingState
    trainer_profile_id: UUID
    category_id: UUID | None
    venue_id: UUID | None
    off_site_text: str | None
    date: datetime.date
    start: str
    end: str
    capacity: int
    audience: ClassAudience
    min_level_id: UUID | None
    kept_problem_codes: list[ProblemCode]
    series_id: UUID | None
    repeat_weeks: RepeatWeeks | None
    original_date: datetime.date | None
    cancellation_reason: str | None
    conflict_code: ConflictCode | None
    created_at: AwareDatetime


class WaitlistEntryRecord(SyncedRecord):
    group_class_id: UUID
    client_profile_id: UUID
    horse_id: UUID | None
    position: int


class NewGroupClass(TimeRange, SeriesFields):
    id: UUID
    title: Name
    trainer_profile_id: UUID
    category_id: UUID | None
    venue_id: UUID | None
    off_site_text: ShortText | None
    date: CalendarDate
    capacity: ClassCapacity
    audience: ClassAudience = "trainerClients"
    min_level_id: UUID | None = None


class CreateGroupClassesPayload(RequestModel):
    """Creates classes with their regular riders in one action, so each is notified once."""

    group_classes: Annotated[list[NewGroupClass], UNIQUE_IDS] = Field(
        min_length=1, max_length=MAX_GROUP_CLASS_COUNT
    )
    seats: Annotated[list[NewBooking], UNIQUE_IDS] = Field(default=[], max_length=MAX_BOOKING_COUNT)

    @field_validator("seats")
    @classmethod
    def check_seat_classes(cls, seats: list[NewBooking], info: ValidationInfo) -> list[NewBooking]:
        if "group_classes" not in info.data:
            return seats
        class_ids = {group_class.id for group_class in info.data["group_classes"]}
        for seat in seats:
            if seat.group_class_id not in class_ids:
                raise ValueError(
                    f"groupClassId must be an id in groupClasses, got {seat.group_class_id}"
                )
        return seats


class GroupClassEdit(RequestModel):
    id: UUID
    title: Name | MISSING = MISSING
    trainer_profile_id: UUID | MISSING = MISSING
    category_id: UUID | MISSING | None = MISSING
    venue_id: UUID | MISSING | None = MISSING
    off_site_text: ShortText | MISSING | None = MISSING
    date: CalendarDate | MISSING = MISSING
    start: StartTime | MISSING = MISSING
    end: RangeEndTime | MISSING = MISSING
    capacity: ClassCapacity | MISSING = MISSING
    audience: ClassAudience | MISSING = MISSING
    min_level_id: UUID | MISSING | None = MISSING


class UpdateGroupClassesPayload(RequestModel):
    """Edits or moves classes with their seats; one broken rule rejects the whole change."""

    group_classes: Annotated[list[GroupClassEdit], UNIQUE_IDS] = Field(
        min_length=1, max_length=MAX_GROUP_CLASS_COUNT
    )


class ReassignBookingsPayload(RequestModel):
    """Gives bookings and classes another venue or trainer, and notifies each person once.

    A cancelled one is skipped; one broken rule rejects the whole change.
    """

    booking_ids: list[UUID] = Field(max_length=MAX_BOOKING_COUNT)
    group_class_ids: list[UUID] = Field(default=[], max_length=MAX_BOOKING_COUNT)
    trainer_profile_id: UUID | MISSING = MISSING
    venue_id: UUID | MISSING = MISSING
    reason: ShortText | None = None
    period: DailyPeriod | None = None


class JoinWaitlistPayload(RequestModel):
    id: UUID
    group_class_id: UUID
    client_profile_id: UUID
    horse_id: UUID | None = None


class LeaveWaitlistPayload(RequestModel):
    waitlist_entry_id: UUID
