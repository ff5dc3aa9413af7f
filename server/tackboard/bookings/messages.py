"""The notifications about bookings and classes: one per recipient per action."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.descriptions import build_title, describe_placement_changes, describe_rows
from tackboard.bookings.placement import Placement, is_rescheduled
from tackboard.bookings.recipients import (
    Participation,
    group_by_recipient,
    list_participations,
    omit_seats_of_listed_classes,
    sort_by_start,
)
from tackboard.core.conflicts import ConflictCode
from tackboard.models import Booking, GroupClass, Horse, Profile
from tackboard.notifications.markup import attribute_text, embed_date, mention_profile
from tackboard.notifications.service import Message
from tackboard.permissions import is_client
from tackboard.transactions.writes import BarnWrite

PROMOTION_TITLE = "A spot opened up"
CONFLICT_EXPLANATIONS: dict[ConflictCode, str] = {
    "outside_booking_window": "That time has passed or is too far ahead.",
    "class_staff_only": "The barn picks the riders for this class.",
    "level_too_low": "The class is for riders at a higher level.",
    "lesson_booking_closed": "Private lessons are booked through the barn.",
    "notice_too_short": "The barn needs more notice than that.",
    "too_far_ahead": "The barn doesn’t take bookings that far ahead.",
    "upcoming_limit_reached": "That’s more upcoming lessons than the barn allows at once.",
    "barn_closed": "The barn is closed then.",
    "trainer_unavailable": "The trainer isn’t available then.",
    "venue_unavailable": "The venue isn’t available then.",
    "trainer_busy": "That time was already taken.",
    "venue_full": "The venue is full then.",
    "class_full": "The class has no spots left.",
    "client_busy": "The rider already has a lesson then.",
    "horse_unavailable": "The horse isn’t available that day.",
    "horse_busy": "The horse is already booked.",
    "horse_lesson_limit_reached": "The horse already has a full day of lessons.",
    "training_limit_reached": "The trainer has no room for another horse that day.",
}


def build_creation_messages(
    write: BarnWrite, actor: Profile, created_rows: Sequence[ScheduledRow]
) -> list[Message]:
    participations = list_participations(write, created_rows)
    messages = []
    for recipient, rows in group_by_recipient(write, participations, excluded=actor).items():
        is_class_rider = is_client(recipient) and isinstance(rows[0], GroupClass)
        verb = "signed you up for" if is_class_rider else "booked"
        description = describe_rows(write, rows, omitted_profiles=[actor, recipient])
        body = f"{mention_profile(actor)} {verb} {description}."
        title = build_title(rows, "booked")
        messages.append(Message(recipient, "bookingCreated", title, body, rows[0]))
    return messages


def build_conflict_messages(
    write: BarnWrite, creator: Profile, refused_rows: Sequence[ScheduledRow]
) -> list[Message]:
    rows = sort_by_start(omit_seats_of_listed_classes(refused_rows))
    if not rows:
        return []
    description = describe_rows(write, rows, omitted_profiles=[creator])
    body = f"We couldn’t book {description}. {explain_conflicts(rows)}"
    return [Message(creator, "bookingConflict", build_title(rows, "not booked"), body, rows[0])]


def explain_conflicts(rows: Sequence[ScheduledRow]) -> str:
    codes = dict.fromkeys(row.conflict_code for row in rows if row.conflict_code)
    return " ".join(CONFLICT_EXPLANATIONS[code] for code in codes)


def build_move_messages(
    write: BarnWrite, actor: Profile, placements: Mapping[ScheduledRow, Placement]
) -> list[Message]:
    """Describe the rows that `placements` will change; call it before applying them."""
    moved_rows = [row for row in placements if placements[row] != Placement.model_validate(row)]
    participations = [
        *list_participations(write, moved_rows),
        *(Participation(placements[row].trainer_profile_id, row) for row in moved_rows),
    ]
    messages = []
    for recipient, rows in group_by_recipient(write, participations, excluded=actor).items():
        verb = "moved" if any(is_rescheduled(row, placements[row]) for row in rows) else "changed"
        description = describe_rows(write, rows, omitted_profiles=[actor, recipient])
        change = describe_placement_changes(
            write, {row: placements[row] for row in rows}, recipient
        )
        outcome = f"It’s now {change}" if len(rows) == 1 else f"They’re now {change}"
        body = f"{mention_profile(actor)} {verb} {description}. {end_sentence(outcome)}"
        messages.append(Message(recipient, "bookingMoved", build_title(rows, verb), body, rows[0]))
    return messages


def build_cancellation_messages(
    write: BarnWrite, actor: Profile, cancelled_rows: Sequence[ScheduledRow], reason: str | None
) -> list[Message]:
    """Describe a cancellation; call it while the classes still have their seats and waitlists."""
    participations = list_participations(write, cancelled_rows)
    messages = []
    for recipient, rows in group_by_recipient(write, participations, excluded=actor).items():
        description = describe_rows(write, rows, omitted_profiles=[actor, recipient])
        body = f"{mention_profile(actor)} cancelled {description}."
        if any(isinstance(row, Booking) and row.is_late_cancellation for row in rows):
            body += " This is a late cancellation."
        body += describe_reason(reason)
        title = build_title(rows, "cancelled")
        messages.append(Message(recipient, "bookingCancelled", title, body, rows[0]))
    return messages


def build_promotion_messages(
    write: BarnWrite, seats: Sequence[Booking], dropped_horses: Mapping[UUID, Horse]
) -> list[Message]:
    """Notify each client of their seats, without naming whoever freed them."""
    participations = [Participation(seat.client_profile_id, seat) for seat in seats]
    messages = []
    for recipient, rows in group_by_recipient(write, participations, excluded=None).items():
        description = describe_rows(write, rows, omitted_profiles=[recipient])
        body = f"You’re off the waitlist and have {description}."
        messages.append(Message(recipient, "waitlistPromoted", PROMOTION_TITLE, body, rows[0]))
        if recipient.account_id is None:
            messages += build_staff_promotion_messages(write, recipient, rows)
    return [*messages, *build_dropped_horse_messages(write, participations, dropped_horses)]


def build_staff_promotion_messages(
    write: BarnWrite, rider: Profile, seats: Sequence[ScheduledRow]
) -> list[Message]:
    """Ask the barn and the trainer to tell `rider`, who reads no message."""
    participations = [
        Participation(staff_id, seat)
        for seat in seats
        for staff_id in (write.barn.owner_profile_id, seat.trainer_profile_id)
    ]
    messages = []
    for staff, rows in group_by_recipient(write, participations, excluded=None).items():
        description = describe_rows(write, rows, omitted_profiles=[rider, staff])
        body = (
            f"{mention_profile(rider)} is off the waitlist and has {description}. "
            "They don’t use the app, so let them know."
        )
        messages.append(Message(staff, "waitlistPromoted", PROMOTION_TITLE, body, rows[0]))
    return messages


def build_dropped_horse_messages(
    write: BarnWrite, participations: Sequence[Participation], dropped_horses: Mapping[UUID, Horse]
) -> list[Message]:
    """Say which bookings lost their horse; the keys of `dropped_horses` are booking ids."""
    messages = []
    for horse in dict.fromkeys(dropped_horses.values()):
        horse_name = attribute_text(horse.name, horse.owner_profile_id)
        affected = [item for item in participations if dropped_horses.get(item.row.id) is horse]
        for recipient, rows in group_by_recipient(write, affected, excluded=None).items():
            dates = " or ".join(dict.fromkeys(embed_date(row.date) for row in rows))
            rides = "that ride has" if len(rows) == 1 else "those rides have"
            body = f"{horse_name} can’t make it on {dates}, so {rides} no horse yet."
            messages.append(
                Message(recipient, "bookingMoved", "Moved without the horse", body, rows[0])
            )
    return messages


def describe_reason(reason: str | None) -> str:
    return f" Reason: {end_sentence(reason)}" if reason else ""


def end_sentence(text: str) -> str:
    return text if text.endswith((".", "!", "?")) else f"{text}."
