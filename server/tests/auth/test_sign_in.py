import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from tackboard.models import SignInCode
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    get_account,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.responses import get_error, list_invalid_fields


def verify_codes_concurrently(api, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        return list(executor.map(lambda code: verify_code(api, code), codes))


def test_code_has_six_digits(api):
    assert re.fullmatch(r"\d{6}", request_code(api))


def test_code_is_stored_as_a_hash(api, collaborators):
    request_code(api)

    with collaborators.read_sessions() as session:
        assert session.scalar(select(SignInCode.code_hash)).startswith("$pbkdf2-sha256$")


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_code_request_does_not_reveal_whether_the_account_exists(api, email):
    sign_in(api)

    response = api.post("/auth/code", json={"email": email})

    assert (response.status_code, response.content) == (204, b"")


def test_first_sign_in_creates_an_account_with_the_email(api):
    assert get_account(api, sign_in(api)["token"]).json()["email"] == EMAIL


def test_second_sign_in_returns_the_same_account(api):
    assert sign_in(api)["accountId"] == sign_in(api)["accountId"]


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        ("Emma@Example.COM", EMAIL),
        (" emma@example.com\n", EMAIL),
        ("emma@example.com\u00a0", EMAIL),
        ("emma+barn@example.com", "emma+barn@example.com"),
        ("emma@Gestüt.example.com", "emma@xn--gestt-nva.example.com"),
    ],
)
def test_code_is_sent_to_the_normalized_email(api, collaborators, typed_email, expected_email):
    api.post("/auth/code", json={"email": typed_email})

    assert list(collaborators.job_queue.sign_in_codes_by_email) == [expected_email]


def test_verify_ignores_case_and_spaces(api):
    code = request_code(api)

    response = verify_code(api, f" {code[:3]} {code[3:]} ", " EMMA@example.com ")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "emma",
        "emma@example",
        "emma ward@example.com",
        "emma\x00@example.com",
        "emma@example.com, leo@example.com",
        "emma@example.com\r\nBcc: leo@example.com",
        "=?utf-8?q?leo?=@example.com",
        "e" * 250 + "@example.com",
    ],
)
def test_invalid_email_is_a_field_error(api, email):
    assert list_invalid_fields(api.post("/auth/code", json={"email": email})) == ["email"]


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", 123456, None])
def test_malformed_code_is_a_field_error(api, code):
    assert list_invalid_fields(verify_code(api, code)) == ["code"]


def test_wrong_code_is_refused(api):
    response = verify_code(api, build_wrong_code(request_code(api)))

    assert get_error(response) == (401, "invalid_sign_in_code")


def test_code_of_another_email_is_refused(api):
    response = verify_code(api, request_code(api, "leo@example.com"))

    assert get_error(response) == (401, "invalid_sign_in_code")


def test_code_is_single_use(api):
    code = request_code(api)
    verify_code(api, code).raise_for_status()

    assert get_error(verify_code(api, code)) == (401, "invalid_sign_in_code")


def test_concurrent_requests_redeem_a_code_once(api):
    responses = verify_codes_concurrently(api, [request_code(api)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(api, clock, elapsed_seconds, expected_status):
    code = request_code(api)

    clock.shift(timedelta(seconds=elapsed_seconds))

    assert verify_code(api, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_invalidate_the_code(api, attempt_count, expected_status):
    code = request_code(api)

    verify_codes_concurrently(api, [build_wrong_code(code)] * attempt_count)

    assert verify_code(api, code).status_code == expected_status


def test_new_code_works_after_five_wrong_attempts(api):
    verify_codes_concurrently(api, [build_wrong_code(request_code(api))] * 5)

    assert verify_code(api, request_code(api)).status_code == 200


def test_earlier_code_works_after_a_second_request(api):
    earlier_code = request_code(api)
    request_code(api)

    assert verify_code(api, earlier_code).status_code == 200


def test_sign_in_invalidates_the_other_codes_of_the_email(api):
    unused_code = request_code(api)

    sign_in(api)

    assert get_error(verify_code(api, unused_code)) == (401, "invalid_sign_in_code")
