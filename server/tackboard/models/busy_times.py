import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index


class MirroredBusyTime(DeletableBarnRow):
    """A time, on this barn's wall clock, at which a trainer teaches in another barn."""

    __tablename__ = "mirrored_busy_times"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "date"))

    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    date: Mapped[datetime.date]
    start: Mapped[str]
    end: Mapped[str]
