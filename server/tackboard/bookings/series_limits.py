"""The bounds on series, each of which stays in snapshots until its next date has passed."""

from tackboard.booking_rules.rules import MAX_DAYS_AHEAD
from tackboard.booking_rules.schedule_query import get_first_bookable_date
from tackboard.core.errors import InvalidFieldError
from tackboard.models import Series
from tackboard.permissions import is_staff
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.writes import ProfileWrite

MAX_CLIENT_SERIES_COUNT = 500
MAX_STAFF_SERIES_COUNT = 20_000
# A series that fills the booking window continues after it, and can then be postponed.
MAX_NEXT_DATE_DAYS = 2 * MAX_DAYS_AHEAD


def check_series_count(write: ProfileWrite, new_count: int) -> None:
    check_row_limit(
        write.session,
        Series,
        Series.barn_id == write.barn.id,
        Series.next_date >= get_first_bookable_date(write),
        Series.created_by == write.actor.id,
        max_count=MAX_STAFF_SERIES_COUNT if is_staff(write.actor) else MAX_CLIENT_SERIES_COUNT,
        new_count=new_count,
    )


def check_next_date(write: ProfileWrite, series: Series, *, field: str) -> None:
    """`field` names the request's date from which the pattern was derived."""
    if abs((series.next_date - write.barn_time.date).days) > MAX_NEXT_DATE_DAYS:
        raise InvalidFieldError(
            field,
            f"{field} must keep the series' next date within {MAX_NEXT_DATE_DAYS} days, "
            f"got {series.next_date}",
        )
