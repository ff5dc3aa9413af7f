"""How the job continues a series whose horse or venue changed after it was booked."""

from tackboard.models import Profile
from tackboard.series.jobs import extend_open_ended_series
from tests.support.dates import START_INSTANT
from tests.support.payloads import build_venue
from tests.support.records import apply_mutation, create_horse, list_ids, pull_values
from tests.support.rows import update_row
from tests.support.scheduling import cancel_bookings
from tests.support.series import HORIZON_TUESDAYS, TRAINING_FIELDS, create_series, list_booked_dates


def test_training_continues_after_the_horses_former_owner_expires(barn, collaborators):
    horse = create_horse(barn)
    create_series(barn, actor=barn.client, isOpenEnded=True, horseId=horse["id"], **TRAINING_FIELDS)
    new_owner = barn.add_client()
    apply_mutation(barn.owner, "saveHorse", horse | {"ownerProfileId": new_owner.id})
    update_row(barn, Profile, barn.client.id, trial_ends_at=START_INSTANT)

    extend_open_ended_series(collaborators)

    assert list_booked_dates(new_owner) == HORIZON_TUESDAYS


def replace_venue(barn, lessons):
    """Delete the barn's venue, move `lessons` to a new one and return its id."""
    venue_id = apply_mutation(barn.owner, "saveVenue", build_venue(barn))["id"]
    apply_mutation(barn.owner, "deleteVenue", {"venueId": barn.venue_id})
    payload = {"bookingIds": list_ids(lessons), "venueId": venue_id}
    apply_mutation(barn.owner, "reassignBookings", payload)
    return venue_id


def test_lessons_continue_where_the_last_one_moved_from_a_deleted_venue(barn, collaborators):
    venue_id = replace_venue(barn, create_series(barn, isOpenEnded=True))

    extend_open_ended_series(collaborators)

    assert pull_values(barn.client, "bookings", "venueId") == [venue_id] * len(HORIZON_TUESDAYS)


def test_cancelled_last_lesson_does_not_keep_the_series_at_a_deleted_venue(barn, collaborators):
    *lessons, last_lesson = create_series(barn, isOpenEnded=True)
    cancel_bookings(barn.client, last_lesson)
    replace_venue(barn, lessons)

    extend_open_ended_series(collaborators)

    assert list_booked_dates(barn.client)[-1] == HORIZON_TUESDAYS[-1]
