"""Editing a series from one of its occurrences on."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import date
from functools import partial
from uuid import UUID

from pydantic import MISSING
from pydantic.alias_generators import to_camel

from tackboard.booking_rules.batch_check import list_horse_conflicts
from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule_loader import load_schedule
from tackboard.bookings.edits import assign_booking_horse, update_booking_note
from tackboard.bookings.lookups import check_category_ids
from tackboard.bookings.moves import move_bookings
from tackboard.bookings.preconditions import require_booked
from tackboard.bookings.roster import list_seats
from tackboard.bookings.schemas import (
    AssignBookingHorsePayload,
    BookingMove,
    UpdateBookingNotePayload,
)
from tackboard.bookings.series_limits import check_next_date
from tackboard.bookings.series_pattern import shift_pattern_date
from tackboard.bookings.series_records import get_pattern_date, list_following_rows
from tackboard.core.errors import InvalidFieldError, NotFoundError
from tackboard.group_classes.schemas import GroupClassEdit
from tackboard.group_classes.updates import update_group_classes
from tackboard.levels.replacements import resolve_payload_min_level
from tackboard.models import Booking, GroupClass, Horse, Series, Venue
from tackboard.permissions import (
    can_manage_barn,
    can_see_booking,
    can_see_horse,
    is_trainer,
    require_permission,
)
from tackboard.series.schemas import UpdateSeriesPayload
from tackboard.transactions.edit_log import EditLog
from tackboard.transactions.edits import dump_edited_fields, edit_row
from tackboard.transactions.field_units import FieldValues, get_version
from tackboard.transactions.rows import get_member, get_row, get_undeleted_row, list_rows
from tackboard.transactions.writes import ProfileWrite

EDITABLE_FIELDS = {
    "lesson": {*BookingMove.model_fields, "horse_id", "note"},
    "training": {*BookingMove.model_fields, "note"} - {"start", "end"},
    "class": set(GroupClassEdit.model_fields),
    "seat": {"horse_id", "note"},
}


def update_series(write: ProfileWrite, payload: UpdateSeriesPayload) -> None:
    series = get_row(write, Series, payload.id)
    require_permission(can_see_booking, write.actor, series)
    values = dump_edited_fields(resolve_payload_min_level(write, payload))
    check_values(write, series, values)
    occurrence = get_occurrence(write, series, payload.occurrence_id)
    following_rows = list_following_rows(write, series, occurrence)
    if series.state == "ended" and not following_rows:
        require_booked(occurrence)
    rows = [row for row in following_rows if row.id not in payload.excluded_ids]

    # Each occurrence reports its own collisions, which those of the series would repeat.
    series_write = replace(write, edit_log=EditLog())
    edit_template(series_write, series, {key: values[key] for key in values if key != "date"})
    edits = {row.id: values for row in rows}
    if payload.date is not MISSING:
        dates = shift_pattern(
            series_write, series, rows, get_pattern_date(occurrence), payload.date
        )
        edits = {row_id: {**values, "date": day} for row_id, day in dates.items()}

    if series.kind == "class":
        update_group_classes(write, [GroupClassEdit(id=key, **edits[key]) for key in edits])
    elif series.kind != "seat":
        move_bookings(write, [BookingMove(booking_id=key, **edits[key]) for key in edits])
    if payload.date is not MISSING:
        # The rules above check no date if every occurrence is cancelled or excluded.
        check_next_date(write, series, field="date")
    if payload.horse_id is not MISSING:
        assign_horse_where_free(write, rows, payload.horse_id)
    if payload.note is not MISSING:
        for row in rows:
            update_booking_note(
                write, UpdateBookingNotePayload(booking_id=row.id, note=payload.note)
            )


def check_values(write: ProfileWrite, series: Series, values: FieldValues) -> None:
    if invalid_fields := values.keys() - EDITABLE_FIELDS[series.kind]:
        field = to_camel(min(invalid_fields))
        raise InvalidFieldError(field, f"{field} cannot be set for a series of kind {series.kind}")
    if values.get("trainer_profile_id") not in (None, series.trainer_profile_id):
        require_permission(can_manage_barn, write.actor)
        get_member(write, values["trainer_profile_id"], is_trainer)
    if venue_id := values.get("venue_id"):
        get_row(write, Venue, venue_id)
    if horse_id := values.get("horse_id"):
        require_permission(can_see_horse, write.actor, get_undeleted_row(write, Horse, horse_id))
    check_category_ids(write, {values.get("category_id")})


def get_occurrence(write: ProfileWrite, series: Series, occurrence_id: UUID) -> ScheduledRow:
    occurrence: ScheduledRow = (
        get_row(write, GroupClass, occurrence_id)
        if series.kind == "class"
        else get_row(write, Booking, occurrence_id)
    )
    if occurrence.series_id != series.id:
        raise NotFoundError(type(occurrence), occurrence_id)
    return occurrence


def edit_template(write: ProfileWrite, series: Series, values: FieldValues) -> None:
    changes = edit_row(write, series, values)
    if "note" in changes:
        series.note_author_id = write.actor.id if series.note else None
    if "horse_id" in changes:
        series.horse_name = get_row(write, Horse, series.horse_id).name if series.horse_id else None
    for seat_series in list_seat_series(write, series):
        seat_series.trainer_profile_id = series.trainer_profile_id


def shift_pattern(
    write: ProfileWrite,
    series: Series,
    rows: Sequence[ScheduledRow],
    old_date: date,
    new_date: date,
) -> Mapping[UUID, date]:
    """Return the new date of each of `rows`; the pattern follows unless it was edited later."""
    shift_date = partial(shift_pattern_date, series, old_date=old_date, new_date=new_date)
    dates = {row.id: shift_date(get_pattern_date(row)) for row in rows}
    if get_version(series, "next_dates").updated_at > write.updated_at:
        return dates
    for row in rows:
        row.original_date = dates[row.id]
    for seat in list_seats(write, dates):
        if seat.series_id and seat.group_class_id:
            seat.original_date = dates[seat.group_class_id]
    for seat_series in list_seat_series(write, series):
        if seat_series.next_date >= old_date:
            seat_series.next_dates = [shift_date(seat_series.next_date)]
    edit_row(write, series, {"next_dates": [shift_date(day) for day in series.next_dates]})
    return dates


def list_seat_series(write: ProfileWrite, class_series: Series) -> Sequence[Series]:
    return list_rows(
        write, Series, Series.class_series_id == class_series.id, Series.state != "ended"
    )


def assign_horse_where_free(
    write: ProfileWrite, rows: Sequence[ScheduledRow], horse_id: UUID | None
) -> None:
    entries = [replace(build_entry(row), horse_id=horse_id) for row in rows]
    conflicts = list_horse_conflicts(entries, load_schedule(write, entries))
    refused_ids = {conflict.booking_id for conflict in conflicts}
    if booking_ids := [row.id for row in rows if row.id not in refused_ids]:
        assign_booking_horse(
            write, AssignBookingHorsePayload(booking_ids=booking_ids, horse_id=horse_id)
        )
