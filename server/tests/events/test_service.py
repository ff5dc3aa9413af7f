import pytest

from tackboard.models import Barn
from tests.support.actors import resolve_actor
from tests.support.dates import FRIDAY, ONE_HOUR_AGO, START_INSTANT, YESTERDAY
from tests.support.factories import build_lesson
from tests.support.memberships import post_decision
from tests.support.payloads import build_event
from tests.support.records import (
    apply_mutation,
    create_horse,
    get_outcome,
    get_revision,
    list_notification_bodies,
    pull_values,
)
from tests.support.rows import update_row
from tests.support.scheduling import create_booking


def create_event(barn, **overrides):
    return apply_mutation(barn.owner, "saveBarnEvent", build_event(**overrides))


@pytest.mark.parametrize(
    ("audience", "viewer_name", "expected_count"),
    [
        ("everyone", "trainer", 1),
        ("everyone", "client", 1),
        ("everyone", "pending", 0),
        ("staff", "trainer", 1),
        ("staff", "client", 0),
    ],
)
def test_event_and_message_reach_only_the_audience(barn, audience, viewer_name, expected_count):
    viewer = resolve_actor(barn, viewer_name)

    create_event(barn, audience=audience, shouldNotify=True)

    changes = viewer.pull_changes()
    assert len(changes["barnEvents"]) == len(changes["notifications"]) == expected_count


def test_narrowing_the_audience_removes_the_event_from_a_client(barn):
    event = create_event(barn)
    revision = get_revision(barn)

    apply_mutation(barn.trainer, "saveBarnEvent", {"id": event["id"], "audience": "staff"})

    assert barn.client.pull_changes(revision)["removedIds"] == [event["id"]]


def test_event_stays_readable_in_an_expired_barn(barn):
    create_event(barn)

    update_row(barn, Barn, barn.id, trial_ends_at=START_INSTANT)

    assert pull_values(barn.client, "barnEvents", "title") == ["Farrier"]


def test_event_outside_opening_hours_blocks_no_booking(barn):
    lesson = build_lesson(barn)
    create_event(barn, startDate=lesson["date"], endDate=FRIDAY, start="00:00", end="24:00")

    assert create_booking(barn.client, lesson)["state"] == "booked"


@pytest.mark.parametrize("times", [{"start": "09:00"}, {"start": None, "end": "12:00"}])
def test_event_needs_both_times_or_neither(barn, times):
    result = barn.owner.push_mutation("saveBarnEvent", build_event(**times))

    assert get_outcome(result) == "validation_failed"


def test_client_receives_only_their_own_horses(barn):
    horse_ids = [create_horse(barn)["id"], create_horse(barn, ownerProfileId=barn.owner.id)["id"]]

    create_event(barn, horseIds=horse_ids)

    assert pull_values(barn.client, "barnEvents", "horseIds") == [horse_ids[:1]]
    assert pull_values(barn.trainer, "barnEvents", "horseIds") == [horse_ids]


def test_horse_in_an_event_follows_its_new_owner(barn):
    horse, buyer = create_horse(barn), barn.add_client()
    create_event(barn, horseIds=[horse["id"]])
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveHorse", {"id": horse["id"], "ownerProfileId": buyer.id})

    assert pull_values(buyer, "barnEvents", "horseIds", revision) == [[horse["id"]]]
    assert pull_values(barn.client, "barnEvents", "horseIds", revision) == [[]]


def test_horse_in_an_event_follows_a_linked_profile(barn):
    horse, new_client = create_horse(barn), barn.add_client()
    create_event(barn, horseIds=[horse["id"]])
    revision = get_revision(barn)

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert pull_values(new_client, "barnEvents", "horseIds", revision) == [[horse["id"]]]


def test_message_has_the_time_the_note_and_only_the_readers_horses(barn):
    horses = [create_horse(barn, name="Juniper"), create_horse(barn, ownerProfileId=barn.owner.id)]
    details = {"start": "09:00", "end": "12:00", "note": "Bring them in", "shouldNotify": True}

    create_event(barn, horseIds=[horse["id"] for horse in horses], **details)

    assert list_notification_bodies(barn.client) == [
        "Maple Stables added “Farrier” on Tue, Jan 12 from 9:00 AM to 12:00 PM. "
        "It includes Juniper. Bring them in."
    ]


@pytest.mark.parametrize(
    "fields", [{}, {"shouldNotify": True, "startDate": str(YESTERDAY), "endDate": str(YESTERDAY)}]
)
def test_no_message_is_sent_unasked_or_about_a_past_event(barn, fields):
    event = create_event(barn, **fields)

    apply_mutation(barn.owner, "deleteBarnEvent", {"barnEventId": event["id"]})

    assert list_notification_bodies(barn.client) == []


def test_deleting_an_announced_event_notifies_its_audience_once(barn):
    event = create_event(barn, endDate=FRIDAY, shouldNotify=True)
    revision = get_revision(barn)

    for actor in (barn.owner, barn.trainer):
        apply_mutation(actor, "deleteBarnEvent", {"barnEventId": event["id"]})

    assert list_notification_bodies(barn.client, revision) == [
        "Maple Stables cancelled “Farrier” on Tue, Jan 12 through Fri, Jan 15."
    ]


def test_replaced_horse_list_is_quoted_to_its_author(barn):
    event = apply_mutation(barn.owner, "saveBarnEvent", build_event(), updatedAt=ONE_HOUR_AGO)
    horse = create_horse(barn, name="Juniper")
    revision = get_revision(barn)
    apply_mutation(barn.trainer, "saveBarnEvent", {"id": event["id"], "horseIds": [horse["id"]]})

    edit = {"id": event["id"], "horseIds": []}
    apply_mutation(barn.owner, "saveBarnEvent", edit, baseRevision=revision)

    assert list_notification_bodies(barn.trainer) == [
        "Maple Stables changed “Farrier” before seeing your edit. "
        "You had set the horses to Juniper."
    ]


def test_superseded_edit_announces_no_change(barn):
    event = create_event(barn, shouldNotify=True)
    revision = get_revision(barn)
    edit = {"id": event["id"], "endDate": FRIDAY, "shouldNotify": True}

    barn.trainer.push_mutation("saveBarnEvent", edit, updatedAt=ONE_HOUR_AGO)

    assert list_notification_bodies(barn.client, revision) == []
