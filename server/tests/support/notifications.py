"""Creating a notification without the action that would cause it."""

from uuid import UUID

from tackboard.notifications.service import create_notification


def notify_profile(barn, profile):
    with barn.open_write() as write:
        create_notification(
            write,
            profile_id=UUID(profile.id),
            notification_type="membershipApproved",
            title="You’re in",
            body="You can book lessons now.",
            subject_type="profile",
            subject_id=UUID(profile.id),
        )
