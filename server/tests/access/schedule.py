from tests.access.matrix import MANAGERS, Route
from tests.builders.schedule import TODAY, build_plan, build_shift_create
from tests.builders.shifts import plan_shift
from tests.builders.time import format_time

WEEK = {"weekStart": TODAY}
PERIOD = {"plannedStart": format_time(), "plannedEnd": format_time(hours=9)}


def build_creation(scene):
    return {"json": build_shift_create(build_plan(scene.fleet.driver, scene.fleet.rigid))}


def build_check(scene):
    return {"json": {"plan": build_plan(scene.fleet.driver, scene.fleet.rigid)}}


def build_read(scene):
    return {"path": {"id": plan_shift(scene.fleet, scene.fleet.driver, scene.fleet.rigid)}}


def build_update(scene):
    return {**build_read(scene), "json": build_plan(scene.fleet.other_driver, scene.fleet.rigid)}


def build_swap(scene):
    fleet = scene.fleet
    body = {"fromVehicleId": str(fleet.rigid.id), "toVehicleId": str(fleet.prime_mover.id)}
    return {**build_read(scene), "json": body}


ROUTES = [
    Route("GET /schedule", MANAGERS, lambda scene: {"params": {"from": TODAY, "to": TODAY}}),
    Route("GET /schedule/availability", MANAGERS, lambda scene: {"params": PERIOD}),
    Route("POST /schedule/check", MANAGERS, build_check, names_record=True),
    Route("GET /schedule/copy", MANAGERS, lambda scene: {"params": WEEK}),
    Route("POST /schedule/copy", MANAGERS, lambda scene: {"json": WEEK}),
    Route("POST /schedule/shifts", MANAGERS, build_creation, names_record=True),
    Route("GET /schedule/shifts/{id}", MANAGERS, build_read, names_record=True),
    Route("PUT /schedule/shifts/{id}", MANAGERS, build_update, names_record=True),
    Route("POST /schedule/shifts/{id}/swap", MANAGERS, build_swap, names_record=True),
    Route("POST /schedule/shifts/{id}/cancel", MANAGERS, build_read, names_record=True),
]
