import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import BarnRow, build_revision_index
from tackboard.models.group_classes import ClassAudience

SeriesKind = Literal["lesson", "training", "class", "seat"]
# The scheduled job extends an open-ended series, and a member may extend a fixed-term one.
SeriesState = Literal["openEnded", "fixedTerm", "ended"]


class Series(BarnRow):
    """The pattern and the template of the bookings or classes whose `series_id` is its id."""

    __tablename__ = "series"
    __table_args__ = (build_revision_index(), Index(None, "state", "next_date"))

    kind: Mapped[SeriesKind]
    state: Mapped[SeriesState]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))

    repeat_weeks: Mapped[int]
    # Every earlier date of the pattern was booked or skipped, and is never booked again.
    next_date: Mapped[datetime.date]
    # The days from `next_date` to each date of one cycle: [0, 2] for Mondays and Wednesdays.
    day_offsets: Mapped[list[int]] = mapped_column(JSONB)

    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    # Null for a seat, which takes these from its class.
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    off_site_text: Mapped[str | None]
    start: Mapped[str | None]
    end: Mapped[str | None]
    # Set only for a class.
    title: Mapped[str | None]
    capacity: Mapped[int | None]
    audience: Mapped[ClassAudience | None]
    min_level_id: Mapped[UUID | None] = mapped_column(ForeignKey("levels.id"))
    # Set only for a booking.
    client_profile_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    horse_id: Mapped[UUID | None] = mapped_column(ForeignKey("horses.id"))
    horse_name: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")
    note_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    class_series_id: Mapped[UUID | None] = mapped_column(index=True)

    @property
    def cycle_duration(self) -> datetime.timedelta:
        return datetime.timedelta(weeks=self.repeat_weeks)

    @property
    def next_dates(self) -> list[datetime.date]:
        return [self.next_date + datetime.timedelta(days=offset) for offset in self.day_offsets]

    @next_dates.setter
    def next_dates(self, dates: list[datetime.date]) -> None:
        next_dates = sorted(set(dates))
        self.next_date = next_dates[0]
        self.day_offsets = [(day - self.next_date).days for day in next_dates]
