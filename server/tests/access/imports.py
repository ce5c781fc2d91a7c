from tests.access.matrix import ADMINS, MANAGERS, Route
from tests.builders.imports import VEHICLE_HEADER, build_upload


def build_request(scene):
    return {"files": build_upload(VEHICLE_HEADER)}


ROUTES = [
    Route("GET /imports/vehicles/template", ADMINS),
    Route("POST /imports/vehicles/preview", ADMINS, build_request),
    Route("POST /imports/vehicles", ADMINS, build_request),
    Route("GET /imports/users/template", ADMINS),
    Route("POST /imports/users/preview", ADMINS, build_request),
    Route("POST /imports/users", ADMINS, build_request),
    Route("GET /imports/stops/template", MANAGERS),
    Route("POST /imports/stops/preview", MANAGERS, build_request),
    Route("POST /imports/stops", MANAGERS, build_request),
]
