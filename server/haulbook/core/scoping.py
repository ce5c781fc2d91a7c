"""The only place where queries are restricted to an operator and a driver."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.models import TenantModel
from haulbook.users.models import Role

ModelT = TypeVar("ModelT", bound=TenantModel)


def select_visible(context: Context, model: type[ModelT]) -> Select[ModelT]:
    """Select the rows that the actor may read: the operator's, and for a driver only their own."""
    statement = select_operator_rows(context, model)
    if model.owner_column and context.role is Role.DRIVER:
        return statement.where(getattr(model, model.owner_column) == context.user.id)
    return statement


def select_operator_rows(context: Context, model: type[ModelT]) -> Select[ModelT]:
    """Select all of the operator's rows, for rules that span drivers. Not for responses."""
    return select(model).where(model.operator_id == context.operator.id)


def get_visible(context: Context, model: type[ModelT], record_id: UUID) -> ModelT:
    """Return one row. A row that the actor may not read is reported as missing."""
    record = context.session.scalar(select_visible(context, model).where(model.id == record_id))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
