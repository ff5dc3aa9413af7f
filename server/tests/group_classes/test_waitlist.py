from datetime import timedelta

import pytest

from tests.support.dates import START_INSTANT
from tests.support.records import list_bookings, list_notification_bodies, pull_values
from tests.support.rows import set_notice_hours, store_horse
from tests.support.scheduling import cancel_bookings, join_waitlist, list_waitlist_positions


def get_entry_id(client):
    [entry] = client.pull_changes()["waitlistEntries"]
    return entry["id"]


def leave_waitlist(actor, entry_id, **overrides):
    return actor.push_mutation("leaveWaitlist", {"waitlistEntryId": entry_id}, **overrides)


def test_positions_follow_the_order_of_joining(waiting_clients):
    assert list_waitlist_positions(waiting_clients) == [1, 2, 3]


def test_leaving_renumbers_the_later_entries(waiting_clients):
    leave_waitlist(waiting_clients[1], get_entry_id(waiting_clients[1]))

    assert list_waitlist_positions(waiting_clients) == [1, None, 2]


def test_leaving_after_a_promotion_passes_the_seat_to_the_next_client(barn, waiting_clients):
    entry_id = get_entry_id(waiting_clients[0])
    cancel_bookings(barn.client, *list_bookings(barn.client))

    leave_waitlist(waiting_clients[0], entry_id)

    states = [pull_values(client, "bookings", "state") for client in waiting_clients]
    assert states == [["cancelled"], ["booked"], []]


@pytest.mark.parametrize(("delay_minutes", "expected_is_late"), [(15, False), (16, True)])
def test_leaving_after_a_promotion_is_late_by_its_arrival_regardless_of_its_updated_at(
    barn, clock, waiting_clients, delay_minutes, expected_is_late
):
    set_notice_hours(barn, 24)
    client = waiting_clients[0]
    entry_id = get_entry_id(client)
    clock.shift(timedelta(hours=10))
    cancel_bookings(barn.client, *list_bookings(barn.client))
    clock.shift(timedelta(minutes=delay_minutes))

    leave_waitlist(client, entry_id, updatedAt=START_INSTANT.isoformat())

    [seat] = list_bookings(client)
    assert (seat["state"], seat["isLateCancellation"]) == ("cancelled", expected_is_late)


def test_leaving_after_the_class_has_started_keeps_the_seat(barn, clock, waiting_clients):
    entry_id = get_entry_id(waiting_clients[0])
    cancel_bookings(barn.client, *list_bookings(barn.client))
    clock.shift(timedelta(hours=32))

    leave_waitlist(waiting_clients[0], entry_id)

    assert pull_values(waiting_clients[0], "bookings", "state") == ["booked"]


def test_client_joins_one_waitlist_at_most_ten_times(barn, full_class):
    client = barn.add_client()
    for _ in range(10):
        join_waitlist(client, full_class)
        leave_waitlist(client, get_entry_id(client))

    assert join_waitlist(client, full_class)["code"] == "limit_reached"


def test_leaving_twice_succeeds(waiting_clients):
    entry_id = get_entry_id(waiting_clients[0])
    leave_waitlist(waiting_clients[0], entry_id)

    assert leave_waitlist(waiting_clients[0], entry_id)["status"] == "applied"


@pytest.mark.parametrize(
    ("role", "expected_code"), [("owner", None), ("trainer", None), ("client", "forbidden")]
)
def test_only_staff_remove_another_clients_entry(barn, waiting_clients, role, expected_code):
    result = leave_waitlist(getattr(barn, role), get_entry_id(waiting_clients[0]))

    assert result["code"] == expected_code


def test_trainer_cannot_remove_an_entry_of_another_trainers_class(barn, waiting_clients):
    result = leave_waitlist(barn.add_trainer(), get_entry_id(waiting_clients[0]))

    assert result["code"] == "forbidden"


@pytest.mark.parametrize(
    ("role", "expected_code"), [("owner", None), ("trainer", None), ("client", "forbidden")]
)
def test_only_staff_add_another_client(barn, full_class, role, expected_code):
    result = join_waitlist(getattr(barn, role), full_class, clientProfileId=barn.add_client().id)

    assert result["code"] == expected_code


def test_client_cannot_wait_for_a_class_of_an_unassigned_trainer(barn, full_class):
    client = barn.add_profile("client", "Leo Grant")

    assert join_waitlist(client, full_class)["code"] == "forbidden"


def test_client_cannot_wait_with_a_lesson_horse(barn, full_class):
    horse_id = store_horse(barn, barn.owner)

    assert join_waitlist(barn.add_client(), full_class, horseId=horse_id)["code"] == "forbidden"


def test_seated_client_cannot_wait(barn, full_class):
    assert join_waitlist(barn.client, full_class)["code"] == "invalid_state"


def test_client_cannot_wait_twice(full_class, waiting_clients):
    assert join_waitlist(waiting_clients[0], full_class)["code"] == "invalid_state"


def test_replayed_entry_succeeds_and_stays_deleted(full_class, waiting_clients):
    entry_id = get_entry_id(waiting_clients[0])
    leave_waitlist(waiting_clients[0], entry_id)

    result = join_waitlist(waiting_clients[0], full_class, id=entry_id)

    assert result["status"] == "applied"
    assert list_waitlist_positions(waiting_clients) == [None, 1, 2]


def test_id_of_another_clients_entry_is_refused(barn, full_class, waiting_clients):
    entry_id = get_entry_id(waiting_clients[0])

    assert join_waitlist(barn.add_client(), full_class, id=entry_id)["code"] == "id_in_use"


def test_client_cannot_wait_for_a_cancelled_class(barn, full_class):
    cancel_bookings(barn.owner, group_classes=[full_class])

    assert join_waitlist(barn.add_client(), full_class)["code"] == "booking_cancelled"


def test_client_cannot_wait_for_a_class_that_has_started(barn, clock, full_class):
    clock.shift(timedelta(hours=32))

    assert join_waitlist(barn.add_client(), full_class)["code"] == "booking_started"


def test_cancelling_a_class_clears_its_waitlist_without_a_promotion(
    barn, full_class, waiting_clients
):
    cancel_bookings(barn.trainer, *list_bookings(barn.client), group_classes=[full_class])

    assert list_waitlist_positions(waiting_clients) == [None, None, None]
    assert list_bookings(waiting_clients[0]) == []


def test_cancelling_a_class_notifies_its_waitlist(barn, full_class, waiting_clients):
    cancel_bookings(barn.trainer, *list_bookings(barn.client), group_classes=[full_class])

    assert list_notification_bodies(waiting_clients[0]) == [
        "Sarah Cole cancelled Beginner Jumping on Tue, Jan 12 at 4:00 PM."
    ]
