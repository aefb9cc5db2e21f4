"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, TypeVarTuple

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.errors import InvalidInputError

Columns = TypeVarTuple("Columns")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(get_page_request)]


def decode_cursor(cursor: str, sort_key: Sequence[SQLColumnExpression[Any]]) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.label(None).type.python_type).validate_python(value)
            for column, value in zip(sort_key, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError("invalid_input", "cursor is not a cursor of this list.") from error


async def fetch_page(
    db: AsyncSession,
    query: Select[*Columns],
    page: PageRequest,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = True,
) -> tuple[Sequence[Row[*Columns]], str | None]:
    """Return one page of `query` and the next cursor. `sort_key` must be unique and not NULL."""
    if page.cursor is not None:
        row_key, cursor_key = tuple_(*sort_key), decode_cursor(page.cursor, sort_key)
        query = query.where(row_key < cursor_key if descending else row_key > cursor_key)
    query = query.order_by(*(column.desc() if descending else column for column in sort_key))

    keyed_query = query.add_columns(*(column.label(None) for column in sort_key))
    result = (await db.execute(keyed_query.limit(page.limit + 1))).freeze()
    keyed_rows = result().all()
    column_count = len(result().keys()) - len(sort_key)
    rows = result().columns(*range(column_count)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_key = keyed_rows[page.limit - 1][column_count:]
    return rows[: page.limit], urlsafe_b64encode(to_json(last_key)).decode()
