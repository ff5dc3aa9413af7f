"""Loading and changing the rows of the locked barn; another barn's id never matches."""

from typing import TypeVar
from uuid import UUID

from tackboard.barns.writes import BarnWrite, ProfileWrite
from tackboard.database import BarnRow, is_tombstone
from tackboard.errors import ApiError, NotFoundError
from tackboard.memberships.models import Profile, Role

RowT = TypeVar("RowT", bound=BarnRow)


class SupersededError(Exception):
    """The row was deleted, or edited after the mutation was made."""


def get_row(write: BarnWrite, model: type[RowT], row_id: UUID) -> RowT:
    """Return the barn's row, deleted or not, or raise `NotFoundError`."""
    row = write.session.get(model, row_id)
    if row is None or row.barn_id != write.barn.id:
        raise NotFoundError(model, row_id)
    return row


def find_row(write: BarnWrite, model: type[RowT], row_id: UUID) -> RowT | None:
    """Return the barn's row, or None if `row_id` is free for a new one."""
    row = write.session.get(model, row_id)
    if row is not None and row.barn_id != write.barn.id:
        raise ApiError("id_in_use", f"id {row_id} is not available for a new {model.__name__}")
    return row


def get_member(write: BarnWrite, profile_id: UUID, role: Role) -> Profile:
    """Return a current member with `role`, expired or not, or raise `NotFoundError`."""
    profile = get_row(write, Profile, profile_id)
    if profile.role != role or not profile.is_member:
        raise NotFoundError(Profile, profile_id)
    return profile


def advance_updated_at(write: ProfileWrite, row: BarnRow) -> None:
    """Apply last-write-wins before an edit of `row`; no edit reverses a deletion."""
    if is_tombstone(row) or row.updated_at > write.updated_at:
        raise SupersededError(f"{type(row).__name__} {row.id} was changed at {row.updated_at}")
    row.updated_at = write.updated_at
