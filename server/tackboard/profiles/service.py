"""Editing a profile's name and offers."""

from tackboard.core.errors import ApiError, InvalidFieldError
from tackboard.models import Profile
from tackboard.models.profiles import MEMBER_STATES, ProfileState
from tackboard.permissions import can_manage_profile, is_trainer, require_permission
from tackboard.profiles.schemas import NewProfile, SaveProfilePayload
from tackboard.transactions.rows import advance_updated_at, get_row
from tackboard.transactions.writes import ProfileWrite


def save_profile(write: ProfileWrite, payload: SaveProfilePayload) -> None:
    profile = get_row(write, Profile, payload.id)
    require_permission(can_manage_profile, write.actor, profile.id)
    # Otherwise a queued edit could restore the name of a deleted account.
    require_state(profile, "pending", *MEMBER_STATES)
    advance_updated_at(write, profile)
    set_name_and_offers(profile, payload)


def set_name_and_offers(profile: Profile, details: NewProfile | SaveProfilePayload) -> None:
    if is_trainer(profile) and not (details.offers_lessons or details.offers_training):
        raise InvalidFieldError(
            "offersLessons", "offersLessons or offersTraining must be true for a trainer"
        )
    profile.display_name = details.display_name
    profile.offers_lessons = is_trainer(profile) and details.offers_lessons
    profile.offers_training = is_trainer(profile) and details.offers_training


def require_state(profile: Profile, *states: ProfileState) -> None:
    if profile.state not in states:
        raise ApiError(
            "invalid_state",
            f"state of profile {profile.id} must be {' or '.join(states)}, got {profile.state}",
        )
