from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.filters import match_ids
from haulbook.core.scoping import select_visible
from haulbook.deliveries.models import LoadSheet, Pod
from haulbook.runsheets import schemas
from haulbook.runsheets.models import SHIFT_START, RunSheet, Stop, StopStatus
from haulbook.runsheets.stops import list_stops_by_shift, summarize_run_sheets
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import load_shift, select_shifts
from haulbook.uploads.service import get_photos_by_id
from haulbook.users.local_days import get_driver_day
from haulbook.users.models import Role

OFFLINE_HORIZON = timedelta(days=7)
# No driver's base time zone is further than this from the operator's.
MAX_TIME_ZONE_DIFFERENCE = timedelta(hours=26)

HAS_STOPS = exists().where(Stop.run_sheet_id == Shift.id, Stop.seq.is_not(None))
HAS_WORKED_STOPS = HAS_STOPS.where(Stop.status != StopStatus.PENDING)
# A cancelled shift stays listed once a driver has worked on it, so that its PODs can be found.
IS_LISTED = (Shift.status != ShiftStatus.CANCELLED) | HAS_WORKED_STOPS


def get_run_sheet(context: Context, shift_id: UUID) -> schemas.RunSheet:
    """Every shift has a run-sheet to read, which is empty until a stop is added."""
    [run_sheet] = _build_run_sheets(context, [load_shift(context, shift_id)])
    return run_sheet


def list_run_sheets(context: Context, day: date | None) -> list[schemas.RunSheet]:
    """List run-sheets that have stops. Without `day`, a driver gets all that a phone keeps."""
    today = get_local_date(context.now, context.user.time_zone)
    if day is None and context.user.role is Role.DRIVER:
        return _build_run_sheets(context, _list_offline_shifts(context, today))
    shifts = _list_shifts(context, build_day_criterion(context, day or today))
    return _build_run_sheets(context, shifts)


def build_day_criterion(context: Context, day: date) -> ColumnElement[bool]:
    """Match the shifts that start on `day` in their driver's base time zone."""
    time_zone = context.operator.timezone
    is_near_day = SHIFT_START.between(
        get_day_start(day, time_zone) - MAX_TIME_ZONE_DIFFERENCE,
        get_day_end(day, time_zone) + MAX_TIME_ZONE_DIFFERENCE,
    )
    starts_on_day = Shift.driver.has(get_driver_day(context, SHIFT_START) == day)
    return is_near_day & starts_on_day


def _list_offline_shifts(context: Context, today: date) -> Sequence[Shift]:
    time_zone = context.user.time_zone
    today_start = get_day_start(today, time_zone)
    is_upcoming = (
        (Shift.status == ShiftStatus.PLANNED)
        & (Shift.planned_end > today_start)
        & (Shift.planned_start < get_day_end(today + OFFLINE_HORIZON, time_zone))
    )
    is_active = Shift.status == ShiftStatus.ACTIVE
    return _list_shifts(context, is_active | is_upcoming | (Shift.closed_at >= today_start))


def _list_shifts(context: Context, criterion: ColumnElement[bool]) -> Sequence[Shift]:
    return context.session.scalars(
        select_shifts(context)
        .where(criterion, HAS_STOPS, IS_LISTED)
        .order_by(SHIFT_START, Shift.id)
    ).all()


def _get_date(shift: Shift) -> date:
    start = shift.planned_start or shift.started_at
    if start is None:
        raise RuntimeError(f"Shift {shift.id} has neither planned_start nor started_at")
    return get_local_date(start, shift.driver.time_zone)


def _build_run_sheets(context: Context, shifts: Sequence[Shift]) -> list[schemas.RunSheet]:
    shift_ids = [shift.id for shift in shifts]
    stops_by_shift = list_stops_by_shift(context, shift_ids)
    progress_by_shift = summarize_run_sheets(context, shift_ids)
    load_sheets = _get_latest_load_sheets(context, shift_ids)
    pods = _list_pods_by_stop(context, shift_ids)
    statement = select_visible(context, RunSheet).where(match_ids(RunSheet.id, shift_ids))
    rows = {row.id: row for row in context.session.scalars(statement)}

    run_sheets = []
    for shift in shifts:
        row, stops = rows.get(shift.id), stops_by_shift[shift.id]
        values = {
            "id": shift.id,
            "shift_id": shift.id,
            "date": _get_date(shift),
            "shift_status": shift.status,
            "planned_start": shift.planned_start,
            "planned_end": shift.planned_end,
            "driver": shift.driver,
            "vehicles": shift.vehicles,
            "planned_km": row.planned_km if row else None,
            "planned_km_source": row.planned_km_source if row else None,
            "progress": progress_by_shift[shift.id],
            "stops": [
                schemas.Stop(
                    **dict(schemas.StopSummary.model_validate(stop)),
                    load_sheet=load_sheets.get(stop.id),
                    pods=pods[stop.id],
                )
                for stop in stops
            ],
        }
        run_sheets.append(schemas.RunSheet.model_validate(values))
    return run_sheets


def _get_latest_load_sheets(
    context: Context, shift_ids: Collection[UUID]
) -> dict[UUID, schemas.LoadSheet]:
    captures = context.session.scalars(
        select_visible(context, LoadSheet)
        .join(Stop, Stop.id == LoadSheet.stop_id)
        .where(match_ids(Stop.run_sheet_id, shift_ids))
        .order_by(LoadSheet.captured_at, LoadSheet.received_at)
    )
    latest_by_stop = {capture.stop_id: capture for capture in captures}
    photos = get_photos_by_id(
        context, [photo_id for each in latest_by_stop.values() for photo_id in each.photo_ids]
    )
    return {
        stop_id: schemas.LoadSheet.model_validate(
            {
                **dict(schemas.Load.model_validate(capture)),
                "id": capture.id,
                "captured_at": capture.captured_at,
                "photos": [photos[photo_id] for photo_id in capture.photo_ids],
            }
        )
        for stop_id, capture in latest_by_stop.items()
    }


def _list_pods_by_stop(
    context: Context, shift_ids: Collection[UUID]
) -> defaultdict[UUID, list[schemas.PodSummary]]:
    pods = context.session.scalars(
        select_visible(context, Pod)
        .join(Stop, Stop.id == Pod.stop_id)
        .where(match_ids(Stop.run_sheet_id, shift_ids))
        .order_by(Pod.captured_at)
    )
    pods_by_stop = defaultdict(list)
    for pod in pods:
        pods_by_stop[pod.stop_id].append(schemas.PodSummary.model_validate(pod))
    return pods_by_stop
