from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tackboard.availability import service as availability_service
from tests.support.dates import ONE_HOUR_AGO, START_INSTANT, WEDNESDAY
from tests.support.payloads import build_horse, build_horse_limit_override, build_venue
from tests.support.profile_client import build_mutation
from tests.support.records import apply_mutation, create_horse, get_outcome, get_revision, list_ids
from tests.support.responses import get_error, list_invalid_fields


def post_mutations(profile, mutations):
    return profile.request("POST", "/sync", json={"mutations": mutations})


def build_horse_mutation(barn, **overrides):
    return build_mutation("saveHorse", build_horse(barn, **overrides))


def list_horse_names(barn):
    return sorted(horse["name"] for horse in barn.owner.pull_changes()["horses"])


def test_mutations_apply_in_order(barn):
    horse = build_horse(barn)

    barn.client.push_mutations(
        *(build_mutation("saveHorse", horse | {"name": name}) for name in ("A", "C", "B"))
    )

    assert list_horse_names(barn) == ["B"]


def test_response_has_the_revision_and_one_result_per_mutation(barn):
    mutations = [build_horse_mutation(barn) for _ in range(3)]

    body = post_mutations(barn.client, mutations).json()

    assert body["revision"] == get_revision(barn)
    assert list_ids(body["results"]) == list_ids(mutations)


def test_horse_created_and_deleted_in_one_batch_stays_deleted(barn):
    horse = build_horse(barn)

    barn.client.push_mutations(
        build_mutation("saveHorse", horse), build_mutation("deleteHorse", {"horseId": horse["id"]})
    )

    assert list_horse_names(barn) == []


@pytest.mark.parametrize(
    ("build_overrides", "expected_code"),
    [
        (lambda barn: {"ownerProfileId": barn.owner.id}, "forbidden"),
        (lambda barn: {"id": barn.venue_id}, "id_in_use"),
    ],
)
def test_rejected_mutation_leaves_the_rest_of_the_batch(barn, build_overrides, expected_code):
    results = barn.client.push_mutations(
        build_horse_mutation(barn, name="A"),
        build_horse_mutation(barn, name="B", **build_overrides(barn)),
        build_horse_mutation(barn, name="C"),
    )

    assert list(map(get_outcome, results)) == ["applied", expected_code, "applied"]
    assert list_horse_names(barn) == ["A", "C"]


def test_refused_mutation_is_rolled_back_entirely(barn):
    kept_override = build_horse_limit_override(barn, date=WEDNESDAY)
    deleted_override = build_horse_limit_override(barn)

    results = barn.trainer.push_mutations(
        build_mutation("saveHorseLimitOverride", kept_override),
        build_mutation("saveHorseLimitOverride", deleted_override),
        build_mutation(
            "deleteHorseLimitOverride", {"horseLimitOverrideId": deleted_override["id"]}
        ),
        # This one deletes `kept_override` before it finds its own row deleted.
        build_mutation("saveHorseLimitOverride", deleted_override | {"date": WEDNESDAY}),
    )

    assert results[-1]["status"] == "superseded"
    assert list_ids(barn.owner.pull_changes()["horseLimitOverrides"]) == [kept_override["id"]]


def fail_venue_saves(patch, error):
    patch.setattr(availability_service, "save_venue", Mock(side_effect=error))


def test_batch_interrupted_by_an_outage_stores_nothing_and_can_be_retried(barn, monkeypatch):
    mutations = [build_horse_mutation(barn), build_mutation("saveVenue", build_venue(barn))]
    with monkeypatch.context() as patch:
        fail_venue_saves(patch, OperationalError(None, None, ConnectionError()))
        assert get_error(post_mutations(barn.owner, mutations)) == (503, "service_unavailable")
    assert list_horse_names(barn) == []

    barn.owner.push_mutations(*mutations)

    assert list_horse_names(barn) == ["Biscuit"]


def test_unexpected_error_is_logged_and_rejects_only_its_mutation(
    barn, monkeypatch, mutation_error_records
):
    mutations = [build_mutation("saveVenue", build_venue(barn)), build_horse_mutation(barn)]
    fail_venue_saves(monkeypatch, RuntimeError())

    results = barn.owner.push_mutations(*mutations)

    assert list(map(get_outcome, results)) == ["internal_error", "applied"]
    assert list_horse_names(barn) == ["Biscuit"]
    assert mutations[0]["id"] in mutation_error_records.pop().getMessage()


def test_replay_returns_the_stored_result_and_changes_nothing(barn):
    mutation = build_horse_mutation(barn)
    first_results = barn.client.push_mutations(mutation)
    apply_mutation(barn.client, "saveHorse", mutation["payload"] | {"name": "Cookie"})

    assert barn.client.push_mutations(mutation) == first_results
    assert list_horse_names(barn) == ["Cookie"]


def test_replay_of_a_rejected_mutation_stays_rejected(barn):
    horse = build_horse(barn)
    deletion = build_mutation("deleteHorse", {"horseId": horse["id"]})
    barn.client.push_mutations(deletion, build_mutation("saveHorse", horse))

    [result] = barn.client.push_mutations(deletion)

    assert get_outcome(result) == "not_found"


def test_mutation_repeated_within_a_batch_applies_once(barn):
    mutation = build_horse_mutation(barn)
    rename = build_mutation("saveHorse", mutation["payload"] | {"name": "Cookie"})

    barn.client.push_mutations(mutation, rename, mutation)

    assert list_horse_names(barn) == ["Cookie"]


def test_simultaneous_replays_all_return_the_same_result(barn):
    with ThreadPoolExecutor(max_workers=8) as executor:
        responses = list(executor.map(barn.client.push_mutations, [build_horse_mutation(barn)] * 8))

    assert [result["status"] for [result] in responses] == ["applied"] * 8


def test_mutation_id_of_another_profile_does_not_return_its_result(barn):
    mutation = build_mutation("saveVenue", build_venue(barn))
    barn.owner.push_mutations(mutation)

    [result] = barn.client.push_mutations(mutation)

    assert get_outcome(result) == "forbidden"


def test_later_updated_at_wins_regardless_of_the_order_of_arrival(barn, clock):
    horse = create_horse(barn)
    clock.shift(timedelta(hours=1))
    later, earlier = [(START_INSTANT + timedelta(minutes=count)).isoformat() for count in (20, 10)]
    apply_mutation(barn.owner, "saveHorse", horse | {"name": "Later"}, updatedAt=later)

    result = barn.client.push_mutation("saveHorse", horse | {"name": "Earlier"}, updatedAt=earlier)

    assert result["status"] == "superseded"
    assert list_horse_names(barn) == ["Later"]


@pytest.mark.parametrize(
    ("updated_at", "expected"),
    [
        (ONE_HOUR_AGO, "2027-01-11T12:00:00Z"),
        ("2027-01-12T11:00:00+23:00", "2027-01-11T12:00:00Z"),
        ("2027-01-11T14:00:00Z", "2027-01-11T13:00:00Z"),
        ("9999-12-31T23:59:59-14:00", "2027-01-11T13:00:00Z"),
        ("0001-01-01T00:00:00+14:00", "1970-01-01T00:00:00Z"),
    ],
)
def test_updated_at_is_clamped_between_the_epoch_and_the_servers_clock(barn, updated_at, expected):
    apply_mutation(barn.client, "saveHorse", build_horse(barn), updatedAt=updated_at)

    assert barn.owner.pull_changes()["horses"][0]["updatedAt"] == expected


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"type": "feedHorse"}, "mutations.1"),
        ({"id": "1"}, "mutations.1.id"),
        ({"updatedAt": "2027-01-11T13:00:00"}, "mutations.1.updatedAt"),
        ({"payload": None}, "mutations.1.payload"),
        ({"type": "deleteHorse"}, "mutations.1.payload.horseId"),
    ],
)
def test_422_names_the_invalid_mutation_and_applies_nothing(barn, overrides, expected_field):
    mutations = [build_horse_mutation(barn), build_horse_mutation(barn) | overrides]

    assert list_invalid_fields(post_mutations(barn.client, mutations)) == [expected_field]
    assert list_horse_names(barn) == []


def test_batch_of_200_mutations_is_applied(barn):
    mutations = [build_horse_mutation(barn, ownerProfileId=barn.owner.id) for _ in range(200)]

    barn.owner.push_mutations(*mutations)

    assert len(list_horse_names(barn)) == 200


def test_batch_of_201_mutations_returns_422(barn):
    response = post_mutations(barn.client, [build_horse_mutation(barn)] * 201)

    assert list_invalid_fields(response) == ["mutations"]


def test_body_over_1_megabyte_returns_413(barn):
    response = post_mutations(barn.client, [build_horse_mutation(barn, notes="x" * 1024 * 1024)])

    assert get_error(response) == (413, "body_too_large")
