"""The PostgreSQL engine."""

from sqlalchemy import Engine, create_engine, make_url

# Releases the barn locks of a host that stopped without closing its connections.
IDLE_TRANSACTION_TIMEOUT = "2min"


def create_database_engine(database_url: str) -> Engine:
    options = f"-c timezone=UTC -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT}"
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": options, "connect_timeout": 3},
        # Parameters include email addresses, which must not reach the logs through an error.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        # The connection that was used last has the statements prepared.
        pool_use_lifo=True,
    )
