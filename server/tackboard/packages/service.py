"""Changes to packages and tuitions, and waiving a booking."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy import exists, select

from tackboard.models import Booking, Package, Tuition
from tackboard.models.packages import Prepayment
from tackboard.packages.schemas import PrepaymentEdit, WaiveBookingPayload
from tackboard.permissions import (
    can_manage_barn,
    is_client,
    is_staff_for_booking,
    require_permission,
)
from tackboard.transactions.edits import edit_row, save_row
from tackboard.transactions.rows import delete_rows, find_row, get_member, get_row
from tackboard.transactions.writes import ProfileWrite


def save_prepayment(write: ProfileWrite, model: type[Prepayment], payload: PrepaymentEdit) -> None:
    require_permission(can_manage_barn, write.actor)
    stored_row = find_row(write, model, payload.id)
    stored_client_id = stored_row.client_profile_id if stored_row else None
    # Only a new client must be a member, so that a former member's package can be marked paid.
    if payload.client_profile_id is not MISSING and payload.client_profile_id != stored_client_id:
        get_member(write, payload.client_profile_id, is_client)
    save_row(write, model, stored_row, payload)
    write.barn.uses_packages = True


def delete_prepayment(write: ProfileWrite, model: type[Prepayment], row_id: UUID) -> None:
    require_permission(can_manage_barn, write.actor)
    delete_rows(write, get_row(write, model, row_id))
    write.barn.uses_packages = has_rows(write, Package) or has_rows(write, Tuition)


def has_rows(write: ProfileWrite, model: type[Prepayment]) -> bool:
    condition = exists().where(model.barn_id == write.barn.id, ~model.is_deleted)
    return write.session.execute(select(condition)).scalar_one()


def waive_booking(write: ProfileWrite, payload: WaiveBookingPayload) -> None:
    booking = get_row(write, Booking, payload.booking_id)
    require_permission(is_staff_for_booking, write.actor, booking)
    edit_row(write, booking, {"is_waived": payload.is_waived})
