"""Storing photos, and serving each only to those who may see its record."""

from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from tackboard.barns.search import build_listed_condition
from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators, CollaboratorsDependency
from tackboard.core.errors import ApiError
from tackboard.core.photo_storage import delete_photo_files, read_photo_file, write_photo_file
from tackboard.core.request_queue import RequestQueuesDependency
from tackboard.credentials import (
    ProfileCredentials,
    ProfileCredentialsDependency,
    authenticate_actor,
)
from tackboard.models import Barn, Horse
from tackboard.permissions import EXCLUDED_STATES, can_see_horse, check_write_access
from tackboard.photos.images import convert_to_jpeg
from tackboard.photos.targets import PhotoTarget
from tackboard.transactions.writes import open_profile_write


class PhotoNotFoundError(ApiError):
    def __init__(self, photo_id: UUID) -> None:
        super().__init__("not_found", f"photo {photo_id} does not exist")


@dataclass(frozen=True)
class PhotoEditor:
    """Changes photos as the profile of one request."""

    collaborators: CollaboratorsDependency
    queues: RequestQueuesDependency
    credentials: ProfileCredentialsDependency

    async def upload_photo(self, target: PhotoTarget, upload: BinaryIO) -> UUID:
        """Convert `upload` before queueing the write, so that no other write waits for it."""
        barn_id = await run_in_threadpool(self._resolve_editable_barn, target)
        async with self.queues.photo_conversions.admit_request(barn_id):
            content = await run_in_threadpool(convert_to_jpeg, upload)
        photo_id = uuid4()
        upload_directory = self.collaborators.upload_directory
        try:
            await write_photo_file(upload_directory, photo_id, content)
            async with self.queues.writes.admit_request(barn_id):
                await run_in_threadpool(self._set_photo, target, photo_id)
        except Exception:
            await run_in_threadpool(delete_photo_files, upload_directory, [photo_id])
            raise
        return photo_id

    async def delete_photo(self, target: PhotoTarget) -> None:
        barn_id = await run_in_threadpool(self._resolve_editable_barn, target)
        async with self.queues.writes.admit_request(barn_id):
            await run_in_threadpool(self._set_photo, target, None)

    def _resolve_editable_barn(self, target: PhotoTarget) -> UUID:
        """Run the checks of `_set_photo` without the barn's lock, and return the barn's id."""
        with self.collaborators.read_sessions.begin() as session:
            actor = authenticate_actor(session, self.credentials)
            check_write_access(barn=actor.barn, profile=actor.profile, now=get_current_instant())
            target.check_permission(session, actor.barn, actor.profile)
            return actor.barn.id

    def _set_photo(self, target: PhotoTarget, photo_id: UUID | None) -> None:
        with open_profile_write(self.collaborators, self.credentials) as write:
            target.check_permission(write.session, write.barn, write.actor)
            target.set_photo(write, photo_id)


async def read_photo(
    collaborators: Collaborators, credentials: ProfileCredentials | None, photo_id: UUID
) -> bytes:
    if not await run_in_threadpool(can_see_photo, collaborators, credentials, photo_id):
        raise PhotoNotFoundError(photo_id)
    try:
        return await read_photo_file(collaborators.upload_directory, photo_id)
    except FileNotFoundError as error:
        # A replacement can commit between the check and the read.
        raise PhotoNotFoundError(photo_id) from error


def can_see_photo(
    collaborators: Collaborators, credentials: ProfileCredentials | None, photo_id: UUID
) -> bool:
    with collaborators.read_sessions.begin() as session:
        is_listed = build_listed_condition(get_current_instant()).label("is_listed")
        barn = session.execute(
            select(Barn.id, is_listed).where(Barn.cover_photo_id == photo_id)
        ).first()
        if barn is not None and barn.is_listed:
            return True
        if credentials is None:
            return False
        profile = authenticate_actor(session, credentials).profile
        if barn is not None:
            return profile.barn_id == barn.id and profile.state not in EXCLUDED_STATES
        horse = session.scalar(
            select(Horse).where(Horse.barn_id == profile.barn_id, Horse.photo_id == photo_id)
        )
        return horse is not None and profile.is_member and can_see_horse(profile, horse)
