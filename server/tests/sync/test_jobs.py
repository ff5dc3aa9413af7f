from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tackboard.models import Barn, MirroredBusyTime, Notification, ProcessedMutation
from tackboard.sync.jobs import prune_obsolete_rows
from tests.support.dates import TODAY
from tests.support.notifications import notify_profile
from tests.support.payloads import build_horse
from tests.support.records import apply_mutation
from tests.support.replica import Replica
from tests.support.rows import set_profile_state, store_row, update_row


def count_rows(engine, model):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
def test_notification_is_removed_from_the_phone_after_90_days(
    barn, clock, collaborators, age_days, expected_count
):
    notify_profile(barn, barn.client)
    replica = Replica(barn.client)
    clock.shift(timedelta(days=age_days))

    prune_obsolete_rows(collaborators)
    replica.pull_changes()

    assert len(replica.list_records("notifications")) == expected_count


@pytest.mark.parametrize(("revision_gap", "expected_row_count"), [(2000, 1), (2001, 0)])
def test_tombstone_is_kept_while_an_incremental_pull_can_need_it(
    barn, clock, collaborators, engine, revision_gap, expected_row_count
):
    notify_profile(barn, barn.client)
    replica = Replica(barn.client)
    clock.shift(timedelta(days=90))
    prune_obsolete_rows(collaborators)
    update_row(barn, Barn, barn.id, revision=replica.revision + revision_gap)

    prune_obsolete_rows(collaborators)
    replica.pull_changes()

    assert count_rows(engine, Notification) == expected_row_count
    assert replica.list_records("notifications") == []


@pytest.mark.parametrize(("state", "expected_row_count"), [("expired", 1), ("removed", 0)])
def test_mutation_result_is_kept_while_its_profile_can_replay_it(
    barn, clock, collaborators, engine, state, expected_row_count
):
    apply_mutation(barn.client, "saveHorse", build_horse(barn))
    set_profile_state(barn, barn.client, state)
    clock.shift(timedelta(days=1000))

    prune_obsolete_rows(collaborators)

    assert count_rows(engine, ProcessedMutation) == expected_row_count


def test_old_tombstone_of_a_mirrored_time_is_deleted(barn, collaborators, engine):
    columns = {
        "trainer_profile_id": barn.trainer.id,
        "date": TODAY,
        "start": "09:00",
        "end": "10:00",
    }
    for is_deleted in (True, False):
        store_row(barn, MirroredBusyTime, **columns, is_deleted=is_deleted)
    update_row(barn, Barn, barn.id, revision=3000)

    prune_obsolete_rows(collaborators)

    assert count_rows(engine, MirroredBusyTime) == 1
