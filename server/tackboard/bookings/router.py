from typing import Annotated

from fastapi import APIRouter, Query, Response

from tackboard.bookings import creation, history
from tackboard.bookings.schemas import BookingPage, CreateBookingsPayload, CreateBookingsResponse
from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.core.responses import encode_response
from tackboard.credentials import ProfileCredentialsDependency, authenticate_actor
from tackboard.transactions.writes import open_profile_write

router = APIRouter(tags=["bookings"], responses=declare_errors(401, 403, 410, 422))


@router.post(
    "/bookings",
    status_code=201,
    response_model=CreateBookingsResponse,
    responses=declare_errors(404, 409),
)
def create_bookings(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: CreateBookingsPayload,
) -> Response:
    with open_profile_write(collaborators, credentials) as write:
        body = creation.create_bookings(write, request.bookings)
    return encode_response(body, status_code=201)


@router.get("/bookings", response_model=BookingPage)
def list_past_bookings(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    cursor: Annotated[str | None, Query(max_length=100)] = None,
) -> Response:
    with collaborators.read_sessions.begin() as session:
        actor = authenticate_actor(session, credentials)
        page_json = history.encode_history_page(session, actor.barn, actor.profile, cursor)
    return Response(page_json, media_type="application/json")
