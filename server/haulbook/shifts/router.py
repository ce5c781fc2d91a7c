from uuid import UUID

from fastapi import APIRouter

from haulbook.api.dependencies import DriverContext, ManagerContext
from haulbook.shifts import schemas, service
from haulbook.shifts.detail import get_shift_detail
from haulbook.shifts.queries import get_shift
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["shifts"])


@router.post("/shifts/start")
def start_shift(context: DriverContext, body: schemas.ShiftStart) -> schemas.Shift:
    return get_shift(context, apply_once(context, "shift_starts", body))


@router.post("/shifts/swap")
def swap_vehicles(context: DriverContext, body: schemas.VehicleSwap) -> schemas.Shift:
    return get_shift(context, apply_once(context, "vehicle_swaps", body))


@router.post("/shifts/close")
def close_shift(context: DriverContext, body: schemas.ShiftClose) -> schemas.Shift:
    return get_shift(context, apply_once(context, "shift_closes", body))


@router.get("/shifts/{id:uuid}")
def get_shift_by_id(context: ManagerContext, id: UUID) -> schemas.ShiftDetail:
    return get_shift_detail(context, id)


@router.post("/shifts/{id:uuid}/close")
def close_shift_as_manager(
    context: ManagerContext, id: UUID, body: schemas.ManagerShiftClose
) -> schemas.ShiftDetail:
    service.close_shift_as_manager(context, id, reason=body.reason)
    return get_shift_detail(context, id)
