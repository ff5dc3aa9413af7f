"""Inserting rows without the ORM's flush, which takes longer than the statement itself."""

from collections.abc import Mapping, Sequence
from functools import cache

from sqlalchemy import Column, ColumnDefault, Insert, insert
from sqlalchemy.orm import make_transient_to_detached

from tackboard.models.base import BarnRow, get_table
from tackboard.transactions.record_ids import claim_ids
from tackboard.transactions.rows import RowT
from tackboard.transactions.writes import BarnWrite


def insert_values(
    write: BarnWrite, model: type[BarnRow], rows: Sequence[Mapping[str, object]]
) -> None:
    """Store rows that have ids from the server and no limit for each barn."""
    shared_values = build_shared_values(write)
    # The rows may refer to one that is still pending.
    write.session.flush()
    write.session.connection().execute(
        build_insert(model), [{**row, **shared_values} for row in rows]
    )


def insert_rows(write: BarnWrite, model: type[RowT], rows: Sequence[RowT]) -> None:
    """Do what `add_rows` and a flush do.

    `model` must have no limit for each barn, and no column with only a `server_default`.
    """
    if not rows:
        return
    claim_ids(write.transaction, [row.id for row in rows if row.id])
    shared_values = build_shared_values(write)
    values_by_row = {row: read_column_values(row) | shared_values for row in rows}
    insert_values(write, model, list(values_by_row.values()))
    for row, values in values_by_row.items():
        # Unlike `setattr`, this records no change: the session tracks the row as a loaded one.
        vars(row).update(values)
        make_transient_to_detached(row)
    write.session.add_all(rows)
    write.transaction.directly_inserted_rows += rows


def read_column_values(row: BarnRow) -> dict[str, object]:
    values = vars(row)
    return {
        column.key: build_default(column) if values.get(column.key) is None else values[column.key]
        for column in get_table(type(row)).columns
    }


def build_default(column: Column[object]) -> object:
    default = column.default
    if not isinstance(default, ColumnDefault):
        return None
    # SQLAlchemy wraps a function without parameters in one that ignores the execution context.
    return default.arg(None) if default.is_callable else default.arg


def build_shared_values(write: BarnWrite) -> dict[str, object]:
    return {
        "barn_id": write.barn.id,
        "revision": write.barn.revision,
        "updated_at": write.updated_at,
        "initial_updated_at": write.updated_at,
    }


@cache
def build_insert(model: type[BarnRow]) -> Insert:
    return insert(get_table(model))
