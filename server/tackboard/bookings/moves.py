"""Moving lessons and training days to another time, venue or trainer."""

from collections.abc import Sequence

from tackboard.booking_rules.batch_check import list_conflicts, require_no_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry, count_minutes
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.lookups import check_placement_ids
from tackboard.bookings.messages import build_move_messages
from tackboard.bookings.placement import Placement, apply_placement, build_placement, is_rescheduled
from tackboard.bookings.preconditions import (
    require_booked,
    require_not_started,
    require_slot_length,
)
from tackboard.bookings.schemas import BookingMove
from tackboard.core.errors import ApiError, InvalidFieldError
from tackboard.models import Booking
from tackboard.notifications.service import send_messages
from tackboard.permissions import (
    can_manage_barn,
    can_see_booking,
    is_staff_for_booking,
    require_permission,
)
from tackboard.transactions.edits import clear_field, merge_payload
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def move_bookings(write: ProfileWrite, moves: Sequence[BookingMove]) -> None:
    """Apply every move before checking any, so that a series can shift onto its own dates."""
    placements = merge_moves(write, moves)
    bookings = list(placements)
    check_placement_ids(write, placements.values())
    messages = build_move_messages(write, write.actor, placements)

    old_entries = [build_entry(booking) for booking in bookings]
    for booking in bookings:
        if is_rescheduled(booking, placements[booking]):
            clear_field(write, booking, "attendance")
        apply_placement(booking, placements[booking])
    new_entries = [build_entry(booking) for booking in bookings]

    is_staff = all(is_staff_for_booking(write.actor, booking) for booking in bookings)
    context = load_rule_context(write, [*old_entries, *new_entries], is_staff=is_staff)
    if not is_staff:
        require_not_started(old_entries, context)
        for old_entry, new_entry in zip(old_entries, new_entries, strict=True):
            # A client may keep a length that staff chose.
            if count_minutes(new_entry) != count_minutes(old_entry):
                require_slot_length(new_entry, context.schedule)
    require_no_conflicts(list_conflicts(new_entries, context))
    send_messages(write, messages)


def merge_moves(write: ProfileWrite, moves: Sequence[BookingMove]) -> dict[ScheduledRow, Placement]:
    """Return the new placement of each booking that `moves` changes."""
    placements: dict[ScheduledRow, Placement] = {}
    bookings = get_rows(write, Booking, [move.booking_id for move in moves])
    for booking, move in zip(bookings, moves, strict=True):
        require_movable(write, booking)
        if changes := merge_payload(write, booking, move):
            placements[booking] = build_placement(booking, changes)
            check_placement(write, booking, placements[booking])
    return placements


def require_movable(write: ProfileWrite, booking: Booking) -> None:
    require_permission(can_see_booking, write.actor, booking)
    require_booked(booking)
    if booking.group_class_id is not None:
        raise ApiError(
            "invalid_state", f"seat {booking.id} moves only with class {booking.group_class_id}"
        )


def check_placement(write: ProfileWrite, booking: Booking, placement: Placement) -> None:
    if placement.trainer_profile_id != booking.trainer_profile_id:
        require_permission(can_manage_barn, write.actor)
    if (booking.kind == "lesson") != (placement.start is not None):
        raise InvalidFieldError(
            "start",
            f"start must be set only for a lesson, got {placement.start} for kind {booking.kind}",
        )
