"""Building and inserting `Booking` rows; no other module does either."""

from collections.abc import Sequence
from uuid import UUID

from tackboard.bookings.roster import copy_class_to_seat, remove_seated_clients_from_waitlists
from tackboard.bookings.schemas import NewBooking
from tackboard.bookings.series_records import set_original_date
from tackboard.models import Booking, GroupClass, Horse
from tackboard.transactions.direct_inserts import insert_rows
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite


def build_booking(write: BarnWrite, request: NewBooking, *, created_by: UUID) -> Booking:
    booking = Booking(**request.model_dump(), state="booked", created_by=created_by)
    booking.note_author_id = created_by if request.note else None
    if request.group_class_id is not None:
        group_class = get_row(write, GroupClass, request.group_class_id)
        copy_class_to_seat(group_class, booking)
        booking.original_date = group_class.original_date
    set_original_date(booking)
    if request.horse_id is not None:
        horse = get_row(write, Horse, request.horse_id)
        booking.horse_name = horse.name
        if request.kind == "training":
            booking.client_profile_id = horse.owner_profile_id
    return booking


def insert_bookings(write: BarnWrite, bookings: Sequence[Booking]) -> None:
    insert_rows(write, Booking, bookings)
    remove_seated_clients_from_waitlists(write, bookings)
