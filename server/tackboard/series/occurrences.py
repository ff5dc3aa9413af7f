"""Booking further dates of a series from its template."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tackboard.booking_rules.batch_check import list_row_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.booking_horses import check_with_optional_horses
from tackboard.bookings.creation import cancel_conflicting_rows
from tackboard.bookings.insertion import build_booking, insert_bookings
from tackboard.bookings.schemas import NewBooking
from tackboard.bookings.series_records import get_pattern_date, get_template_values
from tackboard.models import Booking, GroupClass, Profile, Series
from tackboard.permissions import is_staff
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite

DatesBySeries = Mapping[Series, Sequence[date]]


def add_occurrences(write: BarnWrite, dates_by_series: DatesBySeries) -> list[ScheduledRow]:
    """Store the occurrences that pass the rules, and return the others with a `conflict_code`."""
    rows: list[ScheduledRow] = [
        # Classes come first, because seats need them.
        *add_classes(write, dates_by_series),
        *add_bookings(write, dates_by_series, is_created_by_staff=True),
        *add_bookings(write, dates_by_series, is_created_by_staff=False),
    ]
    # A row is as old as its template, so that it supersedes no queued edit of its series.
    edit_times: dict[UUID | None, datetime] = {row.id: row.updated_at for row in dates_by_series}
    for row in rows:
        row.initial_updated_at = edit_times[row.series_id]
    return [row for row in rows if row.conflict_code]


def add_classes(write: BarnWrite, dates_by_series: DatesBySeries) -> list[GroupClass]:
    rows = [
        GroupClass(**build_values(series, day), state="booked", created_by=series.created_by)
        for series, dates in dates_by_series.items()
        if series.kind == "class"
        for day in dates
    ]
    cancel_conflicting_rows(write, rows, list_row_conflicts(write, rows, is_staff=True))
    write.add_rows(*(row for row in rows if row.state == "booked"))
    return rows


def add_bookings(
    write: BarnWrite, dates_by_series: DatesBySeries, *, is_created_by_staff: bool
) -> list[Booking]:
    """Check the series of staff or of clients, under the rules that bind their creators."""
    rows = [
        row
        for series, dates in dates_by_series.items()
        if series.kind != "class"
        and is_staff(get_row(write, Profile, series.created_by)) == is_created_by_staff
        for row in build_bookings(write, series, dates)
    ]
    # Under the limit of upcoming lessons, the earliest date of any series takes precedence.
    rows.sort(key=lambda row: row.date)
    context = load_rule_context(write, list(map(build_entry, rows)), is_staff=is_created_by_staff)
    lessons = [row for row in rows if row.kind == "lesson"]
    result = check_with_optional_horses(write, rows, context, optional_for=lessons)
    cancel_conflicting_rows(write, rows, result.conflicts)
    insert_bookings(write, [row for row in rows if row.state == "booked"])
    return rows


def build_bookings(write: BarnWrite, series: Series, dates: Sequence[date]) -> list[Booking]:
    rows = [
        build_booking(write, NewBooking.model_validate(values), created_by=series.created_by)
        for values in list_booking_values(write, series, dates)
    ]
    for row in rows:
        row.note_author_id = series.note_author_id
    return rows


def list_booking_values(
    write: BarnWrite, series: Series, dates: Sequence[date]
) -> list[dict[str, object]]:
    """A seat omits the classes that were skipped or cancelled, or in which its client had one."""
    if series.kind != "seat":
        return [build_values(series, day) | {"kind": series.kind} for day in dates]
    client_seats = select(Booking.id).where(
        Booking.group_class_id == GroupClass.id,
        Booking.client_profile_id == series.client_profile_id,
    )
    group_classes = list_rows(
        write,
        GroupClass,
        GroupClass.series_id == series.class_series_id,
        GroupClass.original_date.in_(dates),
        GroupClass.state == "booked",
        ~client_seats.exists(),
    )
    return [
        build_values(series, row.date) | {"kind": "lesson", "group_class_id": row.id}
        for row in sorted(group_classes, key=get_pattern_date)
    ]


def build_values(series: Series, day: date) -> dict[str, object]:
    return get_template_values(series.kind, series) | {
        "id": uuid4(),
        "date": day,
        "original_date": day,
        "series_id": series.id,
        "repeat_weeks": series.repeat_weeks,
    }
