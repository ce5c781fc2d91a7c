"""Which stops a Fleetbase order describes, and on which shift."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

from haulbook.core.clock import get_day_end, get_day_start, get_local_date
from haulbook.core.context import Context
from haulbook.core.schemas import MAX_NOTE_LENGTH
from haulbook.fleetbase.schemas import Entity, Order, Place
from haulbook.runsheets.models import SHIFT_START
from haulbook.runsheets.schemas import StopInput
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.vehicles.schemas import normalize_rego

KG_BY_WEIGHT_UNIT = {"g": 0.001, "oz": 0.028349523125, "lb": 0.45359237, "kg": 1.0}
IS_SHIFT_OPEN = Shift.status.in_([ShiftStatus.PLANNED, ShiftStatus.ACTIVE])
# Fleetbase stores a place that it could not geocode at 0, 0.
UNKNOWN_COORDINATES = (0, 0)
EPOCH_YEAR = 1970


def build_stop_input(order: Order, place: Place) -> StopInput:
    """Raise `ValidationError` if the place cannot be a stop."""
    is_last_place = place.id == order.places[-1].id
    entities = [
        entity
        for entity in order.payload.entities
        if entity.destination == place.id or (is_last_place and entity.destination is None)
    ]
    has_own_window = place.time_window_start or place.time_window_end
    window_source = order if is_last_place and not has_own_window else place
    coordinates = place.location.coordinates if place.location else UNKNOWN_COORDINATES
    lng, lat = (None, None) if coordinates == UNKNOWN_COORDINATES else coordinates
    return StopInput.model_validate(
        {
            "site_name": place.name or place.address,
            "address": place.address or place.name,
            "lat": lat,
            "lng": lng,
            "contact_phone": place.phone,
            "instructions": "\n".join(filter(None, [place.notes, order.notes]))[:MAX_NOTE_LENGTH],
            "consignment_no": order.consignment_no,
            "items": _format_items(entities)[:MAX_NOTE_LENGTH],
            "weight_kg": _compute_weight_kg(entities),
            "window_start": _discard_undated_time(window_source.time_window_start),
            "window_end": _discard_undated_time(window_source.time_window_end),
        }
    )


def find_shift(context: Context, order: Order) -> Shift | None:
    """Return the open shift of the order's vehicle, or else its driver, nearest to its time."""
    scheduled_at = order.scheduled_at
    if scheduled_at is None:
        return None
    time_zone = context.operator.timezone
    day = get_local_date(scheduled_at, time_zone)
    day_start = get_day_start(day, time_zone)
    shifts = context.session.scalars(
        select_shifts(context)
        .where(IS_SHIFT_OPEN, day_start - timedelta(days=1) <= SHIFT_START)
        .where(get_day_end(day, time_zone) > SHIFT_START)
        # A night shift from the day before counts while it runs.
        .where((day_start <= SHIFT_START) | (Shift.planned_end >= scheduled_at))
        .order_by(SHIFT_START, Shift.id)
    ).all()
    rego = normalize_rego(order.plate or "")
    email = (order.driver_email or "").lower()
    vehicle_shifts = [shift for shift in shifts if any(v.rego == rego for v in shift.vehicles)]
    driver_shifts = [shift for shift in shifts if shift.driver.email == email]
    return min(
        vehicle_shifts or driver_shifts,
        key=lambda shift: _compute_time_gap(shift, scheduled_at),
        default=None,
    )


def describe_missing_shift(order: Order, time_zone: str) -> str:
    if order.scheduled_at is None:
        return "it has no scheduled time"
    if not order.plate and not order.driver_email:
        return "it has no vehicle with a plate and no driver with an email address"
    criteria = [order.plate and f"vehicle {order.plate}", order.driver_email and "its driver"]
    day = get_local_date(order.scheduled_at, time_zone)
    return f"no open shift on {day} has {' or '.join(filter(None, criteria))}"


def _compute_time_gap(shift: Shift, instant: datetime) -> timedelta:
    start = shift.planned_start or shift.started_at or instant
    end = shift.planned_end or instant
    return max(start - instant, instant - end, timedelta())


def _format_items(entities: Sequence[Entity]) -> str:
    counts = Counter(entity.name or "Item" for entity in entities)
    return ", ".join(name if count == 1 else f"{count} x {name}" for name, count in counts.items())


def _compute_weight_kg(entities: Sequence[Entity]) -> float | None:
    """Return None unless every weight is known, since a partial total understates the load."""
    total_kg = 0.0
    for entity in entities:
        if entity.weight is None or entity.weight_unit not in KG_BY_WEIGHT_UNIT:
            return None
        total_kg += entity.weight * KG_BY_WEIGHT_UNIT[entity.weight_unit]
    return round(total_kg, 3) if entities else None


def _discard_undated_time(instant: datetime | None) -> datetime | None:
    """Fleetbase dates a bare time of day 1 January 1970, which leaves its zone unknown."""
    return instant if instant and instant.year > EPOCH_YEAR else None
