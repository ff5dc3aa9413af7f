"""The barn lock, which every change to a barn must hold."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from tackboard.core.clock import BarnTime, convert_to_barn_time, get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.errors import NotFoundError
from tackboard.credentials import ProfileCredentials, authenticate_actor, reauthenticate_actor
from tackboard.models import Barn, Profile
from tackboard.models.base import BarnRow, get_table
from tackboard.permissions import check_write_access
from tackboard.transactions.edit_log import EditLog
from tackboard.transactions.record_ids import claim_ids
from tackboard.transactions.record_limits import check_barn_limits
from tackboard.transactions.transaction import Transaction, open_transaction

MIN_UPDATED_AT = datetime(1970, 1, 1, tzinfo=UTC)
BARNS = get_table(Barn)
LOCK_BARN_STATEMENT = (
    update(BARNS)
    .where(BARNS.c.id == bindparam("barn_id"))
    .values(revision=BARNS.c.revision + 1)
    .returning(BARNS.c.revision, BARNS.c.details_revision)
)


@dataclass(frozen=True, kw_only=True)
class BarnWrite:
    """An open transaction that holds the lock on `barn`."""

    transaction: Transaction
    barn: Barn
    now: datetime
    # When the change was made, which precedes `now` for a queued mutation.
    updated_at: datetime

    @property
    def session(self) -> Session:
        return self.transaction.session

    @property
    def barn_time(self) -> BarnTime:
        return convert_to_barn_time(self.now, self.barn.time_zone)

    def add_rows(self, *rows: BarnRow) -> None:
        """Raise `id_in_use` if an id that is already set, which a phone chose, is not unique."""
        claim_ids(self.transaction, [row.id for row in rows if row.id])
        check_barn_limits(self.session, self.barn.id, rows)
        for row in rows:
            row.barn_id = self.barn.id
            row.updated_at = row.initial_updated_at = self.updated_at
        self.session.add_all(rows)

    def discard_photo(self, photo_id: UUID | None) -> None:
        """Delete the file after the commit; call it last, as a savepoint does not roll it back."""
        if photo_id is not None:
            self.transaction.discarded_photo_ids.append(photo_id)


@dataclass(frozen=True, kw_only=True)
class ProfileWrite(BarnWrite):
    actor: Profile
    # The account that acts as `actor`, unless that is its holder.
    delegate_account_id: UUID | None = None
    # The barn revision that the actor had when they began the change, if the mutation states it.
    base_revision: int | None = None
    edit_log: EditLog = field(default_factory=EditLog)


def lock_barn(transaction: Transaction, barn_id: UUID) -> BarnWrite:
    """Lock the barn row and increment its revision.

    The lock makes check-then-insert safe, and makes revisions commit in order, so that a pull
    never skips a change.
    """
    session = transaction.session
    # A statement on the connection does not flush the session.
    session.flush()
    connection = session.connection()
    locked_row = connection.execute(LOCK_BARN_STATEMENT, {"barn_id": barn_id}).one_or_none()
    if locked_row is None:
        raise NotFoundError(Barn, barn_id)
    # Authentication has usually loaded the barn already.
    barn = session.get_one(Barn, barn_id)
    if barn.details_revision != locked_row.details_revision:
        session.refresh(barn)
    set_committed_value(barn, "revision", locked_row.revision)
    transaction.revisions_by_locked_barn_id[barn.id] = barn.revision
    now = get_current_instant()
    return BarnWrite(transaction=transaction, barn=barn, now=now, updated_at=now)


def lock_barn_as_profile(transaction: Transaction, credentials: ProfileCredentials) -> ProfileWrite:
    """Lock the barn of the acting profile, whatever the state of either."""
    actor = authenticate_actor(transaction.session, credentials)
    expected_revision = actor.barn.revision + 1
    write = lock_barn(transaction, actor.barn.id)
    if write.barn.revision != expected_revision:
        # Another write committed after the profile was read, and may have ended the access.
        actor = reauthenticate_actor(transaction.session, credentials, actor)
    profile_write = build_profile_write(write, actor.profile)
    return replace(profile_write, delegate_account_id=actor.delegate_account_id)


def build_profile_write(write: BarnWrite, actor: Profile) -> ProfileWrite:
    return ProfileWrite(
        transaction=write.transaction,
        barn=write.barn,
        now=write.now,
        actor=actor,
        updated_at=write.now,
    )


@contextmanager
def open_profile_write(
    collaborators: Collaborators, credentials: ProfileCredentials
) -> Iterator[ProfileWrite]:
    """Open a write for a member whose access, and whose barn's access, has not ended."""
    with open_transaction(collaborators) as transaction:
        write = lock_barn_as_profile(transaction, credentials)
        check_write_access(barn=write.barn, profile=write.actor, now=write.now)
        yield write
