"""The routes that the dev panel and the end-to-end tests call."""

from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Body

from dev.server.access import AccessChange, change_access
from dev.server.logins import TestLogin, issue_test_token, list_test_logins
from dev.server.mail_sink import list_received_emails
from dev.server.seed.sample_barns import create_sample_barns
from tackboard.auth.schemas import TokenResponse
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.mail import Email

router = APIRouter(prefix="/dev", tags=["dev"])


@router.get("/logins")
def list_logins(collaborators: CollaboratorsDependency) -> list[TestLogin]:
    return list_test_logins(collaborators, domain="example.com")


@router.post("/tokens")
def create_token(
    collaborators: CollaboratorsDependency, email: Annotated[str, Body(embed=True)]
) -> TokenResponse:
    return issue_test_token(collaborators, email)


@router.post("/sample-barns")
def create_sample_barn_copy(
    collaborators: CollaboratorsDependency,
    is_busy: Annotated[bool, Body(embed=True, alias="isBusy")] = True,
) -> list[TestLogin]:
    """Seed a private copy of the sample barns, and return its logins."""
    domain = f"{uuid4().hex[:6]}.example.com"
    create_sample_barns(collaborators, domain=domain, is_busy=is_busy)
    return list_test_logins(collaborators, domain=domain)


@router.put("/access", status_code=204)
def update_access(collaborators: CollaboratorsDependency, change: AccessChange) -> None:
    change_access(collaborators, change)


@router.get("/emails")
def list_emails(recipient: str) -> list[Email]:
    return list_received_emails(recipient)
