from datetime import timedelta

import pytest

from tackboard.models import HorseLimitOverride, HorseRestPeriod, HoursException, VenueBlock
from tests.support.dates import TODAY, TUESDAY
from tests.support.records import get_revision, pull_values
from tests.support.replica import LAST_DATE_FIELDS, Replica
from tests.support.rows import (
    store_class,
    store_horse,
    store_lesson,
    store_row,
    store_waitlist_entry,
)
from tests.support.scheduling import update_group_class


def store_dated_rows(barn, last_date):
    period = {"start_date": last_date - timedelta(days=10), "end_date": last_date}
    store_waitlist_entry(barn, store_class(barn, date=last_date), barn.client)
    store_row(barn, HorseLimitOverride, trainer_profile_id=barn.trainer.id, date=last_date, limit=1)
    store_row(barn, HorseRestPeriod, horse_id=store_horse(barn, barn.client), **period)
    store_row(barn, HoursException, ranges=[], **period)
    store_row(barn, VenueBlock, venue_id=barn.venue_id, start="09:00", end="12:00", **period)


@pytest.mark.parametrize(("age_days", "expected_count"), [(31, 1), (32, 0)])
def test_snapshot_omits_dated_records_that_ended_over_31_days_ago(barn, age_days, expected_count):
    store_dated_rows(barn, TODAY - timedelta(days=age_days))

    snapshot = barn.owner.pull_changes()

    collections = [*LAST_DATE_FIELDS, "waitlistEntries"]
    assert {len(snapshot[collection]) for collection in collections} == {expected_count}


@pytest.mark.parametrize("age_days", [31, 32])
def test_snapshot_and_incremental_pulls_load_the_same_records(barn, age_days):
    replica = Replica(barn.owner)
    store_dated_rows(barn, TODAY - timedelta(days=age_days))

    replica.pull_changes()

    assert replica.get_records_by_id() == Replica(barn.owner).get_records_by_id()


def test_waitlist_returns_with_a_class_that_a_snapshot_omitted(barn):
    old_date = TODAY - timedelta(days=32)
    class_id = store_class(barn, date=old_date)
    store_lesson(barn, date=old_date, group_class_id=class_id)
    entry_id = store_waitlist_entry(barn, class_id, barn.add_client())
    revision = get_revision(barn)

    update_group_class(barn.owner, {"id": class_id}, date=TUESDAY)

    assert pull_values(barn.owner, "waitlistEntries", "id", revision) == [entry_id]


def test_snapshot_omits_a_closed_request(barn):
    applicant = barn.add_profile("client", "Nina Park", state="rejected")

    assert applicant.id not in pull_values(barn.owner, "profiles", "id")
