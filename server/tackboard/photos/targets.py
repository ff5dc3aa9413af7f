"""The records that can have a photo.

Setting one leaves `updated_at` unchanged, so that an upload never supersedes a queued edit.
"""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from tackboard.core.errors import NotFoundError
from tackboard.models import Barn, Horse, Profile
from tackboard.permissions import can_edit_horse, can_manage_barn, require_permission
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import ProfileWrite


class PhotoTarget(Protocol):
    def check_permission(self, session: Session, barn: Barn, actor: Profile) -> None:
        """Raise `ApiError` unless the record exists in `barn` and `actor` may edit it."""

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        """Store `photo_id` and discard the previous photo."""


@dataclass(frozen=True)
class HorsePhotoTarget:
    horse_id: UUID

    def check_permission(self, session: Session, barn: Barn, actor: Profile) -> None:
        horse = session.get(Horse, self.horse_id)
        if horse is None or horse.barn_id != barn.id or horse.is_deleted:
            raise NotFoundError(Horse, self.horse_id)
        require_permission(can_edit_horse, actor, barn, horse.owner_profile_id)

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        horse = get_row(write, Horse, self.horse_id)
        write.discard_photo(horse.photo_id)
        horse.photo_id = photo_id


class CoverPhotoTarget:
    def check_permission(self, session: Session, barn: Barn, actor: Profile) -> None:
        require_permission(can_manage_barn, actor)

    def set_photo(self, write: ProfileWrite, photo_id: UUID | None) -> None:
        write.discard_photo(write.barn.cover_photo_id)
        write.barn.cover_photo_id = photo_id
