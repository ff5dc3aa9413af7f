"""The notification to someone whose value a mutation replaced after its `baseRevision`."""

from datetime import date, timedelta

import pytest

from tests.support.dates import FRIDAY, TUESDAY, WEDNESDAY
from tests.support.delegates import add_delegate
from tests.support.payloads import build_rest_period
from tests.support.records import apply_mutation, create_horse, get_revision
from tests.support.rows import store_lesson


@pytest.fixture
def horse(barn):
    return {"id": create_horse(barn, ownerProfileId=barn.owner.id)["id"]}


def list_messages(profile):
    notifications = profile.pull_changes()["notifications"]
    return [message for message in notifications if message["type"] == "editReplaced"]


def get_body(profile):
    [message] = list_messages(profile)
    return " ".join(message["body"].split())


def replace_unseen_edit(barn, mutation_type, trainer_payload, owner_payload):
    base_revision = get_revision(barn)
    apply_mutation(barn.trainer, mutation_type, trainer_payload)
    apply_mutation(barn.owner, mutation_type, owner_payload, baseRevision=base_revision)


def test_author_of_a_replaced_value_gets_it_quoted(barn, horse):
    replace_unseen_edit(
        barn, "saveHorse", horse | {"notes": "Allergic to penicillin"}, horse | {"notes": "Shy"}
    )

    assert get_body(barn.trainer) == (
        "Maple Stables changed Biscuit before seeing your edit. "
        "You had set the notes to “Allergic to penicillin”."
    )


def test_message_opens_the_edited_horse(barn, horse):
    replace_unseen_edit(barn, "saveHorse", horse | {"name": "A"}, horse | {"name": "B"})

    [message] = list_messages(barn.trainer)
    assert (message["subjectType"], message["subjectId"]) == ("horse", horse["id"])


@pytest.mark.parametrize("owner_edit", [{"name": "Cookie"}, {"notes": "Shy"}])
def test_edit_that_leaves_the_value_sends_no_message(barn, horse, owner_edit):
    replace_unseen_edit(barn, "saveHorse", horse | {"notes": "Shy"}, horse | owner_edit)

    assert list_messages(barn.trainer) == []


def test_replacing_a_value_that_was_seen_sends_no_message(barn, horse):
    apply_mutation(barn.trainer, "saveHorse", horse | {"notes": "Shy"})

    apply_mutation(barn.owner, "saveHorse", horse | {"notes": ""}, baseRevision=get_revision(barn))

    assert list_messages(barn.trainer) == []


def test_mutation_without_a_base_revision_sends_no_message(barn, horse):
    apply_mutation(barn.trainer, "saveHorse", horse | {"notes": "Shy"})

    apply_mutation(barn.owner, "saveHorse", horse | {"notes": ""})

    assert list_messages(barn.trainer) == []


def test_replacing_an_own_value_sends_no_message(barn, horse):
    base_revision = get_revision(barn)

    for notes in ("Shy", "Bold"):
        apply_mutation(
            barn.trainer, "saveHorse", horse | {"notes": notes}, baseRevision=base_revision
        )

    assert list_messages(barn.trainer) == []


def test_value_that_a_delegate_replaces_is_quoted_to_the_shared_profile(barn, horse):
    delegate = add_delegate(barn.owner)
    base_revision = get_revision(barn)
    apply_mutation(barn.owner, "saveHorse", horse | {"notes": "Bucks!"})

    apply_mutation(delegate, "saveHorse", horse | {"notes": "Shy"}, baseRevision=base_revision)

    assert get_body(barn.owner) == (
        "Two phones with this profile changed Biscuit. The first had set the notes to “Bucks!”"
    )


def test_removed_author_gets_no_message(barn, horse):
    base_revision = get_revision(barn)
    apply_mutation(barn.trainer, "saveHorse", horse | {"notes": "Shy"})
    barn.owner.request("POST", f"/memberships/{barn.trainer.id}/remove", json={}).raise_for_status()

    apply_mutation(barn.owner, "saveHorse", horse | {"notes": ""}, baseRevision=base_revision)

    assert list_messages(barn.trainer) == []


def test_linked_author_gets_the_message_on_their_new_profile(barn, horse):
    new_trainer = barn.add_trainer()
    base_revision = get_revision(barn)
    apply_mutation(barn.trainer, "saveHorse", horse | {"notes": "Shy"})
    link = {"linkedFromProfileId": barn.trainer.id}
    barn.owner.request("POST", f"/memberships/{new_trainer.id}/link", json=link).raise_for_status()

    apply_mutation(barn.owner, "saveHorse", horse | {"notes": ""}, baseRevision=base_revision)

    assert "“Shy”" in get_body(new_trainer)


@pytest.mark.parametrize(
    ("trainer_edit", "owner_edit", "expected_quote"),
    [
        ({"slotMinutes": 45}, {"slotMinutes": 30}, "the lesson length to 45 minutes"),
        (
            {"weekdays": [6], "weekly": []},
            {"weekdays": [6], "weekly": [{"weekday": 6, "start": "09:00", "end": "12:00"}]},
            "the Saturday hours to none",
        ),
        (
            {"weekdays": [0], "weekly": [{"weekday": 0, "start": "09:00", "end": "12:00"}]},
            {"weekdays": [0], "weekly": []},
            "the Sunday hours to 9:00 AM – 12:00 PM",
        ),
    ],
)
def test_replaced_hours_are_quoted(barn, trainer_edit, owner_edit, expected_quote):
    key = {"trainerProfileId": barn.trainer.id}

    replace_unseen_edit(barn, "saveTrainerHours", key | trainer_edit, key | owner_edit)

    assert get_body(barn.trainer) == (
        "Maple Stables changed the lesson hours before seeing your edit. "
        f"You had set {expected_quote}."
    )


def test_replaced_move_is_quoted_with_its_time_and_venue(barn):
    key = {"bookingId": store_lesson(barn)}
    trainer_move = key | {"date": WEDNESDAY, "venueId": barn.venue_id}
    owner_move = key | {"date": FRIDAY, "venueId": None}

    replace_unseen_edit(barn, "moveBookings", {"moves": [trainer_move]}, {"moves": [owner_move]})

    assert get_body(barn.trainer).endswith(
        "You had set the time to Wed, Jan 13 10:00 AM – 11:00 AM; the location to Main arena."
    )


def test_replaced_rest_dates_are_quoted(barn, horse):
    key = {"id": apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(horse))["id"]}

    replace_unseen_edit(
        barn, "saveHorseRestPeriod", key | {"endDate": FRIDAY}, key | {"endDate": TUESDAY}
    )

    assert get_body(barn.trainer).endswith("Tue, Jan 12 – Fri, Jan 15.")


def test_batch_sends_one_message_with_a_count_of_the_unquoted_values(barn):
    dates = [date.fromisoformat(TUESDAY) + timedelta(weeks=index) for index in range(12)]
    keys = [{"bookingId": store_lesson(barn, date=day)} for day in dates]
    trainer_moves, owner_moves = [
        [key | {"end": end} for key in keys] for end in ("11:30", "12:00")
    ]

    replace_unseen_edit(barn, "moveBookings", {"moves": trainer_moves}, {"moves": owner_moves})

    assert get_body(barn.trainer).endswith("; and 3 more.")
