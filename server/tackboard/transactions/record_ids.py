"""The uniqueness of ids across every table whose rows reach phones."""

from collections.abc import Iterable, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import Integer, Select, Uuid, bindparam, literal_column, select, text, union_all

from tackboard.core.errors import ApiError
from tackboard.models import SYNCED_MODELS, Barn, Category
from tackboard.models.base import BarnRow
from tackboard.transactions.transaction import Transaction

# As text, because SQLAlchemy hashes every part of a statement at each execution.
ID_QUERIES = [f"SELECT id FROM {model.__tablename__}" for model in (Barn, Category, *SYNCED_MODELS)]
RECORD_IDS = text(" UNION ALL ".join(ID_QUERIES)).columns(id=Uuid).subquery()
USED_ID_QUERY = select(RECORD_IDS.c.id).where(RECORD_IDS.c.id.in_(bindparam("row_ids")))

PreloadedModel = type[BarnRow | Category]


@cache
def build_preload_query(*models: PreloadedModel) -> Select[*tuple[object, ...]]:
    """Each result row holds either a used id or a row of one of `models`."""
    # Joining each source on a number of its own keeps their rows from multiplying.
    numbers = [literal_column(str(index), Integer) for index in range(len(models) + 1)]
    sources = union_all(*(select(number.label("number")) for number in numbers)).subquery()
    used_ids = USED_ID_QUERY.subquery()
    query = select(used_ids).outerjoin_from(sources, used_ids, sources.c.number == numbers[0])
    for number, model in zip(numbers[1:], models, strict=True):
        is_named = model.id.in_(bindparam(model.__tablename__))
        query = query.add_columns(model).outerjoin(model, (sources.c.number == number) & is_named)
    return query


def preload_records(
    transaction: Transaction,
    new_ids: set[UUID],
    ids_by_model: Mapping[PreloadedModel, set[UUID | None]],
) -> None:
    """Look up all ids of a request at once, so that `get_row` and `add_rows` need no query."""
    models = [model for model, row_ids in ids_by_model.items() if any(row_ids)]
    parameters = {model.__tablename__: [*ids_by_model[model] - {None}] for model in models}
    parameters["row_ids"] = [*new_ids]
    used_ids = set()
    for used_id, *rows in transaction.session.execute(build_preload_query(*models), parameters):
        used_ids.add(used_id)
        transaction.loaded_rows.update(filter(None, rows))
    transaction.unused_ids |= new_ids - used_ids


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
