"""Changing a booking's note, horse, attendance or training outcome."""

from pydantic import MISSING

from tackboard.booking_rules.batch_check import list_horse_conflicts, require_no_conflicts
from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.booking_horses import set_booking_horse
from tackboard.bookings.preconditions import (
    omit_cancelled_rows,
    require_booked,
    require_not_started,
)
from tackboard.bookings.schemas import (
    AssignBookingHorsePayload,
    SetAttendancePayload,
    SetTrainingOutcomePayload,
    UpdateBookingNotePayload,
)
from tackboard.core.errors import ApiError
from tackboard.models import Booking, Horse
from tackboard.permissions import (
    can_see_booking,
    can_see_horse,
    is_staff,
    is_staff_for_booking,
    require_permission,
)
from tackboard.transactions.edits import dump_edited_fields, edit_row
from tackboard.transactions.rows import get_row, get_rows
from tackboard.transactions.writes import ProfileWrite


def update_booking_note(write: ProfileWrite, payload: UpdateBookingNotePayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_permission(can_see_booking, write.actor, booking)
    if payload.trainer_note is not MISSING:
        require_permission(is_staff_for_booking, write.actor, booking)
    changes = edit_row(write, booking, dump_edited_fields(payload))
    if "note" in changes:
        booking.note_author_id = write.actor.id if booking.note else None
    if "trainer_note" in changes:
        booking.trainer_note_author_id = write.actor.id if booking.trainer_note else None


def set_attendance(write: ProfileWrite, payload: SetAttendancePayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_permission(is_staff_for_booking, write.actor, booking)
    require_booked(booking)
    edit_row(write, booking, {"attendance": payload.attendance})


def set_training_outcome(write: ProfileWrite, payload: SetTrainingOutcomePayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_permission(is_staff_for_booking, write.actor, booking)
    require_booked(booking)
    if booking.kind != "training":
        raise ApiError("invalid_state", f"booking {booking.id} is not a training day")
    # Another phone may have postponed the day while this mutation was queued.
    if booking.date > write.barn_time.date:
        raise ApiError("invalid_state", f"training day {booking.id} is not until {booking.date}")
    edit_row(write, booking, {"training_outcome": payload.training_outcome})


def assign_booking_horse(write: ProfileWrite, payload: AssignBookingHorsePayload) -> None:
    """One broken rule rejects every lesson's horse; only the horse rules are checked."""
    horse = get_row(write, Horse, payload.horse_id) if payload.horse_id else None
    if horse:
        require_permission(can_see_horse, write.actor, horse)

    entries = []
    for booking in omit_cancelled_rows(get_rows(write, Booking, payload.booking_ids)):
        require_permission(can_see_booking, write.actor, booking)
        require_booked(booking)
        if booking.kind == "training":
            raise ApiError("invalid_state", f"the horse of training day {booking.id} is fixed")
        if edit_row(write, booking, {"horse_id": payload.horse_id}):
            set_booking_horse(booking, horse)
            entries.append(build_entry(booking))

    context = load_rule_context(write, entries, is_staff=is_staff(write.actor))
    if not context.is_staff:
        require_not_started(entries, context)
    require_no_conflicts(list_horse_conflicts(entries, context.schedule))
