"""Cancelling bookings and whole classes."""

from collections.abc import Sequence
from uuid import UUID

from tackboard.booking_rules.batch_check import list_row_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.messages import (
    build_cancellation_messages,
)
from tackboard.bookings.notice_period import list_ids_in_notice_period
from tackboard.bookings.periods import is_in_period
from tackboard.bookings.preconditions import require_not_started
from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.bookings.roster import list_seats, list_waitlist_entries, remove_waitlist_entries
from tackboard.bookings.schemas import CancelBookingsPayload
from tackboard.bookings.series_records import end_series_of_rows
from tackboard.models import Booking, GroupClass, Profile
from tackboard.models.bookings import CancellationCause
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_see_booking, is_staff_for_booking, require_permission
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def cancel_bookings(write: ProfileWrite, payload: CancelBookingsPayload) -> None:
    bookings = get_rows(write, Booking, payload.booking_ids)
    group_classes = get_rows(write, GroupClass, payload.group_class_ids)
    for booking in bookings:
        require_permission(can_see_booking, write.actor, booking)
    for group_class in group_classes:
        require_permission(is_staff_for_booking, write.actor, group_class)
    bookings = [booking for booking in bookings if is_in_period(booking, payload.period)]
    group_classes = [row for row in group_classes if is_in_period(row, payload.period)]
    if payload.cause == "seriesEnd" and not payload.only_if_invalid:
        rows = end_series_of_rows(write, [*bookings, *group_classes])
        bookings = [row for row in rows if isinstance(row, Booking)]
        group_classes = [row for row in rows if isinstance(row, GroupClass)]
    if payload.only_if_invalid:
        invalid_ids = find_invalid_ids(write, [*group_classes, *bookings])
        bookings = [booking for booking in bookings if booking.id in invalid_ids]
        group_classes = [row for row in group_classes if row.id in invalid_ids]
    mark_late_cancellations(
        write,
        [booking for booking in bookings if booking.state == "booked"],
        is_late_for_staff=payload.is_late,
    )
    cancel_rows(
        write,
        bookings=bookings,
        group_classes=group_classes,
        cancelled_by=write.actor,
        reason=payload.reason or None,
        cause=payload.cause,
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
    cause: CancellationCause | None = None,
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
        # No rider decides that a whole class is cancelled.
        is_cascaded = cause == "rider" and booking not in bookings
        booking.cancellation_cause = (
            "barn" if is_cascaded else get_cause(booking, cancelled_by, cause)
        )
    for group_class in group_classes:
        mark_cancelled(write, group_class, reason)
    remove_waitlist_entries(write, list_waitlist_entries(write, class_ids))

    send_messages(write, [*messages, *promote_waiting_clients(write)])


def mark_cancelled(write: BarnWrite, row: ScheduledRow, reason: str | None) -> None:
    row.state = "cancelled"
    row.cancellation_reason = reason
    row.updated_at = write.now


def get_cause(
    booking: Booking, cancelled_by: Profile, stated_cause: CancellationCause | None
) -> CancellationCause:
    if is_staff_for_booking(cancelled_by, booking):
        return stated_cause or "barn"
    # Otherwise a client could avoid the late mark by ending the series.
    is_series_end = stated_cause == "seriesEnd" and not booking.is_late_cancellation
    return "seriesEnd" if is_series_end else "rider"


def mark_late_cancellations(
    write: ProfileWrite, bookings: Sequence[Booking], *, is_late_for_staff: bool
) -> None:
    """Staff state the mark; a client gets it inside the notice period, and is refused after it."""
    client_entries = [
        build_entry(booking)
        for booking in bookings
        if not is_staff_for_booking(write.actor, booking)
    ]
    late_ids = []
    if client_entries:
        context = load_rule_context(write, client_entries, is_staff=False)
        require_not_started(client_entries, context)
        late_ids = list_ids_in_notice_period(write, client_entries, context.schedule)
    for booking in bookings:
        is_staff = is_staff_for_booking(write.actor, booking)
        booking.is_late_cancellation = is_late_for_staff if is_staff else booking.id in late_ids
