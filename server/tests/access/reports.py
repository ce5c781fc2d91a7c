from tests.access.matrix import DRIVERS, MANAGERS, SIGNED_IN, Route
from tests.builders.reports import build_report, submit_report


def build_submission(scene):
    return {"json": build_report(scene.fleet.rigid)}


def build_read(scene):
    return {"path": {"id": submit_report(scene.driver_client, scene.fleet.rigid)["id"]}}


def build_review(scene):
    return {**build_read(scene), "json": {"status": "reviewed"}}


ROUTES = [
    Route("POST /reports", DRIVERS, build_submission, names_record=True),
    Route("GET /reports", SIGNED_IN),
    Route("GET /reports/{id}", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
    Route("PATCH /reports/{id}", MANAGERS, build_review, names_record=True),
]
