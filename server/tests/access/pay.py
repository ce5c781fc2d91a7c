from tests.access.matrix import ADMINS, MANAGERS, Route
from tests.builders import pay


def build_period_request(scene):
    return {"params": pay.build_period()}


def build_line_request(scene):
    return {"path": {"id": scene.fleet.driver.id}, "params": pay.build_period()}


def build_approval_request(scene):
    pay.add_rate(scene.fleet)
    pay.record_work(scene.fleet, 0, 6, 14)
    return {"json": pay.build_approval(pay.get_line(scene.manager_client, scene.fleet))}


def build_flag_request(scene):
    pay.record_work(scene.fleet, 0, 6, 14)
    return {"json": pay.build_flag(scene.fleet)}


def build_distance_request(scene):
    pay.record_work(scene.fleet, 0, 6, 14)
    return {"json": pay.build_distance(scene.fleet)}


def build_rate_creation(scene):
    return {"json": pay.build_rate(driverId=str(scene.fleet.driver.id))}


def build_rate_deletion(scene):
    return {"path": {"id": pay.add_rate(scene.fleet)}}


def build_rate_update(scene):
    return {**build_rate_deletion(scene), "json": pay.build_rate()}


ROUTES = [
    Route("GET /payroll", MANAGERS, build_period_request),
    Route("GET /payroll/export", MANAGERS, build_period_request),
    Route("GET /payroll/drivers/{id}", MANAGERS, build_line_request, names_record=True),
    Route("POST /payroll/approvals", MANAGERS, build_approval_request, names_record=True),
    Route("POST /payroll/flags", MANAGERS, build_flag_request, names_record=True),
    Route("POST /payroll/distances", MANAGERS, build_distance_request, names_record=True),
    Route("GET /pay-rates", ADMINS),
    Route("POST /pay-rates", ADMINS, build_rate_creation, names_record=True),
    Route("PUT /pay-rates/{id}", ADMINS, build_rate_update, names_record=True),
    Route("DELETE /pay-rates/{id}", ADMINS, build_rate_deletion, names_record=True),
]
