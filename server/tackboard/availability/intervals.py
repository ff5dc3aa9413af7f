"""Arithmetic on ranges of `HH:mm` times that include their start and exclude their end."""

from collections.abc import Iterable
from typing import NamedTuple


class Interval(NamedTuple):
    start: str
    end: str


WHOLE_DAY = Interval("00:00", "24:00")


def has_overlap(first: Interval, second: Interval) -> bool:
    return first.start < second.end and second.start < first.end


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Sort `intervals`, and join those that touch or overlap."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def is_covered(interval: Interval, merged_intervals: list[Interval]) -> bool:
    return any(
        outer.start <= interval.start and interval.end <= outer.end for outer in merged_intervals
    )
