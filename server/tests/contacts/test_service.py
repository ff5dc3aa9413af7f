from datetime import timedelta

import pytest
from sqlalchemy import select

from tackboard.models import ContactDetails
from tests.support.contacts import DETAILS, MOTHER, pull_details, save_details
from tests.support.dates import START_INSTANT
from tests.support.memberships import post_decision
from tests.support.records import (
    apply_mutation,
    get_outcome,
    get_revision,
    list_notification_bodies,
)
from tests.support.responses import list_invalid_fields
from tests.support.writes import send_write

FATHER = {"name": "Dan Ward", "relationship": "Father", "phone": "845-555-0188"}
MEMBERSHIP_ENDINGS = {
    "removal": lambda barn: post_decision(barn.owner, "remove", barn.client),
    "leaving": lambda barn: post_decision(barn.client, "leave", barn.client),
    "account deletion": lambda barn: barn.client.request("DELETE", "/account"),
}


@pytest.mark.parametrize("phone", ["845.555.0142", "+44 (0)20 7946 0958", "555-0142 ext. 12"])
def test_phone_is_stored_as_typed(barn, phone):
    save_details(barn.client, phone=f" {phone} ")

    assert pull_details(barn.client, barn.client.id)["phone"] == phone


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"phone": "ask Kate"}, "phone"),
        ({"emergencyContacts": [MOTHER | {"phone": ""}]}, "emergencyContacts.0.phone"),
        ({"emergencyContacts": [MOTHER] * 5}, "emergencyContacts"),
    ],
)
def test_invalid_details_return_422(barn, fields, expected_field):
    response = send_write(barn.client, "saveContactDetails", {"profileId": barn.client.id} | fields)

    assert list_invalid_fields(response) == [f"mutations.0.payload.{expected_field}"]


def test_null_clears_each_field(barn):
    save_details(barn.client, **DETAILS)

    save_details(barn.client, **dict.fromkeys(DETAILS))

    expected = {"phone": "", "emergencyContacts": [], "safetyNote": ""}
    assert pull_details(barn.client, barn.client.id) == expected


def test_queued_first_edit_merges_with_a_later_first_edit_of_another_field(barn):
    save_details(barn.client, phone=DETAILS["phone"], emergencyContacts=[MOTHER])

    apply_mutation(
        barn.owner,
        "saveContactDetails",
        {"profileId": barn.client.id, "safetyNote": DETAILS["safetyNote"]},
        updatedAt=(START_INSTANT - timedelta(hours=1)).isoformat(),
    )

    assert pull_details(barn.client, barn.client.id) == DETAILS


def test_message_about_a_replaced_edit_quotes_no_details(barn):
    revision = get_revision(barn)
    save_details(barn.client, **DETAILS)

    payload = {"profileId": barn.client.id, "safetyNote": "Bee allergy."}
    apply_mutation(barn.owner, "saveContactDetails", payload, baseRevision=revision)

    assert list_notification_bodies(barn.client) == [
        "Maple Stables changed your contact details before seeing your edit. Check the safety note."
    ]


@pytest.mark.parametrize("end_membership", MEMBERSHIP_ENDINGS.values(), ids=MEMBERSHIP_ENDINGS)
def test_end_of_membership_removes_the_details_from_phones(barn, end_membership):
    save_details(barn.client, **DETAILS)
    snapshot = barn.trainer.pull_changes()

    end_membership(barn).raise_for_status()

    [record] = snapshot["contactDetails"]
    assert record["id"] in barn.trainer.pull_changes(snapshot["revision"])["removedIds"]


@pytest.mark.parametrize("end_membership", MEMBERSHIP_ENDINGS.values(), ids=MEMBERSHIP_ENDINGS)
def test_end_of_membership_erases_the_stored_details(barn, engine, end_membership):
    save_details(barn.client, **DETAILS)

    end_membership(barn).raise_for_status()

    with engine.connect() as connection:
        row = connection.execute(select(ContactDetails)).one()
    assert (row.phone, row.emergency_contacts, row.safety_note) == ("", [], "")


def test_queued_edit_for_a_removed_member_is_rejected(barn):
    post_decision(barn.owner, "remove", barn.client)

    result = barn.owner.push_mutation("saveContactDetails", {"profileId": barn.client.id} | DETAILS)

    assert get_outcome(result) == "not_found"


def test_link_moves_the_details_to_the_new_profile(barn):
    new_client = barn.add_client("Emma W.")
    save_details(barn.client, **DETAILS)

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert pull_details(new_client, new_client.id) == DETAILS
    assert pull_details(barn.owner, barn.client.id) is None


def test_link_keeps_the_emergency_contacts_and_notes_of_both_profiles(barn):
    new_client = barn.add_client("Emma W.")
    save_details(barn.client, **DETAILS)
    save_details(new_client, phone="555-0100", emergencyContacts=[FATHER], safetyNote="Bees.")

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert pull_details(new_client, new_client.id) == {
        "phone": "555-0100",
        "emergencyContacts": [FATHER, MOTHER],
        "safetyNote": "Bees.\nAsthma.",
    }
