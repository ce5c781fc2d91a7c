from tests.access.matrix import MANAGERS, Route
from tests.builders.vehicles import add_service_record, build_service_record


def build_submission(scene):
    return {"json": build_service_record(scene.fleet.rigid)}


def build_removal(scene):
    return {"path": {"id": add_service_record(scene.manager_client, scene.fleet.rigid)["id"]}}


def build_correction(scene):
    return build_removal(scene) | {"json": build_service_record(scene.fleet.rigid, cost="1.00")}


ROUTES = [
    Route("POST /service-records", MANAGERS, build_submission, names_record=True),
    Route("PUT /service-records/{id}", MANAGERS, build_correction, names_record=True),
    Route("DELETE /service-records/{id}", MANAGERS, build_removal, names_record=True),
]
