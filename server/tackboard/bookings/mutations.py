"""The mutations of `POST /sync` that change bookings."""

from typing import Literal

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


class MoveBookingsMutation(BaseMutation):
    type: Literal["moveBookings"]
    payload: MoveBookingsPayload


class CancelBookingsMutation(BaseMutation):
    type: Literal["cancelBookings"]
    payload: CancelBookingsPayload


class UpdateBookingNoteMutation(BaseMutation):
    type: Literal["updateBookingNote"]
    payload: UpdateBookingNotePayload


class AssignBookingHorseMutation(BaseMutation):
    type: Literal["assignBookingHorse"]
    payload: AssignBookingHorsePayload


class SetAttendanceMutation(BaseMutation):
    type: Literal["setAttendance"]
    payload: SetAttendancePayload


BookingMutation = (
    CreateBookingsMutation
    | MoveBookingsMutation
    | CancelBookingsMutation
    | UpdateBookingNoteMutation
    | AssignBookingHorseMutation
    | SetAttendanceMutation
)
