"""The phrases with which notifications name bookings and classes.

Every `rows` parameter is a non-empty sequence in order of start time.
"""

from collections.abc import Iterable, Mapping, Sequence
from typing import TypeVar

from tackboard.booking_rules.entries import ScheduledRow, build_entry
from tackboard.bookings.date_phrases import describe_dates, join_phrases
from tackboard.bookings.placement import Placement, is_rescheduled
from tackboard.models import Booking, Profile, Venue
from tackboard.notifications.markup import attribute_text, embed_time, mention_profile
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite

ValueT = TypeVar("ValueT")

# The singular and plural for each entry kind; None stands for a mix of kinds.
NOUNS = {
    "lesson": ("lesson", "lessons"),
    "training": ("training day", "training days"),
    "class": ("class", "classes"),
    "seat": ("class spot", "class spots"),
    None: ("session", "sessions"),
}


def build_title(rows: Sequence[ScheduledRow], outcome: str) -> str:
    singular, plural = NOUNS[find_shared_kind(rows)]
    noun = singular if len(rows) == 1 else plural
    return f"{noun.capitalize()} {outcome}"


def describe_rows(
    write: BarnWrite, rows: Sequence[ScheduledRow], *, omitted_profiles: Sequence[Profile]
) -> str:
    """Return a phrase such as "a lesson for Emma Ward on Tue, Jan 12 at 4:00 PM"."""
    participants = list_participant_phrases(write, rows, omitted_profiles)
    dates = describe_dates((row.date, describe_start_time(row)) for row in rows)
    return " ".join([describe_subject(rows), *participants, dates])


def describe_placement_changes(
    write: BarnWrite, placements: Mapping[ScheduledRow, Placement], recipient: Profile
) -> str:
    """Name the trainers, locations and times of `placements` that differ from their rows'."""
    trainers, locations, dates_with_times = [], [], []
    for row, placement in placements.items():
        if placement.trainer_profile_id != row.trainer_profile_id:
            trainer = get_row(write, Profile, placement.trainer_profile_id)
            trainers.append(f"with {'you' if trainer is recipient else mention_profile(trainer)}")
        if (placement.venue_id, placement.off_site_text) != (row.venue_id, row.off_site_text):
            locations.append(describe_location(write, row, placement))
        if is_rescheduled(row, placement):
            dates_with_times.append((placement.date, describe_time_range(placement)))
    phrases = [join_phrases(list(dict.fromkeys(names))) for names in (trainers, locations) if names]
    if dates_with_times:
        phrases.append(describe_dates(dates_with_times))
    return " ".join(phrases)


def describe_subject(rows: Sequence[ScheduledRow]) -> str:
    kind = find_shared_kind(rows)
    bookings = [row for row in rows if isinstance(row, Booking)]
    if kind == "class":
        return describe_classes(rows)
    if kind == "seat" and len({seat.client_profile_id for seat in bookings}) == 1:
        return f"a spot in {describe_classes(rows)}"
    singular, plural = NOUNS[kind]
    subject = f"a {singular}" if len(rows) == 1 else f"{len(rows)} {plural}"
    horse_name = find_shared_value(booking.horse_name for booking in bookings)
    if kind == "training" and horse_name:
        return f"{subject} for {attribute_text(horse_name, bookings[0].client_profile_id)}"
    return subject


def describe_classes(rows: Sequence[ScheduledRow]) -> str:
    title = find_shared_value(
        row.group_class_title if isinstance(row, Booking) else row.title for row in rows
    )
    if title is None:
        return f"{len(rows)} classes"
    return title if len(rows) == 1 else f"{len(rows)} {title} classes"


def list_participant_phrases(
    write: BarnWrite, rows: Sequence[ScheduledRow], omitted_profiles: Sequence[Profile]
) -> list[str]:
    entries = [build_entry(row) for row in rows]
    # A training day has no rider: its subject names the horse.
    rider_id = find_shared_value(
        None if entry.kind == "training" else entry.client_profile_id for entry in entries
    )
    trainer_id = find_shared_value(entry.trainer_profile_id for entry in entries)
    omitted_ids = {profile.id for profile in omitted_profiles}
    return [
        f"{preposition} {mention_profile(get_row(write, Profile, profile_id))}"
        for preposition, profile_id in (("for", rider_id), ("with", trainer_id))
        if profile_id is not None and profile_id not in omitted_ids
    ]


def describe_location(write: BarnWrite, row: ScheduledRow, placement: Placement) -> str:
    if placement.venue_id is not None:
        return f"at {get_row(write, Venue, placement.venue_id).name}"
    if not placement.off_site_text:
        return "without a venue"
    # A booking's may be its client's home address.
    if isinstance(row, Booking):
        return f"at {attribute_text(placement.off_site_text, row.client_profile_id)}"
    return f"at {placement.off_site_text}"


def describe_start_time(row: ScheduledRow) -> str:
    return f" at {embed_time(row.start)}" if row.start else ""


def describe_time_range(placement: Placement) -> str:
    if placement.start and placement.end:
        return f" from {embed_time(placement.start)} to {embed_time(placement.end)}"
    return ""


def find_shared_kind(rows: Sequence[ScheduledRow]) -> str | None:
    return find_shared_value(build_entry(row).kind for row in rows)


def find_shared_value(values: Iterable[ValueT]) -> ValueT | None:
    distinct_values = set(values)
    return distinct_values.pop() if len(distinct_values) == 1 else None
