from uuid import uuid4

from tests.access.matrix import MANAGERS, SIGNED_IN, Route
from tests.builders.api import list_alerts
from tests.builders.sync import build_item, sync_items


def build_rejected_item_read(scene):
    sync_items(scene.driver_client, build_item("inspections", {"id": str(uuid4())}))
    [alert] = list_alerts(scene.manager_client)
    return {"path": {"id": alert["subjectId"]}}


ROUTES = [
    Route("POST /sync", SIGNED_IN, lambda scene: {"json": {"items": []}}),
    Route("GET /rejected-items/{id}", MANAGERS, build_rejected_item_read, names_record=True),
]
