"""The rules that bind only a client's own bookings: a class's audience and level, and the policy.

`client/lib/booking-rules/client-limits.ts` repeats this module.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from tackboard.booking_rules.schedule import Schedule, ScheduleEntry, get_start_time
from tackboard.booking_rules.schedule_rows import PolicyRow
from tackboard.core.clock import BarnTime, convert_to_barn_time
from tackboard.core.conflicts import ConflictCode


@dataclass(frozen=True, kw_only=True)
class PolicyLimits:
    """The booking policy at one moment; None is no limit."""

    earliest_start: BarnTime | None = None
    last_date: date | None = None
    max_upcoming_lessons: int | None = None
    can_book_lessons: bool = True


def resolve_policy_limits(policy: PolicyRow, now: BarnTime, time_zone: str) -> PolicyLimits:
    # In UTC, so that the notice is elapsed time across a daylight-saving change.
    local_instant = datetime.combine(now.date, time.fromisoformat(now.time), ZoneInfo(time_zone))
    notice_end = local_instant.astimezone(UTC) + timedelta(hours=policy.min_notice_hours or 0)
    return PolicyLimits(
        earliest_start=convert_to_barn_time(notice_end, time_zone),
        last_date=now.date + timedelta(policy.max_days_ahead) if policy.max_days_ahead else None,
        max_upcoming_lessons=policy.max_upcoming_lessons,
        can_book_lessons=policy.can_clients_book_lessons,
    )


def find_admission_conflict(entry: ScheduleEntry, schedule: Schedule) -> ConflictCode | None:
    day_entries = schedule.entries_by_date[entry.date]
    group_class = next((other for other in day_entries if other.id == entry.group_class_id), None)
    if group_class is None:
        return None
    if group_class.audience == "staffOnly":
        return "class_staff_only"
    if is_below_level(schedule, entry.client_profile_id, group_class.min_level_id):
        return "level_too_low"
    return None


def is_below_level(schedule: Schedule, client_id: UUID | None, min_level_id: UUID | None) -> bool:
    """A rider with no level is below every level."""
    ranks: dict[UUID | None, int] = {level.id: level.rank for level in schedule.levels}
    if min_level_id not in ranks:
        return False
    level_id = next(
        (row.level_id for row in schedule.rider_levels if row.client_profile_id == client_id), None
    )
    return level_id not in ranks or ranks[level_id] < ranks[min_level_id]


def find_policy_conflict(
    entry: ScheduleEntry, limits: PolicyLimits, schedule: Schedule, now: BarnTime
) -> ConflictCode | None:
    if entry.kind == "lesson" and not limits.can_book_lessons:
        return "lesson_booking_closed"
    start = BarnTime(entry.date, get_start_time(schedule, entry))
    if limits.earliest_start and start < limits.earliest_start:
        return "notice_too_short"
    if limits.last_date and entry.date > limits.last_date:
        return "too_far_ahead"
    max_count = None if entry.kind == "training" else limits.max_upcoming_lessons
    if max_count and count_upcoming_lessons(entry, schedule, now) >= max_count:
        return "upcoming_limit_reached"
    return None


def count_upcoming_lessons(entry: ScheduleEntry, schedule: Schedule, now: BarnTime) -> int:
    """Omit a series that staff booked, whose dates would leave a regular rider no room."""
    return sum(
        other.client_profile_id == entry.client_profile_id
        and other.id != entry.id
        and other.kind != "training"
        and not other.is_in_staff_series
        and BarnTime(other.date, other.start) > now
        for day_entries in schedule.entries_by_date.values()
        for other in day_entries
    )
