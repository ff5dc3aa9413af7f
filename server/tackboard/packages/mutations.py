"""The mutations of `POST /sync` that change what covers a client's bookings."""

from typing import Literal

from tackboard.models import Package, Tuition
from tackboard.packages import schemas, service
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SavePackageMutation(BaseMutation):
    type: Literal["savePackage"]
    payload: schemas.SavePackagePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_prepayment(write, Package, self.payload)


class DeletePackageMutation(BaseMutation):
    type: Literal["deletePackage"]
    payload: schemas.DeletePackagePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_prepayment(write, Package, self.payload.package_id)


class SaveTuitionMutation(BaseMutation):
    type: Literal["saveTuition"]
    payload: schemas.SaveTuitionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_prepayment(write, Tuition, self.payload)


class DeleteTuitionMutation(BaseMutation):
    type: Literal["deleteTuition"]
    payload: schemas.DeleteTuitionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_prepayment(write, Tuition, self.payload.tuition_id)


class WaiveBookingMutation(BaseMutation):
    type: Literal["waiveBooking"]
    payload: schemas.WaiveBookingPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.waive_booking(write, self.payload)


PackageMutation = (
    SavePackageMutation
    | DeletePackageMutation
    | SaveTuitionMutation
    | DeleteTuitionMutation
    | WaiveBookingMutation
)
