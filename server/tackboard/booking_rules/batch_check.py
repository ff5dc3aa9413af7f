"""Checking several entries against the schedule and against each other."""

from collections.abc import Callable, Sequence

from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.rules import RuleContext, find_booking_conflict, find_horse_conflict
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.core.conflicts import BookingConflict, ConflictCode
from tackboard.core.errors import BookingConflictError
from tackboard.transactions.writes import BarnWrite


def list_row_conflicts(
    write: BarnWrite, rows: Sequence[ScheduledRow], *, is_staff: bool
) -> list[BookingConflict]:
    if not rows:
        return []
    entries = [build_entry(row) for row in rows]
    return list_conflicts(entries, load_rule_context(write, entries, is_staff=is_staff))


def list_conflicts(entries: Sequence[ScheduleEntry], context: RuleContext) -> list[BookingConflict]:
    return insert_entries(
        entries, context.schedule, lambda entry: find_booking_conflict(entry, context)
    )


def list_horse_conflicts(
    entries: Sequence[ScheduleEntry], schedule: Schedule
) -> list[BookingConflict]:
    return insert_entries(entries, schedule, lambda entry: find_horse_conflict(entry, schedule))


def require_no_conflicts(conflicts: list[BookingConflict]) -> None:
    if conflicts:
        raise BookingConflictError(conflicts)


def insert_entries(
    entries: Sequence[ScheduleEntry],
    schedule: Schedule,
    find_conflict: Callable[[ScheduleEntry], ConflictCode | None],
) -> list[BookingConflict]:
    """Add each entry that passes to `schedule`, in order, and return the others' conflicts.

    Their stored copies are removed first, so of two entries that overlap only the later fails.
    """
    entry_ids = {entry.id for entry in entries}
    for day, day_entries in schedule.entries_by_date.items():
        schedule.entries_by_date[day] = [
            entry for entry in day_entries if entry.id not in entry_ids
        ]
    conflicts = []
    for entry in entries:
        if code := find_conflict(entry):
            conflicts.append(BookingConflict(booking_id=entry.id, code=code))
        else:
            schedule.entries_by_date[entry.date].append(entry)
    return conflicts
