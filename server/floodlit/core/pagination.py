"""Keyset pagination: a cursor is the (instant, id) sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import DateTime, Integer, SQLColumnExpression, Uuid, bindparam, tuple_

from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.core.schemas import Instant, RequestSchema
from floodlit.core.sql import AnyRow, AnySelect

MAX_PAGE_SIZE = 100

SortKey = tuple[datetime, UUID]

ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_TIME = bindparam("cursor_time", type_=DateTime(timezone=True))
_CURSOR = tuple_(CURSOR_TIME, bindparam("cursor_id", type_=Uuid))
# A first page starts from one of these, so it shares its statement with the later pages.
_MIN_SORT_KEY = (datetime.min.replace(tzinfo=UTC), UUID(int=0))
_MAX_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

_sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[Instant, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


def encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(_sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return _sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "invalid_cursor", "cursor is malformed") from None


def limit_to_page(
    statement: AnySelect,
    time_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
    *,
    is_descending: bool = False,
) -> AnySelect:
    """Order `statement` and select the rows that `get_page_parameters` describes."""
    sort_key = tuple_(time_column, id_column)
    order = (time_column.desc(), id_column.desc()) if is_descending else (time_column, id_column)
    is_after_cursor = sort_key < _CURSOR if is_descending else sort_key > _CURSOR
    return statement.where(is_after_cursor).order_by(*order).limit(ROW_LIMIT)


def get_page_parameters(query: PageQuery, *, is_descending: bool = False) -> dict[str, Any]:
    """Ask for the page's rows, plus one that shows whether more follow."""
    first_key = _MAX_SORT_KEY if is_descending else _MIN_SORT_KEY
    cursor_time, cursor_id = decode_cursor(query.cursor) if query.cursor else first_key
    return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": query.limit + 1}


def split_page(
    rows: Sequence[AnyRow], query: PageQuery, key_names: tuple[str, str]
) -> tuple[Sequence[AnyRow], str | None]:
    """Return the page's rows and `next_cursor`. `key_names` names the sort key's columns."""
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(attrgetter(*key_names)(rows[query.limit - 1]))


class Pager:
    """A statement that is read by page. Create it once, as any other statement."""

    def __init__(
        self,
        statement: AnySelect,
        time_column: SQLColumnExpression[Any],
        id_column: SQLColumnExpression[UUID],
        *,
        is_descending: bool = False,
    ) -> None:
        self.is_descending = is_descending
        self.statement = limit_to_page(
            statement, time_column, id_column, is_descending=is_descending
        ).add_columns(time_column.label("sort_time"), id_column.label("sort_id"))

    def fetch_page(
        self, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the page's rows and `next_cursor`."""
        parameters |= get_page_parameters(query, is_descending=self.is_descending)
        rows = db.session.execute(self.statement, parameters).all()
        return split_page(rows, query, ("sort_time", "sort_id"))
