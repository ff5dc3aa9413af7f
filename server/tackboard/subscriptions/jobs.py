"""The scheduled job that stores the changes that time causes, so that phones receive them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, union
from sqlalchemy.orm import Session

from tackboard.core.clock import convert_to_barn_time, get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.models import Barn, Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.notifications.markup import embed_date
from tackboard.notifications.service import Message, send_messages
from tackboard.subscriptions.service import update_state
from tackboard.subscriptions.states import store_derived_state
from tackboard.transactions.barn_jobs import update_each_barn
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import BarnWrite

TRIAL_REMINDER_LEAD_TIME = timedelta(days=3)

SubscriberModel = type[Barn] | type[Profile]


def store_due_state_changes(collaborators: Collaborators) -> None:
    """Store state changes and send trial reminders, locking only the barns that have one due."""
    with collaborators.read_sessions.begin() as session:
        barn_ids = list_due_barn_ids(session, get_current_instant())
    update_each_barn(collaborators, barn_ids, update_subscribers)


def update_subscribers(write: BarnWrite) -> None:
    store_state_changes(write)
    send_trial_reminders(write)


def list_due_barn_ids(session: Session, now: datetime) -> list[UUID]:
    due_barns = select(Barn.id).where(
        or_(build_stale_state_condition(Barn, now), build_reminder_condition(Barn, now))
    )
    barns_of_due_members = (
        select(Profile.barn_id)
        .join(Barn)
        .where(
            Profile.state.in_(MEMBER_STATES),
            or_(build_stale_state_condition(Profile, now), build_reminder_condition(Profile, now)),
        )
    )
    return list(session.scalars(union(due_barns, barns_of_due_members)))


def build_stale_state_condition(model: SubscriberModel, now: datetime) -> ColumnElement[bool]:
    """Match the rows that `store_derived_state` would change because time has passed."""
    has_trial_ended = model.trial_ends_at <= now
    is_unsubscribed = func.coalesce(model.select_subscription_end() <= now, True)
    return or_(
        and_(model.state.in_(["trial", "trialFaceToFace"]), has_trial_ended),
        and_(model.state == "active", has_trial_ended, is_unsubscribed),
        and_(model.subscription_active, is_unsubscribed),
    )


def build_reminder_condition(model: SubscriberModel, now: datetime) -> ColumnElement[bool]:
    """Match the trials that end soon with no subscription to follow; the query must join `Barn`."""
    return and_(
        ~model.is_trial_reminder_sent,
        model.trial_ends_at > now,
        model.trial_ends_at <= now + TRIAL_REMINDER_LEAD_TIME,
        func.coalesce(model.select_subscription_end() <= model.trial_ends_at, True),
        # A subscription would give the member of an expired barn nothing.
        Barn.state != "expired",
    )


def store_state_changes(write: BarnWrite) -> None:
    update_state(write, write.barn)
    for profile in write.session.scalars(select(Profile).where(Profile.barn_id == write.barn.id)):
        store_derived_state(profile, write.now)


def send_trial_reminders(write: BarnWrite) -> None:
    due_barn = select(Barn, Barn.trial_ends_at).where(build_reminder_condition(Barn, write.now))
    due_members = (
        select(Profile, Profile.trial_ends_at)
        .join(Barn)
        .where(Profile.state.in_(MEMBER_STATES), build_reminder_condition(Profile, write.now))
    )
    for query in (due_barn, due_members):
        rows = write.session.execute(query.where(Barn.id == write.barn.id)).all()
        for subscriber, trial_ends_at in rows:
            send_trial_reminder(write, subscriber, trial_ends_at)


def send_trial_reminder(
    write: BarnWrite, subscriber: Barn | Profile, trial_ends_at: datetime
) -> None:
    if isinstance(subscriber, Barn):
        recipient = get_row(write, Profile, subscriber.owner_profile_id)
        advice = "Subscribe to keep the barn open for bookings."
    else:
        recipient = subscriber
        advice = "Subscribe to keep booking."
    end_date = convert_to_barn_time(trial_ends_at, write.barn.time_zone).date
    body = f"Your free trial at {write.barn.name} ends on {embed_date(end_date)}. {advice}"
    message = Message(recipient, "trialEnding", "Free trial ends soon", body, "subscription")
    send_messages(write, [message])
    subscriber.is_trial_reminder_sent = True
