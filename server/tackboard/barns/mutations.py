"""The mutations of `POST /sync` that change the barn row."""

from typing import Literal

from tackboard.barns.schemas import BarnListing
from tackboard.sync.base_mutation import BaseMutation


class SaveBarnMutation(BaseMutation):
    type: Literal["saveBarn"]
    payload: BarnListing
