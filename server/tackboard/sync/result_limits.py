"""The bound on a profile's stored mutation results, which also bounds its mutations a day."""

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from tackboard.core.errors import RateLimitedError
from tackboard.models import ProcessedMutation
from tackboard.transactions.writes import ProfileWrite

# A phone resends only its last request, so only its profile's other phones can displace a result.
RETAINED_RESULT_COUNT = 5_000
MAX_RESULT_COUNT = 15_000
RETRY_AFTER_SECONDS = 3600

RESULT_COUNT_QUERY = select(func.count()).where(
    ProcessedMutation.profile_id == bindparam("profile_id")
)


def check_result_count(write: ProfileWrite) -> None:
    """Raise `rate_limited` until the daily job has run, so that the phone keeps its queue."""
    result_count = write.session.scalars(RESULT_COUNT_QUERY, {"profile_id": write.actor.id}).one()
    if result_count >= MAX_RESULT_COUNT:
        raise RateLimitedError(RETRY_AFTER_SECONDS)


def delete_excess_results(session: Session) -> None:
    recency = func.row_number().over(
        partition_by=ProcessedMutation.profile_id, order_by=ProcessedMutation.revision.desc()
    )
    results = select(ProcessedMutation.id, recency.label("recency")).subquery()
    excess_ids = select(results.c.id).where(results.c.recency > RETAINED_RESULT_COUNT)
    session.execute(delete(ProcessedMutation).where(ProcessedMutation.id.in_(excess_ids)))
