from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerMinute

from tackboard.barns import search, service
from tackboard.barns.categories import list_built_in_categories
from tackboard.barns.schemas import (
    BarnPage,
    BarnRecord,
    BarnSearch,
    CategoryRecord,
    CreateBarnRequest,
    CreateBarnResponse,
)
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.core.rate_limits import ClientAddressDependency, count_attempt_if_available
from tackboard.credentials import AuthSessionIdDependency, lock_account
from tackboard.profiles.schemas import ProfileRecord
from tackboard.transactions.transaction import open_transaction

SEARCHES_PER_ADDRESS = RateLimitItemPerMinute(120, namespace="searches-per-address")

router = APIRouter(tags=["barns"])


@router.post("/barns", status_code=201, responses=declare_errors(401, 403, 404, 409, 410, 422))
def create_barn(
    collaborators: CollaboratorsDependency,
    auth_session_id: AuthSessionIdDependency,
    request: CreateBarnRequest,
) -> CreateBarnResponse:
    with open_transaction(collaborators) as transaction:
        # A new barn has no row to lock, so the account's lock orders a request and its retry.
        account = lock_account(transaction.session, auth_session_id)
        barn, profile = service.create_barn(transaction, account, request)
        return CreateBarnResponse(
            barn=BarnRecord.model_validate(barn), profile=ProfileRecord.model_validate(profile)
        )


@router.get("/barns", responses=declare_errors(422, 429))
def search_barns(
    collaborators: CollaboratorsDependency,
    client_address: ClientAddressDependency,
    query: Annotated[BarnSearch, Query()],
) -> BarnPage:
    count_attempt_if_available(collaborators.rate_limiter, SEARCHES_PER_ADDRESS, client_address)
    with collaborators.read_sessions.begin() as session:
        return search.search_barns(session, query)


@router.get("/categories")
def list_categories(collaborators: CollaboratorsDependency) -> list[CategoryRecord]:
    with collaborators.read_sessions.begin() as session:
        return [CategoryRecord.model_validate(row) for row in list_built_in_categories(session)]
