"""Defects out as work orders, and closed work orders in as proposed repairs."""

from uuid import UUID

from haulbook.core.clock import get_day_start
from haulbook.core.context import Context
from haulbook.core.models import JsonObject
from haulbook.core.scoping import get_visible, select_operator_rows
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect, DefectSeverity, DefectStatus
from haulbook.fleetbase.client import FleetbaseClient
from haulbook.fleetbase.hashes import compute_hash
from haulbook.fleetbase.models import WorkOrderLink
from haulbook.fleetbase.schemas import Vehicle, WorkOrder
from haulbook.integration_api.schemas import ExternalRepair
from haulbook.integrations.models import Integration
from haulbook.repair_proposals.service import propose_repair
from haulbook.vehicles.schemas import normalize_rego

PRIORITY_BY_SEVERITY = {DefectSeverity.MINOR: "medium", DefectSeverity.MAJOR: "critical"}
MAX_SUBJECT_LENGTH = 191
MAX_NAME_LENGTH = 200
MAX_WORK_ORDERS_PER_POLL = 15


def send_defect(client: FleetbaseClient, defect_id: UUID) -> None:
    with client.open_context() as context:
        defect = get_visible(context, Defect, defect_id)
        rego = defect.vehicle.rego
        details = _build_details(defect, context.operator.timezone)
        is_unresolved = defect.status in UNRESOLVED_DEFECT_STATUSES
        reported_at = defect.last_reported_at if is_unresolved else None
        link = _find_link(context, client.endpoint.integration_id, defect_id)
        work_order_id = link.work_order_id if link else None
        status = _get_new_status(defect, link) if link else "open"
        is_changed = link is None or link.details_hash != compute_hash(details)

    if work_order_id is None:
        if not is_unresolved:
            return
        work_order_id = _get_or_create_work_order(client, defect_id, rego, details).id
    elif status or is_changed:
        body = {**details, "status": status} if status else details
        client.send_record_request("PUT", f"/work-orders/{work_order_id}", WorkOrder, body=body)

    with client.open_context() as context:
        link = _find_link(context, client.endpoint.integration_id, defect_id) or WorkOrderLink(
            operator_id=context.operator.id,
            integration_id=client.endpoint.integration_id,
            defect_id=defect_id,
            work_order_id=work_order_id,
            polled_at=context.now,
        )
        link.details_hash, link.reported_at = compute_hash(details), reported_at
        if status:
            link.is_open = status == "open"
        context.session.add(link)


def poll_work_orders(client: FleetbaseClient) -> None:
    """Read the open work orders that have waited longest, and propose a repair for closed ones."""
    with client.open_context() as context:
        links = context.session.scalars(
            select_operator_rows(context, WorkOrderLink)
            .where(WorkOrderLink.integration_id == client.endpoint.integration_id)
            .where(WorkOrderLink.is_open)
            .order_by(WorkOrderLink.polled_at)
            .limit(MAX_WORK_ORDERS_PER_POLL)
        ).all()
        work_order_ids = {link.id: link.work_order_id for link in links}

    for link_id, work_order_id in work_order_ids.items():
        # Set before the request, so that one that always fails cannot stay first.
        with client.open_context() as context:
            context.session.get_one(WorkOrderLink, link_id).polled_at = context.now
        work_order = client.send_record_request("GET", f"/work-orders/{work_order_id}", WorkOrder)
        if work_order is None or work_order.status in ("closed", "canceled"):
            with client.open_context() as context:
                link = context.session.get_one(WorkOrderLink, link_id)
                if link.is_open and work_order and work_order.status == "closed":
                    _propose_repair(context, link, work_order)
                link.is_open = False


def _find_link(context: Context, integration_id: UUID, defect_id: UUID) -> WorkOrderLink | None:
    return context.session.scalar(
        select_operator_rows(context, WorkOrderLink).where(
            WorkOrderLink.integration_id == integration_id, WorkOrderLink.defect_id == defect_id
        )
    )


def _build_marker(defect_id: UUID) -> str:
    return f"Haulbook defect {defect_id}"


def _build_details(defect: Defect, time_zone: str) -> JsonObject:
    return {
        "subject": f"{defect.vehicle.rego}: {defect.item_label}"[:MAX_SUBJECT_LENGTH],
        "priority": PRIORITY_BY_SEVERITY[defect.severity],
        "instructions": f"{defect.note}\n\n{_build_marker(defect.id)}",
        "opened_at": defect.reported_at,
        "due_at": defect.deferred_until and get_day_start(defect.deferred_until, time_zone),
    }


def _get_new_status(defect: Defect, link: WorkOrderLink) -> str | None:
    """Return None to keep the workshop's own status, such as awaiting_parts."""
    if defect.status in UNRESOLVED_DEFECT_STATUSES:
        is_reported_again = link.reported_at != defect.last_reported_at
        return "open" if is_reported_again and not link.is_open else None
    if not link.is_open:
        return None
    return "canceled" if defect.status is DefectStatus.NO_REPAIR_NEEDED else "closed"


def _get_or_create_work_order(
    client: FleetbaseClient, defect_id: UUID, rego: str, details: JsonObject
) -> WorkOrder:
    # An earlier attempt may have created it and lost the response.
    marker = _build_marker(defect_id)
    matches = client.send_request("GET", "/work-orders", list[WorkOrder], query={"query": marker})
    for work_order in matches:
        if marker in (work_order.instructions or ""):
            return work_order

    body = {**details, "status": "open"}
    if vehicle := _find_vehicle(client, rego):
        body |= {"target_type": "fleet-ops:vehicle", "target": vehicle.id}
    return client.send_request("POST", "/work-orders", WorkOrder, body=body)


def _find_vehicle(client: FleetbaseClient, rego: str) -> Vehicle | None:
    # Fleetbase's own plate filter would miss a plate that is written with separators.
    for page in client.fetch_pages("/vehicles", list[Vehicle]):
        for vehicle in page:
            if normalize_rego(vehicle.plate_number or "") == rego:
                return vehicle
    return None


def _propose_repair(context: Context, link: WorkOrderLink, work_order: WorkOrder) -> None:
    integration = get_visible(context, Integration, link.integration_id)
    link.proposal_count += 1
    repair = ExternalRepair(
        reference=f"{work_order.id}/{link.proposal_count}",
        defect_id=link.defect_id,
        repairer=(work_order.assignee_name or "").strip()[:MAX_NAME_LENGTH] or integration.name,
        work=f"Work order {(work_order.code or work_order.id)[:MAX_NAME_LENGTH]} was closed.",
    )
    propose_repair(context, integration, repair)
