from tests.access.matrix import ADMINS, MANAGERS, Route
from tests.builders.operators import build_settings

ROUTES = [
    Route("GET /operator", ADMINS),
    Route("PUT /operator", ADMINS, lambda scene: {"json": build_settings()}),
    Route("GET /operator/setup", MANAGERS),
]
