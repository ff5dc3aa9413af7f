"""What becomes of a series when its trainer, client or horse changes."""

import pytest

from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import TUESDAY
from tests.support.memberships import post_decision
from tests.support.payloads import build_horse, build_package
from tests.support.records import apply_mutation, get_revision, list_ids
from tests.support.rows import store_horse
from tests.support.series import (
    TRAINING_FIELDS,
    create_class_series,
    create_series,
    list_booked_dates,
    list_occurrences,
    list_series,
)


@pytest.fixture
def open_ended_series(barn):
    create_series(barn, isOpenEnded=True)
    create_class_series(barn, is_open_ended=True)


@pytest.fixture
def horse(barn):
    horse = build_horse(barn)
    barn.client.push_mutation("saveHorse", horse)
    return horse


def list_states_by_kind(barn):
    return {series["kind"]: series["state"] for series in list_series(barn.owner)}


@pytest.mark.usefixtures("open_ended_series")
def test_each_series_continues_with_the_replacement_trainer(barn, collaborators):
    replacement = barn.add_trainer()

    post_decision(barn.owner, "remove", barn.trainer, replacementTrainerProfileId=replacement.id)
    extend_open_ended_series(collaborators)

    assert len(list_series(replacement, state="openEnded")) == 3
    assert len(list_occurrences(replacement)) == 2 * 16


def test_trainer_replacement_keeps_the_package_and_the_lessons_that_it_covers(barn):
    lessons = create_series(barn)
    package = apply_mutation(barn.owner, "savePackage", build_package(barn))
    replacement = barn.add_trainer()

    post_decision(barn.owner, "remove", barn.trainer, replacementTrainerProfileId=replacement.id)

    assert list_ids(list_occurrences(barn.client)) == list_ids(lessons)
    assert list_ids(barn.client.pull_changes()["packages"]) == [package["id"]]


def test_link_sends_the_new_profile_the_package_with_the_lessons_that_used_it(barn):
    lessons = create_series(barn, ["2027-01-05", TUESDAY])
    package = apply_mutation(barn.owner, "savePackage", build_package(barn, startDate="2027-01-01"))
    new_client = barn.add_client()
    revision = get_revision(barn)

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    changes = new_client.pull_changes(revision)
    assert set(list_ids(changes["bookings"])) == set(list_ids(lessons))
    assert list_ids(changes["packages"]) == [package["id"]]


def test_trainer_replacement_ends_the_training_of_the_trainers_own_horse(barn):
    horse_id = store_horse(barn, barn.trainer)
    create_series(barn, isOpenEnded=True, horseId=horse_id, **TRAINING_FIELDS)
    replacement = barn.add_trainer()

    post_decision(barn.owner, "remove", barn.trainer, replacementTrainerProfileId=replacement.id)

    assert list_states_by_kind(barn) == {"training": "ended"}
    assert list_series(replacement) == []


@pytest.mark.usefixtures("open_ended_series")
@pytest.mark.parametrize("role", ["client", "trainer"])
def test_link_continues_each_series_for_the_new_profile(barn, collaborators, role):
    new_profile = barn.add_client() if role == "client" else barn.add_trainer()

    post_decision(barn.owner, "link", new_profile, linkedFromProfileId=getattr(barn, role).id)
    extend_open_ended_series(collaborators)

    assert len(list_occurrences(new_profile)) == 2 * 16


@pytest.mark.usefixtures("open_ended_series")
@pytest.mark.parametrize(
    ("role", "expected_class_state"), [("client", "openEnded"), ("trainer", "ended")]
)
def test_removal_ends_the_members_series(barn, collaborators, role, expected_class_state):
    post_decision(barn.owner, "remove", getattr(barn, role))
    extend_open_ended_series(collaborators)

    assert list_states_by_kind(barn) == {
        "lesson": "ended",
        "seat": "ended",
        "class": expected_class_state,
    }
    assert list_booked_dates(barn.owner) == []


def test_account_deletion_ends_a_series_and_erases_its_text(barn):
    create_series(barn, isOpenEnded=True, note="Gate code 12", venueId=None, offSiteText="1 Elm St")

    barn.client.request("DELETE", "/account").raise_for_status()

    [series] = list_series(barn.owner)
    assert series == series | {"state": "ended", "note": "", "offSiteText": "Off-site"}


def test_deleting_a_horse_ends_its_training(barn, horse):
    create_series(barn, isOpenEnded=True, horseId=horse["id"], **TRAINING_FIELDS)

    barn.client.push_mutation("deleteHorse", {"horseId": horse["id"]})

    assert list_states_by_kind(barn) == {"training": "ended"}


def test_lessons_continue_without_a_deleted_horse(barn, horse):
    create_series(barn, isOpenEnded=True, horseId=horse["id"])

    barn.client.push_mutation("deleteHorse", {"horseId": horse["id"]})

    [series] = list_series(barn.client)
    assert series == series | {"state": "openEnded", "horseId": None, "horseName": None}


def test_training_passes_to_the_horses_new_owner(barn, horse):
    create_series(barn, isOpenEnded=True, horseId=horse["id"], **TRAINING_FIELDS)
    new_owner = barn.add_client()

    barn.owner.push_mutation("saveHorse", horse | {"ownerProfileId": new_owner.id})

    assert len(list_series(new_owner, state="openEnded")) == 1
    assert list_series(barn.client) == []


def test_lessons_continue_without_a_horse_that_another_client_now_owns(barn, horse):
    create_series(barn, isOpenEnded=True, horseId=horse["id"])

    barn.owner.push_mutation("saveHorse", horse | {"ownerProfileId": barn.add_client().id})

    assert list_series(barn.client)[0]["horseId"] is None


def test_template_follows_the_horses_name(barn, horse):
    create_series(barn, horseId=horse["id"])

    barn.client.push_mutation("saveHorse", horse | {"name": "Cookie"})

    assert list_series(barn.client)[0]["horseName"] == "Cookie"
