from uuid import UUID

from tackboard.bookings.schemas import BusyBookingRecord
from tackboard.models.bookings import BookingKind


class MirroredBusyRecord(BusyBookingRecord):
    """A mirrored time as phones receive it: like someone else's lesson that has no venue."""

    kind: BookingKind = "lesson"
    venue_id: UUID | None = None
    group_class_id: UUID | None = None
