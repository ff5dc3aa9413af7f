"""Queries that span every table whose rows reach phones."""

from datetime import date
from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam, func, select
from sqlalchemy.orm import Session

from tackboard.models import (
    SYNCED_MODELS,
    BarnEvent,
    GroupClass,
    HorseLimitOverride,
    HorseRestPeriod,
    HoursException,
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

# max() reads one index entry, whereas the generic plan of an EXISTS scans the whole table.
CHANGE_FLAGS_QUERY = select(
    *(
        select(func.max(model.revision) > bindparam("since"))
        .where(model.barn_id == bindparam("barn_id"))
        .scalar_subquery()
        for model in SYNCED_MODELS
    )
)


def list_changed_models(session: Session, barn_id: UUID, since: int) -> list[type[BarnRow]]:
    """Return the models that have a row after revision `since`, in one round trip."""
    flags = session.execute(CHANGE_FLAGS_QUERY, {"barn_id": barn_id, "since": since}).one()
    return [model for model, has_changed in zip(SYNCED_MODELS, flags, strict=True) if has_changed]
