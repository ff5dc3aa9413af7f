from contextlib import suppress
from datetime import date
from uuid import UUID, uuid4

import pytest

from tackboard.core.errors import ApiError
from tackboard.models import Booking
from tackboard.transactions.direct_inserts import insert_rows
from tackboard.transactions.rows import find_row
from tests.support.dates import MONDAY
from tests.support.records import get_revision, list_ids, pull_values


def build_training_row(barn, **overrides):
    columns = {
        "id": uuid4(),
        "kind": "training",
        "state": "booked",
        "date": date.fromisoformat(MONDAY),
        "trainer_profile_id": UUID(barn.trainer.id),
        "client_profile_id": UUID(barn.client.id),
        "created_by": UUID(barn.client.id),
    }
    return Booking(**columns | overrides)


def read_columns(row):
    return {key: getattr(row, key) for key in set(Booking.__table__.columns.keys()) - {"id"}}


def insert_and_roll_back(write, row):
    with suppress(ApiError), write.transaction.open_savepoint():
        insert_rows(write, Booking, [row])
        raise ApiError("forbidden", "the mutation was refused after its insert")


def test_inserted_row_has_the_values_that_a_flush_stores(barn):
    inserted_row, flushed_row = build_training_row(barn), build_training_row(barn)

    with barn.open_write() as write:
        write.add_rows(flushed_row)
        insert_rows(write, Booking, [inserted_row])
        write.session.refresh(flushed_row)

        assert read_columns(inserted_row) == read_columns(flushed_row)


def test_inserted_row_is_in_the_next_incremental_pull(barn):
    revision, row_id = get_revision(barn), uuid4()

    with barn.open_write() as write:
        insert_rows(write, Booking, [build_training_row(barn, id=row_id)])

    assert list_ids(barn.owner.pull_changes(revision)["bookings"]) == [str(row_id)]


def test_change_to_an_inserted_row_is_stored(barn):
    row = build_training_row(barn)

    with barn.open_write() as write:
        insert_rows(write, Booking, [row])
        row.note = "Lunge first"

    assert pull_values(barn.owner, "bookings", "note") == ["Lunge first"]


def test_id_of_another_record_is_refused(barn):
    row = build_training_row(barn, id=UUID(barn.venue_id))

    with pytest.raises(ApiError, match="not available"), barn.open_write() as write:
        insert_rows(write, Booking, [row])


def test_rollback_to_a_savepoint_discards_only_the_rows_inserted_after_it(barn):
    earlier_row, later_row = build_training_row(barn), build_training_row(barn)

    with barn.open_write() as write:
        insert_rows(write, Booking, [earlier_row])
        insert_and_roll_back(write, later_row)

        assert find_row(write, Booking, earlier_row.id) is earlier_row
        assert find_row(write, Booking, later_row.id) is None


def test_id_of_a_rolled_back_row_can_be_used_again(barn):
    discarded_row = build_training_row(barn, note="Refused")

    with barn.open_write() as write:
        insert_and_roll_back(write, discarded_row)
        insert_rows(write, Booking, [build_training_row(barn, id=discarded_row.id, note="Stored")])

    assert pull_values(barn.owner, "bookings", "note") == ["Stored"]
