"""Following a link from the profile that it closed to the profile that has its records now."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tackboard.contacts.schemas import SaveContactDetailsPayload
from tackboard.core.schemas import RequestModel
from tackboard.models import Profile

PROFILE_ID_FIELDS = {"client_profile_id", "owner_profile_id", "profile_id", "trainer_profile_id"}
# Every push runs this while it holds the barn's lock, so it is built once.
LINKS_QUERY = select(Profile.linked_from_profile_id, Profile.id).where(
    Profile.barn_id == bindparam("barn_id"), Profile.linked_from_profile_id.is_not(None)
)


def load_successor_ids(session: Session, barn_id: UUID) -> dict[UUID, UUID]:
    """Map the id of each profile that a link closed to that of the next profile in its chain."""
    links = session.execute(LINKS_QUERY, {"barn_id": barn_id})
    return {old_id: new_id for old_id, new_id in links if old_id}


def resolve_profile_id(profile_id: UUID, successor_ids: Mapping[UUID, UUID]) -> UUID:
    while profile_id in successor_ids:
        profile_id = successor_ids[profile_id]
    return profile_id


def replace_linked_profile_ids(request: RequestModel, successor_ids: Mapping[UUID, UUID]) -> None:
    """Resolve each of `PROFILE_ID_FIELDS` in `request`, and in the models nested in it."""
    # Its values would overwrite the new profile's own emergency contacts and safety note.
    if isinstance(request, SaveContactDetailsPayload):
        return
    for field, value in request:
        if field in PROFILE_ID_FIELDS and value in successor_ids:
            setattr(request, field, resolve_profile_id(value, successor_ids))
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, RequestModel):
                replace_linked_profile_ids(item, successor_ids)
