"""Loading the part of a barn's schedule that a rule check reads."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from itertools import chain
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    bindparam,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)

from tackboard.booking_rules.client_limits import PolicyLimits, resolve_policy_limits
from tackboard.booking_rules.entries import (
    BOOKING_ENTRY_COLUMNS,
    CLASS_ENTRY_COLUMNS,
    ScheduledRow,
    build_booking_entry,
    build_class_entry,
)
from tackboard.booking_rules.rules import RuleContext
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.models import (
    Barn,
    BarnHours,
    Booking,
    BookingPolicy,
    GroupClass,
    Horse,
    HorseLimit,
    HorseLimitOverride,
    HorseRestPeriod,
    HoursException,
    Level,
    MirroredBusyTime,
    Profile,
    RiderLevel,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.models.base import BarnRow, DeletableBarnRow
from tackboard.transactions.rows import RowT
from tackboard.transactions.writes import BarnWrite

ChildT = TypeVar("ChildT", bound=BarnRow)

# Binds the clients of a barn whose policy sets no limit. Phones do not check it.
DEFAULT_MAX_UPCOMING_LESSONS = 200
ENTRY_COLUMNS = {**CLASS_ENTRY_COLUMNS, **BOOKING_ENTRY_COLUMNS}


def build_undeleted_filter(model: type[DeletableBarnRow]) -> ColumnElement[bool]:
    return and_(model.barn_id == bindparam("barn_id"), ~model.is_deleted)


def build_period_filter(
    model: type[HoursException | VenueBlock | HorseRestPeriod],
) -> ColumnElement[bool]:
    return and_(
        build_undeleted_filter(model),
        model.end_date >= bindparam("first_date"),
        model.start_date <= bindparam("last_date"),
    )


def build_booked_filter(model: type[ScheduledRow]) -> ColumnElement[bool]:
    return and_(
        model.barn_id == bindparam("barn_id"),
        model.date.in_(bindparam("dates")),
        model.state == "booked",
    )


def select_entries(
    model: type[BarnRow], **constants: ColumnElement[str]
) -> Select[*tuple[object, ...]]:
    """Select every one of `ENTRY_COLUMNS`, as null if neither `model` nor `constants` has it."""
    columns = {**model.__table__.columns, **constants}
    return select(
        *(
            columns.get(name, cast(null(), column.type)).label(name)
            for name, column in ENTRY_COLUMNS.items()
        )
    )


# Every booking runs these while it holds the barn's lock, so they are built once, and a parent
# table is joined to its child table to save a round trip.
BARN_HOURS_QUERY = (
    select(BarnHours, HoursException)
    .outerjoin(HoursException, build_period_filter(HoursException))
    .where(BarnHours.barn_id.in_(bindparam("keys")))
)
TRAINERS_QUERY = (
    select(Profile, TrainerHours)
    .outerjoin(
        TrainerHours, and_(TrainerHours.trainer_profile_id == Profile.id, ~TrainerHours.is_deleted)
    )
    .where(Profile.id.in_(bindparam("keys")), Profile.barn_id == bindparam("barn_id"))
)
HORSE_LIMITS_QUERY = (
    select(HorseLimit, HorseLimitOverride)
    .outerjoin(
        HorseLimitOverride,
        and_(
            HorseLimitOverride.barn_id == HorseLimit.barn_id,
            HorseLimitOverride.trainer_profile_id == HorseLimit.trainer_profile_id,
            HorseLimitOverride.date.between(bindparam("first_date"), bindparam("last_date")),
            ~HorseLimitOverride.is_deleted,
        ),
    )
    .where(HorseLimit.trainer_profile_id.in_(bindparam("keys")), build_undeleted_filter(HorseLimit))
)
VENUES_QUERY = (
    select(Venue, VenueBlock)
    .outerjoin(VenueBlock, and_(VenueBlock.venue_id == Venue.id, build_period_filter(VenueBlock)))
    .where(Venue.id.in_(bindparam("keys")), build_undeleted_filter(Venue))
)
HORSES_QUERY = (
    select(Horse, HorseRestPeriod)
    .outerjoin(
        HorseRestPeriod,
        and_(HorseRestPeriod.horse_id == Horse.id, build_period_filter(HorseRestPeriod)),
    )
    .join(Profile, Profile.id == Horse.owner_profile_id)
    .where(Horse.id.in_(bindparam("keys")), build_undeleted_filter(Horse))
    .where(Profile.state != "removed")
)
ENTRIES_QUERY = union_all(
    select_entries(Booking).where(build_booked_filter(Booking)),
    # To the rules, a mirrored time is a lesson without a client, horse, venue or class.
    select_entries(MirroredBusyTime, kind=literal("lesson")).where(
        build_undeleted_filter(MirroredBusyTime), MirroredBusyTime.date.in_(bindparam("dates"))
    ),
    select_entries(GroupClass, kind=literal("class")).where(build_booked_filter(GroupClass)),
)
LEVELS_QUERY = (
    select(Level, RiderLevel)
    .outerjoin(
        RiderLevel,
        and_(RiderLevel.level_id == Level.id, RiderLevel.client_profile_id.in_(bindparam("keys"))),
    )
    .where(build_undeleted_filter(Level))
)
UPCOMING_COUNT_QUERY = select(func.count()).where(
    Booking.client_profile_id.in_(bindparam("client_ids")), Booking.date >= bindparam("first_date")
)
POLICY_QUERY = (
    select(BookingPolicy, UPCOMING_COUNT_QUERY.scalar_subquery())
    .outerjoin_from(Barn, BookingPolicy, BookingPolicy.barn_id == Barn.id)
    .where(Barn.id == bindparam("barn_id"))
)


def load_rule_context(
    write: BarnWrite, entries: Sequence[ScheduleEntry], *, is_staff: bool
) -> RuleContext:
    schedule = load_schedule(write, entries)
    context = RuleContext(schedule=schedule, now=write.barn_time, is_staff=is_staff)
    if is_staff:
        return context
    limits = load_policy_limits(write, entries)
    if limits.max_upcoming_lessons:
        for entry in load_other_client_entries(write, entries):
            schedule.entries_by_date[entry.date].append(entry)
    return replace(context, policy_limits=limits)


def load_policy_limits(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> PolicyLimits:
    parameters = {
        "barn_id": write.barn.id,
        "client_ids": list({entry.client_profile_id for entry in entries}),
        "first_date": write.barn_time.date,
    }
    policy, upcoming_count = write.session.execute(POLICY_QUERY, parameters).one()
    limits = PolicyLimits()
    if policy:
        limits = resolve_policy_limits(policy, write.barn_time, write.barn.time_zone)
    # An upper bound, which saves most bookings from loading their client's other lessons.
    can_reach_default_limit = upcoming_count + len(entries) > DEFAULT_MAX_UPCOMING_LESSONS
    if limits.max_upcoming_lessons is None and can_reach_default_limit:
        return replace(limits, max_upcoming_lessons=DEFAULT_MAX_UPCOMING_LESSONS)
    return limits


def load_other_client_entries(
    write: BarnWrite, entries: Sequence[ScheduleEntry]
) -> list[ScheduleEntry]:
    """Load the upcoming bookings that the clients of `entries` have on any other date."""
    query = select(*BOOKING_ENTRY_COLUMNS).where(
        Booking.barn_id == write.barn.id,
        Booking.client_profile_id.in_({entry.client_profile_id for entry in entries}),
        Booking.state == "booked",
        Booking.date >= write.barn_time.date,
        Booking.date.not_in({entry.date for entry in entries}),
    )
    return [build_booking_entry(row) for row in write.session.execute(query)]


def load_schedule(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> Schedule:
    """Load everything booked on the dates of `entries`, and their trainers, venues and horses."""
    dates = {entry.date for entry in entries}
    trainer_ids = {entry.trainer_profile_id for entry in entries}
    horse_trainer_ids = {entry.trainer_profile_id for entry in entries if entry.kind == "training"}
    venue_ids = {entry.venue_id for entry in entries if entry.venue_id}
    horse_ids = {entry.horse_id for entry in entries if entry.horse_id}

    [barn_hours], hours_exceptions = load_joined_rows(
        write, BARN_HOURS_QUERY, {write.barn.id}, dates
    )
    trainers, trainer_hours = load_joined_rows(write, TRAINERS_QUERY, trainer_ids, dates)
    horse_limits, overrides = load_joined_rows(write, HORSE_LIMITS_QUERY, horse_trainer_ids, dates)
    venues, venue_blocks = load_joined_rows(write, VENUES_QUERY, venue_ids, dates)
    horses, rest_periods = load_joined_rows(write, HORSES_QUERY, horse_ids, dates)
    entries_by_date = load_entries_by_date(write, dates)
    rider_ids = collect_rider_ids_needing_level(entries, entries_by_date)
    levels, rider_levels = load_joined_rows(write, LEVELS_QUERY, rider_ids, dates)
    return Schedule(
        barn_weekly=barn_hours.weekly,
        hours_exceptions=hours_exceptions,
        trainers=[
            trainer
            for trainer in trainers
            if trainer.is_member and not trainer.has_access_ended(write.now)
        ],
        trainer_hours=trainer_hours,
        horse_limits=horse_limits,
        horse_limit_overrides=overrides,
        venues=venues,
        venue_blocks=venue_blocks,
        horses=horses,
        horse_rest_periods=rest_periods,
        levels=levels,
        rider_levels=rider_levels,
        entries_by_date=entries_by_date,
    )


def collect_rider_ids_needing_level(
    entries: Sequence[ScheduleEntry], entries_by_date: dict[date, list[ScheduleEntry]]
) -> set[UUID]:
    class_ids = {entry.id for entry in chain(*entries_by_date.values()) if entry.min_level_id}
    seats = [entry for entry in entries if entry.group_class_id in class_ids]
    return {seat.client_profile_id for seat in seats if seat.client_profile_id}


def load_joined_rows(
    write: BarnWrite, query: Select[RowT, ChildT], keys: set[UUID], dates: set[date]
) -> tuple[list[RowT], list[ChildT]]:
    """Run an outer join, and return its distinct parent rows and its child rows."""
    if not keys:
        return [], []
    parameters = {
        "barn_id": write.barn.id,
        "keys": list(keys),
        "first_date": min(dates, default=None),
        "last_date": max(dates, default=None),
    }
    pairs = write.session.execute(query, parameters).all()
    return list({parent for parent, _ in pairs}), [child for _, child in pairs if child]


def load_entries_by_date(
    write: BarnWrite, dates: set[date]
) -> defaultdict[date, list[ScheduleEntry]]:
    parameters = {"barn_id": write.barn.id, "dates": list(dates)}
    entries_by_date = defaultdict(list)
    for row in write.session.execute(ENTRIES_QUERY, parameters).all():
        entry = build_class_entry(row) if row.kind == "class" else build_booking_entry(row)
        entries_by_date[entry.date].append(entry)
    return entries_by_date
