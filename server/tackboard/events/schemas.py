from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, PlainSerializer

from tackboard.core.schemas import (
    DateRangeEdit,
    LongText,
    Name,
    RangeEndTime,
    RequestModel,
    StartTime,
    SyncedRecord,
)
from tackboard.models.events import EventAudience


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


# Dumped as text, which is how the JSON column holds them.
HorseIds = Annotated[
    list[Annotated[UUID, PlainSerializer(str)]],
    Field(max_length=500),
    AfterValidator(remove_duplicate_ids),
]


class BarnEventRecord(SyncedRecord):
    """For a client, `horseIds` has only their own horses."""

    title: str
    start_date: date
    end_date: date
    start: str | None
    end: str | None
    audience: EventAudience
    note: str
    horse_ids: list[UUID]
    has_sign_up: bool
    is_announced: bool


class EventSignUpRecord(SyncedRecord):
    barn_event_id: UUID
    profile_id: UUID
    is_going: bool


class SaveBarnEventPayload(DateRangeEdit):
    """`start` and `end` apply to each date, and are both null for an event that lasts all day."""

    id: UUID
    title: Name | MISSING = MISSING
    audience: EventAudience | MISSING = MISSING
    start: StartTime | MISSING | None = MISSING
    end: RangeEndTime | MISSING | None = MISSING
    note: LongText | MISSING = MISSING
    horse_ids: HorseIds | MISSING = MISSING
    has_sign_up: bool | MISSING = MISSING
    should_notify: bool = Field(
        default=False,
        exclude=True,
        description="Sends the event, with its note, to its audience, unless it has passed.",
    )


class DeleteBarnEventPayload(RequestModel):
    barn_event_id: UUID


class SaveEventSignUpPayload(RequestModel):
    barn_event_id: UUID
    profile_id: UUID
    is_going: bool | MISSING = MISSING
