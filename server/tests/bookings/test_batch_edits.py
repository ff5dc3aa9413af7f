"""An edit of several bookings or classes, one of which was cancelled before it arrived."""

import pytest

from tests.support.dates import FRIDAY, TUESDAY
from tests.support.factories import build_lesson
from tests.support.records import apply_mutation, get_booking
from tests.support.rows import store_horse
from tests.support.scheduling import cancel_bookings, create_booking, create_group_class


@pytest.fixture
def lessons(barn):
    """Return a cancelled lesson and a booked one."""
    records = [
        create_booking(barn.trainer, build_lesson(barn, date=day)) for day in (TUESDAY, FRIDAY)
    ]
    cancel_bookings(barn.client, records[0])
    return records


def test_move_skips_a_cancelled_lesson(barn, lessons):
    moves = [{"bookingId": lesson["id"], "start": "14:00", "end": "15:00"} for lesson in lessons]

    apply_mutation(barn.trainer, "moveBookings", {"moves": moves})

    assert [get_booking(barn.trainer, lesson)["start"] for lesson in lessons] == ["10:00", "14:00"]


def test_horse_assignment_skips_a_cancelled_lesson(barn, lessons):
    horse_id = store_horse(barn, barn.client)
    payload = {"bookingIds": [lesson["id"] for lesson in lessons], "horseId": horse_id}

    apply_mutation(barn.trainer, "assignBookingHorse", payload)

    assert [get_booking(barn.trainer, lesson)["horseId"] for lesson in lessons] == [None, horse_id]


def test_class_edit_skips_a_cancelled_class(barn):
    group_classes = [create_group_class(barn, date=day, title="Flat") for day in (TUESDAY, FRIDAY)]
    cancel_bookings(barn.owner, group_classes=group_classes[:1])
    edits = [{"id": group_class["id"], "title": "Poles"} for group_class in group_classes]

    apply_mutation(barn.trainer, "updateGroupClasses", {"groupClasses": edits})

    records = barn.trainer.pull_changes()["groupClasses"]
    titles_by_date = {record["date"]: record["title"] for record in records}
    assert titles_by_date == {TUESDAY: "Flat", FRIDAY: "Poles"}
