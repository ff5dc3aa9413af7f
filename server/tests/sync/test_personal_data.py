"""Where a client's personal text appears in raw responses, with a record of every kind stored."""

import pytest

from tests.support.memberships import add_applicant, post_decision
from tests.support.profile_client import generate_id
from tests.support.records import apply_mutation
from tests.support.writes import prepare_barn_writes

NAME = "Emma Ward"
CLIENT_TEXTS = {NAME, "horse-name", "horse-notes", "safety-note", "555-0199"}
LESSON_TEXTS = {"series-note"}
PAYMENT_TEXTS = {"package-note", "tuition-note"}
ALL_TEXTS = CLIENT_TEXTS | LESSON_TEXTS | PAYMENT_TEXTS


@pytest.fixture(autouse=True)
def personal_records(barn):
    writes = prepare_barn_writes(barn)
    lesson = writes["createBookings"]["bookings"][0] | {"seriesId": generate_id()}
    changes_by_type = {
        "saveHorse": {"name": "horse-name", "notes": "horse-notes"},
        "saveContactDetails": {"phone": "555-0199", "safetyNote": "safety-note"},
        "savePackage": {"note": "package-note"},
        "saveTuition": {"note": "tuition-note"},
        "saveBarnEvent": {"shouldNotify": True},
        "createBookings": {"bookings": [lesson | {"note": "series-note"}]},
    }
    for mutation_type, changes in changes_by_type.items():
        apply_mutation(barn.owner, mutation_type, writes[mutation_type] | changes)


def find_received_texts(viewer):
    paths = ("/sync", "/sync?since=1", "/bookings", "/profiles")
    responses = "".join(viewer.request("GET", path).text for path in paths)
    return {text for text in ALL_TEXTS if text in responses}


def test_each_viewer_receives_only_the_permitted_texts(barn):
    viewers = {
        "owner": barn.owner,
        "client": barn.client,
        "trainer": barn.trainer,
        "other trainer": barn.add_trainer(),
        "other client": barn.add_client(),
        "client without a trainer": barn.add_profile("client", "Ava Park"),
        "applicant": add_applicant(barn),
    }

    assert {name: find_received_texts(viewer) for name, viewer in viewers.items()} == {
        "owner": ALL_TEXTS,
        "client": ALL_TEXTS,
        "trainer": CLIENT_TEXTS | LESSON_TEXTS,
        "other trainer": CLIENT_TEXTS,
        "other client": {NAME},
        "client without a trainer": set(),
        "applicant": set(),
    }


def test_removed_trainer_receives_no_text(barn):
    post_decision(barn.owner, "remove", barn.trainer).raise_for_status()

    assert find_received_texts(barn.trainer) == set()


def test_account_deletion_erases_every_text(barn):
    barn.client.request("DELETE", "/account").raise_for_status()

    assert find_received_texts(barn.owner) | find_received_texts(barn.trainer) == set()
