"""The one statement that loads what a check of some entries reads."""

from collections.abc import Sequence
from datetime import date, timedelta

from msgspec import Struct
from sqlalchemy import ColumnElement, Select, bindparam, func, or_, select

from tackboard import models
from tackboard.booking_rules import schedule_rows as rows
from tackboard.booking_rules.rules import MAX_STAFF_DAYS_BACK
from tackboard.booking_rules.schedule import ScheduleEntry
from tackboard.core.combined_query import CombinedQuery
from tackboard.models import Booking, GroupClass
from tackboard.models.base import BarnRow, DeletableBarnRow
from tackboard.transactions.writes import BarnWrite

TRAINER_IDS = bindparam("trainer_ids", expanding=True, type_=Booking.id.type)
CLIENT_IDS = bindparam("client_ids", expanding=True, type_=Booking.id.type)
HORSE_IDS = bindparam("horse_ids", expanding=True, type_=Booking.id.type)
VENUE_IDS = bindparam("venue_ids", expanding=True, type_=Booking.id.type)
CLASS_IDS = bindparam("class_ids", expanding=True, type_=Booking.id.type)
DATES = bindparam("dates", expanding=True, type_=Booking.date.type)


def select_rows(model: type[BarnRow], row_type: type[Struct]) -> Select[*tuple[object, ...]]:
    """Select the fields of `row_type` that `model` has, from the barn's undeleted rows."""
    columns = model.__table__.columns
    query = select(*(column for column in columns if column.name in row_type.__struct_fields__))
    if issubclass(model, DeletableBarnRow):
        query = query.where(~model.is_deleted)
    return query.where(model.barn_id == bindparam("barn_id"))


def build_period_filter(
    model: type[models.HoursException | models.VenueBlock | models.HorseRestPeriod],
) -> ColumnElement[bool]:
    return (model.end_date >= bindparam("first_date")) & (
        model.start_date <= bindparam("last_date")
    )


SCHEDULE_QUERY = CombinedQuery(
    rows.ScheduleRows,
    barn_hours=select_rows(models.BarnHours, rows.BarnHoursRow),
    trainer_hours=select_rows(models.TrainerHours, rows.TrainerHoursRow).where(
        models.TrainerHours.trainer_profile_id.in_(TRAINER_IDS)
    ),
    hours_exceptions=select_rows(models.HoursException, rows.HoursExceptionRow).where(
        build_period_filter(models.HoursException)
    ),
    horse_limits=select_rows(models.HorseLimit, rows.HorseLimitRow).where(
        models.HorseLimit.trainer_profile_id.in_(TRAINER_IDS)
    ),
    horse_limit_overrides=select_rows(models.HorseLimitOverride, rows.HorseLimitOverrideRow).where(
        models.HorseLimitOverride.date.in_(DATES)
    ),
    venues=select_rows(models.Venue, rows.VenueRow).where(models.Venue.id.in_(VENUE_IDS)),
    venue_blocks=select_rows(models.VenueBlock, rows.VenueBlockRow).where(
        build_period_filter(models.VenueBlock)
    ),
    horses=select_rows(models.Horse, rows.HorseRow)
    .join(models.Profile, models.Profile.id == models.Horse.owner_profile_id)
    .where(models.Horse.id.in_(HORSE_IDS), models.Profile.state != "removed"),
    horse_rest_periods=select_rows(models.HorseRestPeriod, rows.HorseRestPeriodRow).where(
        build_period_filter(models.HorseRestPeriod)
    ),
    levels=select_rows(models.Level, rows.LevelRow),
    rider_levels=select_rows(models.RiderLevel, rows.RiderLevelRow).where(
        models.RiderLevel.client_profile_id.in_(CLIENT_IDS)
    ),
    bookings=select_rows(Booking, rows.BookingRow).where(
        Booking.date.in_(DATES),
        Booking.state == "booked",
        # No rule compares two entries that share none of these.
        or_(
            Booking.trainer_profile_id.in_(TRAINER_IDS),
            Booking.client_profile_id.in_(CLIENT_IDS),
            Booking.horse_id.in_(HORSE_IDS),
            Booking.venue_id.in_(VENUE_IDS),
            Booking.group_class_id.in_(CLASS_IDS),
        ),
    ),
    mirrored_busy_times=select_rows(models.MirroredBusyTime, rows.BookingRow).where(
        models.MirroredBusyTime.date.in_(DATES)
    ),
    group_classes=select_rows(GroupClass, rows.GroupClassRow).where(
        GroupClass.date.in_(DATES), GroupClass.state == "booked"
    ),
    policies=select_rows(models.BookingPolicy, rows.PolicyRow),
    assignments=select_rows(models.Assignment, rows.AssignmentRow).where(
        models.Assignment.client_profile_id.in_(CLIENT_IDS)
    ),
    booking_counts=select(
        Booking.client_profile_id,
        Booking.created_by,
        func.count().label("stored_count"),
        func.count().filter(Booking.date >= bindparam("today")).label("upcoming_count"),
    )
    .where(
        Booking.client_profile_id.in_(CLIENT_IDS), Booking.date >= bindparam("first_bookable_date")
    )
    .group_by(Booking.client_profile_id, Booking.created_by),
)


def get_first_bookable_date(write: BarnWrite) -> date:
    return write.barn_time.date - timedelta(days=MAX_STAFF_DAYS_BACK)


def load_schedule_rows(write: BarnWrite, entries: Sequence[ScheduleEntry]) -> rows.ScheduleRows:
    dates = {entry.date for entry in entries}
    return SCHEDULE_QUERY.load_result(
        write.session,
        barn_id=write.barn.id,
        today=write.barn_time.date,
        first_bookable_date=get_first_bookable_date(write),
        dates=list(dates),
        first_date=min(dates, default=None),
        last_date=max(dates, default=None),
        trainer_ids=list({entry.trainer_profile_id for entry in entries}),
        client_ids=list({entry.client_profile_id for entry in entries} - {None}),
        horse_ids=list({entry.horse_id for entry in entries} - {None}),
        venue_ids=list({entry.venue_id for entry in entries} - {None}),
        class_ids=list({entry.group_class_id for entry in entries} - {None}),
    )
