"""Storing that staff leave bookings and classes as they are, although they break a rule."""

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.schemas import KeepScheduleProblemsPayload
from tackboard.models import Booking, GroupClass
from tackboard.permissions import is_staff_for_booking, require_permission
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def keep_schedule_problems(write: ProfileWrite, payload: KeepScheduleProblemsPayload) -> None:
    """Only adds to a set, so it supersedes no edit and no edit supersedes it."""
    rows: list[ScheduledRow] = [
        *get_rows(write, Booking, payload.booking_ids),
        *get_rows(write, GroupClass, payload.group_class_ids),
    ]
    for row in rows:
        require_permission(is_staff_for_booking, write.actor, row)
        row.kept_problem_codes = sorted({*row.kept_problem_codes, payload.code})
