import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from tackboard.barns.join_codes import JOIN_CODE_LENGTH
from tackboard.memberships.models import ProfileState, Role
from tackboard.schemas import PRINTABLE, Name, RequestModel, ResponseModel, SyncedRecord

# Includes the dashes that phone keyboards substitute for a hyphen.
JOIN_CODE_SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def normalize_join_code(text: str) -> str:
    join_code = JOIN_CODE_SEPARATOR_PATTERN.sub("", text).upper()
    if len(join_code) != JOIN_CODE_LENGTH:
        raise ValueError(f"joinCode must have {JOIN_CODE_LENGTH} characters, got {len(join_code)}")
    return join_code


JoinCode = Annotated[str, Field(max_length=40), PRINTABLE, AfterValidator(normalize_join_code)]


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


class NewApplicant(NewProfile):
    role: Literal["trainer", "client"]


class JoinRequest(NewApplicant):
    join_code: JoinCode


class MembershipRequest(NewApplicant):
    barn_id: UUID


class NewRider(RequestModel):
    id: UUID
    display_name: Name
    trainer_profile_id: UUID | None = None


class ApprovalRequest(RequestModel):
    trainer_profile_id: UUID | None = None


class RemovalRequest(RequestModel):
    replacement_trainer_profile_id: UUID | None = None


class LinkRequest(RequestModel):
    linked_from_profile_id: UUID


class SaveProfilePayload(RequestModel):
    id: UUID
    display_name: Name
    offers_lessons: bool
    offers_training: bool


class AssignClientTrainerPayload(RequestModel):
    client_profile_id: UUID
    trainer_profile_id: UUID | None
