import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.accounts import build_auth_headers, create_anonymous_account, sign_in
from tests.support.listings import build_listing, get_built_in_category_id
from tests.support.profile_client import ProfileClient, generate_id
from tests.support.responses import get_error, list_invalid_fields


@pytest.fixture
def token(api):
    return sign_in(api)["token"]


def post_barn(api, token, **overrides):
    body = build_listing(id=generate_id()) | overrides
    return api.post("/barns", json=body, headers=build_auth_headers(token))


def test_new_barn_starts_an_unlisted_30_day_trial(api, token):
    response = post_barn(api, token)

    barn = response.json()["barn"]
    assert response.status_code == 201
    assert (barn["state"], barn["listed"]) == ("trial", False)
    assert barn["trialEndsAt"] == barn["accessEndsAt"] == "2027-02-10T13:00:00Z"


def test_new_barn_has_a_join_code_without_ambiguous_characters(api, token):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", post_barn(api, token).json()["barn"]["joinCode"])


def test_barn_profile_is_named_after_the_barn_and_has_no_trial(api, token):
    body = post_barn(api, token, name="  Oak   Hill ").json()

    expected_fields = {
        "id": body["barn"]["ownerProfileId"],
        "role": "barn",
        "displayName": "Oak Hill",
        "state": "active",
        "accessEndsAt": None,
    }
    assert expected_fields.items() <= body["profile"].items()


def test_new_barn_has_default_availability(api, token):
    profile = post_barn(api, token).json()["profile"]
    owner = ProfileClient(
        api, token=token, account_id=profile["accountId"], profile_id=profile["id"]
    )

    snapshot = owner.pull_changes()

    assert [venue["name"] for venue in snapshot["venues"]] == ["Main arena"]
    assert len(snapshot["barnHours"]["weekly"]) == 7
    assert snapshot["trainerDefaults"]["horsesPerDay"] == 4


def test_barn_can_have_built_in_and_new_categories(api, token):
    category_ids = [get_built_in_category_id(api, "Western")]

    response = post_barn(api, token, categoryIds=category_ids, newCategoryNames=["Vaulting"])

    barn = response.json()["barn"]
    assert barn["categoryNames"] == ["Vaulting", "Western"]
    assert barn["categoryIds"][1:] == category_ids


def test_account_without_an_email_cannot_create_a_barn(api):
    response = post_barn(api, create_anonymous_account(api)["token"])

    assert get_error(response) == (403, "email_required")


def test_retry_returns_the_stored_barn_unchanged(api, clock, token):
    first_body = post_barn(api, token).json()
    clock.shift(timedelta(hours=1))

    response = post_barn(api, token, id=first_body["barn"]["id"], name="Oak Hill")

    assert response.json() == first_body


def test_concurrent_retries_create_one_barn(api, token):
    barn_ids = [generate_id()] * 4

    with ThreadPoolExecutor(len(barn_ids)) as executor:
        responses = executor.map(lambda barn_id: post_barn(api, token, id=barn_id), barn_ids)

    assert len({response.json()["profile"]["id"] for response in responses}) == 1


def test_id_of_a_barn_of_another_account_is_refused(api, barn, token):
    assert get_error(post_barn(api, token, id=barn.id)) == (409, "id_in_use")


def test_id_of_another_kind_of_record_is_refused(api, barn, token):
    assert get_error(post_barn(api, token, id=barn.owner.id)) == (409, "id_in_use")


def test_category_of_another_barn_is_refused(api, token):
    other_barn = post_barn(api, token, newCategoryNames=["Vaulting"]).json()["barn"]

    response = post_barn(api, token, categoryIds=other_barn["categoryIds"])

    assert get_error(response) == (404, "not_found")


def test_refused_request_leaves_its_id_available(api, token):
    barn_id = generate_id()
    post_barn(api, token, id=barn_id, newCategoryNames=[])

    response = post_barn(api, token, id=barn_id, name="Oak Hill")

    assert response.json()["barn"]["name"] == "Oak Hill"


@pytest.mark.parametrize(
    ("typed_url", "expected_url"),
    [
        (" maple.example.com ", "https://maple.example.com"),
        ("maple.example.com:8080/visit", "https://maple.example.com:8080/visit"),
        ("http://maple.example.com", "http://maple.example.com"),
        ("", None),
    ],
)
def test_website_is_normalized(api, token, typed_url, expected_url):
    response = post_barn(api, token, websiteUrl=typed_url)

    assert response.json()["barn"]["websiteUrl"] == expected_url


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("name", "   "),
        ("name", "x" * 61),
        ("name", "Maple\x00"),
        ("description", "x" * 1001),
        ("locale", "x" * 121),
        ("timeZone", "America/Atlantis"),
        ("websiteUrl", "javascript:alert(1)"),
        ("websiteUrl", "ftp://maple.example.com"),
        ("websiteUrl", "maple"),
    ],
)
def test_invalid_value_is_a_field_error(api, token, field, value):
    assert list_invalid_fields(post_barn(api, token, **{field: value})) == [field]


def test_barn_without_a_category_is_a_field_error(api, token):
    assert list_invalid_fields(post_barn(api, token, newCategoryNames=[])) == ["categoryIds"]


def test_more_than_20_categories_in_total_is_a_field_error(api, token):
    response = post_barn(
        api,
        token,
        categoryIds=[get_built_in_category_id(api, "Western")],
        newCategoryNames=[f"Level {index}" for index in range(20)],
    )

    assert list_invalid_fields(response) == ["categoryIds"]
