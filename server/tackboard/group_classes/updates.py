"""Editing and moving group classes, with their seats."""

from collections.abc import Sequence

from tackboard.booking_rules.batch_check import list_row_conflicts, require_no_conflicts
from tackboard.bookings.lookups import check_category_ids, check_placement_ids
from tackboard.bookings.messages import build_move_messages, build_promotion_messages
from tackboard.bookings.placement import (
    Placement,
    apply_placement,
    build_placements,
    is_rescheduled,
)
from tackboard.bookings.preconditions import require_booked
from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.bookings.roster import copy_class_to_seat, list_seats, resync_waitlist_entries
from tackboard.core.conflicts import BookingConflict
from tackboard.group_classes.schemas import GroupClassDetails
from tackboard.models import GroupClass
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_manage_schedule, is_staff_for_booking, require_permission
from tackboard.transactions.rows import advance_updated_at, get_rows
from tackboard.transactions.writes import ProfileWrite


def update_group_classes(write: ProfileWrite, updates: Sequence[GroupClassDetails]) -> None:
    """Apply every update, or raise `BookingConflictError` naming the classes or seats at fault."""
    class_ids = [details.id for details in updates]
    group_classes = get_rows(write, GroupClass, class_ids)
    placements = build_placements(group_classes, updates)
    for group_class, details in zip(group_classes, updates, strict=True):
        require_permission(is_staff_for_booking, write.actor, group_class)
        require_permission(can_manage_schedule, write.actor, details.trainer_profile_id)
        require_booked(group_class)
        advance_updated_at(write, group_class)
    check_placement_ids(write, placements.values())
    check_category_ids(write, {details.category_id for details in updates})
    messages = build_move_messages(write, write.actor, placements)

    apply_class_updates(write, group_classes, updates)
    update_seats(write, group_classes)
    promoted_seats = promote_waiting_clients(write, class_ids)
    send_messages(write, [*messages, *build_promotion_messages(write, promoted_seats)])


def apply_class_updates(
    write: ProfileWrite, group_classes: Sequence[GroupClass], updates: Sequence[GroupClassDetails]
) -> None:
    """Check only classes that move or grow, so that one kept outside new hours can be renamed."""
    classes_to_check = []
    for group_class, details in zip(group_classes, updates, strict=True):
        placement = Placement.model_validate(details)
        is_moved = placement != Placement.model_validate(group_class)
        if is_moved or details.capacity > group_class.capacity:
            classes_to_check.append(group_class)
        if details.trainer_profile_id != group_class.trainer_profile_id:
            resync_waitlist_entries(write, [group_class.id])
        apply_placement(group_class, placement)
        group_class.title = details.title
        group_class.category_id = details.category_id
        group_class.capacity = details.capacity
    require_no_conflicts(list_row_conflicts(write, classes_to_check, is_staff=True))


def update_seats(write: ProfileWrite, group_classes: Sequence[GroupClass]) -> None:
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
    require_no_conflicts(capacity_conflicts)
    require_no_conflicts(list_row_conflicts(write, rescheduled_seats, is_staff=True))
