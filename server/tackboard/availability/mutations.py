"""The mutations of `POST /sync` that change availability."""

from typing import Literal

from tackboard.availability import schemas, service
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveBarnHoursMutation(BaseMutation):
    type: Literal["saveBarnHours"]
    payload: schemas.SaveBarnHoursPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_barn_hours(write, self.payload)


class SaveBookingPolicyMutation(BaseMutation):
    type: Literal["saveBookingPolicy"]
    payload: schemas.SaveBookingPolicyPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_booking_policy(write, self.payload)


class SaveTrainerDefaultsMutation(BaseMutation):
    type: Literal["saveTrainerDefaults"]
    payload: schemas.SaveTrainerDefaultsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_trainer_defaults(write, self.payload)


class SaveTrainerHoursMutation(BaseMutation):
    type: Literal["saveTrainerHours"]
    payload: schemas.SaveTrainerHoursPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_trainer_hours(write, self.payload)


class SaveHoursExceptionMutation(BaseMutation):
    type: Literal["saveHoursException"]
    payload: schemas.SaveHoursExceptionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_hours_exception(write, self.payload)


class DeleteHoursExceptionMutation(BaseMutation):
    type: Literal["deleteHoursException"]
    payload: schemas.DeleteHoursExceptionPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_hours_exception(write, self.payload.hours_exception_id)


class SaveHorseLimitMutation(BaseMutation):
    type: Literal["saveHorseLimit"]
    payload: schemas.SaveHorseLimitPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_limit(write, self.payload)


class SaveHorseLimitOverrideMutation(BaseMutation):
    type: Literal["saveHorseLimitOverride"]
    payload: schemas.SaveHorseLimitOverridePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_horse_limit_override(write, self.payload)


class DeleteHorseLimitOverrideMutation(BaseMutation):
    type: Literal["deleteHorseLimitOverride"]
    payload: schemas.DeleteHorseLimitOverridePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_horse_limit_override(write, self.payload.horse_limit_override_id)


class SaveVenueMutation(BaseMutation):
    type: Literal["saveVenue"]
    payload: schemas.SaveVenuePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_venue(write, self.payload)


class DeleteVenueMutation(BaseMutation):
    type: Literal["deleteVenue"]
    payload: schemas.DeleteVenuePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_venue(write, self.payload.venue_id)


class SaveVenueBlockMutation(BaseMutation):
    type: Literal["saveVenueBlock"]
    payload: schemas.SaveVenueBlockPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_venue_block(write, self.payload)


class DeleteVenueBlockMutation(BaseMutation):
    type: Literal["deleteVenueBlock"]
    payload: schemas.DeleteVenueBlockPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_venue_block(write, self.payload.venue_block_id)


AvailabilityMutation = (
    SaveBarnHoursMutation
    | SaveBookingPolicyMutation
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
