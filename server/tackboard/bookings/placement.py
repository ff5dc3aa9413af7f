"""The fields that a move changes, which bookings and group classes share."""

import datetime
from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.models import Booking


class Placement(BaseModel):
    """The trainer, time and venue of a row, or of a request to move one."""

    model_config = ConfigDict(from_attributes=True, frozen=True)

    trainer_profile_id: UUID
    date: datetime.date
    start: str | None
    end: str | None
    venue_id: UUID | None
    off_site_text: str | None


def build_placements(
    rows: Sequence[ScheduledRow], requests: Sequence[BaseModel]
) -> dict[ScheduledRow, Placement]:
    """Map each row to the placement in the request at the same index."""
    return dict(zip(rows, map(Placement.model_validate, requests), strict=True))


def is_rescheduled(row: ScheduledRow, placement: Placement) -> bool:
    return (row.date, row.start, row.end) != (placement.date, placement.start, placement.end)


def apply_placement(row: ScheduledRow, placement: Placement) -> None:
    # Attendance describes one date, so a rescheduled no-show must not stay marked.
    if isinstance(row, Booking) and row.date != placement.date:
        row.attendance = None
    for field_name, value in placement:
        setattr(row, field_name, value)
