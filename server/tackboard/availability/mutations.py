"""The mutations of `POST /sync` that change availability."""

from typing import Literal

from tackboard.availability import service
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
from tackboard.barns.writes import ProfileWrite
from tackboard.sync.base_mutation import BaseMutation


class SaveBarnHoursMutation(BaseMutation):
    type: Literal["saveBarnHours"]
    payload: SaveBarnHoursPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_barn_hours(write, self.payload)


class SaveTrainerDefaultsMutation(BaseMutation):
    type: Literal["saveTrainerDefaults"]
    payload: SaveTrainerDefaultsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_trainer_defaults(write, self.payload)


class SaveTrainerHoursMutation(BaseMutation):
    type: Literal["saveTrainerHours"]
    payload: SaveTrainerHoursPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_trainer_hours(write, self.payload)


class SaveHoursExceptionMutation(BaseMutation):
    type: Literal["saveHoursException"]
    payload: SaveHoursExceptionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_hours_exception(write, self.payload)


class DeleteHoursExceptionMutation(BaseMutation):
    type: Literal["deleteHoursException"]
    payload: DeleteHoursExceptionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_hours_exception(write, self.payload)


class SaveHorseLimitMutation(BaseMutation):
    type: Literal["saveHorseLimit"]
    payload: SaveHorseLimitPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_limit(write, self.payload)


class SaveHorseLimitOverrideMutation(BaseMutation):
    type: Literal["saveHorseLimitOverride"]
    payload: SaveHorseLimitOverridePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_limit_override(write, self.payload)


class DeleteHorseLimitOverrideMutation(BaseMutation):
    type: Literal["deleteHorseLimitOverride"]
    payload: DeleteHorseLimitOverridePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse_limit_override(write, self.payload)


class SaveVenueMutation(BaseMutation):
    type: Literal["saveVenue"]
    payload: SaveVenuePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_venue(write, self.payload)


class DeleteVenueMutation(BaseMutation):
    type: Literal["deleteVenue"]
    payload: DeleteVenuePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_venue(write, self.payload)


class SaveVenueBlockMutation(BaseMutation):
    type: Literal["saveVenueBlock"]
    payload: SaveVenueBlockPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_venue_block(write, self.payload)


class DeleteVenueBlockMutation(BaseMutation):
    type: Literal["deleteVenueBlock"]
    payload: DeleteVenueBlockPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_venue_block(write, self.payload)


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
