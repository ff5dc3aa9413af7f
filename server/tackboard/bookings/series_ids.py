"""Separating the riders, classes and horses in training that were sent with one `series_id`."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import uuid5

from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.booking_rules.schedule import ScheduleEntry
from tackboard.bookings.series_records import load_series_by_id
from tackboard.models import Series
from tackboard.permissions import can_see_booking
from tackboard.transactions.record_ids import load_used_ids
from tackboard.transactions.writes import ProfileWrite


def separate_shared_series_ids(write: ProfileWrite, new_rows: Sequence[ScheduledRow]) -> None:
    """Leave each row with the id of a new series, or of its own series that the actor can see."""
    rows = [row for row in new_rows if row.series_id]
    while rows:
        rows = replace_foreign_series_ids(write, rows)


def replace_foreign_series_ids(
    write: ProfileWrite, rows: Sequence[ScheduledRow]
) -> list[ScheduledRow]:
    """Return the changed rows. Their id is derived, so a later request extends the same series."""
    rows_by_id_and_key = defaultdict(list)
    for row in rows:
        if row.series_id:
            rows_by_id_and_key[row.series_id, build_series_key(build_entry(row))].append(row)
    stored_series = load_series_by_id(write, rows)
    used_ids = load_used_ids(write.transaction, {series_id for series_id, _ in rows_by_id_and_key})
    used_ids |= {row.id for row in rows}

    changed_rows = []
    for (series_id, key), group in rows_by_id_and_key.items():
        series = stored_series.get(series_id)
        is_own = series and build_series_key(series) == key and can_see_booking(write.actor, series)
        if series_id in used_ids and not is_own:
            for row in group:
                row.series_id = uuid5(series_id, key)
            changed_rows += group
        used_ids.add(series_id)
    return changed_rows


def build_series_key(item: ScheduleEntry | Series) -> str:
    """Return what every occurrence of a series has in common."""
    horse_id = item.horse_id if item.kind == "training" else None
    return f"{item.kind} {item.client_profile_id} {horse_id}"
