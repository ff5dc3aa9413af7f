"""Cancelling bookings and whole classes."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from tackboard.booking_rules.batch_check import list_row_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule import get_start_time
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.messages import (
    build_cancellation_messages,
    build_promotion_messages,
)
from tackboard.bookings.preconditions import require_not_started
from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.bookings.roster import list_seats, list_waitlist_entries, remove_waitlist_entries
from tackboard.bookings.schemas import CancelBookingsPayload
from tackboard.core.clock import BarnTime, convert_to_barn_time
from tackboard.models import BarnHours, Booking, GroupClass, Profile
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_see_booking, is_staff_for_booking, require_permission
from tackboard.transactions.rows import get_rows, list_rows
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def cancel_bookings(write: ProfileWrite, payload: CancelBookingsPayload) -> None:
    bookings = get_rows(write, Booking, payload.booking_ids)
    group_classes = get_rows(write, GroupClass, payload.group_class_ids)
    for booking in bookings:
        require_permission(can_see_booking, write.actor, booking)
    for group_class in group_classes:
        require_permission(is_staff_for_booking, write.actor, group_class)
    if payload.only_if_invalid:
        invalid_ids = find_invalid_ids(write, [*group_classes, *bookings])
        bookings = [booking for booking in bookings if booking.id in invalid_ids]
        group_classes = [row for row in group_classes if row.id in invalid_ids]
    bookings_as_client = [
        booking
        for booking in bookings
        if booking.state == "booked" and not is_staff_for_booking(write.actor, booking)
    ]
    if bookings_as_client:
        apply_notice_rules(write, bookings_as_client)
    cancel_rows(
        write,
        bookings=bookings,
        group_classes=group_classes,
        cancelled_by=write.actor,
        reason=payload.reason or None,
    )


def find_invalid_ids(write: BarnWrite, rows: Sequence[ScheduledRow]) -> set[UUID]:
    """Check `rows` against the rest of the schedule, which takes precedence under a limit.

    Any room that is left goes to classes first, then to the rows that were booked first.
    """
    booked_rows = sorted(
        (row for row in rows if row.state == "booked"),
        key=lambda row: (isinstance(row, Booking), row.created_at),
    )
    return {
        conflict.booking_id
        for conflict in list_row_conflicts(write, booked_rows, is_staff=True)
        # The window limits when a booking can be made, so it never invalidates a stored one.
        if conflict.code != "outside_booking_window"
    }


def cancel_rows(
    write: BarnWrite,
    *,
    bookings: Sequence[Booking],
    group_classes: Sequence[GroupClass],
    cancelled_by: Profile,
    reason: str | None,
) -> None:
    """Cancel the rows that are still booked, fill the freed seats and notify current members.

    A class cascades to its seats and its waitlist. The caller checks permissions.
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


def apply_notice_rules(write: BarnWrite, bookings: Sequence[Booking]) -> None:
    """Refuse a client's cancellation after the start, and mark one inside the notice period."""
    entries = [build_entry(booking) for booking in bookings]
    context = load_rule_context(write, entries, is_staff=False)
    require_not_started(entries, context)
    [barn_hours] = list_rows(write, BarnHours)
    notice_end = convert_to_barn_time(
        write.now + timedelta(hours=barn_hours.cancellation_notice_hours), write.barn.time_zone
    )
    for booking, entry in zip(bookings, entries, strict=True):
        start = BarnTime(entry.date, get_start_time(context.schedule, entry))
        booking.is_late_cancellation = start < notice_end
