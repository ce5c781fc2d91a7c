"""A manager's decisions. Approval is by date, so overlapping periods share their approved days."""

from collections.abc import Collection, Sequence
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, NotFoundError
from haulbook.core.scoping import select_visible
from haulbook.events.service import queue_change
from haulbook.pay import schemas
from haulbook.pay.lines import list_pending_days, sum_known_amounts
from haulbook.pay.models import PAY_RETENTION, PayApproval, PayDistance, PayFlag, PayRecord
from haulbook.pay.queries import get_line, list_lines
from haulbook.users.models import User


def approve_lines(context: Context, request: schemas.PayApprovalCreate) -> None:
    """Approve every line, or none."""
    fingerprints = {line.driver_id: line.fingerprint for line in request.lines}
    drivers = _lock_drivers(context, fingerprints)
    for line in list_lines(context, drivers, request):
        if line.blockers:
            raise ConflictError(line.blockers[0], f"The line of {line.driver.id} is incomplete")
        if line.fingerprint != fingerprints[line.driver.id]:
            raise ConflictError(
                "pay_line_changed", f"fingerprint of {line.driver.id} is now {line.fingerprint}"
            )
        _check_has_pending_days(line)
        approval = PayApproval(
            **_build_record_fields(context, line, note=request.note),
            days=[day.model_dump(mode="json") for day in list_pending_days(line.days)],
            amount=sum_known_amounts([line.revised or line]) - line.approved_amount,
        )
        action = "pay.reapproved" if line.revised else "pay.approved"
        _save_record(context, approval, action, amount=approval.amount)


def flag_line(context: Context, request: schemas.PayFlagCreate) -> None:
    [line] = list_lines(context, _lock_drivers(context, [request.driver_id]), request)
    _check_has_pending_days(line)
    flag = PayFlag(**_build_record_fields(context, line, note=request.note))
    _save_record(context, flag, "pay.flagged")


def enter_distance(context: Context, request: schemas.PayDistanceCreate) -> None:
    line = get_line(context, request.driver_id, build_period(request.date, request.date))
    if not line.days:
        raise ConflictError("pay_day_empty", f"date {request.date} has no work and no shift")
    distance = PayDistance(
        **_build_record_fields(context, line, note=request.note), actual_km=request.actual_km
    )
    from_km = (line.revised or line).actual_km
    _save_record(context, distance, "pay.distance_entered", fromKm=from_km, toKm=request.actual_km)


def build_period(from_day: date, to_day: date) -> schemas.PayPeriod:
    return schemas.PayPeriod.model_validate({"from": from_day, "to": to_day})


def _lock_drivers(context: Context, driver_ids: Collection[UUID]) -> Sequence[User]:
    """Serialise decisions about each driver, so that two managers cannot approve one day."""
    drivers = context.session.scalars(
        select_visible(context, User)
        .where(User.id.in_(list(driver_ids)))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if missing_ids := set(driver_ids) - {driver.id for driver in drivers}:
        raise NotFoundError("User", min(missing_ids))
    return drivers


def _check_has_pending_days(line: schemas.PayLineDetail) -> None:
    if not list_pending_days(line.days):
        raise ConflictError(
            "pay_nothing_pending", f"The line of {line.driver.id} has no day that awaits approval"
        )


def _build_record_fields(
    context: Context, line: schemas.PayLine, *, note: str | None
) -> dict[str, Any]:
    return {
        # Known before the flush, so that all records and their audit entries are inserted together.
        "id": uuid4(),
        "operator_id": context.operator.id,
        "driver_id": line.driver.id,
        "period_start": line.period_start,
        "period_end": line.period_end,
        "note": note,
        "recorded_by_name": context.user.name,
        "recorded_at": context.now,
        "retain_until": context.now + PAY_RETENTION,
    }


def _save_record(context: Context, record: PayRecord, action: str, **details: object) -> None:
    context.session.add(record)
    period = {"periodStart": record.period_start, "periodEnd": record.period_end}
    record_audit_entry(context, action, record, details={**period, "note": record.note, **details})
    queue_change(context, "pay")
