"""The mutations of `POST /sync` that change events and their sign-ups."""

from typing import Literal

from tackboard.events import schemas, service
from tackboard.events.sign_ups import save_event_sign_up
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveBarnEventMutation(BaseMutation):
    type: Literal["saveBarnEvent"]
    payload: schemas.SaveBarnEventPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.save_barn_event(write, self.payload)


class DeleteBarnEventMutation(BaseMutation):
    type: Literal["deleteBarnEvent"]
    payload: schemas.DeleteBarnEventPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        service.delete_barn_event(write, self.payload.barn_event_id)


class SaveEventSignUpMutation(BaseMutation):
    type: Literal["saveEventSignUp"]
    payload: schemas.SaveEventSignUpPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        save_event_sign_up(write, self.payload)


EventMutation = SaveBarnEventMutation | DeleteBarnEventMutation | SaveEventSignUpMutation
