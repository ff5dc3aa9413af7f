import json

import pytest

from tests.support import payloads
from tests.support.actors import resolve_actor
from tests.support.contacts import DETAILS
from tests.support.dates import FRIDAY, TODAY, YESTERDAY
from tests.support.factories import build_lesson
from tests.support.notifications import notify_profile
from tests.support.profile_client import generate_id
from tests.support.records import apply_mutation, create_horse, get_revision, list_ids, pull_record
from tests.support.rows import (
    store_class,
    store_lesson,
    store_lesson_with_horse,
    store_waitlist_entry,
)

STAFF = {"owner", "trainer", "other_trainer"}
MEMBERS = STAFF | {"client", "other_client"}
NON_MEMBERS = {"pending", "rejected", "removed"}
METADATA_FIELDS = {"revision", "isSnapshot", "serverTime", "removedIds", "storedIds"}
SUMMARY_FIELDS = {"id", "barnId", "role", "displayName", "offersLessons", "offersTraining", "state"}
BUSY_FIELDS = {"id", "kind", "trainerProfileId", "venueId", "groupClassId", "date", "start", "end"}
CARD_FIELDS = {
    "id",
    "name",
    "description",
    "websiteUrl",
    "locale",
    "timeZone",
    "categoryIds",
    "categoryNames",
    "coverPhotoId",
    "listed",
}
# For a barn in which every private record belongs to "client" and "trainer".
VIEWERS_BY_COLLECTION = {
    "barn": MEMBERS | NON_MEMBERS,
    "profiles": MEMBERS | NON_MEMBERS,
    "barnHours": MEMBERS,
    "trainerDefaults": MEMBERS,
    "trainerHours": MEMBERS,
    "hoursExceptions": MEMBERS,
    "horseLimits": MEMBERS,
    "horseLimitOverrides": MEMBERS,
    "venues": MEMBERS,
    "venueBlocks": MEMBERS,
    "categories": MEMBERS,
    "bookingPolicy": MEMBERS,
    "levels": MEMBERS,
    "groupClasses": MEMBERS,
    "assignments": STAFF | {"client"},
    "horses": STAFF | {"client"},
    "horseRestPeriods": STAFF | {"client"},
    "bookings": {"owner", "trainer", "client"},
    "busyBookings": {"other_trainer", "other_client"},
    "waitlistEntries": {"owner", "trainer", "client"},
    "barnEvents": MEMBERS,
    "eventSignUps": STAFF | {"client"},
    "riderLevels": STAFF | {"client"},
    "contactDetails": STAFF | {"client"},
    "emailReachability": STAFF,
    "series": {"owner", "trainer", "client"},
    "packages": {"owner", "client"},
    "tuitions": {"owner", "client"},
    "notifications": {"client"},
}


def populate_barn(barn):
    horse = create_horse(barn)
    apply_mutation(barn.owner, "saveHorseRestPeriod", payloads.build_rest_period(horse))
    apply_mutation(barn.owner, "saveHoursException", payloads.build_hours_exception(barn))
    apply_mutation(barn.owner, "saveHorseLimitOverride", payloads.build_horse_limit_override(barn))
    apply_mutation(barn.owner, "saveVenueBlock", payloads.build_venue_block(barn))
    event = apply_mutation(
        barn.owner, "saveBarnEvent", payloads.build_event(horseIds=[horse["id"]], hasSignUp=True)
    )
    sign_up = {"barnEventId": event["id"], "profileId": barn.client.id, "isGoing": True}
    apply_mutation(barn.client, "saveEventSignUp", sign_up)
    apply_mutation(barn.owner, "saveBookingPolicy", {"maxDaysAhead": 60})
    level = {"id": generate_id(), "name": "Novice", "rank": 1}
    apply_mutation(barn.owner, "saveLevel", level)
    rider_level = {"clientProfileId": barn.client.id, "levelId": level["id"]}
    apply_mutation(barn.owner, "assignRiderLevel", rider_level)
    apply_mutation(barn.owner, "saveContactDetails", DETAILS | {"profileId": barn.client.id})
    apply_mutation(barn.owner, "savePackage", payloads.build_package(barn))
    apply_mutation(barn.owner, "saveTuition", payloads.build_tuition(barn))
    weekly_lesson = build_lesson(barn, seriesId=generate_id(), date=FRIDAY)
    apply_mutation(barn.trainer, "createBookings", {"bookings": [weekly_lesson]})
    store_lesson_with_horse(barn, horse, note="Sore back")
    store_lesson(barn, group_class_id=store_class(barn))
    store_waitlist_entry(barn, store_class(barn), barn.client)
    notify_profile(barn, barn.client)


def test_each_collection_reaches_only_its_viewers(barn):
    viewers = {name: resolve_actor(barn, name) for name in STAFF | NON_MEMBERS | {"client"}}
    viewers["other_client"] = barn.add_profile("client", "Leo Grant")
    populate_barn(barn)

    snapshots = {name: viewer.pull_changes() for name, viewer in viewers.items()}

    collections = snapshots["owner"].keys() - METADATA_FIELDS
    viewers_by_collection = {
        collection: {name for name, snapshot in snapshots.items() if snapshot[collection]}
        for collection in collections
    }
    assert viewers_by_collection == VIEWERS_BY_COLLECTION


def test_incremental_pull_reveals_nothing_about_another_client(barn):
    other_client = barn.add_client()
    revision = get_revision(barn)
    populate_barn(barn)

    response_text = json.dumps(other_client.pull_changes(revision))

    assert [
        text for text in (barn.client.id, "Biscuit", "Sore back") if text in response_text
    ] == []


def test_snapshot_holds_nothing_of_another_barn(barn):
    populate_barn(barn)

    assert barn.id not in json.dumps(resolve_actor(barn, "other_barn_owner").pull_changes())


def test_no_email_address_is_sent_to_another_account(barn):
    barn.add_client(email="leo@example.com")

    assert "leo@example.com" not in json.dumps(barn.owner.pull_changes())


def test_only_the_barn_profile_sees_the_join_code(barn):
    viewers = (barn.owner, barn.trainer, barn.client)

    join_codes = [viewer.pull_changes()["barn"]["joinCode"] for viewer in viewers]

    assert join_codes == [barn.join_code, None, None]


@pytest.mark.parametrize("viewer_name", sorted(NON_MEMBERS))
def test_non_member_sees_the_public_card(barn, viewer_name):
    assert resolve_actor(barn, viewer_name).pull_changes()["barn"].keys() == CARD_FIELDS


@pytest.mark.parametrize("viewer_name", sorted(NON_MEMBERS))
def test_non_member_sees_only_their_own_profile(barn, viewer_name):
    viewer = resolve_actor(barn, viewer_name)

    assert list_ids(viewer.pull_changes()["profiles"]) == [viewer.id]


@pytest.mark.parametrize("subject_name", ["other_client", *sorted(NON_MEMBERS)])
def test_barn_and_the_profile_itself_see_the_full_profile(barn, subject_name):
    revision = get_revision(barn)
    subject = resolve_actor(barn, subject_name)

    own_view = pull_record(subject, "profiles", subject.id)

    assert own_view.keys() > SUMMARY_FIELDS | {"accessEndsAt"}
    assert pull_record(barn.owner, "profiles", subject.id, revision) == own_view


@pytest.mark.parametrize("viewer_name", ["trainer", "client"])
@pytest.mark.parametrize("state", ["trialFaceToFace", "active", "expired", "removed"])
def test_members_see_a_summary_of_members_and_former_members(barn, viewer_name, state):
    subject = barn.add_profile("client", "Leo Grant", state=state)

    profile = pull_record(resolve_actor(barn, viewer_name), "profiles", subject.id)

    assert profile.keys() == SUMMARY_FIELDS


@pytest.mark.parametrize("viewer_name", ["trainer", "client"])
@pytest.mark.parametrize("subject_name", ["pending", "rejected"])
def test_members_do_not_see_applicants(barn, viewer_name, subject_name):
    subject = resolve_actor(barn, subject_name)

    assert subject.id not in list_ids(resolve_actor(barn, viewer_name).pull_changes()["profiles"])


def test_client_does_not_see_lesson_horses(barn):
    create_horse(barn, ownerProfileId=barn.owner.id)

    assert barn.client.pull_changes()["horses"] == []


@pytest.mark.parametrize(
    ("viewer_name", "horse_owner_name", "expected_fields"),
    [
        ("other_client", "client", BUSY_FIELDS),
        ("other_client", "owner", BUSY_FIELDS),
        ("other_trainer", "client", BUSY_FIELDS),
        ("other_trainer", "owner", BUSY_FIELDS | {"horseId"}),
    ],
)
def test_busy_record_names_a_lesson_horse_only_to_a_trainer(
    barn, viewer_name, horse_owner_name, expected_fields
):
    store_lesson_with_horse(
        barn, create_horse(barn, ownerProfileId=resolve_actor(barn, horse_owner_name).id)
    )

    [busy_booking] = resolve_actor(barn, viewer_name).pull_changes()["busyBookings"]

    assert busy_booking.keys() == expected_fields


def test_busy_record_names_a_horse_to_its_owner(barn):
    horse_owner = barn.add_client()
    store_lesson_with_horse(barn, create_horse(barn, ownerProfileId=horse_owner.id))

    [busy_booking] = horse_owner.pull_changes()["busyBookings"]

    assert busy_booking.keys() == BUSY_FIELDS | {"horseId"}


@pytest.mark.parametrize(
    ("columns", "is_busy"),
    [
        ({"date": TODAY}, True),
        ({"date": YESTERDAY}, False),
        ({"state": "cancelled"}, False),
    ],
)
def test_busy_record_exists_only_for_booked_bookings_from_today(barn, columns, is_busy):
    other_client = barn.add_client()
    revision = get_revision(barn)
    booking_id = store_lesson(barn, **columns)

    changes = other_client.pull_changes(revision)

    expected_ids = ([booking_id], []) if is_busy else ([], [booking_id])
    assert (list_ids(changes["busyBookings"]), changes["removedIds"]) == expected_ids
