"""The fields that a move changes, which bookings and group classes share."""

import datetime
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.transactions.edits import set_columns
from tackboard.transactions.field_units import FieldValues


class Placement(BaseModel):
    """The trainer, time and venue of a row, or of a request to move one."""

    model_config = ConfigDict(from_attributes=True, frozen=True)

    trainer_profile_id: UUID
    date: datetime.date
    start: str | None
    end: str | None
    venue_id: UUID | None
    off_site_text: str | None


def build_placement(row: ScheduledRow, changes: FieldValues) -> Placement:
    """Return the placement that `row` will have after `changes`."""
    return Placement.model_validate({**dict(Placement.model_validate(row)), **changes})


def is_rescheduled(row: ScheduledRow, placement: Placement) -> bool:
    return (row.date, row.start, row.end) != (placement.date, placement.start, placement.end)


def apply_placement(row: ScheduledRow, placement: Placement) -> None:
    set_columns(row, dict(placement))
