"""Alerts about what a driver did, which the server stores even when it conflicts with the plan."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert, resolve_alert
from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows
from haulbook.defects.models import Defect, DefectEvent, DefectEventKind, DefectSeverity
from haulbook.events.service import queue_change
from haulbook.shifts.models import Allocation, Shift, ShiftStatus, VehicleUse
from haulbook.vehicles.models import Vehicle

# Resolves itself when the driver stops using the vehicle or the vehicle is repaired.
USING_OUT_OF_SERVICE = AlertCondition(
    "using_out_of_service_vehicle", AlertKind.SHIFT, AlertSubjectType.SHIFT
)
# These record something that happened, so only a manager resolves them.
STARTED_OUT_OF_SERVICE = AlertCondition(
    "started_out_of_service_vehicle", AlertKind.SHIFT, AlertSubjectType.SHIFT
)
ALLOCATION_CONFLICT = AlertCondition("allocation_conflict", AlertKind.SHIFT, AlertSubjectType.SHIFT)
# Resolves itself if the driver's own close arrives.
LEFT_OPEN = AlertCondition("shift_left_open", AlertKind.SHIFT, AlertSubjectType.SHIFT)


def refresh_out_of_service_alerts(context: Context, vehicle: Vehicle) -> None:
    """Alert every shift that the locked `vehicle`'s out-of-service period affects."""
    # The schedule shows which planned shifts need another vehicle.
    queue_change(context, "shifts")
    is_affected: ColumnElement[bool] = VehicleUse.ended_at.is_(None)
    if vehicle.out_of_service_since:
        is_affected |= VehicleUse.ended_at > vehicle.out_of_service_since
    uses = context.session.scalars(
        select_operator_rows(context, VehicleUse).where(
            VehicleUse.vehicle_id == vehicle.id, is_affected
        )
    ).all()
    for use in uses:
        refresh_shift_alerts(context, use.shift)


def refresh_shift_alerts(context: Context, shift: Shift) -> None:
    """Compare capture times, so that the result is independent of the order of arrival."""
    repaired_use_ids = _list_uses_started_before_repair(context, shift)
    started_regos, in_use_regos = [], []
    for use in shift.uses:
        since = use.vehicle.out_of_service_since
        if use.id in repaired_use_ids or (since and since <= use.started_at):
            started_regos.append(use.vehicle.rego)
        elif since and use.ended_at is None:
            in_use_regos.append(use.vehicle.rego)

    if started_regos:
        regos = " and ".join(sorted(set(started_regos)))
        title = f"{regos} used while out of service"
        message = f"{shift.driver.name} started with {regos} after a major defect was reported."
        _raise_critical_alert(context, STARTED_OUT_OF_SERVICE, shift, title, message)
    if in_use_regos:
        regos = " and ".join(sorted(in_use_regos))
        title = f"Stop using {regos}"
        message = f"A major defect was reported while {shift.driver.name} is on shift with it."
        _raise_critical_alert(context, USING_OUT_OF_SERVICE, shift, title, message)
    else:
        resolve_alert(context, USING_OUT_OF_SERVICE, shift.id)


def alert_if_vehicle_is_taken(context: Context, shift: Shift, use: VehicleUse) -> None:
    """Alert when another driver had the vehicle, or was rostered on it, as `use` began."""
    other_use = select_operator_rows(context, VehicleUse).where(
        VehicleUse.vehicle_id == use.vehicle_id,
        VehicleUse.started_at <= use.started_at,
        VehicleUse.ended_at.is_(None) | (VehicleUse.ended_at > use.started_at),
    )
    other_allocation = select_operator_rows(context, Allocation).where(
        Allocation.vehicle_id == use.vehicle_id,
        Allocation.shift_status == ShiftStatus.PLANNED,
        Allocation.planned_start <= use.started_at,
        Allocation.planned_end > use.started_at,
    )
    shift_ids = other_use.with_only_columns(VehicleUse.shift_id).union(
        other_allocation.with_only_columns(Allocation.shift_id)
    )
    is_taken = context.session.scalar(
        select_operator_rows(context, Shift)
        .where(Shift.id.in_(shift_ids), Shift.driver_id != shift.driver_id)
        .exists()
        .select()
    )
    if is_taken:
        raise_allocation_alert(context, shift, f"{use.vehicle.rego} is with another driver.")


def raise_allocation_alert(context: Context, shift: Shift, message: str) -> None:
    title = f"{shift.driver.name}’s shift differs from the roster"
    _raise_critical_alert(context, ALLOCATION_CONFLICT, shift, title, message)


def raise_left_open_alert(context: Context, shift: Shift) -> None:
    raise_alert(
        context,
        LEFT_OPEN,
        shift.id,
        severity=AlertSeverity.WARN,
        title=f"{shift.driver.name} left a shift open",
        message="It was closed when the next shift started, with no end odometer.",
        driver_id=shift.driver_id,
    )


def _list_uses_started_before_repair(context: Context, shift: Shift) -> Sequence[UUID]:
    """Return the uses that began during an out-of-service period which has since ended."""
    report, sign_off = aliased(DefectEvent), aliased(DefectEvent)
    was_signed_off = exists().where(
        sign_off.defect_id == Defect.id,
        sign_off.kind.in_([DefectEventKind.REPAIRED, DefectEventKind.NO_REPAIR_NEEDED]),
        sign_off.occurred_at.between(report.occurred_at, VehicleUse.started_at),
    )
    return context.session.scalars(
        select_operator_rows(context, VehicleUse)
        .join(Defect, Defect.vehicle_id == VehicleUse.vehicle_id)
        .join(report, report.defect_id == Defect.id)
        .where(VehicleUse.shift_id == shift.id, Defect.repaired_at > VehicleUse.started_at)
        .where(report.severity == DefectSeverity.MAJOR, report.occurred_at <= VehicleUse.started_at)
        .where(~was_signed_off)
        .with_only_columns(VehicleUse.id)
    ).all()


def _raise_critical_alert(
    context: Context, condition: AlertCondition, shift: Shift, title: str, message: str
) -> None:
    raise_alert(
        context,
        condition,
        shift.id,
        severity=AlertSeverity.CRITICAL,
        title=title,
        message=message,
        fingerprint=f"{title} {message}",
        driver_id=shift.driver_id,
        notify_driver=True,
    )
