from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from tackboard.core.tokens import decode_token, encode_token
from tackboard.models import Account
from tests.support.accounts import (
    build_auth_headers,
    create_anonymous_account,
    get_account,
    sign_in,
)
from tests.support.profile_client import generate_id
from tests.support.responses import get_error


@pytest.fixture
def token(api):
    return sign_in(api)["token"]


def refresh_token(api, token):
    return api.post("/auth/refresh", headers=build_auth_headers(token))


def sign_out(api, token):
    return api.post("/auth/sign-out", headers=build_auth_headers(token))


def pull_as_profile(api, token, profile_id):
    return api.get("/sync", headers=build_auth_headers(token) | {"X-Profile-Id": profile_id})


def mark_accounts_deleted(collaborators):
    with collaborators.write_sessions.begin() as session:
        session.execute(update(Account).values(is_deleted=True, email=None))


def test_anonymous_token_names_an_account_without_an_email(api):
    credentials = create_anonymous_account(api)

    account = get_account(api, credentials["token"]).json()

    assert (account["id"], account["email"]) == (credentials["accountId"], None)


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer abc"}, {"Authorization": "Basic YTpi"}]
)
def test_missing_or_malformed_token_is_refused(api, headers):
    assert get_error(api.get("/account", headers=headers)) == (401, "invalid_token")


def test_token_signed_with_another_secret_is_refused(api, collaborators, token):
    auth_session_id = decode_token(token, collaborators.jwt_secret)
    forged_token = encode_token(auth_session_id, SecretStr(uuid4().hex))

    assert get_error(get_account(api, forged_token)) == (401, "invalid_token")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(364, 200), (365, 401)])
def test_token_expires_after_a_year(api, clock, token, elapsed_days, expected_status):
    clock.shift(timedelta(days=elapsed_days))

    assert get_account(api, token).status_code == expected_status


def test_token_that_was_accepted_before_still_expires(api, clock, token):
    get_account(api, token).raise_for_status()
    clock.shift(timedelta(days=365))

    assert get_error(get_account(api, token)) == (401, "invalid_token")


def test_refreshed_token_is_valid_for_another_year(api, clock, token):
    clock.shift(timedelta(days=30))
    new_token = refresh_token(api, token).json()["token"]

    clock.shift(timedelta(days=364))

    assert get_account(api, new_token).status_code == 200


def test_refresh_leaves_the_old_token_valid(api, token):
    refresh_token(api, token).raise_for_status()

    assert get_account(api, token).status_code == 200


def test_sign_out_also_revokes_the_token_from_before_a_refresh(api, clock, token):
    clock.shift(timedelta(days=30))

    sign_out(api, refresh_token(api, token).json()["token"])

    assert get_error(get_account(api, token)) == (401, "invalid_token")


def test_revoked_token_cannot_be_refreshed(api, token):
    sign_out(api, token)

    assert get_error(refresh_token(api, token)) == (401, "invalid_token")


def test_sign_out_leaves_the_other_sessions_of_the_account_valid(api, token):
    sign_out(api, sign_in(api)["token"])

    assert get_account(api, token).status_code == 200


def test_sign_out_is_idempotent(api, token):
    sign_out(api, token)

    assert sign_out(api, token).status_code == 204


def test_deleted_account_gets_410(api, collaborators, token):
    mark_accounts_deleted(collaborators)

    assert get_error(refresh_token(api, token)) == (410, "account_deleted")


def test_profile_of_a_deleted_account_gets_410(barn, collaborators):
    mark_accounts_deleted(collaborators)

    assert get_error(barn.client.request("GET", "/sync")) == (410, "account_deleted")


def test_revoked_token_cannot_act_as_its_profile(api, barn):
    sign_out(api, barn.client.token)

    assert get_error(barn.client.request("GET", "/sync")) == (401, "invalid_token")


def test_profile_of_another_account_is_forbidden(api, barn):
    response = pull_as_profile(api, barn.client.token, barn.owner.id)

    assert get_error(response) == (403, "forbidden")


def test_unknown_profile_gets_410(api, token):
    assert get_error(pull_as_profile(api, token, generate_id())) == (410, "profile_deleted")
