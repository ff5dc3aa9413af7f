"""A change that was queued before the barn linked the profile that it names to a new one."""

import pytest

from tests.support.factories import build_lesson
from tests.support.memberships import post_decision
from tests.support.payloads import build_event, build_horse, build_hours_exception, build_package
from tests.support.profile_client import build_mutation, generate_id
from tests.support.records import apply_mutation, get_outcome, pull_values


def link_profile(barn, old_profile, new_profile):
    response = post_decision(barn.owner, "link", new_profile, linkedFromProfileId=old_profile.id)
    response.raise_for_status()
    return new_profile


@pytest.fixture
def new_client(barn):
    return link_profile(barn, barn.client, barn.add_client())


@pytest.fixture
def new_trainer(barn):
    return link_profile(barn, barn.trainer, barn.add_trainer())


def test_series_and_package_go_to_the_new_client(barn, new_client):
    lesson = build_lesson(barn, seriesId=generate_id(), repeatWeeks=1)

    barn.owner.push_mutations(
        build_mutation("savePackage", build_package(barn)),
        build_mutation("createBookings", {"bookings": [lesson]}),
    )

    for collection in ("packages", "series", "bookings"):
        assert pull_values(new_client, collection, "clientProfileId") == [new_client.id]


def test_horse_goes_to_the_last_of_several_linked_profiles(barn, new_client):
    last_client = link_profile(barn, new_client, barn.add_client())

    apply_mutation(barn.owner, "saveHorse", build_horse(barn))

    assert pull_values(barn.owner, "horses", "ownerProfileId") == [last_client.id]


def test_sign_up_goes_to_the_new_client(barn, new_client):
    event = apply_mutation(barn.owner, "saveBarnEvent", build_event(hasSignUp=True))
    sign_up = {"barnEventId": event["id"], "profileId": barn.client.id, "isGoing": True}

    apply_mutation(barn.trainer, "saveEventSignUp", sign_up)

    assert pull_values(new_client, "eventSignUps", "isGoing") == [True]


def test_clients_lesson_goes_to_the_new_trainer(barn, new_trainer):
    apply_mutation(barn.client, "createBookings", {"bookings": [build_lesson(barn)]})

    assert pull_values(new_trainer, "bookings", "state") == ["booked"]


def test_days_away_go_to_the_new_trainer(barn, new_trainer):
    apply_mutation(barn.owner, "saveHoursException", build_hours_exception(barn))

    assert pull_values(barn.owner, "hoursExceptions", "trainerProfileId") == [new_trainer.id]


@pytest.mark.usefixtures("new_client")
def test_another_client_cannot_act_for_the_new_client(barn):
    result = barn.add_client().push_mutation("saveHorse", build_horse(barn))

    assert get_outcome(result) == "forbidden"


def test_contact_details_do_not_replace_those_of_the_new_client(barn, new_client):
    own_details = {"profileId": new_client.id, "safetyNote": "Bee allergy"}
    apply_mutation(new_client, "saveContactDetails", own_details)

    barn.owner.push_mutation("saveContactDetails", {"profileId": barn.client.id, "safetyNote": ""})

    assert pull_values(new_client, "contactDetails", "safetyNote") == ["Bee allergy"]
