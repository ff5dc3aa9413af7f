"""Cancelling bookings and whole classes."""

from collections.abc import Sequence

from tackboard.barns.writes import BarnWrite
from tackboard.bookings.entries import ScheduledRow
from tackboard.bookings.messages import (
    build_cancellation_messages,
    build_promotion_messages,
    send_messages,
)
from tackboard.bookings.models import Booking
from tackboard.group_classes.models import GroupClass
from tackboard.group_classes.promotion import promote_waiting_clients
from tackboard.group_classes.roster import (
    list_seats,
    list_waitlist_entries,
    remove_waitlist_entries,
)
from tackboard.memberships.models import Profile


def cancel_rows(
    write: BarnWrite,
    *,
    bookings: Sequence[Booking],
    group_classes: Sequence[GroupClass],
    cancelled_by: Profile,
    reason: str | None,
) -> None:
    """Cancel the rows that are still booked, fill the freed seats and notify current members.

    A class takes its seats and its waitlist with it. The caller checks permissions.
    """
    bookings = [booking for booking in bookings if booking.state == "booked"]
    group_classes = [group_class for group_class in group_classes if group_class.state == "booked"]
    class_ids = {group_class.id for group_class in group_classes}
    messages = build_cancellation_messages(write, cancelled_by, [*group_classes, *bookings], reason)

    for booking in {*bookings, *list_seats(write, class_ids)}:
        mark_cancelled(write, booking, reason)
        booking.cancelled_at = write.now
        booking.cancelled_by = cancelled_by.id
    for group_class in group_classes:
        mark_cancelled(write, group_class, reason)
    remove_waitlist_entries(write, list_waitlist_entries(write, class_ids))

    promoted_seats = promote_waiting_clients(
        write, {booking.group_class_id for booking in bookings if booking.group_class_id}
    )
    send_messages(write, [*messages, *build_promotion_messages(write, promoted_seats)])


def mark_cancelled(write: BarnWrite, row: ScheduledRow, reason: str | None) -> None:
    row.state = "cancelled"
    row.cancellation_reason = reason
    row.updated_at = write.now
