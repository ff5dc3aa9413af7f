"""The notifications of a barn's pause, renewal or deletion."""

from tackboard.core.clock import convert_to_barn_time
from tackboard.models import Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.notifications.markup import embed_date
from tackboard.notifications.notices import send_account_notice
from tackboard.notifications.service import Message, send_messages
from tackboard.permissions import can_manage_barn
from tackboard.subscriptions.states import get_subscriber
from tackboard.transactions.rows import list_rows
from tackboard.transactions.writes import BarnWrite


def announce_pause(write: BarnWrite) -> None:
    members = list_rows(write, Profile, Profile.state.in_(MEMBER_STATES))
    send_messages(write, [build_pause_message(write, member) for member in members])


def announce_renewal(write: BarnWrite) -> None:
    body = f"{write.barn.name} has renewed, and its schedule is open again."
    send_messages(
        write,
        [
            Message(member, "barnResumed", "Barn open again", body, "subscription")
            for member in list_rows(write, Profile, Profile.state.in_(MEMBER_STATES))
        ],
    )


def announce_deletion(write: BarnWrite) -> None:
    """Call this before the barn's rows are deleted."""
    for profile in list_rows(write, Profile, Profile.state.in_(["pending", *MEMBER_STATES])):
        consequence = (
            "All its lessons and training days are off the schedule, so check with the barn "
            "before you go."
            if profile.is_member
            else "Your request to join has ended."
        )
        body = (
            f"{write.barn.name} has been deleted from Tackboard. {consequence} "
            f"{describe_own_subscription(write, profile)}"
        )
        send_account_notice(write, profile, title="Barn deleted", body=body)


def build_pause_message(write: BarnWrite, member: Profile) -> Message:
    advice = (
        "Subscribe, and everything is back as you left it."
        if can_manage_barn(member)
        else f"Ask the barn whether yours go ahead. {describe_own_subscription(write, member)}"
    )
    body = (
        f"{write.barn.name} is paused until it renews. Lessons and training days stay booked, but "
        f"nobody can book, move or cancel in the app. {advice}"
    )
    return Message(member, "barnPaused", "Barn paused", body, "subscription")


def describe_own_subscription(write: BarnWrite, profile: Profile) -> str:
    expires_at = get_subscriber(write.barn, profile).subscription_expires_at
    if expires_at is None or expires_at <= write.now:
        return "You have no active subscription there."
    end_date = convert_to_barn_time(expires_at, write.barn.time_zone).date
    return (
        f"Your own subscription keeps running, and is paid until {embed_date(end_date)}. "
        "To stop it renewing, cancel it in your phone’s app store."
    )
