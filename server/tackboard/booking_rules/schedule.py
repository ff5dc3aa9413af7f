"""The records that the booking rules read, and pure lookups on them.

`client/lib/booking-rules/schedule.ts` has the same structure.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal
from uuid import UUID

from tackboard.availability.intervals import WHOLE_DAY, Interval, merge_intervals
from tackboard.booking_rules import schedule_rows as rows
from tackboard.models import Profile
from tackboard.models.availability import StoredWeeklyRange
from tackboard.models.group_classes import ClassAudience


@dataclass(frozen=True, kw_only=True)
class ScheduleEntry:
    """A booking or a group class as the rules see it; a training day spans the whole day."""

    id: UUID
    kind: Literal["lesson", "training", "class", "seat"]
    date: date
    start: str
    end: str
    trainer_profile_id: UUID
    client_profile_id: UUID | None
    horse_id: UUID | None
    venue_id: UUID | None
    group_class_id: UUID | None
    # 1 for a booking; the capacity for a class.
    rider_count: int
    # Set only for a class.
    audience: ClassAudience | None = None
    min_level_id: UUID | None = None
    # True for a repeating booking that staff made for its client.
    is_in_staff_series: bool = False

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


@dataclass(frozen=True, kw_only=True)
class Schedule:
    """Holds nothing deleted or cancelled, no former member's horse, and only bookable trainers."""

    barn_weekly: list[StoredWeeklyRange]
    hours_exceptions: Sequence[rows.HoursExceptionRow]
    trainers: Sequence[Profile]
    trainer_hours: Sequence[rows.TrainerHoursRow]
    horse_limits: Sequence[rows.HorseLimitRow]
    horse_limit_overrides: Sequence[rows.HorseLimitOverrideRow]
    venues: Sequence[rows.VenueRow]
    venue_blocks: Sequence[rows.VenueBlockRow]
    horses: Sequence[rows.HorseRow]
    horse_rest_periods: Sequence[rows.HorseRestPeriodRow]
    levels: Sequence[rows.LevelRow]
    rider_levels: Sequence[rows.RiderLevelRow]
    entries_by_date: defaultdict[date, list[ScheduleEntry]]


def list_barn_intervals(schedule: Schedule, day: date) -> list[Interval]:
    return resolve_intervals(schedule.barn_weekly, list_exceptions(schedule, None, day), day)


def list_trainer_intervals(schedule: Schedule, trainer_id: UUID, day: date) -> list[Interval]:
    weekly = next(
        (
            hours.weekly
            for hours in schedule.trainer_hours
            if hours.trainer_profile_id == trainer_id
        ),
        [],
    )
    return resolve_intervals(weekly, list_exceptions(schedule, trainer_id, day), day)


def is_trainer_away(schedule: Schedule, trainer_id: UUID, day: date) -> bool:
    return any(not exception.ranges for exception in list_exceptions(schedule, trainer_id, day))


def list_blocked_intervals(schedule: Schedule, venue_id: UUID, day: date) -> list[Interval]:
    return merge_intervals(
        Interval(
            block.start if block.start_date == day else WHOLE_DAY.start,
            block.end if block.end_date == day else WHOLE_DAY.end,
        )
        for block in schedule.venue_blocks
        if block.venue_id == venue_id and block.start_date <= day <= block.end_date
    )


def get_horse_limit(schedule: Schedule, trainer_id: UUID, day: date) -> int:
    for override in schedule.horse_limit_overrides:
        if override.trainer_profile_id == trainer_id and override.date == day:
            return override.limit
    return next(
        (
            limit.per_day
            for limit in schedule.horse_limits
            if limit.trainer_profile_id == trainer_id
        ),
        0,
    )


def is_horse_resting(schedule: Schedule, horse_id: UUID, day: date) -> bool:
    return any(
        period.horse_id == horse_id and period.start_date <= day <= period.end_date
        for period in schedule.horse_rest_periods
    )


def get_start_time(schedule: Schedule, entry: ScheduleEntry) -> str:
    """Return `entry.start`, or the barn's opening time for a training day."""
    if entry.kind != "training":
        return entry.start
    barn_intervals = list_barn_intervals(schedule, entry.date)
    return barn_intervals[0].start if barn_intervals else entry.start


def list_exceptions(
    schedule: Schedule, trainer_id: UUID | None, day: date
) -> list[rows.HoursExceptionRow]:
    return [
        exception
        for exception in schedule.hours_exceptions
        if exception.trainer_profile_id == trainer_id
        and exception.start_date <= day <= exception.end_date
    ]


def resolve_intervals(
    weekly: list[StoredWeeklyRange], exceptions: list[rows.HoursExceptionRow], day: date
) -> list[Interval]:
    """Let `exceptions` replace `weekly`; among several, one without ranges closes the day."""
    if any(not exception.ranges for exception in exceptions):
        return []
    weekday = day.isoweekday() % 7
    ranges = (
        [time_range for exception in exceptions for time_range in exception.ranges]
        if exceptions
        else [time_range for time_range in weekly if time_range["weekday"] == weekday]
    )
    return merge_intervals(
        Interval(time_range["start"], time_range["end"]) for time_range in ranges
    )
