"""Who sees what: each row as a viewer may receive it, or None if it must not reach the phone."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tackboard import models
from tackboard.bookings.schemas import (
    BookingRecord,
    BusyBookingRecord,
    HorseBusyBookingRecord,
)
from tackboard.contacts.schemas import ContactDetailsRecord
from tackboard.events.schemas import BarnEventRecord
from tackboard.models.base import BarnRow
from tackboard.permissions import (
    IS_STAFF_CONDITION,
    can_manage_profile,
    can_manage_sign_up,
    can_see_booking,
    can_see_event,
    can_see_horse,
    is_client,
    is_staff,
    is_trainer,
)
from tackboard.profiles.schemas import ProfileRecord, ProfileSummary


@dataclass(frozen=True, kw_only=True)
class Viewer:
    session: Session
    barn: models.Barn
    profile: models.Profile
    today: date

    @cached_property
    def lesson_horse_ids(self) -> set[UUID]:
        return self.load_ids(
            models.Horse, models.Horse.owner_profile_id == self.barn.owner_profile_id
        )

    @cached_property
    def own_horse_ids(self) -> set[UUID]:
        return self.load_ids(models.Horse, models.Horse.owner_profile_id == self.profile.id)

    @cached_property
    def own_group_class_ids(self) -> set[UUID]:
        return self.load_ids(
            models.GroupClass, models.GroupClass.trainer_profile_id == self.profile.id
        )

    @cached_property
    def can_see_clients(self) -> bool:
        """A join code alone admits a client, so names wait until the barn assigns a trainer."""
        is_own = models.Assignment.client_profile_id == self.profile.id
        return is_staff(self.profile) or bool(
            self.load_ids(models.Assignment, is_own & ~models.Assignment.is_deleted)
        )

    @cached_property
    def staff_ids(self) -> set[UUID]:
        return self.load_ids(models.Profile, IS_STAFF_CONDITION)

    def load_ids(self, model: type[BarnRow], condition: ColumnElement[bool]) -> set[UUID]:
        query = select(model.id).where(model.barn_id == self.barn.id, condition)
        return set(self.session.scalars(query))


def build_profile_view(
    viewer: Viewer, profile: models.Profile
) -> ProfileRecord | ProfileSummary | None:
    if can_see_row(viewer, profile):
        return ProfileRecord.model_validate(profile)
    if is_client(profile) and not viewer.can_see_clients:
        return None
    if profile.is_member or profile.state == "removed":
        return ProfileSummary.model_validate(profile)
    return None


def build_contact_view(
    viewer: Viewer, details: models.ContactDetails
) -> ContactDetailsRecord | None:
    if details.is_deleted:
        return None
    if can_see_row(viewer, details):
        return ContactDetailsRecord.model_validate(details)
    if details.profile_id in viewer.staff_ids:
        record = ContactDetailsRecord.model_validate(details)
        return record.model_copy(update={"emergency_contacts": [], "safety_note": ""})
    return None


def build_event_view(viewer: Viewer, event: BarnEventRecord) -> BarnEventRecord:
    if is_staff(viewer.profile):
        return event
    horse_ids = [horse_id for horse_id in event.horse_ids if horse_id in viewer.own_horse_ids]
    return event.model_copy(update={"horse_ids": horse_ids})


def build_booking_view(
    viewer: Viewer, booking: BookingRecord
) -> BookingRecord | BusyBookingRecord | None:
    if can_see_booking(viewer.profile, booking):
        return booking
    if booking.state != "booked" or booking.date < viewer.today:
        return None
    is_lesson_horse_for_trainer = (
        is_trainer(viewer.profile) and booking.horse_id in viewer.lesson_horse_ids
    )
    if is_lesson_horse_for_trainer or booking.horse_id in viewer.own_horse_ids:
        return HorseBusyBookingRecord.model_validate(booking)
    return BusyBookingRecord.model_validate(booking)


def can_see_row(viewer: Viewer, row: models.SyncedRow) -> bool:
    """Tell whether `viewer` receives `row` in full; mypy requires a case for every model."""
    profile = viewer.profile
    match row:
        case models.BarnHours() | models.Venue() | models.VenueBlock() | models.GroupClass():
            return True
        case models.TrainerDefaults() | models.TrainerHours() | models.HoursException():
            return True
        case models.HorseLimit() | models.HorseLimitOverride() | models.MirroredBusyTime():
            return True
        case models.BookingPolicy() | models.Level():
            return True
        case models.Profile():
            return can_manage_profile(profile, row.id)
        case models.ContactDetails():
            is_for_client = row.profile_id not in viewer.staff_ids
            return can_manage_profile(profile, row.profile_id) or (
                is_for_client and is_staff(profile)
            )
        case models.Assignment() | models.RiderLevel():
            return is_staff(profile) or row.client_profile_id == profile.id
        case models.Horse():
            return can_see_horse(profile, row)
        case models.HorseRestPeriod():
            return is_staff(profile) or row.horse_id in viewer.own_horse_ids
        case models.Booking() | models.Series():
            return row.kind == "class" or can_see_booking(profile, row)
        case models.WaitlistEntry() if is_trainer(profile):
            return row.group_class_id in viewer.own_group_class_ids
        case models.WaitlistEntry() | models.Package() | models.Tuition():
            return can_manage_profile(profile, row.client_profile_id)
        case models.BarnEvent():
            return can_see_event(profile, row)
        case models.EventSignUp():
            return can_manage_sign_up(profile, row.profile_id)
        case models.Notification():
            return row.profile_id == profile.id
