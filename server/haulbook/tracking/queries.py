"""Reads columns instead of ORM objects, because every open Live Map refetches the whole fleet."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import func

from haulbook.core.columns import build_schema_bundle
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.fatigue_status.models import FatigueStatus
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.shifts.models import Shift, ShiftStatus, VehicleUse
from haulbook.tracking.models import VehiclePosition
from haulbook.tracking.schemas import LivePosition, LiveVehicle
from haulbook.users.models import User
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.models import Vehicle, VehicleType
from haulbook.vehicles.schemas import VehicleSummary

Fields = dict[str, Any]

COMPLETED_STOP_STATUSES = [status for status in StopStatus if status.is_completed]
OFF_SHIFT_FIELDS: Fields = {
    "trailer_regos": [],
    "driver": None,
    "shift_id": None,
    "fatigue": None,
    "progress": None,
}


def list_live_vehicles(context: Context) -> list[LiveVehicle]:
    """Return every powered vehicle, and every trailer that has a position of its own."""
    rows = context.session.execute(
        select_visible(context, Vehicle)
        .with_only_columns(
            build_schema_bundle(Vehicle, VehicleSummary),
            build_schema_bundle(VehiclePosition, LivePosition),
        )
        .outerjoin_from(Vehicle, VehiclePosition, VehiclePosition.id == Vehicle.id)
        .where(Vehicle.archived_at.is_(None))
        .where((Vehicle.type != VehicleType.TRAILER) | VehiclePosition.id.is_not(None))
        .order_by(Vehicle.rego)
    ).all()
    shift_fields = _load_shift_fields_by_vehicle(context)
    return [
        LiveVehicle(
            vehicle=vehicle,
            position=position if position["captured_at"] else None,
            **shift_fields.get(vehicle["id"], OFF_SHIFT_FIELDS),
        )
        for vehicle, position in rows
    ]


def _load_shift_fields_by_vehicle(context: Context) -> dict[UUID, Fields]:
    uses = context.session.execute(
        select_visible(context, Shift)
        .join(Shift.driver)
        .join(Shift.uses)
        .join(VehicleUse.vehicle)
        .where(Shift.status == ShiftStatus.ACTIVE, VehicleUse.ended_at.is_(None))
        .with_only_columns(
            VehicleUse.shift_id,
            VehicleUse.vehicle_id,
            VehicleUse.position,
            Vehicle.rego,
            (Vehicle.type == VehicleType.TRAILER).label("is_trailer"),
            build_schema_bundle(User, PersonSummary, name="driver"),
        )
        .order_by(VehicleUse.started_at)
    ).all()
    trailer_regos_by_shift = defaultdict(list)
    for use in sorted(uses, key=lambda use: use.position):
        if use.is_trailer:
            trailer_regos_by_shift[use.shift_id].append(use.rego)
    fatigue_by_driver = _load_fatigue_by_driver(context)
    progress_by_shift = _load_progress_by_shift(context)

    # When uses of a vehicle overlap, the one that started last wins.
    return {
        use.vehicle_id: {
            "trailer_regos": [] if use.is_trailer else trailer_regos_by_shift[use.shift_id],
            "driver": use.driver,
            "shift_id": use.shift_id,
            "fatigue": fatigue_by_driver.get(use.driver["id"]),
            "progress": progress_by_shift.get(use.shift_id),
        }
        for use in uses
    }


def _load_fatigue_by_driver(context: Context) -> dict[UUID, Fields]:
    rows = context.session.execute(
        select_visible(context, FatigueStatus)
        .with_only_columns(
            FatigueStatus.driver_id,
            FatigueStatus.activity,
            FatigueStatus.rest_due_at,
            FatigueStatus.alert_severity,
        )
        .where(FatigueStatus.activity.is_not(None))
    )
    return {
        driver_id: {"activity": activity, "rest_due_at": rest_due_at, "severity": severity}
        for driver_id, activity, rest_due_at, severity in rows
    }


def _load_progress_by_shift(context: Context) -> dict[UUID, Fields]:
    rows = context.session.execute(
        select_visible(context, Shift)
        .join(Stop, Stop.run_sheet_id == Shift.id)
        .where(Shift.status == ShiftStatus.ACTIVE, Stop.seq.is_not(None))
        .with_only_columns(
            Shift.id, func.count(), func.count().filter(Stop.status.in_(COMPLETED_STOP_STATUSES))
        )
        .group_by(Shift.id)
    )
    return {
        shift_id: {"stop_count": stop_count, "completed_count": completed_count}
        for shift_id, stop_count, completed_count in rows
    }
