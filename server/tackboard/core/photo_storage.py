"""Photo files in the upload directory, each named after its id."""

import logging
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

logger = logging.getLogger(__name__)


def get_photo_path(upload_directory: Path, photo_id: UUID) -> Path:
    return upload_directory / f"{photo_id}.jpg"


async def write_photo_file(upload_directory: Path, photo_id: UUID, content: bytes) -> None:
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(get_photo_path(upload_directory, photo_id), "wb") as file:
        await file.write(content)


async def read_photo_file(upload_directory: Path, photo_id: UUID) -> bytes:
    async with aiofiles.open(get_photo_path(upload_directory, photo_id), "rb") as file:
        return await file.read()


def delete_photo_files(upload_directory: Path, photo_ids: Iterable[UUID]) -> None:
    """Call this after the commit that drops the references, so that a rollback loses no photo.

    It never raises, because that commit has already succeeded.
    """
    for photo_id in photo_ids:
        try:
            get_photo_path(upload_directory, photo_id).unlink(missing_ok=True)
        except OSError:
            logger.exception("the file of photo %s was not deleted", photo_id)
