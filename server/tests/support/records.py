"""Arranging records, and reading them back as a phone would."""

from tackboard.memberships.models import Profile
from tests.support.memberships import store_lesson
from tests.support.payloads import build_horse
from tests.support.scheduling import update_row


def apply_mutation(profile, mutation_type, payload, **overrides):
    """Push a mutation that must be applied, and return its payload."""
    result = profile.push_mutation(mutation_type, payload, **overrides)
    assert result["status"] == "applied", result
    return payload


def get_outcome(result):
    """Return the error code of a rejected mutation, or the status of any other."""
    return result["code"] if result["status"] == "rejected" else result["status"]


def list_ids(records):
    return [record["id"] for record in records]


def contains_fields(record, fields):
    return fields.items() <= record.items()


def create_horse(barn, **overrides):
    return apply_mutation(barn.owner, "saveHorse", build_horse(barn, **overrides))


def set_profile_state(barn, profile, state):
    update_row(barn, Profile, profile.id, state=state)


def store_lesson_with_horse(barn, horse, **columns):
    return store_lesson(barn, horse_id=horse["id"], horse_name=horse["name"], **columns)
