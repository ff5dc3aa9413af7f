"""An event that was queued before the barn expired."""

from datetime import timedelta

import pytest

from tackboard.models import Barn
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.payloads import build_event
from tests.support.profile_client import build_mutation
from tests.support.records import pull_values
from tests.support.responses import get_error
from tests.support.rows import update_row


@pytest.fixture
def mutation(barn):
    update_row(barn, Barn, barn.id, trial_ends_at=START_INSTANT)
    return build_mutation("saveBarnEvent", build_event(shouldNotify=True))


def post_mutation(barn, mutation):
    return barn.trainer.request("POST", "/sync", json={"mutations": [mutation]})


def test_event_is_refused_while_the_barn_is_paused(barn, mutation):
    assert get_error(post_mutation(barn, mutation)) == (403, "barn_expired")
    assert barn.client.pull_changes()["barnEvents"] == []


@pytest.mark.parametrize(("pause_day_count", "expected_titles"), [(1, ["Event added"]), (2, [])])
def test_retry_after_renewal_announces_the_event_unless_it_has_passed(
    barn, clock, mutation, pause_day_count, expected_titles
):
    post_mutation(barn, mutation)
    clock.shift(timedelta(days=pause_day_count))
    update_row(barn, Barn, barn.id, subscription_expires_at=PAID_UNTIL)

    post_mutation(barn, mutation)

    assert pull_values(barn.client, "barnEvents", "title") == ["Farrier"]
    assert pull_values(barn.client, "notifications", "title") == expected_titles
