"""What a new booking inherits from the template of a stored series."""

from collections.abc import Sequence

from tackboard.bookings.series_pattern import list_pattern_dates
from tackboard.bookings.series_records import load_series_by_id
from tackboard.models import Booking, GroupClass, Horse, Series
from tackboard.permissions import can_see_horse
from tackboard.transactions.rows import find_row, get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def apply_stored_templates(write: ProfileWrite, bookings: Sequence[Booking]) -> list[Booking]:
    """Keep a repeated note's author, and the horse that staff gave the series of a client.

    Return the bookings that inherit such a horse, whose rules the client's phone cannot check.
    """
    series_by_id = load_series_by_id(write, bookings)
    inheriting_bookings = []
    for booking in bookings:
        if not (series := series_by_id.get(booking.series_id)):
            continue
        if booking.note == series.note:
            booking.note_author_id = series.note_author_id
        horse = get_row(write, Horse, booking.horse_id) if booking.horse_id else None
        if horse and booking.kind == "lesson" and not can_see_horse(write.actor, horse):
            booking.horse_id = booking.horse_name = None
            if continues_pattern(write, series, booking):
                booking.horse_id, booking.horse_name = series.horse_id, series.horse_name
                inheriting_bookings.append(booking)
    return inheriting_bookings


def continues_pattern(write: BarnWrite, series: Series, booking: Booking) -> bool:
    if booking.group_class_id is not None:
        class_series_id = get_row(write, GroupClass, booking.group_class_id).series_id
        return class_series_id is not None and class_series_id == series.class_series_id
    is_pattern_date = booking.date in list_pattern_dates(series, booking.date)
    return is_pattern_date and booking.start == series.start


def has_template_horse(write: BarnWrite, booking: Booking) -> bool:
    series = find_row(write, Series, booking.series_id) if booking.series_id else None
    return series is not None and series.horse_id == booking.horse_id
