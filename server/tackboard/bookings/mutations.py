"""The mutations of `POST /sync` that change bookings."""

from typing import Literal

from tackboard.bookings import schemas
from tackboard.bookings.cancellation import cancel_bookings
from tackboard.bookings.creation import create_queued_bookings
from tackboard.bookings.edits import (
    assign_booking_horse,
    set_attendance,
    set_training_outcome,
    update_booking_note,
)
from tackboard.bookings.moves import move_bookings
from tackboard.bookings.problems import keep_schedule_problems
from tackboard.core.conflicts import BookingConflict
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class CreateBookingsMutation(BaseMutation):
    type: Literal["createBookings"]
    payload: schemas.CreateBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> list[BookingConflict]:
        return create_queued_bookings(write, self.payload.bookings)


class MoveBookingsMutation(BaseMutation):
    type: Literal["moveBookings"]
    payload: schemas.MoveBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        move_bookings(write, self.payload.moves)


class CancelBookingsMutation(BaseMutation):
    type: Literal["cancelBookings"]
    payload: schemas.CancelBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        cancel_bookings(write, self.payload)


class KeepScheduleProblemsMutation(BaseMutation):
    type: Literal["keepScheduleProblems"]
    payload: schemas.KeepScheduleProblemsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        keep_schedule_problems(write, self.payload)


class UpdateBookingNoteMutation(BaseMutation):
    type: Literal["updateBookingNote"]
    payload: schemas.UpdateBookingNotePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        update_booking_note(write, self.payload)


class AssignBookingHorseMutation(BaseMutation):
    type: Literal["assignBookingHorse"]
    payload: schemas.AssignBookingHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        assign_booking_horse(write, self.payload)


class SetAttendanceMutation(BaseMutation):
    type: Literal["setAttendance"]
    payload: schemas.SetAttendancePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        set_attendance(write, self.payload)


class SetTrainingOutcomeMutation(BaseMutation):
    type: Literal["setTrainingOutcome"]
    payload: schemas.SetTrainingOutcomePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        set_training_outcome(write, self.payload)


BookingMutation = (
    CreateBookingsMutation
    | MoveBookingsMutation
    | CancelBookingsMutation
    | KeepScheduleProblemsMutation
    | UpdateBookingNoteMutation
    | AssignBookingHorseMutation
    | SetAttendanceMutation
    | SetTrainingOutcomeMutation
)
