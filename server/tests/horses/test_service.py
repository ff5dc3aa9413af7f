from datetime import date

import pytest

from tests.support.actors import resolve_actor
from tests.support.dates import ONE_HOUR_AGO, TODAY, YESTERDAY
from tests.support.payloads import build_horse, build_rest_period
from tests.support.records import (
    apply_mutation,
    create_horse,
    get_outcome,
    get_revision,
    list_ids,
    pull_values,
)
from tests.support.rows import set_profile_state, store_lesson_with_horse, store_training_day
from tests.support.scheduling import create_group_class, join_waitlist


@pytest.fixture
def horse(barn):
    return create_horse(barn)


def build_assignment(horse, trainer_id):
    return {"horseId": horse["id"], "trainerProfileId": trainer_id}


def test_name_is_stored_with_normalized_whitespace(barn):
    create_horse(barn, name="  Sir \n Biscuit ")

    assert barn.client.pull_changes()["horses"][0]["name"] == "Sir Biscuit"


@pytest.mark.parametrize("owner_name", ["pending", "removed", "other_barn_owner"])
def test_new_horse_needs_an_owner_who_is_a_member(barn, owner_name):
    payload = build_horse(barn, ownerProfileId=resolve_actor(barn, owner_name).id)

    assert get_outcome(barn.owner.push_mutation("saveHorse", payload)) == "not_found"


def test_horse_cannot_be_transferred_to_another_barn(barn, horse):
    payload = horse | {"ownerProfileId": resolve_actor(barn, "other_barn_owner").id}

    assert get_outcome(barn.owner.push_mutation("saveHorse", payload)) == "not_found"


def test_barn_can_edit_a_former_members_horse(barn, horse):
    set_profile_state(barn, barn.client, "removed")

    assert barn.owner.push_mutation("saveHorse", horse | {"notes": ""})["status"] == "applied"


def test_rename_changes_only_the_horse_name_of_its_bookings(barn, clock, horse):
    store_lesson_with_horse(barn, create_horse(barn, name="Pepper"))
    revision = get_revision(barn)
    store_lesson_with_horse(barn, horse, date=date(2026, 12, 1))
    previous_changes = barn.client.pull_changes(revision)
    [booking] = previous_changes["bookings"]
    clock.shift(60)

    apply_mutation(barn.client, "saveHorse", horse | {"name": "Cookie"})

    changes = barn.client.pull_changes(previous_changes["revision"])
    assert changes["bookings"] == [booking | {"horseName": "Cookie"}]


def test_superseded_rename_leaves_bookings_unchanged(barn, horse):
    store_lesson_with_horse(barn, horse)

    barn.client.push_mutation("saveHorse", horse | {"name": "Cookie"}, updatedAt=ONE_HOUR_AGO)

    assert barn.client.pull_changes()["bookings"][0]["horseName"] == "Biscuit"


def test_new_owner_receives_the_horse_and_its_rest_periods(barn, horse):
    rest_period = apply_mutation(barn.client, "saveHorseRestPeriod", build_rest_period(horse))
    new_owner = barn.add_client()
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": new_owner.id})

    changes = new_owner.pull_changes(revision)
    assert list_ids(changes["horses"]) == [horse["id"]]
    assert list_ids(changes["horseRestPeriods"]) == [rest_period["id"]]


def test_previous_owner_loses_the_horse_and_its_rest_periods(barn, horse):
    rest_period = apply_mutation(barn.client, "saveHorseRestPeriod", build_rest_period(horse))
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": barn.owner.id})

    assert set(barn.client.pull_changes(revision)["removedIds"]) == {horse["id"], rest_period["id"]}


def test_upcoming_training_day_is_transferred_to_the_new_owner(barn, horse):
    booking_id = store_training_day(barn, horse_id=horse["id"])
    new_owner = barn.add_client()
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": new_owner.id})

    assert pull_values(new_owner, "bookings", "id", revision) == [booking_id]
    assert pull_values(barn.client, "busyBookings", "id", revision) == [booking_id]


@pytest.mark.parametrize("columns", [{"date": YESTERDAY}, {"date": TODAY}, {"state": "cancelled"}])
def test_started_or_cancelled_training_day_stays_with_the_previous_owner(barn, horse, columns):
    revision = get_revision(barn)
    store_training_day(barn, horse_id=horse["id"], **columns)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": barn.add_client().id})

    assert pull_values(barn.owner, "bookings", "clientProfileId", revision) == [barn.client.id]


def test_previous_owner_keeps_lessons_and_other_horses_training_days(barn, horse):
    store_lesson_with_horse(barn, horse)
    store_training_day(barn, horse_id=create_horse(barn, name="Pepper")["id"])

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": barn.add_client().id})

    assert pull_values(barn.owner, "bookings", "clientProfileId") == [barn.client.id] * 2


def test_busy_records_name_a_horse_that_becomes_a_lesson_horse(barn, horse):
    store_lesson_with_horse(barn, horse)
    other_trainer = barn.add_trainer()
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": barn.owner.id})

    [busy_booking] = other_trainer.pull_changes(revision)["busyBookings"]
    assert busy_booking["horseId"] == horse["id"]


def test_deletion_keeps_bookings_with_the_horse_name(barn, horse):
    store_lesson_with_horse(barn, horse)

    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    [booking] = barn.client.pull_changes()["bookings"]
    assert (booking["state"], booking["horseName"]) == ("booked", "Biscuit")


def test_deletion_removes_the_rest_periods(barn, horse):
    apply_mutation(barn.client, "saveHorseRestPeriod", build_rest_period(horse))

    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    assert barn.owner.pull_changes()["horseRestPeriods"] == []


def test_deletion_leaves_waitlist_entries_without_a_horse(barn, horse):
    full_class = create_group_class(barn, capacity=1, riders=[barn.add_client()])
    join_waitlist(barn.client, full_class, horseId=horse["id"])
    revision = get_revision(barn)

    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    [entry] = barn.client.pull_changes(revision)["waitlistEntries"]
    assert entry["horseId"] is None


def test_rest_period_cancels_no_booking(barn, horse):
    store_lesson_with_horse(barn, horse)

    apply_mutation(barn.client, "saveHorseRestPeriod", build_rest_period(horse))

    assert barn.client.pull_changes()["bookings"][0]["state"] == "booked"


def test_rest_period_of_a_deleted_horse_is_rejected(barn, horse):
    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    result = barn.client.push_mutation("saveHorseRestPeriod", build_rest_period(horse))

    assert get_outcome(result) == "not_found"


def test_assigned_trainer_is_kept_by_a_later_edit(barn, horse):
    apply_mutation(barn.owner, "assignHorseTrainer", build_assignment(horse, barn.trainer.id))

    apply_mutation(barn.client, "saveHorse", horse | {"name": "Cookie"})

    assert barn.client.pull_changes()["horses"][0]["assignedTrainerId"] == barn.trainer.id


def test_null_trainer_clears_the_assignment(barn, horse):
    apply_mutation(barn.owner, "assignHorseTrainer", build_assignment(horse, barn.trainer.id))

    apply_mutation(barn.owner, "assignHorseTrainer", build_assignment(horse, None))

    assert barn.client.pull_changes()["horses"][0]["assignedTrainerId"] is None


def test_earlier_assignment_is_superseded(barn, horse):
    result = barn.owner.push_mutation(
        "assignHorseTrainer", build_assignment(horse, barn.trainer.id), updatedAt=ONE_HOUR_AGO
    )

    assert result["status"] == "superseded"


@pytest.mark.parametrize("actor_name", ["trainer", "client"])
def test_only_the_barn_assigns_a_trainer(barn, horse, actor_name):
    actor = resolve_actor(barn, actor_name)

    result = actor.push_mutation("assignHorseTrainer", build_assignment(horse, barn.trainer.id))

    assert get_outcome(result) == "forbidden"


@pytest.mark.parametrize("subject_name", ["client", "pending", "removed", "other_barn_trainer"])
def test_assignment_needs_a_current_trainer_of_the_barn(barn, horse, subject_name):
    payload = build_assignment(horse, resolve_actor(barn, subject_name).id)

    assert get_outcome(barn.owner.push_mutation("assignHorseTrainer", payload)) == "not_found"
