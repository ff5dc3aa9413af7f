import pytest

from tests.support.contacts import pull_details
from tests.support.factories import create_barn
from tests.support.levels import create_level
from tests.support.memberships import post_decision
from tests.support.profile_client import generate_id
from tests.support.records import get_revision, list_ids, pull_record, pull_values
from tests.support.responses import get_error, list_invalid_fields


def build_rider(**overrides):
    return {"id": generate_id(), "displayName": "Walter Brandt"} | overrides


def post_riders(barn, *riders):
    return barn.owner.request("POST", "/memberships/riders/batch", json={"riders": riders})


def post_link(barn, *, old_id, new_id):
    body = {"linkedFromProfileId": old_id}
    return barn.owner.request("POST", f"/memberships/{new_id}/link", json=body)


def test_batch_adds_500_riders_in_order(barn):
    riders = [build_rider() for _ in range(500)]

    response = post_riders(barn, *riders)

    assert (response.status_code, list_ids(response.json())) == (201, list_ids(riders))


@pytest.mark.parametrize("rider_count", [0, 501])
def test_batch_outside_the_size_limits_returns_422(barn, rider_count):
    response = post_riders(barn, *(build_rider() for _ in range(rider_count)))

    assert list_invalid_fields(response) == ["riders"]


def test_batch_stores_the_level(barn):
    rider = build_rider(levelId=create_level(barn))

    post_riders(barn, rider, build_rider())

    [record] = barn.owner.pull_changes()["riderLevels"]
    assert (record["clientProfileId"], record["levelId"]) == (rider["id"], rider["levelId"])


def test_batch_with_another_barns_level_returns_404(api, barn):
    rider = build_rider(levelId=create_level(create_barn(api, "Cedar Farm")))

    assert get_error(post_riders(barn, rider)) == (404, "not_found")


def test_batch_stores_the_phone(barn):
    rider = build_rider(phone="555-0142")

    post_riders(barn, rider, build_rider())

    assert pull_details(barn.trainer, rider["id"])["phone"] == "555-0142"


def test_batch_assigns_the_trainer(barn):
    rider = build_rider(trainerProfileId=barn.trainer.id)
    revision = get_revision(barn)

    post_riders(barn, rider, build_rider())

    assert pull_values(barn.trainer, "assignments", "clientProfileId", revision) == [rider["id"]]


def test_retry_adds_only_the_riders_that_are_not_stored(barn):
    stored_rider, new_rider = build_rider(phone="555-0142"), build_rider()
    post_riders(barn, stored_rider)
    revision = get_revision(barn)

    post_riders(barn, stored_rider, new_rider).raise_for_status()

    assert pull_values(barn.owner, "profiles", "id", revision) == [new_rider["id"]]


def test_batch_with_a_removed_trainer_adds_nobody(barn):
    post_decision(barn.owner, "remove", barn.trainer)
    revision = get_revision(barn)

    response = post_riders(barn, build_rider(), build_rider(trainerProfileId=barn.trainer.id))

    assert get_error(response) == (404, "not_found")
    assert get_revision(barn) == revision


def test_batch_with_a_repeated_id_returns_409(barn):
    rider = build_rider()

    assert get_error(post_riders(barn, rider, rider)) == (409, "id_in_use")


def test_link_from_an_account_into_a_rider_without_one_returns_422(barn):
    rider = build_rider()
    post_riders(barn, rider)

    response = post_link(barn, old_id=barn.client.id, new_id=rider["id"])

    assert list_invalid_fields(response) == ["linkedFromProfileId"]


def test_link_merges_two_riders_without_an_account(barn):
    rider, duplicate = build_rider(), build_rider()
    post_riders(barn, rider, duplicate)

    post_link(barn, old_id=duplicate["id"], new_id=rider["id"])

    assert pull_record(barn.owner, "profiles", duplicate["id"])["state"] == "removed"


def test_link_keeps_the_trainer_of_the_new_profile(barn):
    rider = build_rider(trainerProfileId=barn.add_trainer().id)
    post_riders(barn, rider)

    post_link(barn, old_id=rider["id"], new_id=barn.client.id).raise_for_status()

    assert pull_values(barn.client, "assignments", "trainerProfileId") == [barn.trainer.id]
