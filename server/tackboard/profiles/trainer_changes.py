"""Giving clients and horses a replacement trainer, and the messages that announce a new one."""

from uuid import UUID

from tackboard.models import Assignment, Horse, Profile
from tackboard.notifications.markup import attribute_text, mention_profile
from tackboard.notifications.service import Message
from tackboard.permissions import is_client
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite


def has_bookable_offer(write: BarnWrite, trainer: Profile, client: Profile) -> bool:
    """A trainer who offers no lessons offers training days, which need a horse."""
    return trainer.offers_lessons or bool(
        list_rows(write, Horse, Horse.owner_profile_id == client.id, ~Horse.is_deleted)
    )


def build_client_trainer_message(
    write: BarnWrite, client: Profile, trainer_id: UUID | None
) -> Message:
    if trainer_id is None:
        body = f"You have no trainer for now. You can book again once {write.barn.name} picks one."
        return Message(client, "trainerChanged", "No trainer for now", body, client)
    trainer = get_row(write, Profile, trainer_id)
    body = f"{mention_profile(trainer)} is now your trainer."
    if not has_bookable_offer(write, trainer, client):
        body += " They offer only horse training, so add your horse to book."
    return Message(client, "trainerChanged", "New trainer", body, trainer)


def build_horse_trainer_messages(write: BarnWrite, horse: Horse) -> list[Message]:
    owner = get_row(write, Profile, horse.owner_profile_id)
    if horse.assigned_trainer_id is None or not (is_client(owner) and owner.is_member):
        return []
    trainer = get_row(write, Profile, horse.assigned_trainer_id)
    body = f"{mention_profile(trainer)} now trains {attribute_text(horse.name, owner.id)}."
    return [Message(owner, "trainerChanged", "New trainer", body, trainer)]


def transfer_clients(write: BarnWrite, trainer: Profile, replacement: Profile) -> list[Message]:
    """Skip the clients who could book nothing with `replacement`; removal unassigns them."""
    messages = []
    for assignment in list_rows(
        write, Assignment, Assignment.trainer_profile_id == trainer.id, ~Assignment.is_deleted
    ):
        client = get_row(write, Profile, assignment.client_profile_id)
        if has_bookable_offer(write, replacement, client):
            assignment.trainer_profile_id = replacement.id
            messages.append(build_client_trainer_message(write, client, replacement.id))
        else:
            messages.append(build_client_trainer_message(write, client, None))
    return messages


def transfer_horses(write: BarnWrite, trainer: Profile, replacement: Profile) -> list[Message]:
    """Skip the horses that `trainer` owns, and all of them if `replacement` offers no training."""
    if not replacement.offers_training:
        return []
    messages = []
    for horse in list_rows(
        write,
        Horse,
        Horse.assigned_trainer_id == trainer.id,
        Horse.owner_profile_id != trainer.id,
        ~Horse.is_deleted,
    ):
        horse.assigned_trainer_id = replacement.id
        messages += build_horse_trainer_messages(write, horse)
    return messages
