"""The mutations of `POST /sync` that change horses."""

from typing import Literal

from tackboard.barns.writes import ProfileWrite
from tackboard.horses import service
from tackboard.horses.schemas import (
    AssignHorseTrainerPayload,
    DeleteHorsePayload,
    DeleteHorseRestPeriodPayload,
    SaveHorsePayload,
    SaveHorseRestPeriodPayload,
)
from tackboard.sync.base_mutation import BaseMutation


class SaveHorseMutation(BaseMutation):
    type: Literal["saveHorse"]
    payload: SaveHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse(write, self.payload)


class DeleteHorseMutation(BaseMutation):
    type: Literal["deleteHorse"]
    payload: DeleteHorsePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse(write, self.payload)


class AssignHorseTrainerMutation(BaseMutation):
    type: Literal["assignHorseTrainer"]
    payload: AssignHorseTrainerPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.assign_horse_trainer(write, self.payload)


class SaveHorseRestPeriodMutation(BaseMutation):
    type: Literal["saveHorseRestPeriod"]
    payload: SaveHorseRestPeriodPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_rest_period(write, self.payload)


class DeleteHorseRestPeriodMutation(BaseMutation):
    type: Literal["deleteHorseRestPeriod"]
    payload: DeleteHorseRestPeriodPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse_rest_period(write, self.payload)


HorseMutation = (
    SaveHorseMutation
    | DeleteHorseMutation
    | AssignHorseTrainerMutation
    | SaveHorseRestPeriodMutation
    | DeleteHorseRestPeriodMutation
)
