from collections import defaultdict
from uuid import UUID

from sqlalchemy.orm import contains_eager

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.fatigue_status.models import FatigueStatus
from haulbook.runsheets.stops import summarize_run_sheets
from haulbook.shifts.models import Shift, ShiftStatus, VehicleUse
from haulbook.tracking.models import VehiclePosition
from haulbook.tracking.schemas import LiveFatigue, LiveVehicle
from haulbook.vehicles.models import Vehicle, VehicleType


def list_live_vehicles(context: Context) -> list[LiveVehicle]:
    """Return every powered vehicle, and every trailer that has a position of its own."""
    rows = context.session.execute(
        select_visible(context, Vehicle)
        .add_columns(VehiclePosition)
        .outerjoin(VehiclePosition, VehiclePosition.id == Vehicle.id)
        .where(Vehicle.archived_at.is_(None))
        .where((Vehicle.type != VehicleType.TRAILER) | VehiclePosition.id.is_not(None))
        .order_by(Vehicle.rego)
    ).all()
    uses = _list_open_uses(context)
    # When uses of a vehicle overlap, the one that started last wins.
    shifts_by_vehicle = {use.vehicle_id: use.shift for use in uses}
    trailer_regos_by_shift = _group_trailer_regos(uses)
    progress_by_shift = summarize_run_sheets(context, {use.shift_id for use in uses})
    fatigue_by_driver = _load_fatigue_by_driver(context)

    items = []
    for vehicle, position in rows:
        shift = shifts_by_vehicle.get(vehicle.id)
        progress = progress_by_shift[shift.id] if shift else None
        trailer_regos = trailer_regos_by_shift[shift.id] if shift else []
        fields = {
            "vehicle": vehicle,
            "trailer_regos": trailer_regos if vehicle.is_powered else [],
            "position": position,
            "driver": shift.driver if shift else None,
            "shift_id": shift.id if shift else None,
            "fatigue": fatigue_by_driver.get(shift.driver_id) if shift else None,
            "progress": progress if progress and progress.stop_count else None,
        }
        items.append(LiveVehicle.model_validate(fields))
    return items


def _list_open_uses(context: Context) -> list[VehicleUse]:
    statement = (
        select_visible(context, Shift)
        .with_only_columns(VehicleUse)
        .join(VehicleUse.shift)
        .join(VehicleUse.vehicle)
        .options(
            contains_eager(VehicleUse.shift).joinedload(Shift.driver, innerjoin=True),
            contains_eager(VehicleUse.vehicle),
        )
        .where(Shift.status == ShiftStatus.ACTIVE, VehicleUse.ended_at.is_(None))
        .order_by(VehicleUse.started_at)
    )
    return list(context.session.scalars(statement))


def _group_trailer_regos(uses: list[VehicleUse]) -> defaultdict[UUID, list[str]]:
    regos_by_shift = defaultdict(list)
    for use in sorted(uses, key=lambda use: use.position):
        if not use.vehicle.is_powered:
            regos_by_shift[use.shift_id].append(use.vehicle.rego)
    return regos_by_shift


def _load_fatigue_by_driver(context: Context) -> dict[UUID, LiveFatigue]:
    rows = context.session.execute(
        select_visible(context, FatigueStatus)
        .with_only_columns(
            FatigueStatus.driver_id,
            FatigueStatus.activity,
            FatigueStatus.rest_due_at,
            FatigueStatus.alert_severity.label("severity"),
        )
        .where(FatigueStatus.activity.is_not(None))
    )
    return {row.driver_id: LiveFatigue.model_validate(row) for row in rows}
