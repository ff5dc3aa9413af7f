import datetime
from collections import Counter
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import MISSING, AfterValidator, AwareDatetime, Field, ValidationError, model_validator

from tackboard.bookings.periods import DailyPeriod
from tackboard.core.conflicts import ConflictCode, HorseProblemCode, ProblemCode
from tackboard.core.schemas import (
    CalendarDate,
    EndTime,
    Note,
    RequestModel,
    ResponseModel,
    ShortText,
    StartTime,
    SyncedRecord,
)
from tackboard.models.bookings import (
    Attendance,
    BookingKind,
    BookingState,
    CancellationCause,
    TrainingOutcome,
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
    note_author_id: UUID | None
    trainer_note: str
    trainer_note_author_id: UUID | None
    attendance: Attendance | None
    training_outcome: TrainingOutcome | None
    is_waived: bool
    kept_problem_codes: list[ProblemCode]
    created_by: UUID
    created_at: AwareDatetime
    horse_id: UUID | None
    horse_name: str | None
    horse_problem_code: HorseProblemCode | None
    group_class_id: UUID | None
    group_class_title: str | None
    series_id: UUID | None
    repeat_weeks: RepeatWeeks | None
    original_date: datetime.date | None
    cancelled_at: AwareDatetime | None
    cancelled_by: UUID | None
    cancellation_cause: CancellationCause | None
    cancellation_reason: str | None
    is_late_cancellation: bool
    conflict_code: ConflictCode | None
    replaces_booking_id: UUID | None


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


class HorseBusyBookingRecord(BusyBookingRecord):
    """A busy record that names its horse: the viewer's own, or for a trainer a lesson horse."""

    horse_id: UUID


def build_uniqueness_validator(id_attribute: str) -> AfterValidator:
    def check_unique_ids(items: list[RequestModel]) -> list[RequestModel]:
        for row_id, count in Counter(getattr(item, id_attribute) for item in items).items():
            if count > 1:
                raise ValueError(f"ids must be unique in a request, got {row_id} {count} times")
        return items

    return AfterValidator(check_unique_ids)


def build_validation_error(field: str, message: str) -> ValidationError:
    """Build the error with which a model validator names one field instead of the whole model."""
    return ValidationError.from_exception_data(
        field, [{"type": "value_error", "loc": (field,), "input": None, "ctx": {"error": message}}]
    )


def check_optional_time_range(start: str | None, end: str | None) -> None:
    if start is None and end is not None:
        raise build_validation_error("end", f"end must be null when start is null, got {end}")
    if start is not None and (end is None or end <= start):
        raise build_validation_error("end", f"end must be after start {start}, got {end}")


UNIQUE_IDS = build_uniqueness_validator("id")
UNIQUE_BOOKING_IDS = build_uniqueness_validator("booking_id")


class SeriesFields(RequestModel):
    series_id: UUID | None = Field(
        default=None,
        description="A new id creates a series, with the first such item as its template; "
        "a stored one is extended.",
    )
    repeat_weeks: RepeatWeeks | None = None
    original_date: CalendarDate | None = Field(
        default=None, description="The date in the series' pattern, if it differs from `date`."
    )
    is_open_ended: bool = Field(
        default=False, exclude=True, description="Makes the server keep the series booked ahead."
    )


class NewBooking(SeriesFields):
    """A booking to create.

    A seat takes its trainer, time, venue and category from its class, and a training day takes
    its client from its horse's owner. `replacesBookingId` names a booking that was refused.
    """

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
    replaces_booking_id: UUID | None = None

    @model_validator(mode="after")
    def check_fields_match_kind(self) -> Self:
        if self.kind == "training":
            if self.horse_id is None:
                raise build_validation_error("horseId", "horseId is required when kind is training")
            for field, value in (("start", self.start), ("groupClassId", self.group_class_id)):
                if value is not None:
                    raise build_validation_error(
                        field, f"{field} must be null when kind is training, got {value}"
                    )
        elif self.start is None and self.group_class_id is None:
            raise build_validation_error("start", "start is required when kind is lesson")
        check_optional_time_range(self.start, self.end)
        return self


class CreateBookingsPayload(RequestModel):
    bookings: Annotated[list[NewBooking], UNIQUE_IDS] = Field(
        min_length=1, max_length=MAX_BOOKING_COUNT
    )


class CreateBookingsResponse(ResponseModel):
    revision: int
    bookings: list[BookingRecord]


class BookingPage(ResponseModel):
    items: list[BookingRecord]
    next_cursor: str | None


class BookingMove(RequestModel):
    booking_id: UUID
    trainer_profile_id: UUID | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING
    start: StartTime | MISSING | None = MISSING
    end: EndTime | MISSING | None = MISSING
    venue_id: UUID | MISSING | None = MISSING
    off_site_text: ShortText | MISSING | None = MISSING

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if self.start is not MISSING and self.end is not MISSING:
            check_optional_time_range(self.start, self.end)
        return self


class MoveBookingsPayload(RequestModel):
    moves: Annotated[list[BookingMove], UNIQUE_BOOKING_IDS] = Field(
        min_length=1, max_length=MAX_BOOKING_COUNT
    )


class CancelBookingsPayload(RequestModel):
    """Cancels bookings and whole classes in one action, so each person is notified once.

    With `onlyIfInvalid`, it cancels only those that break a booking rule when it is applied.
    `cause` defaults to `barn` for staff, who may also mark a rider's cancellation `isLate`. A
    client's cause is `rider` or, outside the notice period, `seriesEnd`.
    """

    booking_ids: list[UUID] = Field(max_length=MAX_BOOKING_COUNT)
    group_class_ids: list[UUID] = Field(default=[], max_length=MAX_BOOKING_COUNT)
    reason: ShortText | None = None
    period: DailyPeriod | None = None
    only_if_invalid: bool = False
    cause: CancellationCause | None = None
    is_late: bool = False

    @model_validator(mode="after")
    def check_late_cause(self) -> Self:
        if self.is_late and self.cause != "rider":
            raise build_validation_error("isLate", f"isLate requires cause rider, got {self.cause}")
        return self


class KeepScheduleProblemsPayload(RequestModel):
    """Adds `code` to the `keptProblemCodes` of bookings and classes, until they are moved."""

    code: ProblemCode
    booking_ids: list[UUID] = Field(max_length=MAX_BOOKING_COUNT)
    group_class_ids: list[UUID] = Field(default=[], max_length=MAX_BOOKING_COUNT)


class UpdateBookingNotePayload(RequestModel):
    """Only the booking's trainer and the barn may send `trainer_note`."""

    booking_id: UUID
    note: Note | MISSING = MISSING
    trainer_note: Note | MISSING = MISSING


class AssignBookingHorsePayload(RequestModel):
    booking_ids: list[UUID] = Field(min_length=1, max_length=MAX_BOOKING_COUNT)
    horse_id: UUID | None


class SetAttendancePayload(RequestModel):
    booking_id: UUID
    attendance: Attendance | None


class SetTrainingOutcomePayload(RequestModel):
    """What the horse did on a training day that is not in the future. Null clears it."""

    booking_id: UUID
    training_outcome: TrainingOutcome | None
