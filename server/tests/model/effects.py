"""What the barn's records must show right after a mutation was stored.

`FieldHistory` checks the edits.
"""

from tests.model.field_history import list_edits
from tests.support.records import contains_fields


def assert_effect(mutation, result, records_by_id):
    mutation_type, payload = mutation["type"], mutation["payload"]
    if list_edits(mutation_type, payload):
        return
    if mutation_type.startswith(("delete", "leave")):
        [record_id] = payload.values()
        assert record_id not in records_by_id or records_by_id[record_id]["isDeleted"], mutation
        return
    if mutation_type == "reassignBookings":
        assert_reassignment(payload, result, records_by_id)
        return
    for fields in list_expected_records(mutation_type, payload, result):
        assert any(contains_fields(record, fields) for record in records_by_id.values()), mutation


def assert_reassignment(payload, result, records_by_id):
    changes = select_fields(payload, *payload.keys() & {"trainerProfileId", "venueId"})
    superseded_ids = {unit["recordId"] for unit in result.get("supersededFields", [])}
    for row_id in {*payload["bookingIds"], *payload["groupClassIds"]} - superseded_ids:
        record = records_by_id[row_id]
        assert record["state"] == "cancelled" or contains_fields(record, changes), payload


def list_expected_records(mutation_type, payload, result):
    match mutation_type:
        case "createBookings" | "createGroupClasses":
            refused_ids = {conflict["bookingId"] for conflict in result["conflicts"]}
            return [
                {"id": row["id"], "state": "cancelled" if row["id"] in refused_ids else "booked"}
                for rows in payload.values()
                for row in rows
            ]
        case "cancelBookings":
            row_ids = payload["bookingIds"] + payload["groupClassIds"]
            return [{"id": row_id, "state": "cancelled"} for row_id in row_ids]
        case "keepScheduleProblems":
            row_ids = payload["bookingIds"] + payload["groupClassIds"]
            return [{"id": row_id, "keptProblemCodes": [payload["code"]]} for row_id in row_ids]
        case "updateSeries":
            return [{"id": payload["occurrenceId"], "seriesId": payload["id"]}]
        case "joinWaitlist":
            # Matches the waitlist entry, or the seat that it became at once.
            return [select_fields(payload, "groupClassId", "clientProfileId")]
        case _:
            return [payload]


def select_fields(payload, *fields):
    return {field: payload[field] for field in fields}
