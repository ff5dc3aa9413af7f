from datetime import timedelta

import pytest
from sqlalchemy import select

from tackboard.models import ProcessedMutation
from tackboard.sync import result_limits
from tackboard.sync.jobs import prune_obsolete_rows
from tests.support.payloads import build_horse
from tests.support.profile_client import build_mutation
from tests.support.records import get_outcome
from tests.support.responses import get_error


@pytest.fixture
def mutations(barn, monkeypatch):
    """The mutations with which `barn.client` has reached the limit, oldest first."""
    monkeypatch.setattr(result_limits, "MAX_DAILY_MUTATION_COUNT", 2)
    monkeypatch.setattr(result_limits, "RETAINED_RESULT_COUNT", 1)
    mutations = [build_mutation("saveHorse", build_horse(barn)) for _ in range(2)]
    for mutation in mutations:
        barn.client.push_mutations(mutation)
    return mutations


def post_new_horse(barn, actor):
    mutation = build_mutation("saveHorse", build_horse(barn))
    return actor.request("POST", "/sync", json={"mutations": [mutation]})


@pytest.mark.usefixtures("mutations")
def test_push_past_the_limit_returns_429(barn):
    assert get_error(post_new_horse(barn, barn.client)) == (429, "rate_limited")


@pytest.mark.usefixtures("mutations")
def test_limit_of_one_profile_does_not_bind_another(barn):
    assert post_new_horse(barn, barn.owner).status_code == 200


@pytest.mark.usefixtures("mutations")
def test_mutations_of_earlier_days_do_not_count(barn, clock):
    clock.shift(timedelta(days=1))

    assert post_new_horse(barn, barn.client).status_code == 200


def test_daily_job_keeps_the_latest_result_for_a_replay(barn, collaborators, mutations):
    barn.owner.push_mutation("deleteHorse", {"horseId": mutations[-1]["payload"]["id"]})
    prune_obsolete_rows(collaborators)

    [result] = barn.client.push_mutations(mutations[-1])

    assert get_outcome(result) == "applied"


def test_daily_job_deletes_the_earlier_results(collaborators, engine, mutations):
    prune_obsolete_rows(collaborators)

    with engine.connect() as connection:
        mutation_id = connection.scalars(select(ProcessedMutation.mutation_id)).one()
    assert str(mutation_id) == mutations[-1]["id"]
