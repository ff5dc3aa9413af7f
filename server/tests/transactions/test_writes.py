from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from tackboard.core.errors import ApiError
from tackboard.models import Barn, Horse, Venue
from tackboard.transactions import writes
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn
from tests.support.actors import resolve_actor
from tests.support.dates import START_INSTANT
from tests.support.factories import create_barn
from tests.support.notifications import notify_profile
from tests.support.payloads import build_horse
from tests.support.profile_client import build_mutation
from tests.support.records import get_revision
from tests.support.responses import get_error
from tests.support.rows import set_profile_state, update_row

ONE_SECOND = timedelta(seconds=1)
ACCESS_ENDS_AT = START_INSTANT + timedelta(days=10)
EARLIER_INSTANT = START_INSTANT + timedelta(days=5)
ACCESS_COLUMNS = {
    "trial": {"trial_ends_at": ACCESS_ENDS_AT},
    "subscription after trial": {
        "trial_ends_at": EARLIER_INSTANT,
        "subscription_expires_at": ACCESS_ENDS_AT,
    },
    "trial after subscription": {
        "trial_ends_at": ACCESS_ENDS_AT,
        "subscription_expires_at": EARLIER_INSTANT,
    },
}


@pytest.fixture(params=ACCESS_COLUMNS)
def access_columns(request):
    return ACCESS_COLUMNS[request.param]


def post_own_horse(barn, profile):
    mutation = build_mutation("saveHorse", build_horse(barn, ownerProfileId=profile.id))
    return profile.request("POST", "/sync", json={"mutations": [mutation]})


def test_simultaneous_writes_get_consecutive_revisions(barn):
    revision = get_revision(barn)

    with ThreadPoolExecutor(max_workers=20) as executor:
        responses = list(executor.map(lambda _: post_own_horse(barn, barn.client), range(20)))

    revisions = sorted(response.json()["revision"] for response in responses)
    assert revisions == list(range(revision + 1, revision + 21))


def test_write_does_not_wait_for_another_barns_lock(api, barn):
    with create_barn(api, "Cedar Farm").open_write():
        assert post_own_horse(barn, barn.client).status_code == 200


def test_pull_does_not_see_an_uncommitted_revision(barn):
    revision = get_revision(barn)

    with barn.open_write():
        assert get_revision(barn) == revision


def test_refused_write_leaves_the_revision_unchanged(barn):
    applicant = resolve_actor(barn, "pending")
    revision = get_revision(barn)

    post_own_horse(barn, applicant)

    assert get_revision(barn) == revision


def test_write_succeeds_one_second_before_access_ends(api, clock, access_columns):
    barn = create_barn(api, **access_columns)
    client = barn.add_client(**access_columns)
    clock.move_to(ACCESS_ENDS_AT - ONE_SECOND)

    assert post_own_horse(barn, client).status_code == 200


def test_write_is_refused_one_second_after_the_members_access_ends(barn, clock, access_columns):
    client = barn.add_client(**access_columns)
    clock.move_to(ACCESS_ENDS_AT + ONE_SECOND)

    assert get_error(post_own_horse(barn, client)) == (403, "member_expired")


@pytest.mark.parametrize("actor_name", ["owner", "trainer", "client"])
def test_write_is_refused_one_second_after_the_barns_access_ends(
    api, clock, access_columns, actor_name
):
    barn = create_barn(api, **access_columns)
    clock.move_to(ACCESS_ENDS_AT + ONE_SECOND)

    assert get_error(post_own_horse(barn, resolve_actor(barn, actor_name))) == (403, "barn_expired")


def test_barn_expiry_is_reported_before_member_expiry(barn, clock):
    clock.shift(timedelta(days=31))

    assert get_error(post_own_horse(barn, barn.client)) == (403, "barn_expired")


@pytest.mark.parametrize("actor_name", ["pending", "rejected", "removed"])
def test_write_by_a_non_member_is_refused(barn, actor_name):
    assert get_error(post_own_horse(barn, resolve_actor(barn, actor_name))) == (403, "forbidden")


def test_removal_that_commits_before_the_lock_is_acquired_refuses_the_write(barn, monkeypatch):
    def lock_barn_after_removal(transaction, barn_id):
        set_profile_state(barn, barn.client, "removed")
        return lock_barn(transaction, barn_id)

    monkeypatch.setattr(writes, "lock_barn", lock_barn_after_removal)

    assert get_error(post_own_horse(barn, barn.client)) == (403, "forbidden")


def test_lock_reloads_a_barn_that_changed_after_the_session_read_it(barn, collaborators):
    with open_transaction(collaborators) as transaction:
        stale_barn = transaction.session.get_one(Barn, UUID(barn.id))
        update_row(barn, Barn, barn.id, time_zone="Europe/Dublin")

        assert lock_barn(transaction, stale_barn.id).barn.time_zone == "Europe/Dublin"


@pytest.mark.parametrize(("model", "id_attribute"), [(Barn, "id"), (Venue, "venue_id")])
def test_change_without_the_lock_raises(barn, collaborators, model, id_attribute):
    row_id = UUID(getattr(barn, id_attribute))

    with (
        pytest.raises(RuntimeError, match="without lock_barn"),
        open_transaction(collaborators) as transaction,
    ):
        transaction.session.get_one(model, row_id).name = "Renamed"


def build_rows_with_one_id(barn):
    row_id = uuid4()
    return (
        Venue(id=row_id, name="Round pen", capacity=1),
        Horse(id=row_id, name="Biscuit", owner_profile_id=UUID(barn.client.id)),
    )


def test_rows_added_in_one_call_cannot_share_an_id(barn):
    with pytest.raises(ApiError, match="must be distinct"), barn.open_write() as write:
        write.add_rows(*build_rows_with_one_id(barn))


def test_rows_added_in_two_calls_of_one_write_cannot_share_an_id(barn):
    venue, horse = build_rows_with_one_id(barn)

    with barn.open_write() as write:
        write.add_rows(venue)

        with pytest.raises(ApiError, match="is not available"):
            write.add_rows(horse)


@pytest.mark.parametrize(("email", "expected_job_count"), [("leo@example.com", 1), (None, 0)])
def test_write_queues_an_email_job_only_if_an_email_is_pending(
    barn, collaborators, email, expected_job_count
):
    notify_profile(barn, barn.add_client(email=email))

    assert collaborators.job_queue.notification_job_count == expected_job_count
