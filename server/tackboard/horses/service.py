"""Changes to horses and their rest periods; none of them cancels a booking."""

from uuid import UUID

from tackboard.bookings.upcoming import list_upcoming_rows
from tackboard.horses.problem_codes import update_horse_problem_codes
from tackboard.horses.schemas import (
    AssignHorseTrainerPayload,
    SaveHorsePayload,
    SaveHorseRestPeriodPayload,
)
from tackboard.models import Booking, Horse, HorseRestPeriod, Profile, WaitlistEntry
from tackboard.permissions import can_edit_horse, can_manage_barn, is_trainer, require_permission
from tackboard.transactions.rows import (
    advance_updated_at,
    delete_rows,
    find_row,
    get_member,
    get_row,
    get_undeleted_row,
    list_rows,
    resync_rows,
    save_row,
)
from tackboard.transactions.writes import ProfileWrite


def save_horse(write: ProfileWrite, payload: SaveHorsePayload) -> None:
    require_permission(can_edit_horse, write.actor, write.barn, payload.owner_profile_id)
    stored_horse = find_row(write, Horse, payload.id)
    # Only a new owner must be a member, so that a former member's horse stays editable.
    if stored_horse is None:
        get_member(write, payload.owner_profile_id)
    else:
        if payload.owner_profile_id != stored_horse.owner_profile_id:
            require_permission(can_manage_barn, write.actor)
            get_member(write, payload.owner_profile_id)
            transfer_training_days(write, stored_horse, payload.owner_profile_id)
            resync_owner_dependent_rows(write, payload.id)
        if payload.name != stored_horse.name:
            resync_rows(write, Booking, Booking.horse_id == payload.id, horse_name=payload.name)
    save_row(write, Horse, stored_horse, payload.model_dump())
    if stored_horse is not None:
        update_horse_problem_codes(write, stored_horse)


def delete_horse(write: ProfileWrite, horse_id: UUID) -> None:
    horse = get_editable_horse(write, horse_id)
    rest_periods = list_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id)
    delete_rows(write, horse, *rest_periods)
    update_horse_problem_codes(write, horse)
    resync_rows(write, WaitlistEntry, WaitlistEntry.horse_id == horse.id, horse_id=None)
    write.discard_photo(horse.photo_id)
    horse.photo_id = None


def assign_horse_trainer(write: ProfileWrite, payload: AssignHorseTrainerPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    horse = get_row(write, Horse, payload.horse_id)
    if payload.trainer_profile_id is not None:
        get_member(write, payload.trainer_profile_id, is_trainer)
    advance_updated_at(write, horse)
    horse.assigned_trainer_id = payload.trainer_profile_id


def save_horse_rest_period(write: ProfileWrite, payload: SaveHorseRestPeriodPayload) -> None:
    horse = get_undeleted_row(write, Horse, payload.horse_id)
    require_permission(can_edit_horse, write.actor, write.barn, horse.owner_profile_id)
    stored_period = find_row(write, HorseRestPeriod, payload.id)
    previous_horse = get_editable_horse(write, stored_period.horse_id) if stored_period else horse
    save_row(write, HorseRestPeriod, stored_period, payload.model_dump())
    for changed_horse in {horse, previous_horse}:
        update_horse_problem_codes(write, changed_horse)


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


def resync_owner_dependent_rows(write: ProfileWrite, horse_id: UUID) -> None:
    """The owner decides who sees a rest period, and whether a busy record names the horse."""
    resync_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse_id)
    resync_rows(write, Booking, Booking.horse_id == horse_id, Booking.date >= write.barn_time.date)
