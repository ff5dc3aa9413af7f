from uuid import UUID

from pydantic import MISSING, Field

from tackboard.core.schemas import Name, RequestModel, SyncedRecord


class LevelRecord(SyncedRecord):
    name: str
    rank: int


class RiderLevelRecord(SyncedRecord):
    client_profile_id: UUID
    level_id: UUID | None


class SaveLevelPayload(RequestModel):
    """A higher `rank` is a more advanced level."""

    id: UUID
    name: Name | MISSING = MISSING
    rank: int | MISSING = Field(default=MISSING, ge=0, le=1000)


class DeleteLevelPayload(RequestModel):
    """Its riders take the level below. A minimum takes the level above, or else the highest."""

    level_id: UUID


class AssignRiderLevelPayload(RequestModel):
    client_profile_id: UUID
    level_id: UUID | None
