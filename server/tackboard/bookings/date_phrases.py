"""The phrase with which a notification names several dates, or gives their pattern."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta

from tackboard.notifications.markup import embed_date

CYCLE_NAMES_BY_DAY_COUNT = {7: "every", 14: "every other"}
# A pattern is given only if it is this many times shorter than the list of its dates.
MIN_PATTERN_RATIO = 3
MAX_LISTED_TIME_COUNT = 3


def describe_dates(dates_with_times: Iterable[tuple[date, str]]) -> str:
    """Take each date with a suffix such as " at 4:00 PM"; many different times are omitted."""
    pairs = sorted(dict.fromkeys(dates_with_times), key=lambda pair: pair[0])
    times = {time for _, time in pairs}
    if len(times) > 1 and len(pairs) <= MAX_LISTED_TIME_COUNT:
        return f"on {join_phrases([embed_date(day) + time for day, time in pairs], '; ')}"
    dates = sorted({day for day, _ in pairs})
    time = times.pop() if len(times) == 1 else ""
    return describe_pattern(dates, time) or f"on {join_dates(dates)}{time}"


def describe_pattern(dates: Sequence[date], time: str) -> str | None:
    """Return "every Tuesday at 4:00 PM, Tue, Jan 12 through Tue, Mar 30", and any exceptions."""
    period = [dates[0] + timedelta(days=index) for index in range((dates[-1] - dates[0]).days)]
    for day_count, cycle_name in CYCLE_NAMES_BY_DAY_COUNT.items():
        weekdays = {day.toordinal() % day_count: f"{day:%A}" for day in dates}
        gaps = [
            day for day in period if day.toordinal() % day_count in weekdays and day not in dates
        ]
        if MIN_PATTERN_RATIO * (len(weekdays) + len(gaps)) < len(dates):
            pattern = f"{cycle_name} {join_phrases(list(weekdays.values()))}{time}"
            exceptions = f", except {join_dates(gaps)}" if gaps else ""
            date_range = f"from {embed_date(dates[0])} through {embed_date(dates[-1])}"
            return f"{pattern}, {date_range}{exceptions}"
    return None


def join_dates(dates: Sequence[date]) -> str:
    # A formatted date contains a comma.
    return join_phrases([embed_date(day) for day in dates], "; ")


def join_phrases(phrases: Sequence[str], separator: str = ", ") -> str:
    return " and ".join(filter(None, [separator.join(phrases[:-1]), *phrases[-1:]]))
