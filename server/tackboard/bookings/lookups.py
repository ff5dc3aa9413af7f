"""Resolving the ids of a request to rows of the locked barn."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tackboard.availability.models import Venue
from tackboard.barns.models import Category
from tackboard.barns.rows import RowT, get_row
from tackboard.barns.writes import BarnWrite, ProfileWrite
from tackboard.bookings.entries import ScheduledRow
from tackboard.bookings.models import Booking
from tackboard.bookings.placement import Placement
from tackboard.database import is_tombstone
from tackboard.errors import ApiError, NotFoundError
from tackboard.group_classes.models import GroupClass
from tackboard.memberships.models import Profile


def list_rows(write: BarnWrite, model: type[RowT], *conditions: ColumnElement[bool]) -> list[RowT]:
    rows = write.session.scalars(select(model).where(model.barn_id == write.barn.id, *conditions))
    return [row for row in rows if not is_tombstone(row)]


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
    """Return the ids that the actor already created; any other use of one is `id_in_use`.

    Bookings and classes share one id space, because the rules tell entries apart by id.
    """
    replayed_ids = set()
    for stored_model in (Booking, GroupClass):
        for row_id, created_by in write.session.execute(
            select(stored_model.id, stored_model.created_by).where(stored_model.id.in_(row_ids))
        ):
            if stored_model is not model or created_by != write.actor.id:
                raise ApiError(
                    "id_in_use", f"id {row_id} is not available for a new {model.__name__}"
                )
            replayed_ids.add(row_id)
    return replayed_ids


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
        profile = get_row(write, Profile, profile_id)
        if not profile.is_member or (kind == "lesson" and profile.role != "client"):
            raise NotFoundError(Profile, profile_id)


def check_category_ids(write: BarnWrite, category_ids: set[UUID | None]) -> None:
    for category_id in filter(None, category_ids):
        category = write.session.get(Category, category_id)
        if category is None or category.barn_id not in (None, write.barn.id):
            raise NotFoundError(Category, category_id)
