"""Field types of a barn's listing."""

import re
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, HttpUrl

from tackboard.core.schemas import PRINTABLE, SINGLE_LINE, VISIBLE

TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}
# The lookahead keeps "example.com:8080" from being read as a scheme.
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(/|$))", re.IGNORECASE)


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"timeZone must be an IANA time zone name, got {name!r}")
    return name


def normalize_website_url(text: str | None) -> str | None:
    """Add `https://` to an address without a scheme, and refuse schemes other than http(s)."""
    if not text:
        return None
    url = text if URL_SCHEME_PATTERN.match(text) else f"https://{text}"
    if "." not in (HttpUrl(url).host or ""):
        raise ValueError(f"websiteUrl must have a host name with a domain, got {text!r}")
    return url


CategoryName = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE, PRINTABLE, VISIBLE]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(check_time_zone)]
WebsiteUrl = Annotated[
    Annotated[str, Field(max_length=300), SINGLE_LINE, PRINTABLE] | None,
    AfterValidator(normalize_website_url),
]
