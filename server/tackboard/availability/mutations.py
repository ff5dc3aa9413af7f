"""The mutations of `POST /sync` that change availability."""

from typing import Literal

from tackboard.availability.schemas import (
    DeleteHorseLimitOverridePayload,
    DeleteHoursExceptionPayload,
    DeleteVenueBlockPayload,
    DeleteVenuePayload,
    SaveBarnHoursPayload,
    SaveHorseLimitOverridePayload,
    SaveHorseLimitPayload,
    SaveHoursExceptionPayload,
    SaveTrainerDefaultsPayload,
    SaveTrainerHoursPayload,
    SaveVenueBlockPayload,
    SaveVenuePayload,
)
from tackboard.sync.base_mutation import BaseMutation


class SaveBarnHoursMutation(BaseMutation):
    type: Literal["saveBarnHours"]
    payload: SaveBarnHoursPayload


class SaveTrainerDefaultsMutation(BaseMutation):
    type: Literal["saveTrainerDefaults"]
    payload: SaveTrainerDefaultsPayload


class SaveTrainerHoursMutation(BaseMutation):
    type: Literal["saveTrainerHours"]
    payload: SaveTrainerHoursPayload


class SaveHoursExceptionMutation(BaseMutation):
    type: Literal["saveHoursException"]
    payload: SaveHoursExceptionPayload


class DeleteHoursExceptionMutation(BaseMutation):
    type: Literal["deleteHoursException"]
    payload: DeleteHoursExceptionPayload


class SaveHorseLimitMutation(BaseMutation):
    type: Literal["saveHorseLimit"]
    payload: SaveHorseLimitPayload


class SaveHorseLimitOverrideMutation(BaseMutation):
    type: Literal["saveHorseLimitOverride"]
    payload: SaveHorseLimitOverridePayload


class DeleteHorseLimitOverrideMutation(BaseMutation):
    type: Literal["deleteHorseLimitOverride"]
    payload: DeleteHorseLimitOverridePayload


class SaveVenueMutation(BaseMutation):
    type: Literal["saveVenue"]
    payload: SaveVenuePayload


class DeleteVenueMutation(BaseMutation):
    type: Literal["deleteVenue"]
    payload: DeleteVenuePayload


class SaveVenueBlockMutation(BaseMutation):
    type: Literal["saveVenueBlock"]
    payload: SaveVenueBlockPayload


class DeleteVenueBlockMutation(BaseMutation):
    type: Literal["deleteVenueBlock"]
    payload: DeleteVenueBlockPayload


AvailabilityMutation = (
    SaveBarnHoursMutation
    | SaveTrainerDefaultsMutation
    | SaveTrainerHoursMutation
    | SaveHoursExceptionMutation
    | DeleteHoursExceptionMutation
    | SaveHorseLimitMutation
    | SaveHorseLimitOverrideMutation
    | DeleteHorseLimitOverrideMutation
    | SaveVenueMutation
    | DeleteVenueMutation
    | SaveVenueBlockMutation
    | DeleteVenueBlockMutation
)
