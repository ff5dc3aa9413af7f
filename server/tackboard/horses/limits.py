"""The number of horses, and of their rest periods, that one owner may have."""

from uuid import UUID

from sqlalchemy import select

from tackboard.models import Horse, HorseRestPeriod
from tackboard.transactions.record_limits import check_row_limit
from tackboard.transactions.writes import BarnWrite

MAX_MEMBER_HORSE_COUNT = 100
MAX_LESSON_HORSE_COUNT = 1_000
MAX_MEMBER_REST_PERIOD_COUNT = 1_000
MAX_LESSON_HORSE_REST_PERIOD_COUNT = 20_000


def check_horse_count(write: BarnWrite, owner_id: UUID) -> None:
    is_barn = owner_id == write.barn.owner_profile_id
    check_row_limit(
        write.session,
        Horse,
        Horse.barn_id == write.barn.id,
        Horse.owner_profile_id == owner_id,
        max_count=MAX_LESSON_HORSE_COUNT if is_barn else MAX_MEMBER_HORSE_COUNT,
        reason="too_many_horses",
    )


def check_rest_period_count(write: BarnWrite, owner_id: UUID) -> None:
    is_barn = owner_id == write.barn.owner_profile_id
    horse_ids = select(Horse.id).filter_by(barn_id=write.barn.id, owner_profile_id=owner_id)
    check_row_limit(
        write.session,
        HorseRestPeriod,
        HorseRestPeriod.barn_id == write.barn.id,
        HorseRestPeriod.horse_id.in_(horse_ids),
        max_count=MAX_LESSON_HORSE_REST_PERIOD_COUNT if is_barn else MAX_MEMBER_REST_PERIOD_COUNT,
    )
