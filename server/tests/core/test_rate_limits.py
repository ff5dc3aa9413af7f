from datetime import timedelta

import pytest
from limits import RateLimitItemPerHour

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
