"""Changes to horses and their rest periods; none of them cancels a booking."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy import Text

from tackboard.bookings.series_records import build_current_series_condition, remove_template_horses
from tackboard.bookings.upcoming import list_upcoming_rows
from tackboard.horses.limits import check_horse_count, check_rest_period_count
from tackboard.horses.problem_codes import update_horse_problem_codes
from tackboard.horses.schemas import (
    AssignHorseTrainerPayload,
    SaveHorsePayload,
    SaveHorseRestPeriodPayload,
)
from tackboard.levels.replacements import resolve_payload_min_level
from tackboard.models import (
    BarnEvent,
    Booking,
    Horse,
    HorseRestPeriod,
    Profile,
    Series,
    WaitlistEntry,
)
from tackboard.notifications.service import send_messages
from tackboard.permissions import can_edit_horse, can_manage_barn, is_trainer, require_permission
from tackboard.profiles.trainer_changes import build_horse_trainer_messages
from tackboard.transactions.edits import create_row, edit_row, merge_payload, save_row, set_columns
from tackboard.transactions.rows import (
    delete_rows,
    find_row,
    get_member,
    get_row,
    get_undeleted_row,
    list_rows,
    resync_rows,
)
from tackboard.transactions.writes import ProfileWrite


def save_horse(write: ProfileWrite, payload: SaveHorsePayload) -> None:
    horse = find_row(write, Horse, payload.id)
    payload = resolve_payload_min_level(write, payload)
    if payload.owner_profile_id is not MISSING:
        require_permission(can_edit_horse, write.actor, write.barn, payload.owner_profile_id)
        if horse is None:
            get_member(write, payload.owner_profile_id)
            check_horse_count(write, payload.owner_profile_id)
    if horse is None:
        create_row(write, Horse, payload)
    else:
        edit_horse(write, horse, payload)


def edit_horse(write: ProfileWrite, horse: Horse, payload: SaveHorsePayload) -> None:
    require_permission(can_edit_horse, write.actor, write.barn, horse.owner_profile_id)
    changes = merge_payload(write, horse, payload)
    if new_owner_id := changes.get("owner_profile_id"):
        require_permission(can_manage_barn, write.actor)
        # Only a new owner must be a member, so that a former member's horse stays editable.
        get_member(write, new_owner_id)
        check_horse_count(write, new_owner_id)
        transfer_training_days(write, horse, new_owner_id)
        transfer_training_series(write, horse, new_owner_id)
        if new_owner_id != write.barn.owner_profile_id:
            remove_from_other_riders(write, horse, new_owner_id)
        resync_owner_dependent_rows(write, horse.id)
    if new_name := changes.get("name"):
        resync_rows(write, Booking, Booking.horse_id == horse.id, horse_name=new_name)
        resync_rows(write, Series, Series.horse_id == horse.id, horse_name=new_name)
    set_columns(horse, changes)
    if new_owner_id or "max_lessons_per_day" in changes:
        update_horse_problem_codes(write, horse)


def delete_horse(write: ProfileWrite, horse_id: UUID) -> None:
    horse = get_editable_horse(write, horse_id)
    rest_periods = list_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id)
    delete_rows(write, horse, *rest_periods)
    update_horse_problem_codes(write, horse)
    resync_rows(write, WaitlistEntry, WaitlistEntry.horse_id == horse.id, horse_id=None)
    remove_template_horses(write, Series.horse_id == horse.id)
    write.discard_photo(horse.photo_id)
    horse.photo_id = None


def assign_horse_trainer(write: ProfileWrite, payload: AssignHorseTrainerPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    horse = get_row(write, Horse, payload.horse_id)
    if payload.trainer_profile_id is not None:
        get_member(write, payload.trainer_profile_id, is_trainer)
    if edit_row(write, horse, {"assigned_trainer_id": payload.trainer_profile_id}):
        send_messages(write, build_horse_trainer_messages(write, horse))


def save_horse_rest_period(write: ProfileWrite, payload: SaveHorseRestPeriodPayload) -> None:
    changed_horses = set()
    if payload.horse_id is not MISSING:
        get_undeleted_row(write, Horse, payload.horse_id)
        changed_horses.add(get_editable_horse(write, payload.horse_id))
    stored_period = find_row(write, HorseRestPeriod, payload.id)
    if stored_period is None:
        for horse in changed_horses:
            check_rest_period_count(write, horse.owner_profile_id)
    else:
        changed_horses.add(get_editable_horse(write, stored_period.horse_id))
    save_row(write, HorseRestPeriod, stored_period, payload)
    for horse in changed_horses:
        update_horse_problem_codes(write, horse)


def delete_horse_rest_period(write: ProfileWrite, horse_rest_period_id: UUID) -> None:
    rest_period = get_row(write, HorseRestPeriod, horse_rest_period_id)
    horse = get_editable_horse(write, rest_period.horse_id)
    delete_rows(write, rest_period)
    update_horse_problem_codes(write, horse)


def get_editable_horse(write: ProfileWrite, horse_id: UUID) -> Horse:
    horse = get_row(write, Horse, horse_id)
    require_permission(can_edit_horse, write.actor, write.barn, horse.owner_profile_id)
    return horse


def transfer_training_days(write: ProfileWrite, horse: Horse, new_owner_id: UUID) -> None:
    """A training day's client is the horse's owner; one that has started stays in its history."""
    for row in list_upcoming_rows(write, get_row(write, Profile, horse.owner_profile_id)):
        if isinstance(row, Booking) and row.kind == "training" and row.horse_id == horse.id:
            row.client_profile_id = new_owner_id


def transfer_training_series(write: ProfileWrite, horse: Horse, new_owner_id: UUID) -> None:
    has_horse = Series.horse_id == horse.id
    is_current_training = (Series.kind == "training", build_current_series_condition(write))
    resync_rows(write, Series, has_horse, *is_current_training, client_profile_id=new_owner_id)


def remove_from_other_riders(write: ProfileWrite, horse: Horse, owner_id: UUID) -> None:
    """Keep a series or a waitlist from booking `horse` for anyone but its owner."""
    remove_template_horses(write, Series.horse_id == horse.id, Series.client_profile_id != owner_id)
    resync_rows(
        write,
        WaitlistEntry,
        WaitlistEntry.horse_id == horse.id,
        WaitlistEntry.client_profile_id != owner_id,
        horse_id=None,
    )


def resync_owner_dependent_rows(write: ProfileWrite, horse_id: UUID) -> None:
    """The owner decides who sees the horse's rests, and which events and busy records name it."""
    resync_events_with_horse(write, horse_id)
    resync_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse_id)
    resync_rows(write, Booking, Booking.horse_id == horse_id, Booking.date >= write.barn_time.date)


def resync_events_with_horse(write: ProfileWrite, horse_id: UUID) -> None:
    resync_rows(write, BarnEvent, BarnEvent.horse_ids.cast(Text).contains(str(horse_id)))
