from tests.support.dates import TUESDAY
from tests.support.factories import build_lesson
from tests.support.profile_client import generate_id
from tests.support.rows import store_horse
from tests.support.scheduling import (
    build_group_class,
    build_seat,
    create_booking,
    push_group_classes,
)
from tests.support.series import TRAINING_FIELDS, create_series, list_series


def push_class_with_shared_series_id(barn, riders, series_id, day):
    fields = {"seriesId": series_id, "repeatWeeks": 1}
    group_class = build_group_class(barn, date=day, **fields)
    seats = [build_seat(group_class, rider, **fields) for rider in riders]
    push_group_classes(barn.owner, [group_class], seats)


def test_class_and_riders_with_one_series_id_get_a_series_each(barn):
    riders = [barn.client, barn.add_client()]
    series_id = generate_id()

    push_class_with_shared_series_id(barn, riders, series_id, TUESDAY)

    assert {(row["clientProfileId"], row["classSeriesId"]) for row in list_series(barn.owner)} == {
        (None, None),
        *((rider.id, series_id) for rider in riders),
    }


def test_shared_series_id_extends_the_same_series_in_a_later_request(barn):
    riders = [barn.client, barn.add_client()]
    series_id = generate_id()
    push_class_with_shared_series_id(barn, riders, series_id, TUESDAY)

    push_class_with_shared_series_id(barn, riders, series_id, "2027-01-19")

    assert [row["nextDates"] for row in list_series(barn.owner)] == [["2027-01-26"]] * 3


def test_horses_in_training_with_one_series_id_get_a_series_each(barn):
    horse_ids = {store_horse(barn, barn.client), store_horse(barn, barn.client)}
    series_id = generate_id()

    for horse_id in horse_ids:
        create_series(barn, seriesId=series_id, horseId=horse_id, **TRAINING_FIELDS)

    assert {row["horseId"] for row in list_series(barn.client)} == horse_ids


def test_series_id_may_be_the_id_of_its_first_booking(barn):
    booking_id = generate_id()

    lesson = create_booking(barn.client, build_lesson(barn, id=booking_id, seriesId=booking_id))

    assert [row["id"] for row in list_series(barn.client)] == [lesson["seriesId"]]


def test_series_id_of_another_client_leaves_that_series_unchanged(barn):
    [lesson, *_] = create_series(barn)
    expected_series = list_series(barn.client)
    other_client = barn.add_client()
    fields = {"clientProfileId": other_client.id, "seriesId": lesson["seriesId"]}

    create_series(barn, ["2027-02-02"], actor=other_client, **fields)

    assert list_series(barn.client) == expected_series
