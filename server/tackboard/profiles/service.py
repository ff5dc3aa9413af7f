"""Editing a profile's name and offers."""

from tackboard.core.errors import ApiError, InvalidFieldError
from tackboard.models import Profile
from tackboard.models.profiles import MEMBER_STATES, ProfileState
from tackboard.permissions import can_manage_profile, is_trainer, require_permission
from tackboard.profiles.schemas import NewProfile, SaveProfilePayload
from tackboard.transactions.edits import save_row
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import ProfileWrite


def save_profile(write: ProfileWrite, payload: SaveProfilePayload) -> None:
    profile = get_row(write, Profile, payload.id)
    require_permission(can_manage_profile, write.actor, profile.id)
    # Otherwise a queued edit could restore the name of a deleted account.
    require_state(profile, "pending", *MEMBER_STATES)
    save_row(write, Profile, profile, payload)
    enforce_offer_rules(profile)


def set_name_and_offers(profile: Profile, details: NewProfile) -> None:
    profile.display_name = details.display_name
    profile.offers_lessons = details.offers_lessons
    profile.offers_training = details.offers_training
    enforce_offer_rules(profile)


def enforce_offer_rules(profile: Profile) -> None:
    if not is_trainer(profile):
        profile.offers_lessons = profile.offers_training = False
    elif not (profile.offers_lessons or profile.offers_training):
        raise InvalidFieldError(
            "offersLessons", "offersLessons or offersTraining must be true for a trainer"
        )


def require_state(profile: Profile, *states: ProfileState) -> None:
    if profile.state not in states:
        raise ApiError(
            "invalid_state",
            f"state of profile {profile.id} must be {' or '.join(states)}, got {profile.state}",
        )
