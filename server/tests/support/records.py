"""Arranging records, and reading them back as a phone would."""

from tests.support.payloads import build_horse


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


def pull_record(viewer, collection, record_id, since=0):
    records = viewer.pull_changes(since)[collection]
    return next((record for record in records if record["id"] == record_id), None)


def pull_values(viewer, collection, field, since=0):
    return [record[field] for record in viewer.pull_changes(since)[collection]]


def get_revision(barn):
    return barn.owner.pull_changes()["revision"]


def list_bookings(viewer):
    return viewer.pull_changes()["bookings"]


def get_booking(viewer, booking):
    return pull_record(viewer, "bookings", booking["id"])


def list_notification_bodies(viewer, since=0):
    return pull_values(viewer, "notifications", "body", since)
