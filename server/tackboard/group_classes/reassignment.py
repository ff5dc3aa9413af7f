"""Giving bookings and classes another venue or trainer in one action."""

from dataclasses import replace

from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.lookups import check_placement_ids
from tackboard.bookings.managed_rows import get_managed_rows
from tackboard.bookings.messages import build_move_messages, describe_reason
from tackboard.bookings.moves import check_moved_bookings, merge_moves
from tackboard.bookings.periods import is_in_period
from tackboard.bookings.placement import apply_placement, build_placement
from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.bookings.schemas import BookingMove
from tackboard.group_classes.schemas import GroupClassEdit, ReassignBookingsPayload
from tackboard.group_classes.updates import apply_class_changes, merge_class_edit, update_seats
from tackboard.models import Booking, GroupClass
from tackboard.notifications.service import send_messages
from tackboard.transactions.writes import ProfileWrite


def reassign_bookings(write: ProfileWrite, payload: ReassignBookingsPayload) -> None:
    """Change every row that is still booked, or raise `BookingConflictError`."""
    values = payload.model_dump(include={"trainer_profile_id", "venue_id"})
    if "venue_id" in values:
        values["off_site_text"] = None
    rows = list_booked_rows(write, payload)
    moves = [BookingMove(booking_id=row.id, **values) for row in rows if isinstance(row, Booking)]
    changes_by_class = {
        row: merge_class_edit(write, row, GroupClassEdit(id=row.id, **values))
        for row in rows
        if isinstance(row, GroupClass)
    }
    placements = merge_moves(write, moves)
    for group_class, changes in changes_by_class.items():
        placements[group_class] = build_placement(group_class, changes)
    check_placement_ids(write, placements.values())
    messages = [
        replace(message, body=message.body + describe_reason(payload.reason))
        for message in build_move_messages(write, write.actor, placements)
    ]

    bookings = [row for row in placements if isinstance(row, Booking)]
    for booking in bookings:
        apply_placement(booking, placements[booking])
    apply_class_changes(write, changes_by_class)
    messages += update_seats(write, list(changes_by_class))
    context = load_rule_context(write, [build_entry(row) for row in bookings], is_staff=True)
    messages += check_moved_bookings(write, bookings, context)
    send_messages(write, [*messages, *promote_waiting_clients(write)])


def list_booked_rows(write: ProfileWrite, payload: ReassignBookingsPayload) -> list[ScheduledRow]:
    rows = get_managed_rows(write, payload.booking_ids, payload.group_class_ids)
    return [row for row in rows if row.state == "booked" and is_in_period(row, payload.period)]
