import datetime
from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, ValidationInfo, field_validator

from tackboard.availability.intervals import Interval, merge_intervals
from tackboard.core.schemas import (
    CalendarDate,
    DateRangeEdit,
    EndTime,
    Name,
    RequestModel,
    ShortText,
    StartTime,
    SyncedRecord,
    TimeRange,
    check_end_follows_start,
)

Weekday = Annotated[int, Field(ge=0, le=6)]


class WeeklyRange(TimeRange):
    """A time range on one day of every week; `weekday` 0 is Sunday."""

    weekday: Weekday


def merge_time_ranges(time_ranges: Iterable[TimeRange]) -> list[TimeRange]:
    intervals = (Interval(time_range.start, time_range.end) for time_range in time_ranges)
    return [TimeRange(start=start, end=end) for start, end in merge_intervals(intervals)]


def merge_weekly_ranges(weekly: list[WeeklyRange]) -> list[WeeklyRange]:
    return [
        WeeklyRange(weekday=weekday, start=time_range.start, end=time_range.end)
        for weekday in range(7)
        for time_range in merge_time_ranges(entry for entry in weekly if entry.weekday == weekday)
    ]


TimeRanges = Annotated[list[TimeRange], Field(max_length=10), AfterValidator(merge_time_ranges)]
WeeklyRanges = Annotated[
    list[WeeklyRange], Field(max_length=70), AfterValidator(merge_weekly_ranges)
]
SlotMinutes = Annotated[int, Field(ge=15, le=240)]
HorseCount = Annotated[int, Field(ge=0, le=50)]


class BarnHoursRecord(SyncedRecord):
    weekly: list[WeeklyRange]
    cancellation_notice_hours: int


class BookingPolicyRecord(SyncedRecord):
    min_notice_hours: int | None
    max_days_ahead: int | None
    max_upcoming_lessons: int | None
    can_clients_book_lessons: bool


class TrainerDefaultsRecord(SyncedRecord):
    weekly: list[WeeklyRange]
    slot_minutes: int
    horses_per_day: int


class TrainerHoursRecord(SyncedRecord):
    trainer_profile_id: UUID
    weekly: list[WeeklyRange]
    slot_minutes: int


class HoursExceptionRecord(SyncedRecord):
    trainer_profile_id: UUID | None
    start_date: datetime.date
    end_date: datetime.date
    ranges: list[TimeRange]


class HorseLimitRecord(SyncedRecord):
    trainer_profile_id: UUID
    per_day: int


class HorseLimitOverrideRecord(SyncedRecord):
    trainer_profile_id: UUID
    date: datetime.date
    limit: int


class VenueRecord(SyncedRecord):
    """A deleted venue is still sent, so that History keeps its name."""

    name: str
    capacity: int
    off_site: bool
    is_deleted: bool


class VenueBlockRecord(SyncedRecord):
    venue_id: UUID
    start_date: datetime.date
    start: str
    end_date: datetime.date
    end: str
    reason: str


class WeeklyHoursEdit(RequestModel):
    weekly: WeeklyRanges | MISSING = MISSING
    weekdays: list[Weekday] | MISSING = Field(
        default=MISSING,
        max_length=7,
        description="The weekdays whose hours `weekly` replaces; all seven if omitted.",
    )

    @field_validator("weekdays")
    @classmethod
    def check_weekly_is_present(cls, weekdays: list[int], info: ValidationInfo) -> list[int]:
        if info.data.get("weekly") is MISSING:
            raise ValueError("weekdays requires weekly")
        return weekdays


class SaveBarnHoursPayload(WeeklyHoursEdit):
    cancellation_notice_hours: int | MISSING = Field(default=MISSING, ge=0, le=168)


class SaveBookingPolicyPayload(RequestModel):
    """Limits what clients book themselves; null removes a limit.

    `maxUpcomingLessons` also counts class seats. `canClientsBookLessons` covers only private
    lessons, because each class has its own `audience`.
    """

    min_notice_hours: int | MISSING | None = Field(default=MISSING, ge=0, le=720)
    max_days_ahead: int | MISSING | None = Field(default=MISSING, ge=1, le=366)
    max_upcoming_lessons: int | MISSING | None = Field(default=MISSING, ge=1, le=100)
    can_clients_book_lessons: bool | MISSING = MISSING


class SaveTrainerDefaultsPayload(WeeklyHoursEdit):
    slot_minutes: SlotMinutes | MISSING = MISSING
    horses_per_day: HorseCount | MISSING = MISSING


class SaveTrainerHoursPayload(WeeklyHoursEdit):
    trainer_profile_id: UUID
    slot_minutes: SlotMinutes | MISSING = MISSING


class SaveHoursExceptionPayload(DateRangeEdit):
    id: UUID
    trainer_profile_id: UUID | MISSING | None = MISSING
    ranges: TimeRanges | MISSING = MISSING


class DeleteHoursExceptionPayload(RequestModel):
    hours_exception_id: UUID


class SaveHorseLimitPayload(RequestModel):
    trainer_profile_id: UUID
    per_day: HorseCount | MISSING = MISSING


class SaveHorseLimitOverridePayload(RequestModel):
    """Replaces any other override of the same trainer and date."""

    id: UUID
    trainer_profile_id: UUID | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING
    limit: HorseCount | MISSING = MISSING


class DeleteHorseLimitOverridePayload(RequestModel):
    horse_limit_override_id: UUID


class SaveVenuePayload(RequestModel):
    id: UUID
    name: Name | MISSING = MISSING
    capacity: int | MISSING = Field(default=MISSING, ge=1, le=100)
    off_site: bool | MISSING = MISSING


class DeleteVenuePayload(RequestModel):
    venue_id: UUID


class SaveVenueBlockPayload(DateRangeEdit):
    id: UUID
    venue_id: UUID | MISSING = MISSING
    start: StartTime | MISSING = MISSING
    end: EndTime | MISSING = MISSING
    reason: ShortText | MISSING = MISSING

    @field_validator("end")
    @classmethod
    def check_end_of_single_day(cls, end: str, info: ValidationInfo) -> str:
        start_date = info.data.get("start_date")
        is_single_day = start_date is not MISSING and start_date == info.data.get("end_date")
        return check_end_follows_start(end, info) if is_single_day else end


class DeleteVenueBlockPayload(RequestModel):
    venue_block_id: UUID
