from tests.access.matrix import DRIVERS, SIGNED_IN, Route
from tests.builders.diary import build_entry
from tests.builders.time import format_time

ROUTES = [
    Route(
        "GET /diary",
        SIGNED_IN,
        lambda scene: {"params": {"driverId": str(scene.fleet.driver.id)}},
        names_record=True,
        is_driver_owned=True,
    ),
    Route("POST /diary", DRIVERS, lambda scene: {"json": build_entry("work", format_time())}),
]
