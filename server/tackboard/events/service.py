"""Changes to events."""

from uuid import UUID

from pydantic import MISSING

from tackboard.core.errors import InvalidFieldError
from tackboard.events.messages import send_cancellation_messages, send_event_messages
from tackboard.events.schemas import SaveBarnEventPayload
from tackboard.events.sign_ups import delete_sign_ups, list_attendees
from tackboard.models import BarnEvent, EventSignUp, Horse, Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.permissions import can_see_event, is_staff, require_permission
from tackboard.transactions.edits import create_row, merge_payload, set_columns
from tackboard.transactions.field_units import get_version
from tackboard.transactions.rows import (
    delete_rows,
    find_row,
    get_row,
    get_rows,
    list_rows,
    resync_rows,
)
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def save_barn_event(write: ProfileWrite, payload: SaveBarnEventPayload) -> None:
    """Attendees are notified of a new date or time even without `should_notify`."""
    require_permission(is_staff, write.actor)
    if payload.horse_ids is not MISSING:
        get_rows(write, Horse, payload.horse_ids)
    stored_event = find_row(write, BarnEvent, payload.id)
    changes = merge_payload(write, stored_event, payload) if stored_event else {}
    event = stored_event or create_row(write, BarnEvent, payload)
    set_columns(event, changes)
    if (event.start is None) != (event.end is None):
        raise InvalidFieldError(
            "end", f"start and end must both be set or both be null, got {event.start}, {event.end}"
        )
    if changes.keys() & {"audience", "end_date"}:
        # A snapshot omits the sign-ups of an event that it omits.
        resync_rows(write, EventSignUp, EventSignUp.barn_event_id == event.id)

    # An edit that was superseded in full has no change to announce.
    if event.is_announced and write.edit_log.is_superseded and not changes:
        return
    if payload.should_notify:
        audience = list_audience(write, event)
        send_event_messages(write, event, audience, "changed" if event.is_announced else "added")
        event.is_announced = True
    elif "start_date" in changes:
        send_event_messages(write, event, list_attendees(write, event), "changed")


def delete_barn_event(write: ProfileWrite, barn_event_id: UUID) -> None:
    require_permission(is_staff, write.actor)
    event = get_row(write, BarnEvent, barn_event_id)
    if event.is_deleted:
        return
    recipients = list_audience(write, event) if event.is_announced else list_attendees(write, event)
    send_cancellation_messages(write, event, recipients)
    delete_rows(write, event)
    delete_sign_ups(write, EventSignUp.barn_event_id == event.id)


def erase_event_notes(write: BarnWrite, author: Profile) -> None:
    for event in list_rows(write, BarnEvent, BarnEvent.note != ""):
        if get_version(event, "note").profile_id == author.id:
            event.note = ""


def list_audience(write: ProfileWrite, event: BarnEvent) -> list[Profile]:
    members = list_rows(write, Profile, Profile.state.in_(MEMBER_STATES))
    return [member for member in members if can_see_event(member, event)]
