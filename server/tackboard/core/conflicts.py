"""The outcomes of the booking rule check."""

from typing import Literal
from uuid import UUID

from tackboard.core.schemas import ResponseModel

# In the order in which the rules are checked.
ConflictCode = Literal[
    "outside_booking_window",
    "class_staff_only",
    "level_too_low",
    "lesson_booking_closed",
    "notice_too_short",
    "too_far_ahead",
    "upcoming_limit_reached",
    "barn_closed",
    "trainer_unavailable",
    "venue_unavailable",
    "trainer_busy",
    "venue_full",
    "class_full",
    "client_busy",
    "horse_unavailable",
    "horse_busy",
    "horse_lesson_limit_reached",
    "training_limit_reached",
]

HorseProblemCode = Literal["horse_departed", "horse_resting", "horse_lesson_limit_reached"]
# A rule that a stored booking or class no longer passes; phones derive these.
ProblemCode = Literal[
    "barn_closed",
    "outside_barn_hours",
    "trainer_unavailable",
    "trainer_away",
    "outside_trainer_hours",
    "venue_deleted",
    "venue_blocked",
    "trainer_busy",
    "venue_full",
    "client_busy",
    HorseProblemCode,
    "horse_busy",
    "training_limit_reached",
]


class BookingConflict(ResponseModel):
    """A broken rule; `booking_id` is the id of a booking or of a group class."""

    booking_id: UUID
    code: ConflictCode


def is_horse_code(code: ConflictCode | ProblemCode) -> bool:
    return code.startswith("horse_")
