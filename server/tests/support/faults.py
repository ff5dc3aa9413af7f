"""Interrupting the test's own database connections and requests."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import make_url, select, text

from dev.server.databases import execute_database_command
from tackboard.models import Venue
from tests.support.payloads import build_horse, build_venue
from tests.support.profile_client import build_mutation

TERMINATE_OTHER_BACKENDS = """
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""
BLOCKED_BACKEND_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@contextmanager
def stop_database(database_url):
    """Close the database's connections and refuse new ones, as PostgreSQL does in a restart."""
    database_name = make_url(database_url).database
    try:
        with psycopg.connect(database_url) as connection:
            execute_database_command(
                sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false"), database_name
            )
            connection.execute(TERMINATE_OTHER_BACKENDS)
        yield
    finally:
        execute_database_command(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true"), database_name)


def build_batch(barn):
    """Add a horse, edit the barn's venue, and add another horse."""
    return [
        build_mutation("saveHorse", build_horse(barn, name="Clover")),
        build_mutation("saveVenue", build_venue(barn, id=barn.venue_id)),
        build_mutation("saveHorse", build_horse(barn, name="Dakota")),
    ]


@contextmanager
def pause_at_venue_edit(engine, barn, send_request):
    """Yield the request's future and its backend's pid while it waits for the venue's row lock."""
    with ThreadPoolExecutor() as executor, engine.connect() as connection:
        connection.execute(select(Venue).where(Venue.id == UUID(barn.venue_id)).with_for_update())
        future = executor.submit(send_request)
        while not (backend_pid := connection.scalar(BLOCKED_BACKEND_QUERY)):
            assert not future.done(), f"the request ended before the edit: {future.result()}"
        yield future, backend_pid
