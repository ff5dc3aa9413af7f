"""Giving free seats to waiting clients."""

from collections.abc import Collection
from uuid import UUID, uuid4

from tackboard.booking_rules.batch_check import list_row_conflicts
from tackboard.bookings.insertion import build_booking, insert_bookings
from tackboard.bookings.roster import list_waitlist_entries
from tackboard.bookings.schemas import NewBooking
from tackboard.models import Booking, GroupClass, Horse, Profile, WaitlistEntry
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite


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
    insert_bookings(write, seats)
    return seats


def build_seat(write: BarnWrite, waitlist_entry: WaitlistEntry) -> Booking:
    group_class = get_row(write, GroupClass, waitlist_entry.group_class_id)
    horse = get_row(write, Horse, waitlist_entry.horse_id) if waitlist_entry.horse_id else None
    request = NewBooking(
        id=uuid4(),
        kind="lesson",
        group_class_id=group_class.id,
        trainer_profile_id=group_class.trainer_profile_id,
        date=group_class.date,
        client_profile_id=waitlist_entry.client_profile_id,
        # A deleted horse would fail the rules permanently, so the client is seated without it.
        horse_id=horse.id if horse and not horse.is_deleted else None,
    )
    # Not the actor, whose id would tell this client who had the seat before.
    return build_booking(write, request, created_by=waitlist_entry.client_profile_id)
