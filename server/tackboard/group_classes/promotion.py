"""Giving free seats to waiting clients."""

from collections.abc import Collection
from uuid import UUID, uuid4

from tackboard.barns.rows import get_row
from tackboard.barns.writes import BarnWrite
from tackboard.bookings.batch_check import list_conflicts
from tackboard.bookings.entries import build_entry
from tackboard.bookings.models import Booking
from tackboard.bookings.schedule_loader import load_rule_context
from tackboard.group_classes.models import GroupClass, WaitlistEntry
from tackboard.group_classes.roster import (
    copy_class_to_seat,
    list_waitlist_entries,
    remove_seated_clients_from_waitlists,
)
from tackboard.horses.models import Horse
from tackboard.memberships.models import Profile


def promote_waiting_clients(write: BarnWrite, class_ids: Collection[UUID]) -> list[Booking]:
    """Give each free seat to the first waitlist entry that passes the rules; return the seats."""
    candidate_seats = [
        build_seat(write, waitlist_entry)
        for waitlist_entry in list_waitlist_entries(write, class_ids)
        if get_row(write, Profile, waitlist_entry.client_profile_id).is_member
    ]
    if not candidate_seats:
        return []
    entries = [build_entry(seat) for seat in candidate_seats]
    # A client's booking window applies, so nobody is seated in a class that has started.
    conflicts = list_conflicts(entries, load_rule_context(write, entries, is_staff=False))
    refused_ids = {conflict.booking_id for conflict in conflicts}
    seats = [seat for seat in candidate_seats if seat.id not in refused_ids]
    for seat in seats:
        write.add_row(seat)
    remove_seated_clients_from_waitlists(write, seats)
    return seats


def build_seat(write: BarnWrite, waitlist_entry: WaitlistEntry) -> Booking:
    horse_id = waitlist_entry.horse_id
    seat = Booking(
        id=uuid4(),
        kind="lesson",
        state="booked",
        group_class_id=waitlist_entry.group_class_id,
        client_profile_id=waitlist_entry.client_profile_id,
        horse_id=horse_id,
        horse_name=get_row(write, Horse, horse_id).name if horse_id else None,
        # Not the actor, whose id would tell this client who had the seat before.
        created_by=waitlist_entry.client_profile_id,
    )
    copy_class_to_seat(get_row(write, GroupClass, waitlist_entry.group_class_id), seat)
    return seat
