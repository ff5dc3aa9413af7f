from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tackboard.database import Base


def test_migrations_build_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
