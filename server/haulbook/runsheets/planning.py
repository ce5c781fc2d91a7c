"""A manager's, an import's or an integration's changes to a run-sheet."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from haulbook.audit.service import record_audit_entry
from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.scoping import select_operator_rows
from haulbook.events.service import queue_change, queue_driver_change
from haulbook.runsheets.locks import lock_shift, lock_stop
from haulbook.runsheets.models import DistanceSource, RunSheet, Stop, StopStatus
from haulbook.runsheets.schemas import (
    MAX_STOPS_PER_RUN_SHEET,
    PlannedDistance,
    StopCreate,
    StopDetails,
    StopInput,
)
from haulbook.runsheets.stops import get_stop_details, list_stops_by_shift
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.sites.service import save_site


def add_stops(context: Context, shift_id: UUID, entries: Sequence[StopCreate]) -> None:
    """Append `entries` to the shift's run-sheet, skipping those that were added before."""
    shift = lock_shift(context, shift_id)
    new_entries = _exclude_repeated_entries(context, shift, entries)
    if not new_entries:
        return
    _check_shift_is_open(shift)
    stop_count = len(_list_stops(context, shift))
    if stop_count + len(new_entries) > MAX_STOPS_PER_RUN_SHEET:
        raise InvalidInputError(
            "too_many_stops",
            f"A run-sheet must have <= {MAX_STOPS_PER_RUN_SHEET} stops, "
            f"got {stop_count + len(new_entries)}",
        )

    _discard_route_distance(_get_or_create_run_sheet(context, shift))
    stops = [
        build_stop(shift, entry, seq=seq)
        for seq, entry in enumerate(new_entries, start=stop_count + 1)
    ]
    _insert_stops(context, stops)
    for stop, entry in zip(stops, new_entries, strict=True):
        _record_stop_change(context, "stop.added", stop)
        if entry.should_save_site:
            save_site(context, entry)
    queue_run_sheet_change(context, shift)


def build_stop(shift: Shift, entry: StopCreate, *, seq: int) -> Stop:
    return Stop(
        **entry.model_dump(exclude={"should_save_site"}),
        operator_id=shift.operator_id,
        run_sheet_id=shift.id,
        seq=seq,
        status=StopStatus.PENDING,
        assigned_driver_ids=[shift.driver_id],
    )


def update_stop(context: Context, stop_id: UUID, entry: StopInput) -> UUID:
    """Replace the stop's details, and return its shift's id."""
    shift, stop = lock_stop(context, stop_id)
    _check_stop_is_not_completed(stop)
    _check_shift_is_open(shift)
    if stop.removed_at:
        raise ConflictError("stop_removed", f"Stop {stop.id} was removed")
    if (entry.address, entry.lat, entry.lng) != (stop.address, stop.lat, stop.lng):
        _discard_route_distance(_get_or_create_run_sheet(context, shift))
    if _revise_stop(stop, StopDetails.model_validate(entry)):
        _record_stop_change(context, "stop.updated", stop)
        queue_run_sheet_change(context, shift)
    if entry.should_save_site:
        save_site(context, entry)
    return shift.id


def remove_stop(context: Context, stop_id: UUID) -> UUID:
    """Take the stop off its run-sheet, and return its shift's id. The row stays for late PODs."""
    shift, stop = lock_stop(context, stop_id)
    _check_stop_is_not_completed(stop)
    if stop.removed_at is None:
        stop.removed_at = context.now
        stop.seq = None
        _number_stops(_list_stops(context, shift))
        _discard_route_distance(_get_or_create_run_sheet(context, shift))
        _record_stop_change(context, "stop.removed", stop)
        queue_run_sheet_change(context, shift)
    return shift.id


def reorder_stops(context: Context, shift_id: UUID, stop_ids: Sequence[UUID]) -> None:
    shift = lock_shift(context, shift_id)
    _check_shift_is_open(shift)
    stops_by_id = {stop.id: stop for stop in _list_stops(context, shift)}
    if sorted(stop_ids) != sorted(stops_by_id):
        raise ConflictError(
            "stop_order_stale", f"stopIds must name each of the {len(stops_by_id)} stops once"
        )
    if list(stop_ids) != list(stops_by_id):
        _number_stops([stops_by_id[stop_id] for stop_id in stop_ids])
        _discard_route_distance(_get_or_create_run_sheet(context, shift))
        record_audit_entry(context, "run_sheet.reordered", shift, details={"stopIds": stop_ids})
        queue_run_sheet_change(context, shift)


def set_planned_distance(context: Context, shift_id: UUID, distance: PlannedDistance) -> None:
    """Also accepted for a closed shift, whose pay line needs the figure."""
    shift = lock_shift(context, shift_id)
    run_sheet = _get_or_create_run_sheet(context, shift)
    run_sheet.planned_km = distance.planned_km
    run_sheet.planned_km_source = None if distance.planned_km is None else distance.source
    details = distance.model_dump(by_alias=True)
    record_audit_entry(context, "run_sheet.distance_set", shift, details=details)
    queue_run_sheet_change(context, shift)


def apply_shift_change(context: Context, shift: Shift, *, previous_start: datetime | None) -> None:
    """Call this after reassigning, moving or cancelling the locked `shift`.

    A move to another day moves the windows of open stops too, keeping their local times.
    """
    time_zone = context.operator.timezone
    day_offset = timedelta()
    if previous_start and shift.planned_start:
        day = get_local_date(shift.planned_start, time_zone)
        day_offset = day - get_local_date(previous_start, time_zone)
    for stop in _list_stops(context, shift):
        for driver_id in stop.assigned_driver_ids:
            queue_driver_change(context, driver_id, "runsheets")
        if shift.driver_id not in stop.assigned_driver_ids:
            stop.assigned_driver_ids = [*stop.assigned_driver_ids, shift.driver_id]
        if day_offset and not stop.status.is_completed:
            details = get_stop_details(stop)
            details.window_start = _add_local_days(stop.window_start, day_offset, time_zone)
            details.window_end = _add_local_days(stop.window_end, day_offset, time_zone)
            _revise_stop(stop, details)
    queue_run_sheet_change(context, shift)


def queue_run_sheet_change(context: Context, shift: Shift) -> None:
    queue_change(context, "runsheets")
    queue_driver_change(context, shift.driver_id, "runsheets")


def _list_stops(context: Context, shift: Shift) -> list[Stop]:
    return list_stops_by_shift(context, [shift.id])[shift.id]


def _exclude_repeated_entries(
    context: Context, shift: Shift, entries: Sequence[StopCreate]
) -> list[StopCreate]:
    new_entries = {entry.id: entry for entry in entries}
    statement = select_operator_rows(context, Stop).where(Stop.id.in_(new_entries))
    for stop in context.session.scalars(statement):
        details = StopDetails.model_validate(new_entries.pop(stop.id))
        if stop.run_sheet_id != shift.id or get_stop_details(stop, revision=0) != details:
            raise ConflictError("id_conflict", f"id {stop.id} was added with other content")
    return list(new_entries.values())


def _insert_stops(context: Context, stops: Sequence[Stop]) -> None:
    try:
        with context.session.begin_nested():
            context.session.add_all(stops)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        if error.orig.diag.constraint_name == "uq_stops_external_reference":
            raise ConflictError(
                "external_reference_taken",
                "externalSource and externalReference already name another stop",
            ) from error
        raise ConflictError("id_conflict", "id already names another stop") from error


def _revise_stop(stop: Stop, details: StopDetails) -> bool:
    """Store `details` as a new revision, and return whether they differ from the current one."""
    current_details = get_stop_details(stop)
    if details == current_details:
        return False
    stop.past_details = [*stop.past_details, current_details.model_dump(mode="json")]
    for column, value in details:
        setattr(stop, column, value)
    return True


def _number_stops(stops: Sequence[Stop]) -> None:
    for seq, stop in enumerate(stops, start=1):
        stop.seq = seq


def _add_local_days(instant: datetime | None, days: timedelta, time_zone: str) -> datetime | None:
    if instant is None:
        return None
    return (instant.astimezone(ZoneInfo(time_zone)) + days).astimezone(UTC)


def _get_or_create_run_sheet(context: Context, shift: Shift) -> RunSheet:
    run_sheet = context.session.get(RunSheet, shift.id, populate_existing=True)
    if run_sheet is None:
        run_sheet = RunSheet(id=shift.id, operator_id=context.operator.id)
        context.session.add(run_sheet)
    return run_sheet


def _discard_route_distance(run_sheet: RunSheet) -> None:
    """A distance computed for other stops is unknown again. A manager's own figure stays."""
    if run_sheet.planned_km_source is DistanceSource.ROUTE:
        run_sheet.planned_km = run_sheet.planned_km_source = None


def _check_shift_is_open(shift: Shift) -> None:
    if shift.status in (ShiftStatus.CLOSED, ShiftStatus.CANCELLED):
        raise ConflictError("shift_ended", f"Shift {shift.id} is {shift.status}")


def _check_stop_is_not_completed(stop: Stop) -> None:
    if stop.status.is_completed:
        raise ConflictError("stop_completed", f"Stop {stop.id} is {stop.status}")


def _record_stop_change(context: Context, action: str, stop: Stop) -> None:
    details = {"shiftId": stop.run_sheet_id, "siteName": stop.site_name}
    record_audit_entry(context, action, stop, details=details)
