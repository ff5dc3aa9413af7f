from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index

EventAudience = Literal["staff", "everyone"]


class BarnEvent(DeletableBarnRow):
    """A dated entry such as the farrier's visit or a show. No booking rule reads it."""

    __tablename__ = "barn_events"
    __table_args__ = (build_revision_index(),)

    title: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The times on each of its dates; both are None if it lasts all day.
    start: Mapped[str | None]
    end: Mapped[str | None]
    audience: Mapped[EventAudience]
    note: Mapped[str] = mapped_column(default="")
    horse_ids: Mapped[list[str]] = mapped_column(JSONB, default=list)
    has_sign_up: Mapped[bool] = mapped_column(default=False)
    is_announced: Mapped[bool] = mapped_column(default=False)


class EventSignUp(DeletableBarnRow):
    """A member has at most one undeleted row for an event."""

    __tablename__ = "event_sign_ups"
    __table_args__ = (build_revision_index(),)

    barn_event_id: Mapped[UUID] = mapped_column(ForeignKey("barn_events.id"), index=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    is_going: Mapped[bool]
