"""Deleting an account and the barns that it owns, and anonymizing its other profiles."""

from sqlalchemy import delete, or_, select

from tackboard.delegates.service import revoke_access
from tackboard.events.service import erase_event_notes
from tackboard.horses.service import delete_horse
from tackboard.memberships.decisions import close_request
from tackboard.memberships.linking import list_earlier_profiles
from tackboard.memberships.notifications import ACCOUNT_DELETED, notify_of_membership
from tackboard.memberships.removal import cascade_member_removal
from tackboard.models import (
    Account,
    Barn,
    Booking,
    Delegate,
    GroupClass,
    Horse,
    HorseRestPeriod,
    Package,
    Profile,
    Series,
    SignInCode,
    Tuition,
)
from tackboard.notifications.notices import delete_account_messages
from tackboard.notifications.service import erase_profile_notifications
from tackboard.permissions import can_manage_barn
from tackboard.subscriptions.messages import announce_deletion
from tackboard.transactions.rows import list_rows, resync_rows
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import BarnWrite, ProfileWrite, build_profile_write, lock_barn

FORMER_MEMBER_NAME = "Former member"
FORMER_HORSE_NAME = "Former member’s horse"
ANONYMOUS_OFF_SITE_TEXT = "Off-site"


def delete_account(transaction: Transaction, account: Account) -> None:
    # In id order, so that two deletions that share barns cannot deadlock.
    barn_ids = transaction.session.scalars(
        select(Barn.id)
        .where(Barn.id.in_(select(Profile.barn_id).where(Profile.account_id == account.id)))
        .order_by(Barn.id)
        .with_for_update(key_share=True)
    ).all()
    for barn_id in barn_ids:
        delete_account_from_barn(lock_barn(transaction, barn_id), account)
    transaction.session.execute(delete(Delegate).where(Delegate.account_id == account.id))
    transaction.session.execute(delete(SignInCode).where(SignInCode.email == account.email))
    delete_account_messages(transaction.session, account)
    account.email = None
    account.is_deleted = True


def delete_account_from_barn(write: BarnWrite, account: Account) -> None:
    profiles = list_rows(write, Profile, Profile.account_id == account.id)
    if any(can_manage_barn(profile) for profile in profiles):
        delete_barn(write)
        return
    members = [profile for profile in profiles if profile.is_member]
    # All are erased first, so that no cancellation names, notifies or promotes one of them.
    for profile in profiles:
        erase_profile(write, profile)
        for earlier_profile in list_earlier_profiles(write, profile):
            erase_profile(write, earlier_profile)
    for profile in profiles:
        profile_write = build_profile_write(write, profile)
        erase_horses(profile_write)
        cascade_member_removal(profile_write, profile)
    for member in members:
        notify_of_membership(write, member, ACCOUNT_DELETED)


def delete_barn(write: BarnWrite) -> None:
    announce_deletion(write)
    write.discard_photo(write.barn.cover_photo_id)
    for horse in list_rows(write, Horse):
        write.discard_photo(horse.photo_id)
    write.session.execute(delete(Barn).where(Barn.id == write.barn.id))


def erase_profile(write: BarnWrite, profile: Profile) -> None:
    if profile.state == "pending":
        close_request(write, profile)
    elif profile.is_member:
        profile.state = "removed"
    revoke_access(write, profile)
    erase_profile_notifications(write, profile)
    erase_booking_text(write, profile)
    for model in (Package, Tuition):
        resync_rows(write, model, model.client_profile_id == profile.id, note="")
    erase_series_text(write, profile)
    erase_event_notes(write, profile)
    profile.display_name = FORMER_MEMBER_NAME


def erase_booking_text(write: BarnWrite, profile: Profile) -> None:
    is_client = Booking.client_profile_id == profile.id
    resync_rows(
        write,
        Booking,
        or_(is_client, Booking.note_author_id == profile.id),
        Booking.note != "",
        note="",
        note_author_id=None,
    )
    resync_rows(
        write,
        Booking,
        or_(is_client, Booking.trainer_note_author_id == profile.id),
        Booking.trainer_note != "",
        trainer_note="",
        trainer_note_author_id=None,
    )
    resync_rows(
        write,
        Booking,
        or_(is_client, Booking.cancelled_by == profile.id),
        Booking.cancellation_reason.is_not(None),
        cancellation_reason=None,
    )
    # It may be the client's home address. A seat's text is its class's, which others share.
    resync_rows(
        write,
        Booking,
        is_client,
        Booking.off_site_text.is_not(None),
        Booking.group_class_id.is_(None),
        off_site_text=ANONYMOUS_OFF_SITE_TEXT,
    )
    resync_rows(
        write, GroupClass, GroupClass.trainer_profile_id == profile.id, cancellation_reason=None
    )


def erase_series_text(write: BarnWrite, profile: Profile) -> None:
    is_client = Series.client_profile_id == profile.id
    is_author = Series.note_author_id == profile.id
    resync_rows(write, Series, or_(is_client, is_author), note="", note_author_id=None)
    is_off_site = Series.off_site_text.is_not(None)
    resync_rows(write, Series, is_client, is_off_site, off_site_text=ANONYMOUS_OFF_SITE_TEXT)


def erase_horses(write: ProfileWrite) -> None:
    for horse in list_rows(write, Horse, Horse.owner_profile_id == write.actor.id):
        delete_horse(write, horse.id)
        horse.name = FORMER_HORSE_NAME
        horse.notes = ""
        resync_rows(write, Booking, Booking.horse_id == horse.id, horse_name=FORMER_HORSE_NAME)
        resync_rows(write, Series, Series.horse_id == horse.id, horse_name=FORMER_HORSE_NAME)
        resync_rows(write, HorseRestPeriod, HorseRestPeriod.horse_id == horse.id, reason="")
