"""Running a scheduled job's write in each barn that has work due."""

from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy.exc import OperationalError

from tackboard.core.collaborators import Collaborators
from tackboard.models import Barn
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import BarnWrite, lock_barn


def update_each_barn(
    collaborators: Collaborators, barn_ids: Iterable[UUID], update_barn: Callable[[BarnWrite], None]
) -> None:
    """Commit each barn by itself, and raise one barn's error only after the others have run."""
    errors = []
    for barn_id in barn_ids:
        try:
            with open_transaction(collaborators) as transaction:
                # The barn may have been deleted since the job listed it.
                if transaction.session.get(Barn, barn_id, with_for_update={"key_share": True}):
                    update_barn(lock_barn(transaction, barn_id))
        except OperationalError:
            # An outage would fail every other barn too.
            raise
        except Exception as error:
            error.add_note(f"in barn {barn_id}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"the job failed in {len(errors)} barn(s)", errors)
