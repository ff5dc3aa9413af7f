"""The scheduled job that keeps open-ended series booked ahead."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, select

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.descriptions import describe_rows
from tackboard.bookings.messages import explain_conflicts
from tackboard.bookings.series_pattern import advance_pattern, list_pattern_dates
from tackboard.bookings.series_records import get_pattern_date, has_deleted_venue
from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.models import Barn, Booking, GroupClass, Profile, Series
from tackboard.notifications.service import Message, send_messages
from tackboard.permissions import is_client
from tackboard.series.occurrences import add_occurrences
from tackboard.transactions.barn_jobs import update_each_barn
from tackboard.transactions.rows import get_row, get_rows, list_rows
from tackboard.transactions.writes import BarnWrite

BOOKING_HORIZON = timedelta(weeks=16)
# The limits of the booking policy that a date can pass later.
TEMPORARY_CONFLICT_CODES = ("too_far_ahead", "upcoming_limit_reached")


def extend_open_ended_series(collaborators: Collaborators) -> None:
    """Book the dates within `BOOKING_HORIZON`, locking only the active barns that have one due."""
    now = get_current_instant()
    with collaborators.read_sessions.begin() as session:
        due_barn_ids = select(Series.barn_id).where(build_due_condition(now.date()))
        barns = session.scalars(select(Barn).where(Barn.id.in_(due_barn_ids)))
        barn_ids = [barn.id for barn in barns if not barn.has_access_ended(now)]
    update_each_barn(collaborators, barn_ids, extend_due_series)


def build_due_condition(today: date) -> ColumnElement[bool]:
    return and_(Series.state == "openEnded", Series.next_date <= today + BOOKING_HORIZON)


def extend_due_series(write: BarnWrite) -> None:
    today = write.barn_time.date
    last_date = today + BOOKING_HORIZON
    dates_by_series = {}
    for series in list_rows(write, Series, build_due_condition(today)):
        if is_waiting_for_renewal(write, series):
            continue
        replace_deleted_venue(write, series)
        dates = list_pattern_dates(series, last_date)
        dates_by_series[series] = [day for day in dates if day > today]

    refused_rows = add_occurrences(write, dates_by_series)
    messages = []
    for series in dates_by_series:
        rows = [row for row in refused_rows if row.series_id == series.id]
        retry_date = find_retry_date(rows, today)
        last_final_date = retry_date - timedelta(days=1) if retry_date else last_date
        advance_pattern(series, series.next_dates, last_final_date)
        if skipped_rows := [row for row in rows if get_pattern_date(row) <= last_final_date]:
            messages += build_skip_messages(write, series, skipped_rows)
    send_messages(write, messages)


def is_waiting_for_renewal(write: BarnWrite, series: Series) -> bool:
    """A skipped date is never booked again, so an expiry must not cause one."""
    member_ids = [series.trainer_profile_id]
    # Staff may book for an expired client, so only a series that a client made waits for one.
    if series.client_profile_id and is_client(get_row(write, Profile, series.created_by)):
        member_ids.append(series.client_profile_id)
    members = [get_row(write, Profile, member_id) for member_id in member_ids]
    return any(member.has_access_ended(write.now) for member in members)


def replace_deleted_venue(write: BarnWrite, series: Series) -> None:
    """Follow the last booked date, since moving dates one by one leaves the template as it was."""
    if has_deleted_venue(write, series):
        last_row = get_last_row(write, series)
        series.venue_id, series.off_site_text = last_row.venue_id, last_row.off_site_text


def get_last_row(write: BarnWrite, series: Series) -> ScheduledRow:
    """Return a cancelled occurrence only if none is booked."""
    model: type[ScheduledRow] = GroupClass if series.kind == "class" else Booking
    rows: Sequence[ScheduledRow] = list_rows(write, model, model.series_id == series.id)
    return max(rows, key=lambda row: (row.state == "booked", row.date))


def find_retry_date(refused_rows: Sequence[ScheduledRow], today: date) -> date | None:
    """Return the first date that the booking policy may yet allow; tomorrow's refusal is final."""
    dates = [
        get_pattern_date(row)
        for row in refused_rows
        if row.conflict_code in TEMPORARY_CONFLICT_CODES
    ]
    return min((day for day in dates if day > today + timedelta(days=1)), default=None)


def build_skip_messages(
    write: BarnWrite, series: Series, skipped_rows: Sequence[ScheduledRow]
) -> list[Message]:
    """Notify the barn and the trainer; `skipped_rows` are not stored, so a stored row opens."""
    last_row = get_last_row(write, series)
    messages = []
    for staff in get_rows(write, Profile, [write.barn.owner_profile_id, series.trainer_profile_id]):
        description = describe_rows(write, skipped_rows, omitted_profiles=[staff])
        body = f"We skipped {description}. {explain_conflicts(skipped_rows)}"
        messages.append(Message(staff, "seriesSkipped", "A repeat was skipped", body, last_row))
    return messages
