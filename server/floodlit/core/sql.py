"""Parts of statements that are built once, because building one costs more than running it."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Row, Select, Uuid, bindparam, func, select

from floodlit.core.database import db

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

NOW = bindparam("now", type_=DateTime(timezone=True))
VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def aggregate_as_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Return the statement's rows as a JSON array of objects, which may be empty."""
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()


def fetch_rows(statement: AnySelect, parameters: dict[str, Any]) -> Sequence[AnyRow]:
    """Run on the session's connection, which skips the ORM's set-up of each column."""
    db.session.flush()
    return db.session.connection().execute(statement, parameters).all()
