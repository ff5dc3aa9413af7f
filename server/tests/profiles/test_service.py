from datetime import timedelta

import pytest

from tests.support.dates import START_INSTANT
from tests.support.factories import create_barn
from tests.support.memberships import add_profile_to_account, create_listed_barn
from tests.support.records import pull_record


def build_edit(member, **fields):
    return {
        "id": member.id,
        "displayName": "Sarah Bell",
        "offersLessons": False,
        "offersTraining": True,
    } | fields


def test_list_holds_the_profiles_of_the_account_in_every_barn(api, barn):
    add_profile_to_account(create_barn(api, "Willow Farm"), barn.client, "Max Ward")

    items = barn.client.request("GET", "/profiles").json()

    assert [(item["profile"]["displayName"], item["barn"]["name"]) for item in items] == [
        ("Emma Ward", "Maple Stables"),
        ("Max Ward", "Willow Farm"),
    ]


def test_list_shows_each_barn_as_its_profile_may_see_it(api, barn):
    add_profile_to_account(create_barn(api, "Oak Hill"), barn.owner, "Member")
    add_profile_to_account(create_listed_barn(api, "Willow Farm"), barn.owner, "Applicant")

    owned, joined, requested = barn.owner.request("GET", "/profiles").json()

    assert owned["barn"]["joinCode"] == barn.join_code
    assert joined["barn"]["joinCode"] is None
    assert "state" not in requested["barn"]


@pytest.mark.parametrize("editor", ["trainer", "owner"])
def test_name_and_offers_are_saved_by_the_member_or_the_barn(barn, editor):
    edit = build_edit(barn.trainer)

    getattr(barn, editor).push_mutation("saveProfile", edit)

    assert pull_record(barn.client, "profiles", barn.trainer.id).items() >= edit.items()


def test_member_cannot_edit_another_profile(barn):
    assert barn.trainer.push_mutation("saveProfile", build_edit(barn.client))["code"] == "forbidden"


def test_profile_of_another_barn_is_not_found(api, barn):
    edit = build_edit(create_barn(api).client)

    assert barn.owner.push_mutation("saveProfile", edit)["code"] == "not_found"


def test_trainer_must_keep_one_offer(barn):
    edit = build_edit(barn.trainer, offersTraining=False)

    assert barn.trainer.push_mutation("saveProfile", edit)["code"] == "validation_failed"


def test_earlier_edit_is_superseded(barn, clock):
    clock.shift(timedelta(minutes=1))
    barn.trainer.push_mutation("saveProfile", build_edit(barn.trainer))

    result = barn.owner.push_mutation(
        "saveProfile", build_edit(barn.trainer), updatedAt=START_INSTANT.isoformat()
    )

    assert result["status"] == "superseded"


def test_edit_cannot_restore_the_name_of_a_deleted_account(barn):
    barn.trainer.request("DELETE", "/account")

    result = barn.owner.push_mutation("saveProfile", build_edit(barn.trainer))

    assert result["code"] == "invalid_state"
