"""The states trial, active and expired, derived from the stored dates and the current time."""

from datetime import datetime

from tackboard.models import Barn, Profile
from tackboard.models.barns import BarnState
from tackboard.models.profiles import ProfileState
from tackboard.permissions import can_manage_barn


def get_subscriber(barn: Barn, profile: Profile) -> Barn | Profile:
    """Return the row that holds the trial and subscription of `profile`."""
    return barn if can_manage_barn(profile) else profile


def derive_barn_state(barn: Barn, now: datetime) -> BarnState:
    """Return the state at `now`; `barn.state` lags behind it until the scheduled job runs."""
    if barn.has_access_ended(now):
        return "expired"
    return "trial" if barn.is_in_trial(now) else "active"


def derive_member_state(member: Profile, now: datetime) -> ProfileState:
    if member.has_access_ended(now):
        return "expired"
    return "trialFaceToFace" if member.face_to_face and member.is_in_trial(now) else "active"


def store_derived_state(subscriber: Barn | Profile, now: datetime) -> None:
    """Update the columns that phones receive; no date makes a non-member a member."""
    subscriber.subscription_active = subscriber.is_subscribed(now)
    if isinstance(subscriber, Barn):
        subscriber.state = derive_barn_state(subscriber, now)
    elif subscriber.is_member:
        subscriber.state = derive_member_state(subscriber, now)
