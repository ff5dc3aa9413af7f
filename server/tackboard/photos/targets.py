"""The records that can have a photo.

Setting one leaves `updated_at` unchanged, so that an upload never supersedes a queued edit.
"""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from tackboard.models import Horse
from tackboard.permissions import can_edit_horse, can_manage_barn, require_permission
from tackboard.transactions.rows import get_row, get_undeleted_row
from tackboard.transactions.writes import ProfileWrite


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
        require_permission(can_edit_horse, write.actor, write.barn, horse.owner_profile_id)

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        horse = get_row(write, Horse, self.horse_id)
        write.discard_photo(horse.photo_id)
        horse.photo_id = photo_id


class CoverPhotoTarget:
    def check_permission(self, write: ProfileWrite) -> None:
        require_permission(can_manage_barn, write.actor)

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        write.discard_photo(write.barn.cover_photo_id)
        write.barn.cover_photo_id = photo_id
