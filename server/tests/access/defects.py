from tests.access.matrix import MANAGERS, SIGNED_IN, Route
from tests.builders.defects import (
    build_defect_report,
    build_deferral,
    build_no_repair_needed,
    build_repair,
    report_defect,
)


def build_report(scene):
    return {"json": build_defect_report(scene.fleet.rigid)}


def build_read(scene):
    return {"path": {"id": report_defect(scene.driver_client, scene.fleet.rigid, "minor")}}


def build_decision_route(action, body):
    return Route(
        f"POST /defects/{{id}}/{action}",
        MANAGERS,
        lambda scene: {**build_read(scene), "json": body},
        names_record=True,
    )


ROUTES = [
    Route("POST /defects", SIGNED_IN, build_report, names_record=True),
    Route("GET /defects", MANAGERS),
    Route("GET /defects/{id}", MANAGERS, build_read, names_record=True),
    build_decision_route("repair", build_repair()),
    build_decision_route("no-repair-needed", build_no_repair_needed()),
    build_decision_route("deferral", build_deferral()),
    Route(
        "GET /vehicles/{id}/defect-report-options",
        MANAGERS,
        lambda scene: {"path": {"id": scene.fleet.rigid.id}},
        names_record=True,
    ),
]
