"""The mutations of `POST /sync` that change the barn row."""

from typing import Literal

from tackboard.barns.schemas import SaveBarnPayload
from tackboard.barns.service import save_barn
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveBarnMutation(BaseMutation):
    type: Literal["saveBarn"]
    payload: SaveBarnPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        save_barn(write, self.payload)
