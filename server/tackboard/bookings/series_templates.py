"""What a new booking inherits from the template of a stored series."""

from collections.abc import Sequence

from tackboard.booking_rules.batch_check import list_horse_conflicts
from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.schedule_loader import load_schedule
from tackboard.bookings.series_pattern import list_pattern_dates
from tackboard.models import Booking, GroupClass, Horse, Series
from tackboard.permissions import can_see_horse
from tackboard.transactions.rows import find_row, get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def apply_stored_templates(write: ProfileWrite, bookings: Sequence[Booking]) -> None:
    """Keep a repeated note's author, and the horse that staff gave the series of a client."""
    series_ids = {booking.series_id for booking in bookings if booking.series_id}
    series_by_id = {series_id: find_row(write, Series, series_id) for series_id in series_ids}
    inheriting_bookings = []
    for booking in bookings:
        if not (booking.series_id and (series := series_by_id[booking.series_id])):
            continue
        if booking.note == series.note:
            booking.note_author_id = series.note_author_id
        horse = get_row(write, Horse, booking.horse_id) if booking.horse_id else None
        if horse and booking.kind == "lesson" and not can_see_horse(write.actor, horse):
            booking.horse_id = booking.horse_name = None
            if continues_pattern(write, series, booking):
                booking.horse_id, booking.horse_name = series.horse_id, series.horse_name
                inheriting_bookings.append(booking)
    # The client's phone lacks the horse's schedule, so it could not check these.
    remove_unavailable_horses(write, inheriting_bookings)


def continues_pattern(write: BarnWrite, series: Series, booking: Booking) -> bool:
    if booking.group_class_id is not None:
        class_series_id = get_row(write, GroupClass, booking.group_class_id).series_id
        return class_series_id is not None and class_series_id == series.class_series_id
    is_pattern_date = booking.date in list_pattern_dates(series, booking.date)
    return is_pattern_date and booking.start == series.start


def has_template_horse(write: BarnWrite, booking: Booking) -> bool:
    series = find_row(write, Series, booking.series_id) if booking.series_id else None
    return series is not None and series.horse_id == booking.horse_id


def remove_unavailable_horses(write: BarnWrite, bookings: Sequence[Booking]) -> None:
    """Take its horse from each new lesson or seat that breaks a horse rule."""
    lessons_by_id = {row.id: row for row in bookings if row.kind == "lesson" and row.horse_id}
    if not lessons_by_id:
        return
    entries = [build_entry(lesson) for lesson in lessons_by_id.values()]
    for conflict in list_horse_conflicts(entries, load_schedule(write, entries)):
        lesson = lessons_by_id[conflict.booking_id]
        lesson.horse_id = lesson.horse_name = None
