"""Changes to horses and their rest periods; none of them cancels a booking."""

from uuid import UUID

from tackboard.barns.access import require_barn_or_self, require_role
from tackboard.barns.rows import (
    advance_updated_at,
    delete_rows,
    find_row,
    get_member,
    get_row,
    get_undeleted_row,
    list_rows,
    restamp_rows,
    save_row,
)
from tackboard.barns.writes import ProfileWrite
from tackboard.bookings.models import Booking
from tackboard.group_classes.models import WaitlistEntry
from tackboard.horses.models import Horse, HorseRestPeriod
from tackboard.horses.schemas import (
    AssignHorseTrainerPayload,
    DeleteHorsePayload,
    DeleteHorseRestPeriodPayload,
    SaveHorsePayload,
    SaveHorseRestPeriodPayload,
)
from tackboard.memberships.models import Profile
from tackboard.memberships.upcoming import list_upcoming_rows


def save_horse(write: ProfileWrite, payload: SaveHorsePayload) -> None:
    require_horse_editor(write, payload.owner_profile_id)
    stored_horse = find_row(write, Horse, payload.id)
    if stored_horse is None:
        check_new_owner(write, payload.owner_profile_id)
    else:
        if payload.owner_profile_id != stored_horse.owner_profile_id:
            require_role(write.actor, "barn")
            check_new_owner(write, payload.owner_profile_id)
            transfer_training_days(write, stored_horse, payload.owner_profile_id)
            restamp_owner_dependent_rows(write, payload.id)
        if payload.name != stored_horse.name:
            restamp_rows(write, Booking, Booking.horse_id == payload.id, horse_name=payload.name)
    save_row(write, Horse, stored_horse, payload.model_dump())


def delete_horse(write: ProfileWrite, payload: DeleteHorsePayload) -> None:
    horse = get_row(write, Horse, payload.horse_id)
    require_horse_editor(write, horse.owner_profile_id)
    rest_periods = list_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id)
    delete_rows(write, horse, *rest_periods)
    # An entry that names a deleted horse would fail the rules at every promotion.
    restamp_rows(write, WaitlistEntry, WaitlistEntry.horse_id == horse.id, horse_id=None)
    write.discard_photo(horse.photo_id)
    horse.photo_id = None


def assign_horse_trainer(write: ProfileWrite, payload: AssignHorseTrainerPayload) -> None:
    require_role(write.actor, "barn")
    horse = get_row(write, Horse, payload.horse_id)
    if payload.trainer_profile_id is not None:
        get_member(write, payload.trainer_profile_id, "trainer")
    advance_updated_at(write, horse)
    horse.assigned_trainer_id = payload.trainer_profile_id


def save_horse_rest_period(write: ProfileWrite, payload: SaveHorseRestPeriodPayload) -> None:
    horse = get_undeleted_row(write, Horse, payload.horse_id)
    require_horse_editor(write, horse.owner_profile_id)
    stored_period = find_row(write, HorseRestPeriod, payload.id)
    if stored_period is not None:
        require_rest_period_editor(write, stored_period)
    save_row(write, HorseRestPeriod, stored_period, payload.model_dump())


def delete_horse_rest_period(write: ProfileWrite, payload: DeleteHorseRestPeriodPayload) -> None:
    rest_period = get_row(write, HorseRestPeriod, payload.horse_rest_period_id)
    require_rest_period_editor(write, rest_period)
    delete_rows(write, rest_period)


def require_horse_editor(write: ProfileWrite, owner_profile_id: UUID) -> None:
    """Let members edit their own horses, trainers also the lesson horses, and the barn all."""
    if owner_profile_id == write.barn.owner_profile_id:
        require_role(write.actor, "barn", "trainer")
    else:
        require_barn_or_self(write.actor, owner_profile_id)


def require_rest_period_editor(write: ProfileWrite, rest_period: HorseRestPeriod) -> None:
    horse = get_row(write, Horse, rest_period.horse_id)
    require_horse_editor(write, horse.owner_profile_id)


def check_new_owner(write: ProfileWrite, owner_profile_id: UUID) -> None:
    """Only a new owner must be a member, so that a former member's horse stays editable."""
    get_member(write, owner_profile_id, "barn", "trainer", "client")


def transfer_training_days(write: ProfileWrite, horse: Horse, new_owner_id: UUID) -> None:
    """A training day's client is the horse's owner; one that has started stays in its history."""
    for row in list_upcoming_rows(write, get_row(write, Profile, horse.owner_profile_id)):
        if isinstance(row, Booking) and row.kind == "training" and row.horse_id == horse.id:
            row.client_profile_id = new_owner_id


def restamp_owner_dependent_rows(write: ProfileWrite, horse_id: UUID) -> None:
    """The owner decides who sees a rest period, and whether a busy record names the horse."""
    restamp_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse_id)
    restamp_rows(write, Booking, Booking.horse_id == horse_id, Booking.date >= write.barn_time.date)
