from collections.abc import Iterator

from sqlalchemy.orm import undefer_group

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.evidence.records import (
    BATCH_SIZE,
    Record,
    Row,
    Section,
    Tone,
    Week,
    format_code,
    format_instant,
    format_yes_no,
)
from haulbook.inspections.models import Inspection, InspectionKind, InspectionResult
from haulbook.inspections.schemas import ItemResult, SignedItem

KIND_LABELS = {InspectionKind.PRE: "Pre-trip", InspectionKind.POST: "Post-trip"}
RESULT_BADGES: dict[InspectionResult, tuple[str, Tone]] = {
    InspectionResult.CLEAR: ("Clear", "success"),
    InspectionResult.MINOR: ("Minor defect", "warning"),
    InspectionResult.MAJOR: ("Major defect", "danger"),
}


def iterate_inspections(context: Context, week: Week) -> Iterator[Record]:
    statement = (
        select_visible(context, Inspection)
        .where(Inspection.signed_at >= week.start, Inspection.signed_at < week.end)
        .order_by(Inspection.signed_at, Inspection.walk_around_id, Inspection.position)
        .options(undefer_group("content"))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for inspection in context.session.scalars(statement):
        yield _describe_inspection(inspection, context.operator.timezone)


def _describe_inspection(inspection: Inspection, time_zone: str) -> Record:
    items = [SignedItem.model_validate(item) for item in inspection.items]
    kind = KIND_LABELS[inspection.kind]
    signed_at = format_instant(inspection.signed_at, time_zone)
    status, tone = RESULT_BADGES[inspection.result]
    return Record(
        id=str(inspection.id),
        title=f"{inspection.rego} · {kind} · {inspection.driver_name} · {signed_at}",
        status=status,
        tone=tone,
        fields={
            "Vehicle": inspection.rego,
            "Inspection": kind,
            "Driver": inspection.driver_name,
            "Licence number": inspection.driver_licence_no,
            "Started": format_instant(inspection.started_at, time_zone),
            "Signed": signed_at,
            "Received": format_instant(inspection.received_at, time_zone),
            "Odometer (km)": inspection.odometer_km,
            "Latitude": inspection.lat,
            "Longitude": inspection.lng,
            "Declared fit to drive": format_yes_no(inspection.fit_to_drive),
            "Flags": ", ".join(map(format_code, inspection.flags)),
            "Checklist version": inspection.checklist_version,
            "Content hash": inspection.content_hash,
        },
        details=[_describe_item(item) for item in items],
        signatures=[(f"Signed by {inspection.driver_name}", inspection.signature)],
        photos=[(item.label, photo.id) for item in items for photo in item.photos],
    )


def _describe_item(item: SignedItem) -> Row:
    if item.result is ItemResult.DEFECT:
        result = f"{format_code(item.severity)} defect"
    else:
        result = "Pass" if item.result is ItemResult.PASS else "N/A"
    return {"Item": item.label, "Guidance": item.guidance, "Result": result, "Note": item.note}


INSPECTIONS = Section(
    name="inspections",
    title="Inspections",
    description="Pre-trips and post-trips as they were signed, with signatures and photos.",
    iterate_records=iterate_inspections,
    details_name="inspection-items",
)
