"""The manager's decisions on a defect."""

from uuid import UUID

from sqlalchemy import func

from haulbook.alerts.service import resolve_alert
from haulbook.audit.service import record_audit_entry
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.alerts import DEFECT_OPEN, REPAIR_PROPOSED, raise_overdue_alert
from haulbook.defects.history import Evidence, append_event, queue_defect_change
from haulbook.defects.models import (
    REPORT_EVENT_KINDS,
    UNRESOLVED_DEFECT_STATUSES,
    Defect,
    DefectEvent,
    DefectEventKind,
    DefectSeverity,
    DefectStatus,
)
from haulbook.defects.schemas import (
    DefectDecision,
    DeferralCreate,
    NoRepairNeededCreate,
    RepairCreate,
)
from haulbook.shifts.alerts import refresh_out_of_service_alerts
from haulbook.vehicles.service import lock_vehicles, refresh_vehicle_status


def record_repair(context: Context, defect_id: UUID, repair: RepairCreate) -> Defect:
    defect = _lock_reviewed_defect(context, defect_id, repair)
    evidence = Evidence(context.now, repair.work, repair.signature, repair.photos)
    append_event(
        context,
        defect,
        DefectEventKind.REPAIRED,
        evidence,
        repairer=repair.repairer,
        cost=repair.cost,
    )
    _resolve_defect(context, defect, DefectStatus.REPAIRED, work=repair.work)
    return defect


def record_no_repair_needed(
    context: Context, defect_id: UUID, decision: NoRepairNeededCreate
) -> Defect:
    defect = _lock_reviewed_defect(context, defect_id, decision)
    evidence = Evidence(context.now, decision.note, decision.signature)
    append_event(context, defect, DefectEventKind.NO_REPAIR_NEEDED, evidence)
    _resolve_defect(context, defect, DefectStatus.NO_REPAIR_NEEDED, work=decision.note)
    return defect


def defer_defect(context: Context, defect_id: UUID, deferral: DeferralCreate) -> Defect:
    defect = _lock_reviewed_defect(context, defect_id, deferral)
    if defect.severity is DefectSeverity.MAJOR:
        raise ConflictError("major_defect_not_deferrable", f"Defect {defect_id} is major")
    until = deferral.deferred_until
    today = get_local_date(context.now, context.operator.timezone)
    if until <= today:
        raise InvalidInputError(
            "deferral_date_invalid", f"deferredUntil must be after {today}, got {until}"
        )

    defect.status = DefectStatus.DEFERRED
    defect.deferred_until = until
    evidence = Evidence(context.now, deferral.note, deferral.signature)
    append_event(context, defect, DefectEventKind.DEFERRED, evidence, deferred_until=until)
    record_audit_entry(context, "defect.deferred", defect, details={"deferredUntil": until})
    resolve_alert(context, DEFECT_OPEN, defect.id)
    return defect


def expire_deferrals(context: Context) -> None:
    """Reopen each deferred defect whose date has passed in the operator's time zone."""
    today = get_local_date(context.now, context.operator.timezone)
    overdue = select_visible(context, Defect).where(Defect.deferred_until < today)
    vehicle_ids = context.session.scalars(overdue.with_only_columns(Defect.vehicle_id)).all()
    lock_vehicles(context, vehicle_ids)
    for defect in context.session.scalars(overdue.where(Defect.vehicle_id.in_(vehicle_ids))).all():
        due_on = defect.deferred_until or today
        defect.status = DefectStatus.OPEN
        defect.deferred_until = None
        record_audit_entry(context, "defect.reopened", defect, details={"deferredUntil": due_on})
        if defect.vehicle.archived_at is None:
            raise_overdue_alert(context, defect, due_on=due_on)
        queue_defect_change(context, defect)


def _lock_reviewed_defect(context: Context, defect_id: UUID, decision: DefectDecision) -> Defect:
    """Lock an unresolved defect, unless it has a report that the manager has not seen."""
    defect = get_visible(context, Defect, defect_id)
    lock_vehicles(context, [defect.vehicle_id])
    context.session.refresh(defect)
    if defect.status not in UNRESOLVED_DEFECT_STATUSES:
        raise ConflictError("defect_already_resolved", f"Defect {defect_id} is {defect.status}")
    report_count = context.session.scalar(
        select_visible(context, DefectEvent)
        .where(DefectEvent.defect_id == defect_id, DefectEvent.kind.in_(REPORT_EVENT_KINDS))
        .with_only_columns(func.count())
    )
    if decision.seen_report_count != report_count:
        raise ConflictError(
            "defect_changed",
            f"seenReportCount must be {report_count}, got {decision.seen_report_count}",
        )
    return defect


def _resolve_defect(context: Context, defect: Defect, status: DefectStatus, *, work: str) -> None:
    defect.status = status
    defect.repaired_at = context.now
    defect.repair_work = work
    defect.deferred_until = defect.out_of_service_since = None
    record_audit_entry(context, f"defect.{status}", defect)
    resolve_alert(context, DEFECT_OPEN, defect.id)
    resolve_alert(context, REPAIR_PROPOSED, defect.id)
    refresh_vehicle_status(context, defect.vehicle)
    refresh_out_of_service_alerts(context, defect.vehicle)
