"""The managers' reads of defects."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import joinedload

from haulbook.checklists.service import list_current_checklists
from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects import schemas
from haulbook.defects.models import REPORT_EVENT_KINDS, Defect, DefectEvent
from haulbook.repair_proposals.service import find_current_proposal
from haulbook.shifts.queries import list_upcoming_shifts_by_vehicle
from haulbook.uploads.schemas import Photo
from haulbook.uploads.service import get_photos_by_id
from haulbook.vehicles.models import Vehicle


def list_defects(context: Context, query: schemas.DefectQuery) -> schemas.DefectPage:
    statement = select_visible(context, Defect).options(joinedload(Defect.vehicle, innerjoin=True))
    if query.vehicle_id:
        statement = statement.where(Defect.vehicle_id == query.vehicle_id)
    if query.status:
        statement = statement.where(Defect.status.in_(query.status))
    if query.severity:
        statement = statement.where(Defect.severity.in_(query.severity))
    sort_key = (Defect.priority, Defect.reported_at, Defect.id)
    rows, cursor = fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)
    items = [schemas.DefectSummary.model_validate(row) for row in rows]
    return schemas.DefectPage(items=items, next_cursor=cursor)


def get_defect(context: Context, defect_id: UUID) -> schemas.Defect:
    defect = get_visible(context, Defect, defect_id)
    events = context.session.scalars(
        select_visible(context, DefectEvent)
        .options(joinedload(DefectEvent.actor, innerjoin=True))
        .where(DefectEvent.defect_id == defect.id)
        .order_by(DefectEvent.sequence)
    ).all()
    other_major_defects = context.session.scalars(
        select_visible(context, Defect)
        .where(Defect.vehicle_id == defect.vehicle_id, Defect.id != defect.id)
        .where(Defect.out_of_service_since.is_not(None))
        .order_by(Defect.out_of_service_since)
    )
    blocked_vehicle_ids = [defect.vehicle_id] if defect.out_of_service_since else []
    upcoming_shifts = list_upcoming_shifts_by_vehicle(context, blocked_vehicle_ids)
    proposal = find_current_proposal(context, defect)
    return schemas.Defect(
        **dict(schemas.DefectSummary.model_validate(defect)),
        report_count=sum(event.kind in REPORT_EVENT_KINDS for event in events),
        events=_build_events(context, events),
        other_major_defects=[
            schemas.KnownDefect.model_validate(each) for each in other_major_defects
        ],
        affected_shifts=upcoming_shifts[defect.vehicle_id],
        repair_proposal=schemas.RepairProposal.model_validate(proposal) if proposal else None,
    )


def get_report_options(context: Context, vehicle_id: UUID) -> schemas.DefectReportOptions:
    vehicle = get_visible(context, Vehicle, vehicle_id)
    checklists = {each.vehicle_type: each for each in list_current_checklists(context)}
    return schemas.DefectReportOptions.model_validate(
        {"vehicle": vehicle, "checklist": checklists[vehicle.type]}
    )


def _build_events(context: Context, events: Sequence[DefectEvent]) -> list[schemas.DefectEvent]:
    photos = get_photos_by_id(context, [each for event in events for each in event.photo_ids])
    return [
        schemas.DefectEvent(
            **dict(schemas.DefectEventFields.model_validate(event)),
            photos=[Photo.model_validate(photos[each]) for each in event.photo_ids],
        )
        for event in events
    ]
