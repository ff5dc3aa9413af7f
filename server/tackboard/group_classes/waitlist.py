"""Joining and leaving the waitlist of a class."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.rules import find_client_limit_conflict
from tackboard.booking_rules.schedule import ScheduleEntry
from tackboard.booking_rules.schedule_loader import build_rule_context
from tackboard.booking_rules.schedule_query import load_schedule_rows
from tackboard.booking_rules.schedule_rows import ScheduleRows
from tackboard.bookings.cancellation import cancel_rows, mark_late_cancellations
from tackboard.bookings.preconditions import require_booked, require_booking_permission
from tackboard.bookings.promotion import build_seat, promote_waiting_clients
from tackboard.bookings.roster import list_seats, list_waitlist_entries, remove_waitlist_entries
from tackboard.core.clock import BarnTime
from tackboard.core.conflicts import BookingConflict
from tackboard.core.errors import ApiError, BookingConflictError
from tackboard.group_classes.schemas import JoinWaitlistPayload
from tackboard.models import Booking, GroupClass, WaitlistEntry
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_manage_waitlist_entry, is_client, is_staff, require_permission
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.rows import find_row, get_member, get_row
from tackboard.transactions.writes import ProfileWrite

# Leaving that arrives this soon after a promotion crossed with it, and is never late.
# The server's clock measures it, because a phone can state any `updated_at`.
LEAVE_GRACE_PERIOD = timedelta(minutes=15)


def join_waitlist(write: ProfileWrite, payload: JoinWaitlistPayload) -> None:
    """Append the client to the waitlist; a seat freed while the phone was offline is theirs."""
    if is_replay(write, payload):
        return
    group_class = get_row(write, GroupClass, payload.group_class_id)
    waitlist = list_waitlist_entries(write, [group_class.id])
    new_entry = WaitlistEntry(
        **payload.model_dump(), position=len(waitlist) + 1, is_added_by_staff=is_staff(write.actor)
    )
    new_seat = build_seat(write, new_entry)
    seat_entry = replace(build_entry(new_seat), id=new_entry.id)
    schedule_rows = load_schedule_rows(write, [seat_entry])
    require_booking_permission(write, [new_seat], schedule_rows.assignments)
    client = get_member(write, payload.client_profile_id, is_client)

    require_booked(group_class)
    if has_class_started(write, group_class):
        raise ApiError("booking_started", f"class {group_class.id} started on {group_class.date}")
    seated_ids = {seat.client_profile_id for seat in list_seats(write, [group_class.id])}
    waiting_ids = {entry.client_profile_id for entry in waitlist}
    if client.id in seated_ids | waiting_ids:
        raise ApiError(
            "invalid_state",
            f"client {client.id} is already seated in or waiting for class {group_class.id}",
        )
    if not new_entry.is_added_by_staff:
        require_client_limits(write, seat_entry, schedule_rows)
    check_entry_count(write, new_entry)

    write.add_rows(new_entry)
    send_messages(write, promote_waiting_clients(write))


def check_entry_count(write: ProfileWrite, new_entry: WaitlistEntry) -> None:
    """Bound the deleted entries that joining and leaving one waitlist repeatedly would store."""
    check_row_limit(
        write.session,
        WaitlistEntry,
        WaitlistEntry.group_class_id == new_entry.group_class_id,
        WaitlistEntry.client_profile_id == new_entry.client_profile_id,
        max_count=1,
    )


def require_client_limits(write: ProfileWrite, seat: ScheduleEntry, rows: ScheduleRows) -> None:
    context = build_rule_context(write, [seat], rows, is_staff=False)
    if code := find_client_limit_conflict(seat, context):
        raise BookingConflictError([BookingConflict(booking_id=seat.id, code=code)])


def leave_waitlist(write: ProfileWrite, waitlist_entry_id: UUID) -> None:
    """Remove the entry, or cancel the seat that it became while this mutation was queued."""
    entry = get_row(write, WaitlistEntry, waitlist_entry_id)
    group_class = get_row(write, GroupClass, entry.group_class_id)
    require_permission(can_manage_waitlist_entry, write.actor, entry, group_class)
    if not entry.is_deleted:
        remove_waitlist_entries(write, [entry])
    elif entry.seat_id and not has_class_started(write, group_class):
        seat = get_row(write, Booking, entry.seat_id)
        # Otherwise a client could avoid the late mark by leaving instead of cancelling.
        if seat.state == "booked" and write.now > seat.created_at + LEAVE_GRACE_PERIOD:
            mark_late_cancellations(write, [seat], is_late_for_staff=False)
        cancel_rows(
            write,
            bookings=[seat],
            group_classes=[],
            cancelled_by=write.actor,
            reason=None,
            cause="rider",
        )


def has_class_started(write: ProfileWrite, group_class: GroupClass) -> bool:
    return BarnTime(group_class.date, group_class.start) <= write.barn_time


def is_replay(write: ProfileWrite, payload: JoinWaitlistPayload) -> bool:
    """Tell whether this entry was created before; any other use of its id is `id_in_use`."""
    entry = find_row(write, WaitlistEntry, payload.id)
    if entry is None:
        return False
    is_same_entry = (
        entry.group_class_id == payload.group_class_id
        and entry.client_profile_id == payload.client_profile_id
    )
    group_class = get_row(write, GroupClass, entry.group_class_id)
    if not (is_same_entry and can_manage_waitlist_entry(write.actor, entry, group_class)):
        raise ApiError("id_in_use", f"id {payload.id} is not available for a new WaitlistEntry")
    return True
