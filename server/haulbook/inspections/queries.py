from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal_column
from sqlalchemy.orm import joinedload

from haulbook.core.clock import get_day_end, get_day_start
from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.core.signatures import Signature
from haulbook.defects.models import Defect, DefectEvent, DefectEventKind
from haulbook.inspections import schemas
from haulbook.inspections.models import Inspection
from haulbook.uploads.schemas import Photo
from haulbook.uploads.service import get_photos_by_id
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

# A literal, because PostgreSQL cannot match a bound parameter to ix_inspections_flagged.
IS_FLAGGED = Inspection.flags != literal_column("'{}'")


def select_inspections(context: Context) -> Select[Inspection]:
    """Select visible inspections with what `build_summary` reads."""
    return select_visible(context, Inspection).options(
        joinedload(Inspection.vehicle, innerjoin=True),
        joinedload(Inspection.driver, innerjoin=True),
    )


def build_summary(inspection: Inspection) -> schemas.InspectionSummary:
    summary = schemas.InspectionSummary.model_validate(inspection)
    summary.vehicle.rego = inspection.rego
    summary.driver.name = inspection.driver_name
    return summary


def list_inspections(context: Context, query: schemas.InspectionQuery) -> schemas.InspectionPage:
    time_zone = context.operator.timezone
    statement = select_inspections(context)
    if query.search:
        statement = statement.where(_build_search_filter(context, query.search))
    if query.vehicle_id:
        statement = statement.where(Inspection.vehicle_id == query.vehicle_id)
    if query.driver_id:
        statement = statement.where(Inspection.driver_id == query.driver_id)
    if query.from_day:
        statement = statement.where(
            Inspection.signed_at >= get_day_start(query.from_day, time_zone)
        )
    if query.to_day:
        statement = statement.where(Inspection.signed_at < get_day_end(query.to_day, time_zone))
    if query.kind:
        statement = statement.where(Inspection.kind.in_(query.kind))
    if query.result:
        statement = statement.where(Inspection.result.in_(query.result))
    if query.is_flagged is not None:
        statement = statement.where(IS_FLAGGED if query.is_flagged else ~IS_FLAGGED)

    sort_key = (Inspection.signed_at, Inspection.id)
    rows, cursor = fetch_page(context.session, statement, query, sort_key=sort_key, descending=True)
    return schemas.InspectionPage(items=[build_summary(row) for row in rows], next_cursor=cursor)


def list_walk_around(context: Context, walk_around_id: UUID) -> list[schemas.InspectionSummary]:
    statement = (
        select_inspections(context)
        .where(Inspection.walk_around_id == walk_around_id)
        .order_by(Inspection.position)
    )
    return [build_summary(inspection) for inspection in context.session.scalars(statement)]


def get_inspection(context: Context, inspection_id: UUID) -> schemas.Inspection:
    inspection = get_visible(context, Inspection, inspection_id)
    summaries = {each.id: each for each in list_walk_around(context, inspection.walk_around_id)}
    return schemas.Inspection(
        **dict(summaries.pop(inspection.id)),
        items=_build_items(context, inspection),
        repair_reviews=[schemas.RepairReview(**review) for review in inspection.repair_reviews],
        signature=Signature(**inspection.signature),
        signature_uri=inspection.signature_uri,
        fit_to_drive=inspection.fit_to_drive,
        lat=inspection.lat,
        lng=inspection.lng,
        received_at=inspection.received_at,
        content_hash=inspection.content_hash,
        checklist_version=inspection.checklist_version,
        driver_licence_no=inspection.driver_licence_no,
        other_inspections=list(summaries.values()),
    )


def _build_items(context: Context, inspection: Inspection) -> list[schemas.InspectionItem]:
    signed_items = [schemas.SignedItem(**item) for item in inspection.items]
    photos = get_photos_by_id(context, [each.id for item in signed_items for each in item.photos])
    reported_defects = context.session.execute(
        select_visible(context, DefectEvent)
        .where(DefectEvent.inspection_id == inspection.id)
        .where(DefectEvent.kind == DefectEventKind.REPORTED)
        .join(DefectEvent.defect)
        .with_only_columns(Defect.item_code, Defect.id)
    )
    defect_ids = {row.item_code: row.id for row in reported_defects}
    return [
        schemas.InspectionItem(
            **item.model_dump(exclude={"photos"}),
            photos=[Photo.model_validate(photos[each.id]) for each in item.photos],
            photo_uris=[photos[each.id].uri for each in item.photos],
            defect_id=defect_ids.get(item.code),
        )
        for item in signed_items
    ]


def _build_search_filter(context: Context, search: str) -> ColumnElement[bool]:
    """Match the small tables first, so that a search reads only the matching inspections."""
    vehicle_ids = context.session.scalars(
        select_visible(context, Vehicle)
        .where(Vehicle.rego.icontains(search, autoescape=True))
        .with_only_columns(Vehicle.id)
    ).all()
    driver_ids = context.session.scalars(
        select_visible(context, User)
        .where(User.name.icontains(search, autoescape=True))
        .with_only_columns(User.id)
    ).all()
    return Inspection.vehicle_id.in_(vehicle_ids) | Inspection.driver_id.in_(driver_ids)
