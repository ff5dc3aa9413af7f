"""A booking's horse: setting it, and dropping one that would make the booking fail the rules."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from tackboard.booking_rules.batch_check import list_conflicts
from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.rules import RuleContext
from tackboard.core.conflicts import BookingConflict, is_horse_code
from tackboard.models import Booking, Horse
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite


class CheckResult(NamedTuple):
    conflicts: list[BookingConflict]
    # By booking id.
    dropped_horses: dict[UUID, Horse]


def set_booking_horse(booking: Booking, horse: Horse | None) -> None:
    """The caller checks the horse rules, so no problem of the previous horse remains."""
    booking.horse_id = horse.id if horse else None
    booking.horse_name = horse.name if horse else None
    booking.horse_problem_code = None
    if booking.kept_problem_codes:
        booking.kept_problem_codes = [
            code for code in booking.kept_problem_codes if not is_horse_code(code)
        ]


def check_with_optional_horses(
    write: BarnWrite,
    bookings: Sequence[Booking],
    context: RuleContext,
    *,
    optional_for: Collection[Booking],
) -> CheckResult:
    """Check `bookings`; one in `optional_for` that breaks a horse rule loses its horse instead."""
    conflicts = list_conflicts([build_entry(booking) for booking in bookings], context)
    refused_ids = {conflict.booking_id for conflict in conflicts if is_horse_code(conflict.code)}
    dropped_horses = {}
    for booking in optional_for:
        if booking.horse_id and booking.id in refused_ids:
            dropped_horses[booking.id] = get_row(write, Horse, booking.horse_id)
            set_booking_horse(booking, None)
    if dropped_horses:
        conflicts = list_conflicts([build_entry(booking) for booking in bookings], context)
    return CheckResult(conflicts, dropped_horses)
