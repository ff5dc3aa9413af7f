"""The server's half of `contract/mutation-cases.json`; the app's optimistic result is the other."""

import json
import re
from collections import defaultdict
from datetime import timedelta
from pathlib import Path

import pytest

from tackboard.sync import result_limits
from tackboard.sync.jobs import prune_obsolete_rows
from tests.support.openapi import list_mutation_types
from tests.support.profile_client import build_mutation, generate_id

CONTRACT = json.loads((Path(__file__).parents[3] / "contract" / "mutation-cases.json").read_text())
CASES = CONTRACT["cases"]
# Without its stored result, a replayed announcement equals a request to send it again.
IDEMPOTENT_CASES = {name: case for name, case in CASES.items() if name != "announces an event"}
ID_FIELD_PATTERN = re.compile(r"id|.*(Id|Ids|By)")
EMPTY_VALUES = ("null", '""', "[]", "false")


@pytest.fixture
def profiles(barn):
    return {
        "owner": barn.owner,
        "sarah": barn.trainer,
        "emma": barn.client,
        "tom": barn.add_trainer(),
        "leo": barn.add_client(),
    }


@pytest.fixture
def ids(barn, profiles):
    """The UUID of each name that a case uses as an id."""
    profile_ids = {name: profile.id for name, profile in profiles.items()}
    return defaultdict(generate_id, profile_ids | {"arena": barn.venue_id})


def substitute_ids(value, ids, field=""):
    if isinstance(value, dict):
        return {key: substitute_ids(item, ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_ids(item, ids, field) for item in value]
    return ids[value] if value and ID_FIELD_PATTERN.fullmatch(field) else value


def list_given_names(case):
    names = [
        name for given in case.get("given", []) for name in [*list_given_names(CASES[given]), given]
    ]
    return list(dict.fromkeys(names))


def push_case(case, profiles, ids):
    """Return the actor and the mutation that it sent."""
    actor = profiles[case.get("actor", "owner")]
    mutation = build_mutation(case["type"], substitute_ids(case["payload"], ids))
    [result] = actor.push_mutations(mutation)
    assert result["status"] == case.get("status", "applied"), result
    return actor, mutation


def pull_snapshots(profiles):
    """Omit the revision, which every push advances."""
    return [profiles[name].pull_changes() | {"revision": None} for name in ("owner", "emma")]


def find_record(records, path, ids):
    collection, _, key = path.partition("/")
    if not key:
        return records[collection]
    matches = [record for record in records[collection] if ids[key] in record.values()]
    return min(matches, key=lambda record: record["id"] != ids[key], default=None)


def extract_changes(before, after, ignored_fields):
    if after is None:
        return None
    return {
        field: value
        for field, value in after.items()
        if field not in ignored_fields
        and (value != before[field] if before else json.dumps(value) not in EMPTY_VALUES)
    }


@pytest.mark.parametrize("case", CASES.values(), ids=CASES)
def test_mutation_matches_contract(profiles, ids, case):
    for name in list_given_names(case):
        push_case(CASES[name], profiles, ids)
    before = profiles["owner"].pull_changes()

    push_case(case, profiles, ids)

    after = profiles["owner"].pull_changes()
    ignored_fields = CONTRACT["ignoredFields"] + case.get("serverFields", [])
    changes = {
        path: extract_changes(
            find_record(before, path, ids), find_record(after, path, ids), ignored_fields
        )
        for path in case["expected"]
    }
    assert changes == substitute_ids(case["expected"], ids)


@pytest.mark.parametrize("case", IDEMPOTENT_CASES.values(), ids=IDEMPOTENT_CASES)
def test_replay_after_its_result_was_pruned_changes_nothing(
    clock, collaborators, monkeypatch, profiles, ids, case
):
    for name in list_given_names(case):
        push_case(CASES[name], profiles, ids)
    actor, mutation = push_case(case, profiles, ids)
    monkeypatch.setattr(result_limits, "RETAINED_RESULT_COUNT", 0)
    prune_obsolete_rows(collaborators)
    clock.shift(timedelta(minutes=1))
    expected_snapshots = pull_snapshots(profiles)

    actor.push_mutations(mutation)

    assert pull_snapshots(profiles) == expected_snapshots


def test_contract_has_a_case_for_every_mutation_type():
    assert sorted({case["type"] for case in CASES.values()}) == list_mutation_types()
