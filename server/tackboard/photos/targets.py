"""The records that can have a photo.

Setting one leaves `updated_at` alone, so that an upload never supersedes a queued edit.
"""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from tackboard.barns.access import require_role
from tackboard.barns.rows import get_row, get_undeleted_row
from tackboard.barns.writes import ProfileWrite
from tackboard.horses.models import Horse
from tackboard.horses.service import require_horse_editor


class PhotoTarget(Protocol):
    def check_permission(self, write: ProfileWrite) -> None:
        """Raise `ApiError` unless the record exists and `write.actor` may edit it."""

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        """Store `photo_id` and discard the previous photo."""


@dataclass(frozen=True)
class HorsePhotoTarget:
    horse_id: UUID

    def check_permission(self, write: ProfileWrite) -> None:
        horse = get_undeleted_row(write, Horse, self.horse_id)
        require_horse_editor(write, horse.owner_profile_id)

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        horse = get_row(write, Horse, self.horse_id)
        write.discard_photo(horse.photo_id)
        horse.photo_id = photo_id


class CoverPhotoTarget:
    def check_permission(self, write: ProfileWrite) -> None:
        require_role(write.actor, "barn")

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        write.discard_photo(write.barn.cover_photo_id)
        write.barn.cover_photo_id = photo_id
