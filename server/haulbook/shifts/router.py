from fastapi import APIRouter

from haulbook.api.dependencies import DriverContext
from haulbook.shifts import schemas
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
