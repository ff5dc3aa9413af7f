"""Changing a booking's note, horse or attendance."""

from tackboard.barns.access import require_barn_or_self
from tackboard.barns.rows import advance_updated_at, get_row
from tackboard.barns.writes import ProfileWrite
from tackboard.bookings.batch_check import list_horse_conflicts, require_no_conflicts
from tackboard.bookings.entries import build_entry
from tackboard.bookings.lookups import get_rows
from tackboard.bookings.models import Booking
from tackboard.bookings.permissions import require_booked, require_not_started, require_participant
from tackboard.bookings.schedule_loader import load_rule_context
from tackboard.bookings.schemas import (
    AssignBookingHorsePayload,
    SetAttendancePayload,
    UpdateBookingNotePayload,
)
from tackboard.errors import ApiError
from tackboard.horses.models import Horse


def update_booking_note(write: ProfileWrite, payload: UpdateBookingNotePayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_participant(write.actor, booking)
    advance_updated_at(write, booking)
    booking.note = payload.note


def set_attendance(write: ProfileWrite, payload: SetAttendancePayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_barn_or_self(write.actor, booking.trainer_profile_id)
    require_booked(booking)
    advance_updated_at(write, booking)
    booking.attendance = payload.attendance


def assign_booking_horse(write: ProfileWrite, payload: AssignBookingHorsePayload) -> None:
    """Give every lesson the horse, or none of them; only the horse rules are checked."""
    is_staff = write.actor.role != "client"
    horse = get_row(write, Horse, payload.horse_id) if payload.horse_id else None
    if horse and not is_staff:
        require_barn_or_self(write.actor, horse.owner_profile_id)

    bookings = get_rows(write, Booking, payload.booking_ids)
    for booking in bookings:
        require_participant(write.actor, booking)
        require_booked(booking)
        if booking.kind == "training":
            raise ApiError("invalid_state", f"the horse of training day {booking.id} is fixed")
        advance_updated_at(write, booking)
        booking.horse_id = payload.horse_id
        booking.horse_name = horse.name if horse else None

    entries = [build_entry(booking) for booking in bookings]
    context = load_rule_context(write, entries, is_staff=is_staff)
    if not is_staff:
        require_not_started(entries, context)
    require_no_conflicts(list_horse_conflicts(entries, context.schedule))
