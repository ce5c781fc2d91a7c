"""SQL for calendar days in the time zone of the enclosing query's `User`."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, cast, func

from haulbook.core.context import Context
from haulbook.users.models import User


def get_driver_day(context: Context, instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    return cast(func.timezone(_get_time_zone(context), instant), Date)


def get_driver_day_start(
    context: Context, day: SQLColumnExpression[Any]
) -> ColumnElement[datetime]:
    return func.timezone(_get_time_zone(context), cast(day, DateTime))


def _get_time_zone(context: Context) -> ColumnElement[str]:
    return func.coalesce(User.base_time_zone, context.operator.timezone)
