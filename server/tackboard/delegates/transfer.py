"""Making a delegate the holder of a profile, which is how a barn changes owner."""

from uuid import UUID

from tackboard.barns.service import check_owned_barn_count
from tackboard.core.errors import NotFoundError
from tackboard.delegates.invitations import delete_invitations
from tackboard.delegates.service import find_delegate, grant_access, revoke_access
from tackboard.models import Account, Delegate, Profile
from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.notifications.markup import mention_profile
from tackboard.notifications.service import Message, send_messages
from tackboard.permissions import can_manage_barn, require_holder, require_membership
from tackboard.subscriptions.states import store_derived_state
from tackboard.transactions.rows import get_row, list_rows
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def transfer_profile(write: ProfileWrite, account_id: UUID) -> None:
    """Swap the holder with a delegate; a holder without an email cannot stay as a delegate."""
    profile = write.actor
    require_holder(write.actor, write.delegate_account_id)
    require_membership(profile)
    delegate = find_delegate(write.session, profile, account_id)
    if delegate is None or delegate.is_revoked:
        raise NotFoundError(Delegate, account_id)
    if can_manage_barn(profile):
        check_owned_barn_count(write.session, account_id)
    previous_holder = write.session.get_one(Account, profile.account_id)

    # Otherwise the previous holder could return with a saved code after a revocation.
    delete_invitations(write)
    write.session.delete(delegate)
    profile.account_id = account_id
    grant_access(write, profile, previous_holder.id)
    if previous_holder.email is None:
        revoke_access(write, profile, Delegate.account_id == previous_holder.id)
    end_coverage_of_other_accounts(write)

    body = (
        f"The profile “{mention_profile(profile)}” was handed over to someone it was shared with."
        " They now decide who can use it, under Settings."
    )
    send_messages(
        write, [Message(profile, "profileTransferred", "Profile handed over", body, profile)]
    )


def end_coverage_of_other_accounts(write: BarnWrite) -> None:
    """The barn's subscription covers only its owner, so any other trainer starts a trial."""
    owner = get_row(write, Profile, write.barn.owner_profile_id)
    for trainer in list_rows(
        write, Profile, Profile.covered_by_barn.is_(True), Profile.account_id != owner.account_id
    ):
        trainer.covered_by_barn = False
        trainer.trial_ends_at = write.now + TRIAL_DURATION
        store_derived_state(trainer, write.now)
