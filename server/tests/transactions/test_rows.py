"""The save and delete rules, run against every record type whose id the phone chooses."""

from collections.abc import Callable
from dataclasses import dataclass

import pytest

from tests.support import payloads
from tests.support.dates import FRIDAY, ONE_HOUR_AGO
from tests.support.factories import create_barn
from tests.support.profile_client import generate_id
from tests.support.records import (
    apply_mutation,
    contains_fields,
    create_horse,
    get_outcome,
    pull_record,
)
from tests.support.rows import store_lesson


@dataclass(frozen=True)
class RecordType:
    name: str
    build_payload: Callable
    edit: dict

    def get_mutation_type(self, verb):
        return verb + self.name[0].upper() + self.name[1:]

    def create_record(self, barn):
        return apply_mutation(barn.owner, self.get_mutation_type("save"), self.build_payload(barn))

    def push_edit(self, barn, record, **overrides):
        mutation_type = self.get_mutation_type("save")
        return get_outcome(barn.owner.push_mutation(mutation_type, record | self.edit, **overrides))

    def push_deletion(self, barn, record, **overrides):
        mutation_type = self.get_mutation_type("delete")
        payload = {f"{self.name}Id": record["id"]}
        return get_outcome(barn.owner.push_mutation(mutation_type, payload, **overrides))

    def pull_record(self, barn, record):
        """Return the stored record, or None if it is deleted."""
        stored_record = pull_record(barn.owner, f"{self.name}s", record["id"])
        return None if stored_record is None or stored_record.get("isDeleted") else stored_record


RECORD_TYPES = [
    RecordType("hoursException", payloads.build_hours_exception, {"endDate": FRIDAY}),
    RecordType("horseLimitOverride", payloads.build_horse_limit_override, {"limit": 7}),
    RecordType("venue", payloads.build_venue, {"name": "Beach", "offSite": True}),
    RecordType("venueBlock", payloads.build_venue_block, {"end": "24:00"}),
    RecordType("horse", payloads.build_horse, {"notes": "", "maxLessonsPerDay": 2}),
    RecordType(
        "horseRestPeriod",
        lambda barn: payloads.build_rest_period(create_horse(barn)),
        {"endDate": FRIDAY},
    ),
]


@pytest.fixture(params=RECORD_TYPES, ids=lambda record_type: record_type.name)
def record_type(request):
    return request.param


@pytest.fixture
def record(barn, record_type):
    return record_type.create_record(barn)


def test_save_creates_the_record(barn, record_type, record):
    assert contains_fields(record_type.pull_record(barn, record), record)


def test_later_edit_replaces_the_fields(barn, clock, record_type, record):
    clock.shift(60)

    assert record_type.push_edit(barn, record) == "applied"
    assert contains_fields(record_type.pull_record(barn, record), record | record_type.edit)


def test_earlier_edit_is_superseded(barn, record_type, record):
    assert record_type.push_edit(barn, record, updatedAt=ONE_HOUR_AGO) == "superseded"
    assert contains_fields(record_type.pull_record(barn, record), record)


def test_deletion_from_a_slow_clock_is_applied(barn, record_type, record):
    assert record_type.push_deletion(barn, record, updatedAt=ONE_HOUR_AGO) == "applied"
    assert record_type.pull_record(barn, record) is None


def test_repeated_deletion_is_applied(barn, record_type, record):
    record_type.push_deletion(barn, record)

    assert record_type.push_deletion(barn, record) == "applied"


def test_later_edit_does_not_reverse_a_deletion(barn, clock, record_type, record):
    record_type.push_deletion(barn, record)
    clock.shift(60)

    assert record_type.push_edit(barn, record) == "superseded"
    assert record_type.pull_record(barn, record) is None


def test_deletion_of_an_unknown_id_is_rejected(barn, record_type):
    assert record_type.push_deletion(barn, {"id": generate_id()}) == "not_found"


def test_another_barn_cannot_overwrite_the_record(api, barn, record_type, record):
    other_barn = create_barn(api, "Cedar Farm")
    payload = record_type.build_payload(other_barn) | {"id": record["id"]}

    assert record_type.push_edit(other_barn, payload) == "id_in_use"
    assert contains_fields(record_type.pull_record(barn, record), record)


def test_another_barn_cannot_delete_the_record(api, barn, record_type, record):
    assert record_type.push_deletion(create_barn(api, "Cedar Farm"), record) == "not_found"
    assert contains_fields(record_type.pull_record(barn, record), record)


def test_id_of_a_record_of_another_type_is_rejected(barn, record_type):
    payload = record_type.build_payload(barn) | {"id": store_lesson(barn)}

    assert record_type.push_edit(barn, payload) == "id_in_use"
    assert record_type.pull_record(barn, payload) is None
