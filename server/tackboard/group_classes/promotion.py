"""Giving free seats to waiting clients."""

from collections.abc import Collection
from uuid import UUID, uuid4

from tackboard.barns.rows import get_row
from tackboard.barns.writes import BarnWrite
from tackboard.bookings.batch_check import list_row_conflicts
from tackboard.bookings.models import Booking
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
    # A client's booking window applies, so nobody is seated in a class that has started.
    conflicts = list_row_conflicts(write, candidate_seats, is_staff=False)
    refused_ids = {conflict.booking_id for conflict in conflicts}
    seats = [seat for seat in candidate_seats if seat.id not in refused_ids]
    for seat in seats:
        write.add_row(seat)
    remove_seated_clients_from_waitlists(write, seats)
    return seats


def build_seat(write: BarnWrite, waitlist_entry: WaitlistEntry) -> Booking:
    seat = Booking(
        id=uuid4(),
        kind="lesson",
        state="booked",
        group_class_id=waitlist_entry.group_class_id,
        client_profile_id=waitlist_entry.client_profile_id,
        # Not the actor, whose id would tell this client who had the seat before.
        created_by=waitlist_entry.client_profile_id,
    )
    copy_class_to_seat(get_row(write, GroupClass, waitlist_entry.group_class_id), seat)
    horse = get_row(write, Horse, waitlist_entry.horse_id) if waitlist_entry.horse_id else None
    # A deleted horse would fail the rules for good, so the client is seated without it.
    if horse and not horse.is_deleted:
        seat.horse_id = horse.id
        seat.horse_name = horse.name
    return seat
