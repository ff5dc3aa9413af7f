"""Loading the bookings and classes that a mutation by their staff names."""

from collections.abc import Collection
from uuid import UUID

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.models import Booking, GroupClass
from tackboard.permissions import is_staff_for_booking, require_permission
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def get_managed_rows(
    write: ProfileWrite, booking_ids: Collection[UUID], class_ids: Collection[UUID]
) -> list[ScheduledRow]:
    """Raise `forbidden` unless the actor is staff for every row."""
    rows: list[ScheduledRow] = [
        *get_rows(write, Booking, booking_ids),
        *get_rows(write, GroupClass, class_ids),
    ]
    for row in rows:
        require_permission(is_staff_for_booking, write.actor, row)
    return rows
