"""Resolving the ids of a request to rows of the locked barn."""

from collections.abc import Collection
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam, select

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.placement import Placement
from tackboard.bookings.schemas import NewBooking
from tackboard.core.errors import InvalidFieldError, NotFoundError
from tackboard.models import Booking, Category, GroupClass, Horse, Profile, Venue
from tackboard.permissions import can_see_booking, is_client, is_trainer, require_permission
from tackboard.transactions.record_ids import load_used_ids, preload_records
from tackboard.transactions.rows import get_member, get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite

CREATED_IDS_QUERIES = {
    model: select(model.id).where(
        model.id.in_(bindparam("row_ids")), model.created_by == bindparam("actor_id")
    )
    for model in get_args(ScheduledRow)
}


def preload_named_records(write: ProfileWrite, requests: Collection[NewBooking]) -> None:
    profile_ids: set[UUID | None] = {request.trainer_profile_id for request in requests}
    profile_ids |= {request.client_profile_id for request in requests}
    preload_records(
        write.transaction,
        {row_id for request in requests for row_id in (request.id, request.series_id) if row_id},
        {
            Category: {request.category_id for request in requests},
            GroupClass: {request.group_class_id for request in requests},
            Horse: {request.horse_id for request in requests},
            Profile: profile_ids - {write.actor.id},
            Venue: {request.venue_id for request in requests},
        },
    )


def find_replayed_ids(
    write: ProfileWrite, model: type[ScheduledRow], row_ids: Collection[UUID]
) -> set[UUID]:
    """Return the ids that the actor already created; `add_rows` refuses any other id in use."""
    used_ids = load_used_ids(write.transaction, row_ids)
    if not used_ids:
        return set()
    parameters = {"row_ids": list(used_ids), "actor_id": write.actor.id}
    return set(write.session.scalars(CREATED_IDS_QUERIES[model], parameters))


def check_placement_ids(write: BarnWrite, placements: Collection[Placement | ScheduledRow]) -> None:
    """Require the barn's own trainers and venues; the rules report a removed or deleted one."""
    for trainer_id in {placement.trainer_profile_id for placement in placements}:
        if not is_trainer(get_row(write, Profile, trainer_id)):
            raise NotFoundError(Profile, trainer_id)
    for venue_id in {placement.venue_id for placement in placements if placement.venue_id}:
        get_row(write, Venue, venue_id)


def check_client_ids(write: BarnWrite, bookings: Collection[Booking]) -> None:
    """Require current members: a client for a lesson, and any horse owner for a training day."""
    for kind, profile_id in {(booking.kind, booking.client_profile_id) for booking in bookings}:
        get_member(write, profile_id, is_client if kind == "lesson" else None)


def check_category_ids(write: BarnWrite, category_ids: set[UUID | None]) -> None:
    for category_id in filter(None, category_ids):
        category = write.session.get(Category, category_id)
        if category is None or category.barn_id not in (None, write.barn.id):
            raise NotFoundError(Category, category_id)


def check_replaced_ids(write: ProfileWrite, booking_ids: set[UUID | None]) -> None:
    for booking_id in filter(None, booking_ids):
        booking = get_row(write, Booking, booking_id)
        require_permission(can_see_booking, write.actor, booking)
        if booking.conflict_code is None:
            raise InvalidFieldError(
                "replacesBookingId",
                f"replacesBookingId must name a refused booking, got {booking_id}",
            )
