"""The trainer of each client."""

from uuid import UUID

from sqlalchemy import select

from tackboard.models import Assignment, Profile
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_manage_barn, is_client, is_trainer, require_permission
from tackboard.profiles.schemas import AssignClientTrainerPayload
from tackboard.profiles.trainer_changes import build_client_trainer_message
from tackboard.transactions.edits import merge_values
from tackboard.transactions.rows import get_member
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def assign_client_trainer(write: ProfileWrite, payload: AssignClientTrainerPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    client = get_member(write, payload.client_profile_id, is_client)
    previous_trainer_id = get_trainer_id(find_assignment(write, client))
    set_client_trainer(write, client, payload.trainer_profile_id)
    trainer_id = get_trainer_id(find_assignment(write, client))
    if trainer_id != previous_trainer_id:
        send_messages(write, [build_client_trainer_message(write, client, trainer_id)])


def set_client_trainer(write: ProfileWrite, client: Profile, trainer_id: UUID | None) -> None:
    if trainer_id is not None:
        get_member(write, trainer_id, is_trainer)
    assignment = find_assignment(write, client)
    if assignment is None:
        if trainer_id is not None:
            write.add_rows(Assignment(client_profile_id=client.id, trainer_profile_id=trainer_id))
        return
    # Not `edit_row`: here a tombstone means "no trainer", which a later edit may change.
    field = "trainer_profile_id"
    if merge_values(write, assignment, {field: trainer_id}, {field: get_trainer_id(assignment)}):
        assignment.is_deleted = trainer_id is None
        assignment.trainer_profile_id = trainer_id or assignment.trainer_profile_id


def find_assignment(write: BarnWrite, client: Profile) -> Assignment | None:
    """Return the only row that `client` can have, deleted or not."""
    return write.session.scalar(select(Assignment).where(Assignment.client_profile_id == client.id))


def get_trainer_id(assignment: Assignment | None) -> UUID | None:
    return None if assignment is None or assignment.is_deleted else assignment.trainer_profile_id
