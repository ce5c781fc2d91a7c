"""Works each past shift as a phone would: pre-trip, start, post-trip and close."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from dev.server.seed.demo import TIME_ZONE, Demo, DemoDriver, DemoShift
from dev.server.seed.drivers import Scenario
from dev.server.seed.faults import FAULTS, Fault
from dev.server.seed.walk_arounds import sign_walk_around
from dev.server.seed.workshop import sign_off_fault
from haulbook.core.clock import get_day_start, get_local_date
from haulbook.core.context import open_user_context
from haulbook.inspections.models import InspectionKind
from haulbook.shifts.schemas import ShiftClose, ShiftStart
from haulbook.shifts.service import close_shift, start_shift
from haulbook.sync.service import record_sync_time

VERY_QUICK_DURATION = timedelta(seconds=38)
POST_TRIP_SKIP_REASON = "Yard lights were out"
# These drivers finished one of last week's shifts late, which flags their pay.
OVERRUN_DRIVER_NAMES = ("Tom Walker", "Ben Tuala")
OVERRUN = timedelta(hours=1)


def work_shifts(demo: Demo, driver: DemoDriver) -> None:
    random = Random(driver.profile.name)
    scenario = driver.profile.scenario
    regos = {vehicle.rego for vehicle in driver.vehicles}
    odometer_km = driver.profile.odometer_km
    shifts = [shift for shift in driver.shifts if shift.day_offset <= 0]
    overrun_shift = _find_overrun_shift(driver, demo.now)

    for index, shift in enumerate(shifts):
        shifts_ago = len(shifts) - 1 - index
        faults = [each for each in FAULTS if each.rego in regos and each.shifts_ago == shifts_ago]
        duration = timedelta(seconds=random.randint(330, 660) + 240 * (len(regos) - 1))
        if shifts_ago == 0 and scenario is Scenario.VERY_QUICK_PRE_TRIP:
            duration = VERY_QUICK_DURATION
        signed_at = shift.planned_start + timedelta(seconds=random.randint(0, 240)) + duration
        if signed_at > demo.now or (shifts_ago == 0 and scenario is Scenario.PRE_TRIP_NOT_DONE):
            return
        shift.start_odometer_km = odometer_km
        _start_shift(demo, driver, shift, faults, signed_at, duration)

        closed_at = shift.planned_end + timedelta(minutes=random.randint(-5, 8))
        if shift is overrun_shift:
            closed_at += OVERRUN
        if shift.started_at is None or closed_at > demo.now:
            return
        odometer_km += shift.distance_km
        is_skipped = shifts_ago == 1 and scenario is Scenario.SKIPPED_LAST_POST_TRIP
        close = ShiftClose(
            id=uuid4(),
            shift_id=shift.id,
            closed_at=closed_at,
            odometer_km=odometer_km,
            post_trip_skip_reason=POST_TRIP_SKIP_REASON if is_skipped else None,
        )
        _close_shift(demo, driver, close, faults, duration * 0.6)
        shift.closed_at = closed_at
        for fault in faults:
            sign_off_fault(demo, fault, now=closed_at + timedelta(hours=2))


def _find_overrun_shift(driver: DemoDriver, now: datetime) -> DemoShift | None:
    if driver.profile.name not in OVERRUN_DRIVER_NAMES:
        return None
    today = get_local_date(now, TIME_ZONE)
    last_monday = get_day_start(today - timedelta(days=today.weekday(), weeks=1), TIME_ZONE)
    return next(shift for shift in driver.shifts if shift.planned_start >= last_monday)


def _start_shift(
    demo: Demo,
    driver: DemoDriver,
    shift: DemoShift,
    faults: list[Fault],
    signed_at: datetime,
    duration: timedelta,
) -> None:
    """Sign the pre-trip, and start the shift unless the pre-trip found a fault."""
    faults = [fault for fault in faults if fault.found_at is InspectionKind.PRE]
    with open_user_context(demo.resources, driver.id, now=signed_at) as context:
        record_sync_time(context)
        pre_trip = sign_walk_around(
            context,
            driver,
            InspectionKind.PRE,
            shift_id=shift.id,
            duration=duration,
            odometer_km=shift.start_odometer_km,
            faults=faults,
        )
        if faults:
            return
        vehicle_id, *trailer_ids = (vehicle.id for vehicle in driver.vehicles)
        start = ShiftStart(
            id=uuid4(),
            shift_id=shift.id,
            started_at=signed_at,
            vehicle_id=vehicle_id,
            trailer_ids=trailer_ids,
            pre_trip_ids=[inspection.id for inspection in pre_trip.inspections],
            odometer_km=pre_trip.odometer_km,
        )
        start_shift(context, start)
    shift.started_at = signed_at


def _close_shift(
    demo: Demo, driver: DemoDriver, close: ShiftClose, faults: list[Fault], duration: timedelta
) -> None:
    with open_user_context(demo.resources, driver.id, now=close.closed_at) as context:
        record_sync_time(context)
        if close.post_trip_skip_reason is None:
            sign_walk_around(
                context,
                driver,
                InspectionKind.POST,
                shift_id=close.shift_id,
                duration=duration,
                odometer_km=close.odometer_km,
                faults=faults,
            )
        close_shift(context, close)
