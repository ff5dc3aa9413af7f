from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.databases import create_temporary_database
from tackboard.core.database import create_database_engine
from tackboard.migrations.runner import build_alembic_config, upgrade_database
from tackboard.models.base import Base

RELEASED_DUMP_PATHS = sorted((Path(__file__).parent / "released").glob("*.sql"))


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


@pytest.mark.parametrize("dump_path", RELEASED_DUMP_PATHS, ids=lambda path: path.stem)
def test_every_row_of_a_released_revision_loads_after_the_upgrade(empty_engine, dump_path):
    dump = dump_path.read_text()
    command.upgrade(build_alembic_config(empty_engine), dump_path.stem)
    with empty_engine.begin() as connection:
        connection.exec_driver_sql(dump)

    upgrade_database(empty_engine)

    with Session(empty_engine) as session:
        row_ids = [
            str(row.id)
            for mapper in Base.registry.mappers
            for row in session.scalars(select(mapper))
        ]
    assert sum(row_id in dump for row_id in row_ids) == dump.count("INSERT INTO")
