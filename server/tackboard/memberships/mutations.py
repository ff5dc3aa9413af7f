"""The mutations of `POST /sync` that change memberships."""

from typing import Literal

from tackboard.memberships.schemas import AssignClientTrainerPayload, SaveProfilePayload
from tackboard.sync.base_mutation import BaseMutation


class SaveProfileMutation(BaseMutation):
    type: Literal["saveProfile"]
    payload: SaveProfilePayload


class AssignClientTrainerMutation(BaseMutation):
    type: Literal["assignClientTrainer"]
    payload: AssignClientTrainerPayload


MembershipMutation = SaveProfileMutation | AssignClientTrainerMutation
