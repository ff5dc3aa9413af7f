"""Changes to hours, horse limits and venues; none of them cancels a booking."""

from collections.abc import Iterable
from uuid import UUID

from tackboard.availability import schemas
from tackboard.availability.intervals import Interval, merge_intervals
from tackboard.core.schemas import TimeRange
from tackboard.models import (
    BarnHours,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    Profile,
    TrainerDefaults,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.models.availability import StoredTimeRange, StoredWeeklyRange
from tackboard.permissions import (
    can_manage_barn,
    can_manage_schedule,
    is_trainer,
    require_permission,
)
from tackboard.transactions.rows import (
    advance_updated_at,
    delete_rows,
    find_row,
    get_member,
    get_row,
    get_undeleted_row,
    list_rows,
    save_row,
    save_unique_row,
)
from tackboard.transactions.writes import ProfileWrite


def save_barn_hours(write: ProfileWrite, payload: schemas.SaveBarnHoursPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    values = payload.model_dump() | {"weekly": merge_weekly_ranges(payload.weekly)}
    save_unique_row(write, BarnHours, values)


def save_trainer_defaults(write: ProfileWrite, payload: schemas.SaveTrainerDefaultsPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    values = payload.model_dump() | {"weekly": merge_weekly_ranges(payload.weekly)}
    save_unique_row(write, TrainerDefaults, values)


def save_trainer_hours(write: ProfileWrite, payload: schemas.SaveTrainerHoursPayload) -> None:
    trainer = get_editable_trainer(write, payload.trainer_profile_id)
    values = payload.model_dump() | {"weekly": merge_weekly_ranges(payload.weekly)}
    save_unique_row(write, TrainerHours, values, TrainerHours.trainer_profile_id == trainer.id)


def save_hours_exception(write: ProfileWrite, payload: schemas.SaveHoursExceptionPayload) -> None:
    require_permission(can_manage_schedule, write.actor, payload.trainer_profile_id)
    if payload.trainer_profile_id is not None:
        get_member(write, payload.trainer_profile_id, is_trainer)
    stored_exception = find_row(write, HoursException, payload.id)
    if stored_exception is not None:
        require_permission(can_manage_schedule, write.actor, stored_exception.trainer_profile_id)
    values = payload.model_dump() | {"ranges": merge_time_ranges(payload.ranges)}
    save_row(write, HoursException, stored_exception, values)


def delete_hours_exception(write: ProfileWrite, hours_exception_id: UUID) -> None:
    exception = get_row(write, HoursException, hours_exception_id)
    require_permission(can_manage_schedule, write.actor, exception.trainer_profile_id)
    delete_rows(write, exception)


def save_horse_limit(write: ProfileWrite, payload: schemas.SaveHorseLimitPayload) -> None:
    trainer = get_editable_trainer(write, payload.trainer_profile_id)
    values = payload.model_dump()
    save_unique_row(write, HorseLimit, values, HorseLimit.trainer_profile_id == trainer.id)


def save_horse_limit_override(
    write: ProfileWrite, payload: schemas.SaveHorseLimitOverridePayload
) -> None:
    trainer = get_editable_trainer(write, payload.trainer_profile_id)
    stored_override = find_row(write, HorseLimitOverride, payload.id)
    if stored_override is not None:
        require_permission(can_manage_schedule, write.actor, stored_override.trainer_profile_id)
    replaced_overrides = list_rows(
        write,
        HorseLimitOverride,
        HorseLimitOverride.trainer_profile_id == trainer.id,
        HorseLimitOverride.date == payload.date,
        HorseLimitOverride.id != payload.id,
        ~HorseLimitOverride.is_deleted,
    )
    # Two phones give the same date different ids, so last-write-wins must span both rows.
    for override in replaced_overrides:
        advance_updated_at(write, override)
    delete_rows(write, *replaced_overrides)
    save_row(write, HorseLimitOverride, stored_override, payload.model_dump())


def delete_horse_limit_override(write: ProfileWrite, horse_limit_override_id: UUID) -> None:
    override = get_row(write, HorseLimitOverride, horse_limit_override_id)
    require_permission(can_manage_schedule, write.actor, override.trainer_profile_id)
    delete_rows(write, override)


def save_venue(write: ProfileWrite, payload: schemas.SaveVenuePayload) -> None:
    require_permission(can_manage_barn, write.actor)
    save_row(write, Venue, find_row(write, Venue, payload.id), payload.model_dump())


def delete_venue(write: ProfileWrite, venue_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    venue = get_row(write, Venue, venue_id)
    delete_rows(write, venue, *list_rows(write, VenueBlock, VenueBlock.venue_id == venue.id))


def save_venue_block(write: ProfileWrite, payload: schemas.SaveVenueBlockPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    get_undeleted_row(write, Venue, payload.venue_id)
    save_row(write, VenueBlock, find_row(write, VenueBlock, payload.id), payload.model_dump())


def delete_venue_block(write: ProfileWrite, venue_block_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    delete_rows(write, get_row(write, VenueBlock, venue_block_id))


def get_editable_trainer(write: ProfileWrite, trainer_profile_id: UUID) -> Profile:
    require_permission(can_manage_schedule, write.actor, trainer_profile_id)
    return get_member(write, trainer_profile_id, is_trainer)


def merge_time_ranges(time_ranges: Iterable[TimeRange]) -> list[StoredTimeRange]:
    intervals = (Interval(time_range.start, time_range.end) for time_range in time_ranges)
    return [{"start": start, "end": end} for start, end in merge_intervals(intervals)]


def merge_weekly_ranges(weekly: list[schemas.WeeklyRange]) -> list[StoredWeeklyRange]:
    return [
        {"weekday": weekday, **time_range}
        for weekday in range(7)
        for time_range in merge_time_ranges(entry for entry in weekly if entry.weekday == weekday)
    ]
