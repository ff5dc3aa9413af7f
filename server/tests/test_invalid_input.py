"""Values that PostgreSQL or a date library cannot hold, in every field of every write."""

import re

import pytest

from tests.support.factories import build_lesson
from tests.support.openapi import get_openapi_document, get_operations_by_route
from tests.support.profile_client import build_mutation
from tests.support.responses import list_invalid_fields
from tests.support.writes import (
    list_leaves,
    prepare_account_writes,
    prepare_barn_writes,
    replace_leaf,
    send_write,
)

# The type of the valid value, a pattern of its field's name, and the value that replaces it.
INVALID_VALUES = {
    "NUL character": (str, r"[^_]+", "a\x00b"),
    "lone surrogate": (str, r"[^_]+", "a\ud800b"),
    "overlong text": (str, r"[^_]+", "a" * 1001),
    "integer overflow": (int, r".+", 2**63),
    "negative integer": (int, r".+", -1),
    "year 9999": (str, r"date|startDate|endDate", "9999-12-31"),
    "year 1": (str, r"date|startDate|endDate", "0001-01-01"),
    "reversed time range": (str, r"end", "08:00"),
    "reversed date range": (str, r"endDate", "2027-01-01"),
    "unknown time zone": (str, r"timeZone", "Mars/Olympus"),
}
SIZE_KEYWORDS = {"maxLength", "maxItems", "format", "pattern", "enum", "const", "contentMediaType"}


@pytest.mark.parametrize("case_name", INVALID_VALUES)
def test_invalid_value_in_any_field_returns_422_naming_the_field(barn, case_name):
    value_type, field_pattern, invalid_value = INVALID_VALUES[case_name]
    writes = prepare_barn_writes(barn) | prepare_account_writes(barn)
    paths = [
        path
        for path, value in list_leaves(writes)
        if type(value) is value_type and re.fullmatch(field_pattern, str(path[-1]))
    ]

    assert paths
    for name, *path in paths:
        response = send_write(barn.owner, name, replace_leaf(writes[name], path, invalid_value))
        [field] = list_invalid_fields(response)
        assert field.removeprefix("mutations.0.payload.") == ".".join(map(str, path)), name


@pytest.mark.parametrize("value", ["a\x00b", "a\ud800b"], ids=["NUL character", "lone surrogate"])
@pytest.mark.parametrize("field", ["id", "type", "updatedAt", "payload"])
def test_invalid_mutation_envelope_returns_422_naming_the_mutation(barn, field, value):
    mutation = build_mutation("deleteVenue", {"venueId": barn.venue_id}) | {field: value}

    response = send_write(barn.owner, "POST /sync", {"mutations": [mutation]})

    [invalid_field] = list_invalid_fields(response)
    assert invalid_field.startswith("mutations.0")


@pytest.mark.parametrize(
    ("name", "expected_field"),
    [("POST /bookings", "bookings"), ("createBookings", "mutations.0.payload.bookings")],
)
def test_1001_bookings_return_422(barn, name, expected_field):
    bookings = [build_lesson(barn) for _ in range(1001)]

    response = send_write(barn.owner, name, {"bookings": bookings})

    assert list_invalid_fields(response) == [expected_field]


def test_1000_bookings_in_one_mutation_are_stored(barn):
    bookings = [build_lesson(barn) for _ in range(1000)]

    send_write(barn.owner, "createBookings", {"bookings": bookings})

    assert len(barn.owner.pull_changes()["bookings"]) == 1000


def list_nested_schemas(value):
    if isinstance(value, list):
        return [schema for item in value for schema in list_nested_schemas(item)]
    if not isinstance(value, dict):
        return []
    if "$ref" in value:
        schemas_by_name = get_openapi_document()["components"]["schemas"]
        return list_nested_schemas(schemas_by_name[value["$ref"].rpartition("/")[2]])
    return [value, *list_nested_schemas(list(value.values()))]


def test_every_string_and_list_of_a_request_has_a_stated_maximum():
    operations = get_operations_by_route().values()
    inputs = [[row.get("parameters"), row.get("requestBody")] for row in operations]

    unbounded_schemas = [
        schema
        for schema in list_nested_schemas(inputs)
        if schema.get("type") in ("string", "array") and not schema.keys() & SIZE_KEYWORDS
    ]

    assert unbounded_schemas == []
