"""Running several queries in one round trip, which costs more than a small query itself."""

from typing import Generic, TypeVar

import msgspec
from sqlalchemy import JSON, SelectBase, Subquery, func, select, text
from sqlalchemy.orm import Session
from sqlalchemy.sql.functions import GenericFunction

ResultT = TypeVar("ResultT", bound=msgspec.Struct)


class JsonRows(GenericFunction[object]):
    """The rows of a subquery as a JSON array of objects, or null if it has none."""

    name = "json_agg"
    inherit_cache = True

    def __init__(self, subquery: Subquery) -> None:
        super().__init__(subquery.table_valued(), type_=JSON)
        self.subquery = subquery


class CombinedQuery(Generic[ResultT]):
    """Fills each field of `result_type`, a list of structs, from the query of the same name."""

    def __init__(self, result_type: type[ResultT], **queries: SelectBase) -> None:
        self._result_type = result_type
        self._statement = select(
            *(
                select(func.coalesce(JsonRows(query.subquery()), text("'[]'"))).label(name)
                for name, query in queries.items()
            )
        )

    def load_result(self, session: Session, **parameters: object) -> ResultT:
        session.flush()
        row = session.connection().execute(self._statement, parameters).one()
        return msgspec.convert(row, self._result_type, from_attributes=True)
