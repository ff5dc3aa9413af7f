import json
from collections import defaultdict
from datetime import date
from pathlib import Path
from types import SimpleNamespace
from typing import get_args

import pytest
from pydantic.alias_generators import to_snake

from tackboard.booking_rules.client_limits import resolve_policy_limits
from tackboard.booking_rules.rules import RuleContext, find_booking_conflict
from tackboard.booking_rules.schedule import Schedule, ScheduleEntry
from tackboard.core.clock import BarnTime
from tackboard.core.conflicts import ConflictCode

CONTRACT_PATH = Path(__file__).parents[3] / "contract" / "booking-rule-cases.json"
CONTRACT = json.loads(CONTRACT_PATH.read_text())
DEFAULTS = CONTRACT["defaults"]


def convert_fields(record):
    return {
        to_snake(key): date.fromisoformat(value) if key.lower().endswith("date") else value
        for key, value in record.items()
    }


def build_entry(overrides):
    return ScheduleEntry(**convert_fields(DEFAULTS["entry"] | overrides))


def build_schedule(case):
    collections = DEFAULTS["schedule"] | case.get("schedule", {})
    entries_by_date = defaultdict(list)
    for entry in map(build_entry, case.get("others", [])):
        entries_by_date[entry.date].append(entry)
    return Schedule(
        barn_weekly=collections.pop("barnWeekly"),
        entries_by_date=entries_by_date,
        **{
            to_snake(name): [SimpleNamespace(**convert_fields(record)) for record in records]
            for name, records in collections.items()
        },
    )


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
def test_find_booking_conflict_matches_contract(case):
    now = BarnTime(**convert_fields(case.get("now", DEFAULTS["now"])))
    policy = SimpleNamespace(**convert_fields(DEFAULTS["policy"] | case.get("policy", {})))
    context = RuleContext(
        schedule=build_schedule(case),
        now=now,
        policy_limits=resolve_policy_limits(policy, now, DEFAULTS["timeZone"]),
        is_staff=case.get("isStaff", DEFAULTS["isStaff"]),
    )

    assert find_booking_conflict(build_entry(case["entry"]), context) == case["expected"]


def test_contract_has_a_case_for_every_conflict_code():
    assert {case["expected"] for case in CONTRACT["cases"]} == {None, *get_args(ConflictCode)}
