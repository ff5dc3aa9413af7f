import pytest

from tests.support.delegates import add_delegate
from tests.support.factories import build_lesson, create_barn
from tests.support.memberships import add_profile_to_account, post_decision
from tests.support.profile_client import ProfileClient, generate_id
from tests.support.records import list_notification_bodies, pull_record, pull_values
from tests.support.responses import get_error
from tests.support.scheduling import create_booking

PROFILE_KINDS = ["riders", "owner-trainer"]


def post_profile(actor, kind, **fields):
    body = {"id": generate_id(), "displayName": "Nina Park"} | fields
    return actor.request("POST", f"/memberships/{kind}", json=body)


def add_owner_trainer(barn, **fields):
    profile = post_profile(barn.owner, "owner-trainer", **fields).raise_for_status().json()
    return ProfileClient(
        barn.api, token=barn.owner.token, account_id=barn.owner.account_id, profile_id=profile["id"]
    )


def test_rider_is_a_face_to_face_client_without_account_or_expiry(barn):
    rider = post_profile(barn.owner, "riders").json()

    assert (rider["role"], rider["state"], rider["faceToFace"]) == ("client", "active", True)
    assert (rider["accountId"], rider["accessEndsAt"]) == (None, None)


def test_rider_is_assigned_in_the_same_step(barn):
    revision = barn.owner.pull_changes()["revision"]

    rider = post_profile(barn.owner, "riders", trainerProfileId=barn.trainer.id).json()

    [assignment] = barn.owner.pull_changes(revision)["assignments"]
    assert assignment["clientProfileId"] == rider["id"]
    assert assignment["trainerProfileId"] == barn.trainer.id


def test_rider_with_an_unknown_trainer_is_not_stored(barn):
    rider_id = generate_id()

    response = post_profile(barn.owner, "riders", id=rider_id, trainerProfileId=generate_id())

    assert get_error(response) == (404, "not_found")
    assert pull_record(barn.owner, "profiles", rider_id) is None


def test_owner_trainer_is_covered_by_the_barn(barn):
    trainer = add_owner_trainer(barn, offersLessons=True, offersTraining=False)

    profile = pull_record(trainer, "profiles", trainer.id)
    assert (profile["state"], profile["coveredByBarn"], profile["accessEndsAt"]) == (
        "active",
        True,
        None,
    )
    assert (profile["offersLessons"], profile["offersTraining"]) == (True, False)


def test_owner_trainer_gets_the_trainer_defaults(barn):
    trainer = add_owner_trainer(barn)

    assert trainer.id in pull_values(trainer, "trainerHours", "trainerProfileId")


def test_second_owner_trainer_is_refused(barn):
    add_owner_trainer(barn)

    assert get_error(post_profile(barn.owner, "owner-trainer")) == (409, "invalid_state")


def test_owner_trainer_can_be_added_again_after_removal(barn):
    post_decision(barn.owner, "remove", add_owner_trainer(barn))

    assert post_profile(barn.owner, "owner-trainer").status_code == 201


@pytest.mark.parametrize("kind", PROFILE_KINDS)
def test_retry_returns_the_stored_profile(barn, kind):
    profile = post_profile(barn.owner, kind).json()

    assert post_profile(barn.owner, kind, id=profile["id"], displayName="Other").json() == profile


@pytest.mark.parametrize("kind", PROFILE_KINDS)
def test_profile_id_of_another_barn_is_refused(api, barn, kind):
    profile = post_profile(create_barn(api).owner, kind).json()

    assert get_error(post_profile(barn.owner, kind, id=profile["id"])) == (409, "id_in_use")


@pytest.mark.parametrize("kind", PROFILE_KINDS)
def test_trainer_cannot_add_a_profile(barn, kind):
    assert get_error(post_profile(barn.trainer, kind)) == (403, "forbidden")


def test_link_within_the_owners_account_keeps_covered_by_barn(barn):
    old_trainer = add_owner_trainer(barn)
    new_trainer = add_profile_to_account(barn, barn.owner, "Nina P.", role="trainer")

    response = post_decision(barn.owner, "link", new_trainer, linkedFromProfileId=old_trainer.id)

    assert (response.json()["coveredByBarn"], response.json()["accessEndsAt"]) == (True, None)


def test_link_to_another_account_does_not_transfer_covered_by_barn(barn):
    old_trainer = add_owner_trainer(barn)

    response = post_decision(barn.owner, "link", barn.trainer, linkedFromProfileId=old_trainer.id)

    assert response.json()["coveredByBarn"] is False
    assert response.json()["accessEndsAt"] is not None


def test_owner_trainer_is_not_notified_of_the_owners_booking(barn):
    trainer = add_owner_trainer(barn, offersLessons=True)

    create_booking(barn.owner, build_lesson(barn, trainerProfileId=trainer.id))

    assert list_notification_bodies(trainer) == []


def test_owner_trainer_is_notified_of_a_booking_by_the_barns_delegate(barn):
    trainer = add_owner_trainer(barn, offersLessons=True)

    create_booking(add_delegate(barn.owner), build_lesson(barn, trainerProfileId=trainer.id))

    assert len(list_notification_bodies(trainer)) == 1


def test_owner_trainer_with_a_delegate_is_notified_of_the_owners_booking(barn):
    trainer = add_owner_trainer(barn, offersLessons=True)
    add_delegate(trainer)

    create_booking(barn.owner, build_lesson(barn, trainerProfileId=trainer.id))

    assert len(list_notification_bodies(trainer)) == 1
