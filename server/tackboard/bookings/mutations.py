"""The mutations of `POST /sync` that change bookings."""

from typing import Literal

from tackboard.barns.writes import ProfileWrite
from tackboard.bookings.cancellation import cancel_bookings
from tackboard.bookings.conflicts import BookingConflict
from tackboard.bookings.creation import create_queued_bookings
from tackboard.bookings.edits import assign_booking_horse, set_attendance, update_booking_note
from tackboard.bookings.moves import move_bookings
from tackboard.bookings.schemas import (
    AssignBookingHorsePayload,
    CancelBookingsPayload,
    CreateBookingsPayload,
    MoveBookingsPayload,
    SetAttendancePayload,
    UpdateBookingNotePayload,
)
from tackboard.sync.base_mutation import BaseMutation


class CreateBookingsMutation(BaseMutation):
    type: Literal["createBookings"]
    payload: CreateBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> list[BookingConflict]:
        return create_queued_bookings(write, self.payload.bookings)


class MoveBookingsMutation(BaseMutation):
    type: Literal["moveBookings"]
    payload: MoveBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        move_bookings(write, self.payload.moves)


class CancelBookingsMutation(BaseMutation):
    type: Literal["cancelBookings"]
    payload: CancelBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        cancel_bookings(write, self.payload)


class UpdateBookingNoteMutation(BaseMutation):
    type: Literal["updateBookingNote"]
    payload: UpdateBookingNotePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        update_booking_note(write, self.payload)


class AssignBookingHorseMutation(BaseMutation):
    type: Literal["assignBookingHorse"]
    payload: AssignBookingHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        assign_booking_horse(write, self.payload)


class SetAttendanceMutation(BaseMutation):
    type: Literal["setAttendance"]
    payload: SetAttendancePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        set_attendance(write, self.payload)


BookingMutation = (
    CreateBookingsMutation
    | MoveBookingsMutation
    | CancelBookingsMutation
    | UpdateBookingNoteMutation
    | AssignBookingHorseMutation
    | SetAttendanceMutation
)
