from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index
from tackboard.models.bookings import BookingKind


class Prepayment(DeletableBarnRow):
    """Covers a client's bookings of one kind. No balance is stored: phones derive it."""

    __abstract__ = True

    client_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    kind: Mapped[BookingKind]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    note: Mapped[str] = mapped_column(default="")


class Package(Prepayment):
    __tablename__ = "packages"
    __table_args__ = (build_revision_index(),)

    booking_count: Mapped[int]
    is_paid: Mapped[bool] = mapped_column(default=False)


class Tuition(Prepayment):
    """Covers every repeating booking between its dates."""

    __tablename__ = "tuitions"
    __table_args__ = (build_revision_index(),)

    make_ups_per_month: Mapped[int] = mapped_column(default=1)
    make_up_days: Mapped[int] = mapped_column(default=30)
