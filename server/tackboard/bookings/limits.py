"""The bounds on stored bookings and classes, which the rules do not set for cancelled ones."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import bindparam, func, select

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.booking_rules.rules import MAX_DAYS_AHEAD, MAX_STAFF_DAYS_BACK
from tackboard.core.errors import LimitReachedError
from tackboard.models import Booking, GroupClass
from tackboard.permissions import is_staff
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.writes import BarnWrite, ProfileWrite

# These count the rows, in any state, that one profile created within the booking window.
MAX_OWN_BOOKING_COUNT = 2_000
MAX_STAFF_BOOKING_COUNT_PER_CLIENT = 20_000
MAX_CLASS_COUNT = 20_000

BOOKING_COUNTS_QUERY = (
    select(Booking.client_profile_id, func.count())
    .where(
        Booking.client_profile_id.in_(bindparam("client_ids")),
        Booking.date >= bindparam("first_date"),
        Booking.created_by == bindparam("actor_id"),
    )
    .group_by(Booking.client_profile_id)
)


def get_first_bookable_date(write: BarnWrite) -> date:
    return write.barn_time.date - timedelta(days=MAX_STAFF_DAYS_BACK)


def is_storable(write: BarnWrite, row: ScheduledRow) -> bool:
    """A refused row is kept only on a date that staff could book."""
    return -MAX_STAFF_DAYS_BACK <= (row.date - write.barn_time.date).days <= MAX_DAYS_AHEAD


def check_booking_count(write: ProfileWrite, new_bookings: Sequence[Booking]) -> None:
    if not new_bookings:
        return
    counts = Counter(booking.client_profile_id for booking in new_bookings)
    parameters = {
        "client_ids": list(counts),
        "first_date": get_first_bookable_date(write),
        "actor_id": write.actor.id,
    }
    for client_id, stored_count in write.session.execute(BOOKING_COUNTS_QUERY, parameters):
        counts[client_id] += stored_count
    max_count = (
        MAX_STAFF_BOOKING_COUNT_PER_CLIENT if is_staff(write.actor) else MAX_OWN_BOOKING_COUNT
    )
    if max(counts.values()) > max_count:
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
