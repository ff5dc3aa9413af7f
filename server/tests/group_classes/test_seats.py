from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.dates import FRIDAY
from tests.support.factories import build_lesson
from tests.support.records import get_revision, list_bookings
from tests.support.scheduling import (
    build_seat,
    cancel_bookings,
    create_booking,
    create_group_class,
    get_placement,
    join_waitlist,
    list_conflict_codes,
    post_bookings,
)


def test_seat_takes_its_placement_and_title_from_its_class(barn):
    group_class = create_group_class(barn, start="15:30")

    seat = create_booking(
        barn.client, build_lesson(barn, groupClassId=group_class["id"], date=FRIDAY)
    )

    assert get_placement(seat) == get_placement(group_class)
    assert seat["groupClassTitle"] == "Beginner Jumping"


def test_ten_concurrent_requests_for_the_last_seat_store_one(barn):
    group_class = create_group_class(barn, riders=[barn.client], capacity=2)
    clients = [barn.add_client(f"Rider {index}") for index in range(10)]
    seats = [build_seat(group_class, client) for client in clients]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(post_bookings, clients, seats))

    refusals = [response.json() for response in responses if response.status_code != 201]
    assert [list_conflict_codes(refusal) for refusal in refusals] == [["class_full"]] * 9
    assert len(list_bookings(barn.owner)) == 2


def test_client_cannot_take_two_seats_in_one_class(barn):
    group_class = create_group_class(barn, riders=[barn.client])

    response = post_bookings(barn.client, build_seat(group_class, barn.client))

    assert list_conflict_codes(response.json()) == ["client_busy"]


def test_cancelled_class_has_no_seats(barn):
    group_class = create_group_class(barn)
    cancel_bookings(barn.owner, group_classes=[group_class])

    response = post_bookings(barn.client, build_seat(group_class, barn.client))

    assert list_conflict_codes(response.json()) == ["class_full"]


@pytest.mark.parametrize(
    ("role", "expected_status"), [("client", 403), ("trainer", 403), ("owner", 201)]
)
def test_permission_follows_the_trainer_of_the_class(barn, role, expected_status):
    group_class = create_group_class(barn, trainerProfileId=barn.add_trainer().id)
    seat = build_seat(group_class, barn.client, trainerProfileId=barn.trainer.id)

    assert post_bookings(getattr(barn, role), seat).status_code == expected_status


def test_pull_omits_the_ids_of_other_seated_or_waiting_clients(barn):
    leaving_rider, rider, waiting_client = [barn.add_client(name) for name in ("Ava", "Ivy", "Zoe")]
    revision = get_revision(barn)
    group_class = create_group_class(barn, riders=[leaving_rider, rider], capacity=2)
    join_waitlist(barn.client, group_class)
    join_waitlist(waiting_client, group_class)
    cancel_bookings(leaving_rider, *list_bookings(leaving_rider))

    response = barn.client.request("GET", "/sync", params={"since": revision})

    assert len(response.json()["bookings"]) == len(response.json()["busyBookings"]) == 1
    for private_text in (leaving_rider.id, rider.id, waiting_client.id, "Ava", "Ivy", "Zoe"):
        assert private_text not in response.text
