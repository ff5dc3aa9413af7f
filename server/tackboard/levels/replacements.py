"""The level that replaces a deleted one, in stored rows and in changes that were queued before."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from tackboard.core.schemas import RequestModel
from tackboard.models import Level
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite

PayloadT = TypeVar("PayloadT", bound=RequestModel)


def resolve_rider_level_id(write: BarnWrite, level_id: UUID) -> UUID | None:
    """Replace a deleted level with the one below, so that a deletion promotes nobody."""
    level = get_row(write, Level, level_id)
    if not level.is_deleted:
        return level.id
    lower_levels = [other for other in list_levels(write) if other.rank <= level.rank]
    return lower_levels[-1].id if lower_levels else None


def resolve_min_level_id(write: BarnWrite, level_id: UUID) -> UUID | None:
    """Replace a deleted level with the one above, or else with the highest."""
    level = get_row(write, Level, level_id)
    if not level.is_deleted:
        return level.id
    higher_levels = [other for other in list_levels(write) if other.rank >= level.rank]
    return higher_levels[0].id if higher_levels else resolve_rider_level_id(write, level_id)


def resolve_payload_min_level(write: BarnWrite, payload: PayloadT) -> PayloadT:
    """Return `payload` with a current `min_level_id`; another barn's raises `NotFoundError`."""
    level_id = dict(payload)["min_level_id"]
    if not isinstance(level_id, UUID):
        return payload
    return payload.model_copy(update={"min_level_id": resolve_min_level_id(write, level_id)})


def list_levels(write: BarnWrite) -> Sequence[Level]:
    levels = list_rows(write, Level, ~Level.is_deleted)
    return sorted(levels, key=lambda level: (level.rank, level.id))
