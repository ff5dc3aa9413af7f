"""The database transaction of every write, and the effects that follow its commit."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session

from tackboard.core.collaborators import Collaborators
from tackboard.core.photo_storage import delete_photo_files
from tackboard.models import Barn, Category
from tackboard.models.base import BarnRow

REVISIONS_KEY = "revisions_by_locked_barn_id"


class Transaction:
    """A write's session, and the state that `open_transaction` acts on after the commit."""

    def __init__(self, session: Session) -> None:
        self.session = session
        self.revisions_by_locked_barn_id: dict[UUID, int] = {}
        self.has_pending_emails = False
        self.discarded_photo_ids: list[UUID] = []
        # The session's identity map is weak; these references keep `get_row` from querying twice.
        self.loaded_rows: set[object] = set()
        # Ids that a query has shown to be unused, which `add_rows` need not look up again.
        self.unused_ids: set[UUID] = set()
        self.directly_inserted_rows: list[BarnRow] = []
        session.info[REVISIONS_KEY] = self.revisions_by_locked_barn_id

    @contextmanager
    def open_savepoint(self) -> Iterator[None]:
        """If the block raises, undo its changes in the database and in the session."""
        row_count = len(self.directly_inserted_rows)
        try:
            with self.session.begin_nested():
                yield
        except Exception:
            # The session discards only the rows that its own flush inserted.
            while len(self.directly_inserted_rows) > row_count:
                self.session.expunge(self.directly_inserted_rows.pop())
            raise


@contextmanager
def open_transaction(collaborators: Collaborators) -> Iterator[Transaction]:
    """Commit on exit, then signal revisions, queue any email and delete discarded photos."""
    with collaborators.write_sessions.begin() as session:
        transaction = Transaction(session)
        yield transaction
    for barn_id, revision in transaction.revisions_by_locked_barn_id.items():
        collaborators.revision_channel.publish_revision(barn_id=barn_id, revision=revision)
    if transaction.has_pending_emails:
        collaborators.job_queue.enqueue_notification_emails()
    delete_photo_files(collaborators.upload_directory, transaction.discarded_photo_ids)


@event.listens_for(Session, "before_flush")
def assign_revisions(session: Session, _flush_context: object, _instances: object) -> None:
    """Give every changed row of a `Transaction` its barn's revision, so no service can omit it."""
    revisions = session.info.get(REVISIONS_KEY)
    if revisions is None:
        return
    modified_rows = [row for row in session.dirty if session.is_modified(row)]
    for row in [*session.new, *modified_rows]:
        if isinstance(row, BarnRow | Category):
            row.revision = get_locked_revision(revisions, row.barn_id)
        if isinstance(row, Barn) and row not in session.new:
            row.details_revision = get_locked_revision(revisions, row.id)


def get_locked_revision(revisions: Mapping[UUID, int], barn_id: UUID | None) -> int:
    if barn_id is None or barn_id not in revisions:
        raise RuntimeError(f"a row of barn {barn_id} changed without lock_barn")
    return revisions[barn_id]
