"""The columns that a check reads from each table, which load much faster than ORM objects."""

import datetime
from uuid import UUID

from msgspec import Struct

from tackboard.models.availability import StoredTimeRange, StoredWeeklyRange
from tackboard.models.bookings import BookingKind
from tackboard.models.group_classes import ClassAudience


class BarnHoursRow(Struct):
    weekly: list[StoredWeeklyRange]


class TrainerHoursRow(Struct):
    trainer_profile_id: UUID
    weekly: list[StoredWeeklyRange]
    slot_minutes: int


class HoursExceptionRow(Struct):
    trainer_profile_id: UUID | None
    start_date: datetime.date
    end_date: datetime.date
    ranges: list[StoredTimeRange]


class HorseLimitRow(Struct):
    trainer_profile_id: UUID
    per_day: int


class HorseLimitOverrideRow(Struct):
    trainer_profile_id: UUID
    date: datetime.date
    limit: int


class VenueRow(Struct):
    id: UUID
    capacity: int


class VenueBlockRow(Struct):
    venue_id: UUID
    start_date: datetime.date
    start: str
    end_date: datetime.date
    end: str


class HorseRow(Struct):
    id: UUID
    owner_profile_id: UUID
    max_lessons_per_day: int | None


class HorseRestPeriodRow(Struct):
    horse_id: UUID
    start_date: datetime.date
    end_date: datetime.date


class LevelRow(Struct):
    id: UUID
    rank: int


class RiderLevelRow(Struct):
    client_profile_id: UUID
    level_id: UUID | None


class BookingRow(Struct):
    """The defaults describe a mirrored busy time: a lesson without a client, horse or venue."""

    id: UUID
    date: datetime.date
    start: str | None
    end: str | None
    trainer_profile_id: UUID
    kind: BookingKind = "lesson"
    client_profile_id: UUID | None = None
    horse_id: UUID | None = None
    venue_id: UUID | None = None
    group_class_id: UUID | None = None
    series_id: UUID | None = None
    created_by: UUID | None = None


class GroupClassRow(Struct):
    id: UUID
    date: datetime.date
    start: str
    end: str
    trainer_profile_id: UUID
    venue_id: UUID | None
    capacity: int
    audience: ClassAudience
    min_level_id: UUID | None


class PolicyRow(Struct):
    min_notice_hours: int | None
    max_days_ahead: int | None
    max_upcoming_lessons: int | None
    can_clients_book_lessons: bool


class AssignmentRow(Struct):
    client_profile_id: UUID
    trainer_profile_id: UUID


class BookingCountRow(Struct):
    """The bookings, in any state, that one profile created for a client in the booking window."""

    client_profile_id: UUID
    created_by: UUID
    stored_count: int
    upcoming_count: int


class ScheduleRows(Struct):
    barn_hours: list[BarnHoursRow]
    trainer_hours: list[TrainerHoursRow]
    hours_exceptions: list[HoursExceptionRow]
    horse_limits: list[HorseLimitRow]
    horse_limit_overrides: list[HorseLimitOverrideRow]
    venues: list[VenueRow]
    venue_blocks: list[VenueBlockRow]
    horses: list[HorseRow]
    horse_rest_periods: list[HorseRestPeriodRow]
    levels: list[LevelRow]
    rider_levels: list[RiderLevelRow]
    bookings: list[BookingRow]
    mirrored_busy_times: list[BookingRow]
    group_classes: list[GroupClassRow]
    policies: list[PolicyRow]
    assignments: list[AssignmentRow]
    booking_counts: list[BookingCountRow]
