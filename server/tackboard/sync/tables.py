"""Queries that span every table whose rows reach phones."""

from datetime import date

from msgspec import Struct
from sqlalchemy import (
    Label,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Session

from tackboard.core.combined_query import CombinedQuery
from tackboard.models import (
    SYNCED_MODELS,
    BarnEvent,
    Booking,
    GroupClass,
    HorseLimitOverride,
    HorseRestPeriod,
    HoursException,
    Notification,
    Profile,
    Series,
    VenueBlock,
    WaitlistEntry,
)
from tackboard.models.base import BarnRow

# The last date on which a row matters to the booking rules.
LAST_DATE_COLUMNS: dict[type[BarnRow], SQLColumnExpression[date]] = {
    BarnEvent: BarnEvent.end_date,
    GroupClass: GroupClass.date,
    HorseLimitOverride: HorseLimitOverride.date,
    HorseRestPeriod: HorseRestPeriod.end_date,
    HoursException: HoursException.end_date,
    Series: Series.next_date,
    VenueBlock: VenueBlock.end_date,
    WaitlistEntry: select(GroupClass.date)
    .where(GroupClass.id == WaitlistEntry.group_class_id)
    .scalar_subquery(),
}


class Changes(Struct):
    # One row, by table name.
    flags: list[dict[str, bool | None]]
    # Most pulls hold nothing else, so these rows share the round trip.
    bookings: list[dict[str, object]]
    notifications: list[dict[str, object]]

    def has_changed_rows(self, model: type[BarnRow]) -> bool:
        return bool(self.flags[0][model.__tablename__])


def select_change_flag(model: type[BarnRow]) -> Label[bool]:
    # max() reads one index entry, whereas the generic plan of an EXISTS scans the whole table.
    return (
        select(func.max(model.revision) > bindparam("since"))
        .where(model.barn_id == bindparam("barn_id"))
        .label(model.__tablename__)
    )


def select_changed_rows(model: type[BarnRow]) -> Select[BarnRow]:
    return select(model).where(
        model.barn_id == bindparam("barn_id"),
        model.revision > bindparam("since"),
        model.revision <= bindparam("last_revision"),
    )


CHANGES_QUERY = CombinedQuery(
    Changes,
    flags=select(*map(select_change_flag, SYNCED_MODELS)),
    bookings=select_changed_rows(Booking),
    notifications=select_changed_rows(Notification).where(
        Notification.profile_id == bindparam("profile_id")
    ),
)


def load_changes(session: Session, profile: Profile, since: int, last_revision: int) -> Changes:
    """`last_revision` limits the bookings and notifications, but not the flags."""
    return CHANGES_QUERY.load_result(
        session,
        barn_id=profile.barn_id,
        profile_id=profile.id,
        since=since,
        last_revision=last_revision,
    )
