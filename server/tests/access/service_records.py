from tests.access.matrix import MANAGERS, Route
from tests.builders.vehicles import build_service_record


def build_submission(scene):
    return {"json": build_service_record(scene.fleet.rigid)}


ROUTES = [Route("POST /service-records", MANAGERS, build_submission, names_record=True)]
