import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, select
from sqlalchemy.orm import Session

from dev.server.databases import create_temporary_database
from dev.server.in_memory import create_sqlite_database
from tackboard.booking_rules.entries import build_entry
from tackboard.booking_rules.schedule_loader import load_schedule
from tackboard.core.database import create_database_engine
from tackboard.migrations.runner import upgrade_database
from tackboard.models import Barn, Booking, Notification, PendingEmail, Profile
from tackboard.models.barns import barn_categories
from tackboard.models.base import Base
from tackboard.transactions.transaction import Transaction
from tackboard.transactions.writes import lock_barn
from tests.support.dumps import RELEASED_DUMP_PATHS, restore_dump


@pytest.fixture
def empty_engine():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        yield engine
        engine.dispose()


def test_migrations_build_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


@pytest.mark.filterwarnings("error")
def test_migrations_create_every_table_of_the_in_memory_server():
    table_names = inspect(create_sqlite_database()).get_table_names()

    assert set(Base.metadata.tables) <= set(table_names)


@pytest.mark.parametrize("dump_path", RELEASED_DUMP_PATHS, ids=lambda path: path.stem)
def test_every_row_of_a_released_revision_loads_after_the_upgrade(empty_engine, dump_path):
    dump = dump_path.read_text()
    restore_dump(empty_engine, dump_path)

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        row_ids = [
            str(row.id)
            for mapper in Base.registry.mappers
            for row in session.scalars(select(mapper))
        ]
        association_count = len(session.execute(select(barn_categories)).all())
    loaded_row_count = sum(row_id in dump for row_id in row_ids) + association_count
    assert loaded_row_count == dump.count("INSERT INTO")


@pytest.mark.parametrize("dump_path", RELEASED_DUMP_PATHS, ids=lambda path: path.stem)
def test_booking_rules_read_the_schedule_of_a_released_revision(empty_engine, dump_path):
    restore_dump(empty_engine, dump_path)

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        bookings = session.scalars(select(Booking).filter_by(state="booked")).all()
        entries = [build_entry(booking) for booking in bookings]
        schedule = load_schedule(lock_barn(Transaction(session), bookings[0].barn_id), entries)
    assert entries[0] in schedule.entries_by_date[entries[0].date]


@pytest.mark.parametrize(
    ("body", "expected_names"),
    [
        ("Emma Ward booked a lesson on Tue, Jan 12.", {"Emma Ward"}),
        ("Jan moved a lesson on Tue, Jan 12.", {"Emma Ward", "Jan"}),
        ("We couldn’t book a lesson with Jan on Tue, Jan 12.", {"Emma Ward", "Jan"}),
    ],
)
def test_upgrade_derives_the_mentions_of_a_released_message(empty_engine, body, expected_names):
    restore_dump(
        empty_engine,
        RELEASED_DUMP_PATHS[0],
        "UPDATE profiles SET display_name = 'Jan' WHERE role = 'trainer'",
    )
    with empty_engine.begin() as connection:
        connection.exec_driver_sql("UPDATE notifications SET body = $1", (body,))

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        profile_ids = session.scalar(select(Notification.mentioned_profile_ids))
        names = session.scalars(select(Profile.display_name).where(Profile.id.in_(profile_ids)))
        assert set(names) == expected_names


def test_upgrade_keeps_a_pending_email(empty_engine):
    restore_dump(
        empty_engine, RELEASED_DUMP_PATHS[0], "UPDATE notifications SET is_email_pending = true"
    )

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        assert session.scalar(select(PendingEmail.subject)) == "Maple Stables: Lesson booked"


def test_upgrade_makes_a_released_barn_searchable(empty_engine):
    restore_dump(empty_engine, RELEASED_DUMP_PATHS[0], "UPDATE barns SET locale = 'San José, CA'")

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        assert session.scalar(select(Barn.search_text)).startswith("maple stables san jose ca")


@pytest.mark.parametrize(
    ("statement", "expected_values"),
    [
        (
            "UPDATE bookings SET state = 'cancelled', cancelled_by = client_profile_id",
            ("rider", None),
        ),
        (
            "UPDATE bookings SET state = 'cancelled', cancelled_by = trainer_profile_id",
            ("barn", None),
        ),
        ("UPDATE bookings SET state = 'cancelled', conflict_code = 'trainer_busy'", (None, None)),
        ("UPDATE horses SET is_deleted = true", (None, "horse_departed")),
    ],
)
def test_upgrade_derives_the_cancellation_cause_and_horse_problem(
    empty_engine, statement, expected_values
):
    restore_dump(empty_engine, RELEASED_DUMP_PATHS[0], statement)

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        query = select(Booking.cancellation_cause, Booking.horse_problem_code)
        assert session.execute(query).one() == expected_values
