"""Conversion of bookings and group classes to the entries that the rules read."""

from tackboard.availability.intervals import WHOLE_DAY
from tackboard.booking_rules.schedule import ScheduleEntry
from tackboard.booking_rules.schedule_rows import BookingRow, GroupClassRow
from tackboard.models import Booking, GroupClass

ScheduledRow = Booking | GroupClass


def build_entry(row: ScheduledRow) -> ScheduleEntry:
    return build_booking_entry(row) if isinstance(row, Booking) else build_class_entry(row)


def build_booking_entry(booking: Booking | BookingRow) -> ScheduleEntry:
    return ScheduleEntry(
        id=booking.id,
        kind=booking.kind if booking.group_class_id is None else "seat",
        date=booking.date,
        start=booking.start or WHOLE_DAY.start,
        end=booking.end or WHOLE_DAY.end,
        trainer_profile_id=booking.trainer_profile_id,
        client_profile_id=booking.client_profile_id,
        horse_id=booking.horse_id,
        venue_id=booking.venue_id,
        group_class_id=booking.group_class_id,
        rider_count=1,
        is_in_staff_series=bool(booking.series_id)
        and booking.created_by != booking.client_profile_id,
    )


def build_class_entry(group_class: GroupClass | GroupClassRow) -> ScheduleEntry:
    return ScheduleEntry(
        id=group_class.id,
        kind="class",
        date=group_class.date,
        start=group_class.start,
        end=group_class.end,
        trainer_profile_id=group_class.trainer_profile_id,
        client_profile_id=None,
        horse_id=None,
        venue_id=group_class.venue_id,
        group_class_id=None,
        rider_count=group_class.capacity,
        audience=group_class.audience,
        min_level_id=group_class.min_level_id,
    )


def count_minutes(entry: ScheduleEntry) -> int:
    start_hour, start_minute = map(int, entry.start.split(":"))
    end_hour, end_minute = map(int, entry.end.split(":"))
    return (end_hour - start_hour) * 60 + end_minute - start_minute
