"""Linking: replacing a person's old profile, which is removed, with a new one."""

from uuid import UUID

from tackboard.core.errors import InvalidFieldError
from tackboard.delegates.service import list_delegates
from tackboard.memberships.decisions import admit_applicant
from tackboard.memberships.linked_records import move_records
from tackboard.memberships.notifications import (
    LINKED_FROM_PROFILE,
    LINKED_TO_PROFILE,
    SHARING_NOT_LINKED,
    build_membership_message,
)
from tackboard.memberships.removal import cascade_member_removal
from tackboard.models import Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.notifications.service import send_messages
from tackboard.permissions import (
    can_link_profiles,
    can_manage_barn,
    require_holder,
    require_permission,
)
from tackboard.profiles.service import require_state
from tackboard.subscriptions.purchases import transfer_purchase
from tackboard.subscriptions.states import store_derived_state
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def link_profiles(write: ProfileWrite, *, new_profile_id: UUID, old_profile_id: UUID) -> Profile:
    require_permission(can_manage_barn, write.actor)
    new_profile = get_row(write, Profile, new_profile_id)
    old_profile = get_row(write, Profile, old_profile_id)
    if old_profile in list_earlier_profiles(write, new_profile):
        return new_profile
    if not can_link_profiles(old_profile, new_profile):
        raise InvalidFieldError(
            "linkedFromProfileId",
            f"linkedFromProfileId must be another profile with role {new_profile.role}",
        )
    if old_profile.account_id == write.actor.account_id:
        require_holder(write.actor, write.delegate_account_id)
    if new_profile.account_id is None and old_profile.account_id is not None:
        raise InvalidFieldError(
            "linkedFromProfileId",
            f"profile {old_profile.id} has an account and {new_profile.id} has none; swap the ids",
        )
    require_state(old_profile, *MEMBER_STATES)
    if not new_profile.is_member:
        admit_applicant(write, new_profile)

    move_records(write, old_profile, new_profile)
    transfer_subscription(write, old_profile, new_profile)
    # A person's profiles form one chain, so that deleting their account erases all of them.
    earliest_profile = [old_profile, *list_earlier_profiles(write, old_profile)][-1]
    earliest_profile.linked_from_profile_id = new_profile.linked_from_profile_id
    new_profile.linked_from_profile_id = old_profile.id
    old_profile.state = "removed"
    cascade_member_removal(write, old_profile)
    announce_link(write, old_profile, new_profile)
    return new_profile


def announce_link(write: BarnWrite, old_profile: Profile, new_profile: Profile) -> None:
    messages = [
        build_membership_message(write, old_profile, LINKED_FROM_PROFILE),
        build_membership_message(write, new_profile, LINKED_TO_PROFILE),
    ]
    # Delegates do not move, because only the holder of `new_profile` may share it.
    if list_delegates(write.session, old_profile):
        messages += [
            build_membership_message(write, profile, SHARING_NOT_LINKED)
            for profile in (old_profile, new_profile)
        ]
    send_messages(write, messages)


def list_earlier_profiles(write: BarnWrite, profile: Profile) -> list[Profile]:
    """Return the profiles that were linked into `profile`, whatever their accounts."""
    if profile.linked_from_profile_id is None:
        return []
    earlier_profile = get_row(write, Profile, profile.linked_from_profile_id)
    return [earlier_profile, *list_earlier_profiles(write, earlier_profile)]


def transfer_subscription(write: ProfileWrite, old_profile: Profile, new_profile: Profile) -> None:
    # The barn's subscription covers only its owner, so it never moves to another account.
    if old_profile.covered_by_barn and new_profile.account_id == old_profile.account_id:
        old_profile.covered_by_barn = False
        new_profile.covered_by_barn = True
        new_profile.trial_ends_at = None
    transfer_purchase(source=old_profile, target=new_profile)
    store_derived_state(new_profile, write.now)
    store_derived_state(old_profile, write.now)
