from tests.access.matrix import ADMINS, Route
from tests.builders.users import build_user_details, invite_user


def build_path(scene):
    return {"path": {"id": scene.fleet.driver.id}}


def build_creation(scene):
    return {"json": build_user_details()}


def build_update(scene):
    return build_path(scene) | build_creation(scene)


def build_role_change(scene):
    return build_path(scene) | {"json": {"role": "manager"}}


def build_resend(scene):
    return {"path": {"id": invite_user(scene.create_client(scene.fleet.admin))["id"]}}


ROUTES = [
    Route("GET /users", ADMINS),
    Route("POST /users", ADMINS, build_creation),
    Route("GET /users/mail-status", ADMINS),
    Route("GET /users/{id}", ADMINS, build_path, names_record=True),
    Route("PUT /users/{id}", ADMINS, build_update, names_record=True),
    Route("PUT /users/{id}/role", ADMINS, build_role_change, names_record=True),
    Route("POST /users/{id}/invitation", ADMINS, build_resend, names_record=True),
    Route("POST /users/{id}/deactivation", ADMINS, build_path, names_record=True),
    Route("POST /users/{id}/reactivation", ADMINS, build_path, names_record=True),
]
