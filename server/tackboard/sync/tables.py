"""Queries that span every table whose rows reach phones."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute, Session

from tackboard.availability.models import (
    BarnHours,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    TrainerDefaults,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.barns.models import Barn, Category
from tackboard.bookings.models import Booking
from tackboard.database import BarnRow
from tackboard.errors import ApiError
from tackboard.group_classes.models import GroupClass, WaitlistEntry
from tackboard.horses.models import Horse, HorseRestPeriod
from tackboard.memberships.models import Assignment, Profile
from tackboard.notifications.models import Notification

SYNCED_MODELS: tuple[type[BarnRow], ...] = (
    Assignment,
    BarnHours,
    Booking,
    GroupClass,
    Horse,
    HorseLimit,
    HorseLimitOverride,
    HorseRestPeriod,
    HoursException,
    Notification,
    Profile,
    TrainerDefaults,
    TrainerHours,
    Venue,
    VenueBlock,
    WaitlistEntry,
)
# The last date on which a row matters to the booking rules.
LAST_DATE_COLUMNS: dict[type[BarnRow], InstrumentedAttribute[date]] = {
    GroupClass: GroupClass.date,
    HorseLimitOverride: HorseLimitOverride.date,
    HorseRestPeriod: HorseRestPeriod.end_date,
    HoursException: HoursException.end_date,
    VenueBlock: VenueBlock.end_date,
}

# max() reads one index entry, whereas the generic plan of an EXISTS scans the whole table.
CHANGE_FLAGS_QUERY = select(
    *(
        select(func.max(model.revision) > bindparam("since"))
        .where(model.barn_id == bindparam("barn_id"))
        .scalar_subquery()
        for model in SYNCED_MODELS
    )
)
RECORD_IDS = union_all(
    select(Barn.id), select(Category.id), *(select(model.id) for model in SYNCED_MODELS)
).subquery()
USED_ID_QUERY = select(RECORD_IDS.c.id).where(RECORD_IDS.c.id.in_(bindparam("row_ids")))


def list_changed_models(session: Session, barn_id: UUID, since: int) -> list[type[BarnRow]]:
    """Return the models that have a row after revision `since`, in one round trip."""
    flags = session.execute(CHANGE_FLAGS_QUERY, {"barn_id": barn_id, "since": since}).one()
    return [model for model, has_changed in zip(SYNCED_MODELS, flags, strict=True) if has_changed]


def check_ids_unused(session: Session, row_ids: list[UUID]) -> None:
    """Keep ids unique across tables.

    `removedIds` does not say what kind of record an id names, so a horse that had a booking's id
    would remove that booking from other members' phones.
    """
    if len(set(row_ids)) < len(row_ids):
        raise ApiError("id_in_use", "the ids of new records must be distinct")
    if used_id := session.scalar(USED_ID_QUERY, {"row_ids": row_ids}):
        raise ApiError("id_in_use", f"id {used_id} is not available for a new record")
