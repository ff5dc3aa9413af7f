"""Which members get their messages by email, so that staff can call the others."""

from collections.abc import Collection
from uuid import UUID, uuid5

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from tackboard.contacts.schemas import EmailReachabilityRecord
from tackboard.models.delegates import EMAIL_READERS_QUERY, PROFILE_ACCESS

REACHABLE_IDS_QUERY = EMAIL_READERS_QUERY.where(
    PROFILE_ACCESS.c.profile_id.in_(bindparam("profile_ids"))
)


def list_email_reachability(
    session: Session, profile_ids: Collection[UUID]
) -> list[EmailReachabilityRecord]:
    parameters = {"profile_ids": list(profile_ids)}
    reachable_ids = set(session.connection().scalars(REACHABLE_IDS_QUERY, parameters))
    return [
        EmailReachabilityRecord(
            # A phone keys all of its records by id, so this cannot be the profile's own.
            id=uuid5(profile_id, "emailReachability"),
            profile_id=profile_id,
            is_reachable=profile_id in reachable_ids,
        )
        for profile_id in sorted(profile_ids)
    ]
