"""Parts of statements that are built once, because building one costs more than running it."""

from collections import namedtuple
from collections.abc import Sequence
from functools import cache
from typing import Any, TypeAlias

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Uuid,
    bindparam,
    func,
    select,
)

from floodlit.core.database import db
from floodlit.core.text import normalize_search_text

# A Row or a named tuple.
AnyRow: TypeAlias = Any
AnySelect = Select[*tuple[Any, ...]]

NOW = bindparam("now", type_=DateTime(timezone=True))
VIEWER_ID = bindparam("viewer_id", type_=Uuid())

_LIKE_ESCAPES = str.maketrans({character: f"\\{character}" for character in "\\%_"})


def aggregate_as_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Return the statement's rows as a JSON array of objects, which may be empty."""
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()


@cache
def _create_row_type(column_names: tuple[str, ...]) -> Any:
    return namedtuple("NamedRow", column_names, rename=True)


def fetch_rows(statement: AnySelect, parameters: dict[str, Any]) -> Sequence[AnyRow]:
    """Run on the session's connection, which skips the ORM's set-up of each column.

    The rows are named tuples, whose attributes are many times faster to read than a Row's.
    """
    db.session.flush()
    result = db.session.connection().execute(statement, parameters)
    return list(map(_create_row_type(tuple(result.keys()))._make, result.all()))


def build_word_patterns(query: str) -> list[str]:
    """Return a LIKE pattern for each word of the query, to match against normalized text."""
    return [f"%{word.translate(_LIKE_ESCAPES)}%" for word in normalize_search_text(query).split()]
