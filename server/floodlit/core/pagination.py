"""Keyset pagination: a cursor is the (instant, id) sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from floodlit.core.errors import InvalidFieldError
from floodlit.core.schemas import Instant, RequestSchema

MAX_PAGE_SIZE = 100

SortKey = tuple[datetime, UUID]
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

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
    statement: SelectT,
    query: PageQuery,
    time_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
    *,
    is_descending: bool = False,
) -> SelectT:
    """Order `statement` and select the page's rows, plus one that shows whether more follow."""
    if query.cursor:
        sort_key = tuple_(time_column, id_column)
        cursor = decode_cursor(query.cursor)
        statement = statement.where(sort_key < cursor if is_descending else sort_key > cursor)
    order = (time_column.desc(), id_column.desc()) if is_descending else (time_column, id_column)
    return statement.order_by(*order).limit(query.limit + 1)


def split_page(
    rows: Sequence[RowT], query: PageQuery, get_sort_key: Callable[[RowT], SortKey]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page's rows and `next_cursor` from the rows that `limit_to_page` selected."""
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return page_rows, encode_cursor(get_sort_key(page_rows[-1])) if has_next_page else None
