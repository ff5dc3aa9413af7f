"""The outcomes of a pending request: approval, rejection and withdrawal.

Repeating a decision changes nothing, so a phone can retry after a lost response.
"""

from uuid import UUID

from tackboard.availability.defaults import apply_trainer_defaults
from tackboard.core.errors import InvalidFieldError
from tackboard.memberships.notifications import (
    MEMBERSHIP_APPROVED,
    MEMBERSHIP_REJECTED,
    MEMBERSHIP_RESTORED,
    build_membership_message,
    notify_of_membership,
)
from tackboard.models import Notification, Profile
from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.notifications.service import erase_notifications, send_messages
from tackboard.permissions import (
    can_manage_barn,
    is_client,
    is_own_profile,
    is_trainer,
    require_holder,
    require_permission,
)
from tackboard.profiles.assignments import set_client_trainer
from tackboard.profiles.service import require_state
from tackboard.profiles.trainer_changes import build_client_trainer_message
from tackboard.subscriptions.states import store_derived_state
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite, ProfileWrite


def approve_request(write: ProfileWrite, profile_id: UUID, trainer_id: UUID | None) -> Profile:
    require_permission(can_manage_barn, write.actor)
    applicant = get_row(write, Profile, profile_id)
    if applicant.is_member:
        return applicant
    if trainer_id is not None and not is_client(applicant):
        raise InvalidFieldError(
            "trainerProfileId", f"trainerProfileId requires role client, got {applicant.role}"
        )
    template = MEMBERSHIP_RESTORED if applicant.trial_ends_at else MEMBERSHIP_APPROVED
    admit_applicant(write, applicant)
    set_client_trainer(write, applicant, trainer_id)
    messages = [build_membership_message(write, applicant, template)]
    if trainer_id is not None:
        messages.append(build_client_trainer_message(write, applicant, trainer_id))
    send_messages(write, messages)
    return applicant


def reject_request(write: ProfileWrite, profile_id: UUID) -> Profile:
    require_permission(can_manage_barn, write.actor)
    applicant = get_row(write, Profile, profile_id)
    if applicant.state != "rejected":
        close_request(write, applicant)
        notify_of_membership(write, applicant, MEMBERSHIP_REJECTED)
    return applicant


def withdraw_request(write: ProfileWrite, profile_id: UUID) -> Profile:
    applicant = write.actor
    require_permission(is_own_profile, applicant, profile_id)
    require_holder(applicant, write.delegate_account_id)
    if applicant.state != "rejected":
        close_request(write, applicant)
    return applicant


def admit_applicant(write: BarnWrite, applicant: Profile) -> None:
    require_state(applicant, "pending")
    applicant.face_to_face = write.barn.is_in_trial(write.now)
    # A former member's application already has the end of their first trial.
    applicant.trial_ends_at = applicant.trial_ends_at or write.now + TRIAL_DURATION
    applicant.state = "active"
    store_derived_state(applicant, write.now)
    if is_trainer(applicant):
        apply_trainer_defaults(write, applicant.id)


def close_request(write: BarnWrite, applicant: Profile) -> None:
    """End a request without membership, and delete the notifications about it."""
    require_state(applicant, "pending")
    # Never "removed", which every member sees as a former member.
    applicant.state = "rejected"
    erase_notifications(write, Notification.subject_id == applicant.id)
