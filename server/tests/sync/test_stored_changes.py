from tackboard.sync.jobs import prune_obsolete_rows
from tests.support.factories import build_lesson
from tests.support.memberships import post_decision
from tests.support.payloads import build_horse
from tests.support.records import get_revision
from tests.support.scheduling import create_booking


def remove_client(barn):
    post_decision(barn.owner, "remove", barn.client).raise_for_status()


def test_removed_profile_pulls_the_id_of_a_booking_that_it_stored(barn):
    revision = get_revision(barn)
    lesson = create_booking(barn.client, build_lesson(barn))

    remove_client(barn)

    assert barn.client.pull_changes(revision)["storedIds"] == [lesson["id"]]


def test_removed_profile_pulls_the_id_of_an_applied_mutation_after_pruning(barn, collaborators):
    revision = get_revision(barn)
    result = barn.client.push_mutation("saveHorse", build_horse(barn))
    remove_client(barn)

    prune_obsolete_rows(collaborators)

    assert barn.client.pull_changes(revision)["storedIds"] == [result["id"]]


def test_stored_ids_omit_refused_bookings_and_those_of_other_profiles(barn):
    revision = get_revision(barn)
    create_booking(barn.trainer, build_lesson(barn))
    barn.client.push_mutation("createBookings", {"bookings": [build_lesson(barn)]})

    remove_client(barn)

    assert barn.client.pull_changes(revision)["storedIds"] == []


def test_linked_profile_pulls_the_id_of_a_booking_that_moved_to_the_new_profile(barn):
    revision = get_revision(barn)
    lesson = create_booking(barn.client, build_lesson(barn))

    post_decision(barn.owner, "link", barn.add_client(), linkedFromProfileId=barn.client.id)

    assert barn.client.pull_changes(revision)["storedIds"] == [lesson["id"]]


def test_linked_profile_pulls_no_id_of_a_booking_that_the_new_profile_makes(barn):
    revision = get_revision(barn)
    new_client = barn.add_client()
    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    create_booking(new_client, build_lesson(barn, clientProfileId=new_client.id))

    assert barn.client.pull_changes(revision)["storedIds"] == []
