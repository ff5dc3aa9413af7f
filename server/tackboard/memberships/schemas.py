from functools import partial
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tackboard.barns.join_codes import JOIN_CODE_LENGTH
from tackboard.contacts.schemas import Phone
from tackboard.core.codes import normalize_code
from tackboard.core.schemas import PRINTABLE, Name, RequestModel
from tackboard.profiles.schemas import NewProfile

JoinCode = Annotated[
    str,
    Field(max_length=40),
    PRINTABLE,
    AfterValidator(partial(normalize_code, field="joinCode", length=JOIN_CODE_LENGTH)),
]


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
    phone: Phone = ""
    level_id: UUID | None = None


class NewRiders(RequestModel):
    riders: list[NewRider] = Field(min_length=1, max_length=500)


class ApprovalRequest(RequestModel):
    trainer_profile_id: UUID | None = None


class RemovalRequest(RequestModel):
    replacement_trainer_profile_id: UUID | None = None


class LinkRequest(RequestModel):
    linked_from_profile_id: UUID
