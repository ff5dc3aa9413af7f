"""An in-memory SQLite engine with the PostgreSQL features that the server relies on."""

import sqlite3
from collections.abc import Callable
from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    JSON,
    Boolean,
    ColumnElement,
    Connection,
    DateTime,
    Dialect,
    Engine,
    QueuePool,
    Uuid,
    case,
    create_engine,
    event,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

from tackboard.core.combined_query import JsonObject, JsonRows

# `render_sql` hands these to the driver as they are.
sqlite3.register_adapter(UUID, str)
sqlite3.register_adapter(date, date.isoformat)


@compiles(JSONB, "sqlite")
def compile_jsonb(*_arguments: object, **_options: object) -> str:
    return "JSON"


@compiles(JsonRows, "sqlite")
def compile_json_rows(rows: JsonRows, compiler: SQLCompiler, **options: object) -> str:
    arguments: list[object] = []
    for column in rows.subquery.columns:
        arguments += [text(f"'{column.name}'"), convert_to_json(column)]
    return compiler.process(func.json_group_array(func.json_object(*arguments)), **options)


@compiles(JsonObject, "sqlite")
def compile_json_object(element: JsonObject, compiler: SQLCompiler, **options: object) -> str:
    arguments: list[object] = []
    for key, value in element.values_by_key.items():
        arguments += [text(f"'{key}'"), func.json(value)]
    return compiler.process(func.json_object(*arguments), **options)


def convert_to_json(column: ColumnElement[object]) -> ColumnElement[object]:
    """SQLite stores JSON as text, and a boolean as a number."""
    if isinstance(column.type, Boolean):
        return func.json(case((column, text("'true'")), (~column, text("'false'"))))
    return func.json(column) if isinstance(column.type, JSON) else column


class UtcDateTime(DateTime):
    """Stores an instant as ISO 8601 text in UTC, which sorts chronologically."""

    def bind_processor(self, dialect: Dialect) -> Callable[[datetime | None], str | None]:
        return lambda value: (
            value.astimezone(UTC).isoformat(timespec="microseconds") if value else None
        )

    def result_processor(
        self, dialect: Dialect, coltype: object
    ) -> Callable[[str | None], datetime | None]:
        return lambda value: datetime.fromisoformat(value) if value else None


class HyphenatedUuid(Uuid[UUID]):
    """Stores a UUID with its hyphens, so that a cast to text gives what PostgreSQL's does."""

    def bind_processor(self, dialect: Dialect) -> Callable[[UUID | None], str | None]:
        return lambda value: str(value) if value else None

    def result_processor(
        self, dialect: Dialect, coltype: object
    ) -> Callable[[str | None], UUID | None]:
        return lambda value: UUID(value) if value else None


def create_sqlite_engine() -> Engine:
    # A pool of one connection serializes transactions, which stands in for the barn lock.
    engine = create_engine(
        "sqlite://",
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"check_same_thread": False, "isolation_level": None},
    )
    engine.dialect.colspecs = {
        **engine.dialect.colspecs,
        DateTime: UtcDateTime,
        Uuid: HyphenatedUuid,
    }

    @event.listens_for(engine, "connect")
    def add_functions(connection: sqlite3.Connection, _entry: object) -> None:
        connection.create_function("gen_random_uuid", 0, lambda: str(uuid4()))

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql("PRAGMA foreign_keys = ON")
        # The sqlite3 module would begin too late for savepoints to work.
        connection.exec_driver_sql("BEGIN")

    return engine
