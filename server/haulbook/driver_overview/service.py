from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, func, or_

from haulbook.alerts.models import UNRESOLVED_ALERT_STATUSES, Alert
from haulbook.checklists.service import list_current_checklists
from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.columns import build_schema_bundle
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import UNCONFIRMED_DEFECT_STATUSES, Defect
from haulbook.driver_overview.schemas import DriverOverview
from haulbook.inspections.models import Inspection
from haulbook.inspections.queries import build_summary, select_inspections
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.schemas import VehicleSummary

ROSTER_HORIZON = timedelta(days=14)


def get_driver_overview(context: Context) -> DriverOverview:
    today = get_local_date(context.now, context.user.time_zone)
    shifts = _list_shifts(context, today)
    shift_vehicle_ids = {vehicle.id for shift in shifts for vehicle in shift.vehicles}
    is_listed = Vehicle.archived_at.is_(None) | Vehicle.id.in_(shift_vehicle_ids)
    return DriverOverview.model_validate(
        {
            "shifts": shifts,
            "vehicles": _list_vehicles(context, is_listed),
            "checklists": list_current_checklists(context),
            "defects": _list_defects(context, is_listed),
            "inspections": _list_inspections(context, today, shifts),
            "alerts": _list_alerts(context),
        }
    )


def _list_shifts(context: Context, today: date) -> Sequence[Shift]:
    time_zone = context.user.time_zone
    today_start = get_day_start(today, time_zone)
    is_upcoming = (
        (Shift.status == ShiftStatus.PLANNED)
        & (Shift.planned_end > today_start)
        & (Shift.planned_start < get_day_end(today + ROSTER_HORIZON, time_zone))
    )
    return context.session.scalars(
        select_shifts(context)
        .where(or_(Shift.status == ShiftStatus.ACTIVE, is_upcoming, Shift.closed_at >= today_start))
        .order_by(func.coalesce(Shift.started_at, Shift.planned_start))
    ).all()


def _list_vehicles(context: Context, is_listed: ColumnElement[bool]) -> Sequence[dict[str, Any]]:
    return context.session.scalars(
        select_visible(context, Vehicle)
        .with_only_columns(build_schema_bundle(Vehicle, VehicleSummary))
        .where(is_listed)
        .order_by(Vehicle.rego)
    ).all()


def _list_defects(context: Context, is_vehicle_listed: ColumnElement[bool]) -> Sequence[Defect]:
    return context.session.scalars(
        select_visible(context, Defect)
        .join(Defect.vehicle)
        .where(Defect.status.in_(UNCONFIRMED_DEFECT_STATUSES), is_vehicle_listed)
        .order_by(Defect.reported_at)
    ).all()


def _list_inspections(
    context: Context, today: date, shifts: Sequence[Shift]
) -> list[InspectionSummary]:
    yesterday_start = get_day_start(today - timedelta(days=1), context.user.time_zone)
    active_shifts = [shift for shift in shifts if shift.status is ShiftStatus.ACTIVE]
    shift_ids = [each for shift in active_shifts for each in (shift.id, shift.requested_shift_id)]
    pre_trip_ids = [use.pre_trip_id for shift in active_shifts for use in shift.uses]
    statement = (
        select_inspections(context)
        .where(
            or_(
                Inspection.signed_at >= yesterday_start,
                Inspection.shift_id.in_(shift_ids),
                Inspection.id.in_(pre_trip_ids),
            )
        )
        .order_by(Inspection.signed_at.desc(), Inspection.position)
    )
    return [build_summary(inspection) for inspection in context.session.scalars(statement)]


def _list_alerts(context: Context) -> Sequence[Alert]:
    return context.session.scalars(
        select_visible(context, Alert)
        .where(Alert.status.in_(UNRESOLVED_ALERT_STATUSES))
        .order_by(Alert.is_critical.desc(), Alert.raised_at.desc())
    ).all()
