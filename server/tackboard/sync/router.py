from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Response, WebSocket

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.core.responses import encode_response
from tackboard.credentials import ProfileCredentialsDependency, authenticate_actor
from tackboard.sync import pull, push, sockets
from tackboard.sync.result_limits import check_daily_mutation_count
from tackboard.sync.schemas import PullResponse, PushRequest, PushResponse
from tackboard.sync.socket_status import SocketStatusLoader
from tackboard.transactions.writes import open_profile_write


@asynccontextmanager
async def provide_socket_status_loader(
    app: FastAPI,
) -> AsyncIterator[dict[str, SocketStatusLoader]]:
    yield {"socket_status_loader": SocketStatusLoader(app.state.collaborators.read_sessions)}


router = APIRouter(
    tags=["sync"],
    responses=declare_errors(401, 403, 410, 422),
    lifespan=provide_socket_status_loader,
)


@router.get("/sync", response_model=PullResponse)
def pull_changes(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    since: Annotated[int, Query(ge=0)] = 0,
) -> Response:
    with collaborators.read_sessions.begin() as session:
        actor = authenticate_actor(session, credentials)
        changes = pull.pull_changes(session, actor.barn, actor.profile, since)
    return encode_response(changes)


@router.post("/sync", response_model=PushResponse, responses=declare_errors(429))
def push_mutations(
    collaborators: CollaboratorsDependency,
    credentials: ProfileCredentialsDependency,
    request: PushRequest,
) -> Response:
    with open_profile_write(collaborators, credentials) as write:
        check_daily_mutation_count(write)
        body = push.push_mutations(write, request.mutations)
    return encode_response(body)


@router.websocket("/sync/updates")
async def stream_updates(collaborators: CollaboratorsDependency, websocket: WebSocket) -> None:
    await sockets.serve_socket(websocket, collaborators, websocket.state.socket_status_loader)
