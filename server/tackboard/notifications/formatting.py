"""Formatting a stored body with one reader's date format and clock."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date, time

from babel import Locale, UnknownLocaleError
from babel.dates import format_skeleton, format_time

from tackboard.core.clock import get_current_instant
from tackboard.models import Account
from tackboard.notifications.markup import BodyPart, parse_body

DEFAULT_LOCALE = Locale("en", "US")


@dataclass(frozen=True)
class ReaderFormat:
    locale: Locale = DEFAULT_LOCALE
    # None leaves the clock to the locale.
    uses_24_hour_clock: bool | None = None


def build_reader_format(account: Account) -> ReaderFormat:
    locale = resolve_locale(account.language_tag) if account.language_tag else DEFAULT_LOCALE
    return ReaderFormat(locale, account.uses_24_hour_clock)


def resolve_locale(language_tag: str) -> Locale:
    """Look `language_tag` up as RFC 4647 does, since a phone pairs any language with any region."""
    subtags = language_tag.split("-")
    for subtag_count in range(len(subtags), 0, -1):
        with suppress(UnknownLocaleError, ValueError):
            return Locale.parse("_".join(subtags[:subtag_count]))
    return DEFAULT_LOCALE


def format_body(body: str, reader_format: ReaderFormat) -> str:
    return "".join(format_part(part, reader_format) for part in parse_body(body))


def format_part(part: BodyPart, reader_format: ReaderFormat) -> str:
    match part.type:
        case "text":
            return part.value
        case "date":
            day = date.fromisoformat(part.value)
            skeleton = "MMMEd" if day.year == get_current_instant().year else "yMMMEd"
            return format_skeleton(skeleton, day, locale=reader_format.locale)
        case "time":
            # `time` cannot hold an end of 24:00.
            clock_time = time.fromisoformat(part.value.replace("24:", "00:"))
            # The app's font lacks the narrow space that precedes "PM".
            return format_clock_time(clock_time, reader_format).replace("\u202f", " ")


def format_clock_time(clock_time: time, reader_format: ReaderFormat) -> str:
    if reader_format.uses_24_hour_clock is None:
        return format_time(clock_time, "short", locale=reader_format.locale)
    skeleton = "Hm" if reader_format.uses_24_hour_clock else "hm"
    return format_skeleton(skeleton, clock_time, locale=reader_format.locale)
