from fastapi import APIRouter

from tackboard.auth.credentials import ProfileCredentialsDependency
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
    raise NotImplementedError


@router.get("/bookings")
def list_past_bookings(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    cursor: str | None = None,
) -> BookingPage:
    raise NotImplementedError
