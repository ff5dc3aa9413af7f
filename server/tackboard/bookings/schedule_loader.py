"""Loading the part of a barn's schedule that a rule check reads."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from tackboard.availability.models import (
    BarnHours,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.barns.rows import RowT
from tackboard.barns.writes import BarnWrite
from tackboard.bookings.entries import ScheduledRow, build_entry
from tackboard.bookings.lookups import list_rows
from tackboard.bookings.models import Booking
from tackboard.bookings.rules import RuleContext
from tackboard.bookings.schedule import Schedule, ScheduleEntry
from tackboard.group_classes.models import GroupClass
from tackboard.horses.models import Horse, HorseRestPeriod
from tackboard.memberships.models import Profile


def load_rule_context(
    write: BarnWrite, entries: Sequence[ScheduleEntry], *, is_staff: bool
) -> RuleContext:
    return RuleContext(
        schedule=load_schedule(write, entries), now=write.barn_time, is_staff=is_staff
    )


def load_schedule(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> Schedule:
    """Load everything booked on the dates of `entries`, and their trainers, venues and horses."""
    dates = {entry.date for entry in entries}
    trainer_ids = {entry.trainer_profile_id for entry in entries}
    horse_trainer_ids = {entry.trainer_profile_id for entry in entries if entry.kind == "training"}
    venue_ids = {entry.venue_id for entry in entries if entry.venue_id}
    horse_ids = {entry.horse_id for entry in entries if entry.horse_id}
    [barn_hours] = list_rows(write, BarnHours)
    return Schedule(
        barn_weekly=barn_hours.weekly,
        hours_exceptions=list_rows(write, HoursException, build_date_filter(HoursException, dates)),
        trainers=[
            trainer
            for trainer in list_rows_by_key(write, Profile, Profile.id, trainer_ids)
            if trainer.is_member and not trainer.has_access_ended(write.now)
        ],
        trainer_hours=list_rows_by_key(
            write, TrainerHours, TrainerHours.trainer_profile_id, trainer_ids
        ),
        horse_limits=list_rows_by_key(
            write, HorseLimit, HorseLimit.trainer_profile_id, horse_trainer_ids
        ),
        horse_limit_overrides=list_rows_by_key(
            write,
            HorseLimitOverride,
            HorseLimitOverride.trainer_profile_id,
            horse_trainer_ids,
            HorseLimitOverride.date.in_(dates),
        ),
        venues=list_rows_by_key(write, Venue, Venue.id, venue_ids),
        venue_blocks=list_rows_by_key(
            write, VenueBlock, VenueBlock.venue_id, venue_ids, build_date_filter(VenueBlock, dates)
        ),
        horses=list_rows_by_key(write, Horse, Horse.id, horse_ids),
        horse_rest_periods=list_rows_by_key(
            write,
            HorseRestPeriod,
            HorseRestPeriod.horse_id,
            horse_ids,
            build_date_filter(HorseRestPeriod, dates),
        ),
        entries_by_date=load_entries_by_date(write, dates),
    )


def load_entries_by_date(
    write: BarnWrite, dates: set[date]
) -> defaultdict[date, list[ScheduleEntry]]:
    rows: list[ScheduledRow] = [
        *list_rows(write, Booking, Booking.date.in_(dates), Booking.state == "booked"),
        *list_rows(write, GroupClass, GroupClass.date.in_(dates), GroupClass.state == "booked"),
    ]
    entries_by_date = defaultdict(list)
    for row in rows:
        entries_by_date[row.date].append(build_entry(row))
    return entries_by_date


def build_date_filter(
    model: type[HoursException | VenueBlock | HorseRestPeriod], dates: set[date]
) -> ColumnElement[bool]:
    return and_(
        model.end_date >= min(dates, default=date.max),
        model.start_date <= max(dates, default=date.min),
    )


def list_rows_by_key(
    write: BarnWrite,
    model: type[RowT],
    key_column: InstrumentedAttribute[UUID],
    keys: set[UUID],
    *conditions: ColumnElement[bool],
) -> list[RowT]:
    return list_rows(write, model, key_column.in_(keys), *conditions) if keys else []
