from datetime import date
from uuid import UUID

from pydantic import MISSING, Field

from tackboard.core.schemas import CalendarDate, Note, RangeEndDate, RequestModel, SyncedRecord
from tackboard.models.bookings import BookingKind


class PrepaymentRecord(SyncedRecord):
    client_profile_id: UUID
    kind: BookingKind
    start_date: date
    end_date: date | None
    note: str


class PackageRecord(PrepaymentRecord):
    booking_count: int
    is_paid: bool


class TuitionRecord(PrepaymentRecord):
    make_ups_per_month: int
    make_up_days: int


class PrepaymentEdit(RequestModel):
    id: UUID
    client_profile_id: UUID | MISSING = MISSING
    kind: BookingKind | MISSING = MISSING
    start_date: CalendarDate | MISSING = MISSING
    end_date: RangeEndDate | MISSING | None = MISSING
    note: Note | MISSING = MISSING


class SavePackagePayload(PrepaymentEdit):
    """A package of kind `lesson` also covers seats in classes."""

    booking_count: int | MISSING = Field(default=MISSING, ge=1, le=200)
    is_paid: bool | MISSING = MISSING


class SaveTuitionPayload(PrepaymentEdit):
    """A make-up expires `makeUpDays` after the missed date."""

    make_ups_per_month: int | MISSING = Field(default=MISSING, ge=0, le=31)
    make_up_days: int | MISSING = Field(default=MISSING, ge=1, le=365)


class DeletePackagePayload(RequestModel):
    package_id: UUID


class DeleteTuitionPayload(RequestModel):
    tuition_id: UUID


class WaiveBookingPayload(RequestModel):
    """A waived booking uses no credit, is not billed and earns no make-up."""

    booking_id: UUID
    is_waived: bool
