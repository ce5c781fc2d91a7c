"""A driver's start, swap and close. What happened offline is stored, whatever changed meanwhile."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement

from haulbook.alerts.service import resolve_alert
from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, NotFoundError
from haulbook.core.scoping import select_operator_rows, select_visible
from haulbook.inspections.models import Inspection
from haulbook.readiness.count_cache import invalidate_period_counts
from haulbook.shifts import alerts
from haulbook.shifts.models import Shift, ShiftStatus, VehicleUse
from haulbook.shifts.planning import queue_shift_change
from haulbook.shifts.rules import check_combination, get_passed_pre_trip
from haulbook.shifts.schemas import ShiftClose, ShiftStart, VehicleSwap
from haulbook.tracking.service import verify_early_pings
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles, record_odometer, refresh_vehicle_status


def start_shift(context: Context, start: ShiftStart) -> UUID:
    """Return the id of the shift that holds the start, which is not always `start.shift_id`."""
    is_own_active = (Shift.driver_id == context.user.id) & (Shift.status == ShiftStatus.ACTIVE)
    shifts = _lock_shifts(context, (Shift.id == start.shift_id) | is_own_active)
    requested_shift = next((shift for shift in shifts if shift.id == start.shift_id), None)
    active_shifts = [
        shift
        for shift in shifts
        if shift.driver_id == context.user.id and shift.status is ShiftStatus.ACTIVE
    ]
    vehicles = _lock_shift_vehicles(context, active_shifts, start.vehicle_ids)

    # The shift is already active when the driver started it on another phone too.
    shift = next((each for each in active_shifts if _is_named_by(each, start.shift_id)), None)
    if shift is None:
        shift = _activate_shift(context, start, requested_shift)
    _change_combination(context, shift, start, vehicles, changed_at=start.started_at)
    for other_shift in active_shifts:
        if other_shift is not shift:
            _close_earlier_shift(context, shift, other_shift)
    _refresh_derived_state(context, shift, vehicles)
    return shift.id


def swap_vehicles(context: Context, swap: VehicleSwap) -> UUID:
    shift = _lock_started_shift(context, swap.shift_id)
    vehicles = _lock_shift_vehicles(context, [shift], swap.vehicle_ids)
    powered_use = shift.current_uses[0]
    if powered_use.vehicle_id != swap.vehicle_id and swap.end_odometer_km is not None:
        _record_end_odometer(context, powered_use, swap.end_odometer_km, swap.swapped_at)
    _change_combination(context, shift, swap, vehicles, changed_at=swap.swapped_at)
    if shift.closed_at:
        end_shift(shift, closed_at=shift.closed_at)
    _refresh_derived_state(context, shift, vehicles)
    return shift.id


def close_shift(context: Context, close: ShiftClose) -> UUID:
    """Close a shift. The driver's figures replace those of an earlier close by anyone else."""
    shift = _lock_started_shift(context, close.shift_id)
    vehicles = _lock_shift_vehicles(context, [shift], [])
    if shift.closed_at:
        resolve_alert(context, alerts.LEFT_OPEN, shift.id)
    end_shift(shift, closed_at=close.closed_at)
    shift.manager_close_reason = None
    shift.post_trip_skip_reason = close.post_trip_skip_reason
    _record_end_odometer(context, shift.current_uses[0], close.odometer_km, close.closed_at)
    _refresh_derived_state(context, shift, vehicles)
    return shift.id


def close_shift_as_manager(context: Context, shift_id: UUID, *, reason: str) -> None:
    """Free a shift's vehicles. The diary and the end odometer are the driver's to record."""
    shifts = _lock_shifts(context, Shift.id == shift_id)
    if not shifts:
        raise NotFoundError("Shift", shift_id)
    [shift] = shifts
    if shift.status is not ShiftStatus.ACTIVE:
        raise ConflictError("shift_not_active", f"Shift {shift_id} is {shift.status}")
    vehicles = _lock_shift_vehicles(context, [shift], [])
    end_shift(shift, closed_at=context.now)
    shift.manager_close_reason = reason
    record_audit_entry(context, "shift.closed", shift, details={"reason": reason})
    _refresh_derived_state(context, shift, vehicles)


def end_shift(shift: Shift, *, closed_at: datetime) -> None:
    # A phone's clock correction can move closed_at before the last start or swap.
    closed_at = max(closed_at, *(use.started_at for use in shift.current_uses))
    shift.status = ShiftStatus.CLOSED
    shift.closed_at = closed_at
    for use in shift.current_uses:
        use.ended_at = closed_at


def _activate_shift(context: Context, start: ShiftStart, requested_shift: Shift | None) -> Shift:
    if (
        requested_shift
        and requested_shift.driver_id == context.user.id
        and requested_shift.status is ShiftStatus.PLANNED
    ):
        shift = requested_shift
        planned_ids = {allocation.vehicle_id for allocation in shift.allocations}
        if not planned_ids.issuperset(start.vehicle_ids):
            regos = " and ".join(vehicle.rego for vehicle in shift.vehicles)
            alerts.raise_allocation_alert(context, shift, f"The roster has {regos} for this shift.")
    else:
        shift = _create_unrostered_shift(context, start)
        if requested_shift:
            reason = requested_shift.status
            change = reason if requested_shift.driver_id == context.user.id else "reassigned"
            alerts.raise_allocation_alert(context, shift, f"The rostered shift was {change}.")
    shift.status = ShiftStatus.ACTIVE
    shift.requested_shift_id = start.shift_id
    shift.started_at = start.started_at
    return shift


def _create_unrostered_shift(context: Context, start: ShiftStart) -> Shift:
    # Unscoped, because the primary key is shared by all operators.
    is_id_taken = context.session.get(Shift, start.shift_id) is not None
    shift = Shift(
        id=start.id if is_id_taken else start.shift_id,
        operator_id=context.operator.id,
        driver=context.user,
        driver_id=context.user.id,
        status=ShiftStatus.ACTIVE,
        uses=[],
    )
    context.session.add(shift)
    return shift


def _change_combination(
    context: Context,
    shift: Shift,
    change: ShiftStart | VehicleSwap,
    vehicles: dict[UUID, Vehicle],
    *,
    changed_at: datetime,
) -> None:
    combination = [vehicles[vehicle_id] for vehicle_id in change.vehicle_ids]
    check_combination(combination)
    inspections = context.session.scalars(
        select_visible(context, Inspection).where(Inspection.id.in_(change.pre_trip_ids))
    ).all()

    previous_uses = {use.vehicle_id: use for use in shift.current_uses}
    for position, vehicle in enumerate(combination):
        if kept_use := previous_uses.pop(vehicle.id, None):
            kept_use.position = position
            continue
        pre_trip = get_passed_pre_trip(
            vehicle, inspections, used_at=changed_at, time_zone=context.user.time_zone
        )
        use = VehicleUse(
            operator_id=context.operator.id,
            vehicle=vehicle,
            vehicle_id=vehicle.id,
            pre_trip_id=pre_trip.id,
            position=position,
            started_at=changed_at,
        )
        shift.uses.append(use)
        reading_km = pre_trip.odometer_km if change.odometer_km is None else change.odometer_km
        if vehicle.is_powered and reading_km is not None:
            use.start_odometer_km = reading_km
            # The phone repeats the pre-trip's reading, which a manager may since have corrected.
            if reading_km != pre_trip.odometer_km:
                record_odometer(context, vehicle, reading_km=reading_km, captured_at=changed_at)
        alerts.alert_if_vehicle_is_taken(context, shift, use)

    for use in previous_uses.values():
        use.is_swapped_out = True
        use.ended_at = max(changed_at, use.started_at)
    verify_early_pings(context)


def _close_earlier_shift(context: Context, *shifts: Shift) -> None:
    """Keep one active shift per driver. The driver's own close can still replace this one."""
    earlier, later = sorted(shifts, key=lambda shift: shift.current_uses[0].started_at)
    end_shift(earlier, closed_at=later.current_uses[0].started_at)
    alerts.raise_left_open_alert(context, earlier)
    alerts.refresh_shift_alerts(context, earlier)


def _record_end_odometer(
    context: Context, use: VehicleUse, reading_km: int, captured_at: datetime
) -> None:
    use.end_odometer_km = reading_km
    record_odometer(context, use.vehicle, reading_km=reading_km, captured_at=captured_at)


def _refresh_derived_state(context: Context, shift: Shift, vehicles: dict[UUID, Vehicle]) -> None:
    for vehicle in vehicles.values():
        refresh_vehicle_status(context, vehicle)
    alerts.refresh_shift_alerts(context, shift)
    invalidate_period_counts(context, changed_from=shift.started_at)
    queue_shift_change(context, shift)


def _is_named_by(shift: Shift, shift_id: UUID) -> bool:
    return shift_id in (shift.id, shift.requested_shift_id)


def _lock_started_shift(context: Context, shift_id: UUID) -> Shift:
    is_named = (Shift.id == shift_id) | (Shift.requested_shift_id == shift_id)
    shifts = _lock_shifts(context, is_named & (Shift.driver_id == context.user.id))
    if not shifts:
        raise NotFoundError("Shift", shift_id)
    started_shifts = [shift for shift in shifts if shift.started_at]
    if not started_shifts:
        raise ConflictError("shift_not_started", f"Shift {shift_id} is {shifts[0].status}")
    return max(started_shifts, key=lambda shift: shift.current_uses[0].started_at)


def _lock_shifts(context: Context, criterion: ColumnElement[bool]) -> Sequence[Shift]:
    return context.session.scalars(
        select_operator_rows(context, Shift)
        .where(criterion)
        .order_by(Shift.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()


def _lock_shift_vehicles(
    context: Context, shifts: Sequence[Shift], joining_ids: Sequence[UUID]
) -> dict[UUID, Vehicle]:
    current_ids = [use.vehicle_id for shift in shifts for use in shift.current_uses]
    vehicles = lock_vehicles(context, [*current_ids, *joining_ids])
    return {vehicle.id: vehicle for vehicle in vehicles}
