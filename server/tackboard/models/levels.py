from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import BarnRow, DeletableBarnRow, build_revision_index


class Level(DeletableBarnRow):
    """A riding level; it meets every minimum whose `rank` is the same or lower."""

    __tablename__ = "levels"
    __table_args__ = (build_revision_index(),)

    name: Mapped[str]
    rank: Mapped[int]


class RiderLevel(BarnRow):
    """A client's level; not a column of the profile, which other clients receive."""

    __tablename__ = "rider_levels"
    __table_args__ = (build_revision_index(),)

    client_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), unique=True)
    level_id: Mapped[UUID | None] = mapped_column(ForeignKey("levels.id"))
