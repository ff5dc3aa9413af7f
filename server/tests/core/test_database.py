"""The engine's session settings, directly and through a PgBouncer of the test's own."""

import os

import psycopg
import pytest
from sqlalchemy import make_url, text

from tackboard.core.database import create_database_engine
from tests.support.factories import build_lesson
from tests.support.processes import run_server
from tests.support.scheduling import post_bookings
from tests.support.smtp import LOOPBACK_HOST, find_free_port

EXPECTED_SETTINGS = {"timezone": "UTC", "jit": "off", "idle_in_transaction_session_timeout": "2min"}
# The worst case of transaction pooling: each transaction gets a backend that pg_dump has just used.
PGBOUNCER_CONFIGURATION = """
[databases]
{info.dbname} = host={info.host} port={info.port} user={info.user} password={password}
[pgbouncer]
listen_addr = {host}
listen_port = {port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
server_reset_query = DEALLOCATE ALL; RESET ALL; SET search_path = ''
server_reset_query_always = 1
"""


@pytest.fixture
def pgbouncer_url(database_url, tmp_path):
    port = find_free_port()
    configuration_path = tmp_path / "pgbouncer.ini"
    with psycopg.connect(database_url) as connection:
        info = connection.info
        configuration_path.write_text(
            PGBOUNCER_CONFIGURATION.format(
                info=info, password=info.password or "unused", host=LOOPBACK_HOST, port=port
            )
        )
    # PgBouncer refuses to run as root.
    user_options = ["--user=nobody"] if os.geteuid() == 0 else []
    with run_server(["pgbouncer", "--quiet", *user_options, configuration_path], port):
        yield str(make_url(database_url).set(host=LOOPBACK_HOST, port=port))


@pytest.mark.parametrize("url_fixture", ["database_url", "pgbouncer_url"])
def test_transaction_has_the_session_settings(request, url_fixture):
    engine = create_database_engine(request.getfixturevalue(url_fixture))

    with engine.begin() as connection:
        settings = {name: connection.scalar(text(f"SHOW {name}")) for name in EXPECTED_SETTINGS}
    engine.dispose()

    assert settings == EXPECTED_SETTINGS


def test_pull_ignores_the_search_path_of_a_pooled_backend(
    barn, pgbouncer_url, install_collaborators
):
    install_collaborators(database_url=pgbouncer_url)

    assert barn.client.request("GET", "/sync").status_code == 200


def test_repeated_statements_run_through_pgbouncer(barn, pgbouncer_url, install_collaborators):
    install_collaborators(database_url=pgbouncer_url)

    # By default, psycopg prepares a statement at its sixth run.
    for hour in range(10, 17):
        lesson = build_lesson(barn, start=f"{hour}:00", end=f"{hour + 1}:00")
        post_bookings(barn.owner, lesson).raise_for_status()

    assert len(barn.client.pull_changes()["bookings"]) == 7


def test_rollback_discards_the_changes_and_keeps_the_prepared_statements(barn, engine):
    count_query = text("SELECT count(*) FROM pg_prepared_statements WHERE statement ~ '^UPDATE'")

    with engine.connect() as connection:
        for _ in range(6):
            connection.execute(text("UPDATE barns SET name = 'Renamed'"))
        connection.rollback()

        assert connection.scalar(text("SELECT name FROM barns")) == "Maple Stables"
        assert connection.scalar(count_query) > 0
