"""Storing photos, and serving each only to those who may see its record."""

from typing import BinaryIO
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from tackboard.barns.search import build_listed_condition
from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.errors import ApiError
from tackboard.core.photo_storage import delete_photo_files, read_photo_file, write_photo_file
from tackboard.credentials import ProfileCredentials, authenticate_profile
from tackboard.models import Barn, Horse
from tackboard.permissions import EXCLUDED_STATES, can_see_horse, check_write_access
from tackboard.photos.images import convert_upload
from tackboard.photos.targets import PhotoTarget
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import lock_barn_as_profile, open_profile_write


class PhotoNotFoundError(ApiError):
    def __init__(self, photo_id: UUID) -> None:
        super().__init__("not_found", f"photo {photo_id} does not exist")


async def upload_photo(
    collaborators: Collaborators,
    credentials: ProfileCredentials,
    target: PhotoTarget,
    upload: BinaryIO,
) -> UUID:
    """Convert and store `upload` without holding the barn's lock or a database connection."""
    await run_in_threadpool(check_upload_access, collaborators, credentials, target)
    content = await convert_upload(upload)
    photo_id = uuid4()
    try:
        await write_photo_file(collaborators.upload_directory, photo_id, content)
        await run_in_threadpool(set_photo, collaborators, credentials, target, photo_id)
    except Exception:
        await run_in_threadpool(delete_photo_files, collaborators.upload_directory, [photo_id])
        raise
    return photo_id


def check_upload_access(
    collaborators: Collaborators, credentials: ProfileCredentials, target: PhotoTarget
) -> None:
    """Run the checks of `set_photo` in a transaction that is rolled back."""
    with collaborators.write_sessions() as session:
        write = lock_barn_as_profile(Transaction(session), credentials)
        check_write_access(barn=write.barn, profile=write.actor, now=write.now)
        target.check_permission(write)


def set_photo(
    collaborators: Collaborators,
    credentials: ProfileCredentials,
    target: PhotoTarget,
    photo_id: UUID | None,
) -> None:
    with open_profile_write(collaborators, credentials) as write:
        target.check_permission(write)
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
        profile = authenticate_profile(session, credentials)
        if barn is not None:
            return profile.barn_id == barn.id and profile.state not in EXCLUDED_STATES
        horse = session.scalar(
            select(Horse).where(Horse.barn_id == profile.barn_id, Horse.photo_id == photo_id)
        )
        return horse is not None and profile.is_member and can_see_horse(profile, horse)
