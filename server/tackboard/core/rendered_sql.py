"""Rendering a constant statement for the driver once, for the paths that run most often.

At each execution, SQLAlchemy would hash the whole statement and expand its `IN` lists again.
"""

from collections.abc import Mapping
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import ClauseElement, Dialect
from sqlalchemy.sql.compiler import ExpandedState, SQLCompiler

# Each parameter's name, with its length if it is a list.
ParameterShapes = tuple[tuple[str, int | None], ...]


class RenderedSql(NamedTuple):
    text: str
    values: tuple[object, ...]


def render_sql(
    statement: ClauseElement, dialect: Dialect, parameters: Mapping[str, object]
) -> RenderedSql:
    """The value of an `IN` must be a list, and no value is converted for the driver."""
    lists = {name: value for name, value in parameters.items() if isinstance(value, list)}
    shapes = tuple((name, len(lists[name]) if name in lists else None) for name in parameters)
    expansion = expand_statement(statement, dialect, shapes)
    values = {**expansion.parameters, **parameters}
    for name, item_names in expansion.parameter_expansion.items():
        values.update(zip(item_names, lists[name], strict=True))
    names = expansion.positiontup or ()
    return RenderedSql(expansion.statement, tuple(values[name] for name in names))


@lru_cache(maxsize=100)
def expand_statement(
    statement: ClauseElement, dialect: Dialect, shapes: ParameterShapes
) -> ExpandedState:
    placeholders = {name: None if length is None else [None] * length for name, length in shapes}
    return compile_statement(statement, dialect).construct_expanded_state(placeholders)


@lru_cache(maxsize=100)
def compile_statement(statement: ClauseElement, dialect: Dialect) -> SQLCompiler:
    return dialect.statement_compiler(dialect, statement)
