"""Paging through a profile's past bookings."""

from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session

from tackboard.availability.intervals import WHOLE_DAY
from tackboard.barns.models import Barn
from tackboard.bookings.models import Booking
from tackboard.bookings.schemas import BookingPage, BookingRecord
from tackboard.clock import convert_to_barn_time, get_current_instant
from tackboard.errors import InvalidFieldError
from tackboard.memberships.models import Profile
from tackboard.schemas import CalendarDate, StartTime

PAGE_SIZE = 1000

SORT_COLUMNS = (Booking.date, func.coalesce(Booking.start, WHOLE_DAY.start), Booking.id)
CURSOR_ADAPTER = TypeAdapter(tuple[CalendarDate, StartTime, UUID])

FIELD_NAMES = list(BookingRecord.model_fields)
RECORD_QUERY = select(*(Booking.__table__.columns[name] for name in FIELD_NAMES))
RECORDS_ADAPTER = TypeAdapter(list[BookingRecord])


def list_past_bookings(session: Session, profile: Profile, cursor: str | None) -> BookingPage:
    """Return the page after `cursor` of the bookings dated before today, newest first."""
    if not profile.is_member:
        return BookingPage(items=[], next_cursor=None)
    barn = session.get_one(Barn, profile.barn_id)
    today = convert_to_barn_time(get_current_instant(), barn.time_zone).date
    query = RECORD_QUERY.where(build_visibility_filter(profile), Booking.date < today)
    if cursor is not None:
        query = query.where(build_cursor_filter(cursor))
    # The extra row tells whether another page follows.
    rows = session.execute(
        query.order_by(*(column.desc() for column in SORT_COLUMNS)).limit(PAGE_SIZE + 1)
    ).all()
    records = RECORDS_ADAPTER.validate_python(
        [dict(zip(FIELD_NAMES, row, strict=True)) for row in rows[:PAGE_SIZE]],
        by_alias=False,
        by_name=True,
    )
    next_cursor = encode_cursor(records[-1]) if len(rows) > PAGE_SIZE else None
    return BookingPage(items=records, next_cursor=next_cursor)


def build_visibility_filter(profile: Profile) -> ColumnElement[bool]:
    """Express `can_see_booking` on the one column whose index serves the role."""
    match profile.role:
        case "barn":
            return Booking.barn_id == profile.barn_id
        case "trainer":
            return Booking.trainer_profile_id == profile.id
        case "client":
            return Booking.client_profile_id == profile.id


def encode_cursor(record: BookingRecord) -> str:
    return f"{record.date}_{record.start or WHOLE_DAY.start}_{record.id}"


def build_cursor_filter(cursor: str) -> ColumnElement[bool]:
    try:
        sort_key = CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidFieldError("cursor", "cursor must be the nextCursor of a page") from error
    return tuple_(*SORT_COLUMNS) < sort_key
