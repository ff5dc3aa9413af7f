"""The trainer of each client."""

from uuid import UUID

from sqlalchemy import select

from tackboard.barns.access import require_role
from tackboard.barns.rows import apply_last_write_wins, get_member
from tackboard.barns.writes import BarnWrite, ProfileWrite
from tackboard.memberships.models import Assignment, Profile
from tackboard.memberships.schemas import AssignClientTrainerPayload


def assign_client_trainer(write: ProfileWrite, payload: AssignClientTrainerPayload) -> None:
    require_role(write.actor, "barn")
    client = get_member(write, payload.client_profile_id, "client")
    set_client_trainer(write, client, payload.trainer_profile_id)


def set_client_trainer(write: ProfileWrite, client: Profile, trainer_id: UUID | None) -> None:
    if trainer_id is not None:
        get_member(write, trainer_id, "trainer")
    assignment = find_assignment(write, client)
    if assignment is None:
        if trainer_id is not None:
            write.add_row(Assignment(client_profile_id=client.id, trainer_profile_id=trainer_id))
        return
    # Not `advance_updated_at`: here a tombstone means "no trainer", which a later edit may change.
    apply_last_write_wins(write, assignment)
    assignment.is_deleted = trainer_id is None
    assignment.trainer_profile_id = trainer_id or assignment.trainer_profile_id


def find_assignment(write: BarnWrite, client: Profile) -> Assignment | None:
    """Return the only row that `client` can have, deleted or not."""
    return write.session.scalar(select(Assignment).where(Assignment.client_profile_id == client.id))
