"""The number of records that one barn, member or account may create, set well above real use."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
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


def check_barn_limits(session: Session, barn_id: UUID, new_rows: Sequence[BarnRow]) -> None:
    """Deleted rows and former members do not count."""
    for model, new_count in Counter(type(row) for row in new_rows).items():
        if model not in MAX_COUNTS_PER_BARN:
            continue
        conditions = [model.barn_id == barn_id]
        if issubclass(model, DeletableBarnRow):
            conditions.append(~model.is_deleted)
        if model is models.Profile:
            conditions.append(models.Profile.state.not_in(EXCLUDED_STATES))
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
    """Raise `limit_reached` if the matching rows and `new_count` more exceed `max_count`."""
    query = select(func.count()).select_from(model).where(*conditions)
    if session.scalars(query).one() + new_count > max_count:
        raise LimitReachedError(model, max_count, reason)
