"""Creating a notification without the action that would cause it."""

from uuid import UUID

from tackboard.models import Profile
from tackboard.notifications.service import Message, send_messages


def notify_profile(barn, profile, body="You can book lessons now."):
    with barn.open_write() as write:
        recipient = write.session.get_one(Profile, UUID(profile.id))
        message = Message(recipient, "membershipApproved", "You’re in", body, recipient)
        send_messages(write, [message])
