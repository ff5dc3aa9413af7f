from datetime import timedelta
from uuid import UUID

import pytest

from tackboard.models import Profile
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    get_account,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.delegates import add_delegate
from tests.support.factories import create_barn
from tests.support.responses import get_error, list_invalid_fields


def add_email(profile, code):
    return profile.request("POST", "/account/email", json={"email": EMAIL, "code": code})


def test_email_notifications_are_enabled_by_default(barn):
    assert barn.client.request("GET", "/account").json()["emailNotificationsEnabled"] is True


def test_update_account_stores_the_notification_setting(barn):
    barn.client.request("PATCH", "/account", json={"emailNotificationsEnabled": False})

    assert barn.client.request("GET", "/account").json()["emailNotificationsEnabled"] is False


@pytest.mark.parametrize("body", [{}, {"emailNotificationsEnabled": None}])
def test_update_account_requires_the_notification_setting(barn, body):
    response = barn.client.request("PATCH", "/account", json=body)

    assert list_invalid_fields(response) == ["emailNotificationsEnabled"]


def test_added_email_signs_in_to_the_same_account(api, barn):
    add_email(barn.client, request_code(api))

    assert sign_in(api)["accountId"] == barn.client.account_id


def test_add_email_returns_a_token_of_the_account(api, barn):
    token = add_email(barn.client, request_code(api)).json()["token"]

    assert get_account(api, token).json()["email"] == EMAIL


def test_add_email_refuses_a_wrong_code(api, barn):
    response = add_email(barn.client, build_wrong_code(request_code(api)))

    assert get_error(response) == (401, "invalid_sign_in_code")
    assert get_account(api, barn.client.token).json()["email"] is None


def test_five_wrong_attempts_to_add_an_email_invalidate_the_code(api, barn):
    code = request_code(api)
    for _ in range(5):
        add_email(barn.client, build_wrong_code(code))

    assert get_error(add_email(barn.client, code)) == (401, "invalid_sign_in_code")


def test_adding_the_same_email_again_keeps_the_account(api, barn):
    client = barn.add_client(email=EMAIL)

    assert add_email(client, request_code(api)).json()["accountId"] == client.account_id


def test_retry_of_add_email_with_the_used_code_returns_the_account(api, barn):
    code = request_code(api)
    add_email(barn.client, code)

    assert add_email(barn.client, code).json()["accountId"] == barn.client.account_id


def test_retry_of_a_merge_returns_the_existing_account(api, barn):
    account_id = sign_in(api)["accountId"]
    code = request_code(api)
    add_email(barn.client, code)

    assert add_email(barn.client, code).json()["accountId"] == account_id


def test_used_code_does_not_add_the_email_to_another_account(api, barn):
    code = request_code(api)
    add_email(barn.client, code)

    assert get_error(add_email(barn.trainer, code)) == (401, "invalid_sign_in_code")


def test_add_email_does_not_replace_another_email(api, barn):
    client = barn.add_client(email="leo@example.com")

    assert get_error(add_email(client, request_code(api))) == (409, "invalid_state")


def test_refused_request_leaves_a_correct_code_usable(api, barn):
    code = request_code(api)
    add_email(barn.add_client(email="leo@example.com"), code)

    assert verify_code(api, code).status_code == 200


def test_merge_returns_the_existing_account(api, barn):
    account_id = sign_in(api)["accountId"]

    assert add_email(barn.client, request_code(api)).json()["accountId"] == account_id


def test_merge_moves_the_sessions_to_the_existing_account(api, barn):
    account_id = sign_in(api)["accountId"]

    add_email(barn.client, request_code(api))

    assert get_account(api, barn.client.token).json()["id"] == account_id


def test_merge_moves_the_profiles_of_every_barn(api, barn):
    other_barn = create_barn(api, "Oak Hill")
    with other_barn.open_write() as write:
        profile = write.session.get(Profile, UUID(other_barn.client.id))
        profile.account_id = UUID(barn.client.account_id)
    existing_token = sign_in(api)["token"]

    add_email(barn.client, request_code(api))

    for client in (barn.client, other_barn.client):
        client.token = existing_token
        assert client.request("GET", "/sync").status_code == 200


def test_incremental_pull_returns_only_the_merged_profile(api, barn):
    account_id = sign_in(api)["accountId"]
    revision = barn.owner.pull_changes()["revision"]

    add_email(barn.client, request_code(api))

    [profile] = barn.owner.pull_changes(since=revision)["profiles"]
    assert (profile["id"], profile["accountId"]) == (barn.client.id, account_id)


def test_merge_works_after_the_barn_has_expired(api, barn, clock):
    sign_in(api)
    clock.shift(timedelta(days=31))

    assert add_email(barn.client, request_code(api)).status_code == 200


def test_merge_into_a_delegates_account_lists_the_profile_once(api, barn):
    add_delegate(barn.client, EMAIL)

    add_email(barn.client, request_code(api))

    assert len(barn.client.request("GET", "/profiles").json()) == 1


def test_merge_keeps_the_notice_of_a_deleted_barn(api, barn):
    sign_in(api)
    barn.owner.request("DELETE", f"/barns/{barn.id}")

    add_email(barn.client, request_code(api))

    assert len(barn.client.request("GET", "/account/notices").json()) == 1
