"""Local database addresses, and creating the databases that development and tests use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/tackboard_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def build_database_url(database_name: str) -> str:
    """Address another database on the server of `DATABASE_URL`."""
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_database_command(template: sql.SQL, *database_names: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(template.format(*map(sql.Identifier, database_names)))


@contextmanager
def create_temporary_database(source_name: str = "template1") -> Iterator[str]:
    """Yield the URL of a copy of database `source_name` that is dropped on exit."""
    database_name = f"tackboard_test_{uuid4().hex}"
    execute_database_command(sql.SQL("CREATE DATABASE {} TEMPLATE {}"), database_name, source_name)
    try:
        yield build_database_url(database_name)
    finally:
        execute_database_command(sql.SQL("DROP DATABASE {} WITH (FORCE)"), database_name)


def create_database_if_missing(database_url: str) -> None:
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_database_command(
            sql.SQL("CREATE DATABASE {}"), str(make_url(database_url).database)
        )
