"""The barn's notice period, inside which a client cancels late and cannot move a booking."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from tackboard.booking_rules.schedule import Schedule, ScheduleEntry, get_start_time
from tackboard.core.clock import BarnTime, convert_to_barn_time
from tackboard.models import BarnHours
from tackboard.transactions.rows import list_rows
from tackboard.transactions.writes import BarnWrite


def list_ids_in_notice_period(
    write: BarnWrite, entries: Sequence[ScheduleEntry], schedule: Schedule
) -> list[UUID]:
    [barn_hours] = list_rows(write, BarnHours)
    notice_end = convert_to_barn_time(
        write.now + timedelta(hours=barn_hours.cancellation_notice_hours), write.barn.time_zone
    )
    return [
        entry.id
        for entry in entries
        if BarnTime(entry.date, get_start_time(schedule, entry)) < notice_end
    ]
