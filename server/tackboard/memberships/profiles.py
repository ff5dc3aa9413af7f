"""Listing and editing profiles."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from tackboard.barns.access import require_barn_or_self
from tackboard.barns.models import Barn
from tackboard.barns.rows import advance_updated_at, get_row
from tackboard.barns.schemas import BarnCard, BarnRecord
from tackboard.barns.writes import ProfileWrite
from tackboard.errors import ApiError, InvalidFieldError
from tackboard.memberships.models import MEMBER_STATES, Profile, ProfileState
from tackboard.memberships.schemas import NewProfile, ProfileRecord, SaveProfilePayload
from tackboard.schemas import ResponseModel
from tackboard.sync.visibility import build_barn_view


# Not in `schemas`, which `tackboard.barns.schemas` imports.
class AccountProfile(ResponseModel):
    """One of an account's profiles, with its barn as that profile may see it."""

    profile: ProfileRecord
    barn: BarnRecord | BarnCard


def list_account_profiles(session: Session, account_id: UUID) -> list[AccountProfile]:
    rows = session.execute(
        select(Profile, Barn)
        .join(Barn)
        .where(Profile.account_id == account_id)
        .order_by(Barn.name, Profile.display_name, Profile.id)
        .options(selectinload(Barn.categories))
    )
    return [build_account_profile(profile, barn) for profile, barn in rows]


def build_account_profile(profile: Profile, barn: Barn) -> AccountProfile:
    return AccountProfile(
        profile=ProfileRecord.model_validate(profile), barn=build_barn_view(barn, profile)
    )


def save_profile(write: ProfileWrite, payload: SaveProfilePayload) -> None:
    profile = get_row(write, Profile, payload.id)
    require_barn_or_self(write.actor, profile.id)
    # Otherwise a queued edit could restore the name of a deleted account.
    require_state(profile, "pending", *MEMBER_STATES)
    advance_updated_at(write, profile)
    set_name_and_offers(profile, payload)


def set_name_and_offers(profile: Profile, details: NewProfile | SaveProfilePayload) -> None:
    is_trainer = profile.role == "trainer"
    if is_trainer and not (details.offers_lessons or details.offers_training):
        raise InvalidFieldError(
            "offersLessons", "offersLessons or offersTraining must be true for a trainer"
        )
    profile.display_name = details.display_name
    profile.offers_lessons = is_trainer and details.offers_lessons
    profile.offers_training = is_trainer and details.offers_training


def require_state(profile: Profile, *states: ProfileState) -> None:
    if profile.state not in states:
        raise ApiError(
            "invalid_state",
            f"state of profile {profile.id} must be {' or '.join(states)}, got {profile.state}",
        )
