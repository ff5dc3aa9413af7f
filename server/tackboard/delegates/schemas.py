from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from tackboard.core.codes import normalize_code
from tackboard.core.schemas import PRINTABLE, RequestModel, ResponseModel

INVITATION_CODE_LENGTH = 10

InvitationCode = Annotated[
    str,
    Field(max_length=40),
    PRINTABLE,
    AfterValidator(partial(normalize_code, field="code", length=INVITATION_CODE_LENGTH)),
]


class NewInvitation(ResponseModel):
    code: str
    expires_at: AwareDatetime


class AcceptInvitationRequest(RequestModel):
    code: InvitationCode


class TransferRequest(RequestModel):
    account_id: UUID


class DelegateRecord(ResponseModel):
    account_id: UUID
    email: str
    granted_at: AwareDatetime


class DelegateList(ResponseModel):
    delegates: list[DelegateRecord]
    max_delegate_count: int
    open_invitation_count: int
