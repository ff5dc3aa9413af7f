import pytest

from tests.support.dates import TUESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.profile_client import build_mutation, generate_id
from tests.support.records import get_revision, list_bookings, list_notification_bodies
from tests.support.rows import store_closed_date, store_horse
from tests.support.scheduling import (
    build_group_class,
    build_seat,
    create_group_class,
    list_weekly_dates,
    push_group_classes,
)


def test_twelve_weeks_keep_their_hour_across_daylight_saving_and_skip_a_closed_date(barn):
    riders = [barn.add_client(f"Rider {index}") for index in range(5)]
    dates = list_weekly_dates(TUESDAY, 12)
    closed_date = "2027-02-16"
    store_closed_date(barn, closed_date)
    group_classes = [build_group_class(barn, date=day) for day in dates]
    seats = [build_seat(group_class, rider) for group_class in group_classes for rider in riders]

    push_group_classes(barn.trainer, group_classes, seats)

    expected_times = [(day, "16:00") for day in dates if day != closed_date]
    for rider in riders:
        booked_seats = [seat for seat in list_bookings(rider) if seat["state"] == "booked"]
        assert sorted((seat["date"], seat["start"]) for seat in booked_seats) == expected_times


def test_each_regular_rider_is_notified_once(barn):
    riders = [barn.client, barn.add_client()]
    group_classes = [build_group_class(barn, date=day) for day in list_weekly_dates(TUESDAY, 12)]
    seats = [build_seat(group_class, rider) for group_class in group_classes for rider in riders]

    push_group_classes(barn.trainer, group_classes, seats)

    expected_body = (
        "Sarah Cole signed you up for 12 Beginner Jumping classes every Tuesday at 4:00 PM, "
        "from Tue, Jan 12 through Tue, Mar 30."
    )
    assert [list_notification_bodies(rider) for rider in riders] == [[expected_body]] * 2


def test_conflicting_class_and_its_seats_are_stored_cancelled_with_the_cause(barn):
    store_closed_date(barn, TUESDAY)
    group_class = build_group_class(barn)

    result = push_group_classes(barn.trainer, [group_class], [build_seat(group_class, barn.client)])

    changes = barn.trainer.pull_changes()
    assert result["status"] == "conflict"
    assert [
        (record["state"], record["conflictCode"])
        for record in changes["groupClasses"] + changes["bookings"]
    ] == [("cancelled", "barn_closed")] * 2
    assert list_notification_bodies(barn.trainer) == [
        "We couldn’t book Beginner Jumping on Tue, Jan 12 at 4:00 PM. The barn is closed then."
    ]


def test_seat_beyond_the_capacity_conflicts_alone(barn):
    group_class = build_group_class(barn, capacity=1)
    seats = [build_seat(group_class, rider) for rider in (barn.client, barn.add_client())]

    result = push_group_classes(barn.trainer, [group_class], seats)

    assert result["conflicts"] == [{"bookingId": seats[1]["id"], "code": "class_full"}]


def test_two_seats_cannot_share_a_horse(barn):
    horse_id = store_horse(barn, barn.owner)
    group_class = build_group_class(barn)
    riders = [barn.client, barn.add_client()]
    seats = [build_seat(group_class, rider, horseId=horse_id) for rider in riders]

    result = push_group_classes(barn.trainer, [group_class], seats)

    assert result["conflicts"] == [{"bookingId": seats[1]["id"], "code": "horse_busy"}]


def test_replayed_class_and_seats_change_nothing(barn):
    group_class = build_group_class(barn)
    seats = [build_seat(group_class, barn.client)]
    push_group_classes(barn.trainer, [group_class], seats)
    revision = get_revision(barn)

    result = push_group_classes(barn.trainer, [group_class], seats)

    changes = barn.client.pull_changes(revision)
    assert result["status"] == "applied"
    assert changes["groupClasses"] + changes["bookings"] + changes["notifications"] == []


def test_id_of_another_barns_class_is_refused(api, barn):
    class_id = create_group_class(create_barn(api, "Oak Farm"))["id"]

    result = push_group_classes(barn.owner, [build_group_class(barn, id=class_id)])

    assert result["code"] == "id_in_use"


@pytest.mark.parametrize("field", ["trainerProfileId", "venueId", "categoryId"])
def test_unknown_reference_is_not_found(barn, field):
    group_class = build_group_class(barn, **{field: generate_id()})

    assert push_group_classes(barn.owner, [group_class])["code"] == "not_found"


def test_client_cannot_create_a_class(barn):
    assert push_group_classes(barn.client, [build_group_class(barn)])["code"] == "forbidden"


def test_trainer_cannot_create_a_class_for_another_trainer(barn):
    assert push_group_classes(barn.add_trainer(), [build_group_class(barn)])["code"] == "forbidden"


def test_seat_outside_the_new_classes_gets_a_422(barn):
    payload = {"groupClasses": [build_group_class(barn)], "seats": [build_lesson(barn)]}
    mutations = [build_mutation("createGroupClasses", payload)]

    assert barn.owner.request("POST", "/sync", json={"mutations": mutations}).status_code == 422
