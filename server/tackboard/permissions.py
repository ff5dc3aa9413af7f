"""What each profile may see and change; no other module compares a role.

The predicates ignore a profile's state, which `check_write_access` checks once for each write.
"""

from collections.abc import Callable
from datetime import datetime
from typing import Protocol, TypeVarTuple
from uuid import UUID

from tackboard.core.errors import ApiError, RefusalReason
from tackboard.models import (
    Barn,
    BarnEvent,
    Booking,
    GroupClass,
    Horse,
    Profile,
    Series,
    WaitlistEntry,
)
from tackboard.models.profiles import ProfileState

ArgumentsT = TypeVarTuple("ArgumentsT")

# Unlike a pending profile, one in these states loses the barn's WebSocket and photos.
EXCLUDED_STATES: tuple[ProfileState, ...] = ("removed", "rejected")

IS_STAFF_CONDITION = Profile.role != "client"
IS_TRAINER_CONDITION = Profile.role == "trainer"


class Participants(Protocol):
    trainer_profile_id: UUID
    client_profile_id: UUID


class OwnedHorse(Protocol):
    owner_profile_id: UUID


def check_write_access(*, barn: Barn, profile: Profile, now: datetime) -> None:
    """Compare `access_ends_at` with `now`, so that expiry never waits for a background job."""
    require_membership(profile)
    if barn.has_access_ended(now):
        raise ApiError("barn_expired", f"access of barn {barn.id} ended at {barn.access_ends_at}")
    if profile.has_access_ended(now):
        raise ApiError(
            "member_expired", f"access of profile {profile.id} ended at {profile.access_ends_at}"
        )


def require_membership(profile: Profile) -> None:
    if not profile.is_member:
        raise ApiError("forbidden", f"profile {profile.id} has state {profile.state}")


def require_holder(actor: Profile, delegate_account_id: UUID | None) -> None:
    if delegate_account_id is not None:
        message = f"account {delegate_account_id} is only a delegate of profile {actor.id}"
        raise ApiError("forbidden", message, "holder_required")


def require_permission(
    permission: Callable[[Profile, *ArgumentsT], bool], actor: Profile, *arguments: *ArgumentsT
) -> None:
    if not permission(actor, *arguments):
        message = f"{permission.__name__} is false for {actor.role} {actor.id}"
        raise ApiError("forbidden", message, REFUSAL_REASONS.get(permission))


def can_manage_barn(profile: Profile) -> bool:
    return profile.role == "barn"


def is_trainer(profile: Profile) -> bool:
    return profile.role == "trainer"


def is_client(profile: Profile) -> bool:
    return profile.role == "client"


def is_staff(profile: Profile) -> bool:
    return not is_client(profile)


def can_manage_profile(actor: Profile, profile_id: UUID) -> bool:
    return can_manage_barn(actor) or actor.id == profile_id


def is_own_profile(actor: Profile, profile_id: UUID) -> bool:
    return actor.id == profile_id


def has_same_role(first_profile: Profile, second_profile: Profile) -> bool:
    return first_profile.role == second_profile.role


def can_link_profiles(old_profile: Profile, new_profile: Profile) -> bool:
    return old_profile is not new_profile and has_same_role(old_profile, new_profile)


def can_manage_schedule(actor: Profile, trainer_profile_id: UUID | None) -> bool:
    """Covers a trainer's hours, limits, bookings and classes; None names the barn's own hours."""
    return can_manage_barn(actor) or (is_trainer(actor) and actor.id == trainer_profile_id)


def is_staff_for_booking(actor: Profile, booking: Booking | GroupClass) -> bool:
    """A trainer whose horse another trainer trains is only that booking's client."""
    return can_manage_schedule(actor, booking.trainer_profile_id)


def can_see_booking(actor: Profile, booking: Booking | Series | Participants) -> bool:
    participant_ids = (booking.trainer_profile_id, booking.client_profile_id)
    return can_manage_barn(actor) or actor.id in participant_ids


def can_manage_waitlist_entry(
    actor: Profile, entry: WaitlistEntry, group_class: GroupClass
) -> bool:
    return actor.id == entry.client_profile_id or is_staff_for_booking(actor, group_class)


def can_see_horse(actor: Profile, horse: Horse | OwnedHorse) -> bool:
    return is_staff(actor) or actor.id == horse.owner_profile_id


def can_edit_horse(actor: Profile, barn: Barn, owner_profile_id: UUID) -> bool:
    is_lesson_horse = owner_profile_id == barn.owner_profile_id
    return is_staff(actor) if is_lesson_horse else can_manage_profile(actor, owner_profile_id)


def can_see_event(actor: Profile, event: BarnEvent) -> bool:
    return is_staff(actor) or event.audience == "everyone"


def can_manage_sign_up(actor: Profile, profile_id: UUID) -> bool:
    return is_staff(actor) or actor.id == profile_id


# The permissions that a member can lose while their change is queued.
REFUSAL_REASONS: dict[Callable[..., bool], RefusalReason] = {
    can_see_booking: "not_own_booking",
    is_staff_for_booking: "not_own_booking",
    can_manage_waitlist_entry: "not_own_booking",
    can_see_horse: "not_own_horse",
    can_edit_horse: "not_own_horse",
}
