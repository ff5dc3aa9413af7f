from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from limits import RateLimitItemPerHour

from tackboard.barns import router as barns_router
from tackboard.core.errors import RateLimitedError
from tackboard.core.rate_limits import check_rate_limit, count_attempt

LIMIT = RateLimitItemPerHour(1)


@pytest.mark.parametrize("apply_limit", [check_rate_limit, count_attempt])
def test_reached_limit_reports_the_rest_of_its_window(collaborators, clock, apply_limit):
    count_attempt(collaborators.rate_limiter, LIMIT, "key")
    clock.shift(timedelta(minutes=59))

    with pytest.raises(RateLimitedError) as error:
        apply_limit(collaborators.rate_limiter, LIMIT, "key")

    assert error.value.headers == {"Retry-After": "61"}


def test_check_does_not_count_an_attempt(collaborators):
    check_rate_limit(collaborators.rate_limiter, LIMIT, "key")

    assert collaborators.rate_limiter.get_window_stats(LIMIT, "key").remaining == 1


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_searches_are_counted_per_ipv4_address_or_ipv6_network(
    api, monkeypatch, first_address, second_address, expected_status_code
):
    monkeypatch.setattr(barns_router, "SEARCHES_PER_ADDRESS", LIMIT)
    TestClient(api.app, client=(first_address, 50000)).get("/barns").raise_for_status()

    response = TestClient(api.app, client=(second_address, 50000)).get("/barns")

    assert response.status_code == expected_status_code
