import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from tackboard.barns.join_codes import JOIN_CODE_LENGTH
from tackboard.core.schemas import PRINTABLE, Name, RequestModel
from tackboard.profiles.schemas import NewProfile

# Includes the dashes that phone keyboards substitute for a hyphen.
JOIN_CODE_SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def normalize_join_code(text: str) -> str:
    join_code = JOIN_CODE_SEPARATOR_PATTERN.sub("", text).upper()
    if len(join_code) != JOIN_CODE_LENGTH:
        raise ValueError(f"joinCode must have {JOIN_CODE_LENGTH} characters, got {len(join_code)}")
    return join_code


JoinCode = Annotated[str, Field(max_length=40), PRINTABLE, AfterValidator(normalize_join_code)]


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
