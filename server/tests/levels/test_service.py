import pytest

from tests.support.actors import resolve_actor
from tests.support.levels import assign_level, create_level
from tests.support.memberships import post_decision
from tests.support.records import (
    apply_mutation,
    create_horse,
    get_outcome,
    get_revision,
    pull_values,
)
from tests.support.scheduling import create_group_class


@pytest.mark.parametrize(
    ("viewer_name", "is_visible"),
    [
        ("owner", True),
        ("other_trainer", True),
        ("client", True),
        ("other_client", False),
        ("removed", False),
    ],
)
@pytest.mark.parametrize("is_snapshot", [True, False])
def test_rider_level_reaches_only_staff_and_the_rider(barn, viewer_name, is_visible, is_snapshot):
    viewer = resolve_actor(barn, viewer_name)
    level_id = create_level(barn)
    since = 0 if is_snapshot else get_revision(barn)

    assign_level(barn, barn.client, level_id)

    expected_ids = [level_id] if is_visible else []
    assert pull_values(viewer, "riderLevels", "levelId", since) == expected_ids


def test_only_a_client_takes_a_level(barn):
    payload = {"clientProfileId": barn.trainer.id, "levelId": create_level(barn)}

    assert get_outcome(barn.owner.push_mutation("assignRiderLevel", payload)) == "not_found"


def test_deletion_reaches_a_phone_in_an_incremental_pull(barn):
    beginner_id, novice_id = create_level(barn, "Beginner", 1), create_level(barn)
    assign_level(barn, barn.client, novice_id)
    revision = get_revision(barn)

    apply_mutation(barn.owner, "deleteLevel", {"levelId": novice_id})

    changes = barn.client.pull_changes(revision)
    assert changes["removedIds"] == [novice_id]
    assert [record["levelId"] for record in changes["riderLevels"]] == [beginner_id]


def test_deleting_one_of_two_levels_of_equal_rank_merges_them(barn):
    create_level(barn, "Advanced", 3)
    kept_id, duplicate_id = create_level(barn), create_level(barn)
    assign_level(barn, barn.client, duplicate_id)
    create_group_class(barn, minLevelId=duplicate_id)

    apply_mutation(barn.owner, "deleteLevel", {"levelId": duplicate_id})

    assert pull_values(barn.owner, "riderLevels", "levelId") == [kept_id]
    assert pull_values(barn.owner, "groupClasses", "minLevelId") == [kept_id]


def test_changes_queued_before_a_deletion_take_the_replacement_level(barn):
    beginner_id, advanced_id = create_level(barn, "Beginner", 1), create_level(barn, "Advanced", 3)
    deleted_id = create_level(barn)
    apply_mutation(barn.owner, "deleteLevel", {"levelId": deleted_id})

    assign_level(barn, barn.client, deleted_id)
    create_group_class(barn, minLevelId=deleted_id)
    create_horse(barn, ownerProfileId=barn.owner.id, minLevelId=deleted_id)

    assert pull_values(barn.owner, "riderLevels", "levelId") == [beginner_id]
    assert pull_values(barn.owner, "groupClasses", "minLevelId") == [advanced_id]
    assert pull_values(barn.owner, "horses", "minLevelId") == [advanced_id]


def test_linking_carries_the_level(barn):
    level_id = create_level(barn)
    assign_level(barn, barn.client, level_id)
    new_client = barn.add_client()

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert pull_values(new_client, "riderLevels", "levelId") == [level_id]


def test_linking_keeps_the_level_of_the_new_profile(barn):
    assign_level(barn, barn.client, create_level(barn))
    new_client, advanced_id = barn.add_client(), create_level(barn, "Advanced", 3)
    assign_level(barn, new_client, advanced_id)

    response = post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert response.is_success
    assert pull_values(new_client, "riderLevels", "levelId") == [advanced_id]


def test_removal_clears_the_level(barn):
    assign_level(barn, barn.client, create_level(barn))

    post_decision(barn.owner, "remove", barn.client)

    assert pull_values(barn.owner, "riderLevels", "levelId") == [None]


def test_account_deletion_clears_the_level(barn):
    assign_level(barn, barn.client, create_level(barn))

    barn.client.request("DELETE", "/account")

    assert pull_values(barn.owner, "riderLevels", "levelId") == [None]
