import base64
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from haulbook.core.errors import InvalidInputError
from haulbook.core.schemas import Day, Instant, RequestSchema, Schema

ItemT = TypeVar("ItemT")
SortKey = Sequence[InstrumentedAttribute[Any]]

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    date: TypeAdapter(Day),
    datetime: TypeAdapter(Instant),
    int: TypeAdapter(Annotated[int, Field(gt=-(2**31), lt=2**31)]),
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    UUID: TypeAdapter(UUID),
}


class PageQuery(RequestSchema):
    """Base of a list route's query string. Subclasses add the filters."""

    cursor: str | None = Field(default=None, max_length=2_000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    query: PageQuery,
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> tuple[Sequence[ItemT], str | None]:
    """Return one page of rows and the next cursor. `sort_key` must be unique and non-null."""
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_key), _decode_cursor(query.cursor, sort_key)
        # PostgreSQL estimates a row comparison from its first column. With < or > it would expect
        # no rows where most share the cursor's first value, and sort them all.
        is_from_cursor = row_key <= cursor_key if descending else row_key >= cursor_key
        statement = statement.where(is_from_cursor, row_key != cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    rows = session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_key = [getattr(rows[query.limit - 1], column.key) for column in sort_key]
    return rows[: query.limit], encode_cursor(last_key)


def encode_cursor(last_key: Sequence[object]) -> str:
    """Return the cursor of the page that follows the row with the sort key `last_key`."""
    return base64.urlsafe_b64encode(to_json(last_key)).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    adapters = [CURSOR_VALUE_ADAPTERS[column.type.python_type] for column in sort_key]
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            adapter.validate_python(value) for adapter, value in zip(adapters, values, strict=True)
        )
    except (TypeError, ValueError) as error:
        raise InvalidInputError("cursor_invalid", "cursor was not issued by this list") from error
