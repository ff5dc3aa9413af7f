"""Saving contact details, and reading them back as a phone would."""

from tests.support.records import apply_mutation

MOTHER = {"name": "Kate Ward", "relationship": "Mother", "phone": "845-555-0177"}
DETAILS = {"phone": "(845) 555-0142", "emergencyContacts": [MOTHER], "safetyNote": "Asthma."}


def save_details(member, **fields):
    apply_mutation(member, "saveContactDetails", {"profileId": member.id} | fields)


def pull_details(viewer, profile_id, since=0):
    for record in viewer.pull_changes(since)["contactDetails"]:
        if record["profileId"] == profile_id:
            return {field: record[field] for field in DETAILS}
    return None
