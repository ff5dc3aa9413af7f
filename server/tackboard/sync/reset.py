"""Making every phone take a snapshot after the database was restored from a backup."""

from sqlalchemy import select, update

from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.models import Barn
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import lock_barn


def advance_all_revisions(collaborators: Collaborators) -> int:
    """Move each barn's revision far past any that a phone holds, and return the barn count."""
    # Unix time in milliseconds: a constant would reissue the same revisions if one backup were
    # restored twice.
    increment = int(get_current_instant().timestamp() * 1000)
    with collaborators.read_sessions.begin() as session:
        barn_ids = session.scalars(select(Barn.id)).all()
    for barn_id in barn_ids:
        with open_transaction(collaborators) as transaction:
            transaction.session.execute(
                update(Barn).where(Barn.id == barn_id).values(revision=Barn.revision + increment)
            )
            # Signals the new revision to connected phones after the commit.
            lock_barn(transaction, barn_id)
    return len(barn_ids)
