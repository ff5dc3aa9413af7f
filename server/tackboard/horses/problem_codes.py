"""Copying a horse's problems to its bookings, for the riders whose phones lack the horse."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from tackboard.core.conflicts import HorseProblemCode
from tackboard.models import Booking, Horse, HorseRestPeriod, Profile
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite

LIMIT_CODES = {"venue_full", "horse_lesson_limit_reached"}
# Every push runs this while it holds the barn's lock, so it is built once.
OVERBOOKED_HORSES_QUERY = select(Horse).where(
    Horse.id.in_(
        select(Booking.horse_id).where(
            Booking.barn_id == bindparam("barn_id"),
            Booking.horse_problem_code == "horse_lesson_limit_reached",
            Booking.state == "booked",
            Booking.date >= bindparam("today"),
        )
    )
)


def update_horse_problem_codes(write: BarnWrite, horse: Horse) -> None:
    """Call it after a change to the existence, owner, maximum or rest periods of `horse`."""
    has_departed = horse.is_deleted or not get_row(write, Profile, horse.owner_profile_id).is_member
    rest_periods = list_rows(
        write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id, ~HorseRestPeriod.is_deleted
    )
    bookings = list_rows(
        write,
        Booking,
        Booking.horse_id == horse.id,
        Booking.state == "booked",
        Booking.date >= write.barn_time.date,
    )
    excess_lessons = find_excess_lessons(horse, bookings)

    def find_code(booking: Booking) -> HorseProblemCode | None:
        if has_departed:
            return "horse_departed"
        if any(period.start_date <= booking.date <= period.end_date for period in rest_periods):
            return "horse_resting"
        return "horse_lesson_limit_reached" if booking in excess_lessons else None

    for booking in bookings:
        booking.horse_problem_code = find_code(booking)


def update_overbooked_horses(write: BarnWrite) -> None:
    """Call it after lessons were cancelled, moved, kept or given another horse."""
    parameters = {"barn_id": write.barn.id, "today": write.barn_time.date}
    for horse in write.session.scalars(OVERBOOKED_HORSES_QUERY, parameters).all():
        update_horse_problem_codes(write, horse)


def find_excess_lessons(horse: Horse, bookings: Sequence[Booking]) -> set[Booking]:
    if horse.max_lessons_per_day is None:
        return set()
    lessons_by_date = defaultdict(list)
    for booking in sorted(bookings, key=get_precedence_key):
        if booking.kind == "lesson":
            lessons_by_date[booking.date].append(booking)
    return {
        lesson
        for lessons in lessons_by_date.values()
        for lesson in lessons[horse.max_lessons_per_day :]
    }


def get_precedence_key(booking: Booking) -> tuple[bool, datetime, UUID]:
    """Order bookings as `client/lib/bookings/problems.ts` does, so that both mark the same."""
    return not LIMIT_CODES.isdisjoint(booking.kept_problem_codes), booking.created_at, booking.id
