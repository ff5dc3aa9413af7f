from typing import Annotated

from fastapi import APIRouter, Query

from tackboard.auth.credentials import ProfileCredentialsDependency, authenticate_profile
from tackboard.barns.writes import open_profile_write
from tackboard.collaborators import CollaboratorsDependency
from tackboard.errors import declare_errors
from tackboard.sync import pull, push
from tackboard.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"], responses=declare_errors(401, 403, 410, 422))


@router.get("/sync")
def pull_changes(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    since: Annotated[int, Query(ge=0)] = 0,
) -> PullResponse:
    with collaborators.read_sessions.begin() as session:
        return pull.pull_changes(session, authenticate_profile(session, credentials), since)


@router.post("/sync")
def push_mutations(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: PushRequest,
) -> PushResponse:
    with open_profile_write(collaborators, credentials) as write:
        return push.push_mutations(write, request.mutations)
