"""The latest applied value of every edited field, tracked without the server's merge code."""

from datetime import datetime
from typing import NamedTuple

from tackboard.core.clock import get_current_instant

# The fields that a write may change although it does not carry them.
SIDE_EFFECT_FIELDS = {
    "decideMembership": {
        "assignedTrainerId",
        "clientProfileId",
        "ownerProfileId",
        "perDay",
        "phone",
        "safetyNote",
        "slotMinutes",
        "trainerProfileId",
        "weekly",
    },
    "moveBookings": {"attendance", "horseId", "trainingOutcome"},
    "reassignBookings": {"horseId", "offSiteText", "trainerProfileId", "venueId"},
    "saveBarn": {"displayName"},
    "updateGroupClasses": {"attendance"},
    "updateSeries": {"attendance", "date", "horseId", "note", "trainingOutcome"},
}


class FieldAddress(NamedTuple):
    record_id: str
    field: str
    weekday: int | None


class FieldValue(NamedTuple):
    value: object
    updated_at: datetime


def extract_key(edit):
    id_fields = [field for field in ("id", "bookingId") if field in edit]
    key_fields = id_fields or [field for field in edit if field.endswith("Id")]
    return {field: edit[field] for field in key_fields}


def list_edits(mutation_type, payload):
    """Return each record's key and new values, or nothing for a creation or a deletion."""
    match mutation_type:
        case "moveBookings":
            return payload["moves"]
        case "updateGroupClasses":
            return payload["groupClasses"]
        case "assignBookingHorse":
            return [
                {"id": row_id, "horseId": payload["horseId"]} for row_id in payload["bookingIds"]
            ]
        case "assignHorseTrainer":
            return [{"id": payload["horseId"], "assignedTrainerId": payload["trainerProfileId"]}]
        case "updateBookingNote" | "setAttendance" | "setTrainingOutcome" | "waiveBooking":
            return [payload]
    return [payload] if mutation_type.startswith("save") else []


def find_record(replica, mutation_type, key):
    """A key without an id names a record in the collection that the mutation type names."""
    if record_id := key.get("id", key.get("bookingId")):
        return replica.get_records_by_id().get(record_id)
    name = mutation_type[4].lower() + mutation_type[5:]
    records = replica.list_records(name, **key) + replica.list_records(f"{name}s", **key)
    return next(iter(records), None)


def read_value(values, address):
    if address.weekday is None:
        return values[address.field]
    return [item for item in values["weekly"] if item["weekday"] == address.weekday]


def list_applied_addresses(record, edit, result):
    superseded_addresses = {
        FieldAddress(unit["recordId"], field, unit["weekday"])
        for unit in result.get("supersededFields", [])
        for field in unit["fields"]
    }
    addresses = {
        FieldAddress(record["id"], field, weekday)
        for field in (edit.keys() - extract_key(edit)) & record.keys()
        for weekday in (edit.get("weekdays", range(7)) if field == "weekly" else [None])
    }
    return addresses - superseded_addresses


class FieldHistory:
    """Call its methods after `replica` has pulled the write."""

    def __init__(self, replica):
        self.replica = replica
        self.values_by_address = {}

    def add_mutation(self, mutation, result):
        self.allow_side_effects(mutation["type"])
        updated_at = min(datetime.fromisoformat(mutation["updatedAt"]), get_current_instant())
        for edit in list_edits(mutation["type"], mutation["payload"]):
            record = find_record(self.replica, mutation["type"], extract_key(edit))
            for address in list_applied_addresses(record, edit, result) if record else []:
                self.add_value(address, FieldValue(read_value(edit, address), updated_at))

    def add_value(self, address, new):
        latest = self.values_by_address.get(address, new)
        if new.updated_at < latest.updated_at:
            assert new.value == latest.value, f"an earlier edit of {address} was applied"
        else:
            self.values_by_address[address] = new

    def allow_side_effects(self, write_type):
        self.values_by_address = {
            address: value
            for address, value in self.values_by_address.items()
            if address.field not in SIDE_EFFECT_FIELDS.get(write_type, ())
        }

    def assert_latest_values(self):
        records_by_id = self.replica.get_records_by_id()
        for address, latest in self.values_by_address.items():
            if record := records_by_id.get(address.record_id):
                assert read_value(record, address) == latest.value, address
