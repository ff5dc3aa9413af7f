"""Creating a barn and editing its listing."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tackboard.availability.defaults import create_default_availability
from tackboard.barns.categories import resolve_categories
from tackboard.barns.join_codes import generate_join_code
from tackboard.barns.schemas import CreateBarnRequest, SaveBarnPayload
from tackboard.barns.search import build_search_text
from tackboard.core.clock import get_current_instant
from tackboard.core.errors import ApiError
from tackboard.credentials import require_email
from tackboard.models import Account, Barn, Booking, Profile
from tackboard.models.subscriptions import TRIAL_DURATION
from tackboard.permissions import can_manage_barn, require_permission
from tackboard.transactions.edits import edit_row, merge_values
from tackboard.transactions.record_ids import claim_ids
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.rows import resync_rows
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import ProfileWrite, lock_barn

CATEGORY_FIELDS = {"category_ids", "new_category_names"}
MAX_OWNED_BARN_COUNT = 20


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
    require_email(account)
    check_owned_barn_count(transaction.session, account.id)
    claim_ids(transaction, [request.id])
    now = get_current_instant()
    barn = Barn(
        id=request.id,
        owner_profile_id=uuid4(),
        name=request.name,
        description=request.description,
        website_url=request.website_url,
        locale=request.locale,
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
    barn.categories = resolve_categories(write, request.category_ids, request.new_category_names)
    barn.search_text = build_search_text(barn)
    create_default_availability(write)
    return barn


def check_owned_barn_count(session: Session, account_id: UUID) -> None:
    is_owned = Barn.id.in_(select(Profile.barn_id).filter_by(account_id=account_id, role="barn"))
    check_row_limit(
        session, Barn, is_owned, max_count=MAX_OWNED_BARN_COUNT, reason="too_many_barns"
    )


def save_barn(write: ProfileWrite, payload: SaveBarnPayload) -> None:
    require_permission(can_manage_barn, write.actor)
    previous_date = write.barn_time.date
    edit_row(write, write.barn, payload.model_dump(exclude=CATEGORY_FIELDS))
    if CATEGORY_FIELDS & payload.model_fields_set:
        edit_categories(write, payload)
    write.barn.search_text = build_search_text(write.barn)
    write.actor.display_name = write.barn.name
    # A new time zone can make a past date current again, and phones lack its busy records.
    resync_rows(write, Booking, Booking.date >= write.barn_time.date, Booking.date < previous_date)


def edit_categories(write: ProfileWrite, payload: SaveBarnPayload) -> None:
    barn = write.barn
    categories = resolve_categories(write, payload.category_ids, payload.new_category_names)
    # Compared by name, because a new category has no id yet.
    values = {"category_names": [category.name for category in categories]}
    if merge_values(write, barn, values, {"category_names": sorted(barn.category_names)}):
        barn.categories = categories
