"""The mutation of `POST /sync` that changes a series."""

from typing import Literal

from tackboard.series.schemas import UpdateSeriesPayload
from tackboard.series.updates import update_series
from tackboard.transactions.base_mutation import BaseMutation
from tackboard.transactions.writes import ProfileWrite


class UpdateSeriesMutation(BaseMutation):
    type: Literal["updateSeries"]
    payload: UpdateSeriesPayload

    def apply_payload(self, write: ProfileWrite) -> None:
        update_series(write, self.payload)
