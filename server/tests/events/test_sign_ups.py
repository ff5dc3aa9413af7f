import pytest

from tests.support.actors import resolve_actor
from tests.support.dates import FRIDAY, ONE_HOUR_AGO
from tests.support.memberships import post_decision
from tests.support.payloads import build_event
from tests.support.records import (
    apply_mutation,
    get_outcome,
    get_revision,
    list_notification_bodies,
    pull_values,
)


def push_sign_up(member, event, *, is_going=True, **overrides):
    payload = {"barnEventId": event["id"], "profileId": member.id, "isGoing": is_going}
    return member.push_mutation("saveEventSignUp", payload, **overrides)


@pytest.fixture
def event(barn):
    """An event for which `barn.client` has signed up."""
    event = apply_mutation(barn.owner, "saveBarnEvent", build_event(title="Show", hasSignUp=True))
    assert get_outcome(push_sign_up(barn.client, event, updatedAt=ONE_HOUR_AGO)) == "applied"
    return event


@pytest.mark.usefixtures("event")
@pytest.mark.parametrize(
    ("viewer_name", "expected_count"),
    [("owner", 1), ("other_trainer", 1), ("client", 1), ("other_client", 0)],
)
def test_sign_up_reaches_only_staff_and_its_member(barn, viewer_name, expected_count):
    assert len(resolve_actor(barn, viewer_name).pull_changes()["eventSignUps"]) == expected_count


def test_second_answer_replaces_the_first(barn, event):
    push_sign_up(barn.client, event, is_going=False)

    assert pull_values(barn.owner, "eventSignUps", "isGoing") == [False]


@pytest.mark.parametrize(
    ("edit", "expected_code"),
    [({"hasSignUp": False}, "invalid_state"), ({"audience": "staff"}, "forbidden")],
)
def test_sign_up_needs_an_event_that_is_open_to_the_member(barn, event, edit, expected_code):
    apply_mutation(barn.owner, "saveBarnEvent", event | edit)

    assert get_outcome(push_sign_up(barn.add_client(), event)) == expected_code


def test_only_attendees_are_notified_of_an_unannounced_new_date(barn, event):
    apply_mutation(barn.owner, "saveBarnEvent", event | {"startDate": FRIDAY, "endDate": FRIDAY})

    assert list_notification_bodies(barn.client) == ["Maple Stables changed “Show” on Fri, Jan 15."]
    assert list_notification_bodies(barn.trainer) == []


def test_deleting_an_event_notifies_its_attendees(barn, event):
    apply_mutation(barn.owner, "deleteBarnEvent", {"barnEventId": event["id"]})

    assert pull_values(barn.client, "notifications", "type") == ["eventCancelled"]


def test_deleting_an_event_deletes_its_sign_ups(barn, event):
    [sign_up_id] = pull_values(barn.client, "eventSignUps", "id")
    revision = get_revision(barn)

    apply_mutation(barn.owner, "deleteBarnEvent", {"barnEventId": event["id"]})

    assert sign_up_id in barn.client.pull_changes(revision)["removedIds"]


def test_snapshot_omits_an_old_event_and_its_sign_ups(barn, event):
    dates = {"startDate": "2026-06-01", "endDate": "2026-06-01"}
    apply_mutation(barn.owner, "saveBarnEvent", event | dates)

    changes = barn.owner.pull_changes()

    assert changes["barnEvents"] == changes["eventSignUps"] == []


@pytest.mark.parametrize(
    "edit", [{"audience": "staff"}, {"startDate": "2026-06-01", "endDate": "2026-06-01"}]
)
def test_sign_up_returns_with_an_event_that_a_snapshot_omitted(barn, event, edit):
    apply_mutation(barn.owner, "saveBarnEvent", event | edit)
    revision = get_revision(barn)

    apply_mutation(barn.owner, "saveBarnEvent", event)

    assert pull_values(barn.client, "eventSignUps", "isGoing", revision) == [True]


@pytest.mark.usefixtures("event")
def test_removal_deletes_the_members_sign_ups(barn):
    post_decision(barn.owner, "remove", barn.client)

    assert barn.owner.pull_changes()["eventSignUps"] == []


def test_linking_keeps_the_later_of_two_answers(barn, event):
    new_client = barn.add_client()
    push_sign_up(new_client, event, updatedAt=ONE_HOUR_AGO)
    push_sign_up(barn.client, event, is_going=False)

    post_decision(barn.owner, "link", new_client, linkedFromProfileId=barn.client.id)

    assert pull_values(new_client, "eventSignUps", "isGoing") == [False]
