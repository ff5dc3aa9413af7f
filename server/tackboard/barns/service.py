"""Creating a barn and editing its listing."""

from uuid import uuid4

from tackboard.availability.defaults import create_default_availability
from tackboard.barns.categories import resolve_categories
from tackboard.barns.join_codes import generate_join_code
from tackboard.barns.schemas import BarnListing, CreateBarnRequest
from tackboard.barns.search import build_search_text
from tackboard.core.clock import get_current_instant
from tackboard.core.errors import ApiError
from tackboard.models import Account, Barn, Booking, Profile
from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.permissions import can_manage_barn, require_permission
from tackboard.transactions.rows import apply_last_write_wins, resync_rows
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import BarnWrite, ProfileWrite, lock_barn


def create_barn(
    transaction: Transaction, account: Account, request: CreateBarnRequest
) -> tuple[Barn, Profile]:
    """Return the new barn and its barn profile; a retry returns the stored ones unchanged."""
    barn = transaction.session.get(Barn, request.id) or insert_barn(transaction, account, request)
    profile = transaction.session.get_one(Profile, barn.owner_profile_id)
    if profile.account_id != account.id:
        raise ApiError("id_in_use", f"id {request.id} is not available for a new Barn")
    return barn, profile


def insert_barn(transaction: Transaction, account: Account, request: CreateBarnRequest) -> Barn:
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
        join_code=generate_join_code(transaction.session),
        initial_updated_at=now,
        updated_at=now,
    )
    transaction.session.add(barn)
    write = lock_barn(transaction, barn.id)
    write.add_rows(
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
    require_permission(can_manage_barn, write.actor)
    apply_last_write_wins(write, write.barn)
    previous_date = write.barn_time.date
    apply_listing(write, listing)
    write.actor.display_name = listing.name
    # A new time zone can make a past date current again, and phones lack its busy records.
    resync_rows(write, Booking, Booking.date >= write.barn_time.date, Booking.date < previous_date)


def apply_listing(write: BarnWrite, listing: BarnListing) -> None:
    barn = write.barn
    barn.categories = resolve_categories(write, listing)
    barn.name = listing.name
    barn.description = listing.description
    barn.website_url = listing.website_url
    barn.locale = listing.locale
    barn.time_zone = listing.time_zone
    barn.search_text = build_search_text(barn)
