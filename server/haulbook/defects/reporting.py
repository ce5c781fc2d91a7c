"""Reports, and the next driver's confirmation or dispute. These can arrive late, in any order."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from haulbook.audit.service import record_audit_entry
from haulbook.checklists.service import find_item_label
from haulbook.core.context import Context
from haulbook.core.errors import InvalidInputError
from haulbook.core.scoping import select_visible
from haulbook.defects.alerts import raise_defect_alert
from haulbook.defects.history import Evidence, append_event
from haulbook.defects.models import (
    AWAITING_CONFIRMATION_STATUSES,
    OTHER_ITEM_CODE,
    OTHER_ITEM_LABEL,
    Defect,
    DefectEventKind,
    DefectSeverity,
    DefectStatus,
)
from haulbook.defects.schemas import DefectReportCreate
from haulbook.shifts.alerts import refresh_out_of_service_alerts
from haulbook.users.models import Role
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles, refresh_vehicle_status

# JavaScript dates drop the microseconds of repairedAt.
REPAIR_TIME_TOLERANCE = timedelta(milliseconds=1)


def submit_defect_report(context: Context, report: DefectReportCreate) -> UUID:
    """Apply a report made outside an inspection, and return the defect's id."""
    is_driver = context.user.role is Role.DRIVER
    if is_driver and not (report.photos and report.signature):
        raise InvalidInputError(
            "defect_evidence_missing", "A driver's report needs photos and a signature"
        )
    [vehicle] = lock_vehicles(context, [report.vehicle_id])
    defect = report_defect(
        context,
        vehicle,
        item_code=report.item_code,
        item_label=_get_item_label(context, vehicle, report.item_code),
        severity=report.severity,
        evidence=Evidence(
            occurred_at=report.reported_at,
            note=report.note,
            signature=report.signature,
            photos=report.photos,
            lat=report.lat,
            lng=report.lng,
        ),
    )
    if not is_driver:
        record_audit_entry(
            context, "defect.reported", defect, details={"severity": report.severity}
        )
    return defect.id


def report_defect(
    context: Context,
    vehicle: Vehicle,
    *,
    item_code: str,
    item_label: str,
    severity: DefectSeverity,
    evidence: Evidence,
) -> Defect:
    """Add a report to the locked `vehicle`'s known defect for `item_code`, or open a new one."""
    captured_at = _get_capture_time(context, evidence)
    defect = _find_known_defect(context, vehicle.id, item_code, captured_at)
    if defect is None:
        defect = Defect(
            id=uuid4(),
            operator_id=context.operator.id,
            vehicle=vehicle,
            item_code=item_code,
            item_label=item_label,
            severity=severity,
            status=DefectStatus.OPEN,
            note=evidence.note,
            reported_at=captured_at,
            last_reported_at=captured_at,
        )
        context.session.add(defect)
    _apply_report(context, defect, DefectEventKind.REPORTED, severity, evidence)
    return defect


def confirm_repair(
    context: Context, defect: Defect, *, repaired_at: datetime, evidence: Evidence
) -> None:
    """Confirm the repair signed at `repaired_at`, unless the defect has moved on since."""
    is_current = (
        defect.status in AWAITING_CONFIRMATION_STATUSES
        and defect.repaired_at is not None
        and abs(defect.repaired_at - repaired_at) < REPAIR_TIME_TOLERANCE
    )
    if is_current:
        defect.status = DefectStatus.CONFIRMED
    append_event(context, defect, DefectEventKind.CONFIRMED, evidence, is_stale=not is_current)


def dispute_repair(
    context: Context, defect: Defect, *, repaired_at: datetime, evidence: Evidence
) -> None:
    """Report that the repair signed at `repaired_at` did not fix the fault."""
    # The item may have a newer defect, if another driver confirmed this one meanwhile.
    captured_at = _get_capture_time(context, evidence)
    target = _find_known_defect(context, defect.vehicle_id, defect.item_code, captured_at) or defect
    _apply_report(
        context,
        target,
        DefectEventKind.DISPUTED,
        defect.severity,
        evidence,
        seen_repair_at=repaired_at,
    )


def _apply_report(
    context: Context,
    defect: Defect,
    kind: DefectEventKind,
    severity: DefectSeverity,
    evidence: Evidence,
    *,
    seen_repair_at: datetime | None = None,
) -> None:
    captured_at = _get_capture_time(context, evidence)
    if seen_repair_at:
        # A dispute follows the repair that it names, whatever the phone's clock says.
        captured_at = max(captured_at, seen_repair_at + REPAIR_TIME_TOLERANCE)
    raises_grade = severity is DefectSeverity.MAJOR and defect.severity is DefectSeverity.MINOR
    predates_repair = defect.repaired_at is not None and captured_at < defect.repaired_at
    is_stale = predates_repair and not raises_grade
    if not is_stale:
        _merge_report(defect, severity, evidence.note, captured_at)
    append_event(context, defect, kind, evidence, severity=severity, is_stale=is_stale)

    if defect.status is DefectStatus.OPEN:
        raise_defect_alert(context, defect, inspection_id=evidence.inspection_id)
    if defect.out_of_service_since:
        refresh_vehicle_status(context, defect.vehicle)
        refresh_out_of_service_alerts(context, defect.vehicle)


def _merge_report(
    defect: Defect, severity: DefectSeverity, note: str | None, captured_at: datetime
) -> None:
    is_major_report = severity is DefectSeverity.MAJOR
    if is_major_report:
        defect.severity = DefectSeverity.MAJOR
    if is_major_report or defect.status is not DefectStatus.DEFERRED:
        defect.status = DefectStatus.OPEN
        defect.deferred_until = defect.repaired_at = defect.repair_work = None

    if defect.severity is DefectSeverity.MAJOR and defect.out_of_service_since is None:
        defect.out_of_service_since = captured_at
    defect.reported_at = min(defect.reported_at, captured_at)
    if note and captured_at >= defect.last_reported_at:
        defect.note = note
        defect.last_reported_at = captured_at


def _get_capture_time(context: Context, evidence: Evidence) -> datetime:
    """A phone clock that runs fast must not place a report after repairs that are still to come."""
    return min(evidence.occurred_at, context.now)


def _find_known_defect(
    context: Context, vehicle_id: UUID, item_code: str, captured_at: datetime
) -> Defect | None:
    """Return the item's unconfirmed defect, or else one that was repaired after `captured_at`."""
    if item_code == OTHER_ITEM_CODE:
        return None
    is_unconfirmed = Defect.status != DefectStatus.CONFIRMED
    return context.session.scalar(
        select_visible(context, Defect)
        .where(Defect.vehicle_id == vehicle_id, Defect.item_code == item_code)
        .where(is_unconfirmed | (Defect.repaired_at > captured_at))
        .order_by(is_unconfirmed.desc(), Defect.repaired_at)
        .limit(1)
    )


def _get_item_label(context: Context, vehicle: Vehicle, item_code: str) -> str:
    if item_code == OTHER_ITEM_CODE:
        return OTHER_ITEM_LABEL
    label = find_item_label(context, vehicle.type, item_code)
    if label is None:
        raise InvalidInputError(
            "checklist_mismatch", f"itemCode {item_code!r} is on no {vehicle.type} checklist"
        )
    return label
