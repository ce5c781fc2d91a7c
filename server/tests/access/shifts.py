from tests.access.matrix import DRIVERS, MANAGERS, Route
from tests.builders.shifts import (
    build_shift_close,
    build_shift_start,
    build_vehicle_swap,
    sign_pre_trips,
    start_shift,
)


def build_start(scene):
    pre_trips = sign_pre_trips(scene.driver_client, scene.fleet, scene.fleet.rigid)
    return {"json": build_shift_start([scene.fleet.rigid], pre_trips)}


def build_swap(scene):
    fleet = scene.fleet
    shift = start_shift(scene.driver_client, fleet, fleet.prime_mover, fleet.trailer)
    return {"json": build_vehicle_swap(shift["id"], [fleet.prime_mover], [])}


def build_close(scene):
    shift = start_shift(scene.driver_client, scene.fleet, scene.fleet.rigid)
    return {"json": build_shift_close(shift["id"])}


def build_read(scene):
    return {"path": {"id": start_shift(scene.driver_client, scene.fleet, scene.fleet.rigid)["id"]}}


def build_manager_close(scene):
    return {**build_read(scene), "json": {"reason": "Phone is flat"}}


ROUTES = [
    Route("GET /shifts/{id}", MANAGERS, build_read, names_record=True),
    Route("POST /shifts/{id}/close", MANAGERS, build_manager_close, names_record=True),
    Route("POST /shifts/start", DRIVERS, build_start, names_record=True),
    Route("POST /shifts/swap", DRIVERS, build_swap, names_record=True, is_driver_owned=True),
    Route("POST /shifts/close", DRIVERS, build_close, names_record=True, is_driver_owned=True),
]
