from tests.access.matrix import MANAGERS, SIGNED_IN, Route
from tests.builders.runsheets import build_site, build_stop, plan_stop


def build_read(scene):
    return {"path": {"id": plan_stop(scene.fleet, scene.manager_client)["runSheetId"]}}


def build_addition(scene):
    return {**build_read(scene), "json": build_stop()}


def build_distance(scene):
    return {**build_read(scene), "json": {"plannedKm": 195}}


def build_order(scene):
    stop = plan_stop(scene.fleet, scene.manager_client)
    return {"path": {"id": stop["runSheetId"]}, "json": {"stopIds": [stop["id"]]}}


def build_removal(scene):
    return {"path": {"id": plan_stop(scene.fleet, scene.manager_client)["id"]}}


def build_update(scene):
    return {**build_removal(scene), "json": build_site()}


ROUTES = [
    Route("GET /runsheets", SIGNED_IN),
    Route("GET /runsheets/{id}", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
    Route("POST /runsheets/{id}/stops", MANAGERS, build_addition, names_record=True),
    Route("PUT /runsheets/{id}/order", MANAGERS, build_order, names_record=True),
    Route("PUT /runsheets/{id}/distance", MANAGERS, build_distance, names_record=True),
    Route("PUT /stops/{id}", MANAGERS, build_update, names_record=True),
    Route("DELETE /stops/{id}", MANAGERS, build_removal, names_record=True),
]
