"""Photo files in the upload directory, each named after its id."""

from collections.abc import Iterable
from pathlib import Path
from uuid import UUID


def get_photo_path(upload_directory: Path, photo_id: UUID) -> Path:
    return upload_directory / f"{photo_id}.jpg"


def delete_photo_files(upload_directory: Path, photo_ids: Iterable[UUID]) -> None:
    """Call this after the commit that drops the references, so that a rollback loses no photo."""
    for photo_id in photo_ids:
        get_photo_path(upload_directory, photo_id).unlink(missing_ok=True)
