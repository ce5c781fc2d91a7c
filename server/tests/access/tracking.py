from tests.access.matrix import DRIVERS, MANAGERS, Route
from tests.builders.tracking import build_ping

ROUTES = [
    Route(
        "POST /pings", DRIVERS, lambda scene: {"json": {"pings": [build_ping(scene.fleet.rigid)]}}
    ),
    Route("GET /vehicles/live", MANAGERS),
]
