from datetime import UTC, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.server.seed.demo import (
    HISTORY_DAYS,
    ROSTER_DAYS,
    TIME_ZONE,
    UNPAID_BREAK_MINUTES,
    Demo,
    DemoDriver,
    DemoShift,
)
from dev.server.seed.drivers import DriverProfile, Scenario
from haulbook.core.context import Context, open_user_context
from haulbook.shifts.planning import plan_shift
from haulbook.shifts.schemas import ShiftPlan

SHIFT_HOURS = (8, 8.5, 9, 9, 9.5, 10, 10.5, 11)
SATURDAY = 5
# Less than the vehicles' sum, because a trailer overlaps its prime mover.
SEMI_TRAILER_LENGTH_M = 19


def plan_roster(demo: Demo, driver: DemoDriver) -> None:
    """Plan five days of 8 to 11 hours and two consecutive days off each week."""
    planned_at = demo.now - timedelta(days=HISTORY_DAYS + 3)
    with open_user_context(demo.resources, demo.manager_id, now=planned_at) as context:
        _plan_driver_shifts(context, driver, demo.now)


def _plan_driver_shifts(context: Context, driver: DemoDriver, now: datetime) -> None:
    random = Random(driver.profile.name)
    current_start = _get_current_start(driver.profile, now)
    if isinstance(driver.profile.start, time):
        first_day_off = (
            random.choice([SATURDAY, SATURDAY, SATURDAY + 1, 2]) - current_start.weekday()
        )
    else:
        # Scenarios need shifts yesterday, today and tomorrow.
        first_day_off = random.randint(2, 4)
    km_per_hour = 58 if driver.profile.trailer_rego else 24

    vehicle_id, *trailer_ids = (vehicle.id for vehicle in driver.vehicles)
    for day_offset in range(-HISTORY_DAYS, ROSTER_DAYS + 1):
        if (day_offset - first_day_off) % 7 < 2:
            continue
        hours = random.choice(SHIFT_HOURS)
        start = (current_start + timedelta(days=day_offset)).astimezone(UTC)
        end = start + timedelta(hours=hours)
        plan = ShiftPlan(
            driver_id=driver.id,
            vehicle_id=vehicle_id,
            trailer_ids=trailer_ids,
            planned_start=start,
            planned_end=end,
            unpaid_break_minutes=UNPAID_BREAK_MINUTES,
            length_m=SEMI_TRAILER_LENGTH_M if trailer_ids else None,
        )
        distance_km = round(hours * km_per_hour * random.uniform(0.85, 1.15))
        shift_id = plan_shift(context, plan).id
        driver.shifts.append(DemoShift(shift_id, day_offset, start, end, distance_km))


def _get_current_start(profile: DriverProfile, now: datetime) -> datetime:
    """Return the local start of the driver's shift at day offset 0."""
    zone = ZoneInfo(TIME_ZONE)
    today = now.astimezone(zone).date()
    if isinstance(profile.start, time):
        return datetime.combine(today, profile.start, zone)
    start = (now + profile.start).astimezone(zone)
    start = start.replace(minute=start.minute // 30 * 30, second=0, microsecond=0)
    if profile.scenario is Scenario.PRE_TRIP_NOT_DONE:
        earliest, latest = (datetime.combine(today, each, zone) for each in (time(0), time(23, 30)))
        return min(max(start, earliest), latest)
    return start
