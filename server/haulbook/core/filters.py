from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, for lists that grow with the fleet: it binds one parameter."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
