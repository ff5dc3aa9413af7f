"""The mutations of `POST /sync` that change levels."""

from typing import Literal

from tackboard.levels import schemas, service
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveLevelMutation(BaseMutation):
    type: Literal["saveLevel"]
    payload: schemas.SaveLevelPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_level(write, self.payload)


class DeleteLevelMutation(BaseMutation):
    type: Literal["deleteLevel"]
    payload: schemas.DeleteLevelPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_level(write, self.payload.level_id)


class AssignRiderLevelMutation(BaseMutation):
    type: Literal["assignRiderLevel"]
    payload: schemas.AssignRiderLevelPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.assign_rider_level(write, self.payload)


LevelMutation = SaveLevelMutation | DeleteLevelMutation | AssignRiderLevelMutation
