"""A driver's records at a stop. What happened offline is stored, whatever changed meanwhile."""

from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.hashing import compute_content_hash
from haulbook.core.models import RECORD_RETENTION
from haulbook.core.scoping import select_visible
from haulbook.deliveries.models import LoadSheet, Pod, PodFlag
from haulbook.deliveries.outcomes import StopOutcome, record_stop_outcome
from haulbook.deliveries.schemas import LoadSheetCreate, PodCreate, StopArrival, StopFailure
from haulbook.runsheets.locks import lock_stop
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.runsheets.planning import queue_run_sheet_change
from haulbook.runsheets.schemas import Load, StopDetails
from haulbook.runsheets.stops import get_stop_details
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.uploads.service import declare_photos


def record_arrival(context: Context, arrival: StopArrival) -> UUID:
    shift, stop = _lock_assigned_stop(context, arrival.stop_id)
    record_stop_outcome(context, shift, stop, StopOutcome(StopStatus.ARRIVED, arrival.arrived_at))
    return stop.id


def record_failure(context: Context, failure: StopFailure) -> UUID:
    shift, stop = _lock_assigned_stop(context, failure.stop_id)
    outcome = StopOutcome(StopStatus.FAILED, failure.failed_at, failure_reason=failure.reason)
    record_stop_outcome(context, shift, stop, outcome)
    return stop.id


def record_load_sheet(context: Context, capture: LoadSheetCreate) -> UUID:
    """Store the capture, and return its stop's id."""
    shift, stop = _lock_assigned_stop(context, capture.stop_id)
    context.session.add(
        LoadSheet(
            **capture.model_dump(exclude={"photos"}),
            operator_id=context.operator.id,
            driver_id=context.user.id,
            photo_ids=declare_photos(context, capture.photos),
            received_at=context.now,
        )
    )
    queue_run_sheet_change(context, shift)
    return stop.id


def record_pod(context: Context, proof: PodCreate) -> UUID:
    shift, stop = _lock_assigned_stop(context, proof.stop_id)
    declare_photos(context, proof.photos)
    details = get_stop_details(stop, proof.stop_revision)
    content = {
        **proof.model_dump(exclude={"stop_revision", "photos"}),
        "photos": [photo.model_dump(mode="json") for photo in proof.photos],
        "driver_id": context.user.id,
        "driver_name": context.user.name,
        # A reassigned shift's vehicle says nothing about what this driver drove.
        "rego": shift.vehicles[0].rego if shift.driver_id == context.user.id else None,
        "stop_details": details.model_dump(mode="json"),
        "load": _get_delivered_load(context, proof, details).model_dump(),
    }
    context.session.add(
        Pod(
            **content,
            operator_id=context.operator.id,
            flags=_compute_flags(context, shift, stop, details),
            content_hash=compute_content_hash(content),
            received_at=context.now,
            retain_until=context.now + RECORD_RETENTION,
        )
    )
    outcome = StopOutcome(StopStatus.DELIVERED, proof.captured_at, pod_id=proof.id)
    record_stop_outcome(context, shift, stop, outcome)
    return proof.id


def _lock_assigned_stop(context: Context, stop_id: UUID) -> tuple[Shift, Stop]:
    shift, stop = lock_stop(context, stop_id)
    is_current_driver = shift.driver_id == context.user.id and stop.seq is not None
    if not is_current_driver and context.user.id not in stop.assigned_driver_ids:
        raise NotFoundError("Stop", stop_id)
    return shift, stop


def _get_delivered_load(context: Context, proof: PodCreate, details: StopDetails) -> Load:
    load_sheet = context.session.scalar(
        select_visible(context, LoadSheet)
        .where(LoadSheet.stop_id == proof.stop_id)
        .order_by(LoadSheet.captured_at.desc(), LoadSheet.received_at.desc())
        .limit(1)
    )
    return Load.model_validate(load_sheet or details.model_dump())


def _compute_flags(
    context: Context, shift: Shift, stop: Stop, signed_details: StopDetails
) -> list[PodFlag]:
    is_raised_by_flag = {
        PodFlag.STOP_CHANGED: signed_details != get_stop_details(stop),
        PodFlag.STOP_REMOVED: stop.removed_at is not None,
        PodFlag.SHIFT_REASSIGNED: shift.driver_id != context.user.id,
        PodFlag.SHIFT_CANCELLED: shift.status is ShiftStatus.CANCELLED,
    }
    return [flag for flag, is_raised in is_raised_by_flag.items() if is_raised]
