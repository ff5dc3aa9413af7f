"""Loading and changing the rows of the locked barn; another barn's id never matches."""

from collections.abc import Callable, Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from tackboard.core.errors import ApiError, NotFoundError
from tackboard.models import Profile
from tackboard.models.base import BarnRow, DeletableBarnRow, is_tombstone
from tackboard.transactions.writes import BarnWrite

RowT = TypeVar("RowT", bound=BarnRow)


def get_row(write: BarnWrite, model: type[RowT], row_id: UUID) -> RowT:
    """Return the barn's row, deleted or not, or raise `NotFoundError`."""
    row = write.session.get(model, row_id)
    if row is None or row.barn_id != write.barn.id:
        raise NotFoundError(model, row_id)
    write.transaction.loaded_rows.add(row)
    return row


def get_rows(write: BarnWrite, model: type[RowT], row_ids: Collection[UUID]) -> list[RowT]:
    """Return one row for each distinct id, in order, or raise `NotFoundError`."""
    rows_by_id = {row.id: row for row in list_rows(write, model, model.id.in_(row_ids))}
    for row_id in row_ids:
        if row_id not in rows_by_id:
            raise NotFoundError(model, row_id)
    return [rows_by_id[row_id] for row_id in dict.fromkeys(row_ids)]


def get_undeleted_row(write: BarnWrite, model: type[RowT], row_id: UUID) -> RowT:
    row = get_row(write, model, row_id)
    if is_tombstone(row):
        raise NotFoundError(model, row_id)
    return row


def find_row(write: BarnWrite, model: type[RowT], row_id: UUID) -> RowT | None:
    """Return the barn's row, or None if `row_id` is free for a new one."""
    row = write.session.get(model, row_id)
    if row is not None and row.barn_id != write.barn.id:
        raise ApiError("id_in_use", f"id {row_id} is not available for a new {model.__name__}")
    return row


def list_rows(
    write: BarnWrite, model: type[RowT], *conditions: ColumnElement[bool]
) -> Sequence[RowT]:
    """Return the barn's rows that match `conditions`, deleted or not."""
    return write.session.scalars(
        select(model).where(model.barn_id == write.barn.id, *conditions)
    ).all()


def get_member(
    write: BarnWrite, profile_id: UUID, has_role: Callable[[Profile], bool] | None = None
) -> Profile:
    """Return a current member, expired or not, who passes `has_role`, or raise `not_found`."""
    profile = get_row(write, Profile, profile_id)
    if profile.state == "removed":
        raise ApiError("not_found", f"profile {profile_id} was removed", "member_left")
    if not profile.is_member or (has_role and not has_role(profile)):
        raise NotFoundError(Profile, profile_id)
    return profile


def delete_rows(write: BarnWrite, *rows: DeletableBarnRow) -> None:
    """Turn `rows` into tombstones whatever their `updated_at`; a repeat changes nothing."""
    for row in rows:
        if not row.is_deleted:
            row.is_deleted = True
            row.updated_at = write.now


def resync_rows(
    write: BarnWrite, model: type[BarnRow], *conditions: ColumnElement[bool], **values: object
) -> None:
    """Make phones pull the matching rows again, with `values` set on their derived columns.

    `updated_at` stays, so that a queued edit of one of these rows is not superseded.
    """
    write.session.execute(
        update(model)
        .where(model.barn_id == write.barn.id, *conditions)
        .values(revision=write.barn.revision, **values)
    )
