"""The notifications about events. None is sent about an event that has passed."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from tackboard.bookings.date_phrases import join_phrases
from tackboard.bookings.messages import end_sentence
from tackboard.models import BarnEvent, Horse, Profile
from tackboard.notifications.markup import attribute_text, embed_date, embed_time, mention_profile
from tackboard.notifications.service import Message, send_messages
from tackboard.transactions.field_units import get_version
from tackboard.transactions.rows import get_rows
from tackboard.transactions.writes import ProfileWrite


def send_event_messages(
    write: ProfileWrite,
    event: BarnEvent,
    profiles: Sequence[Profile],
    verb: Literal["added", "changed"],
) -> None:
    horses = get_rows(write, Horse, [UUID(horse_id) for horse_id in event.horse_ids])
    summary = f"{mention_profile(write.actor)} {verb} {describe_event(event)}."
    note = quote_note(event)
    messages = []
    for recipient in list_recipients(write, event, profiles):
        body = " ".join(filter(None, [summary, describe_own_horses(horses, recipient), note]))
        messages.append(Message(recipient, "eventAnnounced", f"Event {verb}", body, event))
    send_messages(write, messages)


def send_cancellation_messages(
    write: ProfileWrite, event: BarnEvent, profiles: Sequence[Profile]
) -> None:
    body = f"{mention_profile(write.actor)} cancelled {describe_event(event)}."
    send_messages(
        write,
        [
            Message(recipient, "eventCancelled", "Event cancelled", body, event)
            for recipient in list_recipients(write, event, profiles)
        ],
    )


def list_recipients(
    write: ProfileWrite, event: BarnEvent, profiles: Sequence[Profile]
) -> list[Profile]:
    if event.end_date < write.barn_time.date:
        return []
    return [profile for profile in profiles if profile is not write.actor]


def describe_event(event: BarnEvent) -> str:
    """Return a phrase such as "“Farrier” on Tue, Jan 12 from 9:00 AM to 12:00 PM"."""
    dates = " through ".join(map(embed_date, sorted({event.start_date, event.end_date})))
    phrase = f"“{event.title}” on {dates}"
    if event.start and event.end:
        return f"{phrase} from {embed_time(event.start)} to {embed_time(event.end)}"
    return phrase


def quote_note(event: BarnEvent) -> str:
    author_id = get_version(event, "note").profile_id
    note = event.note and end_sentence(event.note)
    return attribute_text(note, author_id) if note and author_id else note


def describe_own_horses(horses: Sequence[Horse], owner: Profile) -> str:
    names = sorted(
        horse.name
        for horse in horses
        if horse.owner_profile_id == owner.id and not horse.is_deleted
    )
    return f"It includes {attribute_text(join_phrases(names), owner.id)}." if names else ""
