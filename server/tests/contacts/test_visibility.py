import pytest

from tests.support.actors import resolve_actor
from tests.support.contacts import DETAILS, MOTHER, pull_details, save_details
from tests.support.delegates import add_delegate
from tests.support.records import get_revision

PHONE_ONLY = [DETAILS["phone"]]
ALL_VALUES = [*PHONE_ONLY, DETAILS["safetyNote"], *MOTHER.values()]
NON_MEMBERS = ["pending", "rejected", "removed", "other_barn_owner"]
# Whose details they are, who pulls, and the values that the response body may contain.
VISIBILITY_CASES = [
    *(("client", name, ALL_VALUES) for name in ["client", "owner", "trainer", "other_trainer"]),
    ("client", "other_client", []),
    *(("trainer", name, ALL_VALUES) for name in ["trainer", "owner"]),
    *(("trainer", name, PHONE_ONLY) for name in ["other_trainer", "client"]),
    ("owner", "owner", ALL_VALUES),
    *(("owner", name, PHONE_ONLY) for name in ["trainer", "client"]),
    *((subject, name, []) for subject in ["client", "trainer", "owner"] for name in NON_MEMBERS),
]


@pytest.mark.parametrize(("subject_name", "viewer_name", "expected_values"), VISIBILITY_CASES)
def test_raw_snapshot_and_incremental_pull_hold_only_the_permitted_values(
    barn, subject_name, viewer_name, expected_values
):
    viewer = resolve_actor(barn, viewer_name)
    revision = get_revision(barn)

    save_details(resolve_actor(barn, subject_name), **DETAILS)

    for since in (0, revision):
        body = viewer.request("GET", "/sync", params={"since": since}).raise_for_status().text
        assert [value for value in ALL_VALUES if value in body] == expected_values


def test_client_without_a_trainer_gets_the_phone_of_the_barn(barn):
    save_details(barn.owner, phone="555-0100")

    client = barn.add_profile("client", "Nora Patel")

    assert pull_details(client, barn.owner.id)["phone"] == "555-0100"


def test_delegate_gets_the_details_of_the_shared_profile(barn):
    save_details(barn.client, **DETAILS)

    assert pull_details(add_delegate(barn.client), barn.client.id) == DETAILS
