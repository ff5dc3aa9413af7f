"""The mutation of `POST /sync` that changes contact details."""

from typing import Literal

from tackboard.contacts.schemas import SaveContactDetailsPayload
from tackboard.contacts.service import save_contact_details
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class SaveContactDetailsMutation(BaseMutation):
    type: Literal["saveContactDetails"]
    payload: SaveContactDetailsPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        save_contact_details(write, self.payload)
