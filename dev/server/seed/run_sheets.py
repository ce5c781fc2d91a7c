"""Run-sheets around today, worked up to the present, and every shift's planned distance."""

from datetime import timedelta
from random import Random
from uuid import UUID

from dev.server.seed.deliveries import work_stops
from dev.server.seed.demo import Demo, DemoDriver, DemoShift
from dev.server.sites import METRO_SITES, NORTHERN_SITES, SOUTHERN_SITES
from dev.server.stops import build_demo_stops
from haulbook.core.context import Context, open_user_context
from haulbook.core.scoping import select_visible
from haulbook.runsheets.models import DistanceSource, RunSheet
from haulbook.runsheets.planning import build_stop
from haulbook.runsheets.schemas import StopCreate
from haulbook.shifts.models import Shift
from haulbook.sites.service import save_site

DAY_OFFSETS = range(-1, 4)
MID_RUN_DRIVER_NAME = "Tom Walker"
MID_RUN_COMPLETED_COUNT = 2
FIRST_WINDOW_DELAY = timedelta(minutes=30)
WINDOW_INTERVAL = timedelta(minutes=90)


def seed_run_sheets(demo: Demo) -> None:
    planned_at = demo.now - timedelta(days=3)
    with open_user_context(demo.resources, demo.manager_id, now=planned_at) as context:
        for site in [*SOUTHERN_SITES, *METRO_SITES, *NORTHERN_SITES]:
            save_site(context, site)
        stops_by_shift = {
            shift.id: _plan_stops(driver, shift)
            for driver in demo.drivers
            for shift in driver.shifts
        }
        _insert_run_sheets(context, demo, stops_by_shift)

    for driver in demo.drivers:
        for shift in driver.shifts:
            stops = stops_by_shift[shift.id]
            if _is_mid_run(driver, shift):
                stops = stops[:MID_RUN_COMPLETED_COUNT]
            if shift.started_at and stops:
                work_stops(demo, driver, shift, stops)


def _plan_stops(driver: DemoDriver, shift: DemoShift) -> list[StopCreate]:
    if shift.day_offset not in DAY_OFFSETS:
        return []
    random = Random(f"{driver.profile.name} {shift.day_offset}")
    if _is_mid_run(driver, shift):
        sites = SOUTHERN_SITES
    elif driver.profile.trailer_rego:
        sites = random.choice([SOUTHERN_SITES, NORTHERN_SITES])
    else:
        sites = sorted(random.sample(METRO_SITES, random.randint(3, 5)), key=METRO_SITES.index)
    return build_demo_stops(
        sites,
        first_window_start=shift.planned_start + FIRST_WINDOW_DELAY,
        interval=WINDOW_INTERVAL,
        first_consignment_number=random.randrange(40_000, 60_000),
    )


def _insert_run_sheets(
    context: Context, demo: Demo, stops_by_shift: dict[UUID, list[StopCreate]]
) -> None:
    """Insert the rows directly, because add_stops refuses the shifts that are already closed."""
    random = Random("planned distances")
    context.session.add_all(
        RunSheet(
            id=shift.id,
            operator_id=demo.operator_id,
            planned_km=round(shift.distance_km * random.uniform(0.96, 1.03)),
            planned_km_source=DistanceSource.MANAGER,
        )
        for driver in demo.drivers
        for shift in driver.shifts
    )
    context.session.add_all(
        build_stop(shift, entry, seq=seq)
        for shift in context.session.scalars(select_visible(context, Shift)).all()
        for seq, entry in enumerate(stops_by_shift.get(shift.id, []), start=1)
    )


def _is_mid_run(driver: DemoDriver, shift: DemoShift) -> bool:
    return driver.profile.name == MID_RUN_DRIVER_NAME and shift.day_offset == 0
