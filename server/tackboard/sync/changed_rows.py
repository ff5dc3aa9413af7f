"""Loading the rows that changed after a pull's revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from tackboard import models
from tackboard.booking_rules.rules import MAX_STAFF_DAYS_BACK
from tackboard.core.schemas import ResponseModel
from tackboard.models.base import BarnRow, DeletableBarnRow, is_tombstone
from tackboard.sync.schemas import PullResponse
from tackboard.sync.tables import LAST_DATE_COLUMNS, list_changed_models
from tackboard.sync.visibility import Viewer, can_see_row

# As far back as staff can book. The extra day covers every barn's offset from UTC.
SNAPSHOT_LOOKBACK = timedelta(days=MAX_STAFF_DAYS_BACK + 1)

CHANGED_ROWS_QUERIES: dict[type[BarnRow], Select[BarnRow]] = {
    model: select(model).where(
        model.barn_id == bindparam("barn_id"), model.revision > bindparam("since")
    )
    for model in models.SYNCED_MODELS
}
CHANGED_ROWS_QUERIES[models.Notification] = CHANGED_ROWS_QUERIES[models.Notification].where(
    models.Notification.profile_id == bindparam("profile_id")
)

RecordT = TypeVar("RecordT", bound=ResponseModel)
SyncedRowT = TypeVar("SyncedRowT", bound=models.SyncedRow)


@dataclass(frozen=True)
class Pull:
    """A response under construction, with the rows after revision `since`."""

    viewer: Viewer
    since: int
    response: PullResponse

    @cached_property
    def changed_models(self) -> list[type[BarnRow]]:
        return list_changed_models(self.viewer.session, self.viewer.barn.id, self.since)


def list_changed_rows(
    pull: Pull, model: type[SyncedRowT], *conditions: ColumnElement[bool]
) -> Sequence[SyncedRowT]:
    if model not in pull.changed_models:
        return []
    if pull.response.is_snapshot:
        conditions = (*conditions, *list_snapshot_conditions(pull, model))
    query = CHANGED_ROWS_QUERIES[model]
    viewer = pull.viewer
    parameters = {"barn_id": viewer.barn.id, "since": pull.since, "profile_id": viewer.profile.id}
    rows = viewer.session.scalars(query.where(*conditions) if conditions else query, parameters)
    return [row for row in rows if isinstance(row, model)]


def list_snapshot_conditions(pull: Pull, model: type[BarnRow]) -> list[ColumnElement[bool]]:
    conditions = []
    # Past bookings show the name of a deleted venue.
    if issubclass(model, DeletableBarnRow) and model is not models.Venue:
        conditions.append(~model.is_deleted)
    if model in LAST_DATE_COLUMNS:
        first_date = pull.response.server_time.date() - SNAPSHOT_LOOKBACK
        conditions.append(LAST_DATE_COLUMNS[model] >= first_date)
    return conditions


def collect_records(
    pull: Pull,
    model: type[SyncedRowT],
    schema: type[RecordT],
    *conditions: ColumnElement[bool],
) -> list[RecordT]:
    """Return the changed rows that the viewer may see, and report the others as removed."""
    records = []
    for row in list_changed_rows(pull, model, *conditions):
        if not is_tombstone(row) and can_see_row(pull.viewer, row):
            records.append(schema.model_validate(row))
        else:
            add_removed_id(pull, row.id)
    return records


def add_removed_id(pull: Pull, row_id: UUID) -> None:
    # A snapshot replaces the phone's copy, so it has nothing to remove.
    if not pull.response.is_snapshot:
        pull.response.removed_ids.append(row_id)
