"""Finding the profiles that a change to bookings and classes concerns."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.roster import list_seats, list_waitlist_entries
from tackboard.models import Booking, GroupClass, Profile, WaitlistEntry
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite


class Participation(NamedTuple):
    profile_id: UUID
    row: ScheduledRow


def list_participations(write: BarnWrite, rows: Sequence[ScheduledRow]) -> list[Participation]:
    """Pair each row with its trainer and its clients; those of a class are seated or waiting."""
    class_ids = [row.id for row in rows if isinstance(row, GroupClass)]
    roster_rows: list[Booking | WaitlistEntry] = [
        *list_seats(write, class_ids),
        *list_waitlist_entries(write, class_ids),
    ]
    client_ids_by_class_id = defaultdict(list)
    for roster_row in roster_rows:
        client_ids_by_class_id[roster_row.group_class_id].append(roster_row.client_profile_id)

    participations = []
    for row in omit_seats_of_listed_classes(rows):
        client_ids = (
            [row.client_profile_id] if isinstance(row, Booking) else client_ids_by_class_id[row.id]
        )
        for profile_id in (row.trainer_profile_id, *client_ids):
            participations.append(Participation(profile_id, row))
    return participations


def group_by_recipient(
    write: BarnWrite, participations: Iterable[Participation], *, excluded: Profile | None
) -> dict[Profile, list[ScheduledRow]]:
    """Return the rows of each current member other than `excluded`, in order of start time."""
    rows_by_profile_id = defaultdict(list)
    for profile_id, row in dict.fromkeys(participations):
        rows_by_profile_id[profile_id].append(row)
    profiles = [get_row(write, Profile, profile_id) for profile_id in rows_by_profile_id]
    return {
        profile: sort_by_start(rows_by_profile_id[profile.id])
        for profile in profiles
        if profile.is_member and profile is not excluded
    }


def omit_seats_of_listed_classes(rows: Sequence[ScheduledRow]) -> list[ScheduledRow]:
    """Omit the seats of each class in `rows`, so that a message counts the class once."""
    class_ids = {row.id for row in rows if isinstance(row, GroupClass)}
    return [
        row for row in rows if isinstance(row, GroupClass) or row.group_class_id not in class_ids
    ]


def sort_by_start(rows: Iterable[ScheduledRow]) -> list[ScheduledRow]:
    return sorted(rows, key=lambda row: (row.date, row.start or ""))
