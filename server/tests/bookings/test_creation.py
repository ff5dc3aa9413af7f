from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from tests.support.dates import FRIDAY, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.profile_client import generate_id
from tests.support.records import get_revision, list_bookings, list_notification_bodies
from tests.support.responses import list_invalid_fields
from tests.support.rows import store_closed_date, store_horse
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    get_placement,
    move_booking,
    post_bookings,
)


def test_post_bookings_returns_the_stored_record_and_its_revision(barn):
    lesson = build_lesson(barn, note="Working on canter", seriesId=generate_id(), repeatWeeks=2)

    response = post_bookings(barn.client, lesson)

    [record] = list_bookings(barn.trainer)
    assert response.status_code == 201
    assert response.json() == {"revision": get_revision(barn), "bookings": [record]}
    assert record == record | lesson | {"state": "booked", "createdBy": barn.client.id}


def test_booking_includes_the_name_of_a_horse_that_the_client_cannot_see(barn):
    create_booking(barn.trainer, build_lesson(barn, horseId=store_horse(barn, barn.owner)))

    changes = barn.client.pull_changes()

    assert changes["horses"] == []
    assert changes["bookings"][0]["horseName"] == "Biscuit"


def test_training_day_of_a_lesson_horse_has_the_barn_profile_as_client(barn):
    training_day = build_training_day(barn, store_horse(barn, barn.owner))

    assert create_booking(barn.trainer, training_day)["clientProfileId"] == barn.owner.id


def test_post_bookings_names_the_full_day_and_stores_nothing(barn):
    horse_id = store_horse(barn, barn.client)
    for _ in range(4):
        lesson_horse_id = store_horse(barn, barn.owner)
        create_booking(barn.owner, build_training_day(barn, lesson_horse_id, date=FRIDAY))
    days = [build_training_day(barn, horse_id, date=day) for day in (TUESDAY, WEDNESDAY, FRIDAY)]

    response = post_bookings(barn.client, *days)

    assert response.status_code == 409
    assert response.json()["conflicts"] == [
        {"bookingId": days[2]["id"], "code": "training_limit_reached"}
    ]
    assert list_bookings(barn.client) == []


def test_later_of_two_overlapping_bookings_in_one_request_conflicts(barn):
    later_lesson = build_lesson(barn, start="10:30", end="11:30")

    response = post_bookings(barn.client, build_lesson(barn), later_lesson)

    assert response.json()["conflicts"] == [
        {"bookingId": later_lesson["id"], "code": "trainer_busy"}
    ]


def test_20_simultaneous_requests_for_one_slot_store_one_lesson(barn):
    clients = [barn.add_client(f"Rider {index}") for index in range(20)]
    lessons = [build_lesson(barn, clientProfileId=client.id) for client in clients]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(post_bookings, clients, lessons))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert [booking["state"] for booking in list_bookings(barn.owner)] == ["booked"]


def test_another_client_receives_only_a_busy_record(barn):
    lesson = build_lesson(barn, note="Private", horseId=store_horse(barn, barn.client))
    create_booking(barn.client, lesson)

    changes = barn.add_client().pull_changes()

    assert changes["bookings"] == []
    assert changes["busyBookings"] == [
        {
            "id": lesson["id"],
            "kind": "lesson",
            "trainerProfileId": barn.trainer.id,
            "venueId": barn.venue_id,
            "groupClassId": None,
            "date": TUESDAY,
            "start": "10:00",
            "end": "11:00",
        }
    ]


def test_queued_booking_that_conflicts_is_stored_cancelled_and_the_others_booked(barn):
    create_booking(barn.trainer, build_lesson(barn, clientProfileId=barn.add_client().id))
    taken_lesson, free_lesson = build_lesson(barn), build_lesson(barn, date=WEDNESDAY)

    result = barn.client.push_mutation("createBookings", {"bookings": [taken_lesson, free_lesson]})

    assert result["status"] == "conflict"
    assert result["conflicts"] == [{"bookingId": taken_lesson["id"], "code": "trainer_busy"}]
    assert {
        record["id"]: (record["state"], record["conflictCode"])
        for record in list_bookings(barn.client)
    } == {taken_lesson["id"]: ("cancelled", "trainer_busy"), free_lesson["id"]: ("booked", None)}


def test_booking_queued_after_a_lost_response_is_stored_and_notified_once(barn):
    lesson = build_lesson(barn)
    record = create_booking(barn.client, lesson)

    result = barn.client.push_mutation("createBookings", {"bookings": [lesson]})

    assert result["status"] == "applied"
    assert list_bookings(barn.client) == [record]
    assert len(list_notification_bodies(barn.trainer)) == 1


def test_replay_succeeds_although_the_rules_would_now_refuse_it(barn):
    lesson = build_lesson(barn)
    record = create_booking(barn.client, lesson)
    store_closed_date(barn, TUESDAY)

    assert create_booking(barn.client, lesson | {"note": "Changed"}) == record


def test_replay_does_not_restore_a_cancelled_booking(barn):
    lesson = build_lesson(barn)
    cancel_bookings(barn.trainer, create_booking(barn.client, lesson))

    assert create_booking(barn.client, lesson)["state"] == "cancelled"


def test_replay_omits_a_booking_that_its_creator_may_no_longer_see(barn):
    lesson = build_lesson(barn)
    create_booking(barn.trainer, lesson)
    move_booking(barn.owner, lesson, trainerProfileId=barn.add_trainer().id)

    assert post_bookings(barn.trainer, lesson).json()["bookings"] == []


def test_id_of_another_members_booking_is_refused(barn):
    record = create_booking(barn.client, build_lesson(barn))
    other_client = barn.add_client()
    lesson = build_lesson(barn, id=record["id"], clientProfileId=other_client.id)

    assert post_bookings(other_client, lesson).json()["code"] == "id_in_use"
    assert list_bookings(barn.owner) == [record]


def test_id_of_another_barns_booking_is_refused(api, barn):
    record = create_booking(barn.client, build_lesson(barn))
    other_barn = create_barn(api, "Oak Farm")

    response = post_bookings(other_barn.owner, build_lesson(other_barn, id=record["id"]))

    assert response.json()["code"] == "id_in_use"
    assert list_bookings(barn.owner) == [record]


def test_id_of_a_class_is_refused(barn):
    group_class = create_group_class(barn)
    lesson = build_lesson(barn, id=group_class["id"], **get_placement(group_class))

    assert post_bookings(barn.owner, lesson).json()["code"] == "id_in_use"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"start": None, "end": None}, "start"),
        ({"end": None}, "end"),
        ({"end": "10:00"}, "end"),
        ({"end": "09:00"}, "end"),
        ({"start": "9:00"}, "start"),
        ({"date": "9999-01-01"}, "date"),
        ({"note": "x" * 301}, "note"),
    ],
)
def test_malformed_lesson_gets_a_field_error(barn, overrides, expected_field):
    response = post_bookings(barn.client, build_lesson(barn, **overrides))

    assert list_invalid_fields(response) == [f"bookings.0.{expected_field}"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"horseId": None}, "horseId"),
        ({"start": "10:00", "end": "11:00"}, "start"),
        ({"end": "11:00"}, "end"),
        ({"groupClassId": str(UUID(int=1))}, "groupClassId"),
    ],
)
def test_malformed_training_day_gets_a_field_error(barn, overrides, expected_field):
    response = post_bookings(barn.client, build_training_day(barn, generate_id(), **overrides))

    assert list_invalid_fields(response) == [f"bookings.0.{expected_field}"]


def test_training_day_that_omits_horse_id_gets_a_field_error(barn):
    response = post_bookings(barn.client, build_lesson(barn, kind="training", start=None, end=None))

    assert list_invalid_fields(response) == ["bookings.0.horseId"]


def test_repeated_id_in_one_request_gets_a_field_error(barn):
    lesson = build_lesson(barn)

    response = post_bookings(barn.client, lesson, lesson | {"date": WEDNESDAY})

    assert list_invalid_fields(response) == ["bookings"]
