"""Paging through a profile's past bookings."""

from datetime import date
from itertools import starmap
from uuid import UUID

import msgspec
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Date, Select, Text, Uuid, bindparam, cast, false, or_, select, tuple_
from sqlalchemy.orm import Session

from tackboard.availability.intervals import WHOLE_DAY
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
PAGE_COLUMNS = [
    cast(column, Text).label(f"{column.name}_text") if isinstance(column.type, Uuid) else column
    for column in RECORD_COLUMNS
]
UPPER_BOUND = tuple_(
    bindparam("date", type_=Date), bindparam("start", type_=Text), bindparam("id", type_=Uuid)
)
PAGE_QUERY = (
    select(*PAGE_COLUMNS)
    .where(tuple_(*SORT_COLUMNS) < UPPER_BOUND)
    .order_by(*(column.desc() for column in SORT_COLUMNS))
    # The extra row tells whether another page follows.
    .limit(PAGE_SIZE + 1)
)
IS_CLIENT = Booking.client_profile_id == bindparam("profile_id")
IS_TRAINER = Booking.trainer_profile_id == bindparam("profile_id")
BARN_PAGE_QUERY = PAGE_QUERY.where(Booking.barn_id == bindparam("barn_id"))
CLIENT_PAGE_QUERY = PAGE_QUERY.where(IS_CLIENT)
# A trainer is the client of their own horse's training days.
TRAINER_PAGE_QUERY = PAGE_QUERY.where(or_(IS_TRAINER, IS_CLIENT))

# The fields of `BookingRecord`, without validation.
PageItem = msgspec.defstruct("PageItem", FIELD_NAMES, rename="camel", gc=False)


def encode_history_page(
    session: Session, barn: Barn, profile: Profile, cursor: str | None
) -> bytes:
    """Return the JSON of the `BookingPage` after `cursor`: bookings before today, newest first.

    msgspec encodes the rows, because Pydantic takes longer to encode them than they take to load.
    """
    today = convert_to_barn_time(get_current_instant(), barn.time_zone).date
    upper_bound = (today, WHOLE_DAY.start, UUID(int=0))
    if cursor is not None:
        upper_bound = min(upper_bound, decode_cursor(cursor))
    parameters = dict(zip(("date", "start", "id"), upper_bound, strict=True))
    parameters |= {"barn_id": barn.id, "profile_id": profile.id}
    rows = session.connection().execute(get_page_query(profile), parameters).all()

    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = f"{last_row.date}_{last_row.start or WHOLE_DAY.start}_{last_row.id_text}"
    items = list(starmap(PageItem, rows[:PAGE_SIZE]))
    return msgspec.json.encode({"items": items, "nextCursor": next_cursor})


def get_page_query(profile: Profile) -> Select[*tuple[object, ...]]:
    """Express `can_see_booking` on the columns whose indexes serve the role."""
    if not profile.is_member:
        return PAGE_QUERY.where(false())
    if can_manage_barn(profile):
        return BARN_PAGE_QUERY
    return CLIENT_PAGE_QUERY if is_client(profile) else TRAINER_PAGE_QUERY


def decode_cursor(cursor: str) -> tuple[date, str, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidFieldError("cursor", "cursor must be the nextCursor of a page") from error
