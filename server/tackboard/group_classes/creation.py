"""Creating group classes with their regular riders."""

from collections.abc import Sequence

from tackboard.booking_rules.batch_check import list_row_conflicts
from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.creation import (
    add_bookings,
    cancel_conflicting_rows,
    list_stored_conflicts,
    send_creation_messages,
)
from tackboard.bookings.limits import check_class_count, is_storable
from tackboard.bookings.lookups import check_category_ids, check_placement_ids, find_replayed_ids
from tackboard.bookings.series_ids import separate_shared_series_ids
from tackboard.bookings.series_records import set_original_date, store_series
from tackboard.core.conflicts import BookingConflict
from tackboard.group_classes.schemas import CreateGroupClassesPayload, NewGroupClass
from tackboard.levels.replacements import resolve_payload_min_level
from tackboard.models import GroupClass
from tackboard.permissions import is_staff, is_staff_for_booking, require_permission
from tackboard.transactions.writes import ProfileWrite


def create_group_classes(
    write: ProfileWrite, payload: CreateGroupClassesPayload
) -> list[BookingConflict]:
    """Store each storable row, as cancelled if it breaks a rule, and return the conflicts."""
    require_permission(is_staff, write.actor)
    group_classes = add_group_classes(write, payload.group_classes)
    unstored_ids = {row.id for row in group_classes if not is_storable(write, row)}
    seats = add_bookings(
        write, [seat for seat in payload.seats if seat.group_class_id not in unstored_ids]
    )
    # The rules give `class_full` for a seat in a cancelled class; the class's code is the cause.
    codes_by_class_id = {row.id: row.conflict_code for row in group_classes if row.conflict_code}
    for seat in seats:
        if seat.group_class_id in codes_by_class_id:
            seat.conflict_code = codes_by_class_id[seat.group_class_id]
    rows: list[ScheduledRow] = [*group_classes, *seats]
    send_creation_messages(write, rows)
    return list_stored_conflicts(rows) + [
        BookingConflict(booking_id=seat.id, code="outside_booking_window")
        for seat in payload.seats
        if seat.group_class_id in unstored_ids
    ]


def add_group_classes(write: ProfileWrite, requests: Sequence[NewGroupClass]) -> list[GroupClass]:
    """Check and add the classes that the actor has not created before."""
    replayed_ids = find_replayed_ids(write, GroupClass, [request.id for request in requests])
    group_classes = [
        GroupClass(
            **resolve_payload_min_level(write, request).model_dump(),
            state="booked",
            created_by=write.actor.id,
        )
        for request in requests
        if request.id not in replayed_ids
    ]
    for group_class in group_classes:
        require_permission(is_staff_for_booking, write.actor, group_class)
        set_original_date(group_class)
    separate_shared_series_ids(write, group_classes)
    check_placement_ids(write, group_classes)
    check_category_ids(write, {group_class.category_id for group_class in group_classes})
    storable_classes = [row for row in group_classes if is_storable(write, row)]
    check_class_count(write, storable_classes)
    conflicts = list_row_conflicts(write, group_classes, is_staff=True)
    cancel_conflicting_rows(write, group_classes, conflicts)
    write.add_rows(*storable_classes)
    store_series(write, storable_classes, requests)
    return group_classes
