from datetime import timedelta

import pytest

from tests.support.dates import START_INSTANT, TODAY
from tests.support.factories import create_barn
from tests.support.listings import build_listing, get_built_in_category_id, save_listing
from tests.support.records import get_revision, pull_values
from tests.support.rows import store_lesson


def pull_barn(barn):
    return barn.owner.pull_changes()["barn"]


def test_saved_listing_reaches_members_in_an_incremental_pull(barn):
    revision = barn.client.pull_changes()["revision"]
    fields = {
        "name": "Oak Hill",
        "description": "Two arenas.\nHeated tack room.",
        "websiteUrl": "https://oak.example.com",
        "locale": "Woodstock, Vermont",
        "timeZone": "America/Chicago",
    }

    save_listing(barn, **fields)

    assert fields.items() <= barn.client.pull_changes(since=revision)["barn"].items()


def test_change_of_categories_alone_reaches_members(barn):
    save_listing(barn)
    revision = barn.client.pull_changes()["revision"]

    save_listing(barn, newCategoryNames=["Vaulting"])

    assert barn.client.pull_changes(since=revision)["barn"]["categoryNames"] == ["Vaulting"]


def test_barn_profile_is_renamed_with_the_barn(barn):
    revision = barn.client.pull_changes()["revision"]

    save_listing(barn, name="Oak Hill")

    [profile] = barn.client.pull_changes(since=revision)["profiles"]
    assert (profile["id"], profile["displayName"]) == (barn.owner.id, "Oak Hill")


def test_earlier_edit_is_superseded(barn, clock):
    clock.shift(timedelta(minutes=1))
    save_listing(barn, name="Oak Hill")

    result = barn.owner.push_mutation(
        "saveBarn", build_listing(), updatedAt=START_INSTANT.isoformat()
    )

    assert (result["status"], pull_barn(barn)["name"]) == ("superseded", "Oak Hill")


@pytest.mark.parametrize("role", ["trainer", "client"])
def test_member_cannot_save_the_barn(barn, role):
    result = getattr(barn, role).push_mutation("saveBarn", build_listing())

    assert (result["status"], result["code"]) == ("rejected", "forbidden")


def test_new_name_reuses_a_built_in_category_in_another_case(api, barn):
    save_listing(barn, newCategoryNames=[" beginner  RIDING"])

    assert pull_barn(barn)["categoryIds"] == [get_built_in_category_id(api, "Beginner riding")]


def test_new_name_reuses_a_deselected_category_in_another_case(barn):
    save_listing(barn, newCategoryNames=["Équitation"])
    expected_ids = pull_barn(barn)["categoryIds"]
    save_listing(barn)

    save_listing(barn, newCategoryNames=["équitation"])

    assert pull_barn(barn)["categoryIds"] == expected_ids


def test_repeated_categories_are_stored_once(api, barn):
    category_ids = [get_built_in_category_id(api, "Trail")] * 2

    save_listing(barn, categoryIds=category_ids, newCategoryNames=["Polo", "POLO", "trail"])

    assert pull_barn(barn)["categoryNames"] == ["Polo", "Trail"]


def test_category_of_another_barn_is_rejected(api, barn):
    other_barn = create_barn(api, "Oak Hill")
    save_listing(other_barn, newCategoryNames=["Polo"])

    result = save_listing(barn, categoryIds=pull_barn(other_barn)["categoryIds"])

    assert (result["status"], result["code"]) == ("rejected", "not_found")


def test_listing_without_a_category_is_rejected(barn):
    result = save_listing(barn, name="Oak Hill", newCategoryNames=[])

    assert (result["code"], pull_barn(barn)["name"]) == ("validation_failed", "Maple Stables")


def test_public_categories_exclude_those_of_a_barn(api, barn):
    save_listing(barn, newCategoryNames=["Polo"])

    assert {category["barnId"] for category in api.get("/categories").json()} == {None}


def test_time_zone_that_makes_a_past_date_current_sends_its_busy_records(api):
    barn = create_barn(api, time_zone="Pacific/Auckland")
    viewer = barn.add_client()
    lesson_id = store_lesson(barn, date=TODAY)
    revision = get_revision(barn)

    save_listing(barn, timeZone="America/New_York")

    assert pull_values(viewer, "busyBookings", "id", since=revision) == [lesson_id]
