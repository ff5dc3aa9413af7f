from uuid import UUID

from pydantic import MISSING, AwareDatetime

from tackboard.core.billing import BillingPlan
from tackboard.core.schemas import Name, RequestModel, ResponseModel, SyncedRecord
from tackboard.models.profiles import ProfileState, Role


class ProfileSummary(ResponseModel):
    """What trainers and clients see of other members."""

    id: UUID
    barn_id: UUID
    role: Role
    display_name: str
    offers_lessons: bool
    offers_training: bool
    state: ProfileState


class ProfileRecord(ProfileSummary):
    """A profile as it and its barn see it."""

    account_id: UUID | None
    face_to_face: bool
    covered_by_barn: bool
    linked_from_profile_id: UUID | None
    trial_ends_at: AwareDatetime | None
    subscription_active: bool
    subscription_expires_at: AwareDatetime | None
    subscription_plan: BillingPlan | None
    access_ends_at: AwareDatetime | None
    updated_at: AwareDatetime


class AssignmentRecord(SyncedRecord):
    client_profile_id: UUID
    trainer_profile_id: UUID


class NewProfile(RequestModel):
    """A trainer offers both kinds unless the request says otherwise; a client offers neither."""

    id: UUID
    display_name: Name
    offers_lessons: bool = True
    offers_training: bool = True


class SaveProfilePayload(RequestModel):
    id: UUID
    display_name: Name | MISSING = MISSING
    offers_lessons: bool | MISSING = MISSING
    offers_training: bool | MISSING = MISSING


class AssignClientTrainerPayload(RequestModel):
    client_profile_id: UUID
    trainer_profile_id: UUID | None
