from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from tackboard.models import Barn, Horse, Profile
from tackboard.subscriptions.service import set_subscription_end
from tackboard.transactions.rows import get_row
from tests.support.dates import FRIDAY, PAID_UNTIL, START_INSTANT, TUESDAY
from tests.support.factories import build_lesson
from tests.support.records import get_revision, list_bookings, list_notification_bodies
from tests.support.rows import store_horse, store_rest_day, update_row
from tests.support.scheduling import (
    cancel_bookings,
    create_booking,
    create_group_class,
    join_waitlist,
    list_waitlist_positions,
    move_booking,
    update_group_class,
)


def cancel_clients_seat(barn):
    assert cancel_bookings(barn.trainer, *list_bookings(barn.client))["status"] == "applied"


def get_seated_client_ids(barn):
    return {
        booking["clientProfileId"]
        for booking in list_bookings(barn.owner)
        if booking["groupClassId"] and booking["state"] == "booked"
    }


def create_overlapping_lesson(barn, client):
    participants = {"trainerProfileId": barn.add_trainer().id, "clientProfileId": client.id}
    return create_booking(
        barn.owner, build_lesson(barn, start="16:00", end="17:00", **participants)
    )


def test_cancellation_seats_the_first_waiting_client(barn, waiting_clients):
    cancel_clients_seat(barn)

    assert get_seated_client_ids(barn) == {waiting_clients[0].id}
    assert list_waitlist_positions(waiting_clients) == [None, 1, 2]


def test_promoted_client_is_notified(barn, waiting_clients):
    cancel_clients_seat(barn)

    changes = waiting_clients[0].pull_changes()
    [notification] = changes["notifications"]
    assert notification["type"] == "waitlistPromoted"
    assert notification["subjectId"] == changes["bookings"][0]["id"]
    assert notification["body"] == (
        "You’re off the waitlist and have a spot in Beginner Jumping with Sarah Cole "
        "on Tue, Jan 12 at 4:00 PM."
    )


@pytest.mark.parametrize("role", ["owner", "trainer"])
def test_staff_are_notified_of_the_promotion_of_a_rider_without_the_app(
    barn, waiting_clients, role
):
    update_row(barn, Profile, waiting_clients[0].id, account_id=None)
    revision = get_revision(barn)

    cancel_clients_seat(barn)

    [body] = list_notification_bodies(getattr(barn, role), revision)
    assert body.startswith("Ava Hill is off the waitlist and has a spot in Beginner Jumping")
    assert body.endswith("They don’t use the app, so let them know.")


def test_busy_client_is_skipped_and_keeps_their_position(barn, waiting_clients):
    create_overlapping_lesson(barn, waiting_clients[0])

    cancel_clients_seat(barn)

    assert get_seated_client_ids(barn) == {waiting_clients[1].id}
    assert list_waitlist_positions(waiting_clients) == [1, None, 2]


def test_removed_client_is_skipped(barn, waiting_clients):
    update_row(barn, Profile, waiting_clients[0].id, state="removed")

    cancel_clients_seat(barn)

    assert get_seated_client_ids(barn) == {waiting_clients[1].id}


def test_promoted_seat_has_the_horse_of_the_entry(barn, full_class):
    client = barn.add_client()
    join_waitlist(client, full_class, horseId=store_horse(barn, client))

    cancel_clients_seat(barn)

    assert [seat["horseName"] for seat in list_bookings(client)] == ["Biscuit"]


def test_client_whose_horse_was_deleted_is_seated_without_it(barn, full_class):
    client = barn.add_client()
    horse_id = store_horse(barn, client)
    join_waitlist(client, full_class, horseId=horse_id)
    update_row(barn, Horse, horse_id, is_deleted=True)

    cancel_clients_seat(barn)

    assert [seat["horseId"] for seat in list_bookings(client)] == [None]


def test_client_whose_horse_was_sold_is_seated_without_it(barn, full_class):
    client = barn.add_client()
    horse_id = store_horse(barn, client)
    join_waitlist(client, full_class, horseId=horse_id)
    barn.owner.push_mutation("saveHorse", {"id": horse_id, "ownerProfileId": barn.client.id})

    cancel_clients_seat(barn)

    assert [seat["horseId"] for seat in list_bookings(client)] == [None]


@pytest.mark.usefixtures("waiting_clients")
def test_nobody_is_seated_in_a_class_that_has_started(barn, clock):
    clock.shift(timedelta(hours=32))

    cancel_clients_seat(barn)

    assert get_seated_client_ids(barn) == set()


def test_more_capacity_seats_waiting_clients_in_order(barn, full_class, waiting_clients):
    update_group_class(barn.trainer, full_class, capacity=3)

    expected_clients = [barn.client, *waiting_clients[:2]]
    assert get_seated_client_ids(barn) == {client.id for client in expected_clients}


def test_joining_the_waitlist_of_a_class_with_a_free_seat_takes_it(barn):
    join_waitlist(barn.client, create_group_class(barn))

    assert get_seated_client_ids(barn) == {barn.client.id}


@pytest.mark.parametrize("free_client", [cancel_bookings, partial(move_booking, date=FRIDAY)])
def test_skipped_client_is_seated_once_their_other_lesson_is_gone(barn, full_class, free_client):
    client = barn.add_client()
    join_waitlist(client, full_class)
    lesson = create_overlapping_lesson(barn, client)
    cancel_clients_seat(barn)

    free_client(client, lesson)

    assert get_seated_client_ids(barn) == {client.id}
    assert list_waitlist_positions([client]) == [None]


class TestPromotionWithRestingHorse:
    @pytest.fixture
    def promoted_client(self, barn, full_class):
        client = barn.add_client()
        horse_id = store_horse(barn, client)
        join_waitlist(client, full_class, horseId=horse_id)
        join_waitlist(barn.add_client("Ava Hill"), full_class)
        store_rest_day(barn, horse_id, TUESDAY)
        cancel_clients_seat(barn)
        return client

    def test_seat_has_no_horse(self, promoted_client):
        assert [seat["horseId"] for seat in list_bookings(promoted_client)] == [None]

    def test_message_names_the_dropped_horse(self, promoted_client):
        [body] = list_notification_bodies(promoted_client)

        assert body.endswith("Biscuit can’t make it on Tue, Jan 12, so that ride has no horse yet.")


def test_expired_client_is_skipped_and_keeps_their_position(barn, waiting_clients):
    update_row(barn, Profile, waiting_clients[0].id, trial_ends_at=START_INSTANT)

    cancel_clients_seat(barn)

    assert list_waitlist_positions(waiting_clients) == [1, None, 2]


def test_expired_client_is_seated_on_renewal(barn, full_class):
    client = barn.add_client()
    join_waitlist(client, full_class)
    update_row(barn, Profile, client.id, trial_ends_at=START_INSTANT)
    cancel_clients_seat(barn)

    with barn.open_write() as write:
        set_subscription_end(write, get_row(write, Profile, UUID(client.id)), PAID_UNTIL)

    assert get_seated_client_ids(barn) == {client.id}


def test_nobody_is_seated_while_the_barn_is_paused(barn, waiting_clients):
    update_row(barn, Barn, barn.id, trial_ends_at=START_INSTANT)

    barn.client.request("DELETE", "/account").raise_for_status()

    assert list_waitlist_positions(waiting_clients) == [1, 2, 3]


def test_cancellation_and_promotion_in_one_action_are_one_notification(barn, waiting_clients):
    client = waiting_clients[0]
    lesson = create_booking(client, build_lesson(barn, clientProfileId=client.id))

    cancel_bookings(barn.trainer, lesson, *list_bookings(barn.client))

    [body] = list_notification_bodies(client)
    assert body.startswith("Sarah Cole cancelled a lesson on Tue, Jan 12 at 10:00 AM. You’re off")
