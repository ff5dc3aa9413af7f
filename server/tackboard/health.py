"""The route that a load balancer probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(collaborators: CollaboratorsDependency) -> HealthResponse:
    """Check the database only, because bookings and sync keep working while Redis is down."""
    with collaborators.read_sessions.begin() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
