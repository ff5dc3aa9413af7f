"""The current instant, and its conversion to a barn's wall clock."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


@dataclass(frozen=True, order=True)
class BarnTime:
    """A date and an `HH:mm` time on a barn's wall clock."""

    date: date
    time: str


def get_current_instant() -> datetime:
    return datetime.now(UTC)


def convert_to_barn_time(instant: datetime, time_zone: str) -> BarnTime:
    local_instant = instant.astimezone(ZoneInfo(time_zone))
    return BarnTime(date=local_instant.date(), time=local_instant.strftime("%H:%M"))
