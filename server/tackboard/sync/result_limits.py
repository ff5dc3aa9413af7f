"""The bounds on a profile's mutations a day, and on its stored results."""

from datetime import timedelta

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from tackboard.core.errors import RateLimitedError
from tackboard.models import ProcessedMutation
from tackboard.transactions.writes import ProfileWrite

# A phone resends only its last request, so only its profile's other phones can displace a result.
RETAINED_RESULT_COUNT = 5_000
MAX_DAILY_MUTATION_COUNT = 10_000
RETRY_AFTER_SECONDS = 3600

RESULT_COUNT_QUERY = select(func.count()).where(
    ProcessedMutation.profile_id == bindparam("profile_id")
)
RECENT_RESULT_COUNT_QUERY = RESULT_COUNT_QUERY.where(
    ProcessedMutation.updated_at > bindparam("cutoff")
)


def check_daily_mutation_count(write: ProfileWrite) -> None:
    """Raise `rate_limited` and not `limit_reached`, so that the phone keeps its queue."""
    parameters = {"profile_id": write.actor.id, "cutoff": write.now - timedelta(days=1)}
    # This upper bound reads only an index, whereas the exact count reads every result.
    if write.session.scalars(RESULT_COUNT_QUERY, parameters).one() < MAX_DAILY_MUTATION_COUNT:
        return
    recent_count = write.session.scalars(RECENT_RESULT_COUNT_QUERY, parameters).one()
    if recent_count >= MAX_DAILY_MUTATION_COUNT:
        raise RateLimitedError(RETRY_AFTER_SECONDS)


def delete_excess_results(session: Session) -> None:
    recency = func.row_number().over(
        partition_by=ProcessedMutation.profile_id, order_by=ProcessedMutation.revision.desc()
    )
    results = select(ProcessedMutation.id, recency.label("recency")).subquery()
    excess_ids = select(results.c.id).where(results.c.recency > RETAINED_RESULT_COUNT)
    session.execute(delete(ProcessedMutation).where(ProcessedMutation.id.in_(excess_ids)))
