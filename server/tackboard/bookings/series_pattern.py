"""The dates of a series, as in client/lib/bookings/series/series-pattern.ts."""

from collections.abc import Iterable
from datetime import date, timedelta

from tackboard.models import Series


def list_pattern_dates(series: Series, last_date: date) -> list[date]:
    """Return the dates from `series.next_date` up to and including `last_date`, in order."""
    cycle = series.cycle_duration
    return sorted(
        day + index * cycle
        for day in series.next_dates
        for index in range((last_date - day) // cycle + 1)
    )


def advance_pattern(series: Series, pattern_dates: Iterable[date], last_date: date) -> None:
    """Continue `series` with the first repeat of each of `pattern_dates` after `last_date`."""
    cycle = series.cycle_duration
    series.next_dates = [
        day + max(0, (last_date - day) // cycle + 1) * cycle for day in pattern_dates
    ]


def shift_pattern_date(series: Series, day: date, *, old_date: date, new_date: date) -> date:
    """Return what `day` becomes when the pattern changes from `old_date` to `new_date`.

    Of several weekdays, only that of `old_date` changes. With one, `day` keeps its distance in
    calendar weeks, so that it takes the new weekday even if an earlier change gave it another.
    """
    if len(series.day_offsets) > 1 and (day - old_date) % series.cycle_duration:
        return day
    return new_date + (get_week_start(day) - get_week_start(old_date))


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())
