"""The uniqueness of ids across every table whose rows reach phones."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from tackboard.core.errors import ApiError
from tackboard.models import SYNCED_MODELS, Barn, Category, GroupClass, Horse, Profile, Venue
from tackboard.transactions.transaction import Transaction

ROW_IDS = bindparam("row_ids", expanding=True, type_=Barn.id.type)
RECORD_IDS = union_all(
    select(Barn.id), select(Category.id), *(select(model.id) for model in SYNCED_MODELS)
).subquery()
USED_ID_QUERY = select(RECORD_IDS.c.id).where(RECORD_IDS.c.id.in_(ROW_IDS))

PRELOADED_MODELS = (Category, GroupClass, Horse, Profile, Venue)
PRELOAD_QUERY = USED_ID_QUERY.add_columns(*PRELOADED_MODELS).select_from(RECORD_IDS)
for model in PRELOADED_MODELS:
    # Without the second condition, PostgreSQL may read the whole table into a hash join.
    PRELOAD_QUERY = PRELOAD_QUERY.outerjoin(
        model, (model.id == RECORD_IDS.c.id) & model.id.in_(ROW_IDS)
    )


def preload_records(transaction: Transaction, row_ids: Collection[UUID]) -> None:
    """Look up all ids of a request at once, so that `get_row` and `add_rows` need no query."""
    unused_ids = set(row_ids)
    for row_id, *rows in transaction.session.execute(PRELOAD_QUERY, {"row_ids": list(row_ids)}):
        unused_ids.discard(row_id)
        transaction.loaded_rows.update(filter(None, rows))
    transaction.unused_ids |= unused_ids


def load_used_ids(transaction: Transaction, row_ids: Iterable[UUID]) -> set[UUID]:
    unchecked_ids = set(row_ids) - transaction.unused_ids
    if not unchecked_ids:
        return set()
    used_ids = set(transaction.session.scalars(USED_ID_QUERY, {"row_ids": list(unchecked_ids)}))
    transaction.unused_ids |= unchecked_ids - used_ids
    return used_ids


def claim_ids(transaction: Transaction, row_ids: list[UUID]) -> None:
    """Keep ids unique across tables.

    `removedIds` does not say what kind of record an id names, so a horse that had a booking's id
    would remove that booking from other members' phones.
    """
    if len(set(row_ids)) < len(row_ids):
        raise ApiError("id_in_use", "the ids of new records must be distinct")
    if used_ids := load_used_ids(transaction, row_ids):
        raise ApiError("id_in_use", f"id {min(used_ids)} is not available for a new record")
    transaction.unused_ids.difference_update(row_ids)
