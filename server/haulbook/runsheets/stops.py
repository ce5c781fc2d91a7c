"""Reads of stops that planning, deliveries, the schedule and the live map share."""

from collections.abc import Collection, Sequence
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.scoping import select_operator_rows, select_visible
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.runsheets.schemas import RunSheetProgress, StopDetails
from haulbook.shifts.models import Shift


def list_stops_by_shift(context: Context, shift_ids: Collection[UUID]) -> dict[UUID, list[Stop]]:
    """Return the ordered stops of each shift. A shift that the actor may not read has none."""
    stops = context.session.scalars(
        select_visible(context, Shift)
        .with_only_columns(Stop)
        .join(Shift, Shift.id == Stop.run_sheet_id)
        .where(Stop.run_sheet_id.in_(shift_ids), Stop.seq.is_not(None))
        .order_by(Stop.seq)
        .execution_options(populate_existing=True)
    )
    stops_by_shift: dict[UUID, list[Stop]] = {shift_id: [] for shift_id in shift_ids}
    for stop in stops:
        stops_by_shift[stop.run_sheet_id].append(stop)
    return stops_by_shift


def summarize_run_sheets(
    context: Context, shift_ids: Collection[UUID]
) -> dict[UUID, RunSheetProgress]:
    """Return the progress of every shift in `shift_ids`, in one query."""
    stops_by_shift = list_stops_by_shift(context, shift_ids)
    return {shift_id: compute_progress(stops) for shift_id, stops in stops_by_shift.items()}


def compute_progress(stops: Sequence[Stop]) -> RunSheetProgress:
    """The current stop is the one last arrived at, or else the first that is pending."""
    statuses = [stop.status for stop in stops]
    open_stops = [stop for stop in stops if not stop.status.is_completed]
    arrival_times = {stop: stop.arrived_at for stop in open_stops if stop.arrived_at}
    first_open_stop = open_stops[0] if open_stops else None
    return RunSheetProgress.model_validate(
        {
            "stop_count": len(stops),
            "completed_count": len(stops) - len(open_stops),
            "delivered_count": statuses.count(StopStatus.DELIVERED),
            "failed_count": statuses.count(StopStatus.FAILED),
            "current_stop": max(
                arrival_times, key=lambda stop: arrival_times[stop], default=first_open_stop
            ),
        }
    )


def get_stop_details(stop: Stop, revision: int | None = None) -> StopDetails:
    """Return the details at `revision`, or the current ones when it names no past revision."""
    if revision is not None and revision < stop.revision:
        return StopDetails.model_validate(stop.past_details[revision])
    return StopDetails.model_validate(stop)


def find_external_stops(
    context: Context, source: str, references: Collection[str]
) -> dict[str | None, Stop]:
    """Return the stops that came from `source` and are not removed, by their reference."""
    stops = context.session.scalars(
        select_operator_rows(context, Stop).where(
            Stop.external_source == source,
            Stop.external_reference.in_(references),
            Stop.removed_at.is_(None),
        )
    )
    return {stop.external_reference: stop for stop in stops}
