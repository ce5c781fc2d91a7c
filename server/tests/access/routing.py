from tests.access.matrix import MANAGERS, SIGNED_IN, Route
from tests.builders.routing import add_located_stops, build_route_params, plan_routable_shift


def build_read(scene):
    return {"params": build_route_params(plan_routable_shift(scene.fleet))}


def build_run_sheet_route(scene):
    shift_id = plan_routable_shift(scene.fleet)
    add_located_stops(scene.manager_client, shift_id, stop_count=2)
    return {"path": {"id": shift_id}}


ROUTES = [
    Route("GET /route", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
    Route("POST /runsheets/{id}/route", MANAGERS, build_run_sheet_route, names_record=True),
]
