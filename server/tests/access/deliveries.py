from tests.access.matrix import DRIVERS, SIGNED_IN, Route
from tests.builders.runsheets import (
    build_arrival,
    build_failure,
    build_load_sheet,
    build_pod,
    deliver_stop,
    plan_stop,
)


def build_write_route(operation, build_body):
    def build_request(scene):
        return {"json": build_body(plan_stop(scene.fleet, scene.manager_client))}

    return Route(operation, DRIVERS, build_request, names_record=True, is_driver_owned=True)


def build_read(scene):
    pod = deliver_stop(scene.driver_client, plan_stop(scene.fleet, scene.manager_client))
    return {"path": {"id": pod["id"]}}


ROUTES = [
    build_write_route("POST /stops/arrive", build_arrival),
    build_write_route("POST /stops/fail", build_failure),
    build_write_route("POST /load-sheets", build_load_sheet),
    build_write_route("POST /pods", build_pod),
    Route("GET /pods/{id}", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
    Route(
        "GET /pods/{id}/signature", SIGNED_IN, build_read, names_record=True, is_driver_owned=True
    ),
]
