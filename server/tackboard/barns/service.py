"""Creating a barn and editing its listing."""

from uuid import uuid4

from sqlalchemy.orm import Session

from tackboard.auth.models import Account
from tackboard.availability.defaults import create_default_availability
from tackboard.barns.access import require_role
from tackboard.barns.categories import resolve_categories
from tackboard.barns.join_codes import generate_join_code
from tackboard.barns.models import Barn
from tackboard.barns.rows import apply_last_write_wins, restamp_rows
from tackboard.barns.schemas import BarnListing, CreateBarnRequest
from tackboard.barns.writes import BarnWrite, ProfileWrite, lock_barn
from tackboard.bookings.models import Booking
from tackboard.clock import get_current_instant
from tackboard.errors import ApiError
from tackboard.memberships.models import Profile
from tackboard.subscriptions.models import TRIAL_DURATION


def create_barn(
    session: Session, account: Account, request: CreateBarnRequest
) -> tuple[Barn, Profile]:
    """Return the new barn and its barn profile; a retry returns the stored ones unchanged."""
    barn = session.get(Barn, request.id) or insert_barn(session, account, request)
    profile = session.get_one(Profile, barn.owner_profile_id)
    if profile.account_id != account.id:
        raise ApiError("id_in_use", f"id {request.id} is not available for a new Barn")
    return barn, profile


def insert_barn(session: Session, account: Account, request: CreateBarnRequest) -> Barn:
    if account.email is None:
        raise ApiError("email_required", f"account {account.id} has no verified email")
    now = get_current_instant()
    barn = Barn(
        id=request.id,
        owner_profile_id=uuid4(),
        name=request.name,
        time_zone=request.time_zone,
        state="trial",
        trial_ends_at=now + TRIAL_DURATION,
        join_code=generate_join_code(session),
        updated_at=now,
    )
    session.add(barn)
    write = lock_barn(session, barn.id)
    write.add_row(
        Profile(
            id=barn.owner_profile_id,
            account_id=account.id,
            role="barn",
            display_name=barn.name,
            state="active",
        )
    )
    apply_listing(write, request)
    create_default_availability(write)
    return barn


def save_barn(write: ProfileWrite, listing: BarnListing) -> None:
    require_role(write.actor, "barn")
    apply_last_write_wins(write, write.barn)
    previous_date = write.barn_time.date
    apply_listing(write, listing)
    write.actor.display_name = listing.name
    # A new time zone can make a past date current again, and phones lack its busy records.
    restamp_rows(write, Booking, Booking.date >= write.barn_time.date, Booking.date < previous_date)


def apply_listing(write: BarnWrite, listing: BarnListing) -> None:
    barn = write.barn
    barn.categories = resolve_categories(write, listing)
    barn.name = listing.name
    barn.description = listing.description
    barn.website_url = listing.website_url
    barn.locale = listing.locale
    barn.time_zone = listing.time_zone
