"""Writing messages to profiles' inboxes, and erasing them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text, delete, exists, or_, select

from tackboard.models import (
    BarnEvent,
    Booking,
    Delegate,
    GroupClass,
    Horse,
    Notification,
    PendingEmail,
    Profile,
)
from tackboard.models.notifications import NotificationType, SubjectType
from tackboard.notifications.emails import ProfileEmail, enqueue_emails
from tackboard.notifications.markup import extract_mentions
from tackboard.permissions import can_manage_barn
from tackboard.transactions.direct_inserts import insert_values
from tackboard.transactions.rows import resync_rows
from tackboard.transactions.writes import BarnWrite, ProfileWrite

# These tell the actor nothing new, unlike a conflict or a replaced edit.
ACTION_REPORT_TYPES: set[NotificationType] = {
    "bookingCreated",
    "bookingMoved",
    "bookingCancelled",
    "eventAnnounced",
    "eventCancelled",
    "trainerChanged",
}


@dataclass(frozen=True)
class Message:
    recipient: Profile
    notification_type: NotificationType
    # Fixed wording, without names or dates.
    title: str
    # Names, quoted text, dates and times come from `tackboard.notifications.markup`.
    body: str
    # What opens when the message is tapped; "subscription" is the recipient's own.
    subject: BarnEvent | Booking | GroupClass | Horse | Profile | Literal["subscription"]


def send_messages(write: BarnWrite, messages: Iterable[Message]) -> None:
    """Store and email an action's messages; a recipient's later ones extend their first."""
    messages_by_recipient = defaultdict(list)
    for message in messages:
        if not is_owners_own_action(write, message):
            messages_by_recipient[message.recipient].append(message)
    if messages_by_recipient:
        store_messages(write, map(merge_messages, messages_by_recipient.values()))


def is_owners_own_action(write: BarnWrite, message: Message) -> bool:
    """Tell whether only the owner, as a trainer, would read what they just did as the barn."""
    if not (
        message.recipient.covered_by_barn
        and message.notification_type in ACTION_REPORT_TYPES
        and isinstance(write, ProfileWrite)
        and can_manage_barn(write.actor)
        and write.delegate_account_id is None
    ):
        return False
    has_delegate = exists().where(Delegate.profile_id == message.recipient.id, ~Delegate.is_revoked)
    return not write.session.scalar(select(has_delegate))


def merge_messages(messages: Sequence[Message]) -> Message:
    return replace(messages[0], body=" ".join(message.body for message in messages))


def store_messages(write: BarnWrite, messages: Iterable[Message]) -> None:
    notifications, emails = [], []
    for message in messages:
        notification_id = uuid4()
        body, mentioned_profile_ids = extract_mentions(message.body)
        subject_type, subject_id = get_subject_reference(message)
        notifications.append(
            {
                "id": notification_id,
                "profile_id": message.recipient.id,
                "type": message.notification_type,
                "title": message.title,
                "body": body,
                "mentioned_profile_ids": mentioned_profile_ids,
                "subject_type": subject_type,
                "subject_id": subject_id,
                "created_at": write.now,
            }
        )
        email_body = f"{body}\n\nOpen Tackboard as {message.recipient.display_name} to see more."
        emails.append(ProfileEmail(message.recipient, message.title, email_body, notification_id))
    insert_values(write, Notification, notifications)
    enqueue_emails(write, emails)


def get_subject_reference(message: Message) -> tuple[SubjectType, UUID]:
    match message.subject:
        case BarnEvent():
            return "barnEvent", message.subject.id
        case Booking():
            return "booking", message.subject.id
        case GroupClass():
            return "groupClass", message.subject.id
        case Horse():
            return "horse", message.subject.id
        case Profile():
            return "profile", message.subject.id
        case "subscription":
            return "subscription", message.recipient.id


def erase_profile_notifications(write: BarnWrite, profile: Profile) -> None:
    """Erase the messages to `profile` and those that mention it."""
    # Compared as text, because the in-memory server's SQLite has no JSON containment operator.
    is_mentioned = Notification.mentioned_profile_ids.cast(Text).contains(str(profile.id))
    erase_notifications(write, or_(Notification.profile_id == profile.id, is_mentioned))


def erase_notifications(write: BarnWrite, condition: ColumnElement[bool]) -> None:
    """Drop the matching messages' unsent emails, and leave tombstones so that phones drop them."""
    notification_ids = select(Notification.id).where(
        Notification.barn_id == write.barn.id, condition
    )
    write.session.execute(
        delete(PendingEmail).where(PendingEmail.notification_id.in_(notification_ids))
    )
    resync_rows(write, Notification, condition, is_deleted=True, body="")
