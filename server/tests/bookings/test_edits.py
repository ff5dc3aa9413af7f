from datetime import timedelta

import pytest

from tests.support.dates import ONE_HOUR_AGO, TUESDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.records import get_booking, list_bookings
from tests.support.rows import store_closed_date, store_horse, store_rest_day
from tests.support.scheduling import (
    build_training_day,
    cancel_bookings,
    create_booking,
    list_conflict_codes,
)


def assign_horse(actor, horse_id, *bookings):
    payload = {"bookingIds": [booking["id"] for booking in bookings], "horseId": horse_id}
    return actor.push_mutation("assignBookingHorse", payload)


def update_note(actor, booking, note):
    return actor.push_mutation("updateBookingNote", {"bookingId": booking["id"], "note": note})


def mark_no_show(actor, booking):
    payload = {"bookingId": booking["id"], "attendance": "noShow"}
    return actor.push_mutation("setAttendance", payload)


@pytest.mark.parametrize("role", ["client", "trainer", "owner"])
def test_participant_edits_the_note_without_a_rule_check(barn, lesson, role):
    store_closed_date(barn, TUESDAY)

    update_note(getattr(barn, role), lesson, "Bring spurs")

    assert get_booking(barn.client, lesson)["note"] == "Bring spurs"


def test_other_member_cannot_edit_the_note(other_member, lesson):
    assert update_note(other_member, lesson, "Bring spurs")["code"] == "forbidden"


@pytest.mark.parametrize(
    ("role", "expected_attendance"), [("trainer", "noShow"), ("owner", "noShow"), ("client", None)]
)
def test_only_staff_mark_a_no_show(barn, lesson, role, expected_attendance):
    mark_no_show(getattr(barn, role), lesson)

    assert get_booking(barn.owner, lesson)["attendance"] == expected_attendance


def test_other_member_cannot_mark_a_no_show(other_member, lesson):
    assert mark_no_show(other_member, lesson)["code"] == "forbidden"


def test_attendance_of_a_cancelled_lesson_is_rejected(barn, lesson):
    cancel_bookings(barn.client, lesson)

    assert mark_no_show(barn.trainer, lesson)["code"] == "booking_cancelled"


@pytest.mark.parametrize(
    ("mutation_type", "build_payload"),
    [
        ("updateBookingNote", lambda booking_id: {"bookingId": booking_id, "note": "Old"}),
        ("setAttendance", lambda booking_id: {"bookingId": booking_id, "attendance": "present"}),
        ("assignBookingHorse", lambda booking_id: {"bookingIds": [booking_id], "horseId": None}),
    ],
)
def test_edit_made_before_the_latest_change_is_superseded(
    barn, lesson, mutation_type, build_payload
):
    payload = build_payload(lesson["id"])

    result = barn.trainer.push_mutation(mutation_type, payload, updatedAt=ONE_HOUR_AGO)

    assert result["status"] == "superseded"


def test_assigning_a_horse_checks_only_the_horse_rules(barn, lesson):
    horse_id = store_horse(barn, barn.owner)
    store_closed_date(barn, TUESDAY)

    assign_horse(barn.trainer, horse_id, lesson)

    assert list_bookings(barn.client) == [lesson | {"horseId": horse_id, "horseName": "Biscuit"}]


def test_assigning_null_removes_the_horse(barn):
    lesson = create_booking(barn.trainer, build_lesson(barn, horseId=store_horse(barn, barn.owner)))

    assign_horse(barn.trainer, None, lesson)

    assert list_bookings(barn.client) == [lesson | {"horseId": None, "horseName": None}]


def test_lesson_horse_cannot_be_in_two_lessons_at_once(barn, lesson):
    horse_id = store_horse(barn, barn.owner)
    participants = {
        "trainerProfileId": barn.add_trainer().id,
        "clientProfileId": barn.add_client().id,
    }
    create_booking(barn.owner, build_lesson(barn, horseId=horse_id, **participants))

    assert list_conflict_codes(assign_horse(barn.trainer, horse_id, lesson)) == ["horse_busy"]


def test_exceeding_a_horses_daily_maximum_rejects_the_whole_assignment(barn, lesson):
    horse_id = store_horse(barn, barn.owner, max_lessons_per_day=1)
    later_lesson = create_booking(barn.client, build_lesson(barn, start="14:00", end="15:00"))

    result = assign_horse(barn.trainer, horse_id, lesson, later_lesson)

    assert result["conflicts"] == [
        {"bookingId": later_lesson["id"], "code": "horse_lesson_limit_reached"}
    ]
    assert [booking["horseId"] for booking in list_bookings(barn.trainer)] == [None, None]


def test_resting_horse_cannot_be_assigned(barn, lesson):
    horse_id = store_horse(barn, barn.owner)
    store_rest_day(barn, horse_id, TUESDAY)

    result = assign_horse(barn.trainer, horse_id, lesson)

    assert list_conflict_codes(result) == ["horse_unavailable"]


@pytest.mark.parametrize(
    ("owner_role", "expected_code"), [("client", None), ("owner", "forbidden")]
)
def test_client_assigns_only_their_own_horse(barn, lesson, owner_role, expected_code):
    horse_id = store_horse(barn, getattr(barn, owner_role))

    assert assign_horse(barn.client, horse_id, lesson)["code"] == expected_code


def test_client_cannot_change_the_horse_after_the_start(barn, clock, lesson):
    horse_id = store_horse(barn, barn.client)
    clock.shift(timedelta(hours=26))

    assert assign_horse(barn.client, horse_id, lesson)["code"] == "booking_started"


def test_other_member_cannot_assign_a_horse(other_member, lesson):
    assert assign_horse(other_member, None, lesson)["code"] == "forbidden"


def test_another_barns_horse_is_not_found(api, barn, lesson):
    other_barn = create_barn(api, "Oak Farm")
    horse_id = store_horse(other_barn, other_barn.owner)

    assert assign_horse(barn.owner, horse_id, lesson)["code"] == "not_found"


def test_horse_of_a_training_day_cannot_be_changed(barn):
    horse_id = store_horse(barn, barn.client)
    training_day = create_booking(barn.client, build_training_day(barn, horse_id))

    assert assign_horse(barn.owner, None, training_day)["code"] == "invalid_state"
