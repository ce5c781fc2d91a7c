"""One newest-first list of a vehicle's records.

A new type of record needs a `TimelineType`, an entry schema and a line in `SOURCES`.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from haulbook.core.context import Context
from haulbook.core.pagination import Page, PageQuery, encode_cursor, fetch_page
from haulbook.core.schemas import Schema
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.models import Defect
from haulbook.defects.schemas import KnownDefect
from haulbook.inspections.models import Inspection
from haulbook.inspections.queries import build_summary, select_inspections
from haulbook.inspections.schemas import InspectionSummary
from haulbook.reports.models import Report
from haulbook.reports.schemas import ReportSummary
from haulbook.reports.service import select_reports
from haulbook.service_records import schemas as service_schemas
from haulbook.service_records.models import ServiceRecord
from haulbook.telematics.models import CameraEvent
from haulbook.telematics.queries import select_camera_events
from haulbook.telematics.schemas import CameraEventSummary
from haulbook.vehicles.models import Vehicle


class TimelineType(StrEnum):
    SERVICE = "service"
    INSPECTION = "inspection"
    DEFECT = "defect"
    REPORT = "report"
    CAMERA = "camera"


class TimelineEntry(Schema):
    id: UUID
    occurred_at: datetime


class ServiceEntry(TimelineEntry):
    type: Literal[TimelineType.SERVICE]
    record: service_schemas.ServiceRecord


class InspectionEntry(TimelineEntry):
    type: Literal[TimelineType.INSPECTION]
    record: InspectionSummary


class DefectEntry(TimelineEntry):
    type: Literal[TimelineType.DEFECT]
    record: KnownDefect


class ReportEntry(TimelineEntry):
    type: Literal[TimelineType.REPORT]
    record: ReportSummary


class CameraEntry(TimelineEntry):
    type: Literal[TimelineType.CAMERA]
    record: CameraEventSummary


AnyTimelineEntry = Annotated[
    ServiceEntry | InspectionEntry | DefectEntry | ReportEntry | CameraEntry,
    Field(discriminator="type"),
]


class VehicleTimelinePage(Page[AnyTimelineEntry]):
    pass


class TimelineQuery(PageQuery):
    type: list[TimelineType] = Field(default=[])


@dataclass(frozen=True)
class TimelineSource:
    """A table with `id` and `vehicle_id` columns, indexed by vehicle and `time_column`."""

    time_column: InstrumentedAttribute[datetime]
    select_rows: Callable[[Context], Select[Any]]
    build_record: Callable[[Any], Schema]


SOURCES = {
    TimelineType.SERVICE: TimelineSource(
        ServiceRecord.serviced_at,
        lambda context: select_visible(context, ServiceRecord),
        service_schemas.ServiceRecord.model_validate,
    ),
    TimelineType.INSPECTION: TimelineSource(
        Inspection.signed_at, select_inspections, build_summary
    ),
    TimelineType.DEFECT: TimelineSource(
        Defect.reported_at,
        lambda context: select_visible(context, Defect),
        KnownDefect.model_validate,
    ),
    TimelineType.REPORT: TimelineSource(
        Report.occurred_at, select_reports, ReportSummary.model_validate
    ),
    TimelineType.CAMERA: TimelineSource(
        CameraEvent.occurred_at, select_camera_events, CameraEventSummary.model_validate
    ),
}


def list_timeline(context: Context, vehicle_id: UUID, query: TimelineQuery) -> VehicleTimelinePage:
    """Merge one page of each source. All sort by (time, id), so they share one cursor."""
    vehicle = get_visible(context, Vehicle, vehicle_id)
    entries: list[dict[str, Any]] = []
    has_unread_rows = False
    for entry_type in set(query.type or SOURCES):
        source = SOURCES[entry_type]
        model: Any = source.time_column.class_
        rows, source_cursor = fetch_page(
            context.session,
            source.select_rows(context).where(model.vehicle_id == vehicle.id),
            query,
            sort_key=(source.time_column, model.id),
            descending=True,
        )
        has_unread_rows |= source_cursor is not None
        entries += [
            {
                "type": entry_type,
                "id": row.id,
                "occurred_at": getattr(row, source.time_column.key),
                "record": source.build_record(row),
            }
            for row in rows
        ]

    entries.sort(key=_get_sort_key, reverse=True)
    items = entries[: query.limit]
    cursor = None
    if has_unread_rows or len(entries) > len(items):
        cursor = encode_cursor(_get_sort_key(items[-1]))
    return VehicleTimelinePage.model_validate({"items": items, "next_cursor": cursor})


def _get_sort_key(entry: dict[str, Any]) -> tuple[datetime, UUID]:
    return entry["occurred_at"], entry["id"]
