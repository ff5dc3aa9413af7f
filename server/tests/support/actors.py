"""The profiles that permission tables name, each created when a test asks for it."""

from tests.support.factories import create_barn

ACTOR_FACTORIES = {
    "owner": lambda barn: barn.owner,
    "trainer": lambda barn: barn.trainer,
    "client": lambda barn: barn.client,
    "other_trainer": lambda barn: barn.add_trainer(),
    "other_client": lambda barn: barn.add_client(),
    "pending": lambda barn: barn.add_profile("trainer", "Ava Stone", state="pending"),
    "rejected": lambda barn: barn.add_profile("trainer", "Ava Stone", state="rejected"),
    "removed": lambda barn: barn.add_profile("trainer", "Ava Stone", state="removed"),
    "other_barn_owner": lambda barn: create_barn(barn.api, "Cedar Farm").owner,
    "other_barn_trainer": lambda barn: create_barn(barn.api, "Cedar Farm").trainer,
}


def resolve_actor(barn, actor_name):
    return ACTOR_FACTORIES[actor_name](barn)
