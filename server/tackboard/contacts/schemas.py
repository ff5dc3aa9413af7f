from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, BeforeValidator, Field

from tackboard.core.schemas import (
    CLEARABLE,
    PRINTABLE,
    SINGLE_LINE,
    LongText,
    RequestModel,
    ResponseModel,
    SyncedRecord,
)

MIN_PHONE_DIGIT_COUNT = 6


def check_phone_digits(phone: str) -> str:
    digit_count = sum(character.isdecimal() for character in phone)
    if phone and digit_count < MIN_PHONE_DIGIT_COUNT:
        raise ValueError(
            f"phone must have at least {MIN_PHONE_DIGIT_COUNT} digits, got {digit_count}"
        )
    return phone


def replace_null_with_empty_list(value: object) -> object:
    return [] if value is None else value


Phone = Annotated[
    str, Field(max_length=40), SINGLE_LINE, PRINTABLE, CLEARABLE, AfterValidator(check_phone_digits)
]
ContactLabel = Annotated[str, Field(max_length=60), SINGLE_LINE, PRINTABLE, CLEARABLE]


class EmergencyContact(RequestModel):
    name: ContactLabel = ""
    relationship: ContactLabel = ""
    phone: Phone = Field(min_length=1)


EmergencyContacts = Annotated[
    list[EmergencyContact], Field(max_length=4), BeforeValidator(replace_null_with_empty_list)
]


class SaveContactDetailsPayload(RequestModel):
    profile_id: UUID
    phone: Phone | MISSING = MISSING
    emergency_contacts: EmergencyContacts | MISSING = MISSING
    safety_note: LongText | MISSING = MISSING


class EmergencyContactRecord(ResponseModel):
    name: str
    relationship: str
    phone: str


class ContactDetailsRecord(SyncedRecord):
    """`emergencyContacts` and `safetyNote` are empty for a viewer who may see only `phone`."""

    profile_id: UUID
    phone: str
    emergency_contacts: list[EmergencyContactRecord]
    safety_note: str


class EmailReachabilityRecord(ResponseModel):
    """Whether a profile's messages are emailed to its holder or a delegate; only staff get it."""

    id: UUID
    profile_id: UUID
    is_reachable: bool
