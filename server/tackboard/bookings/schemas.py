import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from tackboard.bookings.conflicts import ConflictCode
from tackboard.bookings.models import Attendance, BookingKind, BookingState
from tackboard.schemas import (
    CalendarDate,
    EndTime,
    Note,
    RequestModel,
    ResponseModel,
    ShortText,
    StartTime,
    SyncedRecord,
)

MAX_BOOKING_COUNT = 1000

RepeatWeeks = Literal[1, 2]


class BookingRecord(SyncedRecord):
    kind: BookingKind
    state: BookingState
    trainer_profile_id: UUID
    client_profile_id: UUID
    category_id: UUID | None
    venue_id: UUID | None
    off_site_text: str | None
    date: datetime.date
    start: str | None
    end: str | None
    note: str
    attendance: Attendance | None
    created_by: UUID
    horse_id: UUID | None
    horse_name: str | None
    group_class_id: UUID | None
    group_class_title: str | None
    series_id: UUID | None
    repeat_weeks: RepeatWeeks | None
    cancelled_at: AwareDatetime | None
    cancelled_by: UUID | None
    cancellation_reason: str | None
    is_late_cancellation: bool
    conflict_code: ConflictCode | None


class BusyBookingRecord(ResponseModel):
    """Someone else's booking, reduced to what the booking rules need."""

    id: UUID
    kind: BookingKind
    trainer_profile_id: UUID
    venue_id: UUID | None
    group_class_id: UUID | None
    date: datetime.date
    start: str | None
    end: str | None


class LessonHorseBusyBookingRecord(BusyBookingRecord):
    """A busy record as a trainer sees it when it uses one of the barn's lesson horses."""

    horse_id: UUID


class NewBooking(RequestModel):
    """A booking to create; a seat takes its trainer, time and venue from its class."""

    id: UUID
    kind: BookingKind
    trainer_profile_id: UUID
    client_profile_id: UUID
    date: CalendarDate
    start: StartTime | None = None
    end: EndTime | None = None
    category_id: UUID | None = None
    venue_id: UUID | None = None
    off_site_text: ShortText | None = None
    horse_id: UUID | None = None
    group_class_id: UUID | None = None
    note: Note = ""
    series_id: UUID | None = None
    repeat_weeks: RepeatWeeks | None = None


class CreateBookingsPayload(RequestModel):
    bookings: list[NewBooking] = Field(min_length=1, max_length=MAX_BOOKING_COUNT)


class CreateBookingsResponse(ResponseModel):
    revision: int
    bookings: list[BookingRecord]


class BookingPage(ResponseModel):
    items: list[BookingRecord]
    next_cursor: str | None


class BookingMove(RequestModel):
    booking_id: UUID
    trainer_profile_id: UUID
    date: CalendarDate
    start: StartTime | None
    end: EndTime | None
    venue_id: UUID | None
    off_site_text: ShortText | None


class MoveBookingsPayload(RequestModel):
    moves: list[BookingMove] = Field(min_length=1, max_length=MAX_BOOKING_COUNT)


class CancelBookingsPayload(RequestModel):
    """Cancels bookings and whole classes in one action, so each person is notified once."""

    booking_ids: list[UUID] = Field(max_length=MAX_BOOKING_COUNT)
    group_class_ids: list[UUID] = Field(default=[], max_length=MAX_BOOKING_COUNT)
    reason: ShortText | None = None


class UpdateBookingNotePayload(RequestModel):
    booking_id: UUID
    note: Note


class AssignBookingHorsePayload(RequestModel):
    booking_ids: list[UUID] = Field(min_length=1, max_length=MAX_BOOKING_COUNT)
    horse_id: UUID | None


class SetAttendancePayload(RequestModel):
    booking_id: UUID
    attendance: Attendance | None
