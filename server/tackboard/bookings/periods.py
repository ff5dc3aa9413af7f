"""Limiting a change to the rows that are still in the period for which it was made."""

from tackboard.availability.intervals import Interval, has_overlap
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.core.schemas import CalendarDate, RangeEndDate, TimeRange


class DailyPeriod(TimeRange):
    """The same times on each of its dates. A change skips whatever has moved out of them."""

    start_date: CalendarDate
    end_date: RangeEndDate


def is_in_period(row: ScheduledRow, period: DailyPeriod | None) -> bool:
    if period is None:
        return True
    return period.start_date <= row.date <= period.end_date and has_overlap(
        build_entry(row).interval, Interval(period.start, period.end)
    )
