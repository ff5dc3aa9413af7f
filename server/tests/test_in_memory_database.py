"""The statements that the development server must translate for SQLite."""

from dataclasses import replace

import pytest
from sqlalchemy import select
from sqlalchemy.orm import sessionmaker

from dev.server.in_memory import create_sqlite_database
from tackboard.models import BookingPolicy, PendingEmail
from tests.support.factories import build_lesson
from tests.support.records import get_revision
from tests.support.rows import store_row
from tests.support.scheduling import create_booking, list_conflict_codes, post_bookings


@pytest.fixture
def collaborators(collaborators):
    engine = create_sqlite_database()
    sessions = sessionmaker(engine)
    yield replace(collaborators, write_sessions=sessions, read_sessions=sessions)
    engine.dispose()


def test_booking_is_checked_against_the_stored_ones(barn):
    create_booking(barn.client, build_lesson(barn))

    response = post_bookings(barn.client, build_lesson(barn))

    assert list_conflict_codes(response.json()) == ["trainer_busy"]


def test_booking_is_checked_against_the_policy(barn):
    store_row(barn, BookingPolicy, can_clients_book_lessons=False)

    response = post_bookings(barn.client, build_lesson(barn))

    assert list_conflict_codes(response.json()) == ["lesson_booking_closed"]


def test_booking_adds_an_email_to_the_outbox(barn, collaborators):
    client = barn.add_client(email="leo@example.com")

    create_booking(barn.trainer, build_lesson(barn, clientProfileId=client.id))

    with collaborators.read_sessions() as session:
        assert "Lesson booked" in session.scalars(select(PendingEmail.subject)).one()


def test_incremental_pull_returns_the_stored_booking(barn):
    revision = get_revision(barn)

    booking = create_booking(barn.client, build_lesson(barn))

    assert barn.trainer.pull_changes(revision)["bookings"] == [booking]
