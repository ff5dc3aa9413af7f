from datetime import date

import pytest

from tackboard.models import HorseLimitOverride, HoursException, Profile, Venue, VenueBlock
from tests.support.dates import FRIDAY, MONDAY, START_INSTANT, TUESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.rows import store_closed_date, store_horse, store_row, update_row
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    list_conflict_codes,
)

TUESDAY_DATE = date.fromisoformat(TUESDAY)
SURROUNDING_DATES = {
    "start_date": date.fromisoformat(MONDAY),
    "end_date": date.fromisoformat(FRIDAY),
}


def request_conflict_codes(actor, booking):
    return list_conflict_codes(actor.push_mutation("createBookings", {"bookings": [booking]}))


@pytest.mark.parametrize(
    ("role", "day", "expected_codes"),
    [
        ("client", "2027-01-09", ["outside_booking_window"]),
        ("trainer", "2026-12-12", []),
        ("trainer", "2026-12-11", ["outside_booking_window"]),
        ("client", "2028-01-12", []),
        ("owner", "2028-01-13", ["outside_booking_window"]),
    ],
)
def test_booking_window_depends_on_the_role(barn, role, day, expected_codes):
    lesson = build_lesson(barn, date=day)

    assert request_conflict_codes(getattr(barn, role), lesson) == expected_codes


def test_booking_window_follows_the_barns_wall_clock(barn):
    lesson = build_lesson(barn, date=MONDAY, start="09:00", end="10:00")

    assert request_conflict_codes(barn.client, lesson) == []


def test_closed_date_gives_barn_closed(barn):
    store_closed_date(barn, TUESDAY)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["barn_closed"]


def test_deleted_closed_date_is_ignored(barn):
    store_row(barn, HoursException, ranges=[], is_deleted=True, **SURROUNDING_DATES)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == []


def test_another_barns_closed_date_is_ignored(api, barn):
    store_closed_date(create_barn(api, "Oak Farm"), TUESDAY)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == []


def test_lesson_outside_trainer_hours_gives_trainer_unavailable(barn):
    lesson = build_lesson(barn, start="17:00", end="18:00")

    assert request_conflict_codes(barn.client, lesson) == ["trainer_unavailable"]


def test_trainers_days_away_give_trainer_unavailable(barn):
    trainer_id = barn.trainer.id
    store_row(barn, HoursException, trainer_profile_id=trainer_id, ranges=[], **SURROUNDING_DATES)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["trainer_unavailable"]


@pytest.mark.parametrize(
    "columns", [{"state": "removed"}, {"trial_ends_at": START_INSTANT}, {"offers_lessons": False}]
)
def test_trainer_who_takes_no_lessons_gives_trainer_unavailable(barn, columns):
    update_row(barn, Profile, barn.trainer.id, **columns)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["trainer_unavailable"]


def test_blocked_venue_gives_venue_unavailable(barn):
    venue_id = barn.venue_id
    store_row(barn, VenueBlock, venue_id=venue_id, start="18:00", end="08:00", **SURROUNDING_DATES)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["venue_unavailable"]


def test_deleted_venue_gives_venue_unavailable(barn):
    update_row(barn, Venue, barn.venue_id, is_deleted=True)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["venue_unavailable"]


def test_off_site_lesson_occupies_the_trainer(barn):
    create_booking(barn.client, build_lesson(barn, venueId=None, offSiteText="County show"))

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["trainer_busy"]


def test_class_fills_a_venue_by_its_capacity(barn):
    trainer_id = barn.add_trainer().id
    create_group_class(barn, trainerProfileId=trainer_id, start="10:00", end="11:00", capacity=6)

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["venue_full"]


def test_lesson_with_another_trainer_gives_client_busy(barn):
    create_booking(barn.owner, build_lesson(barn, trainerProfileId=barn.add_trainer().id))

    assert request_conflict_codes(barn.client, build_lesson(barn)) == ["client_busy"]


@pytest.mark.parametrize(
    ("shared_field", "expected_code"),
    [
        ("trainerProfileId", "trainer_busy"),
        ("venueId", "venue_full"),
        ("clientProfileId", "client_busy"),
        ("horseId", "horse_busy"),
    ],
)
def test_lesson_conflicts_with_one_that_shares_a_single_field(barn, shared_field, expected_code):
    update_row(barn, Venue, barn.venue_id, capacity=1)
    lesson = build_lesson(barn, horseId=store_horse(barn, barn.owner))
    other_fields = {
        "trainerProfileId": barn.add_trainer().id,
        "clientProfileId": barn.add_client().id,
        "venueId": None,
    }
    other_fields[shared_field] = lesson[shared_field]
    create_booking(barn.owner, build_lesson(barn, **other_fields))

    assert request_conflict_codes(barn.owner, lesson) == [expected_code]


def test_deleted_horse_gives_horse_unavailable(barn):
    lesson = build_lesson(barn, horseId=store_horse(barn, barn.client, is_deleted=True))

    assert request_conflict_codes(barn.client, lesson) == ["horse_unavailable"]


def test_second_training_day_on_one_date_gives_horse_busy(barn):
    horse_id = store_horse(barn, barn.client)
    create_booking(barn.client, build_training_day(barn, horse_id))

    assert request_conflict_codes(barn.client, build_training_day(barn, horse_id)) == ["horse_busy"]


def test_override_of_zero_closes_a_training_day(barn):
    trainer_id = barn.trainer.id
    store_row(barn, HorseLimitOverride, trainer_profile_id=trainer_id, date=TUESDAY_DATE, limit=0)
    training_day = build_training_day(barn, store_horse(barn, barn.client))

    assert request_conflict_codes(barn.client, training_day) == ["training_limit_reached"]


def test_cancelled_booking_frees_its_trainer_and_venue_capacity(barn):
    update_row(barn, Venue, barn.venue_id, capacity=1)
    cancel_bookings(barn.client, create_booking(barn.client, build_lesson(barn)))

    assert request_conflict_codes(barn.client, build_lesson(barn)) == []


def test_cancelled_class_frees_its_trainer_and_venue_capacity(barn):
    group_class = create_group_class(barn, start="10:00", end="11:00", capacity=6)
    cancel_bookings(barn.owner, group_classes=[group_class])

    assert request_conflict_codes(barn.client, build_lesson(barn)) == []
