from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.inspections.models import Inspection
from haulbook.inspections.queries import IS_FLAGGED, build_summary, select_inspections
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import IS_POST_TRIP_SKIPPED, select_shifts
from haulbook.today.alerts import count_unlisted_alerts, list_urgent_alerts
from haulbook.today.out_of_service import list_out_of_service_vehicles
from haulbook.today.pre_trips import get_pre_trip_progress
from haulbook.today.schemas import SkippedPostTrip, Today
from haulbook.vehicles.models import Vehicle

LATEST_INSPECTION_COUNT = 10
MAX_FLAGGED_INSPECTIONS = 50


def get_today(context: Context) -> Today:
    time_zone = context.operator.timezone
    today = get_local_date(context.now, time_zone)
    yesterday_start = get_day_start(today - timedelta(days=1), time_zone)
    pre_trips = get_pre_trip_progress(
        context, day_start=get_day_start(today, time_zone), day_end=get_day_end(today, time_zone)
    )
    out_of_service_vehicles = list_out_of_service_vehicles(context)
    urgent_alerts = list_urgent_alerts(context)
    return Today(
        date=today,
        pre_trips_signed=pre_trips.signed_count,
        pre_trips_expected=pre_trips.expected_count,
        on_road_count=pre_trips.active_shift_count,
        out_of_service_count=len(out_of_service_vehicles),
        vehicle_count=_count_vehicles(context),
        missing_pre_trips=pre_trips.missing,
        skipped_post_trips=_list_skipped_post_trips(context, since=yesterday_start),
        out_of_service_vehicles=out_of_service_vehicles,
        flagged_inspections=_list_newest_inspections(
            context,
            IS_FLAGGED,
            Inspection.signed_at >= yesterday_start,
            limit=MAX_FLAGGED_INSPECTIONS,
        ),
        urgent_alerts=urgent_alerts,
        other_alert_count=count_unlisted_alerts(context) - len(urgent_alerts),
        latest_inspections=_list_newest_inspections(context, limit=LATEST_INSPECTION_COUNT),
    )


def _count_vehicles(context: Context) -> int:
    return context.session.execute(
        select_visible(context, Vehicle)
        .where(Vehicle.archived_at.is_(None))
        .with_only_columns(func.count())
    ).scalar_one()


def _list_skipped_post_trips(context: Context, *, since: datetime) -> list[SkippedPostTrip]:
    shifts = context.session.scalars(
        select_shifts(context)
        .where(Shift.closed_at >= since, IS_POST_TRIP_SKIPPED)
        .order_by(Shift.closed_at.desc())
    )
    return [
        SkippedPostTrip.model_validate(
            {
                "shift_id": shift.id,
                "driver": shift.driver,
                "vehicle": shift.vehicles[0],
                "closed_at": shift.closed_at,
                "reason": shift.post_trip_skip_reason,
            }
        )
        for shift in shifts
    ]


def _list_newest_inspections(
    context: Context, *criteria: ColumnElement[bool], limit: int
) -> list[InspectionSummary]:
    inspections = context.session.scalars(
        select_inspections(context)
        .where(*criteria)
        .order_by(Inspection.signed_at.desc(), Inspection.position)
        .limit(limit)
    )
    return [build_summary(inspection) for inspection in inspections]
