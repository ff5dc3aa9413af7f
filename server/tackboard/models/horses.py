from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index


class Horse(DeletableBarnRow):
    """A member's horse, or a lesson horse if its owner is the barn profile."""

    __tablename__ = "horses"
    __table_args__ = (build_revision_index(),)

    owner_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    name: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    assigned_trainer_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    max_lessons_per_day: Mapped[int | None]
    min_level_id: Mapped[UUID | None] = mapped_column(ForeignKey("levels.id"))
    photo_id: Mapped[UUID | None]


class HorseRestPeriod(DeletableBarnRow):
    __tablename__ = "horse_rest_periods"
    __table_args__ = (build_revision_index(), Index(None, "barn_id", "end_date"))

    horse_id: Mapped[UUID] = mapped_column(ForeignKey("horses.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]
    reason: Mapped[str] = mapped_column(default="")
