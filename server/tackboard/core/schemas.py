"""The base model and field types shared by every request and response schema.

In the payload of an edit, only the record's key is required. Every other field defaults to
`MISSING`, which keeps the stored value.
"""

import re
import unicodedata
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import (
    MISSING,
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationInfo,
)
from pydantic.alias_generators import to_camel

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# Format characters, combining marks and spaces.
INVISIBLE_CATEGORIES = {"Cf", "Me", "Mn", "Zs"}
# The Hangul fillers and the blank Braille pattern, which are classed as letters and a symbol.
BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        # Looking for each alias among a row's attributes would double the time of validation.
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class SyncedRecord(ResponseModel):
    """The fields of every barn row that is sent in full."""

    id: UUID
    barn_id: UUID
    updated_at: AwareDatetime


def reject_control_characters(text: str) -> str:
    if match := CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError(f"text must not contain control characters, got {match.group()!r}")
    return text


def require_visible_character(text: str) -> str:
    if all(
        character in BLANK_CHARACTERS or unicodedata.category(character) in INVISIBLE_CATEGORIES
        for character in text
    ):
        raise ValueError(f"text must contain a visible character, got {text!a}")
    return text


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def replace_null_with_empty_text(value: object) -> object:
    return "" if value is None else value


def check_date_bounds(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"date must be between {MIN_DATE} and {MAX_DATE}, got {value}")
    return value


def check_end_follows_start(end: str, info: ValidationInfo) -> str:
    start = info.data.get("start")
    if isinstance(start, str) and end <= start:
        raise ValueError(f"end must be after start {start}, got {end}")
    return end


def check_end_date_follows_start_date(end_date: date, info: ValidationInfo) -> date:
    start_date = info.data.get("start_date")
    if isinstance(start_date, date) and end_date < start_date:
        raise ValueError(f"endDate must not be before startDate {start_date}, got {end_date}")
    return end_date


PRINTABLE = AfterValidator(reject_control_characters)
VISIBLE = AfterValidator(require_visible_character)
SINGLE_LINE = BeforeValidator(collapse_whitespace)
CLEARABLE = BeforeValidator(replace_null_with_empty_text)

Name = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE, PRINTABLE, VISIBLE]
ShortText = Annotated[str, Field(max_length=120), SINGLE_LINE, PRINTABLE, CLEARABLE]
Note = Annotated[str, Field(max_length=300), PRINTABLE, CLEARABLE]
LongText = Annotated[str, Field(max_length=1000), PRINTABLE, CLEARABLE]

CalendarDate = Annotated[date, AfterValidator(check_date_bounds)]
# Zero-padded times sort as strings, so the rules compare them without parsing.
StartTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
EndTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
RangeEndTime = Annotated[EndTime, AfterValidator(check_end_follows_start)]
RangeEndDate = Annotated[CalendarDate, AfterValidator(check_end_date_follows_start_date)]


class TimeRange(RequestModel):
    """A range within one day that includes `start` and excludes `end`."""

    start: StartTime
    end: RangeEndTime


class DateRangeEdit(RequestModel):
    """A range of dates that includes both `start_date` and `end_date`."""

    start_date: CalendarDate | MISSING = MISSING
    end_date: RangeEndDate | MISSING = MISSING
