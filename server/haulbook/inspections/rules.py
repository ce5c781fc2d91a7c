from collections.abc import Sequence
from datetime import datetime, timedelta

from haulbook.core.hashing import compute_content_hash
from haulbook.defects.models import DefectSeverity
from haulbook.inspections.models import Inspection, InspectionFlag, InspectionResult
from haulbook.inspections.schemas import ItemAnswer, ItemResult, WalkAroundCreate
from haulbook.uploads.models import PhotoSource

MIN_DURATION_PER_VEHICLE = timedelta(seconds=60)
MAX_CLOCK_ERROR = timedelta(minutes=5)
CRITICAL_ITEM_CODES = {"brakes", "lights", "tyres"}

# Changing this list invalidates the content hash of every stored inspection.
HASHED_COLUMNS = (
    "id",
    "walk_around_id",
    "kind",
    "shift_id",
    "vehicle_id",
    "rego",
    "driver_id",
    "driver_name",
    "driver_licence_no",
    "checklist_version",
    "items",
    "repair_reviews",
    "signature",
    "fit_to_drive",
    "odometer_km",
    "lat",
    "lng",
    "started_at",
    "signed_at",
)


def compute_result(severities: Sequence[DefectSeverity]) -> InspectionResult:
    if DefectSeverity.MAJOR in severities:
        return InspectionResult.MAJOR
    return InspectionResult.MINOR if severities else InspectionResult.CLEAR


def compute_flags(
    walk_around: WalkAroundCreate, items: Sequence[ItemAnswer], *, received_at: datetime
) -> list[InspectionFlag]:
    duration = walk_around.signed_at - walk_around.started_at
    skipped_codes = {item.code for item in items if item.result is ItemResult.NOT_APPLICABLE}
    photo_sources = {photo.source for item in items for photo in item.photos}

    flags = []
    if duration < MIN_DURATION_PER_VEHICLE * len(walk_around.inspections):
        flags.append(InspectionFlag.VERY_QUICK)
    if skipped_codes & CRITICAL_ITEM_CODES:
        flags.append(InspectionFlag.CRITICAL_ITEM_SKIPPED)
    if PhotoSource.LIBRARY in photo_sources:
        flags.append(InspectionFlag.LIBRARY_PHOTO)
    if _is_clock_wrong(walk_around, received_at):
        flags.append(InspectionFlag.CLOCK_WRONG)
    return flags


def compute_inspection_hash(inspection: Inspection) -> str:
    return compute_content_hash({name: getattr(inspection, name) for name in HASHED_COLUMNS})


def _is_clock_wrong(walk_around: WalkAroundCreate, received_at: datetime) -> bool:
    return (
        abs(walk_around.clock_offset_ms) / 1000 > MAX_CLOCK_ERROR.total_seconds()
        or walk_around.signed_at > received_at + MAX_CLOCK_ERROR
        or walk_around.signed_at < walk_around.started_at
    )
