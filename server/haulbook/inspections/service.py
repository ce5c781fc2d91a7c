from dataclasses import replace
from uuid import UUID

from haulbook.checklists.models import Checklist
from haulbook.core.context import Context
from haulbook.core.errors import InvalidInputError, NotFoundError
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.scoping import get_visible
from haulbook.defects.history import Evidence
from haulbook.defects.models import Defect
from haulbook.defects.reporting import confirm_repair, dispute_repair, report_defect
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.inspections.models import Inspection
from haulbook.inspections.rules import compute_flags, compute_inspection_hash, compute_result
from haulbook.inspections.schemas import (
    InspectionCreate,
    RepairReview,
    RepairReviewCreate,
    ReviewOutcome,
    SignedItem,
    WalkAroundCreate,
)
from haulbook.readiness.count_cache import invalidate_period_counts
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles, record_odometer


def submit_walk_around(context: Context, walk_around: WalkAroundCreate) -> UUID:
    """Store one inspection per vehicle, apply their defects, and return the walk-around's id."""
    vehicles = lock_vehicles(context, [entry.vehicle_id for entry in walk_around.inspections])
    powered_vehicles = [vehicle for vehicle in vehicles if vehicle.is_powered]
    if len(powered_vehicles) > 1:
        raise InvalidInputError(
            "combination_invalid",
            f"inspections must cover <= 1 powered vehicle, got {len(powered_vehicles)}",
        )
    for vehicle in powered_vehicles:
        if walk_around.odometer_km is None:
            raise InvalidInputError("odometer_missing", f"odometerKm is needed for {vehicle.rego}")
        record_odometer(
            context, vehicle, reading_km=walk_around.odometer_km, captured_at=walk_around.signed_at
        )

    for position, vehicle in enumerate(vehicles):
        _store_inspection(context, walk_around, position, vehicle)
    invalidate_period_counts(context, changed_from=walk_around.signed_at)
    # A post-trip changes its shift's isPostTripSkipped.
    queue_change(context, "inspections", "shifts", "today")
    queue_driver_change(context, context.user.id, "inspections", "driverOverview")
    return walk_around.id


def _store_inspection(
    context: Context, walk_around: WalkAroundCreate, position: int, vehicle: Vehicle
) -> None:
    entry = walk_around.inspections[position]
    checklist = get_visible(context, Checklist, entry.checklist_id)
    items = _build_signed_items(entry, checklist, vehicle)
    reviews = [_build_review(context, review, vehicle) for review in entry.repair_reviews]
    severities = [item.severity for item in items if item.severity]
    severities += [each.severity for each in reviews if each.outcome is ReviewOutcome.DISPUTED]

    inspection = Inspection(
        id=entry.id,
        operator_id=context.operator.id,
        walk_around_id=walk_around.id,
        position=position,
        kind=walk_around.kind,
        shift_id=walk_around.shift_id,
        vehicle_id=vehicle.id,
        driver_id=context.user.id,
        checklist_id=checklist.id,
        checklist_version=checklist.version,
        rego=vehicle.rego,
        driver_name=context.user.name,
        driver_licence_no=context.user.licence_no,
        items=[item.model_dump(mode="json") for item in items],
        repair_reviews=[review.model_dump(mode="json") for review in reviews],
        signature=walk_around.signature.model_dump(),
        fit_to_drive=walk_around.fit_to_drive,
        odometer_km=walk_around.odometer_km if vehicle.is_powered else None,
        lat=walk_around.lat,
        lng=walk_around.lng,
        started_at=walk_around.started_at,
        signed_at=walk_around.signed_at,
        clock_offset_ms=walk_around.clock_offset_ms,
        result=compute_result(severities),
        defect_count=len(severities),
        flags=compute_flags(walk_around, entry.items, received_at=context.now),
        received_at=context.now,
        retain_until=context.now + RECORD_RETENTION,
    )
    inspection.content_hash = compute_inspection_hash(inspection)
    context.session.add(inspection)
    context.session.flush()

    evidence = Evidence(
        occurred_at=walk_around.signed_at,
        signature=walk_around.signature,
        inspection_id=inspection.id,
        lat=walk_around.lat,
        lng=walk_around.lng,
    )
    # Reviews go first, so that a new fault on a confirmed item opens a defect of its own.
    _apply_reviews(context, reviews, evidence)
    _report_defects(context, vehicle, items, evidence)


def _build_signed_items(
    entry: InspectionCreate, checklist: Checklist, vehicle: Vehicle
) -> list[SignedItem]:
    if checklist.vehicle_type is not vehicle.type:
        raise InvalidInputError(
            "checklist_mismatch",
            f"checklistId must be a {vehicle.type} checklist, got {checklist.vehicle_type}",
        )
    expected_codes = sorted(item["code"] for item in checklist.items)
    answered_codes = sorted(answer.code for answer in entry.items)
    if answered_codes != expected_codes:
        raise InvalidInputError(
            "checklist_mismatch", f"items must answer {expected_codes}, got {answered_codes}"
        )
    answers = {answer.code: dict(answer) for answer in entry.items}
    return [
        SignedItem(label=item["label"], guidance=item["guidance"], **answers[item["code"]])
        for item in checklist.items
    ]


def _build_review(context: Context, review: RepairReviewCreate, vehicle: Vehicle) -> RepairReview:
    defect = get_visible(context, Defect, review.defect_id)
    if defect.vehicle_id != vehicle.id:
        raise NotFoundError(f"On {vehicle.rego}, defect", review.defect_id)
    return RepairReview(**dict(review), item_label=defect.item_label, severity=defect.severity)


def _apply_reviews(context: Context, reviews: list[RepairReview], evidence: Evidence) -> None:
    for review in reviews:
        apply = confirm_repair if review.outcome is ReviewOutcome.CONFIRMED else dispute_repair
        apply(
            context,
            get_visible(context, Defect, review.defect_id),
            repaired_at=review.repaired_at,
            evidence=replace(evidence, note=review.note),
        )


def _report_defects(
    context: Context, vehicle: Vehicle, items: list[SignedItem], evidence: Evidence
) -> None:
    for item in items:
        if item.severity:
            report_defect(
                context,
                vehicle,
                item_code=item.code,
                item_label=item.label,
                severity=item.severity,
                evidence=replace(evidence, note=item.note, photos=item.photos),
            )
