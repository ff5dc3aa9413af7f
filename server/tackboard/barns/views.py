"""A barn as each of its profiles may see it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from tackboard.barns.schemas import AccountProfile, BarnCard, BarnRecord
from tackboard.models import Barn, Profile
from tackboard.models.delegates import PROFILE_ACCESS
from tackboard.permissions import EXCLUDED_STATES, can_manage_barn
from tackboard.profiles.schemas import ProfileRecord


def build_barn_view(barn: Barn, profile: Profile) -> BarnRecord | BarnCard:
    if not profile.is_member:
        card = BarnCard.model_validate(barn)
        if profile.state in EXCLUDED_STATES and not barn.listed:
            card.cover_photo_id = None
        return card
    record = BarnRecord.model_validate(barn)
    if not can_manage_barn(profile):
        record.join_code = None
    return record


def list_account_profiles(session: Session, account_id: UUID) -> list[AccountProfile]:
    rows = session.execute(
        select(Profile, Barn)
        .join(Barn)
        .join(PROFILE_ACCESS, PROFILE_ACCESS.c.profile_id == Profile.id)
        .where(PROFILE_ACCESS.c.account_id == account_id)
        .order_by(Barn.name, Profile.display_name, Profile.id)
        .options(selectinload(Barn.categories))
    )
    return [build_account_profile(profile, barn) for profile, barn in rows]


def build_account_profile(profile: Profile, barn: Barn) -> AccountProfile:
    return AccountProfile(
        profile=ProfileRecord.model_validate(profile), barn=build_barn_view(barn, profile)
    )
