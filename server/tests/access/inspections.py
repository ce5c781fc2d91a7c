from tests.access.matrix import DRIVERS, SIGNED_IN, Route
from tests.builders.inspections import build_inspection, build_walk_around
from tests.builders.shifts import sign_pre_trips


def build_submission(scene):
    return {"json": build_walk_around(build_inspection(scene.fleet, scene.fleet.rigid))}


def build_read(scene):
    [inspection] = sign_pre_trips(scene.driver_client, scene.fleet, scene.fleet.rigid)
    return {"path": {"id": inspection["id"]}}


ROUTES = [
    Route("POST /inspections", DRIVERS, build_submission, names_record=True),
    Route("GET /inspections", SIGNED_IN),
    Route("GET /inspections/{id}", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
    Route(
        "GET /inspections/{id}/signature",
        SIGNED_IN,
        build_read,
        names_record=True,
        is_driver_owned=True,
    ),
]
