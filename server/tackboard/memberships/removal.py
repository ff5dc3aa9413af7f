"""Ending a membership, and transferring a removed trainer's records to a replacement."""

from uuid import UUID

from sqlalchemy import or_, select

from tackboard.bookings.cancellation import cancel_rows
from tackboard.bookings.messages import build_move_messages
from tackboard.bookings.placement import build_placement
from tackboard.bookings.roster import remove_waitlist_entries, resync_waitlist_entries
from tackboard.bookings.series_records import (
    build_current_series_condition,
    end_series,
    load_series_by_id,
    remove_template_horses,
)
from tackboard.bookings.upcoming import list_upcoming_rows, require_no_double_booking
from tackboard.contacts.service import erase_contact_details
from tackboard.core.errors import ApiError, InvalidFieldError
from tackboard.events.sign_ups import delete_sign_ups
from tackboard.horses.problem_codes import update_horse_problem_codes, update_overbooked_horses
from tackboard.memberships.notifications import (
    MEMBER_LEFT,
    MEMBERSHIP_REMOVED,
    notify_of_membership,
)
from tackboard.models import (
    Assignment,
    Booking,
    EventSignUp,
    GroupClass,
    Horse,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    Profile,
    RiderLevel,
    Series,
    TrainerHours,
    WaitlistEntry,
)
from tackboard.models.profiles import MEMBER_STATES
from tackboard.notifications.service import send_messages
from tackboard.permissions import (
    can_manage_barn,
    is_own_profile,
    is_trainer,
    require_holder,
    require_permission,
)
from tackboard.profiles.service import require_state
from tackboard.profiles.trainer_changes import transfer_clients, transfer_horses
from tackboard.transactions.rows import delete_rows, get_member, get_row, list_rows, resync_rows
from tackboard.transactions.writes import ProfileWrite

REPLACEMENT_FIELD = "replacementTrainerProfileId"


def remove_member(write: ProfileWrite, profile_id: UUID, replacement_id: UUID | None) -> Profile:
    require_permission(can_manage_barn, write.actor)
    member = get_row(write, Profile, profile_id)
    if member.state != "removed":
        end_membership(write, member, replacement_id)
    return member


def end_own_membership(write: ProfileWrite, profile_id: UUID) -> Profile:
    member = write.actor
    require_permission(is_own_profile, member, profile_id)
    require_holder(member, write.delegate_account_id)
    if member.state != "removed":
        end_membership(write, member, replacement_id=None)
        notify_of_membership(write, member, MEMBER_LEFT)
    return member


def end_membership(write: ProfileWrite, member: Profile, replacement_id: UUID | None) -> None:
    if can_manage_barn(member):
        raise ApiError("forbidden", f"profile {member.id} owns the barn and cannot be removed")
    if member.account_id == write.actor.account_id:
        require_holder(write.actor, write.delegate_account_id)
    require_state(member, *MEMBER_STATES)
    # Set first, so that the member gets no message about each booking.
    member.state = "removed"
    if replacement_id is not None:
        transfer_trainer_records(write, member, get_replacement(write, member, replacement_id))
    cascade_member_removal(write, member)
    notify_of_membership(write, member, MEMBERSHIP_REMOVED)


def get_replacement(write: ProfileWrite, member: Profile, replacement_id: UUID) -> Profile:
    if not is_trainer(member):
        raise InvalidFieldError(
            REPLACEMENT_FIELD, f"{REPLACEMENT_FIELD} requires role trainer, got {member.role}"
        )
    if replacement_id == member.id:
        raise InvalidFieldError(REPLACEMENT_FIELD, f"trainer {member.id} cannot replace itself")
    replacement = get_member(write, replacement_id, is_trainer)
    if replacement.has_access_ended(write.now):
        raise InvalidFieldError(
            REPLACEMENT_FIELD, f"trainer {replacement.id} has expired and takes no new bookings"
        )
    return replacement


def transfer_trainer_records(write: ProfileWrite, trainer: Profile, replacement: Profile) -> None:
    """Give `replacement` the upcoming bookings and classes, clients and horses of `trainer`."""
    # The training days of the trainer's own horses are cancelled instead, as a client's are.
    rows = [
        row
        for row in list_upcoming_rows(write, trainer)
        if isinstance(row, GroupClass) or row.client_profile_id != trainer.id
    ]
    change = {"trainer_profile_id": replacement.id}
    placements = {row: build_placement(row, change) for row in rows}
    move_messages = build_move_messages(write, write.actor, placements)
    for row in rows:
        row.trainer_profile_id = replacement.id
    require_no_double_booking(write, replacement, rows)
    resync_waitlist_entries(write, [row.id for row in rows if isinstance(row, GroupClass)])
    resync_rows(
        write,
        Series,
        Series.trainer_profile_id == trainer.id,
        Series.client_profile_id.is_distinct_from(trainer.id),
        build_current_series_condition(write),
        **change,
    )
    client_messages = transfer_clients(write, trainer, replacement)
    horse_messages = transfer_horses(write, trainer, replacement)
    send_messages(write, [*client_messages, *horse_messages, *move_messages])


def cascade_member_removal(write: ProfileWrite, profile: Profile) -> None:
    """Cancel the upcoming bookings of `profile`, and drop the records only a member has."""
    erase_contact_details(write, profile)
    delete_sign_ups(write, EventSignUp.profile_id == profile.id)
    remove_waitlist_entries(
        write, list_rows(write, WaitlistEntry, WaitlistEntry.client_profile_id == profile.id)
    )
    end_series(
        write, or_(Series.client_profile_id == profile.id, Series.trainer_profile_id == profile.id)
    )
    horse_ids = select(Horse.id).where(Horse.owner_profile_id == profile.id)
    remove_template_horses(write, Series.horse_id.in_(horse_ids))
    cancel_upcoming_rows(write, profile)
    delete_rows(write, *list_rows(write, Assignment, Assignment.client_profile_id == profile.id))
    for model in (Assignment, TrainerHours, HoursException, HorseLimit, HorseLimitOverride):
        delete_rows(write, *list_rows(write, model, model.trainer_profile_id == profile.id))
    resync_rows(write, RiderLevel, RiderLevel.client_profile_id == profile.id, level_id=None)
    resync_rows(write, Horse, Horse.assigned_trainer_id == profile.id, assigned_trainer_id=None)
    for horse in list_rows(write, Horse, Horse.owner_profile_id == profile.id):
        update_horse_problem_codes(write, horse)
    update_overbooked_horses(write)


def cancel_upcoming_rows(write: ProfileWrite, profile: Profile) -> None:
    rows = list_upcoming_rows(write, profile)
    bookings = [row for row in rows if isinstance(row, Booking)]
    cancel_rows(
        write,
        bookings=bookings,
        group_classes=[row for row in rows if isinstance(row, GroupClass)],
        cancelled_by=write.actor,
        reason=None,
    )
    # With any other cause, each remaining date of a series could earn a make-up.
    # A substitute's date does earn one, since its series continues.
    series_by_id = load_series_by_id(write, bookings)
    for booking in bookings:
        series = series_by_id.get(booking.series_id)
        if series and profile.id in (series.client_profile_id, series.trainer_profile_id):
            booking.cancellation_cause = "seriesEnd"
