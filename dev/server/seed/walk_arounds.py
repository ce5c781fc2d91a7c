import hashlib
from datetime import timedelta
from uuid import UUID, uuid4

from dev.server.seed.demo import DEPOT_LAT, DEPOT_LNG, DemoDriver, DemoVehicle
from dev.server.seed.faults import FAULTS, Fault
from dev.server.seed.photos import draw_defect_photo
from dev.server.seed.signatures import draw_signature
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import AWAITING_CONFIRMATION_STATUSES, Defect
from haulbook.inspections.models import InspectionKind
from haulbook.inspections.schemas import (
    InspectionCreate,
    ItemAnswer,
    ItemResult,
    RepairReviewCreate,
    ReviewOutcome,
    WalkAroundCreate,
)
from haulbook.inspections.service import submit_walk_around
from haulbook.uploads.models import PhotoSource
from haulbook.uploads.schemas import PhotoReference
from haulbook.uploads.service import store_photo


def sign_walk_around(
    context: Context,
    driver: DemoDriver,
    kind: InspectionKind,
    *,
    shift_id: UUID,
    duration: timedelta,
    odometer_km: int | None,
    faults: list[Fault],
) -> WalkAroundCreate:
    """Submit a walk-around that is signed at `context.now`, and upload its photos."""
    walk_around = WalkAroundCreate(
        id=uuid4(),
        kind=kind,
        shift_id=shift_id,
        started_at=context.now - duration,
        signed_at=context.now,
        odometer_km=odometer_km,
        lat=DEPOT_LAT,
        lng=DEPOT_LNG,
        fit_to_drive=True if kind is InspectionKind.PRE else None,
        signature=draw_signature(driver.profile.name, signed_at=context.now),
        inspections=[
            InspectionCreate(
                id=uuid4(),
                vehicle_id=vehicle.id,
                checklist_id=vehicle.checklist.id,
                items=_build_answers(vehicle, faults),
                repair_reviews=_review_repairs(context, vehicle, kind),
            )
            for vehicle in driver.vehicles
        ],
    )
    submit_walk_around(context, walk_around)
    for inspection in walk_around.inspections:
        for item in inspection.items:
            for photo in item.photos:
                store_photo(context, photo.id, draw_defect_photo(item.code))
    return walk_around


def _build_answers(vehicle: DemoVehicle, faults: list[Fault]) -> list[ItemAnswer]:
    faults_by_code = {fault.item_code: fault for fault in faults if fault.rego == vehicle.rego}
    return [
        _build_defect_answer(faults_by_code[item.code])
        if item.code in faults_by_code
        else ItemAnswer(code=item.code, result=ItemResult.PASS)
        for item in vehicle.checklist.items
    ]


def _build_defect_answer(fault: Fault) -> ItemAnswer:
    sha256 = hashlib.sha256(draw_defect_photo(fault.item_code)).hexdigest()
    return ItemAnswer(
        code=fault.item_code,
        result=ItemResult.DEFECT,
        severity=fault.severity,
        note=fault.note,
        photos=[PhotoReference(id=uuid4(), sha256=sha256, source=PhotoSource.CAMERA)],
    )


def _review_repairs(
    context: Context, vehicle: DemoVehicle, kind: InspectionKind
) -> list[RepairReviewCreate]:
    repairs = {each.item_code: each.repair for each in FAULTS if each.rego == vehicle.rego}
    if kind is InspectionKind.POST or not repairs:
        return []
    defects = context.session.scalars(
        select_visible(context, Defect).where(
            Defect.vehicle_id == vehicle.id, Defect.status.in_(AWAITING_CONFIRMATION_STATUSES)
        )
    )
    return [
        RepairReviewCreate(
            defect_id=defect.id,
            repaired_at=defect.repaired_at,
            outcome=ReviewOutcome.DISPUTED if repair.dispute else ReviewOutcome.CONFIRMED,
            note=repair.dispute,
        )
        for defect in defects
        if (repair := repairs[defect.item_code])
    ]
