"""The transaction through which every change to a barn goes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, event, update
from sqlalchemy.orm import Session

from tackboard.auth.credentials import ProfileCredentials, authenticate_profile_with_barn
from tackboard.barns.access import check_write_access
from tackboard.barns.models import Barn, Category
from tackboard.clock import BarnTime, convert_to_barn_time, get_current_instant
from tackboard.collaborators import Collaborators
from tackboard.database import BarnRow
from tackboard.errors import NotFoundError
from tackboard.memberships.models import Profile
from tackboard.notifications.models import Notification
from tackboard.photos.storage import delete_photo_files
from tackboard.sync.tables import check_ids_unused

# Keys of `Session.info`.
LOCKED_BARN_REVISIONS = "locked_barn_revisions"
HAS_PENDING_EMAILS = "has_pending_emails"
DISCARDED_PHOTO_IDS = "discarded_photo_ids"
LOADED_ROWS = "loaded_rows"

LOCK_BARN_STATEMENT = (
    update(Barn)
    .where(Barn.id == bindparam("barn_id"))
    .values(revision=Barn.revision + 1)
    .returning(Barn)
    .execution_options(populate_existing=True, synchronize_session=False)
)


@dataclass(frozen=True, kw_only=True)
class BarnWrite:
    """An open transaction that holds the lock on `barn`."""

    session: Session
    barn: Barn
    now: datetime

    @property
    def barn_time(self) -> BarnTime:
        return convert_to_barn_time(self.now, self.barn.time_zone)

    def add_row(self, row: BarnRow) -> None:
        row.barn_id = self.barn.id
        row.updated_at = self.now
        self.session.add(row)

    def discard_photo(self, photo_id: UUID | None) -> None:
        """Delete the file after the commit; call it last, as a savepoint does not roll it back."""
        if photo_id is not None:
            self.session.info.setdefault(DISCARDED_PHOTO_IDS, []).append(photo_id)


@dataclass(frozen=True, kw_only=True)
class ProfileWrite(BarnWrite):
    """A write on behalf of `actor`, who made the change at `updated_at`."""

    actor: Profile
    updated_at: datetime

    def add_row(self, row: BarnRow) -> None:
        super().add_row(row)
        row.updated_at = self.updated_at


@contextmanager
def open_transaction(collaborators: Collaborators) -> Iterator[Session]:
    """Commit on exit, then signal revisions, queue any email and delete discarded photos."""
    with collaborators.write_sessions.begin() as session:
        yield session
    for barn_id, revision in session.info.get(LOCKED_BARN_REVISIONS, {}).items():
        collaborators.revision_channel.publish_revision(barn_id=barn_id, revision=revision)
    if session.info.get(HAS_PENDING_EMAILS):
        collaborators.job_queue.enqueue_notification_emails()
    delete_photo_files(collaborators.upload_directory, session.info.get(DISCARDED_PHOTO_IDS, []))


def lock_barn(session: Session, barn_id: UUID) -> BarnWrite:
    """Lock the barn row and increment its revision.

    The lock makes check-then-insert safe, and makes revisions commit in order, so that a pull
    never skips a change.
    """
    barn = session.scalar(LOCK_BARN_STATEMENT, {"barn_id": barn_id})
    if barn is None:
        raise NotFoundError(Barn, barn_id)
    session.info.setdefault(LOCKED_BARN_REVISIONS, {})[barn.id] = barn.revision
    return BarnWrite(session=session, barn=barn, now=get_current_instant())


def lock_barn_as_profile(session: Session, credentials: ProfileCredentials) -> ProfileWrite:
    """Lock the barn of the acting profile, whatever the state of either."""
    actor, barn = authenticate_profile_with_barn(session, credentials)
    expected_revision = barn.revision + 1
    write = lock_barn(session, barn.id)
    if write.barn.revision != expected_revision:
        # Another write committed after the profile was read, and may have removed it.
        session.refresh(actor)
    return build_profile_write(write, actor)


def build_profile_write(write: BarnWrite, actor: Profile) -> ProfileWrite:
    return ProfileWrite(
        session=write.session, barn=write.barn, now=write.now, actor=actor, updated_at=write.now
    )


@contextmanager
def open_profile_write(
    collaborators: Collaborators, credentials: ProfileCredentials
) -> Iterator[ProfileWrite]:
    """Open a write for a member whose access, and whose barn's access, has not ended."""
    with open_transaction(collaborators) as session:
        write = lock_barn_as_profile(session, credentials)
        check_write_access(barn=write.barn, profile=write.actor, now=write.now)
        yield write


def get_locked_revision(session: Session, barn_id: UUID | None) -> int:
    revision: int | None = session.info.get(LOCKED_BARN_REVISIONS, {}).get(barn_id)
    if revision is None:
        raise RuntimeError(f"a row of barn {barn_id} changed without lock_barn")
    return revision


@event.listens_for(Session, "loaded_as_persistent")
def retain_loaded_row(session: Session, row: object) -> None:
    """Keep `row` in the identity map, which is weak, so that `get_row` does not load it again."""
    if LOCKED_BARN_REVISIONS in session.info:
        session.info.setdefault(LOADED_ROWS, []).append(row)


@event.listens_for(Session, "before_flush")
def stamp_changed_rows(session: Session, _flush_context: object, _instances: object) -> None:
    """Give every changed row its barn's revision, so that no service can forget to."""
    modified_rows = [row for row in session.dirty if session.is_modified(row)]
    for row in [*session.new, *modified_rows]:
        if isinstance(row, BarnRow | Category):
            row.revision = get_locked_revision(session, row.barn_id)
        if isinstance(row, Barn) and row not in session.new:
            row.details_revision = get_locked_revision(session, row.id)
        if isinstance(row, Notification) and row.is_email_pending:
            session.info[HAS_PENDING_EMAILS] = True


@event.listens_for(Session, "before_flush")
def check_new_row_ids(session: Session, _flush_context: object, _instances: object) -> None:
    """Check the ids that a phone chose; an id that the server generates is not set yet."""
    row_ids = [row.id for row in session.new if isinstance(row, BarnRow) and row.id]
    if row_ids:
        check_ids_unused(session, row_ids)
