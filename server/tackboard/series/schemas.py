import datetime
from typing import Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from tackboard.bookings.schemas import MAX_BOOKING_COUNT, RepeatWeeks, build_validation_error
from tackboard.core.schemas import Note, SyncedRecord
from tackboard.group_classes.schemas import GroupClassEdit
from tackboard.models.group_classes import ClassAudience
from tackboard.models.series import SeriesKind, SeriesState


class SeriesRecord(SyncedRecord):
    """The pattern and the template of the bookings or classes whose `seriesId` is its id.

    `nextDates` has the first date that is not booked yet for each weekday of the pattern, and each
    repeats every `repeatWeeks` weeks. A seat's time and venue are those of `classSeriesId`.
    """

    kind: SeriesKind
    state: SeriesState
    repeat_weeks: RepeatWeeks
    next_dates: list[datetime.date]
    trainer_profile_id: UUID
    category_id: UUID | None
    venue_id: UUID | None
    off_site_text: str | None
    start: str | None
    end: str | None
    title: str | None
    capacity: int | None
    audience: ClassAudience | None
    min_level_id: UUID | None
    client_profile_id: UUID | None
    horse_id: UUID | None
    horse_name: str | None
    note: str
    class_series_id: UUID | None


class UpdateSeriesPayload(GroupClassEdit):
    """Edits series `id`, its occurrence `occurrenceId`, and the booked occurrences after that.

    `date` is that occurrence's new date, from which the pattern continues. One broken rule rejects
    the whole change, except that a date on which the horse is not free keeps its own horse.
    """

    occurrence_id: UUID
    excluded_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_BOOKING_COUNT,
        exclude=True,
        description="The occurrences that stay as they are.",
    )
    horse_id: UUID | MISSING | None = MISSING
    note: Note | MISSING = MISSING

    @model_validator(mode="after")
    def check_times_are_paired(self) -> Self:
        if (self.start is MISSING) != (self.end is MISSING):
            raise build_validation_error("end", "start and end must be sent together")
        return self
