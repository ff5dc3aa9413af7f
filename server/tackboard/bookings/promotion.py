"""Giving free seats to waiting clients."""

from dataclasses import replace
from uuid import uuid4

from sqlalchemy import bindparam, func, select

from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.rules import RuleContext
from tackboard.booking_rules.schedule_loader import load_rule_context
from tackboard.bookings.booking_horses import check_with_optional_horses
from tackboard.bookings.insertion import build_booking, insert_bookings
from tackboard.bookings.messages import build_promotion_messages
from tackboard.bookings.schemas import NewBooking
from tackboard.models import Booking, GroupClass, Profile, WaitlistEntry
from tackboard.notifications.service import Message
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite

SEAT_COUNT = (
    select(func.count())
    .where(Booking.group_class_id == GroupClass.id, Booking.state == "booked")
    .scalar_subquery()
)
# Every push runs this while it holds the barn's lock, so it is built once.
PROMOTABLE_ENTRIES_QUERY = (
    select(WaitlistEntry, Profile)
    .join(GroupClass, GroupClass.id == WaitlistEntry.group_class_id)
    .join(Profile, Profile.id == WaitlistEntry.client_profile_id)
    .where(
        WaitlistEntry.barn_id == bindparam("barn_id"),
        ~WaitlistEntry.is_deleted,
        GroupClass.date >= bindparam("today"),
        GroupClass.capacity > SEAT_COUNT,
    )
    .order_by(GroupClass.date, GroupClass.start, WaitlistEntry.position)
)


def promote_waiting_clients(write: BarnWrite) -> list[Message]:
    """Give each free seat in the barn to the first waiting client who can ride.

    The caller sends the returned messages with its own, so that each person gets one.
    """
    if write.barn.has_access_ended(write.now):
        return []
    parameters = {"barn_id": write.barn.id, "today": write.barn_time.date}
    entries_by_seat = {
        build_seat(write, entry): entry
        for entry, client in write.session.execute(PROMOTABLE_ENTRIES_QUERY, parameters).all()
        if client.is_member and not client.has_access_ended(write.now)
    }
    candidates = list(entries_by_seat)
    if not candidates:
        return []
    context = load_promotion_context(write, entries_by_seat)
    result = check_with_optional_horses(write, candidates, context, optional_for=candidates)
    refused_ids = {conflict.booking_id for conflict in result.conflicts}
    seats = [seat for seat in candidates if seat.id not in refused_ids]
    insert_bookings(write, seats)
    return build_promotion_messages(write, seats, result.dropped_horses)


def load_promotion_context(
    write: BarnWrite, entries_by_seat: dict[Booking, WaitlistEntry]
) -> RuleContext:
    """A client's rules apply, so nobody is seated in a class that has started or cannot be held."""
    context = load_rule_context(write, list(map(build_entry, entries_by_seat)), is_staff=False)
    return replace(
        context,
        # These two were checked when the client joined the waitlist.
        policy_limits=replace(context.policy_limits, earliest_start=None, last_date=None),
        exempt_ids={seat.id for seat, entry in entries_by_seat.items() if entry.is_added_by_staff},
    )


def build_seat(write: BarnWrite, waitlist_entry: WaitlistEntry) -> Booking:
    group_class = get_row(write, GroupClass, waitlist_entry.group_class_id)
    request = NewBooking(
        id=uuid4(),
        kind="lesson",
        group_class_id=group_class.id,
        trainer_profile_id=group_class.trainer_profile_id,
        date=group_class.date,
        client_profile_id=waitlist_entry.client_profile_id,
        horse_id=waitlist_entry.horse_id,
    )
    # Not the actor, whose id would tell this client who had the seat before.
    return build_booking(write, request, created_by=waitlist_entry.client_profile_id)
