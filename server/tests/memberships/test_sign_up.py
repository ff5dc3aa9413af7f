from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tackboard.models.subscriptions import TRIAL_DURATION
from tests.support.accounts import build_auth_headers, create_anonymous_account
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.factories import create_barn
from tests.support.memberships import create_listed_barn
from tests.support.profile_client import generate_id
from tests.support.records import pull_values
from tests.support.responses import get_error, list_invalid_fields

# Generated codes never contain a zero.
WRONG_CODE = "000000"


@pytest.fixture
def post_application(api):
    """Send each request from one anonymous account, unless `token` names another."""
    default_token = create_anonymous_account(api)["token"]

    def send_request(path, token=default_token, **fields):
        body = {"id": generate_id(), "role": "client", "displayName": "Nina Park"} | fields
        return api.post(path, json=body, headers=build_auth_headers(token))

    return send_request


def get_membership(response):
    profile = response.raise_for_status().json()
    return profile["state"], profile["faceToFace"], profile["trialEndsAt"]


def test_client_with_the_code_of_a_trial_barn_starts_a_trial(barn, post_application):
    response = post_application("/join", joinCode=barn.join_code)

    assert get_membership(response) == ("trialFaceToFace", True, "2027-02-10T13:00:00Z")


def test_trainer_with_the_code_of_a_trial_barn_is_pending(barn, post_application):
    response = post_application("/join", joinCode=barn.join_code, role="trainer")

    assert get_membership(response) == ("pending", True, None)


@pytest.mark.parametrize("stored_state", ["active", "trial"])
@pytest.mark.parametrize("path", ["/join", "/memberships"])
def test_application_to_a_listed_barn_is_pending(api, post_application, path, stored_state):
    barn = create_listed_barn(api, state=stored_state)

    response = post_application(path, joinCode=barn.join_code, barnId=barn.id)

    assert get_membership(response) == ("pending", False, None)


@pytest.mark.parametrize(
    ("role", "expected_body"),
    [
        ("trainer", "Nina Park would like to join Maple Stables as a trainer."),
        (
            "client",
            "Nina Park joined Maple Stables with your code. Choose their trainer so they can book.",
        ),
    ],
)
def test_join_notifies_the_barn(barn, post_application, role, expected_body):
    post_application("/join", joinCode=barn.join_code, role=role)

    assert pull_values(barn.owner, "notifications", "body") == [expected_body]


@pytest.mark.parametrize("template", ["{}{}", " {} {}\n", "{}-{}", "{} – {}", "{}\u00a0{}"])
def test_join_code_ignores_case_spaces_and_hyphens(barn, post_application, template):
    typed_code = template.format(barn.join_code[:3], barn.join_code[3:]).lower()

    assert post_application("/join", joinCode=typed_code).json()["barnId"] == barn.id


@pytest.mark.parametrize(
    ("fields", "expected_offers"),
    [
        ({"role": "trainer"}, (True, True)),
        ({"role": "trainer", "offersLessons": False, "offersTraining": True}, (False, True)),
        ({"role": "client", "offersLessons": True}, (False, False)),
    ],
)
def test_only_a_trainer_has_offers(barn, post_application, fields, expected_offers):
    profile = post_application("/join", joinCode=barn.join_code, **fields).json()

    assert (profile["offersLessons"], profile["offersTraining"]) == expected_offers


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"joinCode": "ABC"}, "joinCode"),
        ({"joinCode": "ABC\x00EF"}, "joinCode"),
        ({"displayName": "  "}, "displayName"),
        ({"role": "barn"}, "role"),
        ({"role": "trainer", "offersLessons": False, "offersTraining": False}, "offersLessons"),
    ],
)
def test_join_names_the_invalid_field(barn, post_application, fields, expected_field):
    response = post_application("/join", **{"joinCode": barn.join_code} | fields)

    assert list_invalid_fields(response) == [expected_field]


def test_join_with_an_unknown_code_returns_404(post_application):
    assert get_error(post_application("/join", joinCode=WRONG_CODE)) == (404, "invalid_join_code")


def test_join_is_refused_once_the_barn_has_expired(barn, clock, post_application):
    clock.shift(TRIAL_DURATION)

    assert get_error(post_application("/join", joinCode=barn.join_code)) == (403, "barn_expired")


@pytest.mark.parametrize(
    ("wrong_code_count", "delay", "expected_status"),
    [(9, timedelta(), 201), (10, timedelta(), 429), (10, timedelta(minutes=61), 201)],
)
def test_account_may_try_ten_wrong_codes_an_hour(
    barn, clock, post_application, wrong_code_count, delay, expected_status
):
    for _ in range(wrong_code_count):
        post_application("/join", joinCode=WRONG_CODE)
    clock.shift(delay)

    assert post_application("/join", joinCode=barn.join_code).status_code == expected_status


def test_address_may_try_a_hundred_wrong_codes_an_hour(api, post_application):
    tokens = [create_anonymous_account(api)["token"] for _ in range(10)]
    responses = [post_application("/join", token, joinCode=WRONG_CODE) for token in tokens * 10]

    assert {response.status_code for response in responses} == {404}
    assert get_error(post_application("/join", joinCode=WRONG_CODE)) == (429, "rate_limited")


@pytest.mark.parametrize("path", ["/join", "/memberships"])
def test_account_may_apply_a_hundred_times_a_day(api, post_application, path):
    barn = create_listed_barn(api)
    fields = {"joinCode": barn.join_code, "barnId": barn.id}
    responses = [post_application(path, **fields) for _ in range(100)]

    assert {response.status_code for response in responses} == {201}
    assert get_error(post_application(path, **fields)) == (429, "rate_limited")


def test_correct_codes_do_not_count_towards_the_limit(barn, post_application):
    responses = [post_application("/join", joinCode=barn.join_code) for _ in range(11)]

    assert {response.status_code for response in responses} == {201}


@pytest.mark.parametrize(
    "columns",
    [
        pytest.param({}, id="in trial"),
        pytest.param({"subscription_expires_at": PAID_UNTIL}, id="paid but in trial"),
        pytest.param({"state": "active", "trial_ends_at": START_INSTANT}, id="just expired"),
    ],
)
def test_request_to_an_unlisted_barn_returns_404(api, post_application, columns):
    barn = create_barn(api, **columns)

    assert get_error(post_application("/memberships", barnId=barn.id)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/join", "/memberships"])
def test_simultaneous_retries_create_one_request(api, post_application, path):
    barn = create_listed_barn(api)
    fields = {"id": generate_id(), "joinCode": barn.join_code, "barnId": barn.id}

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_application(path, **fields), range(5)))

    assert {response.status_code for response in responses} == {201}
    assert pull_values(barn.owner, "notifications", "subjectId") == [fields["id"]]


@pytest.mark.parametrize("path", ["/join", "/memberships"])
def test_profile_id_of_another_account_is_refused(api, post_application, path):
    barn = create_listed_barn(api)

    response = post_application(path, id=barn.client.id, joinCode=barn.join_code, barnId=barn.id)

    assert get_error(response) == (409, "id_in_use")


def test_only_the_new_code_works_after_replacement(barn, post_application):
    new_code = barn.owner.request("POST", "/join-code").json()["joinCode"]

    assert post_application("/join", joinCode=barn.join_code).status_code == 404
    assert post_application("/join", joinCode=new_code).status_code == 201


def test_retry_succeeds_after_the_code_was_replaced(barn, post_application):
    profile = post_application("/join", joinCode=barn.join_code).json()
    barn.owner.request("POST", "/join-code")

    assert post_application("/join", id=profile["id"], joinCode=barn.join_code).json() == profile


def test_trainer_cannot_replace_the_code(barn):
    assert get_error(barn.trainer.request("POST", "/join-code")) == (403, "forbidden")
