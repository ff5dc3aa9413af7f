"""Copying a horse's absence to its bookings, for the riders whose phones lack the horse."""

from datetime import date

from tackboard.core.conflicts import HorseProblemCode
from tackboard.models import Booking, Horse, HorseRestPeriod, Profile
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite


def update_horse_problem_codes(write: BarnWrite, horse: Horse) -> None:
    """Call it after a change to the existence, owner or rest periods of `horse`."""
    has_departed = horse.is_deleted or not get_row(write, Profile, horse.owner_profile_id).is_member
    rest_periods = list_rows(
        write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id, ~HorseRestPeriod.is_deleted
    )

    def find_code(day: date) -> HorseProblemCode | None:
        if has_departed:
            return "horse_departed"
        is_resting = any(period.start_date <= day <= period.end_date for period in rest_periods)
        return "horse_resting" if is_resting else None

    for booking in list_rows(
        write,
        Booking,
        Booking.horse_id == horse.id,
        Booking.state == "booked",
        Booking.date >= write.barn_time.date,
    ):
        booking.horse_problem_code = find_code(booking.date)
