"""The mutations of `POST /sync` that change horses."""

from typing import Literal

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


class DeleteHorseMutation(BaseMutation):
    type: Literal["deleteHorse"]
    payload: DeleteHorsePayload


class AssignHorseTrainerMutation(BaseMutation):
    type: Literal["assignHorseTrainer"]
    payload: AssignHorseTrainerPayload


class SaveHorseRestPeriodMutation(BaseMutation):
    type: Literal["saveHorseRestPeriod"]
    payload: SaveHorseRestPeriodPayload


class DeleteHorseRestPeriodMutation(BaseMutation):
    type: Literal["deleteHorseRestPeriod"]
    payload: DeleteHorseRestPeriodPayload


HorseMutation = (
    SaveHorseMutation
    | DeleteHorseMutation
    | AssignHorseTrainerMutation
    | SaveHorseRestPeriodMutation
    | DeleteHorseRestPeriodMutation
)
