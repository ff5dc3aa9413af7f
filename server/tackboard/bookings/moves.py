"""Moving lessons and training days to another time, venue or trainer."""

from collections.abc import Sequence
from dataclasses import replace

from tackboard.booking_rules.batch_check import require_no_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry, count_minutes
from tackboard.booking_rules.rules import RuleContext
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.booking_horses import check_with_optional_horses
from tackboard.bookings.lookups import check_placement_ids
from tackboard.bookings.messages import build_dropped_horse_messages, build_move_messages
from tackboard.bookings.notice_period import list_ids_in_notice_period
from tackboard.bookings.placement import Placement, apply_placement, build_placement, is_rescheduled
from tackboard.bookings.preconditions import (
    omit_cancelled_rows,
    require_booked,
    require_not_started,
    require_slot_length,
)
from tackboard.bookings.recipients import list_participations
from tackboard.bookings.schemas import BookingMove
from tackboard.core.errors import ApiError, InvalidFieldError
from tackboard.models import Booking
from tackboard.notifications.service import Message, send_messages
from tackboard.permissions import (
    can_manage_barn,
    can_see_booking,
    can_see_horse,
    is_client,
    is_staff_for_booking,
    require_permission,
)
from tackboard.transactions.edits import clear_field, merge_payload
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def move_bookings(write: ProfileWrite, moves: Sequence[BookingMove]) -> None:
    """Apply every move before checking any, so that a series can shift onto its own dates."""
    placements = merge_moves(write, moves)
    bookings = [row for row in placements if isinstance(row, Booking)]
    check_placement_ids(write, placements.values())
    messages = build_move_messages(write, write.actor, placements)

    old_entries = [build_entry(booking) for booking in bookings]
    rescheduled_bookings = [row for row in bookings if is_rescheduled(row, placements[row])]
    for booking in rescheduled_bookings:
        clear_field(write, booking, "training_outcome")
    for booking in bookings:
        clear_field(write, booking, "attendance")
        apply_placement(booking, placements[booking])
    new_entries = [build_entry(booking) for booking in bookings]

    is_staff = all(is_staff_for_booking(write.actor, booking) for booking in bookings)
    context = load_rule_context(write, [*old_entries, *new_entries], is_staff=is_staff)
    if not is_staff:
        require_not_started(old_entries, context)
        # Otherwise a client could avoid the late mark by moving a booking and then cancelling it.
        if late_ids := list_ids_in_notice_period(write, old_entries, context.schedule):
            raise ApiError(
                "inside_notice_period", f"booking {late_ids[0]} starts inside the notice period"
            )
        for old_entry, new_entry in zip(old_entries, new_entries, strict=True):
            # A client may keep a length that staff chose.
            if count_minutes(new_entry) != count_minutes(old_entry):
                require_slot_length(new_entry, context.schedule)
        context = relax_policy(
            context, bookings, rescheduled_bookings if is_client(write.actor) else []
        )
    send_messages(write, [*messages, *check_moved_bookings(write, bookings, context)])


def relax_policy(
    context: RuleContext, bookings: Sequence[Booking], rescheduled_bookings: Sequence[Booking]
) -> RuleContext:
    """A move adds no lesson, so the policy binds only new times: of a series, only the first."""
    latest_first = sorted(rescheduled_bookings, key=lambda booking: booking.date, reverse=True)
    first_ids_by_series = {booking.series_id or booking.id: booking.id for booking in latest_first}
    return replace(
        context,
        policy_limits=replace(context.policy_limits, max_upcoming_lessons=None),
        exempt_ids={booking.id for booking in bookings} - set(first_ids_by_series.values()),
    )


def check_moved_bookings(
    write: ProfileWrite, bookings: Sequence[Booking], context: RuleContext
) -> list[Message]:
    """Raise `BookingConflictError`, or return the messages about the horses that were dropped."""
    # A client cannot see when a lesson horse is free, and no time suits a horse that has left.
    required_horse_ids = {
        horse.id for horse in context.schedule.horses if can_see_horse(write.actor, horse)
    }
    lessons = [
        booking
        for booking in bookings
        if booking.kind == "lesson" and booking.horse_id not in required_horse_ids
    ]
    result = check_with_optional_horses(write, bookings, context, optional_for=lessons)
    require_no_conflicts(result.conflicts)
    for booking in bookings:
        booking.kept_problem_codes = []
        booking.horse_problem_code = None
    participations = list_participations(write, bookings)
    return build_dropped_horse_messages(write, participations, result.dropped_horses)


def merge_moves(write: ProfileWrite, moves: Sequence[BookingMove]) -> dict[ScheduledRow, Placement]:
    """Return the new placement of each booking that `moves` changes."""
    placements: dict[ScheduledRow, Placement] = {}
    moves_by_id = {move.booking_id: move for move in moves}
    for booking in omit_cancelled_rows(get_rows(write, Booking, list(moves_by_id))):
        require_movable(write, booking)
        if changes := merge_payload(write, booking, moves_by_id[booking.id]):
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
