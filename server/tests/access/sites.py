from tests.access.matrix import MANAGERS, Route
from tests.builders.api import post_json
from tests.builders.runsheets import build_site


def build_deletion(scene):
    return {"path": {"id": post_json(scene.manager_client, "/sites", build_site())["id"]}}


ROUTES = [
    Route("GET /sites", MANAGERS),
    Route("POST /sites", MANAGERS, lambda scene: {"json": build_site()}),
    Route("DELETE /sites/{id}", MANAGERS, build_deletion, names_record=True),
]
