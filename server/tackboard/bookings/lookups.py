"""Resolving the ids of a request to rows of the locked barn."""

from collections.abc import Collection
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam, select

from tackboard.availability.models import Venue
from tackboard.barns.models import Category
from tackboard.barns.rows import RowT, get_member, get_row, list_rows
from tackboard.barns.writes import BarnWrite, ProfileWrite
from tackboard.bookings.entries import ScheduledRow
from tackboard.bookings.models import Booking
from tackboard.bookings.placement import Placement
from tackboard.errors import NotFoundError
from tackboard.memberships.models import Profile, Role

CREATED_IDS_QUERIES = {
    model: select(model.id).where(
        model.id.in_(bindparam("row_ids")), model.created_by == bindparam("actor_id")
    )
    for model in get_args(ScheduledRow)
}


def get_rows(write: BarnWrite, model: type[RowT], row_ids: Collection[UUID]) -> list[RowT]:
    """Return one row for each distinct id, in order, or raise `NotFoundError`."""
    rows_by_id = {row.id: row for row in list_rows(write, model, model.id.in_(row_ids))}
    for row_id in row_ids:
        if row_id not in rows_by_id:
            raise NotFoundError(model, row_id)
    return [rows_by_id[row_id] for row_id in dict.fromkeys(row_ids)]


def find_replayed_ids(
    write: ProfileWrite, model: type[ScheduledRow], row_ids: Collection[UUID]
) -> set[UUID]:
    """Return the ids that the actor already created; the flush refuses any other id in use."""
    parameters = {"row_ids": list(row_ids), "actor_id": write.actor.id}
    return set(write.session.scalars(CREATED_IDS_QUERIES[model], parameters))


def check_placement_ids(write: BarnWrite, placements: Collection[Placement | ScheduledRow]) -> None:
    """Require the barn's own trainers and venues; the rules report a removed or deleted one."""
    for trainer_id in {placement.trainer_profile_id for placement in placements}:
        if get_row(write, Profile, trainer_id).role != "trainer":
            raise NotFoundError(Profile, trainer_id)
    for venue_id in {placement.venue_id for placement in placements if placement.venue_id}:
        get_row(write, Venue, venue_id)


def check_client_ids(write: BarnWrite, bookings: Collection[Booking]) -> None:
    """Require current members: a client for a lesson, and any horse owner for a training day."""
    for kind, profile_id in {(booking.kind, booking.client_profile_id) for booking in bookings}:
        roles = ("client",) if kind == "lesson" else get_args(Role)
        get_member(write, profile_id, *roles)


def check_category_ids(write: BarnWrite, category_ids: set[UUID | None]) -> None:
    for category_id in filter(None, category_ids):
        category = write.session.get(Category, category_id)
        if category is None or category.barn_id not in (None, write.barn.id):
            raise NotFoundError(Category, category_id)
