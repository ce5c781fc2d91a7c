"""An approval keeps its own copy of each rate, so a change here cannot alter approved pay."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import joinedload

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change
from haulbook.pay import schemas
from haulbook.pay.models import PayRate
from haulbook.users.models import User


def list_rates(context: Context) -> schemas.PayRateList:
    statement = (
        select_visible(context, PayRate)
        .options(joinedload(PayRate.driver))
        .order_by(PayRate.effective_from.desc(), PayRate.id)
    )
    return schemas.PayRateList.model_validate({"items": context.session.scalars(statement).all()})


def add_rate(context: Context, details: schemas.PayRateInput) -> PayRate:
    return _save_rate(context, PayRate(operator_id=context.operator.id), details, "pay_rate.added")


def update_rate(context: Context, rate_id: UUID, details: schemas.PayRateInput) -> PayRate:
    return _save_rate(context, get_visible(context, PayRate, rate_id), details, "pay_rate.updated")


def delete_rate(context: Context, rate_id: UUID) -> None:
    rate = get_visible(context, PayRate, rate_id)
    _record_change(context, rate, "pay_rate.deleted")
    context.session.delete(rate)


def _save_rate(
    context: Context, rate: PayRate, details: schemas.PayRateInput, action: str
) -> PayRate:
    if details.driver_id:
        get_visible(context, User, details.driver_id)
    for name, value in details:
        setattr(rate, name, value)
    context.session.add(rate)
    try:
        context.session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "pay_rate_date_taken", f"Another rate has effectiveFrom {details.effective_from}"
        ) from error
    _record_change(context, rate, action)
    return rate


def _record_change(context: Context, rate: PayRate, action: str) -> None:
    terms = schemas.RateTerms.model_validate(rate).model_dump(by_alias=True)
    details = {"effectiveFrom": rate.effective_from, **terms}
    record_audit_entry(context, action, rate, details=details)
    queue_change(context, "pay")
