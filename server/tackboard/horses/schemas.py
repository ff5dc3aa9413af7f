from datetime import date
from uuid import UUID

from pydantic import MISSING, Field

from tackboard.core.schemas import (
    DateRangeEdit,
    LongText,
    Name,
    RequestModel,
    ShortText,
    SyncedRecord,
)


class HorseRecord(SyncedRecord):
    owner_profile_id: UUID
    name: str
    notes: str
    assigned_trainer_id: UUID | None
    max_lessons_per_day: int | None
    min_level_id: UUID | None
    photo_id: UUID | None


class HorseRestPeriodRecord(SyncedRecord):
    horse_id: UUID
    start_date: date
    end_date: date
    reason: str


class SaveHorsePayload(RequestModel):
    id: UUID
    owner_profile_id: UUID | MISSING = MISSING
    name: Name | MISSING = MISSING
    notes: LongText | MISSING = MISSING
    max_lessons_per_day: int | MISSING | None = Field(default=MISSING, ge=1, le=12)
    min_level_id: UUID | MISSING | None = MISSING


class DeleteHorsePayload(RequestModel):
    horse_id: UUID


class AssignHorseTrainerPayload(RequestModel):
    horse_id: UUID
    trainer_profile_id: UUID | None


class SaveHorseRestPeriodPayload(DateRangeEdit):
    id: UUID
    horse_id: UUID | MISSING = MISSING
    reason: ShortText | MISSING = MISSING


class DeleteHorseRestPeriodPayload(RequestModel):
    horse_rest_period_id: UUID
