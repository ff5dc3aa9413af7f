from uuid import UUID

from pydantic import AwareDatetime

from tackboard.core.schemas import SyncedRecord
from tackboard.models.notifications import NotificationType, SubjectType


class NotificationRecord(SyncedRecord):
    """Carries its own text, so that a phone can show a `type` that it does not know."""

    profile_id: UUID
    type: NotificationType
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID
    created_at: AwareDatetime
