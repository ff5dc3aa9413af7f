"""The dumps of the released database formats."""

from pathlib import Path

from alembic import command

from tackboard.migrations.runner import build_alembic_config

RELEASED_DUMP_PATHS = sorted((Path(__file__).parents[1] / "released").glob("*.sql"))


def restore_dump(engine, dump_path, *statements):
    """Load a released dump, and run `statements` on it."""
    command.upgrade(build_alembic_config(engine), dump_path.stem)
    with engine.begin() as connection:
        for statement in (dump_path.read_text(), *statements):
            connection.exec_driver_sql(statement)
