"""Creating, extending and ending the `Series` rows that bookings and classes name."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_

from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.bookings.schemas import SeriesFields
from tackboard.bookings.series_limits import check_next_date, check_series_count
from tackboard.bookings.series_pattern import advance_pattern
from tackboard.models import Booking, GroupClass, Series, Venue
from tackboard.permissions import can_see_booking, is_staff_for_booking
from tackboard.transactions.rows import get_row, list_rows, resync_rows
from tackboard.transactions.writes import BarnWrite, ProfileWrite

SLOT_COLUMNS = ("trainer_profile_id", "category_id", "venue_id", "off_site_text", "start", "end")
RIDER_COLUMNS = ("client_profile_id", "horse_id", "horse_name", "note", "note_author_id")
TEMPLATE_COLUMNS = {
    "lesson": (*SLOT_COLUMNS, *RIDER_COLUMNS),
    "training": (*SLOT_COLUMNS, *RIDER_COLUMNS),
    "class": (*SLOT_COLUMNS, "title", "capacity", "audience", "min_level_id"),
    "seat": ("trainer_profile_id", *RIDER_COLUMNS),
}


def get_template_values(kind: str, source: ScheduledRow | Series) -> dict[str, object]:
    return {column: getattr(source, column) for column in TEMPLATE_COLUMNS[kind]}


def get_pattern_date(row: ScheduledRow) -> date:
    return row.original_date or row.date


def set_original_date(new_row: ScheduledRow) -> None:
    new_row.original_date = get_pattern_date(new_row) if new_row.series_id else None


def load_series_by_id(write: BarnWrite, rows: Sequence[ScheduledRow]) -> dict[UUID | None, Series]:
    series_ids = {row.series_id for row in rows if row.series_id}
    if not series_ids:
        return {}
    return {series.id: series for series in list_rows(write, Series, Series.id.in_(series_ids))}


def store_series(
    write: ProfileWrite, new_rows: Sequence[ScheduledRow], requests: Sequence[SeriesFields]
) -> None:
    """Create the series of each new `series_id` in `new_rows`, and extend that of a stored one."""
    open_ended_ids = {request.series_id for request in requests if request.is_open_ended}
    rows_by_series_id = defaultdict(list)
    for row in new_rows:
        if row.series_id is not None:
            rows_by_series_id[row.series_id].append(row)

    stored_series = load_series_by_id(write, new_rows)
    new_series = []
    for series_id, rows in rows_by_series_id.items():
        series = stored_series.get(series_id)
        if series is None:
            series = build_series(write, series_id, rows)
            new_series.append(series)
        # Refused rows change nothing, so that a series which was never booked does not continue.
        if any(row.state == "booked" for row in rows):
            extend_series(write, series, rows, is_open_ended=series_id in open_ended_ids)
    if new_series:
        check_series_count(write, len(new_series))
        write.add_rows(*new_series)


def build_series(write: ProfileWrite, series_id: UUID, rows: Sequence[ScheduledRow]) -> Series:
    """Take the template from the first of `rows`, and the pattern from the dates of all."""
    first_row = rows[0]
    kind = build_entry(first_row).kind
    series = Series(
        **get_template_values(kind, first_row),
        id=series_id,
        kind=kind,
        state="ended",
        created_by=write.actor.id,
        repeat_weeks=first_row.repeat_weeks or 1,
    )
    dates = sorted(map(get_pattern_date, rows))
    if isinstance(first_row, Booking) and first_row.group_class_id is not None:
        series.class_series_id = get_row(write, GroupClass, first_row.group_class_id).series_id
        # The earlier classes may precede a change of their weekday.
        dates = dates[-1:]
    if series.class_series_id is not None:
        # The first class may have a substitute.
        class_series = get_row(write, Series, series.class_series_id)
        series.trainer_profile_id = class_series.trainer_profile_id
    advance_pattern(series, dates, dates[-1])
    check_next_date(write, series, field="originalDate")
    return series


def extend_series(
    write: ProfileWrite, series: Series, rows: Sequence[ScheduledRow], *, is_open_ended: bool
) -> None:
    advance_pattern(series, series.next_dates, max(map(get_pattern_date, rows)))
    check_next_date(write, series, field="originalDate")
    if series.state != "openEnded":
        series.state = "openEnded" if is_open_ended else "fixedTerm"
    if has_deleted_venue(write, series):
        series.venue_id, series.off_site_text = rows[0].venue_id, rows[0].off_site_text


def has_deleted_venue(write: BarnWrite, series: Series) -> bool:
    return series.venue_id is not None and get_row(write, Venue, series.venue_id).is_deleted


def list_following_rows(
    write: ProfileWrite, series: Series, row: ScheduledRow
) -> list[ScheduledRow]:
    """Return the booked occurrences from `row` on; a trainer's omit those of a substitute."""
    model = type(row)
    rows: Sequence[ScheduledRow] = list_rows(
        write,
        model,
        model.series_id == series.id,
        model.original_date >= get_pattern_date(row),
        model.state == "booked",
    )
    is_client = write.actor.id == series.client_profile_id
    own_rows = [other for other in rows if is_client or is_staff_for_booking(write.actor, other)]
    return sorted(own_rows, key=get_pattern_date)


def build_current_series_condition(write: BarnWrite) -> ColumnElement[bool]:
    """Match the series that have not ended and have a date ahead, which pass to a successor."""
    has_date_ahead = [
        exists().where(model.series_id == Series.id, model.date >= write.barn_time.date)
        for model in (Booking, GroupClass)
    ]
    return and_(Series.state != "ended", or_(Series.state == "openEnded", *has_date_ahead))


def end_series_of_rows(write: ProfileWrite, rows: Sequence[ScheduledRow]) -> list[ScheduledRow]:
    """End each series of `rows` that the actor can see, with those of a class's regular riders.

    Return `rows` and the later occurrences, which the actor's phone may not have pulled yet.
    """
    latest_first = sorted(rows, key=get_pattern_date, reverse=True)
    first_rows_by_series_id = {row.series_id: row for row in latest_first}
    ended_rows = list(rows)
    for series in list_rows(write, Series, Series.id.in_(first_rows_by_series_id)):
        if can_see_booking(write.actor, series):
            end_series(write, or_(Series.id == series.id, Series.class_series_id == series.id))
            ended_rows += list_following_rows(write, series, first_rows_by_series_id[series.id])
    return list(dict.fromkeys(ended_rows))


def end_series(write: BarnWrite, *conditions: ColumnElement[bool]) -> None:
    resync_rows(write, Series, Series.state != "ended", *conditions, state="ended")


def remove_template_horses(write: BarnWrite, *conditions: ColumnElement[bool]) -> None:
    """End the matching series of training days; the others continue without their horse."""
    end_series(write, Series.kind == "training", *conditions)
    resync_rows(
        write, Series, Series.kind != "training", *conditions, horse_id=None, horse_name=None
    )
