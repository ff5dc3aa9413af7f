"""The messages that membership requests and decisions cause."""

from dataclasses import dataclass

from tackboard.models import Profile
from tackboard.models.notifications import NotificationType
from tackboard.notifications.markup import mention_profile
from tackboard.notifications.service import Message, send_messages
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite


@dataclass(frozen=True)
class MessageTemplate:
    notification_type: NotificationType
    title: str
    # A format string with the fields `barn`, `name` and `role`.
    body: str
    is_for_barn: bool = False


MEMBERSHIP_REQUESTED = MessageTemplate(
    "membershipRequested",
    "Request to join",
    "{name} would like to join {barn} as a {role}.",
    is_for_barn=True,
)
MEMBER_JOINED = MessageTemplate(
    "memberJoined",
    "New client",
    "{name} joined {barn} with your code. Choose their trainer so they can book.",
    is_for_barn=True,
)
MEMBERSHIP_APPROVED = MessageTemplate(
    "membershipApproved", "Request approved", "Welcome to {barn}! Your free trial starts today."
)
MEMBERSHIP_RESTORED = MessageTemplate(
    "membershipApproved", "Request approved", "Welcome back to {barn}!"
)
MEMBERSHIP_REJECTED = MessageTemplate(
    "membershipRejected", "Request declined", "{barn} didn’t accept your request to join."
)
MEMBERSHIP_REMOVED = MessageTemplate(
    "membershipRemoved",
    "Membership ended",
    "You’re no longer a member of {barn} and have no upcoming bookings there.",
)
MEMBER_LEFT = MessageTemplate(
    "memberLeft",
    "Member left",
    "{name} left {barn}. Any upcoming bookings of theirs are cancelled.",
    is_for_barn=True,
)
ACCOUNT_DELETED = MessageTemplate(
    "memberLeft",
    "Member left",
    "A {role} deleted their account and left {barn}. "
    "Any upcoming bookings of theirs are cancelled.",
    is_for_barn=True,
)
LINKED_FROM_PROFILE = MessageTemplate(
    "membershipRemoved",
    "Profile replaced",
    "{barn} moved your bookings and horses to your new profile and closed this one.",
)
LINKED_TO_PROFILE = MessageTemplate(
    "membershipApproved",
    "Profiles linked",
    "{barn} moved the bookings and horses from your earlier profile to this one.",
)
SHARING_NOT_LINKED = MessageTemplate(
    "membershipRemoved",
    "Sharing ended",
    "Anyone the earlier profile was shared with needs a new code from the new profile’s Settings.",
)


def notify_of_membership(write: BarnWrite, profile: Profile, template: MessageTemplate) -> None:
    send_messages(write, [build_membership_message(write, profile, template)])


def build_membership_message(
    write: BarnWrite, profile: Profile, template: MessageTemplate
) -> Message:
    """Address a message about `profile` to that profile, or to the barn if `template` says so."""
    recipient = (
        get_row(write, Profile, write.barn.owner_profile_id) if template.is_for_barn else profile
    )
    body = template.body.format(
        barn=write.barn.name, name=mention_profile(profile), role=profile.role
    )
    return Message(recipient, template.notification_type, template.title, body, profile)
