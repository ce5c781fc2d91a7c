from haulbook.alerts.models import AlertSeverity
from haulbook.alerts.service import raise_alert
from haulbook.core.context import Context
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.alerts import REPAIR_PROPOSED
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect
from haulbook.events.service import queue_change
from haulbook.integration_api.schemas import ExternalRepair
from haulbook.integrations.models import Integration
from haulbook.repair_proposals.models import RepairProposal
from haulbook.vehicles.service import lock_vehicles


def propose_repair(
    context: Context, integration: Integration, repair: ExternalRepair
) -> RepairProposal:
    """Store `repair` once, and ask managers to sign it if the defect is still unresolved."""
    defect = get_visible(context, Defect, repair.defect_id)
    lock_vehicles(context, [defect.vehicle_id])
    context.session.refresh(defect)
    proposal = context.session.scalar(
        select_visible(context, RepairProposal).where(
            RepairProposal.defect_id == defect.id,
            RepairProposal.source == integration.source,
            RepairProposal.reference == repair.reference,
        )
    )
    if proposal:
        return proposal

    proposal = RepairProposal(
        **repair.model_dump(),
        operator_id=context.operator.id,
        source=integration.source,
        source_name=integration.name,
        proposed_at=context.now,
    )
    context.session.add(proposal)
    context.session.flush()
    if defect.status in UNRESOLVED_DEFECT_STATUSES:
        raise_alert(
            context,
            REPAIR_PROPOSED,
            defect.id,
            severity=AlertSeverity.WARN,
            title=f"Repair on {defect.vehicle.rego} needs your signature",
            message=f"{integration.name} says the {defect.item_label} defect is fixed.",
            fingerprint=str(proposal.id),
        )
        queue_change(context, "defects")
    return proposal


def find_current_proposal(context: Context, defect: Defect) -> RepairProposal | None:
    """Return the latest proposal for an unresolved defect, unless it was reported again since."""
    if defect.status not in UNRESOLVED_DEFECT_STATUSES:
        return None
    return context.session.scalar(
        select_visible(context, RepairProposal)
        .where(RepairProposal.defect_id == defect.id)
        .where(RepairProposal.proposed_at >= defect.last_reported_at)
        .order_by(RepairProposal.proposed_at.desc())
        .limit(1)
    )
