"""Arranging levels and the booking policy."""

from tests.support.profile_client import generate_id
from tests.support.records import apply_mutation


def create_level(barn, name="Novice", rank=2):
    payload = {"id": generate_id(), "name": name, "rank": rank}
    return apply_mutation(barn.owner, "saveLevel", payload)["id"]


def assign_level(barn, client, level_id):
    payload = {"clientProfileId": client.id, "levelId": level_id}
    apply_mutation(barn.trainer, "assignRiderLevel", payload)


def save_policy(barn, **limits):
    apply_mutation(barn.owner, "saveBookingPolicy", limits)
