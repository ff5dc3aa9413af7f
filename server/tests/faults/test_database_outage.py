from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session
from starlette.status import WS_1013_TRY_AGAIN_LATER

from tackboard.core import database
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import lock_barn
from tests.support.factories import build_lesson
from tests.support.faults import build_batch, pause_at_venue_edit, stop_database
from tests.support.records import pull_values
from tests.support.responses import get_error
from tests.support.scheduling import post_bookings
from tests.support.sockets import open_socket, receive_close


def test_first_booking_after_a_restart_succeeds(barn, database_url):
    with stop_database(database_url):
        lesson = build_lesson(barn)

    assert post_bookings(barn.client, lesson).status_code == 201


def test_booking_gets_503_during_a_restart_and_succeeds_after_it(barn, database_url):
    lesson = build_lesson(barn)

    with stop_database(database_url):
        assert get_error(post_bookings(barn.client, lesson)) == (503, "service_unavailable")

    assert post_bookings(barn.client, lesson).status_code == 201


def test_socket_closes_with_1013_during_a_restart(barn, database_url):
    with stop_database(database_url), open_socket(barn.client) as socket:
        assert receive_close(socket) == (WS_1013_TRY_AGAIN_LATER, "")


def test_batch_that_loses_its_connection_gets_503_and_applies_on_retry(barn, engine):
    batch = build_batch(barn)

    def push_batch():
        return barn.owner.request("POST", "/sync", json={"mutations": batch})

    with (
        pause_at_venue_edit(engine, barn, push_batch) as (future, backend_pid),
        engine.connect() as connection,
    ):
        connection.execute(select(func.pg_terminate_backend(backend_pid)))
        assert get_error(future.result()) == (503, "service_unavailable")
    push_batch()

    assert sorted(pull_values(barn.owner, "horses", "name")) == ["Clover", "Dakota"]


def test_abandoned_transaction_does_not_keep_the_barn_locked(barn, database_url, monkeypatch):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT", "500ms")
    abandoned_session = Session(database.create_database_engine(database_url))
    lock_barn(Transaction(abandoned_session), UUID(barn.id))

    response = post_bookings(barn.client, build_lesson(barn))
    abandoned_session.invalidate()

    assert response.status_code == 201
