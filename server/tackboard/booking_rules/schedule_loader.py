"""Loading the part of a barn's schedule that a rule check reads."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from sqlalchemy import bindparam

from tackboard.booking_rules.client_limits import PolicyLimits, resolve_policy_limits
from tackboard.booking_rules.entries import build_booking_entry, build_class_entry
from tackboard.booking_rules.rules import RuleContext
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.booking_rules.schedule_query import (
    CLIENT_IDS,
    DATES,
    load_schedule_rows,
    select_rows,
)
from tackboard.booking_rules.schedule_rows import BookingRow, ScheduleRows
from tackboard.models import Booking, Profile
from tackboard.transactions.writes import BarnWrite

# Binds the clients of a barn whose policy sets no limit. Phones do not check it.
DEFAULT_MAX_UPCOMING_LESSONS = 200

OTHER_CLIENT_BOOKINGS_QUERY = select_rows(Booking, BookingRow).where(
    Booking.client_profile_id.in_(CLIENT_IDS),
    Booking.state == "booked",
    Booking.date >= bindparam("today"),
    Booking.date.not_in(DATES),
)


def load_rule_context(
    write: BarnWrite, entries: Sequence[ScheduleEntry], *, is_staff: bool
) -> RuleContext:
    return build_rule_context(write, entries, load_schedule_rows(write, entries), is_staff=is_staff)


def build_rule_context(
    write: BarnWrite, entries: Sequence[ScheduleEntry], rows: ScheduleRows, *, is_staff: bool
) -> RuleContext:
    schedule = build_schedule(write, entries, rows)
    if is_staff:
        return RuleContext(schedule=schedule, now=write.barn_time, is_staff=True)
    limits = build_policy_limits(write, rows, new_count=len(entries))
    if limits.max_upcoming_lessons:
        for entry in load_other_client_entries(write, entries):
            schedule.entries_by_date[entry.date].append(entry)
    return RuleContext(schedule=schedule, now=write.barn_time, is_staff=False, policy_limits=limits)


def build_policy_limits(write: BarnWrite, rows: ScheduleRows, *, new_count: int) -> PolicyLimits:
    """Omit a limit of upcoming lessons that is out of reach, which saves loading those lessons."""
    limits = PolicyLimits()
    for policy in rows.policies:
        limits = resolve_policy_limits(policy, write.barn_time, write.barn.time_zone)
    max_count = limits.max_upcoming_lessons or DEFAULT_MAX_UPCOMING_LESSONS
    upper_bound = new_count + sum(row.upcoming_count for row in rows.booking_counts)
    return replace(limits, max_upcoming_lessons=max_count if upper_bound > max_count else None)


def load_other_client_entries(
    write: BarnWrite, entries: Sequence[ScheduleEntry]
) -> list[ScheduleEntry]:
    """Load the upcoming bookings that the clients of `entries` have on any other date."""
    parameters = {
        "barn_id": write.barn.id,
        "client_ids": list({entry.client_profile_id for entry in entries}),
        "today": write.barn_time.date,
        "dates": list({entry.date for entry in entries}),
    }
    rows = write.session.execute(OTHER_CLIENT_BOOKINGS_QUERY, parameters).mappings()
    return [build_booking_entry(BookingRow(**row)) for row in rows]


def load_schedule(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> Schedule:
    """The result is complete only for the dates, people, venues and horses of `entries`."""
    return build_schedule(write, entries, load_schedule_rows(write, entries))


def build_schedule(
    write: BarnWrite, entries: Sequence[ScheduleEntry], rows: ScheduleRows
) -> Schedule:
    [barn_hours] = rows.barn_hours
    return Schedule(
        barn_weekly=barn_hours.weekly,
        hours_exceptions=rows.hours_exceptions,
        trainers=list_bookable_trainers(write, entries),
        trainer_hours=rows.trainer_hours,
        horse_limits=rows.horse_limits,
        horse_limit_overrides=rows.horse_limit_overrides,
        venues=rows.venues,
        venue_blocks=rows.venue_blocks,
        horses=rows.horses,
        horse_rest_periods=rows.horse_rest_periods,
        levels=rows.levels,
        rider_levels=rows.rider_levels,
        entries_by_date=build_entries_by_date(rows),
    )


def list_bookable_trainers(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> list[Profile]:
    return [
        trainer
        for trainer_id in {entry.trainer_profile_id for entry in entries}
        if (trainer := write.session.get(Profile, trainer_id))
        and trainer.barn_id == write.barn.id
        and trainer.is_member
        and not trainer.has_access_ended(write.now)
    ]


def build_entries_by_date(rows: ScheduleRows) -> defaultdict[date, list[ScheduleEntry]]:
    entries_by_date = defaultdict(list)
    for entry in (
        *map(build_booking_entry, rows.bookings + rows.mirrored_busy_times),
        *map(build_class_entry, rows.group_classes),
    ):
        entries_by_date[entry.date].append(entry)
    return entries_by_date
