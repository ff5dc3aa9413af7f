from uuid import UUID

from pydantic import AwareDatetime

from tackboard.barns.writes import ProfileWrite
from tackboard.bookings.conflicts import BookingConflict
from tackboard.schemas import RequestModel


class BaseMutation(RequestModel):
    """A queued change; each subclass adds its `type`, its `payload` and the service call."""

    id: UUID
    updated_at: AwareDatetime

    def apply_payload(self, write: ProfileWrite) -> list[BookingConflict] | None:
        """Make the change; a mutation that creates bookings returns their conflicts."""
        raise NotImplementedError
