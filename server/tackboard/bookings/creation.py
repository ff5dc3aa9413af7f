"""Creating lessons, class seats and training days."""

from collections.abc import Sequence

from tackboard.booking_rules.batch_check import require_no_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import build_rule_context
from tackboard.booking_rules.schedule_query import load_schedule_rows
from tackboard.bookings.booking_horses import check_with_optional_horses
from tackboard.bookings.insertion import build_booking, insert_bookings
from tackboard.bookings.limits import check_booking_count, is_storable
from tackboard.bookings.lookups import (
    check_category_ids,
    check_client_ids,
    check_placement_ids,
    check_replaced_ids,
    find_replayed_ids,
    preload_named_records,
)
from tackboard.bookings.messages import (
    build_conflict_messages,
    build_creation_messages,
)
from tackboard.bookings.preconditions import require_booking_permission, require_slot_length
from tackboard.bookings.schemas import BookingRecord, CreateBookingsResponse, NewBooking
from tackboard.bookings.series_ids import separate_shared_series_ids
from tackboard.bookings.series_records import store_series
from tackboard.bookings.series_templates import apply_stored_templates
from tackboard.core.conflicts import BookingConflict
from tackboard.models import Booking
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_see_booking, is_staff
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def create_bookings(write: ProfileWrite, requests: Sequence[NewBooking]) -> CreateBookingsResponse:
    """Store every booking, or raise `BookingConflictError` so that none is stored."""
    new_bookings = add_bookings(write, requests)
    require_no_conflicts(list_stored_conflicts(new_bookings))
    send_creation_messages(write, new_bookings)
    write.session.flush()
    bookings = [get_row(write, Booking, request.id) for request in requests]
    return CreateBookingsResponse(
        revision=write.barn.revision,
        # A replayed booking may have been transferred to another trainer since it was created.
        bookings=[
            BookingRecord.model_validate(booking)
            for booking in bookings
            if can_see_booking(write.actor, booking)
        ],
    )


def create_queued_bookings(
    write: ProfileWrite, requests: Sequence[NewBooking]
) -> list[BookingConflict]:
    """Store each storable booking, as cancelled if it breaks a rule, and return the conflicts."""
    bookings = add_bookings(write, requests)
    send_creation_messages(write, bookings)
    return list_stored_conflicts(bookings)


def add_bookings(write: ProfileWrite, requests: Sequence[NewBooking]) -> list[Booking]:
    """Check and add the bookings that the actor has not created before."""
    preload_named_records(write, requests)
    replayed_ids = find_replayed_ids(write, Booking, [request.id for request in requests])
    bookings = [
        build_booking(write, request, created_by=write.actor.id)
        for request in requests
        if request.id not in replayed_ids
    ]
    separate_shared_series_ids(write, bookings)
    inheriting_bookings = apply_stored_templates(write, bookings)
    entries = [build_entry(booking) for booking in bookings]
    schedule_rows = load_schedule_rows(write, entries)
    context = build_rule_context(write, entries, schedule_rows, is_staff=is_staff(write.actor))

    require_booking_permission(write, bookings, schedule_rows.assignments)
    storable_bookings = [booking for booking in bookings if is_storable(write, booking)]
    check_booking_count(write, storable_bookings, schedule_rows.booking_counts)
    if not context.is_staff:
        for entry in entries:
            require_slot_length(entry, context.schedule)
    check_placement_ids(write, bookings)
    check_category_ids(write, {booking.category_id for booking in bookings})
    check_client_ids(write, bookings)
    check_replaced_ids(write, {booking.replaces_booking_id for booking in bookings})

    result = check_with_optional_horses(write, bookings, context, optional_for=inheriting_bookings)
    cancel_conflicting_rows(write, bookings, result.conflicts)
    insert_bookings(write, storable_bookings)
    store_series(write, storable_bookings, requests)
    return bookings


def cancel_conflicting_rows(
    write: BarnWrite, new_rows: Sequence[ScheduledRow], conflicts: Sequence[BookingConflict]
) -> None:
    codes_by_id = {conflict.booking_id: conflict.code for conflict in conflicts}
    for row in new_rows:
        if row.id in codes_by_id:
            row.state = "cancelled"
            row.conflict_code = codes_by_id[row.id]
            if isinstance(row, Booking):
                row.cancelled_at = write.now


def send_creation_messages(write: ProfileWrite, rows: Sequence[ScheduledRow]) -> None:
    booked_rows = [row for row in rows if row.state == "booked"]
    refused_rows = [row for row in rows if row.state == "cancelled" and is_storable(write, row)]
    send_messages(write, build_creation_messages(write, write.actor, booked_rows))
    send_messages(write, build_conflict_messages(write, write.actor, refused_rows))


def list_stored_conflicts(rows: Sequence[ScheduledRow]) -> list[BookingConflict]:
    return [
        BookingConflict(booking_id=row.id, code=row.conflict_code)
        for row in rows
        if row.conflict_code
    ]
