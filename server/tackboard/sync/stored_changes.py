"""What a removed profile stored, which its phone can neither pull nor push again to find out."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tackboard.models import Booking, ProcessedMutation, Profile
from tackboard.sync.linked_profiles import load_successor_ids, resolve_profile_id


def list_stored_ids(session: Session, profile: Profile, since: int) -> list[UUID]:
    """List the applied mutations and the bookings of `profile` with a revision after `since`."""
    mutations = session.scalars(
        select(ProcessedMutation).where(
            ProcessedMutation.profile_id == profile.id, ProcessedMutation.revision > since
        )
    )
    mutation_ids = [row.mutation_id for row in mutations if row.result["status"] == "applied"]
    # A link makes the new profile the creator, in the revision that closes `profile`.
    successor_id = resolve_profile_id(profile.id, load_successor_ids(session, profile.barn_id))
    is_moved_by_link = (Booking.created_by == successor_id) & (Booking.revision == profile.revision)
    # `POST /bookings` stores no mutation.
    booking_ids = session.scalars(
        select(Booking.id).where(
            Booking.barn_id == profile.barn_id,
            Booking.revision > since,
            (Booking.created_by == profile.id) | is_moved_by_link,
            Booking.conflict_code.is_(None),
        )
    )
    return [*mutation_ids, *booking_ids]
