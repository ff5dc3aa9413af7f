"""The mutations of `POST /sync` that change horses."""

from typing import Literal

from tackboard.horses import schemas, service
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveHorseMutation(BaseMutation):
    type: Literal["saveHorse"]
    payload: schemas.SaveHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse(write, self.payload)


class DeleteHorseMutation(BaseMutation):
    type: Literal["deleteHorse"]
    payload: schemas.DeleteHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse(write, self.payload.horse_id)


class AssignHorseTrainerMutation(BaseMutation):
    type: Literal["assignHorseTrainer"]
    payload: schemas.AssignHorseTrainerPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.assign_horse_trainer(write, self.payload)


class SaveHorseRestPeriodMutation(BaseMutation):
    type: Literal["saveHorseRestPeriod"]
    payload: schemas.SaveHorseRestPeriodPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_rest_period(write, self.payload)


class DeleteHorseRestPeriodMutation(BaseMutation):
    type: Literal["deleteHorseRestPeriod"]
    payload: schemas.DeleteHorseRestPeriodPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse_rest_period(write, self.payload.horse_rest_period_id)


HorseMutation = (
    SaveHorseMutation
    | DeleteHorseMutation
    | AssignHorseTrainerMutation
    | SaveHorseRestPeriodMutation
    | DeleteHorseRestPeriodMutation
)
