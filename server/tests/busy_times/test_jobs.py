from datetime import timedelta
from uuid import UUID

import pytest

from tackboard.busy_times.jobs import mirror_busy_times
from tackboard.models import Barn, Profile
from tests.support.dates import TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.records import get_revision
from tests.support.rows import set_profile_state, store_training_day, update_row
from tests.support.scheduling import (
    cancel_bookings,
    create_booking,
    create_group_class,
    list_conflict_codes,
    move_booking,
    post_bookings,
)


def share_account(barn, profile, account_holder):
    update_row(barn, Profile, profile.id, account_id=UUID(account_holder.account_id))


def list_busy_times(barn):
    records = barn.owner.pull_changes()["busyBookings"]
    return sorted((record["date"], record["start"], record["end"]) for record in records)


@pytest.fixture
def other_barn(api, barn):
    """A barn whose trainer is on the account of `barn.trainer`."""
    other_barn = create_barn(api, "Oak Farm")
    share_account(other_barn, other_barn.trainer, barn.trainer)
    return other_barn


@pytest.fixture
def mirrored_lesson(collaborators, barn, other_barn):
    lesson = create_booking(barn.client, build_lesson(barn))
    mirror_busy_times(collaborators)
    return lesson


def test_lesson_reaches_the_other_barn_as_busy_time_without_details(other_barn, mirrored_lesson):
    [record] = other_barn.client.pull_changes()["busyBookings"]

    assert record.pop("id") != mirrored_lesson["id"]
    assert record == {
        "kind": "lesson",
        "trainerProfileId": other_barn.trainer.id,
        "venueId": None,
        "groupClassId": None,
        "date": TUESDAY,
        "start": "10:00",
        "end": "11:00",
    }


@pytest.mark.usefixtures("mirrored_lesson")
def test_other_barn_refuses_the_mirrored_hour(other_barn):
    response = post_bookings(other_barn.owner, build_lesson(other_barn))

    assert list_conflict_codes(response.json()) == ["trainer_busy"]


def test_class_is_mirrored_once_regardless_of_its_seats(collaborators, barn, other_barn):
    create_group_class(barn, riders=[barn.client, barn.add_client()])

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == [(TUESDAY, "16:00", "17:00")]


def test_training_day_is_not_mirrored(collaborators, barn, other_barn):
    store_training_day(barn)

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == []


@pytest.mark.usefixtures("mirrored_lesson")
@pytest.mark.parametrize(
    ("time_zone", "expected_times"),
    [
        ("America/Chicago", [(TUESDAY, "09:00", "10:00")]),
        ("Australia/Perth", [(TUESDAY, "23:00", "24:00")]),
        ("Australia/Eucla", [(TUESDAY, "23:45", "24:00"), (WEDNESDAY, "00:00", "00:45")]),
    ],
)
def test_busy_time_is_on_the_wall_clock_of_its_barn(
    collaborators, other_barn, time_zone, expected_times
):
    update_row(other_barn, Barn, other_barn.id, time_zone=time_zone)

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == expected_times


def test_busy_time_follows_a_move(collaborators, barn, other_barn, mirrored_lesson):
    move_booking(barn.owner, mirrored_lesson, date=WEDNESDAY)

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == [(WEDNESDAY, "10:00", "11:00")]


def test_cancellation_removes_the_busy_record(collaborators, barn, other_barn, mirrored_lesson):
    snapshot = other_barn.client.pull_changes()
    cancel_bookings(barn.owner, mirrored_lesson)

    mirror_busy_times(collaborators)

    changes = other_barn.client.pull_changes(snapshot["revision"])
    assert changes["removedIds"] == [snapshot["busyBookings"][0]["id"]]


@pytest.mark.usefixtures("mirrored_lesson")
def test_run_without_changes_locks_no_barn(collaborators, barn, other_barn):
    expected_revisions = [get_revision(barn), get_revision(other_barn)]

    mirror_busy_times(collaborators)

    assert [get_revision(barn), get_revision(other_barn)] == expected_revisions


@pytest.mark.usefixtures("mirrored_lesson")
def test_disabled_mirroring_removes_the_busy_times(collaborators, barn, other_barn):
    barn.trainer.request("PATCH", "/account", json={"busyTimeMirroringEnabled": False})

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == []


@pytest.mark.usefixtures("mirrored_lesson")
def test_barn_that_removed_the_trainer_gets_no_busy_times(collaborators, other_barn):
    set_profile_state(other_barn, other_barn.trainer, "removed")

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == []


@pytest.mark.usefixtures("mirrored_lesson")
def test_paused_barn_blocks_no_time_elsewhere(collaborators, barn, other_barn):
    update_row(barn, Barn, barn.id, state="expired")

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == []


@pytest.mark.usefixtures("mirrored_lesson")
def test_past_busy_times_are_removed(collaborators, clock, other_barn):
    clock.shift(timedelta(days=2))

    mirror_busy_times(collaborators)

    assert list_busy_times(other_barn) == []


@pytest.mark.usefixtures("mirrored_lesson")
def test_trainers_of_one_barn_on_one_account_do_not_block_each_other(collaborators, barn):
    share_account(barn, barn.add_trainer(), barn.trainer)

    mirror_busy_times(collaborators)

    assert list_busy_times(barn) == []
