"""Building the response that updates a phone's replica to the barn's revision."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from tackboard import models
from tackboard.availability.schemas import (
    BarnHoursRecord,
    BookingPolicyRecord,
    HorseLimitOverrideRecord,
    HorseLimitRecord,
    HoursExceptionRecord,
    TrainerDefaultsRecord,
    TrainerHoursRecord,
    VenueBlockRecord,
    VenueRecord,
)
from tackboard.barns.schemas import CategoryRecord
from tackboard.barns.views import build_barn_view
from tackboard.bookings.records import list_current_bookings
from tackboard.bookings.schemas import BookingRecord, BusyBookingRecord
from tackboard.busy_times.schemas import MirroredBusyRecord
from tackboard.contacts.reachability import list_email_reachability
from tackboard.core.clock import convert_to_barn_time, get_current_instant
from tackboard.events.schemas import BarnEventRecord, EventSignUpRecord
from tackboard.group_classes.schemas import GroupClassRecord, WaitlistEntryRecord
from tackboard.horses.schemas import HorseRecord, HorseRestPeriodRecord
from tackboard.levels.schemas import LevelRecord, RiderLevelRecord
from tackboard.models.notifications import OWN_MEMBERSHIP_TYPES
from tackboard.notifications.schemas import NotificationRecord
from tackboard.packages.schemas import PackageRecord, TuitionRecord
from tackboard.permissions import is_staff
from tackboard.profiles.schemas import AssignmentRecord, ProfileRecord
from tackboard.series.schemas import SeriesRecord
from tackboard.sync.changed_rows import Pull, add_removed_id, collect_records, list_changed_rows
from tackboard.sync.schemas import PullResponse
from tackboard.sync.stored_changes import list_stored_ids
from tackboard.sync.visibility import (
    Viewer,
    build_booking_view,
    build_contact_view,
    build_event_view,
    build_profile_view,
)

# A phone that is further behind than this takes a snapshot.
MAX_REVISION_GAP = 2000
MAX_NOTIFICATION_COUNT = 200


def pull_changes(
    session: Session, barn: models.Barn, profile: models.Profile, since: int
) -> PullResponse:
    now = get_current_instant()
    today = convert_to_barn_time(now, barn.time_zone).date
    viewer = Viewer(session=session, barn=barn, profile=profile, today=today)

    if not profile.is_member:
        # Revision 0 makes the next pull a snapshot too, so approval brings the whole barn.
        response = PullResponse(
            revision=0,
            is_snapshot=True,
            server_time=now,
            barn=build_barn_view(barn, profile),
            profiles=[ProfileRecord.model_validate(profile)],
        )
        add_notifications(Pull(viewer, 0, response))
        if since > 0:
            response.stored_ids = list_stored_ids(session, profile, since)
        return response

    is_snapshot = since == 0 or not 0 <= barn.revision - since <= MAX_REVISION_GAP
    response = PullResponse(revision=barn.revision, is_snapshot=is_snapshot, server_time=now)
    if is_snapshot or since < barn.revision:
        pull = Pull(viewer, 0 if is_snapshot else since, response)
        add_barn(pull)
        add_availability(pull)
        add_members(pull)
        add_schedule(pull)
        add_events(pull)
        add_contacts(pull)
        add_notifications(pull)
    return response


def add_barn(pull: Pull) -> None:
    barn = pull.viewer.barn
    if pull.response.is_snapshot or barn.details_revision > pull.since:
        pull.response.barn = build_barn_view(barn, pull.viewer.profile)
        # A category is created only by a change to the barn's listing.
        categories = pull.viewer.session.scalars(
            select(models.Category).where(
                or_(models.Category.barn_id == barn.id, models.Category.barn_id.is_(None))
            )
        )
        pull.response.categories = [CategoryRecord.model_validate(row) for row in categories]


def add_availability(pull: Pull) -> None:
    response = pull.response
    for barn_hours in list_changed_rows(pull, models.BarnHours):
        response.barn_hours = BarnHoursRecord.model_validate(barn_hours)
    for policy in list_changed_rows(pull, models.BookingPolicy):
        response.booking_policy = BookingPolicyRecord.model_validate(policy)
    for trainer_defaults in list_changed_rows(pull, models.TrainerDefaults):
        response.trainer_defaults = TrainerDefaultsRecord.model_validate(trainer_defaults)
    response.trainer_hours = collect_records(pull, models.TrainerHours, TrainerHoursRecord)
    response.hours_exceptions = collect_records(pull, models.HoursException, HoursExceptionRecord)
    response.horse_limits = collect_records(pull, models.HorseLimit, HorseLimitRecord)
    response.horse_limit_overrides = collect_records(
        pull, models.HorseLimitOverride, HorseLimitOverrideRecord
    )
    response.venues = [
        VenueRecord.model_validate(row) for row in list_changed_rows(pull, models.Venue)
    ]
    response.venue_blocks = collect_records(pull, models.VenueBlock, VenueBlockRecord)


def add_members(pull: Pull) -> None:
    response = pull.response
    for profile in list_profiles(pull):
        if view := build_profile_view(pull.viewer, profile):
            response.profiles.append(view)
        else:
            add_removed_id(pull, profile.id)
    response.assignments = collect_records(pull, models.Assignment, AssignmentRecord)
    response.packages = collect_records(pull, models.Package, PackageRecord)
    response.tuitions = collect_records(pull, models.Tuition, TuitionRecord)
    response.levels = collect_records(pull, models.Level, LevelRecord)
    response.rider_levels = collect_records(pull, models.RiderLevel, RiderLevelRecord)
    response.horses = collect_records(pull, models.Horse, HorseRecord)
    response.horse_rest_periods = collect_records(
        pull, models.HorseRestPeriod, HorseRestPeriodRecord
    )


def list_profiles(pull: Pull) -> Sequence[models.Profile]:
    """List all profiles if the viewer's assignment changed, as that shows or hides the clients."""
    assignments = [] if pull.response.is_snapshot else list_changed_rows(pull, models.Assignment)
    if any(row.client_profile_id == pull.viewer.profile.id for row in assignments):
        query = select(models.Profile).filter_by(barn_id=pull.viewer.barn.id)
        return pull.viewer.session.scalars(query).all()
    return list_changed_rows(pull, models.Profile)


def add_schedule(pull: Pull) -> None:
    response = pull.response
    for booking in list_bookings(pull):
        match build_booking_view(pull.viewer, booking):
            case BookingRecord() as record:
                response.bookings.append(record)
            case BusyBookingRecord() as busy_record:
                response.busy_bookings.append(busy_record)
            case None:
                add_removed_id(pull, booking.id)
    response.busy_bookings += collect_records(pull, models.MirroredBusyTime, MirroredBusyRecord)
    response.group_classes = collect_records(pull, models.GroupClass, GroupClassRecord)
    response.series = collect_records(pull, models.Series, SeriesRecord)
    response.waitlist_entries = collect_records(pull, models.WaitlistEntry, WaitlistEntryRecord)


def list_bookings(pull: Pull) -> list[BookingRecord]:
    viewer = pull.viewer
    if pull.response.is_snapshot:
        # After a snapshot, the phone pages through past bookings with GET /bookings.
        return list_current_bookings(viewer.session, viewer.barn.id, viewer.today)
    return [BookingRecord.model_validate(values) for values in pull.changes.bookings]


def add_events(pull: Pull) -> None:
    events = collect_records(pull, models.BarnEvent, BarnEventRecord)
    pull.response.barn_events = [build_event_view(pull.viewer, event) for event in events]
    conditions = []
    if pull.response.is_snapshot:
        conditions.append(models.EventSignUp.barn_event_id.in_([event.id for event in events]))
    pull.response.event_sign_ups = collect_records(
        pull, models.EventSignUp, EventSignUpRecord, *conditions
    )


def add_contacts(pull: Pull) -> None:
    response = pull.response
    for details in list_changed_rows(pull, models.ContactDetails):
        if view := build_contact_view(pull.viewer, details):
            response.contact_details.append(view)
        else:
            add_removed_id(pull, details.id)
    # Accounts have no revision, so reachability is derived again with each changed booking.
    profile_ids = {profile.id for profile in response.profiles}
    profile_ids |= {booking.client_profile_id for booking in response.bookings}
    if profile_ids and is_staff(pull.viewer.profile):
        response.email_reachability = list_email_reachability(pull.viewer.session, profile_ids)


def add_notifications(pull: Pull) -> None:
    response = pull.response
    if response.is_snapshot:
        is_listed = build_inbox_filter(pull.viewer.profile)
        response.notifications = collect_records(
            pull, models.Notification, NotificationRecord, is_listed
        )
        return
    for values in pull.changes.notifications:
        record = NotificationRecord.model_validate(values)
        if values["is_deleted"]:
            add_removed_id(pull, record.id)
        else:
            response.notifications.append(record)


def build_inbox_filter(profile: models.Profile) -> ColumnElement[bool]:
    """Match the latest notifications that a snapshot gives `profile`."""
    latest_ids = (
        select(models.Notification.id)
        .where(models.Notification.profile_id == profile.id, ~models.Notification.is_deleted)
        .order_by(models.Notification.created_at.desc())
        .limit(MAX_NOTIFICATION_COUNT)
    )
    if not profile.is_member:
        latest_ids = latest_ids.where(models.Notification.type.in_(OWN_MEMBERSHIP_TYPES))
    return models.Notification.id.in_(latest_ids)
