"""The mutations of `POST /sync` that change group classes."""

from typing import Literal

from tackboard.core.conflicts import BookingConflict
from tackboard.group_classes import schemas
from tackboard.group_classes.creation import create_group_classes
from tackboard.group_classes.reassignment import reassign_bookings
from tackboard.group_classes.updates import update_group_classes
from tackboard.group_classes.waitlist import join_waitlist, leave_waitlist
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class CreateGroupClassesMutation(BaseMutation):
    type: Literal["createGroupClasses"]
    payload: schemas.CreateGroupClassesPayload

    def apply_payload(self, write: ProfileWrite) -> list[BookingConflict]:
        return create_group_classes(write, self.payload)


class UpdateGroupClassesMutation(BaseMutation):
    type: Literal["updateGroupClasses"]
    payload: schemas.UpdateGroupClassesPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        update_group_classes(write, self.payload.group_classes)


class ReassignBookingsMutation(BaseMutation):
    type: Literal["reassignBookings"]
    payload: schemas.ReassignBookingsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        reassign_bookings(write, self.payload)


class JoinWaitlistMutation(BaseMutation):
    type: Literal["joinWaitlist"]
    payload: schemas.JoinWaitlistPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        join_waitlist(write, self.payload)


class LeaveWaitlistMutation(BaseMutation):
    type: Literal["leaveWaitlist"]
    payload: schemas.LeaveWaitlistPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        leave_waitlist(write, self.payload.waitlist_entry_id)


GroupClassMutation = (
    CreateGroupClassesMutation
    | UpdateGroupClassesMutation
    | ReassignBookingsMutation
    | JoinWaitlistMutation
    | LeaveWaitlistMutation
)
