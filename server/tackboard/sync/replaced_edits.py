"""Notifying the author of a value that someone replaced without having seen it."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_snake

from tackboard.bookings.descriptions import describe_rows
from tackboard.bookings.recipients import sort_by_start
from tackboard.models import (
    BarnEvent,
    Booking,
    ContactDetails,
    GroupClass,
    Horse,
    HorseRestPeriod,
    Profile,
)
from tackboard.notifications.markup import attribute_text, mention_profile
from tackboard.notifications.service import Message, send_messages
from tackboard.sync.field_descriptions import describe_stored_values, get_unit_label
from tackboard.sync.linked_profiles import load_successor_ids, resolve_profile_id
from tackboard.transactions.edit_log import Collision
from tackboard.transactions.rows import get_row
from tackboard.transactions.writes import ProfileWrite

MESSAGE_TITLE = "Your edit was replaced"
# A whole week of hours with its two other settings. Only a batch of rows can exceed it.
MAX_QUOTE_COUNT = 9
# Any other record without a name is described with the words of its model's name.
RECORD_NOUNS = {
    "horse_limit_override": "horse limit for one date",
    "hours_exception": "days away or different hours",
    "trainer_hours": "lesson hours",
}


def notify_replaced_authors(write: ProfileWrite) -> None:
    collisions_by_author = defaultdict(list)
    for collision in write.edit_log.replaced:
        if collision.stored_by and (author := find_current_profile(write, collision.stored_by)):
            collisions_by_author[author].append(collision)
    send_messages(
        write,
        [
            build_message(write, author, collisions)
            for author, collisions in collisions_by_author.items()
        ],
    )


def find_current_profile(write: ProfileWrite, profile_id: UUID) -> Profile | None:
    """Return the member who has `profile_id`, or into whom that profile was linked."""
    successor_ids = load_successor_ids(write.session, write.barn.id)
    profile = get_row(write, Profile, resolve_profile_id(profile_id, successor_ids))
    return profile if profile.is_member else None


def build_message(write: ProfileWrite, author: Profile, collisions: Sequence[Collision]) -> Message:
    if isinstance(details := collisions[0].row, ContactDetails):
        return build_contact_message(
            write, author, get_row(write, Profile, details.profile_id), collisions
        )
    quotes = list(dict.fromkeys(describe_stored_values(write, item) for item in collisions))
    if len(quotes) > MAX_QUOTE_COUNT:
        quotes[MAX_QUOTE_COUNT:] = [f"and {len(quotes) - MAX_QUOTE_COUNT} more"]
    description, subject = describe_subject(write, author, collisions)
    values = "; ".join(quotes)
    if not values.endswith((".”", "!”", "?”")):
        values += "."
    if author is write.actor:
        # Everyone who shares the profile reads this, including the person who replaced the value.
        body = f"Two phones with this profile changed {description}. The first had set {values}"
        return Message(author, "editReplaced", "An edit was replaced", body, subject)
    body = (
        f"{mention_profile(write.actor)} changed {description} before seeing your edit. "
        f"You had set {values}"
    )
    return Message(author, "editReplaced", MESSAGE_TITLE, body, subject)


def build_contact_message(
    write: ProfileWrite, author: Profile, member: Profile, collisions: Sequence[Collision]
) -> Message:
    """Quote no value, because a message and its email would outlive the member's removal."""
    owner = "your" if member is author else f"{mention_profile(member)}’s"
    labels = " and the ".join(get_unit_label(collision.unit) for collision in collisions)
    body = (
        f"{mention_profile(write.actor)} changed {owner} contact details before seeing your edit. "
        f"Check the {labels}."
    )
    return Message(author, "editReplaced", MESSAGE_TITLE, body, member)


def describe_subject(
    write: ProfileWrite, author: Profile, collisions: Sequence[Collision]
) -> tuple[str, BarnEvent | Booking | GroupClass | Horse | Profile]:
    """Return the phrase for the edited rows, which share a model, and what the message opens."""
    rows = list(dict.fromkeys(collision.row for collision in collisions))
    match rows[0]:
        case Booking() | GroupClass():
            scheduled = sort_by_start(row for row in rows if isinstance(row, Booking | GroupClass))
            omitted_profiles = [write.actor, author]
            return describe_rows(write, scheduled, omitted_profiles=omitted_profiles), scheduled[0]
        case BarnEvent() as event:
            return f"“{event.title}”", event
        case Horse() as horse:
            return attribute_text(horse.name, horse.owner_profile_id), horse
        case HorseRestPeriod(horse_id=horse_id):
            horse = get_row(write, Horse, horse_id)
            return f"{attribute_text(horse.name, horse.owner_profile_id)}’s rest days", horse
        case Profile() as profile:
            owner = "your" if profile is author else f"{mention_profile(profile)}’s"
            return f"{owner} profile", profile
        case row:
            model_name = to_snake(type(row).__name__)
            return f"the {RECORD_NOUNS.get(model_name, model_name.replace('_', ' '))}", write.actor
