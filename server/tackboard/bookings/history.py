"""Paging through a profile's past bookings."""

from uuid import UUID

import msgspec
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, Text, Uuid, cast, false, or_, select, tuple_
from sqlalchemy.orm import Session

from tackboard.availability.intervals import WHOLE_DAY
from tackboard.booking_rules.entries import ColumnRow
from tackboard.bookings.records import FIELD_NAMES, RECORD_COLUMNS
from tackboard.core.clock import convert_to_barn_time, get_current_instant
from tackboard.core.errors import InvalidFieldError
from tackboard.core.schemas import CalendarDate, StartTime
from tackboard.models import Barn, Booking, Profile
from tackboard.models.bookings import START_SORT_KEY
from tackboard.permissions import can_manage_barn, is_client

PAGE_SIZE = 1000

SORT_COLUMNS = (Booking.date, START_SORT_KEY, Booking.id)
CURSOR_ADAPTER = TypeAdapter(tuple[CalendarDate, StartTime, UUID])

# Ids stay text, because creating a page's 8,000 UUID objects only to print them is slow.
PAGE_QUERY = select(
    *(
        cast(column, Text).label(f"{column.name}_text") if isinstance(column.type, Uuid) else column
        for column in RECORD_COLUMNS
    )
)
# The fields of `BookingRecord`, without validation.
PageItem = msgspec.defstruct("PageItem", FIELD_NAMES, rename="camel")


def encode_history_page(
    session: Session, barn: Barn, profile: Profile, cursor: str | None
) -> bytes:
    """Return the JSON of the `BookingPage` after `cursor`: bookings before today, newest first.

    msgspec encodes the rows, because Pydantic takes longer to encode them than they take to load.
    """
    today = convert_to_barn_time(get_current_instant(), barn.time_zone).date
    query = (
        PAGE_QUERY.where(build_visibility_filter(profile), Booking.date < today)
        .order_by(*(column.desc() for column in SORT_COLUMNS))
        # The extra row tells whether another page follows.
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        query = query.where(build_cursor_filter(cursor))
    rows = session.connection().execute(query).all()
    items = [PageItem(*row) for row in rows[:PAGE_SIZE]]
    next_cursor = encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
    return msgspec.json.encode({"items": items, "nextCursor": next_cursor})


def build_visibility_filter(profile: Profile) -> ColumnElement[bool]:
    """Express `can_see_booking` on the columns whose indexes serve the role."""
    if not profile.is_member:
        return false()
    if can_manage_barn(profile):
        return Booking.barn_id == profile.barn_id
    if is_client(profile):
        return Booking.client_profile_id == profile.id
    # A trainer is the client of their own horse's training days.
    return or_(Booking.trainer_profile_id == profile.id, Booking.client_profile_id == profile.id)


def encode_cursor(row: ColumnRow) -> str:
    return f"{row.date}_{row.start or WHOLE_DAY.start}_{row.id_text}"


def build_cursor_filter(cursor: str) -> ColumnElement[bool]:
    try:
        sort_key = CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidFieldError("cursor", "cursor must be the nextCursor of a page") from error
    return tuple_(*SORT_COLUMNS) < sort_key
