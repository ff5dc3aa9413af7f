"""Checks of who may make or change a booking, and when."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from tackboard.barns.access import require_barn_or_self
from tackboard.barns.rows import get_row
from tackboard.barns.writes import ProfileWrite
from tackboard.bookings.entries import ScheduledRow, count_minutes
from tackboard.bookings.models import Booking
from tackboard.bookings.rules import RuleContext, has_started
from tackboard.bookings.schedule import Schedule, ScheduleEntry
from tackboard.errors import ApiError
from tackboard.horses.models import Horse
from tackboard.memberships.models import Assignment, Profile
from tackboard.sync.visibility import can_see_booking

TRAINER_ID_QUERY = select(Assignment.trainer_profile_id).where(
    Assignment.client_profile_id == bindparam("client_id"), ~Assignment.is_deleted
)


def require_participant(actor: Profile, booking: Booking) -> None:
    if not can_see_booking(actor, booking):
        raise ApiError(
            "forbidden", f"profile {actor.id} is not the trainer or client of booking {booking.id}"
        )


def is_staff_for_booking(actor: Profile, booking: Booking) -> bool:
    """A trainer whose horse another trainer trains is only that booking's client."""
    return actor.role == "barn" or actor.id == booking.trainer_profile_id


def require_booked(row: ScheduledRow) -> None:
    if row.state != "booked":
        raise ApiError("booking_cancelled", f"{type(row).__name__} {row.id} is cancelled")


def require_not_started(entries: Sequence[ScheduleEntry], context: RuleContext) -> None:
    for entry in entries:
        if has_started(entry, context):
            raise ApiError("booking_started", f"{entry.kind} {entry.id} started on {entry.date}")


def require_booking_permission(write: ProfileWrite, bookings: Sequence[Booking]) -> None:
    """Limit a trainer to their own schedule, and a client to their own name, horse and trainer."""
    if write.actor.role != "client":
        for booking in bookings:
            require_barn_or_self(write.actor, booking.trainer_profile_id)
        return
    assigned_trainer_id = write.session.scalar(TRAINER_ID_QUERY, {"client_id": write.actor.id})
    for booking in bookings:
        require_barn_or_self(write.actor, booking.client_profile_id)
        allowed_trainer_ids = [assigned_trainer_id]
        if booking.horse_id is not None:
            horse = get_row(write, Horse, booking.horse_id)
            require_barn_or_self(write.actor, horse.owner_profile_id)
            if booking.kind == "training":
                allowed_trainer_ids.append(horse.assigned_trainer_id)
        if booking.trainer_profile_id not in allowed_trainer_ids:
            raise ApiError(
                "forbidden",
                f"trainer {booking.trainer_profile_id} is not assigned to client {write.actor.id}",
            )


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
            )
