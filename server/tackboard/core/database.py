"""The PostgreSQL engine, for a direct connection or one through a pooler such as PgBouncer."""

import msgspec
import psycopg
from psycopg.pq import TransactionStatus
from sqlalchemy import Connection, Engine, create_engine, event, make_url
from sqlalchemy.pool import ConnectionPoolEntry

POOL_SIZE = 10
# Releases the barn locks of a host that stopped without closing its connections.
IDLE_TRANSACTION_TIMEOUT = "2min"
# PgBouncer refuses these as startup options. No query runs long enough to repay JIT compilation.
# If $1 is true, they end with the transaction.
# NULL restores the default search path, which pg_dump leaves empty on a pooler's backend.
SETTINGS_QUERY = """
    SELECT pg_backend_pid(),
        set_config('timezone', 'UTC', $1),
        set_config('jit', 'off', $1),
        set_config('search_path', NULL, $1),
        set_config('idle_in_transaction_session_timeout', $2, $1)
"""


class PlanKeepingConnection(psycopg.Connection):
    def rollback(self) -> None:
        """Keep the prepared statements, which psycopg drops in case DDL was rolled back.

        Otherwise, after each refused request, the next ten are planned under their barn's lock.
        """
        if self.info.transaction_status == TransactionStatus.INTRANS:
            self.pgconn.exec_(b"ROLLBACK")
        super().rollback()


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        # With PostgreSQL's own placeholders, psycopg need not parse a long statement at each run.
        paramstyle="numeric_dollar",
        connect_args={"connect_timeout": 3, "cursor_factory": psycopg.RawCursor},
        # Parameters include email addresses, which must not reach the logs through an error.
        hide_parameters=True,
        json_deserializer=msgspec.json.decode,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The connection that was used last has the statements prepared.
        pool_use_lifo=True,
    )
    event.listen(
        engine,
        "do_connect",
        lambda _dialect, _entry, args, options: PlanKeepingConnection.connect(*args, **options),
    )
    event.listen(engine, "connect", configure_connection, insert=True)
    event.listen(engine, "begin", configure_pooled_transaction)
    return engine


def configure_connection(connection: psycopg.Connection, entry: ConnectionPoolEntry) -> None:
    [(backend_pid, *_)] = connection.execute(SETTINGS_QUERY, (False, IDLE_TRANSACTION_TIMEOUT))
    connection.commit()
    # A pooler answers the handshake with a process id of its own.
    entry.info["has_pooler"] = backend_pid != connection.info.backend_pid
    if entry.info["has_pooler"]:
        connection.prepare_threshold = None


def configure_pooled_transaction(connection: Connection) -> None:
    """A pooler may run each transaction on another backend, which lacks the session's settings."""
    if connection.info["has_pooler"]:
        connection.exec_driver_sql(SETTINGS_QUERY, (True, IDLE_TRANSACTION_TIMEOUT))
