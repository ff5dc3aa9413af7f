"""Running several queries in one round trip, which costs more than a small query itself."""

from collections.abc import Mapping
from itertools import chain
from typing import Generic, TypeVar

import msgspec
from sqlalchemy import JSON, ColumnElement, SelectBase, Subquery, Text, cast, func, select, text
from sqlalchemy.orm import Session
from sqlalchemy.sql.functions import GenericFunction

from tackboard.core.rendered_sql import render_sql

ResultT = TypeVar("ResultT", bound=msgspec.Struct)


class JsonRows(GenericFunction[object]):
    """The rows of a subquery as a JSON array of objects, or null if it has none."""

    name = "json_agg"
    # The default is `name`, under which this class would replace the function for every caller.
    identifier = "json_rows"
    inherit_cache = True

    def __init__(self, subquery: Subquery) -> None:
        super().__init__(subquery.table_valued(), type_=JSON)
        self.subquery = subquery


class JsonObject(GenericFunction[object]):
    """A JSON object with the given JSON values."""

    name = "json_build_object"
    identifier = "json_object_from_values"
    inherit_cache = True

    def __init__(self, values: Mapping[str, ColumnElement[object]]) -> None:
        pairs = ((text(f"'{key}'"), value) for key, value in values.items())
        super().__init__(*chain.from_iterable(pairs), type_=JSON)
        self.values_by_key = values


def select_json_rows(query: SelectBase) -> ColumnElement[object]:
    return select(func.coalesce(JsonRows(query.subquery()), text("'[]'"))).scalar_subquery()


class CombinedQuery(Generic[ResultT]):
    """Fills each field of `result_type`, a list of structs, from the query of the same name."""

    def __init__(self, result_type: type[ResultT], **queries: SelectBase) -> None:
        self._decoder = msgspec.json.Decoder(result_type)
        result = JsonObject({name: select_json_rows(query) for name, query in queries.items()})
        self._statement = select(cast(result, Text))

    def load_result(self, session: Session, **parameters: object) -> ResultT:
        session.flush()
        connection = session.connection()
        sql = render_sql(self._statement, connection.dialect, parameters)
        return self._decoder.decode(connection.exec_driver_sql(*sql).scalar_one())
