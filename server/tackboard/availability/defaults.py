"""The hours, venue and limits that make a new barn or trainer bookable at once."""

from uuid import UUID

from sqlalchemy import select

from tackboard.models import BarnHours, HorseLimit, TrainerDefaults, TrainerHours, Venue
from tackboard.transactions.writes import BarnWrite

EVERY_DAY = range(7)
MONDAY_TO_SATURDAY = range(1, 7)


def create_default_availability(write: BarnWrite) -> None:
    barn_weekly = [{"weekday": weekday, "start": "07:00", "end": "20:00"} for weekday in EVERY_DAY]
    trainer_weekly = [
        {"weekday": weekday, "start": "09:00", "end": "17:00"} for weekday in MONDAY_TO_SATURDAY
    ]
    write.add_rows(BarnHours(weekly=barn_weekly))
    write.add_rows(TrainerDefaults(weekly=trainer_weekly, slot_minutes=60, horses_per_day=4))
    write.add_rows(Venue(name="Main arena", capacity=6))


def apply_trainer_defaults(write: BarnWrite, trainer_profile_id: UUID) -> None:
    defaults = write.session.scalars(
        select(TrainerDefaults).where(TrainerDefaults.barn_id == write.barn.id)
    ).one()
    write.add_rows(
        TrainerHours(
            trainer_profile_id=trainer_profile_id,
            weekly=defaults.weekly,
            slot_minutes=defaults.slot_minutes,
        )
    )
    write.add_rows(
        HorseLimit(trainer_profile_id=trainer_profile_id, per_day=defaults.horses_per_day)
    )
