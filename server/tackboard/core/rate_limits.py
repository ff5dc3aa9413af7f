"""Rate limit checks; each feature declares its own limits, with a namespace of its own."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from ipaddress import IPv6Address, IPv6Network
from math import floor
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem
from limits.errors import StorageError
from limits.strategies import RateLimiter

from tackboard.core.clock import get_current_instant
from tackboard.core.errors import ApiError, RateLimitedError

# One subscriber controls every address of such a network.
IPV6_PREFIX_LENGTH = 64

logger = logging.getLogger(__name__)


def count_attempt(rate_limiter: RateLimiter, limit: RateLimitItem, key: str) -> None:
    """Count one attempt by `key`, or raise `RateLimitedError` if `limit` is reached."""
    if not rate_limiter.hit(limit, key):
        raise build_rate_limited_error(rate_limiter, limit, key)


def count_attempt_if_available(rate_limiter: RateLimiter, limit: RateLimitItem, key: str) -> None:
    """Allow the attempt while Redis is down, for a limit that protects only against load."""
    try:
        count_attempt(rate_limiter, limit, key)
    except StorageError as error:
        logger.warning("limit %s was not checked: %s", limit.namespace, error.storage_error)


@contextmanager
def count_refusals(
    rate_limiter: RateLimiter, *limits_with_keys: tuple[RateLimitItem, str]
) -> Iterator[None]:
    """Check each limit on entry, and count an attempt only if the block raises `ApiError`."""
    for limit, key in limits_with_keys:
        check_rate_limit(rate_limiter, limit, key)
    try:
        yield
    except ApiError:
        for limit, key in limits_with_keys:
            count_attempt(rate_limiter, limit, key)
        raise


def check_rate_limit(rate_limiter: RateLimiter, limit: RateLimitItem, key: str) -> None:
    """Raise `RateLimitedError` if `key` has reached `limit`, without counting an attempt."""
    if not rate_limiter.test(limit, key):
        raise build_rate_limited_error(rate_limiter, limit, key)


def build_rate_limited_error(
    rate_limiter: RateLimiter, limit: RateLimitItem, key: str
) -> RateLimitedError:
    reset_time = rate_limiter.get_window_stats(limit, key).reset_time
    # The oldest attempt still counts at `reset_time` itself.
    return RateLimitedError(floor(reset_time - get_current_instant().timestamp()) + 1)


async def read_client_address(request: Request) -> str:
    """Return the peer's address, which uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return mask_address(request.client.host) if request.client else "unknown"


def mask_address(host: str) -> str:
    """Replace an IPv6 address with its network."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


ClientAddressDependency = Annotated[str, Depends(read_client_address)]
