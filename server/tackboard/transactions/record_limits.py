"""The number of records that one barn, member or account may create, set well above real use."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import Session

from tackboard import models
from tackboard.core.errors import LimitReachedError, RefusalReason
from tackboard.models.base import BarnRow, Base, DeletableBarnRow
from tackboard.permissions import EXCLUDED_STATES

# What clients create is limited for each member instead, so that one cannot use up the others'.
MAX_COUNTS_PER_BARN: dict[type[BarnRow], int] = {
    models.BarnEvent: 20_000,
    models.HorseLimitOverride: 20_000,
    models.HoursException: 20_000,
    models.Level: 50,
    models.Package: 50_000,
    models.Profile: 5_000,
    models.Tuition: 20_000,
    models.Venue: 200,
    models.VenueBlock: 20_000,
}
# A deleted row stays stored, so each limit times this one bounds the rows in any state.
STORED_ROW_FACTOR = 10


def check_barn_limits(session: Session, barn_id: UUID, new_rows: Sequence[BarnRow]) -> None:
    for model, new_count in Counter(type(row) for row in new_rows).items():
        if model not in MAX_COUNTS_PER_BARN:
            continue
        conditions = [model.barn_id == barn_id]
        if model is models.Profile:
            # Otherwise anyone could exhaust a listed barn's limit by applying and withdrawing.
            conditions.append(models.Profile.state != "rejected")
        max_count = MAX_COUNTS_PER_BARN[model]
        check_row_limit(session, model, *conditions, max_count=max_count, new_count=new_count)


def check_row_limit(
    session: Session,
    model: type[Base],
    *conditions: ColumnElement[bool],
    max_count: int,
    new_count: int = 1,
    reason: RefusalReason | None = None,
) -> None:
    """Raise `limit_reached` unless `new_count` more rows fit beside those that match."""
    counts = select(func.count(), func.count().filter(build_current_condition(model)))
    stored_count, current_count = session.execute(
        counts.select_from(model).where(*conditions)
    ).one()
    if current_count + new_count > max_count:
        raise LimitReachedError(model, max_count, reason)
    if stored_count + new_count > max_count * STORED_ROW_FACTOR:
        raise LimitReachedError(model, max_count * STORED_ROW_FACTOR, reason)


def build_current_condition(model: type[Base]) -> ColumnElement[bool]:
    """Exclude deleted rows, former members and closed requests."""
    if model is models.Profile:
        return models.Profile.state.not_in(EXCLUDED_STATES)
    return ~model.is_deleted if issubclass(model, DeletableBarnRow) else true()
