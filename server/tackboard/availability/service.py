"""Changes to hours, horse limits and venues; none of them cancels a booking."""

from uuid import UUID

from pydantic import MISSING

from tackboard.availability import schemas
from tackboard.models import (
    BarnHours,
    BookingPolicy,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    Profile,
    TrainerDefaults,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.permissions import (
    can_manage_barn,
    can_manage_schedule,
    is_trainer,
    require_permission,
)
from tackboard.transactions.edits import (
    SupersededError,
    edit_row,
    require_field,
    save_row,
    save_unique_row,
)
from tackboard.transactions.rows import (
    delete_rows,
    find_row,
    get_member,
    get_row,
    get_undeleted_row,
    list_rows,
)
from tackboard.transactions.writes import ProfileWrite


def save_barn_hours(write: ProfileWrite, payload: schemas.SaveBarnHoursPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_unique_row(write, BarnHours, payload)


def save_booking_policy(write: ProfileWrite, payload: schemas.SaveBookingPolicyPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_unique_row(write, BookingPolicy, payload)


def save_trainer_defaults(write: ProfileWrite, payload: schemas.SaveTrainerDefaultsPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_unique_row(write, TrainerDefaults, payload)


def save_trainer_hours(write: ProfileWrite, payload: schemas.SaveTrainerHoursPayload) -> None:
    trainer = get_editable_trainer(write, payload.trainer_profile_id)
    save_unique_row(write, TrainerHours, payload, TrainerHours.trainer_profile_id == trainer.id)


def save_hours_exception(write: ProfileWrite, payload: schemas.SaveHoursExceptionPayload) -> None:
    if payload.trainer_profile_id is None:
        require_permission(can_manage_barn, write.actor)
    elif payload.trainer_profile_id is not MISSING:
        get_editable_trainer(write, payload.trainer_profile_id)
    stored_exception = find_row(write, HoursException, payload.id)
    if stored_exception is None:
        # Null would close the whole barn, so it is not the default.
        require_field(payload, "trainer_profile_id")
    else:
        require_permission(can_manage_schedule, write.actor, stored_exception.trainer_profile_id)
    save_row(write, HoursException, stored_exception, payload)


def delete_hours_exception(write: ProfileWrite, hours_exception_id: UUID) -> None:
    exception = get_row(write, HoursException, hours_exception_id)
    require_permission(can_manage_schedule, write.actor, exception.trainer_profile_id)
    delete_rows(write, exception)


def save_horse_limit(write: ProfileWrite, payload: schemas.SaveHorseLimitPayload) -> None:
    trainer = get_editable_trainer(write, payload.trainer_profile_id)
    save_unique_row(write, HorseLimit, payload, HorseLimit.trainer_profile_id == trainer.id)


def save_horse_limit_override(
    write: ProfileWrite, payload: schemas.SaveHorseLimitOverridePayload
) -> None:
    if payload.trainer_profile_id is not MISSING:
        get_editable_trainer(write, payload.trainer_profile_id)
    stored_override = find_row(write, HorseLimitOverride, payload.id)
    if stored_override is not None:
        require_permission(can_manage_schedule, write.actor, stored_override.trainer_profile_id)
    replace_other_overrides(write, save_row(write, HorseLimitOverride, stored_override, payload))


def replace_other_overrides(write: ProfileWrite, override: HorseLimitOverride) -> None:
    """Two phones give the same date different ids, so last-write-wins must span both rows."""
    other_overrides = list_rows(
        write,
        HorseLimitOverride,
        HorseLimitOverride.trainer_profile_id == override.trainer_profile_id,
        HorseLimitOverride.date == override.date,
        HorseLimitOverride.id != override.id,
        ~HorseLimitOverride.is_deleted,
    )
    for other_override in other_overrides:
        edit_row(write, other_override, {"date": override.date, "limit": override.limit})
        if write.edit_log.is_superseded:
            raise SupersededError(None, f"override {other_override.id} was edited later")
    delete_rows(write, *other_overrides)


def delete_horse_limit_override(write: ProfileWrite, horse_limit_override_id: UUID) -> None:
    override = get_row(write, HorseLimitOverride, horse_limit_override_id)
    require_permission(can_manage_schedule, write.actor, override.trainer_profile_id)
    delete_rows(write, override)


def save_venue(write: ProfileWrite, payload: schemas.SaveVenuePayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_row(write, Venue, find_row(write, Venue, payload.id), payload)


def delete_venue(write: ProfileWrite, venue_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    venue = get_row(write, Venue, venue_id)
    delete_rows(write, venue, *list_rows(write, VenueBlock, VenueBlock.venue_id == venue.id))


def save_venue_block(write: ProfileWrite, payload: schemas.SaveVenueBlockPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    if payload.venue_id is not MISSING:
        get_undeleted_row(write, Venue, payload.venue_id)
    save_row(write, VenueBlock, find_row(write, VenueBlock, payload.id), payload)


def delete_venue_block(write: ProfileWrite, venue_block_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    delete_rows(write, get_row(write, VenueBlock, venue_block_id))


def get_editable_trainer(write: ProfileWrite, trainer_profile_id: UUID) -> Profile:
    require_permission(can_manage_schedule, write.actor, trainer_profile_id)
    return get_member(write, trainer_profile_id, is_trainer)
