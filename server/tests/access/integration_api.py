from tests.access.matrix import NO_USER, Route
from tests.builders.defects import report_defect
from tests.builders.integrations import build_external_repair, build_external_stop
from tests.builders.photos import build_photo_reference, upload_photo
from tests.builders.runsheets import deliver_stop, plan_stop
from tests.builders.shifts import plan_shift
from tests.builders.time import NOW
from tests.builders.vehicles import build_service_record


def build_day(scene):
    return {"params": {"date": NOW.date().isoformat()}}


def build_stop(scene):
    fleet = scene.fleet
    return {"json": build_external_stop(plan_shift(fleet, fleet.driver, fleet.rigid))}


def build_reference(scene):
    # Only the integration that created a stop can name it. Other callers fail here too.
    scene.caller.put("/v1/stops", **build_stop(scene))
    return {"params": {"reference": "ORDER-1"}}


def build_photo_path(scene):
    stop, photo = plan_stop(scene.fleet, scene.manager_client), build_photo_reference()
    deliver_stop(scene.driver_client, stop, photos=[photo])
    upload_photo(scene.driver_client, photo)
    return {"path": {"id": stop["id"], "photo_id": photo["id"]}}


def build_service(scene):
    return {"json": build_service_record(scene.fleet.rigid)}


def build_repair(scene):
    return {"json": build_external_repair(report_defect(scene.driver_client, scene.fleet.rigid))}


OPERATIONS = {"scope": "operations"}
MAINTENANCE = {"scope": "maintenance"}

ROUTES = [
    Route("GET /v1/shifts", NO_USER, build_day, **OPERATIONS),
    Route("PUT /v1/stops", NO_USER, build_stop, names_record=True, **OPERATIONS),
    Route("GET /v1/stops", NO_USER, build_reference, names_record=True, **OPERATIONS),
    Route("DELETE /v1/stops", NO_USER, build_reference, **OPERATIONS),
    Route(
        "GET /v1/stops/{id}/photos/{photo_id}",
        NO_USER,
        build_photo_path,
        names_record=True,
        **OPERATIONS,
    ),
    Route("GET /v1/vehicles", NO_USER, **MAINTENANCE),
    Route("GET /v1/defects", NO_USER, **MAINTENANCE),
    Route("POST /v1/service-records", NO_USER, build_service, names_record=True, **MAINTENANCE),
    Route("POST /v1/repairs", NO_USER, build_repair, names_record=True, **MAINTENANCE),
]
