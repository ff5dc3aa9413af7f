"""Storing that staff leave bookings and classes as they are, although they break a rule."""

from tackboard.bookings.managed_rows import get_managed_rows
from tackboard.bookings.schemas import KeepScheduleProblemsPayload
from tackboard.transactions.writes import ProfileWrite


def keep_schedule_problems(write: ProfileWrite, payload: KeepScheduleProblemsPayload) -> None:
    """Only adds to a set, so it supersedes no edit and no edit supersedes it."""
    for row in get_managed_rows(write, payload.booking_ids, payload.group_class_ids):
        row.kept_problem_codes = sorted({*row.kept_problem_codes, payload.code})
