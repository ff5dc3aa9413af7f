from uuid import uuid4

import pytest

from tests.support.dates import TUESDAY
from tests.support.factories import build_lesson
from tests.support.payloads import build_venue
from tests.support.records import (
    apply_mutation,
    get_outcome,
    get_revision,
    list_bookings,
    list_notification_bodies,
    pull_values,
)
from tests.support.scheduling import (
    cancel_bookings,
    create_booking,
    create_group_class,
    join_waitlist,
    list_conflict_codes,
)
from tests.support.series import create_class_series


@pytest.fixture
def lesson(barn):
    details = {"date": TUESDAY, "venueId": None, "offSiteText": "North field"}
    return create_booking(barn.owner, build_lesson(barn, **details))


@pytest.fixture
def row_ids(barn, lesson):
    """The ids of a lesson and a class, in both of which `barn.client` rides."""
    group_class = create_group_class(barn, riders=[barn.client])
    return {"bookingIds": [lesson["id"]], "groupClassIds": [group_class["id"]]}


@pytest.fixture
def full_class(barn):
    return create_group_class(barn, riders=[barn.client, barn.add_client()], capacity=2)


@pytest.fixture
def waiting_client(barn, full_class):
    client = barn.add_client()
    assert get_outcome(join_waitlist(client, full_class)) == "applied"
    return client


def assign_substitute(barn, group_class, substitute):
    row_ids = {"bookingIds": [], "groupClassIds": [group_class["id"]]}
    apply_mutation(barn.owner, "reassignBookings", row_ids | {"trainerProfileId": substitute.id})


def create_venue(barn, capacity=10):
    return apply_mutation(barn.owner, "saveVenue", build_venue(barn, capacity=capacity))["id"]


def test_new_venue_replaces_the_location_of_bookings_classes_and_seats(barn, row_ids):
    venue_id = create_venue(barn)

    apply_mutation(barn.trainer, "reassignBookings", row_ids | {"venueId": venue_id})

    assert pull_values(barn.client, "groupClasses", "venueId") == [venue_id]
    assert pull_values(barn.client, "bookings", "venueId") == [venue_id, venue_id]
    assert pull_values(barn.client, "bookings", "offSiteText") == [None, None]


def test_rider_with_a_lesson_and_a_class_gets_one_message(barn, row_ids):
    change = {"venueId": create_venue(barn), "reason": "Rain"}
    revision = get_revision(barn)

    apply_mutation(barn.owner, "reassignBookings", row_ids | change)

    [body] = list_notification_bodies(barn.client, revision)
    assert "changed 2 sessions" in body
    assert body.endswith("They’re now at Round pen. Reason: Rain.")


def test_bookings_move_to_the_substitute(barn, row_ids):
    substitute = barn.add_trainer()

    apply_mutation(barn.owner, "reassignBookings", row_ids | {"trainerProfileId": substitute.id})

    assert [len(list_bookings(trainer)) for trainer in (barn.trainer, substitute)] == [0, 2]


def test_substitution_notifies_each_trainer_once(barn, row_ids):
    substitute = barn.add_trainer()
    revision = get_revision(barn)

    apply_mutation(barn.owner, "reassignBookings", row_ids | {"trainerProfileId": substitute.id})

    for trainer in (barn.trainer, substitute):
        assert len(list_notification_bodies(trainer, revision)) == 1


def test_waitlist_follows_the_class_to_its_substitute(barn, full_class, waiting_client):
    substitute = barn.add_trainer()
    [entry_id] = pull_values(waiting_client, "waitlistEntries", "id")
    revision = get_revision(barn)

    assign_substitute(barn, full_class, substitute)

    assert pull_values(substitute, "waitlistEntries", "id", revision) == [entry_id]
    assert entry_id in barn.trainer.pull_changes(revision)["removedIds"]


def test_client_promoted_by_a_substitution_gets_one_message(barn, full_class, waiting_client):
    substitute = barn.add_trainer()
    dates = {"startDate": full_class["date"], "endDate": full_class["date"]}
    day_away = {"id": str(uuid4()), "trainerProfileId": barn.trainer.id, "ranges": [], **dates}
    apply_mutation(barn.owner, "saveHoursException", day_away)
    cancel_bookings(barn.client, *list_bookings(barn.client))
    revision = get_revision(barn)

    assign_substitute(barn, full_class, substitute)

    [body] = list_notification_bodies(waiting_client, revision)
    assert "It’s now with Tom Reyes. You’re off the waitlist" in body


def test_waiting_client_is_promoted_under_a_substitute(barn, full_class, waiting_client):
    substitute = barn.add_trainer()
    assign_substitute(barn, full_class, substitute)

    cancel_bookings(barn.client, *list_bookings(barn.client))

    assert pull_values(waiting_client, "bookings", "trainerProfileId") == [substitute.id]


def test_regular_trainers_client_can_join_a_substitutes_class(barn):
    group_class, *_ = create_class_series(barn)
    assign_substitute(barn, group_class, barn.add_trainer())

    assert get_outcome(join_waitlist(barn.add_client(), group_class)) == "applied"


@pytest.mark.parametrize("omitted_field", ["bookingIds", "groupClassIds"])
def test_trainer_cannot_name_a_substitute(barn, row_ids, omitted_field):
    payload = row_ids | {omitted_field: [], "trainerProfileId": barn.add_trainer().id}

    assert get_outcome(barn.trainer.push_mutation("reassignBookings", payload)) == "forbidden"


def test_one_conflict_rejects_the_whole_change(barn, row_ids):
    venue_id = create_venue(barn, capacity=1)

    result = barn.owner.push_mutation("reassignBookings", row_ids | {"venueId": venue_id})

    assert list_conflict_codes(result) == ["venue_full"]
    assert venue_id not in pull_values(barn.owner, "bookings", "venueId")


def test_booking_that_was_cancelled_meanwhile_is_skipped(barn, lesson, row_ids):
    venue_id = create_venue(barn)
    cancel_bookings(barn.client, lesson)

    apply_mutation(barn.owner, "reassignBookings", row_ids | {"venueId": venue_id})

    assert pull_values(barn.owner, "groupClasses", "venueId") == [venue_id]
