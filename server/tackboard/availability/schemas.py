import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tackboard.core.schemas import (
    CalendarDate,
    DateRange,
    EndTime,
    Name,
    RequestModel,
    ShortText,
    StartTime,
    SyncedRecord,
    TimeRange,
)


class WeeklyRange(TimeRange):
    """A time range on one day of every week; `weekday` 0 is Sunday."""

    weekday: int = Field(ge=0, le=6)


WeeklyRanges = Annotated[list[WeeklyRange], Field(max_length=70)]
SlotMinutes = Annotated[int, Field(ge=15, le=240)]
HorseCount = Annotated[int, Field(ge=0, le=50)]


class BarnHoursRecord(SyncedRecord):
    weekly: list[WeeklyRange]
    cancellation_notice_hours: int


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


class SaveBarnHoursPayload(RequestModel):
    weekly: WeeklyRanges
    cancellation_notice_hours: int = Field(default=0, ge=0, le=168)


class SaveTrainerDefaultsPayload(RequestModel):
    weekly: WeeklyRanges
    slot_minutes: SlotMinutes
    horses_per_day: HorseCount


class SaveTrainerHoursPayload(RequestModel):
    trainer_profile_id: UUID
    weekly: WeeklyRanges
    slot_minutes: SlotMinutes


class SaveHoursExceptionPayload(DateRange):
    id: UUID
    trainer_profile_id: UUID | None
    ranges: list[TimeRange] = Field(max_length=10)


class DeleteHoursExceptionPayload(RequestModel):
    hours_exception_id: UUID


class SaveHorseLimitPayload(RequestModel):
    trainer_profile_id: UUID
    per_day: HorseCount


class SaveHorseLimitOverridePayload(RequestModel):
    """Replaces any other override of the same trainer and date."""

    id: UUID
    trainer_profile_id: UUID
    date: CalendarDate
    limit: HorseCount


class DeleteHorseLimitOverridePayload(RequestModel):
    horse_limit_override_id: UUID


class SaveVenuePayload(RequestModel):
    id: UUID
    name: Name
    capacity: int = Field(ge=1, le=100)
    off_site: bool = False


class DeleteVenuePayload(RequestModel):
    venue_id: UUID


class SaveVenueBlockPayload(DateRange):
    id: UUID
    venue_id: UUID
    start: StartTime
    end: EndTime
    reason: ShortText = ""

    @field_validator("end")
    @classmethod
    def check_end_follows_start(cls, end: str, info: ValidationInfo) -> str:
        is_single_day = info.data.get("start_date") == info.data.get("end_date")
        return TimeRange.check_end_follows_start(end, info) if is_single_day else end


class DeleteVenueBlockPayload(RequestModel):
    venue_block_id: UUID
