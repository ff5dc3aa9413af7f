from datetime import date
from uuid import UUID

from pydantic import Field

from tackboard.core.schemas import DateRange, LongText, Name, RequestModel, ShortText, SyncedRecord


class HorseRecord(SyncedRecord):
    owner_profile_id: UUID
    name: str
    notes: str
    assigned_trainer_id: UUID | None
    max_lessons_per_day: int | None
    photo_id: UUID | None


class HorseRestPeriodRecord(SyncedRecord):
    horse_id: UUID
    start_date: date
    end_date: date
    reason: str


class SaveHorsePayload(RequestModel):
    id: UUID
    owner_profile_id: UUID
    name: Name
    notes: LongText = ""
    max_lessons_per_day: int | None = Field(default=None, ge=1, le=12)


class DeleteHorsePayload(RequestModel):
    horse_id: UUID


class AssignHorseTrainerPayload(RequestModel):
    horse_id: UUID
    trainer_profile_id: UUID | None


class SaveHorseRestPeriodPayload(DateRange):
    id: UUID
    horse_id: UUID
    reason: ShortText = ""


class DeleteHorseRestPeriodPayload(RequestModel):
    horse_rest_period_id: UUID
