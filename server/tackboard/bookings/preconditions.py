"""The checks that precede the booking rules: state, start time, trainer and length."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from tackboard.booking_rules.entries import ScheduledRow, count_minutes
from tackboard.booking_rules.rules import RuleContext, has_started
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.booking_rules.schedule_rows import AssignmentRow
from tackboard.bookings.series_templates import has_template_horse
from tackboard.core.errors import ApiError
from tackboard.models import Booking, GroupClass, Horse, Series
from tackboard.permissions import (
    can_manage_profile,
    can_see_horse,
    is_staff,
    is_staff_for_booking,
    require_permission,
)
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import ProfileWrite

ScheduledRowT = TypeVar("ScheduledRowT", bound=ScheduledRow)


def require_booked(row: ScheduledRow) -> None:
    if row.state != "booked":
        raise ApiError("booking_cancelled", f"{type(row).__name__} {row.id} is cancelled")


def omit_cancelled_rows(rows: Sequence[ScheduledRowT]) -> Sequence[ScheduledRowT]:
    """Keep `rows` if all are cancelled, so that `require_booked` then rejects their edit."""
    return [row for row in rows if row.state == "booked"] or rows


def require_not_started(entries: Sequence[ScheduleEntry], context: RuleContext) -> None:
    for entry in entries:
        if has_started(entry, context):
            raise ApiError("booking_started", f"{entry.kind} {entry.id} started on {entry.date}")


def require_booking_permission(
    write: ProfileWrite, bookings: Sequence[Booking], assignments: Sequence[AssignmentRow]
) -> None:
    """Limit a trainer to their own schedule, and a client to their own name, horse and trainer."""
    if is_staff(write.actor):
        for booking in bookings:
            require_permission(is_staff_for_booking, write.actor, booking)
        return
    assigned_trainer_id = next(
        (row.trainer_profile_id for row in assignments if row.client_profile_id == write.actor.id),
        None,
    )
    for booking in bookings:
        require_permission(can_manage_profile, write.actor, booking.client_profile_id)
        allowed_trainer_ids = [assigned_trainer_id]
        if booking.horse_id is not None:
            horse = get_row(write, Horse, booking.horse_id)
            if not has_template_horse(write, booking):
                require_permission(can_see_horse, write.actor, horse)
            if booking.kind == "training":
                allowed_trainer_ids.append(horse.assigned_trainer_id)
        if booking.trainer_profile_id not in allowed_trainer_ids and not is_seat_permitted(
            write, booking, assigned_trainer_id
        ):
            raise ApiError(
                "forbidden",
                f"trainer {booking.trainer_profile_id} is not assigned to client {write.actor.id}",
                "trainer_not_assigned",
            )


def is_seat_permitted(
    write: ProfileWrite, booking: Booking, assigned_trainer_id: UUID | None
) -> bool:
    """Tell whether a client may ask for a seat in a class that another trainer teaches."""
    if booking.group_class_id is None:
        return False
    group_class = get_row(write, GroupClass, booking.group_class_id)
    # The booking rules refuse a seat in a `staffOnly` class, whoever teaches it.
    if group_class.audience != "trainerClients":
        return True
    # Under a substitute, the class stays open to the clients of its regular trainer.
    series = get_row(write, Series, group_class.series_id) if group_class.series_id else None
    return series is not None and series.trainer_profile_id == assigned_trainer_id


def require_slot_length(entry: ScheduleEntry, schedule: Schedule) -> None:
    """Limit a client's lesson to one slot; the rules report a trainer who has no hours."""
    if entry.kind != "lesson":
        return
    minute_count = count_minutes(entry)
    for hours in schedule.trainer_hours:
        if (
            hours.trainer_profile_id == entry.trainer_profile_id
            and minute_count != hours.slot_minutes
        ):
            raise ApiError(
                "forbidden",
                f"a client's lesson must last {hours.slot_minutes} minutes, got {minute_count}",
                "wrong_lesson_length",
            )
