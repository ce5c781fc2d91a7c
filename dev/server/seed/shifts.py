from concurrent.futures import ProcessPoolExecutor
from dataclasses import fields
from functools import partial
from typing import Any

from dev.server.seed.demo import Demo, DemoDriver
from dev.server.seed.history import work_shifts
from dev.server.seed.roster import plan_roster
from haulbook.core.clock import get_system_time
from haulbook.core.resources import create_resources
from haulbook.settings import Settings


def seed_shifts(demo: Demo) -> None:
    """Plan and work the drivers' shifts in parallel: no two drivers share a vehicle."""
    # Connections can be neither pickled nor shared with a forked process.
    state = {field.name: getattr(demo, field.name) for field in fields(demo)}
    resources = state.pop("resources")
    resources.engine.dispose()
    with ProcessPoolExecutor() as executor:
        seed_driver = partial(_seed_driver, resources.settings, state)
        drivers = list(executor.map(seed_driver, demo.drivers))
    demo.drivers[:] = drivers


def _seed_driver(settings: Settings, state: dict[str, Any], driver: DemoDriver) -> DemoDriver:
    demo = Demo(resources=create_resources(settings, clock=get_system_time), **state)
    plan_roster(demo, driver)
    work_shifts(demo, driver)
    demo.resources.close()
    return driver
