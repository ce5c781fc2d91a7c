"""The manager's side of the demo's defects."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.server.seed.demo import TIME_ZONE, Demo
from dev.server.seed.drivers import MANAGER_NAME
from dev.server.seed.faults import Fault
from dev.server.seed.signatures import draw_signature
from haulbook.core.clock import get_local_date
from haulbook.core.context import open_user_context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import Defect, DefectSeverity, DefectStatus
from haulbook.defects.queries import get_defect
from haulbook.defects.reporting import submit_defect_report
from haulbook.defects.schemas import (
    DefectReportCreate,
    DeferralCreate,
    NoRepairNeededCreate,
    RepairCreate,
)
from haulbook.defects.sign_off import defer_defect, record_no_repair_needed, record_repair

DEFERRAL_PERIOD = timedelta(days=14)


def seed_workshop(demo: Demo) -> None:
    """Leave a "no repair needed" decision on a spare truck, which no driver has confirmed."""
    reported_at = demo.now - timedelta(days=2)
    report = DefectReportCreate(
        id=uuid4(),
        vehicle_id=demo.vehicles_by_rego["XS12PK"].id,
        item_code="fluids",
        severity=DefectSeverity.MINOR,
        note="Puddle under the cab",
        reported_at=reported_at,
    )
    with open_user_context(demo.resources, demo.manager_id, now=reported_at) as context:
        defect_id = submit_defect_report(context, report)

    decided_at = reported_at + timedelta(hours=1)
    decision = NoRepairNeededCreate(
        seen_report_count=1,
        note="Condensation from the air conditioner. No leak found.",
        signature=draw_signature(MANAGER_NAME, signed_at=decided_at),
    )
    with open_user_context(demo.resources, demo.manager_id, now=decided_at) as context:
        record_no_repair_needed(context, defect_id, decision)


def sign_off_fault(demo: Demo, fault: Fault, *, now: datetime) -> None:
    signature = draw_signature(MANAGER_NAME, signed_at=now)
    with open_user_context(demo.resources, demo.manager_id, now=now) as context:
        defect = context.session.scalars(
            select_visible(context, Defect).where(
                Defect.vehicle_id == demo.vehicles_by_rego[fault.rego].id,
                Defect.item_code == fault.item_code,
                Defect.status == DefectStatus.OPEN,
            )
        ).one()
        report_count = get_defect(context, defect.id).report_count
        if repair := fault.repair:
            details = RepairCreate(
                seen_report_count=report_count,
                repairer=repair.repairer,
                work=repair.work,
                cost=repair.cost,
                signature=signature,
            )
            record_repair(context, defect.id, details)
        elif fault.deferral_note:
            deferral = DeferralCreate(
                seen_report_count=report_count,
                deferred_until=get_local_date(now, TIME_ZONE) + DEFERRAL_PERIOD,
                note=fault.deferral_note,
                signature=signature,
            )
            defer_defect(context, defect.id, deferral)
