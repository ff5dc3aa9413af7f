from datetime import timedelta

from fastapi.testclient import TestClient

from tests.support.accounts import EMAIL, create_anonymous_account, request_code
from tests.support.responses import get_error

HOURLY_WINDOW = timedelta(hours=1, seconds=1)


def post_code_request(api, email=EMAIL):
    return api.post("/auth/code", json={"email": email})


def exhaust_hourly_limit(api):
    for _ in range(5):
        request_code(api)


def exhaust_daily_limit(api, clock):
    for _ in range(4):
        exhaust_hourly_limit(api)
        clock.shift(HOURLY_WINDOW)


def create_client_with_another_address(api):
    return TestClient(api.app, client=("192.0.2.1", 50000))


def test_sixth_code_in_an_hour_is_refused_in_any_letter_case(api):
    exhaust_hourly_limit(api)

    assert get_error(post_code_request(api, EMAIL.upper())) == (429, "rate_limited")


def test_limit_of_one_email_does_not_affect_another(api):
    exhaust_hourly_limit(api)

    assert post_code_request(api, "leo@example.com").status_code == 204


def test_request_succeeds_after_the_retry_after_of_the_hourly_limit(api, clock):
    exhaust_hourly_limit(api)

    clock.shift(int(post_code_request(api).headers["Retry-After"]))

    assert post_code_request(api).status_code == 204


def test_twenty_first_code_in_a_day_is_refused(api, clock):
    exhaust_daily_limit(api, clock)

    assert get_error(post_code_request(api)) == (429, "rate_limited")


def test_refused_requests_do_not_change_the_retry_after_of_the_daily_limit(api, clock):
    exhaust_daily_limit(api, clock)

    retry_after_values = {post_code_request(api).headers["Retry-After"] for _ in range(6)}

    assert len(retry_after_values) == 1


def test_code_requests_are_limited_to_200_an_hour_per_address(api):
    for _ in range(199):
        post_code_request(api)
    other_client = create_client_with_another_address(api)

    responses = [
        post_code_request(client, "leo@example.com") for client in (api, api, other_client)
    ]

    assert [response.status_code for response in responses] == [204, 429, 204]


def test_anonymous_accounts_are_limited_to_200_an_hour_per_address(api):
    for _ in range(199):
        create_anonymous_account(api)
    other_client = create_client_with_another_address(api)

    responses = [client.post("/auth/anonymous") for client in (api, api, other_client)]

    assert [response.status_code for response in responses] == [200, 429, 200]
