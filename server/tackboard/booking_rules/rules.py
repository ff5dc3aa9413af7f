"""The booking rules.

The phone needs them offline, so `client/lib/booking-rules/rules.ts` repeats this module. Both run
every case in `contract/booking-rule-cases.json`.
"""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from tackboard.availability.intervals import has_overlap, is_covered
from tackboard.booking_rules.client_limits import (
    PolicyLimits,
    find_admission_conflict,
    find_policy_conflict,
)
from tackboard.booking_rules.schedule import (
    Schedule,
    ScheduleEntry,
    get_horse_limit,
    get_start_time,
    is_horse_resting,
    is_trainer_away,
    list_barn_intervals,
    list_blocked_intervals,
    list_trainer_intervals,
)
from tackboard.core.clock import BarnTime
from tackboard.core.conflicts import ConflictCode

MAX_DAYS_AHEAD = 366
MAX_STAFF_DAYS_BACK = 30


@dataclass(frozen=True, kw_only=True)
class RuleContext:
    schedule: Schedule
    now: BarnTime
    is_staff: bool
    policy_limits: PolicyLimits = field(default_factory=PolicyLimits)
    # The entries that `find_client_limit_conflict` accepts unchecked.
    exempt_ids: Collection[UUID] = ()


def find_booking_conflict(entry: ScheduleEntry, context: RuleContext) -> ConflictCode | None:
    """Return the first rule that `entry` breaks; it never conflicts with its own stored copy."""
    if is_outside_booking_window(entry, context):
        return "outside_booking_window"
    return find_client_limit_conflict(entry, context) or find_schedule_conflict(entry, context)


def find_client_limit_conflict(entry: ScheduleEntry, context: RuleContext) -> ConflictCode | None:
    if context.is_staff or entry.id in context.exempt_ids:
        return None
    return find_admission_conflict(entry, context.schedule) or find_policy_conflict(
        entry, context.policy_limits, context.schedule, context.now
    )


def find_schedule_conflict(entry: ScheduleEntry, context: RuleContext) -> ConflictCode | None:
    schedule = context.schedule
    others = list_other_entries(entry, schedule)
    if entry.kind != "seat" and (code := find_resource_conflict(entry, others, schedule)):
        return code
    is_client_seat = entry.kind == "seat" and not context.is_staff
    if is_client_seat and (code := find_sign_up_conflict(entry, schedule)):
        return code
    if entry.kind == "seat" and is_class_full(entry, others):
        return "class_full"
    if is_client_busy(entry, others):
        return "client_busy"
    if code := find_horse_conflict(entry, schedule):
        return code
    if entry.kind == "training" and is_training_limit_reached(entry, others, schedule):
        return "training_limit_reached"
    return None


def find_horse_conflict(entry: ScheduleEntry, schedule: Schedule) -> ConflictCode | None:
    if entry.horse_id is None:
        return None
    horse = next((horse for horse in schedule.horses if horse.id == entry.horse_id), None)
    if horse is None or is_horse_resting(schedule, horse.id, entry.date):
        return "horse_unavailable"
    others = [other for other in list_other_entries(entry, schedule) if other.horse_id == horse.id]
    if entry.kind == "training":
        return "horse_busy" if any(other.kind == "training" for other in others) else None
    lessons = [other for other in others if other.kind != "training"]
    if any(has_overlap(lesson.interval, entry.interval) for lesson in lessons):
        return "horse_busy"
    if horse.max_lessons_per_day is not None and len(lessons) >= horse.max_lessons_per_day:
        return "horse_lesson_limit_reached"
    return None


def has_started(entry: ScheduleEntry, context: RuleContext) -> bool:
    return BarnTime(entry.date, get_start_time(context.schedule, entry)) <= context.now


def list_other_entries(entry: ScheduleEntry, schedule: Schedule) -> list[ScheduleEntry]:
    return [other for other in schedule.entries_by_date[entry.date] if other.id != entry.id]


def is_outside_booking_window(entry: ScheduleEntry, context: RuleContext) -> bool:
    days_ahead = (entry.date - context.now.date).days
    if days_ahead > MAX_DAYS_AHEAD:
        return True
    return days_ahead < -MAX_STAFF_DAYS_BACK if context.is_staff else has_started(entry, context)


def find_resource_conflict(
    entry: ScheduleEntry, others: list[ScheduleEntry], schedule: Schedule
) -> ConflictCode | None:
    """Check the barn, the trainer and the venue."""
    if not is_barn_open(entry, schedule):
        return "barn_closed"
    if not is_trainer_available(entry, schedule):
        return "trainer_unavailable"
    if not is_venue_available(entry, schedule):
        return "venue_unavailable"
    if entry.kind == "training":
        return None
    concurrent_entries = [
        other
        for other in others
        if other.kind in ("lesson", "class") and has_overlap(other.interval, entry.interval)
    ]
    if any(other.trainer_profile_id == entry.trainer_profile_id for other in concurrent_entries):
        return "trainer_busy"
    if is_venue_full(entry, concurrent_entries, schedule):
        return "venue_full"
    return None


def find_sign_up_conflict(entry: ScheduleEntry, schedule: Schedule) -> ConflictCode | None:
    """Close a class that cannot be held to clients; one kept outside the hours stays open."""
    if not list_barn_intervals(schedule, entry.date):
        return "barn_closed"
    takes_bookings = any(trainer.id == entry.trainer_profile_id for trainer in schedule.trainers)
    if not takes_bookings or is_trainer_away(schedule, entry.trainer_profile_id, entry.date):
        return "trainer_unavailable"
    return None if is_venue_available(entry, schedule) else "venue_unavailable"


def is_barn_open(entry: ScheduleEntry, schedule: Schedule) -> bool:
    barn_intervals = list_barn_intervals(schedule, entry.date)
    if entry.kind == "training":
        return len(barn_intervals) > 0
    return is_covered(entry.interval, barn_intervals)


def is_trainer_available(entry: ScheduleEntry, schedule: Schedule) -> bool:
    trainer = next(
        (trainer for trainer in schedule.trainers if trainer.id == entry.trainer_profile_id), None
    )
    if trainer is None:
        return False
    if entry.kind == "training":
        return trainer.offers_training and not is_trainer_away(schedule, trainer.id, entry.date)
    trainer_intervals = list_trainer_intervals(schedule, trainer.id, entry.date)
    return trainer.offers_lessons and is_covered(entry.interval, trainer_intervals)


def is_venue_available(entry: ScheduleEntry, schedule: Schedule) -> bool:
    if entry.venue_id is None:
        return True
    if not any(venue.id == entry.venue_id for venue in schedule.venues):
        return False
    blocked_intervals = list_blocked_intervals(schedule, entry.venue_id, entry.date)
    if entry.kind == "training":
        barn_intervals = list_barn_intervals(schedule, entry.date)
        return not all(is_covered(interval, blocked_intervals) for interval in barn_intervals)
    return not any(has_overlap(interval, entry.interval) for interval in blocked_intervals)


def is_venue_full(
    entry: ScheduleEntry, concurrent_entries: list[ScheduleEntry], schedule: Schedule
) -> bool:
    venue = next((venue for venue in schedule.venues if venue.id == entry.venue_id), None)
    if venue is None:
        return False
    occupants = [entry, *(other for other in concurrent_entries if other.venue_id == venue.id)]
    # The rider count rises only when an entry starts, so the peak is at one of the starts.
    start_times = [max(occupant.start, entry.start) for occupant in occupants]
    return any(count_riders(occupants, time) > venue.capacity for time in start_times)


def count_riders(entries: list[ScheduleEntry], time: str) -> int:
    return sum(entry.rider_count for entry in entries if entry.start <= time < entry.end)


def is_class_full(seat: ScheduleEntry, others: list[ScheduleEntry]) -> bool:
    """A class that is missing from the schedule was cancelled, so it has no seats."""
    capacity = next((other.rider_count for other in others if other.id == seat.group_class_id), 0)
    return sum(other.group_class_id == seat.group_class_id for other in others) >= capacity


def is_client_busy(entry: ScheduleEntry, others: list[ScheduleEntry]) -> bool:
    if entry.kind == "training" or entry.client_profile_id is None:
        return False
    return any(
        other.client_profile_id == entry.client_profile_id
        and other.kind != "training"
        and has_overlap(other.interval, entry.interval)
        for other in others
    )


def is_training_limit_reached(
    entry: ScheduleEntry, others: list[ScheduleEntry], schedule: Schedule
) -> bool:
    horse_count = sum(
        other.kind == "training" and other.trainer_profile_id == entry.trainer_profile_id
        for other in others
    )
    return horse_count >= get_horse_limit(schedule, entry.trainer_profile_id, entry.date)
