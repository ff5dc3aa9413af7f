"""A member's bookings and classes that have not started, and the check for reassigning them."""

from collections.abc import Sequence

from sqlalchemy import or_

from tackboard.availability.intervals import has_overlap
from tackboard.booking_rules.batch_check import insert_entries, require_no_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.rules import (
    has_started,
    is_client_busy,
    is_training_limit_reached,
    list_other_entries,
)
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.booking_rules.schedule_loader import load_rule_context, load_schedule
from tackboard.core.conflicts import ConflictCode
from tackboard.models import Booking, GroupClass, Profile
from tackboard.permissions import is_client
from tackboard.transactions.rows import list_rows
from tackboard.transactions.writes import BarnWrite


def list_upcoming_rows(write: BarnWrite, member: Profile) -> list[ScheduledRow]:
    """Return what `member` rides in or teaches; a trainer's classes come with their seats."""
    today = write.barn_time.date
    rows: list[ScheduledRow] = [
        *list_rows(
            write,
            Booking,
            or_(Booking.client_profile_id == member.id, Booking.trainer_profile_id == member.id),
            Booking.state == "booked",
            Booking.date >= today,
        ),
        *list_rows(
            write,
            GroupClass,
            GroupClass.trainer_profile_id == member.id,
            GroupClass.state == "booked",
            GroupClass.date >= today,
        ),
    ]
    entries_today = [build_entry(row) for row in rows if row.date == today]
    context = load_rule_context(write, entries_today, is_staff=True)
    return [row for row in rows if not has_started(build_entry(row), context)]


def require_no_double_booking(
    write: BarnWrite, member: Profile, reassigned_rows: Sequence[ScheduledRow]
) -> None:
    """Raise `BookingConflictError` naming the rows, now `member`'s, that overbook `member`.

    Hours, venues and horses are not checked: the barn may keep a booking that breaks those rules.
    """
    entries = [build_entry(row) for row in reassigned_rows]
    schedule = load_schedule(write, entries)
    find_conflict = find_client_conflict if is_client(member) else find_trainer_conflict
    require_no_conflicts(
        insert_entries(entries, schedule, lambda entry: find_conflict(entry, schedule))
    )


def find_client_conflict(entry: ScheduleEntry, schedule: Schedule) -> ConflictCode | None:
    return "client_busy" if is_client_busy(entry, list_other_entries(entry, schedule)) else None


def find_trainer_conflict(entry: ScheduleEntry, schedule: Schedule) -> ConflictCode | None:
    others = list_other_entries(entry, schedule)
    if entry.kind == "training" and is_training_limit_reached(entry, others, schedule):
        return "training_limit_reached"
    is_trainer_busy = any(
        {entry.kind, other.kind} <= {"lesson", "class"}
        and other.trainer_profile_id == entry.trainer_profile_id
        and has_overlap(other.interval, entry.interval)
        for other in others
    )
    return "trainer_busy" if is_trainer_busy else None
