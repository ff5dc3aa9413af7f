"""Checks of who may write to a barn, and who has lost access to it."""

from datetime import datetime
from uuid import UUID

from tackboard.barns.models import Barn
from tackboard.errors import ApiError
from tackboard.memberships.models import Profile, ProfileState, Role

# Unlike a pending profile, one in these states loses the barn's WebSocket and photos.
EXCLUDED_STATES: tuple[ProfileState, ...] = ("removed", "rejected")


def check_write_access(*, barn: Barn, profile: Profile, now: datetime) -> None:
    """Compare `access_ends_at` with `now`, so that expiry never waits for a background job."""
    if not profile.is_member:
        raise ApiError("forbidden", f"profile {profile.id} has state {profile.state}")
    if barn.has_access_ended(now):
        raise ApiError("barn_expired", f"access of barn {barn.id} ended at {barn.access_ends_at}")
    if profile.has_access_ended(now):
        raise ApiError(
            "member_expired", f"access of profile {profile.id} ended at {profile.access_ends_at}"
        )


def require_role(actor: Profile, *roles: Role) -> None:
    if actor.role not in roles:
        raise ApiError("forbidden", f"role must be {' or '.join(roles)}, got {actor.role}")


def require_barn_or_self(actor: Profile, profile_id: UUID) -> None:
    if actor.role != "barn" and actor.id != profile_id:
        raise ApiError("forbidden", f"profile {actor.id} may change only its own records")
