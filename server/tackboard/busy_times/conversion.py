"""Conversion of a time range from one barn's wall clock to another's."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tackboard.availability.intervals import WHOLE_DAY
from tackboard.core.clock import BarnTime, convert_to_barn_time


class DatedInterval(NamedTuple):
    date: date
    start: str
    end: str


def convert_interval(
    interval: DatedInterval, source_zone: str, target_zone: str
) -> list[DatedInterval]:
    """Return two intervals if the converted range crosses midnight."""
    start = convert_time(BarnTime(interval.date, interval.start), source_zone, target_zone)
    end = convert_time(BarnTime(interval.date, interval.end), source_zone, target_zone)
    if start.date == end.date:
        parts = [DatedInterval(start.date, start.time, end.time)]
    else:
        parts = [
            DatedInterval(start.date, start.time, WHOLE_DAY.end),
            DatedInterval(end.date, WHOLE_DAY.start, end.time),
        ]
    return [part for part in parts if part.start < part.end]


def convert_time(barn_time: BarnTime, source_zone: str, target_zone: str) -> BarnTime:
    # An offset from midnight, because `datetime.time` cannot hold an end of `24:00`.
    hours, minutes = map(int, barn_time.time.split(":"))
    midnight = datetime.combine(barn_time.date, time(), ZoneInfo(source_zone))
    return convert_to_barn_time(midnight + timedelta(hours=hours, minutes=minutes), target_zone)
