"""The manager's decisions on a defect."""

from uuid import UUID

from haulbook.alerts.service import resolve_alert
from haulbook.audit.service import record_audit_entry
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.scoping import get_visible
from haulbook.defects.alerts import DEFECT_OPEN
from haulbook.defects.history import Evidence, append_event
from haulbook.defects.models import (
    UNRESOLVED_DEFECT_STATUSES,
    Defect,
    DefectEventKind,
    DefectSeverity,
    DefectStatus,
)
from haulbook.defects.schemas import DeferralCreate, NoRepairNeededCreate, RepairCreate
from haulbook.shifts.alerts import refresh_out_of_service_alerts
from haulbook.vehicles.service import lock_vehicles, refresh_vehicle_status


def record_repair(context: Context, defect_id: UUID, repair: RepairCreate) -> Defect:
    defect = _lock_unresolved_defect(context, defect_id)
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
    defect = _lock_unresolved_defect(context, defect_id)
    evidence = Evidence(context.now, decision.note, decision.signature)
    append_event(context, defect, DefectEventKind.NO_REPAIR_NEEDED, evidence)
    _resolve_defect(context, defect, DefectStatus.NO_REPAIR_NEEDED, work=decision.note)
    return defect


def defer_defect(context: Context, defect_id: UUID, deferral: DeferralCreate) -> Defect:
    defect = _lock_unresolved_defect(context, defect_id)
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


def _lock_unresolved_defect(context: Context, defect_id: UUID) -> Defect:
    defect = get_visible(context, Defect, defect_id)
    lock_vehicles(context, [defect.vehicle_id])
    context.session.refresh(defect)
    if defect.status not in UNRESOLVED_DEFECT_STATUSES:
        raise ConflictError("defect_already_resolved", f"Defect {defect_id} is {defect.status}")
    return defect


def _resolve_defect(context: Context, defect: Defect, status: DefectStatus, *, work: str) -> None:
    defect.status = status
    defect.repaired_at = context.now
    defect.repair_work = work
    defect.deferred_until = defect.out_of_service_since = None
    record_audit_entry(context, f"defect.{status}", defect)
    resolve_alert(context, DEFECT_OPEN, defect.id)
    refresh_vehicle_status(context, defect.vehicle)
    refresh_out_of_service_alerts(context, defect.vehicle)
