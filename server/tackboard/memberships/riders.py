"""Adding clients who do not use the app, and so have no account and no trial."""

from collections.abc import Sequence

from tackboard.levels.replacements import resolve_rider_level_id
from tackboard.memberships.schemas import NewRider
from tackboard.models import Assignment, ContactDetails, Profile, RiderLevel
from tackboard.permissions import can_manage_barn, is_trainer, require_permission
from tackboard.transactions.rows import get_member, list_rows
from tackboard.transactions.writes import ProfileWrite


def add_riders(write: ProfileWrite, riders: Sequence[NewRider]) -> list[Profile]:
    """Return a profile for each of `riders`, in order; one that is already stored is unchanged."""
    require_permission(can_manage_barn, write.actor)
    rider_ids = [rider.id for rider in riders]
    stored_profiles = list_rows(
        write, Profile, Profile.id.in_(rider_ids), Profile.account_id.is_(None)
    )
    stored_ids = {profile.id for profile in stored_profiles}
    new_profiles = insert_riders(write, [rider for rider in riders if rider.id not in stored_ids])
    profiles_by_id = {profile.id: profile for profile in [*stored_profiles, *new_profiles]}
    return [profiles_by_id[rider_id] for rider_id in rider_ids]


def insert_riders(write: ProfileWrite, riders: Sequence[NewRider]) -> list[Profile]:
    for trainer_id in {rider.trainer_profile_id for rider in riders if rider.trainer_profile_id}:
        get_member(write, trainer_id, is_trainer)
    requested_level_ids = {rider.level_id for rider in riders if rider.level_id}
    current_level_ids = {
        level_id: resolve_rider_level_id(write, level_id) for level_id in requested_level_ids
    }
    profiles = [
        Profile(
            id=rider.id,
            role="client",
            display_name=rider.display_name,
            state="active",
            face_to_face=True,
        )
        for rider in riders
    ]
    write.add_rows(*profiles)
    # The flush sets the column defaults, and lets the rows below refer to the profiles.
    write.session.flush()
    for rider in riders:
        if trainer_profile_id := rider.trainer_profile_id:
            write.add_rows(
                Assignment(client_profile_id=rider.id, trainer_profile_id=trainer_profile_id)
            )
        if rider.level_id:
            level_id = current_level_ids[rider.level_id]
            write.add_rows(RiderLevel(client_profile_id=rider.id, level_id=level_id))
        if rider.phone:
            write.add_rows(ContactDetails(profile_id=rider.id, phone=rider.phone))
    return profiles
