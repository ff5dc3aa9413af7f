import pytest

from tests.support.actors import resolve_actor
from tests.support.dates import FRIDAY, MONDAY, ONE_HOUR_AGO, YESTERDAY
from tests.support.factories import build_lesson
from tests.support.memberships import add_applicant, post_decision
from tests.support.payloads import build_package, build_tuition
from tests.support.records import (
    apply_mutation,
    contains_fields,
    get_booking,
    get_outcome,
    get_revision,
    pull_values,
)
from tests.support.scheduling import cancel_bookings, create_booking


@pytest.fixture
def package(barn):
    return apply_mutation(barn.owner, "savePackage", build_package(barn))


@pytest.fixture
def tuition(barn):
    return apply_mutation(barn.owner, "saveTuition", build_tuition(barn))


def pull_prepayment_values(viewer, field):
    return pull_values(viewer, "packages", field) + pull_values(viewer, "tuitions", field)


@pytest.mark.parametrize("viewer_name", ["owner", "client"])
def test_barn_and_client_receive_the_records(barn, package, tuition, viewer_name):
    viewer = resolve_actor(barn, viewer_name)

    assert pull_prepayment_values(viewer, "id") == [package["id"], tuition["id"]]


@pytest.mark.usefixtures("package", "tuition")
@pytest.mark.parametrize("viewer_name", ["trainer", "other_client", "pending"])
def test_nobody_else_receives_the_records(barn, viewer_name):
    assert pull_prepayment_values(resolve_actor(barn, viewer_name), "id") == []


@pytest.mark.parametrize("holder_name", ["trainer", "owner", "pending", "removed"])
def test_new_package_needs_a_client_who_is_a_member(barn, holder_name):
    payload = build_package(barn, clientProfileId=resolve_actor(barn, holder_name).id)

    assert get_outcome(barn.owner.push_mutation("savePackage", payload)) == "not_found"


def test_end_date_cannot_precede_the_stored_start_date(barn, package):
    result = barn.owner.push_mutation(
        "savePackage", {"id": package["id"], "endDate": str(YESTERDAY)}
    )

    assert get_outcome(result) == "validation_failed"


def test_null_clears_the_end_date(barn):
    package = apply_mutation(barn.owner, "savePackage", build_package(barn, endDate=FRIDAY))

    apply_mutation(barn.owner, "savePackage", {"id": package["id"], "endDate": None})

    [record] = barn.client.pull_changes()["packages"]
    assert contains_fields(record, {"startDate": MONDAY, "endDate": None})


def test_edits_of_different_fields_are_both_kept(barn):
    earlier = {"updatedAt": ONE_HOUR_AGO}
    package = apply_mutation(barn.owner, "savePackage", build_package(barn), **earlier)
    apply_mutation(barn.owner, "savePackage", {"id": package["id"], "isPaid": True})

    apply_mutation(barn.owner, "savePackage", {"id": package["id"], "bookingCount": 12}, **earlier)

    [record] = barn.client.pull_changes()["packages"]
    assert contains_fields(record, {"isPaid": True, "bookingCount": 12})


def test_former_members_package_can_be_marked_paid(barn, package):
    post_decision(barn.owner, "remove", barn.client)

    apply_mutation(barn.owner, "savePackage", package | {"isPaid": True})

    assert pull_values(barn.owner, "packages", "isPaid") == [True]


def test_linking_carries_the_records_to_the_new_profile(barn, package, tuition):
    new_profile = add_applicant(barn)

    post_decision(barn.owner, "link", new_profile, linkedFromProfileId=barn.client.id)

    assert pull_prepayment_values(new_profile, "id") == [package["id"], tuition["id"]]


@pytest.mark.usefixtures("package", "tuition")
def test_account_deletion_erases_the_notes(barn):
    barn.client.request("DELETE", "/account")

    assert pull_prepayment_values(barn.owner, "note") == ["", ""]


def test_trainer_pulls_that_the_barn_uses_packages(barn):
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveTuition", build_tuition(barn))

    assert barn.trainer.pull_changes(revision)["barn"]["usesPackages"] is True


def test_barn_stops_using_packages_with_its_last_record(barn, package):
    apply_mutation(barn.owner, "deletePackage", {"packageId": package["id"]})

    assert barn.trainer.pull_changes()["barn"]["usesPackages"] is False


@pytest.mark.usefixtures("tuition")
def test_barn_uses_packages_while_a_tuition_remains(barn, package):
    apply_mutation(barn.owner, "deletePackage", {"packageId": package["id"]})

    assert barn.trainer.pull_changes()["barn"]["usesPackages"] is True


def test_trainer_waives_a_cancelled_booking(barn):
    lesson = build_lesson(barn)
    create_booking(barn.client, lesson)
    cancel_bookings(barn.client, lesson)

    apply_mutation(barn.trainer, "waiveBooking", {"bookingId": lesson["id"], "isWaived": True})

    assert get_booking(barn.client, lesson)["isWaived"] is True
