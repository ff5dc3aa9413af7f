"""Loading the rows that changed after a pull's revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tackboard import models
from tackboard.booking_rules.rules import MAX_STAFF_DAYS_BACK
from tackboard.core.schemas import ResponseModel
from tackboard.models.base import BarnRow, DeletableBarnRow, is_tombstone
from tackboard.sync.schemas import PullResponse
from tackboard.sync.tables import LAST_DATE_COLUMNS, Changes, load_changes
from tackboard.sync.visibility import Viewer, can_see_row

# As far back as staff can book. The extra day covers every barn's offset from UTC.
SNAPSHOT_LOOKBACK = timedelta(days=MAX_STAFF_DAYS_BACK + 1)

RecordT = TypeVar("RecordT", bound=ResponseModel)
SyncedRowT = TypeVar("SyncedRowT", bound=models.SyncedRow)


@dataclass(frozen=True)
class Pull:
    """A response under construction, with the rows after revision `since`."""

    viewer: Viewer
    since: int
    response: PullResponse

    @cached_property
    def changes(self) -> Changes:
        viewer = self.viewer
        # A snapshot selects its bookings and notifications by date instead.
        last_revision = 0 if self.response.is_snapshot else viewer.barn.revision
        return load_changes(viewer.session, viewer.profile, self.since, last_revision)


def list_changed_rows(
    pull: Pull, model: type[SyncedRowT], *conditions: ColumnElement[bool]
) -> Sequence[SyncedRowT]:
    if not pull.changes.has_changed_rows(model):
        return []
    if pull.response.is_snapshot:
        conditions = (*conditions, *list_snapshot_conditions(pull, model))
    return pull.viewer.session.scalars(
        select(model).where(
            model.barn_id == pull.viewer.barn.id, model.revision > pull.since, *conditions
        )
    ).all()


def list_snapshot_conditions(pull: Pull, model: type[BarnRow]) -> list[ColumnElement[bool]]:
    conditions = []
    # Past bookings show the name of a deleted venue.
    if issubclass(model, DeletableBarnRow) and model is not models.Venue:
        conditions.append(~model.is_deleted)
    # No limit bounds the closed requests of a listed barn.
    if model is models.Profile:
        conditions.append(models.Profile.state != "rejected")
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
