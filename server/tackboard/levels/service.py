"""Changes to the barn's levels and to its riders' levels; none of them cancels a booking."""

from uuid import UUID

from tackboard.levels.replacements import resolve_min_level_id, resolve_rider_level_id
from tackboard.levels.schemas import AssignRiderLevelPayload, SaveLevelPayload
from tackboard.models import GroupClass, Horse, Level, Profile, RiderLevel, Series
from tackboard.permissions import can_manage_barn, is_client, is_staff, require_permission
from tackboard.transactions.edits import save_row, save_unique_row
from tackboard.transactions.rows import (
    delete_rows,
    find_row,
    get_member,
    get_row,
    list_rows,
    resync_rows,
)
from tackboard.transactions.writes import ProfileWrite


def save_level(write: ProfileWrite, payload: SaveLevelPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_row(write, Level, find_row(write, Level, payload.id), payload)


def delete_level(write: ProfileWrite, level_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    delete_rows(write, get_row(write, Level, level_id))
    rider_level_id = resolve_rider_level_id(write, level_id)
    resync_rows(write, RiderLevel, RiderLevel.level_id == level_id, level_id=rider_level_id)
    min_level_id = resolve_min_level_id(write, level_id)
    for model in (GroupClass, Horse, Series):
        resync_rows(write, model, model.min_level_id == level_id, min_level_id=min_level_id)


def assign_rider_level(write: ProfileWrite, payload: AssignRiderLevelPayload) -> None:
    require_permission(is_staff, write.actor)
    client = get_member(write, payload.client_profile_id, is_client)
    set_rider_level(write, client, payload.level_id)


def set_rider_level(write: ProfileWrite, client: Profile, level_id: UUID | None) -> None:
    payload = AssignRiderLevelPayload(
        client_profile_id=client.id,
        level_id=resolve_rider_level_id(write, level_id) if level_id else None,
    )
    save_unique_row(write, RiderLevel, payload, RiderLevel.client_profile_id == client.id)


def copy_rider_level(write: ProfileWrite, source: Profile, target: Profile) -> None:
    """Keep a level that staff have already given `target`."""
    level_id = find_rider_level_id(write, source)
    if level_id and not find_rider_level_id(write, target):
        set_rider_level(write, target, level_id)


def find_rider_level_id(write: ProfileWrite, client: Profile) -> UUID | None:
    rows = list_rows(write, RiderLevel, RiderLevel.client_profile_id == client.id)
    return rows[0].level_id if rows else None
