from fastapi import APIRouter

from tackboard.auth.credentials import ProfileCredentialsDependency, authenticate_profile
from tackboard.barns.writes import open_profile_write
from tackboard.bookings import creation, history
from tackboard.bookings.schemas import BookingPage, CreateBookingsPayload, CreateBookingsResponse
from tackboard.collaborators import CollaboratorsDependency
from tackboard.errors import declare_errors

router = APIRouter(tags=["bookings"], responses=declare_errors(401, 403, 410, 422))


@router.post("/bookings", status_code=201, responses=declare_errors(404, 409))
def create_bookings(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: CreateBookingsPayload,
) -> CreateBookingsResponse:
    with open_profile_write(collaborators, credentials) as write:
        return creation.create_bookings(write, request.bookings)


@router.get("/bookings")
def list_past_bookings(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    cursor: str | None = None,
) -> BookingPage:
    with collaborators.read_sessions.begin() as session:
        profile = authenticate_profile(session, credentials)
        return history.list_past_bookings(session, profile, cursor)
