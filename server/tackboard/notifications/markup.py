"""The tags with which a message's body holds dates, times and mentions of profiles.

A body is written once and formatted for each reader. Tags are delimited by control characters,
which every text field refuses, so no user's text can be read as a tag.
"""

import re
from datetime import date
from typing import Literal
from uuid import UUID

from tackboard.core.schemas import ResponseModel
from tackboard.models import Profile

MENTION_PATTERN = re.compile("\x02profile:(.*?)\x03")
PART_PATTERN = re.compile("\x02(?P<type>date|time):(?P<value>.*?)\x03|[^\x02]+")


class BodyPart(ResponseModel):
    """Literal text, a `YYYY-MM-DD` date or an `HH:mm` time."""

    type: Literal["text", "date", "time"]
    value: str


def embed_date(day: date) -> str:
    return build_tag("date", day)


def embed_time(time: str) -> str:
    return build_tag("time", time)


def mention_profile(profile: Profile) -> str:
    return attribute_text(profile.display_name, profile.id)


def attribute_text(text: str, profile_id: UUID) -> str:
    """Mark `text` as personal data of `profile_id`, whose account's deletion erases the message."""
    return build_tag("profile", profile_id) + text


def build_tag(tag_type: str, value: object) -> str:
    return f"\x02{tag_type}:{value}\x03"


def extract_mentions(body: str) -> tuple[str, list[str]]:
    """Return `body` without its profile tags, and the distinct ids that they held."""
    return MENTION_PATTERN.sub("", body), sorted(set(MENTION_PATTERN.findall(body)))


def parse_body(body: str) -> list[BodyPart]:
    """Split a stored body, which has no profile tags."""
    return [
        BodyPart(type=match["type"] or "text", value=match["value"] or match.group())
        for match in PART_PATTERN.finditer(body)
    ]
