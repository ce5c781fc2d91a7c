"""Stops in, delivery results out."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import undefer_group

from haulbook.core.clock import get_day_end, get_day_start
from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.scoping import get_visible, select_visible
from haulbook.core.signatures import Signature, render_signature_svg
from haulbook.deliveries.models import Pod
from haulbook.integration_api import schemas
from haulbook.integrations.models import Integration
from haulbook.runsheets.locks import lock_shift
from haulbook.runsheets.models import Stop
from haulbook.runsheets.planning import add_stops, remove_stop, update_stop
from haulbook.runsheets.schemas import StopCreate, StopDetails, StopState
from haulbook.runsheets.stops import find_external_stops, get_stop_details
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.uploads.schemas import PhotoSize
from haulbook.uploads.service import read_photo


def list_shifts(context: Context, day: date) -> list[schemas.ExternalShift]:
    """Return the planned and active shifts that begin on `day`."""
    time_zone = context.operator.timezone
    start = func.coalesce(Shift.planned_start, Shift.started_at)
    shifts = context.session.scalars(
        select_shifts(context)
        .where(Shift.status.in_([ShiftStatus.PLANNED, ShiftStatus.ACTIVE]))
        .where(start >= get_day_start(day, time_zone), start < get_day_end(day, time_zone))
        .order_by(start, Shift.id)
    )
    return [
        schemas.ExternalShift(
            id=shift.id,
            status=shift.status,
            planned_start=shift.planned_start,
            planned_end=shift.planned_end,
            driver_name=shift.driver.name,
            regos=[vehicle.rego for vehicle in shift.vehicles],
        )
        for shift in shifts
    ]


def save_stop(context: Context, integration: Integration, entry: schemas.ExternalStop) -> UUID:
    """Create, update or move the stop that `entry.reference` names, and return its id."""
    # Serialises a repeated request with the original, whichever shift each one names.
    lock_key = func.hashtextextended(integration.source, 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    stop = find_stop(context, integration, entry.reference)
    if stop and stop.run_sheet_id == entry.shift_id:
        if get_stop_details(stop) != StopDetails.model_validate(entry):
            update_stop(context, stop.id, entry)
        return stop.id
    if stop:
        for shift_id in sorted([stop.run_sheet_id, entry.shift_id]):
            lock_shift(context, shift_id)
        remove_stop(context, stop.id)

    new_stop = StopCreate(
        **entry.model_dump(exclude={"reference", "shift_id"}),
        id=uuid4(),
        external_source=integration.source,
        external_reference=entry.reference,
    )
    add_stops(context, entry.shift_id, [new_stop])
    return new_stop.id


def cancel_stop(context: Context, integration: Integration, reference: str) -> None:
    if stop := find_stop(context, integration, reference):
        remove_stop(context, stop.id)


def find_stop(context: Context, integration: Integration, reference: str) -> Stop | None:
    return find_external_stops(context, integration.source, [reference]).get(reference)


def get_stop_id(context: Context, integration: Integration, reference: str) -> UUID:
    stop = find_stop(context, integration, reference)
    if stop is None:
        raise NotFoundError("Stop with reference", reference)
    return stop.id


def get_delivery_result(
    context: Context, integration_id: UUID, stop_id: UUID
) -> schemas.DeliveryResult:
    stop = get_visible(context, Stop, stop_id)
    is_own_stop = stop.external_source == get_visible(context, Integration, integration_id).source
    pod = find_first_pod(context, stop_id)
    return schemas.DeliveryResult(
        **dict(StopState.model_validate(stop)),
        reference=stop.external_reference if is_own_stop else None,
        shift_id=stop.run_sheet_id,
        site_name=stop.site_name,
        consignment_no=stop.consignment_no,
        proof=_build_proof(pod) if pod else None,
    )


def find_first_pod(context: Context, stop_id: UUID) -> Pod | None:
    return context.session.scalar(
        select_visible(context, Pod)
        .where(Pod.stop_id == stop_id)
        .options(undefer_group("content"))
        .order_by(Pod.captured_at, Pod.id)
        .limit(1)
    )


def read_delivery_photo(context: Context, *, stop_id: UUID, photo_id: UUID) -> tuple[bytes, str]:
    """Return a photo of the stop's proof. An operations key may read no other photo."""
    pod = find_first_pod(context, stop_id)
    if pod is None or photo_id not in pod.photo_ids:
        raise NotFoundError("Photo", photo_id)
    return read_photo(context, photo_id, PhotoSize.FULL)


def _build_proof(pod: Pod) -> schemas.DeliveryProof:
    signature = Signature.model_validate(pod.signature) if pod.signature else None
    return schemas.DeliveryProof(
        receiver_name=pod.receiver_name,
        unavailable_reason=pod.unavailable_reason,
        captured_at=pod.captured_at,
        lat=pod.lat,
        lng=pod.lng,
        signature_svg=render_signature_svg(signature) if signature else None,
        photo_ids=pod.photo_ids,
    )
