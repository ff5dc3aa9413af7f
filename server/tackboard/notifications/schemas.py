from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from tackboard.core.schemas import RequestModel, SyncedRecord
from tackboard.models.notifications import NotificationType, SubjectType
from tackboard.notifications.formatting import ReaderFormat, format_body


class NotificationRecord(SyncedRecord):
    """Carries its own text, so that a phone can show a `type` that it does not know."""

    profile_id: UUID
    type: NotificationType
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID
    created_at: AwareDatetime

    @field_validator("body")
    @classmethod
    def apply_default_format(cls, body: str) -> str:
        return format_body(body, ReaderFormat())


class AccountLocale(RequestModel):
    """A phone's BCP 47 language tag; a null `uses24HourClock` leaves the clock to the language."""

    language_tag: Annotated[str, Field(max_length=100, pattern=r"^[A-Za-z]+(-[A-Za-z0-9]+)*$")]
    uses_24_hour_clock: bool | None = None
