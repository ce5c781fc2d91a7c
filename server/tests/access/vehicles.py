from tests.access.matrix import ADMINS, MANAGERS, Route
from tests.builders.fleet import ODOMETER_KM
from tests.builders.vehicles import build_vehicle_details


def build_path(scene):
    return {"path": {"id": scene.fleet.rigid.id}}


def build_registration(scene):
    return {"json": build_vehicle_details()}


def build_update(scene):
    return build_path(scene) | build_registration(scene)


def build_reading(scene):
    return {**build_path(scene), "json": {"odometerKm": ODOMETER_KM + 1}}


ROUTES = [
    Route("GET /vehicles", MANAGERS),
    Route("GET /vehicles/{id}", MANAGERS, build_path, names_record=True),
    Route("GET /vehicles/{id}/overview", MANAGERS, build_path, names_record=True),
    Route("GET /vehicles/{id}/timeline", MANAGERS, build_path, names_record=True),
    Route("PUT /vehicles/{id}/odometer", MANAGERS, build_reading, names_record=True),
    Route("POST /vehicles", ADMINS, build_registration),
    Route("PUT /vehicles/{id}", ADMINS, build_update, names_record=True),
    Route("POST /vehicles/{id}/archive", ADMINS, build_path, names_record=True),
    Route("POST /vehicles/{id}/restore", ADMINS, build_path, names_record=True),
]
