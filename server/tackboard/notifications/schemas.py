from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, computed_field, field_serializer

from tackboard.core.schemas import RequestModel, ResponseModel, SyncedRecord
from tackboard.models.notifications import NotificationType, SubjectType
from tackboard.notifications.formatting import ReaderFormat, format_body
from tackboard.notifications.markup import BodyPart, parse_body


class NotificationRecord(SyncedRecord):
    """Carries its own text, so that a phone can show a `type` that it does not know."""

    profile_id: UUID
    type: NotificationType
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID
    created_at: AwareDatetime

    @field_serializer("body")
    def apply_default_format(self, body: str) -> str:
        return format_body(body, ReaderFormat())

    @computed_field
    def body_parts(self) -> list[BodyPart] | None:
        """`body` with its dates and times unformatted; null if it has none."""
        parts = parse_body(self.body)
        return parts if any(part.type != "text" for part in parts) else None


class AccountNoticeRecord(ResponseModel):
    id: UUID
    profile_id: UUID
    title: str
    body: str
    created_at: AwareDatetime


class AccountLocale(RequestModel):
    """A phone's BCP 47 language tag; a null `uses24HourClock` leaves the clock to the language."""

    language_tag: Annotated[str, Field(max_length=100, pattern=r"^[A-Za-z]+(-[A-Za-z0-9]+)*$")]
    uses_24_hour_clock: bool | None = None
