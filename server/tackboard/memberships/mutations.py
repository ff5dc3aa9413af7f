"""The mutations of `POST /sync` that change memberships."""

from typing import Literal

from tackboard.barns.writes import ProfileWrite
from tackboard.memberships.assignments import assign_client_trainer
from tackboard.memberships.profiles import save_profile
from tackboard.memberships.schemas import AssignClientTrainerPayload, SaveProfilePayload
from tackboard.sync.base_mutation import BaseMutation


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


MembershipMutation = SaveProfileMutation | AssignClientTrainerMutation
