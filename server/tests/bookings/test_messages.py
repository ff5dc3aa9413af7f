from typing import get_args

import pytest

from tackboard.bookings.messages import CONFLICT_EXPLANATIONS
from tackboard.core.conflicts import ConflictCode
from tackboard.models import Profile, Venue
from tests.support.dates import FRIDAY, TUESDAY, WEDNESDAY
from tests.support.factories import build_lesson
from tests.support.records import get_revision, list_bookings, list_notification_bodies
from tests.support.rows import store_horse, store_row, update_row
from tests.support.scheduling import (
    build_seat,
    build_training_day,
    cancel_bookings,
    create_booking,
    create_group_class,
    list_weekly_dates,
    move_booking,
    post_bookings,
)


def test_clients_booking_notifies_only_the_trainer(barn, lesson):
    [notification] = barn.trainer.pull_changes()["notifications"]

    assert notification == notification | {
        "type": "bookingCreated",
        "title": "Lesson booked",
        "body": "Emma Ward booked a lesson on Tue, Jan 12 at 10:00 AM.",
        "subjectType": "booking",
        "subjectId": lesson["id"],
    }
    assert list_notification_bodies(barn.client) == list_notification_bodies(barn.owner) == []


@pytest.mark.parametrize(
    ("role", "expected_body"),
    [
        ("client", "Maple Stables booked a lesson with Sarah Cole on Tue, Jan 12 at 12:30 PM."),
        ("trainer", "Maple Stables booked a lesson for Emma Ward on Tue, Jan 12 at 12:30 PM."),
    ],
)
def test_barns_booking_names_the_other_participant(barn, role, expected_body):
    create_booking(barn.owner, build_lesson(barn, start="12:30", end="13:30"))

    assert list_notification_bodies(getattr(barn, role)) == [expected_body]


def test_training_days_name_the_horse_and_the_dates_in_order(barn):
    horse_id = store_horse(barn, barn.client)
    days = [build_training_day(barn, horse_id, date=day) for day in (FRIDAY, WEDNESDAY)]

    post_bookings(barn.client, *days)

    assert list_notification_bodies(barn.trainer) == [
        "Emma Ward booked 2 training days for Biscuit on Wed, Jan 13 and Fri, Jan 15."
    ]


def test_seat_names_its_class(barn):
    group_class = create_group_class(barn)
    revision = get_revision(barn)

    create_booking(barn.client, build_seat(group_class, barn.client))

    assert list_notification_bodies(barn.trainer, revision) == [
        "Emma Ward booked a spot in Beginner Jumping on Tue, Jan 12 at 4:00 PM."
    ]


def test_conflict_after_sync_notifies_only_the_creator(barn):
    create_booking(barn.trainer, build_lesson(barn, clientProfileId=barn.add_client().id))

    barn.client.push_mutation("createBookings", {"bookings": [build_lesson(barn)]})

    [notification] = barn.client.pull_changes()["notifications"]
    assert (notification["type"], notification["title"]) == ("bookingConflict", "Lesson not booked")
    assert notification["body"] == (
        "We couldn’t book a lesson with Sarah Cole on Tue, Jan 12 at 10:00 AM. "
        "That time was already taken."
    )
    assert list_notification_bodies(barn.trainer) == []


def test_every_conflict_code_has_an_explanation():
    assert set(CONFLICT_EXPLANATIONS) == set(get_args(ConflictCode))


@pytest.mark.parametrize(
    ("changes", "expected_verb", "expected_outcome"),
    [
        ({"date": FRIDAY, "end": "12:00"}, "moved", "on Fri, Jan 15 from 10:00 AM to 12:00 PM"),
        ({"venueId": None, "offSiteText": "Pine Trail"}, "changed", "at Pine Trail"),
        ({"venueId": None}, "changed", "without a venue"),
    ],
)
def test_move_message_names_the_changed_fields(
    barn, lesson, changes, expected_verb, expected_outcome
):
    move_booking(barn.trainer, lesson, **changes)

    assert list_notification_bodies(barn.client) == [
        f"Sarah Cole {expected_verb} a lesson on Tue, Jan 12 at 10:00 AM. "
        f"It’s now {expected_outcome}."
    ]


def test_venue_change_names_the_new_venue(barn, lesson):
    venue_id = store_row(barn, Venue, name="Outdoor ring", capacity=2)

    move_booking(barn.trainer, lesson, venueId=venue_id)

    [body] = list_notification_bodies(barn.client)
    assert body.endswith("It’s now at Outdoor ring.")


def test_move_that_changes_nothing_notifies_nobody(barn, lesson):
    move_booking(barn.trainer, lesson)

    assert list_notification_bodies(barn.client) == []


def test_trainer_change_notifies_the_client_and_both_trainers(barn, lesson):
    new_trainer = barn.add_trainer()
    revision = get_revision(barn)

    move_booking(barn.owner, lesson, trainerProfileId=new_trainer.id)

    assert [
        body.split(". ")[-1]
        for recipient in (barn.client, barn.trainer, new_trainer)
        for body in list_notification_bodies(recipient, revision)
    ] == ["It’s now with Tom Reyes.", "It’s now with Tom Reyes.", "It’s now with you."]


@pytest.mark.parametrize("reason", ["arena frozen", "arena frozen."])
def test_cancelling_twelve_weeks_is_one_message(barn, reason):
    lessons = [
        build_lesson(barn, date=day, start="16:00", end="17:00")
        for day in list_weekly_dates(TUESDAY, 12)
    ]
    post_bookings(barn.client, *lessons)

    cancel_bookings(barn.trainer, *lessons, reason=reason)

    [notification] = barn.client.pull_changes()["notifications"]
    assert notification["title"] == "Lessons cancelled"
    assert notification["body"] == (
        "Sarah Cole cancelled 12 lessons every Tuesday at 4:00 PM, "
        "from Tue, Jan 12 through Tue, Mar 30. Reason: arena frozen."
    )


def test_bulk_cancellation_notifies_each_client_only_of_their_own_bookings(barn, lesson):
    other_client = barn.add_client()
    group_class = create_group_class(barn, riders=[barn.client, other_client])
    [listed_seat] = list_bookings(other_client)
    revision = get_revision(barn)

    cancel_bookings(barn.trainer, lesson, listed_seat, group_classes=[group_class])

    assert list_notification_bodies(barn.client, revision) == [
        "Sarah Cole cancelled 2 sessions on Tue, Jan 12 at 10:00 AM and Tue, Jan 12 at 4:00 PM."
    ]
    assert list_notification_bodies(other_client, revision) == [
        "Sarah Cole cancelled Beginner Jumping on Tue, Jan 12 at 4:00 PM."
    ]


def test_removed_member_is_not_notified(barn, lesson):
    update_row(barn, Profile, barn.client.id, state="removed")

    cancel_bookings(barn.owner, lesson)

    assert list_notification_bodies(barn.client) == []
