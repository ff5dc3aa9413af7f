"""Store each series, and derive the pattern and template of those that exist as occurrences."""

from collections import defaultdict
from collections.abc import Hashable, Sequence
from datetime import date, timedelta
from itertools import pairwise
from statistics import mode
from typing import TypeVar
from uuid import UUID, uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0011"
down_revision = "0010"

ValueT = TypeVar("ValueT", bound=Hashable)
Rows = Sequence[sa.RowMapping]

ONE_DAY = timedelta(days=1)
# The columns of one tuple are taken from the same occurrence.
SLOT_COLUMNS = [("category_id",), ("venue_id", "off_site_text"), ("start", "end")]
RIDER_COLUMNS = [("horse_id", "horse_name"), ("note", "note_author_id")]
TEMPLATE_COLUMNS = {
    "lesson": [("trainer_profile_id",), *SLOT_COLUMNS, *RIDER_COLUMNS],
    "training": [("trainer_profile_id",), *SLOT_COLUMNS, *RIDER_COLUMNS],
    "class": [("trainer_profile_id",), *SLOT_COLUMNS, ("title",), ("capacity",)],
    "seat": [("trainer_profile_id",), *RIDER_COLUMNS, ("class_series_id",)],
}


def upgrade() -> None:
    series_table = create_series_table()
    for table_name in ("group_classes", "bookings"):
        op.add_column(table_name, sa.Column("original_date", sa.Date))
        op.create_index(f"ix_{table_name}_series_id", table_name, ["series_id"])
    classes = sa.Table(
        "group_classes", sa.MetaData(), autoload_with=op.get_bind(), resolve_fks=False
    )
    bookings = sa.Table("bookings", sa.MetaData(), autoload_with=op.get_bind(), resolve_fks=False)

    class_query = sa.select(
        classes, sa.literal("class").label("series_kind"), sa.null().label("client_profile_id")
    )
    booking_query = sa.select(
        bookings,
        sa.case((classes.c.id.is_(None), bookings.c.kind), else_="seat").label("series_kind"),
        classes.c.series_id.label("class_series_id"),
        classes.c.original_date.label("class_original_date"),
    ).outerjoin(classes, classes.c.id == bookings.c.group_class_id)

    used_ids: set[UUID] = set()
    for barn_id in op.get_bind().scalars(sa.text("SELECT id FROM barns")).all():
        # Classes come first, because a seat takes its original date from its class.
        for table, query in ((classes, class_query), (bookings, booking_query)):
            rows = op.get_bind().execute(
                query.where(table.c.barn_id == barn_id, table.c.series_id.is_not(None)).order_by(
                    table.c.date, table.c.id
                )
            )
            for occurrences in group_by_series(rows.mappings().all()):
                store_series(series_table, table, occurrences, used_ids)


def create_series_table() -> sa.Table:
    table = op.create_table(
        "series",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid, sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB, nullable=False, server_default="{}"),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("repeat_weeks", sa.Integer, nullable=False),
        sa.Column("next_date", sa.Date, nullable=False),
        sa.Column("day_offsets", JSONB, nullable=False),
        sa.Column("trainer_profile_id", sa.Uuid, sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("category_id", sa.Uuid, sa.ForeignKey("categories.id")),
        sa.Column("venue_id", sa.Uuid, sa.ForeignKey("venues.id")),
        sa.Column("off_site_text", sa.Text),
        sa.Column("start", sa.Text),
        sa.Column("end", sa.Text),
        sa.Column("title", sa.Text),
        sa.Column("capacity", sa.Integer),
        sa.Column("client_profile_id", sa.Uuid, sa.ForeignKey("profiles.id")),
        sa.Column("horse_id", sa.Uuid, sa.ForeignKey("horses.id")),
        sa.Column("horse_name", sa.Text),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("note_author_id", sa.Uuid, sa.ForeignKey("profiles.id")),
        sa.Column("class_series_id", sa.Uuid),
    )
    for columns in (["barn_id", "revision"], ["state", "next_date"], ["class_series_id"]):
        op.create_index(f"ix_series_{'_'.join(columns)}", "series", columns)
    return table


def group_by_series(rows: Rows) -> list[Rows]:
    """Separate the riders, or the horses in training, that share one `series_id`."""
    rows_by_key = defaultdict(list)
    for row in rows:
        subject_id = row["horse_id" if row["series_kind"] == "training" else "client_profile_id"]
        rows_by_key[row["series_id"], row["series_kind"], subject_id].append(row)
    return list(rows_by_key.values())


def store_series(series_table: sa.Table, table: sa.Table, rows: Rows, used_ids: set[UUID]) -> None:
    last_row = rows[-1]
    kind = last_row["series_kind"]
    is_id_used = last_row["series_id"] in used_ids or last_row["series_id"] == rows[0]["id"]
    series_id = uuid4() if is_id_used else last_row["series_id"]
    used_ids.add(series_id)

    repeat_weeks = last_row["repeat_weeks"] or 1
    cycle = timedelta(weeks=repeat_weeks)
    dates = [row.get("class_original_date") or row["date"] for row in rows]
    original_dates = derive_original_dates(dates, cycle, kind)
    next_dates = derive_next_dates(original_dates, cycle, kind)

    values = {
        "id": series_id,
        "barn_id": last_row["barn_id"],
        "revision": max(row["revision"] for row in rows),
        "updated_at": min(row["updated_at"] for row in rows),
        "initial_updated_at": min(row["updated_at"] for row in rows),
        "kind": kind,
        "state": "fixedTerm",
        "created_by": rows[0]["created_by"],
        "repeat_weeks": repeat_weeks,
        "next_date": next_dates[0],
        "day_offsets": [(day - next_dates[0]).days for day in next_dates],
        "client_profile_id": last_row["client_profile_id"],
        "note": "",
    }
    for columns in TEMPLATE_COLUMNS[kind]:
        column_values = [tuple(row[column] for column in columns) for row in rows]
        values |= zip(columns, derive_regular_value(column_values), strict=True)
    op.get_bind().execute(sa.insert(series_table), values)
    op.get_bind().execute(
        sa.update(table).where(table.c.id == sa.bindparam("row_id")),
        [
            {"row_id": row["id"], "series_id": series_id, "original_date": original_date}
            for row, original_date in zip(rows, original_dates, strict=True)
        ],
    )


def derive_regular_value(values: Sequence[ValueT]) -> ValueT:
    """Return the last value that two consecutive occurrences share, else the most common."""
    repeated_values = [first for first, second in pairwise(values) if first == second]
    return repeated_values[-1] if repeated_values else mode(values)


def derive_original_dates(dates: list[date], cycle: timedelta, kind: str) -> list[date]:
    # Within two cycles, a training day that has not recurred need not have been moved.
    if kind == "seat" or (kind == "training" and dates[-1] - dates[0] < 2 * cycle - ONE_DAY):
        return dates
    regular_dates = list_regular_dates(dates, cycle)
    original_dates: list[date] = []
    for day in dates:
        used_dates = {*regular_dates, *original_dates}
        is_moved = day not in regular_dates
        original_dates.append(find_nearest_free_date(day, used_dates, cycle) if is_moved else day)
    return original_dates


def find_nearest_free_date(day: date, used_dates: set[date], cycle: timedelta) -> date:
    free_dates = {other + step for other in used_dates for step in (-cycle, cycle)} - used_dates
    return min(sorted(free_dates), key=lambda free_date: abs(free_date - day))


def list_regular_dates(dates: list[date], cycle: timedelta) -> set[date]:
    """Return the dates on the days of the cycle that recur in consecutive cycles."""
    cycle_days = {day: day.toordinal() % cycle.days for day in dates}
    recurring_days = {cycle_days[day] for day in dates if day + cycle in cycle_days}
    regular_days = recurring_days or {mode(cycle_days.values())}
    return {day for day in dates if cycle_days[day] in regular_days}


def derive_next_dates(dates: list[date], cycle: timedelta, kind: str) -> list[date]:
    """Repeat the last date; only training has several weekdays, so it repeats its last cycle."""
    last_date = max(dates)
    last_cycle = sorted({day for day in dates if day > last_date - cycle})
    return [day + cycle for day in (last_cycle if kind == "training" else [last_date])]
