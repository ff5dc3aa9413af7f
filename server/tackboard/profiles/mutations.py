"""The mutations of `POST /sync` that change profiles and assignments."""

from typing import Literal

from tackboard.profiles.assignments import assign_client_trainer
from tackboard.profiles.schemas import AssignClientTrainerPayload, SaveProfilePayload
from tackboard.profiles.service import save_profile
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveProfileMutation(BaseMutation):
    type: Literal["saveProfile"]
    payload: SaveProfilePayload

    def apply_payload(self, write: ProfileWrite) -> None:
        save_profile(write, self.payload)


class AssignClientTrainerMutation(BaseMutation):
    type: Literal["assignClientTrainer"]
    payload: AssignClientTrainerPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        assign_client_trainer(write, self.payload)


ProfileMutation = SaveProfileMutation | AssignClientTrainerMutation
