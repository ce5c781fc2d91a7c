from tests.access.matrix import MANAGERS, Route


def build_period(scene):
    return {"params": {"period": "2026-03-10"}}


ROUTES = [
    Route("GET /readiness", MANAGERS),
    Route("GET /readiness/pre-trips", MANAGERS, build_period),
    Route("GET /readiness/repairs", MANAGERS, build_period),
    Route("GET /readiness/services", MANAGERS, build_period),
    Route("GET /readiness/diary-days", MANAGERS, build_period),
]
