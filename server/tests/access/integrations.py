from tests.access.matrix import ADMINS, Route
from tests.builders.api import post_json
from tests.builders.integrations import build_webhook


def build_path(scene):
    admin_client = scene.create_client(scene.fleet.admin)
    return {"path": {"id": post_json(admin_client, "/integrations", build_webhook())["id"]}}


def build_creation(scene):
    return {"json": build_webhook()}


def build_update(scene):
    return build_path(scene) | build_creation(scene)


ROUTES = [
    Route("GET /integrations", ADMINS),
    Route("POST /integrations", ADMINS, build_creation),
    Route("PUT /integrations/{id}", ADMINS, build_update, names_record=True),
    Route("DELETE /integrations/{id}", ADMINS, build_path, names_record=True),
    Route("POST /integrations/{id}/key", ADMINS, build_path, names_record=True),
    Route("DELETE /integrations/{id}/key", ADMINS, build_path, names_record=True),
    Route("POST /integrations/{id}/check", ADMINS, build_path, names_record=True),
]
