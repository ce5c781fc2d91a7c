from tests.access.matrix import MANAGERS, Route
from tests.builders.api import list_alerts
from tests.builders.defects import report_defect


def build_update(scene):
    report_defect(scene.driver_client, scene.fleet.rigid)
    [alert] = list_alerts(scene.manager_client)
    return {"path": {"id": alert["id"]}, "json": {"status": "resolved"}}


ROUTES = [
    Route("GET /alerts", MANAGERS),
    Route("GET /alerts/counts", MANAGERS),
    Route("PATCH /alerts/{id}", MANAGERS, build_update, names_record=True),
]
