import pytest

from tackboard.models import HorseLimitOverride
from tests.support.dates import START_INSTANT, TODAY, TOMORROW, YESTERDAY
from tests.support.memberships import post_decision
from tests.support.records import pull_record, pull_values
from tests.support.responses import get_error, list_invalid_fields
from tests.support.rows import (
    store_class,
    store_horse,
    store_lesson,
    store_row,
    store_training_day,
    store_waitlist_entry,
)


@pytest.fixture
def replacement(barn):
    return barn.add_trainer("Tom Reyes")


def replace_member(barn, member, replacement):
    return post_decision(barn.owner, "remove", member, replacementTrainerProfileId=replacement.id)


def test_removed_profile_receives_no_barn_records(barn):
    store_lesson(barn)
    revision = barn.client.pull_changes()["revision"]

    post_decision(barn.owner, "remove", barn.client)

    changes = barn.client.pull_changes(revision)
    assert (changes["isSnapshot"], changes["bookings"], changes["venues"]) == (True, [], [])
    assert [profile["state"] for profile in changes["profiles"]] == ["removed"]


@pytest.mark.parametrize(
    ("store_booking", "columns", "expected_state"),
    [
        (store_lesson, {"date": TOMORROW}, "cancelled"),
        (store_lesson, {"date": TODAY, "start": "08:01"}, "cancelled"),
        (store_lesson, {"date": TODAY, "start": "08:00"}, "booked"),
        (store_lesson, {"date": YESTERDAY}, "booked"),
        (store_training_day, {"date": TOMORROW}, "cancelled"),
        (store_training_day, {"date": TODAY}, "booked"),
    ],
)
def test_removal_cancels_only_bookings_that_have_not_started(
    barn, store_booking, columns, expected_state
):
    store_booking(barn, **columns)

    post_decision(barn.owner, "remove", barn.client)

    assert pull_values(barn.owner, "bookings", "state", since=1) == [expected_state]


def test_repeated_removal_notifies_each_person_once(barn):
    store_lesson(barn)
    store_training_day(barn)

    for _ in range(2):
        post_decision(barn.owner, "remove", barn.client).raise_for_status()

    assert pull_values(barn.client, "notifications", "type") == ["membershipRemoved"]
    assert pull_values(barn.trainer, "notifications", "type") == ["bookingCancelled"]


def test_removal_of_a_seated_client_promotes_a_waiting_client(barn):
    class_id, waiting_client = store_class(barn), barn.add_client()
    store_lesson(barn, group_class_id=class_id)
    store_waitlist_entry(barn, class_id, waiting_client)

    post_decision(barn.owner, "remove", barn.client)

    assert pull_values(waiting_client, "bookings", "groupClassId") == [class_id]


def test_removed_client_leaves_the_waitlist(barn):
    class_id = store_class(barn)
    store_lesson(barn, group_class_id=class_id, client_profile_id=barn.add_client("Ava Park").id)
    store_waitlist_entry(barn, class_id, barn.client)
    store_waitlist_entry(barn, class_id, barn.add_client(), position=2)

    post_decision(barn.owner, "remove", barn.client)

    assert pull_values(barn.owner, "waitlistEntries", "position") == [1]


@pytest.mark.parametrize("member", ["client", "trainer"])
def test_removal_drops_the_assignment(barn, member):
    post_decision(barn.owner, "remove", getattr(barn, member))

    assert barn.owner.pull_changes()["assignments"] == []


def test_removing_a_trainer_cancels_their_classes_and_seats(barn):
    store_lesson(barn, group_class_id=store_class(barn))

    post_decision(barn.owner, "remove", barn.trainer)

    assert pull_values(barn.client, "groupClasses", "state") == ["cancelled"]
    assert pull_values(barn.client, "bookings", "state") == ["cancelled"]


def test_removing_a_trainer_unassigns_their_horses(barn):
    store_horse(barn, barn.client, assigned_trainer_id=barn.trainer.id)

    post_decision(barn.owner, "remove", barn.trainer)

    assert pull_values(barn.client, "horses", "assignedTrainerId") == [None]


def test_barn_profile_cannot_be_removed(barn):
    assert get_error(post_decision(barn.owner, "remove", barn.owner)) == (403, "forbidden")


def test_replacement_receives_bookings_classes_clients_and_horses(barn, replacement):
    class_id = store_class(barn)
    store_lesson(barn, group_class_id=class_id)
    store_lesson(barn, start="11:00", end="12:00")
    store_training_day(barn)
    store_horse(barn, barn.client, assigned_trainer_id=barn.trainer.id)
    entry_id = store_waitlist_entry(barn, class_id, barn.add_profile("client", "Nina Park"))
    revision = replacement.pull_changes()["revision"]

    replace_member(barn, barn.trainer, replacement)

    changes = replacement.pull_changes(revision)
    records = [*changes["bookings"], *changes["groupClasses"], *changes["assignments"]]
    assert [record["trainerProfileId"] for record in records] == [replacement.id] * 5
    assert {booking["state"] for booking in changes["bookings"]} == {"booked"}
    assert [horse["assignedTrainerId"] for horse in changes["horses"]] == [replacement.id]
    assert [entry["id"] for entry in changes["waitlistEntries"]] == [entry_id]


def test_past_bookings_stay_with_the_replaced_trainer(barn, replacement):
    store_lesson(barn, date=YESTERDAY)

    replace_member(barn, barn.trainer, replacement)

    assert pull_values(barn.owner, "bookings", "trainerProfileId", since=1) == [barn.trainer.id]


def test_client_and_replacement_are_notified_of_the_change(barn, replacement):
    store_lesson(barn)

    replace_member(barn, barn.trainer, replacement)

    [body] = pull_values(barn.client, "notifications", "body")
    assert "with Tom Reyes" in body
    assert pull_values(replacement, "notifications", "type") == ["bookingMoved"]


@pytest.mark.parametrize("store_transferred_row", [store_lesson, store_class])
@pytest.mark.parametrize("store_existing_row", [store_lesson, store_class])
def test_transfer_that_double_books_is_refused(
    barn, replacement, store_transferred_row, store_existing_row
):
    row_id = store_transferred_row(barn)
    store_existing_row(barn, trainer_profile_id=replacement.id, start="10:30", end="11:30")

    response = replace_member(barn, barn.trainer, replacement)

    assert response.json()["conflicts"] == [{"bookingId": row_id, "code": "trainer_busy"}]
    assert pull_record(barn.owner, "profiles", barn.trainer.id)["state"] == "active"


def test_transfer_past_the_horse_limit_is_refused(barn, replacement):
    booking_id = store_training_day(barn)
    store_row(barn, HorseLimitOverride, trainer_profile_id=replacement.id, date=TOMORROW, limit=0)

    response = replace_member(barn, barn.trainer, replacement)

    assert response.json()["conflicts"] == [
        {"bookingId": booking_id, "code": "training_limit_reached"}
    ]


@pytest.mark.parametrize(
    "create_pair",
    [
        pytest.param(lambda barn: (barn.client, barn.trainer), id="for a client"),
        pytest.param(lambda barn: (barn.trainer, barn.trainer), id="same trainer"),
        pytest.param(
            lambda barn: (barn.trainer, barn.add_trainer(trial_ends_at=START_INSTANT)), id="expired"
        ),
    ],
)
def test_invalid_replacement_returns_422(barn, create_pair):
    response = replace_member(barn, *create_pair(barn))

    assert list_invalid_fields(response) == ["replacementTrainerProfileId"]


def test_training_day_of_the_replaced_trainers_own_horse_is_cancelled_not_transferred(barn):
    horse_owner, replacement = barn.add_trainer(), barn.add_trainer("Ivy Ross")
    booking_id = store_training_day(barn, client_profile_id=horse_owner.id)

    post_decision(barn.owner, "remove", horse_owner, replacementTrainerProfileId=replacement.id)

    booking = pull_record(barn.owner, "bookings", booking_id)
    assert (booking["trainerProfileId"], booking["state"]) == (barn.trainer.id, "cancelled")
