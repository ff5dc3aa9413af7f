"""Who sees what: each row as a viewer may receive it, or None if it must not reach the phone."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tackboard.barns.access import EXCLUDED_STATES
from tackboard.barns.models import Barn
from tackboard.barns.schemas import BarnCard, BarnRecord
from tackboard.bookings.models import Booking
from tackboard.bookings.schemas import (
    BookingRecord,
    BusyBookingRecord,
    LessonHorseBusyBookingRecord,
)
from tackboard.database import BarnRow
from tackboard.group_classes.models import GroupClass, WaitlistEntry
from tackboard.horses.models import Horse, HorseRestPeriod
from tackboard.memberships.models import Assignment, Profile
from tackboard.memberships.schemas import ProfileRecord, ProfileSummary


@dataclass(frozen=True, kw_only=True)
class Viewer:
    session: Session
    barn: Barn
    profile: Profile
    today: date

    @cached_property
    def lesson_horse_ids(self) -> set[UUID]:
        return self.load_ids(Horse, Horse.owner_profile_id == self.barn.owner_profile_id)

    @cached_property
    def own_horse_ids(self) -> set[UUID]:
        return self.load_ids(Horse, Horse.owner_profile_id == self.profile.id)

    @cached_property
    def own_group_class_ids(self) -> set[UUID]:
        return self.load_ids(GroupClass, GroupClass.trainer_profile_id == self.profile.id)

    def load_ids(self, model: type[BarnRow], condition: ColumnElement[bool]) -> set[UUID]:
        query = select(model.id).where(model.barn_id == self.barn.id, condition)
        return set(self.session.scalars(query))


def build_barn_view(barn: Barn, profile: Profile) -> BarnRecord | BarnCard:
    if not profile.is_member:
        card = BarnCard.model_validate(barn)
        if profile.state in EXCLUDED_STATES and not barn.listed:
            card.cover_photo_id = None
        return card
    record = BarnRecord.model_validate(barn)
    if profile.role != "barn":
        record.join_code = None
    return record


def build_profile_view(viewer: Viewer, profile: Profile) -> ProfileRecord | ProfileSummary | None:
    if viewer.profile.role == "barn" or profile.id == viewer.profile.id:
        return ProfileRecord.model_validate(profile)
    if profile.is_member or profile.state == "removed":
        return ProfileSummary.model_validate(profile)
    return None


def build_booking_view(
    viewer: Viewer, booking: BookingRecord
) -> BookingRecord | BusyBookingRecord | None:
    if can_see_booking(viewer.profile, booking):
        return booking
    if booking.state != "booked" or booking.date < viewer.today:
        return None
    if viewer.profile.role == "trainer" and booking.horse_id in viewer.lesson_horse_ids:
        return LessonHorseBusyBookingRecord.model_validate(booking)
    return BusyBookingRecord.model_validate(booking)


def can_see_booking(profile: Profile, booking: Booking | BookingRecord) -> bool:
    participant_ids = (booking.trainer_profile_id, booking.client_profile_id)
    return profile.role == "barn" or profile.id in participant_ids


def can_see_horse(profile: Profile, horse: Horse) -> bool:
    return profile.role != "client" or horse.owner_profile_id == profile.id


def can_see_row(viewer: Viewer, row: object) -> bool:
    """Decide for the rows that are sent whole or not at all; unlisted kinds go to every member."""
    profile = viewer.profile
    match row, profile.role:
        case Horse() as horse, _:
            return can_see_horse(profile, horse)
        case HorseRestPeriod() as rest_period, "client":
            return rest_period.horse_id in viewer.own_horse_ids
        case (Assignment() | WaitlistEntry()) as client_row, "client":
            return client_row.client_profile_id == profile.id
        case WaitlistEntry() as entry, "trainer":
            return entry.group_class_id in viewer.own_group_class_ids
        case _:
            return True
