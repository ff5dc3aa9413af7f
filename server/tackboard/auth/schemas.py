from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import MISSING, AfterValidator, AwareDatetime, BeforeValidator, Field

from tackboard.core.schemas import RequestModel, ResponseModel


def normalize_email(text: str) -> str:
    """Return the address in lower case and in ASCII, which every SMTP server accepts."""
    address = validate_email(text, allow_smtputf8=False, check_deliverability=False)
    # Some mail servers decode an RFC 2047 encoded word, and would deliver to another mailbox.
    if "=?" in address.local_part:
        raise ValueError("email must not contain '=?'")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
SixDigitCode = Annotated[
    str, Field(pattern=r"^[0-9]{6}$", max_length=6), BeforeValidator(remove_whitespace)
]


class SignInCodeRequest(RequestModel):
    email: EmailAddress


class EmailVerification(RequestModel):
    email: EmailAddress
    code: SixDigitCode


class TokenResponse(ResponseModel):
    token: str
    account_id: UUID


class AccountRecord(ResponseModel):
    id: UUID
    email: str | None
    email_notifications_enabled: bool
    busy_time_mirroring_enabled: bool
    created_at: AwareDatetime


class UpdateAccountRequest(RequestModel):
    """An omitted field keeps its value."""

    email_notifications_enabled: bool | MISSING = MISSING
    busy_time_mirroring_enabled: bool | MISSING = MISSING
