"""Orders in: each poll compares the coming days' orders with what was last imported."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.errors import DomainError
from haulbook.core.models import JsonObject
from haulbook.core.outbound import OutboundError
from haulbook.core.scoping import get_visible, select_operator_rows
from haulbook.fleetbase.client import FleetbaseClient, format_validation_error
from haulbook.fleetbase.hashes import compute_hash
from haulbook.fleetbase.models import StopLink, parse_reference
from haulbook.fleetbase.schemas import Order, Place
from haulbook.fleetbase.stop_mapping import (
    IS_SHIFT_OPEN,
    build_stop_input,
    describe_missing_shift,
    find_shift,
)
from haulbook.integration_api.operations import find_stop, save_stop
from haulbook.integration_api.schemas import ExternalStop
from haulbook.integrations.models import Integration
from haulbook.runsheets.models import SHIFT_START, Stop, StopStatus
from haulbook.runsheets.planning import remove_stop
from haulbook.shifts.models import Shift, ShiftStatus

IMPORT_HORIZON = timedelta(days=7)
MAX_UNLISTED_ORDERS_PER_POLL = 15


def import_orders(client: FleetbaseClient) -> None:
    """Import every order that can be, and then raise `OutboundError` if any could not."""
    with client.open_context() as context:
        time_zone = context.operator.timezone
        today = get_local_date(context.now, time_zone)
        # Yesterday's orders can still change on a night shift.
        start = get_day_start(today - timedelta(days=1), time_zone)
        end = get_day_end(today + IMPORT_HORIZON, time_zone)
        unlisted_ids = _list_open_order_ids(context, client.endpoint.integration_id, start, end)

    errors = []
    scheduled_range = f"{start.isoformat()},{end.isoformat()}"
    for page in client.fetch_pages("/orders", list[JsonObject], scheduled_at=scheduled_range):
        for order_json in page:
            unlisted_ids.discard(str(order_json.get("id")))
            errors.append(_import_order(client, order_json))

    # These were deleted, or rescheduled out of the range.
    for order_id in sorted(unlisted_ids)[:MAX_UNLISTED_ORDERS_PER_POLL]:
        if unlisted_json := client.send_record_request("GET", f"/orders/{order_id}", JsonObject):
            errors.append(_import_order(client, unlisted_json))
        else:
            with client.open_context() as context:
                integration = get_visible(context, Integration, client.endpoint.integration_id)
                links = list_stop_links(context, integration.id, order_id)
                _remove_stops(context, integration, links.values())

    if details := list(filter(None, errors)):
        detail = f"Orders not imported: {len(details)}. {' '.join(details)}"
        raise OutboundError("order_not_imported", detail)


def list_stop_links(context: Context, integration_id: UUID, order_id: str) -> dict[str, StopLink]:
    """Return the order's links by place id."""
    statement = select_operator_rows(context, StopLink).where(
        StopLink.integration_id == integration_id, StopLink.order_id == order_id
    )
    return {link.place_id: link for link in context.session.scalars(statement)}


def _list_open_order_ids(
    context: Context, integration_id: UUID, start: datetime, end: datetime
) -> set[str]:
    references = context.session.scalars(
        select_operator_rows(context, Stop)
        .with_only_columns(Stop.external_reference)
        .join(Shift, Shift.id == Stop.run_sheet_id)
        .where(Shift.operator_id == context.operator.id)
        .where(IS_SHIFT_OPEN, SHIFT_START.between(start, end))
        .where(Stop.external_source == get_visible(context, Integration, integration_id).source)
        .where(Stop.removed_at.is_(None), Stop.status.in_([StopStatus.PENDING, StopStatus.ARRIVED]))
    )
    return {parse_reference(reference)[0] for reference in references if reference}


def _import_order(client: FleetbaseClient, order_json: JsonObject) -> str | None:
    """Import one order in its own transaction, and return why it could not be, if so."""
    order_name = repr(order_json.get("id"))
    try:
        order = Order.model_validate(order_json)
        order_name = repr(order.consignment_no or order.id)
        with client.open_context() as context:
            integration = get_visible(context, Integration, client.endpoint.integration_id)
            reason = _save_order(context, integration, order)
    except ValidationError as error:
        reason = format_validation_error(error)
    except DomainError as error:
        reason = error.detail
    return f"{order_name}: {reason}." if reason else None


def _save_order(context: Context, integration: Integration, order: Order) -> str | None:
    """Return the reason if the order still needs a shift."""
    if order.status == "completed":
        return None
    places = [] if order.is_cancelled else order.places
    links = list_stop_links(context, integration.id, order.id)
    unused_place_ids = links.keys() - {place.id for place in places}
    _remove_stops(context, integration, [links[place_id] for place_id in unused_place_ids])

    needs_shift = False
    for place in places:
        link = links.get(place.id) or StopLink(
            operator_id=context.operator.id,
            integration_id=integration.id,
            order_id=order.id,
            place_id=place.id,
            attempt_number=1,
        )
        if not _save_place(context, integration, order, place, link):
            needs_shift = True

    time_zone = context.operator.timezone
    today_start = get_day_start(get_local_date(context.now, time_zone), time_zone)
    is_past = order.scheduled_at is not None and order.scheduled_at < today_start
    return describe_missing_shift(order, time_zone) if needs_shift and not is_past else None


def _save_place(
    context: Context, integration: Integration, order: Order, place: Place, link: StopLink
) -> bool:
    """Create, update or move the stop of `place`. Return False if no shift matches."""
    stop_input = build_stop_input(order, place)
    details_hash = compute_hash(stop_input)
    assignment_hash = compute_hash([order.scheduled_at, order.plate, order.driver_email])
    is_reassigned = assignment_hash != link.assignment_hash
    stop = find_stop(context, integration, link.reference)
    if stop and stop.status is StopStatus.FAILED and is_reassigned:
        link.attempt_number += 1
        stop = None
    if link.is_delivered or (stop and stop.status.is_completed):
        return True

    shift = get_visible(context, Shift, stop.run_sheet_id) if stop else None
    is_shift_cancelled = shift is not None and shift.status is ShiftStatus.CANCELLED
    # An unchanged order never undoes a manager's edit or removal.
    if details_hash == link.details_hash and not is_reassigned and not is_shift_cancelled:
        return True
    if shift is None or is_reassigned or is_shift_cancelled:
        shift = find_shift(context, order)
    if shift is None:
        _remove_stops(context, integration, [link])
        return False

    entry = ExternalStop(**dict(stop_input), reference=link.reference, shift_id=shift.id)
    save_stop(context, integration, entry)
    link.assignment_hash, link.details_hash = assignment_hash, details_hash
    context.session.add(link)
    return True


def _remove_stops(context: Context, integration: Integration, links: Collection[StopLink]) -> None:
    for link in links:
        link.assignment_hash = link.details_hash = None
        stop = find_stop(context, integration, link.reference)
        if stop and not stop.status.is_completed:
            remove_stop(context, stop.id)
