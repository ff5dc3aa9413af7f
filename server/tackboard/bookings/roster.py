"""The seats and waitlist entries of group classes."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from tackboard.bookings.placement import Placement, apply_placement
from tackboard.models import Booking, GroupClass, WaitlistEntry
from tackboard.transactions.rows import delete_rows, resync_rows
from tackboard.transactions.writes import BarnWrite


def list_seats(write: BarnWrite, class_ids: Collection[UUID]) -> Sequence[Booking]:
    if not class_ids:
        return []
    return write.session.scalars(
        select(Booking)
        .where(Booking.group_class_id.in_(class_ids), Booking.state == "booked")
        .order_by(Booking.date, Booking.id)
    ).all()


def list_waitlist_entries(write: BarnWrite, class_ids: Collection[UUID]) -> Sequence[WaitlistEntry]:
    if not class_ids:
        return []
    return write.session.scalars(
        select(WaitlistEntry)
        .where(WaitlistEntry.group_class_id.in_(class_ids), ~WaitlistEntry.is_deleted)
        .order_by(WaitlistEntry.position)
    ).all()


def copy_class_to_seat(group_class: GroupClass, seat: Booking) -> None:
    apply_placement(seat, Placement.model_validate(group_class))
    seat.category_id = group_class.category_id
    seat.group_class_title = group_class.title


def remove_waitlist_entries(write: BarnWrite, entries: Sequence[WaitlistEntry]) -> None:
    """Delete `entries`, and renumber the rest of each waitlist from 1."""
    delete_rows(write, *entries)
    entry_counts: Counter[UUID] = Counter()
    for entry in list_waitlist_entries(write, {entry.group_class_id for entry in entries}):
        entry_counts[entry.group_class_id] += 1
        entry.position = entry_counts[entry.group_class_id]


def remove_seated_clients_from_waitlists(write: BarnWrite, bookings: Sequence[Booking]) -> None:
    seat_ids = {
        (booking.group_class_id, booking.client_profile_id): booking.id
        for booking in bookings
        if booking.group_class_id and booking.state == "booked"
    }
    entries = list_waitlist_entries(write, {class_id for class_id, _ in seat_ids})
    for entry in entries:
        entry.seat_id = seat_ids.get((entry.group_class_id, entry.client_profile_id))
    remove_waitlist_entries(write, [entry for entry in entries if entry.seat_id])


def resync_waitlist_entries(write: BarnWrite, class_ids: Collection[UUID]) -> None:
    """Send the entries again, since a class's trainer and date decide which phones have them."""
    resync_rows(write, WaitlistEntry, WaitlistEntry.group_class_id.in_(class_ids))
