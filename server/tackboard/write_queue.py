"""Queueing each write behind the others that lock the same barn."""

from collections.abc import AsyncIterator, Callable
from functools import lru_cache
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import Select, select
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import Session, sessionmaker

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.request_queue import RequestQueuesDependency
from tackboard.delegates.invitations import hash_code
from tackboard.delegates.schemas import AcceptInvitationRequest
from tackboard.memberships.schemas import JoinRequest, MembershipRequest
from tackboard.models import Barn, Invitation, Profile


def select_barn_of_join_code(body: bytes) -> Select[UUID]:
    return select(Barn.id).filter_by(join_code=JoinRequest.model_validate_json(body).join_code)


def select_barn_of_application(body: bytes) -> Select[UUID]:
    return select(Barn.id).filter_by(id=MembershipRequest.model_validate_json(body).barn_id)


def select_barn_of_invitation(body: bytes) -> Select[UUID]:
    code_hash = hash_code(AcceptInvitationRequest.model_validate_json(body).code)
    return select(Profile.barn_id).join(Invitation).where(Invitation.code_hash == code_hash)


# The routes that lock a barn in which the caller has no profile yet.
BARN_QUERY_BUILDERS: dict[str, Callable[[bytes], Select[UUID]]] = {
    "join_barn": select_barn_of_join_code,
    "request_membership": select_barn_of_application,
    "accept_invitation": select_barn_of_invitation,
}


async def queue_write(
    collaborators: CollaboratorsDependency,
    queues: RequestQueuesDependency,
    connection: HTTPConnection,
) -> AsyncIterator[None]:
    """A dependency that holds a write's position in the queue; reads and WebSockets pass."""
    if not isinstance(connection, Request) or connection.method == "GET":
        yield
        return
    key = await resolve_queue_key(collaborators.read_sessions, connection)
    async with queues.writes.admit_request(key):
        yield


async def resolve_queue_key(sessions: sessionmaker[Session], request: Request) -> UUID | str:
    """Return the id of the barn that `request` names, or else the name of its route."""
    route_name: str = request.scope["route"].name
    profile_id = request.path_params.get("profile_id") or request.headers.get("X-Profile-Id", "")
    try:
        if build_query := BARN_QUERY_BUILDERS.get(route_name):
            return await run_in_threadpool(load_id, sessions, build_query(await request.body()))
        return await run_in_threadpool(load_barn_id, sessions, UUID(profile_id))
    except (ValueError, NoResultFound):
        return route_name


# A profile never changes its barn. An unknown id raises, and so is not cached.
@lru_cache(maxsize=50_000)
def load_barn_id(sessions: sessionmaker[Session], profile_id: UUID) -> UUID:
    return load_id(sessions, select(Profile.barn_id).where(Profile.id == profile_id))


def load_id(sessions: sessionmaker[Session], query: Select[UUID]) -> UUID:
    with sessions.begin() as session:
        return session.scalars(query).one()
