"""Reads of stops that planning, deliveries, the schedule and the live map share."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.dialects.postgresql import distinct_on

from haulbook.core.context import Context
from haulbook.core.filters import match_ids
from haulbook.core.scoping import select_operator_rows, select_visible
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.runsheets.schemas import RunSheetProgress, StopDetails, StopSummary
from haulbook.shifts.models import Shift

EMPTY_PROGRESS = RunSheetProgress(
    stop_count=0, completed_count=0, delivered_count=0, failed_count=0, current_stop=None
)


def list_stops_by_shift(context: Context, shift_ids: Collection[UUID]) -> dict[UUID, list[Stop]]:
    """Return the ordered stops of each shift. A shift that the actor may not read has none."""
    stops = context.session.scalars(_select_listed_stops(context, shift_ids).order_by(Stop.seq))
    stops_by_shift: dict[UUID, list[Stop]] = {shift_id: [] for shift_id in shift_ids}
    for stop in stops:
        stops_by_shift[stop.run_sheet_id].append(stop)
    return stops_by_shift


def summarize_run_sheets(
    context: Context, shift_ids: Collection[UUID]
) -> dict[UUID, RunSheetProgress]:
    """Return the progress of every shift in `shift_ids`, in one query.

    The current stop is the one last arrived at, or else the first that is pending.
    """

    def count_stops(*statuses: StopStatus) -> ColumnElement[int]:
        return func.count().filter(Stop.status.in_(statuses)).over(partition_by=Stop.run_sheet_id)

    rows = context.session.execute(
        _select_listed_stops(context, shift_ids)
        .add_columns(
            count_stops(*StopStatus),
            count_stops(StopStatus.DELIVERED),
            count_stops(StopStatus.FAILED),
        )
        .ext(distinct_on(Stop.run_sheet_id))
        .order_by(
            Stop.run_sheet_id,
            Stop.status.in_([status for status in StopStatus if status.is_completed]),
            Stop.arrived_at.desc().nulls_last(),
            Stop.seq,
        )
    )
    progress_by_shift = dict.fromkeys(shift_ids, EMPTY_PROGRESS)
    for stop, stop_count, delivered_count, failed_count in rows:
        progress_by_shift[stop.run_sheet_id] = RunSheetProgress(
            stop_count=stop_count,
            completed_count=delivered_count + failed_count,
            delivered_count=delivered_count,
            failed_count=failed_count,
            current_stop=None if stop.status.is_completed else StopSummary.model_validate(stop),
        )
    return progress_by_shift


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


def _select_listed_stops(context: Context, shift_ids: Collection[UUID]) -> Select[Stop]:
    return (
        select_visible(context, Shift)
        .with_only_columns(Stop)
        .join_from(Stop, Shift, Shift.id == Stop.run_sheet_id)
        .where(match_ids(Stop.run_sheet_id, shift_ids), Stop.seq.is_not(None))
        .execution_options(populate_existing=True)
    )
