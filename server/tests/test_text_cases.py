"""The search and name cases that the app's tests also run."""

import json
from pathlib import Path

import pytest

from tests.support.listings import save_listing
from tests.support.memberships import create_listed_barn
from tests.support.profile_client import generate_id

CASES = json.loads((Path(__file__).parents[2] / "contract/text-cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["searches"], ids=lambda case: case["query"])
def test_barn_search_matches_the_case(api, case):
    save_listing(create_listed_barn(api), name=case["text"])

    cards = api.get("/barns", params={"q": case["query"]}).json()["items"]

    assert bool(cards) is case["isMatch"]


@pytest.mark.parametrize("case", CASES["names"], ids=lambda case: case["name"])
def test_name_needs_a_visible_character(barn, case):
    rider = {"id": generate_id(), "displayName": case["name"]}

    response = barn.owner.request("POST", "/memberships/riders", json=rider)

    assert response.status_code == (201 if case["isValid"] else 422)
