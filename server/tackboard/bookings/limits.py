"""The bounds on stored bookings and classes, which the rules do not set for cancelled ones."""

from collections import Counter
from collections.abc import Sequence

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.booking_rules.rules import MAX_DAYS_AHEAD, MAX_STAFF_DAYS_BACK
from tackboard.booking_rules.schedule_query import get_first_bookable_date
from tackboard.booking_rules.schedule_rows import BookingCountRow
from tackboard.core.errors import LimitReachedError
from tackboard.models import Booking, GroupClass
from tackboard.permissions import is_staff
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.writes import BarnWrite, ProfileWrite

# These count the rows, in any state, that one profile created within the booking window.
MAX_OWN_BOOKING_COUNT = 2_000
MAX_STAFF_BOOKING_COUNT_PER_CLIENT = 20_000
MAX_CLASS_COUNT = 20_000


def is_storable(write: BarnWrite, row: ScheduledRow) -> bool:
    """A refused row is kept only on a date that staff could book."""
    return -MAX_STAFF_DAYS_BACK <= (row.date - write.barn_time.date).days <= MAX_DAYS_AHEAD


def check_booking_count(
    write: ProfileWrite, new_bookings: Sequence[Booking], stored_counts: Sequence[BookingCountRow]
) -> None:
    counts = Counter(booking.client_profile_id for booking in new_bookings)
    for row in stored_counts:
        if row.created_by == write.actor.id and row.client_profile_id in counts:
            counts[row.client_profile_id] += row.stored_count
    max_count = (
        MAX_STAFF_BOOKING_COUNT_PER_CLIENT if is_staff(write.actor) else MAX_OWN_BOOKING_COUNT
    )
    if max(counts.values(), default=0) > max_count:
        raise LimitReachedError(Booking, max_count, "too_many_bookings")


def check_class_count(write: ProfileWrite, new_classes: Sequence[GroupClass]) -> None:
    check_row_limit(
        write.session,
        GroupClass,
        GroupClass.barn_id == write.barn.id,
        GroupClass.date >= get_first_bookable_date(write),
        GroupClass.created_by == write.actor.id,
        max_count=MAX_CLASS_COUNT,
        new_count=len(new_classes),
    )
