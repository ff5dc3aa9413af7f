"""Saving, merging and erasing a member's phone number, emergency contacts and safety note."""

from tackboard.contacts.schemas import SaveContactDetailsPayload
from tackboard.models import ContactDetails, Profile
from tackboard.permissions import can_manage_profile, require_permission
from tackboard.transactions.edits import save_row
from tackboard.transactions.rows import delete_rows, get_member, list_rows
from tackboard.transactions.writes import MIN_UPDATED_AT, BarnWrite, ProfileWrite


def save_contact_details(write: ProfileWrite, payload: SaveContactDetailsPayload) -> None:
    member = get_member(write, payload.profile_id)
    require_permission(can_manage_profile, write.actor, member.id)
    save_row(write, ContactDetails, get_or_create_contact_details(write, member), payload)


def find_contact_details(write: BarnWrite, profile: Profile) -> ContactDetails | None:
    rows = list_rows(write, ContactDetails, ContactDetails.profile_id == profile.id)
    return next(iter(rows), None)


def get_or_create_contact_details(write: BarnWrite, member: Profile) -> ContactDetails:
    if details := find_contact_details(write, member):
        return details
    details = ContactDetails(profile_id=member.id)
    write.add_rows(details)
    # Two phones can each make the first edit, so a field that one omits must not win as empty.
    details.initial_updated_at = MIN_UPDATED_AT
    write.session.flush()
    return details


def merge_contact_details(write: BarnWrite, old_profile: Profile, new_profile: Profile) -> None:
    """Keep the emergency contacts and safety notes of both profiles, and the new one's phone."""
    old_details = find_contact_details(write, old_profile)
    if old_details is None:
        return
    details = get_or_create_contact_details(write, new_profile)
    details.phone = details.phone or old_details.phone
    details.emergency_contacts = details.emergency_contacts + [
        contact
        for contact in old_details.emergency_contacts
        if contact not in details.emergency_contacts
    ]
    if old_details.safety_note not in details.safety_note:
        details.safety_note = f"{details.safety_note}\n{old_details.safety_note}".strip()


def erase_contact_details(write: BarnWrite, profile: Profile) -> None:
    if details := find_contact_details(write, profile):
        details.phone = details.safety_note = ""
        details.emergency_contacts = []
        delete_rows(write, details)
