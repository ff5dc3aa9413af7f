"""Editing and moving group classes, with their seats."""

from collections.abc import Mapping, Sequence

from pydantic import MISSING

from tackboard.booking_rules.batch_check import list_row_conflicts, require_no_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.lookups import check_category_ids, check_placement_ids
from tackboard.bookings.messages import build_move_messages
from tackboard.bookings.moves import check_moved_bookings
from tackboard.bookings.placement import (
    Placement,
    build_placement,
    is_rescheduled,
)
from tackboard.bookings.preconditions import omit_cancelled_rows, require_booked
from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.bookings.roster import copy_class_to_seat, list_seats, resync_waitlist_entries
from tackboard.core.conflicts import BookingConflict
from tackboard.group_classes.schemas import GroupClassEdit
from tackboard.levels.replacements import resolve_payload_min_level
from tackboard.models import GroupClass
from tackboard.notifications.service import Message, send_messages
from tackboard.permissions import can_manage_schedule, is_staff_for_booking, require_permission
from tackboard.transactions.edits import clear_field, merge_payload, set_columns
from tackboard.transactions.field_units import FieldValues
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def update_group_classes(write: ProfileWrite, edits: Sequence[GroupClassEdit]) -> None:
    """Apply every edit, or raise `BookingConflictError` naming the classes or seats at fault."""
    edits_by_id = {edit.id: edit for edit in edits}
    group_classes = omit_cancelled_rows(get_rows(write, GroupClass, list(edits_by_id)))
    changes_by_class = {
        group_class: merge_class_edit(write, group_class, edits_by_id[group_class.id])
        for group_class in group_classes
    }
    placements: dict[ScheduledRow, Placement] = {
        group_class: build_placement(group_class, changes)
        for group_class, changes in changes_by_class.items()
    }
    check_placement_ids(write, placements.values())
    check_category_ids(write, {changes.get("category_id") for changes in changes_by_class.values()})
    messages = build_move_messages(write, write.actor, placements)

    apply_class_changes(write, changes_by_class)
    messages += update_seats(write, group_classes)
    send_messages(write, [*messages, *promote_waiting_clients(write)])


def merge_class_edit(
    write: ProfileWrite, group_class: GroupClass, edit: GroupClassEdit
) -> FieldValues:
    require_permission(is_staff_for_booking, write.actor, group_class)
    if edit.trainer_profile_id is not MISSING:
        require_permission(can_manage_schedule, write.actor, edit.trainer_profile_id)
    require_booked(group_class)
    return merge_payload(write, group_class, resolve_payload_min_level(write, edit))


def apply_class_changes(
    write: ProfileWrite, changes_by_class: Mapping[GroupClass, FieldValues]
) -> None:
    """Check only classes that move or grow, so that one kept outside new hours can be renamed."""
    classes_to_check = []
    for group_class, changes in changes_by_class.items():
        is_moved = any(field in changes for field in Placement.model_fields)
        if is_moved or changes.get("capacity", 0) > group_class.capacity:
            classes_to_check.append(group_class)
        if is_moved:
            group_class.kept_problem_codes = []
        if changes.keys() & {"date", "trainer_profile_id"}:
            resync_waitlist_entries(write, [group_class.id])
        set_columns(group_class, changes)
    require_no_conflicts(list_row_conflicts(write, classes_to_check, is_staff=True))


def update_seats(write: ProfileWrite, group_classes: Sequence[GroupClass]) -> list[Message]:
    """Copy each class to its seats; only a new time can conflict with a rider's or horse's day."""
    capacity_conflicts = []
    rescheduled_seats = []
    for group_class in group_classes:
        seats = list_seats(write, [group_class.id])
        if len(seats) > group_class.capacity:
            capacity_conflicts.append(BookingConflict(booking_id=group_class.id, code="class_full"))
        placement = Placement.model_validate(group_class)
        rescheduled_seats += [seat for seat in seats if is_rescheduled(seat, placement)]
        for seat in seats:
            copy_class_to_seat(group_class, seat)
    for seat in rescheduled_seats:
        clear_field(write, seat, "attendance")
    require_no_conflicts(capacity_conflicts)
    entries = [build_entry(seat) for seat in rescheduled_seats]
    context = load_rule_context(write, entries, is_staff=True)
    return check_moved_bookings(write, rescheduled_seats, context)
