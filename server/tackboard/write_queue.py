"""Queueing each write behind the others that lock the same barn."""

from collections.abc import AsyncIterator, Callable
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import Select, select
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import Session, sessionmaker

from tackboard.core.collaborators import get_collaborators
from tackboard.core.request_queue import QueueKey, get_request_queues
from tackboard.delegates.invitations import hash_code
from tackboard.delegates.schemas import AcceptInvitationRequest
from tackboard.memberships.schemas import JoinRequest, MembershipRequest
from tackboard.models import Barn, Invitation, Profile
from tackboard.models.profiles import MEMBER_STATES

MAX_CACHED_PROFILE_COUNT = 50_000

# A profile never changes its barn.
barn_ids_by_profile_id: dict[UUID, UUID] = {}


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


async def queue_write(connection: HTTPConnection) -> AsyncIterator[None]:
    """A dependency that holds a write's position in the queue; reads and WebSockets pass."""
    if not isinstance(connection, Request) or connection.method == "GET":
        yield
        return
    collaborators = await get_collaborators(connection)
    queues = await get_request_queues(connection)
    key = await resolve_queue_key(collaborators.read_sessions, connection)
    async with queues.writes.admit_request(key):
        yield


async def resolve_queue_key(sessions: sessionmaker[Session], request: Request) -> QueueKey:
    """Return the id of the barn that `request` names, or else the name of its route."""
    route_name: str = request.scope["route"].name
    profile_id = request.path_params.get("profile_id") or request.headers.get("X-Profile-Id", "")
    try:
        if build_query := BARN_QUERY_BUILDERS.get(route_name):
            return await run_in_threadpool(load_id, sessions, build_query(await request.body()))
        return await resolve_barn_id(sessions, UUID(profile_id)) or route_name
    except (ValueError, NoResultFound):
        return route_name


async def resolve_barn_id(sessions: sessionmaker[Session], profile_id: UUID) -> UUID | None:
    """Cache the whole barn at once, so that its other members' first writes need no query."""
    if profile_id not in barn_ids_by_profile_id:
        barn_ids = await run_in_threadpool(load_barn_profiles, sessions, profile_id)
        if len(barn_ids_by_profile_id) > MAX_CACHED_PROFILE_COUNT:
            barn_ids_by_profile_id.clear()
        barn_ids_by_profile_id.update(barn_ids)
    return barn_ids_by_profile_id.get(profile_id)


def load_barn_profiles(sessions: sessionmaker[Session], profile_id: UUID) -> dict[UUID, UUID]:
    """Map `profile_id`, and every member of its barn, to that barn's id."""
    barn_id = select(Profile.barn_id).where(Profile.id == profile_id).scalar_subquery()
    query = select(Profile.id, Profile.barn_id).where(
        Profile.barn_id == barn_id, Profile.state.in_(MEMBER_STATES) | (Profile.id == profile_id)
    )
    with sessions.begin() as session:
        return {row.id: row.barn_id for row in session.execute(query)}


def load_id(sessions: sessionmaker[Session], query: Select[UUID]) -> UUID:
    with sessions.begin() as session:
        return session.scalars(query).one()
