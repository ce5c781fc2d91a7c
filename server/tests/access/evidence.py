from tests.access.matrix import MANAGERS, Route
from tests.builders.evidence import build_export, build_export_request


def build_request(scene):
    return {"json": build_export_request()}


def build_download(scene):
    return {"path": {"id": build_export(scene.manager_client)["id"]}}


ROUTES = [
    Route("POST /evidence-exports", MANAGERS, build_request),
    Route("GET /evidence-exports", MANAGERS),
    Route("GET /evidence-exports/{id}/file", MANAGERS, build_download, names_record=True),
]
