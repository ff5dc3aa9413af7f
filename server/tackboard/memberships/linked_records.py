"""Moving the records of a person's old profile to the one that it is linked into."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from tackboard.booking_rules.entries import ScheduledRow
from tackboard.bookings.roster import list_seats, remove_waitlist_entries, resync_waitlist_entries
from tackboard.bookings.upcoming import list_upcoming_rows, require_no_double_booking
from tackboard.contacts.service import merge_contact_details
from tackboard.events.sign_ups import delete_duplicate_sign_ups
from tackboard.horses.service import resync_owner_dependent_rows
from tackboard.levels.service import copy_rider_level
from tackboard.models import (
    Assignment,
    Booking,
    EventSignUp,
    GroupClass,
    Horse,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    MirroredBusyTime,
    Package,
    Profile,
    Series,
    TrainerHours,
    Tuition,
    WaitlistEntry,
)
from tackboard.models.base import BarnRow
from tackboard.profiles.assignments import find_assignment, set_client_trainer
from tackboard.transactions.rows import delete_rows, list_rows, resync_rows
from tackboard.transactions.writes import ProfileWrite

# The foreign keys that are pointed at the new profile. Those that are unique per profile have
# their rows' values copied instead. Notifications, mutation results and delegates keep the old id.
REASSIGNED_COLUMNS: dict[type[BarnRow], list[InstrumentedAttribute[UUID | None]]] = {
    Assignment: [Assignment.trainer_profile_id],
    Booking: [
        Booking.cancelled_by,
        Booking.client_profile_id,
        Booking.created_by,
        Booking.note_author_id,
        Booking.trainer_note_author_id,
        Booking.trainer_profile_id,
    ],
    EventSignUp: [EventSignUp.profile_id],
    GroupClass: [GroupClass.created_by, GroupClass.trainer_profile_id],
    Horse: [Horse.assigned_trainer_id, Horse.owner_profile_id],
    HorseLimitOverride: [HorseLimitOverride.trainer_profile_id],
    HoursException: [HoursException.trainer_profile_id],
    MirroredBusyTime: [MirroredBusyTime.trainer_profile_id],
    Series: [
        Series.client_profile_id,
        Series.created_by,
        Series.note_author_id,
        Series.trainer_profile_id,
    ],
    Package: [Package.client_profile_id],
    Tuition: [Tuition.client_profile_id],
    WaitlistEntry: [WaitlistEntry.client_profile_id],
}


def move_records(write: ProfileWrite, old_profile: Profile, new_profile: Profile) -> None:
    rows_to_check = list_rows_to_check(write, old_profile, new_profile)
    copy_assignment(write, old_profile, new_profile)
    copy_rider_level(write, old_profile, new_profile)
    copy_hours_and_limit(write, old_profile, new_profile)
    merge_contact_details(write, old_profile, new_profile)
    delete_replaced_overrides(write, old_profile, new_profile)
    delete_duplicate_sign_ups(write, old_profile, new_profile)
    for model, columns in REASSIGNED_COLUMNS.items():
        for column in columns:
            resync_rows(write, model, column == old_profile.id, **{column.key: new_profile.id})
    require_no_double_booking(write, new_profile, rows_to_check)
    remove_redundant_waitlist_entries(write, new_profile)
    resync_newly_visible_rows(write, new_profile)


def list_rows_to_check(
    write: ProfileWrite, old_profile: Profile, new_profile: Profile
) -> list[ScheduledRow]:
    """Return the upcoming rows that the link could double-book; past ones may overlap."""
    new_rows = list_upcoming_rows(write, new_profile)
    new_dates = {row.date for row in new_rows}
    return [
        # These can overlap a lesson of the old profile that is in progress.
        *(row for row in new_rows if row.start and row.date == write.barn_time.date),
        # On any other date the link changes nothing, even if a limit is already exceeded there.
        *(row for row in list_upcoming_rows(write, old_profile) if row.date in new_dates),
    ]


def copy_assignment(write: ProfileWrite, old_profile: Profile, new_profile: Profile) -> None:
    """A trainer that the barn has given `new_profile` is the more recent choice, and stays."""
    new_assignment = find_assignment(write, new_profile)
    if new_assignment is not None and not new_assignment.is_deleted:
        return
    assignment = find_assignment(write, old_profile)
    if assignment is not None and not assignment.is_deleted:
        set_client_trainer(write, new_profile, assignment.trainer_profile_id)


def copy_hours_and_limit(write: ProfileWrite, old_profile: Profile, new_profile: Profile) -> None:
    for hours in list_rows(write, TrainerHours, TrainerHours.trainer_profile_id == old_profile.id):
        resync_rows(
            write,
            TrainerHours,
            TrainerHours.trainer_profile_id == new_profile.id,
            weekly=hours.weekly,
            slot_minutes=hours.slot_minutes,
        )
    for limit in list_rows(write, HorseLimit, HorseLimit.trainer_profile_id == old_profile.id):
        resync_rows(
            write,
            HorseLimit,
            HorseLimit.trainer_profile_id == new_profile.id,
            per_day=limit.per_day,
        )


def delete_replaced_overrides(
    write: ProfileWrite, old_profile: Profile, new_profile: Profile
) -> None:
    """Keep one override for each date: the old profile's."""
    old_profile_dates = select(HorseLimitOverride.date).where(
        HorseLimitOverride.trainer_profile_id == old_profile.id, ~HorseLimitOverride.is_deleted
    )
    replaced_overrides = list_rows(
        write,
        HorseLimitOverride,
        HorseLimitOverride.trainer_profile_id == new_profile.id,
        HorseLimitOverride.date.in_(old_profile_dates),
    )
    delete_rows(write, *replaced_overrides)


def remove_redundant_waitlist_entries(write: ProfileWrite, client: Profile) -> None:
    """Keep the first entry of `client` for each class, and none where `client` has a seat."""
    entries = list_rows(
        write,
        WaitlistEntry,
        WaitlistEntry.client_profile_id == client.id,
        ~WaitlistEntry.is_deleted,
    )
    seats = list_seats(write, {entry.group_class_id for entry in entries})
    class_ids = {seat.group_class_id for seat in seats if seat.client_profile_id == client.id}
    for entry in sorted(entries, key=lambda entry: entry.position):
        if entry.group_class_id in class_ids:
            remove_waitlist_entries(write, [entry])
        class_ids.add(entry.group_class_id)


def resync_newly_visible_rows(write: ProfileWrite, profile: Profile) -> None:
    """Send `profile` the rows that it sees through a transferred horse or class."""
    for horse in list_rows(write, Horse, Horse.owner_profile_id == profile.id):
        resync_owner_dependent_rows(write, horse.id)
    group_classes = list_rows(write, GroupClass, GroupClass.trainer_profile_id == profile.id)
    resync_waitlist_entries(write, [row.id for row in group_classes])
