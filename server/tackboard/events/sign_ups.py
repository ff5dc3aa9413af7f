"""Who is going to an event."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement

from tackboard.core.errors import ApiError
from tackboard.events.schemas import SaveEventSignUpPayload
from tackboard.models import BarnEvent, EventSignUp, Profile
from tackboard.permissions import can_manage_sign_up, can_see_event, require_permission
from tackboard.transactions.edits import save_unique_row
from tackboard.transactions.rows import (
    delete_rows,
    get_member,
    get_rows,
    get_undeleted_row,
    list_rows,
)
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def save_event_sign_up(write: ProfileWrite, payload: SaveEventSignUpPayload) -> None:
    require_permission(can_manage_sign_up, write.actor, payload.profile_id)
    event = get_undeleted_row(write, BarnEvent, payload.barn_event_id)
    require_permission(can_see_event, get_member(write, payload.profile_id), event)
    if not event.has_sign_up:
        raise ApiError("invalid_state", f"hasSignUp is false for event {event.id}")
    save_unique_row(
        write,
        EventSignUp,
        payload,
        EventSignUp.barn_event_id == event.id,
        EventSignUp.profile_id == payload.profile_id,
        ~EventSignUp.is_deleted,
    )


def list_sign_ups(write: BarnWrite, *conditions: ColumnElement[bool]) -> Sequence[EventSignUp]:
    return list_rows(write, EventSignUp, ~EventSignUp.is_deleted, *conditions)


def list_attendees(write: BarnWrite, event: BarnEvent) -> list[Profile]:
    """Return the members who are going, and are still in the event's audience."""
    sign_ups = list_sign_ups(write, EventSignUp.barn_event_id == event.id)
    profiles = get_rows(write, Profile, [row.profile_id for row in sign_ups if row.is_going])
    return [profile for profile in profiles if can_see_event(profile, event)]


def delete_sign_ups(write: BarnWrite, condition: ColumnElement[bool]) -> None:
    delete_rows(write, *list_sign_ups(write, condition))


def delete_duplicate_sign_ups(write: BarnWrite, *profiles: Profile) -> None:
    """Keep the latest answer to each event among `profiles`, which belong to one person."""
    sign_ups = list_sign_ups(write, EventSignUp.profile_id.in_([row.id for row in profiles]))
    latest_by_event_id = {
        row.barn_event_id: row for row in sorted(sign_ups, key=lambda row: row.updated_at)
    }
    delete_rows(write, *(set(sign_ups) - set(latest_by_event_id.values())))
