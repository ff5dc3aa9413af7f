"""The uniqueness of ids across every table whose rows reach phones."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import Session

from tackboard.core.errors import ApiError
from tackboard.models import SYNCED_MODELS, Barn, Category
from tackboard.transactions.transaction import Transaction

RECORD_IDS = union_all(
    select(Barn.id), select(Category.id), *(select(model.id) for model in SYNCED_MODELS)
).subquery()
USED_ID_QUERY = select(RECORD_IDS.c.id).where(RECORD_IDS.c.id.in_(bindparam("row_ids")))


def load_used_ids(session: Session, row_ids: Iterable[UUID]) -> set[UUID]:
    return set(session.scalars(USED_ID_QUERY, {"row_ids": list(row_ids)}))


def claim_ids(transaction: Transaction, row_ids: list[UUID]) -> None:
    """Keep ids unique across tables.

    `removedIds` does not say what kind of record an id names, so a horse that had a booking's id
    would remove that booking from other members' phones.
    """
    if len(set(row_ids)) < len(row_ids):
        raise ApiError("id_in_use", "the ids of new records must be distinct")
    unchecked_ids = set(row_ids) - transaction.unused_ids
    transaction.unused_ids.difference_update(row_ids)
    if unchecked_ids and (used_ids := load_used_ids(transaction.session, unchecked_ids)):
        raise ApiError("id_in_use", f"id {min(used_ids)} is not available for a new record")
