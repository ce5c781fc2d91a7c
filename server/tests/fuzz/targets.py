"""The operations to fuzz, each with a request that succeeds on real records."""

import json
from dataclasses import dataclass, replace
from pathlib import Path
from uuid import uuid4

from haulbook.sync.tables import SYNC_TABLES
from tests.access.matrix import DRIVERS, Route, load_routes
from tests.builders.diary import build_entry, change_activity
from tests.builders.inspections import SIGNATURE
from tests.builders.time import NOW, format_time

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SCHEMA_REFERENCE = "#/components/schemas/{model}"
ROUTES_BY_OPERATION = {route.operation: route for route in load_routes()}


@dataclass(frozen=True)
class Target:
    route: Route
    # Set when the request's body is the payload of one POST /sync item.
    sync_table: str | None = None

    @property
    def method(self):
        return self.route.operation.split()[0]

    @property
    def path(self):
        return self.route.operation.split()[1]

    @property
    def callers(self):
        return ["api_key"] if self.route.scope else sorted(self.route.allowed)


def build_annotation(scene):
    entry = change_activity(scene.driver_client, "work", format_time(hours=-2))
    return {"json": {"id": str(uuid4()), "entryId": entry["id"], "recordedAt": format_time()}}


def build_confirmation(scene):
    details = {"date": NOW.date().isoformat(), "signature": SIGNATURE, "confirmedAt": format_time()}
    return {"json": {"id": str(uuid4()), **details}}


def build_correction(scene):
    original = change_activity(scene.driver_client, "work", format_time(hours=-2))
    entry = build_entry("rest", original["start"], correctsId=original["id"])
    details = {"reason": "Forgot to tap", "recordedAt": format_time(), "entries": [entry]}
    return {"json": {"id": str(uuid4()), **details}}


def build_sync_only_route(build_request):
    return Route("POST /sync", DRIVERS, build_request)


ROUTES_BY_SYNC_TABLE = {
    "defect_reports": ROUTES_BY_OPERATION["POST /defects"],
    "diary_annotations": build_sync_only_route(build_annotation),
    "diary_confirmations": build_sync_only_route(build_confirmation),
    "diary_corrections": build_sync_only_route(build_correction),
    "diary_entries": ROUTES_BY_OPERATION["POST /diary"],
    "inspections": ROUTES_BY_OPERATION["POST /inspections"],
    "load_sheets": ROUTES_BY_OPERATION["POST /load-sheets"],
    "pods": ROUTES_BY_OPERATION["POST /pods"],
    "reports": ROUTES_BY_OPERATION["POST /reports"],
    "shift_closes": ROUTES_BY_OPERATION["POST /shifts/close"],
    "shift_starts": ROUTES_BY_OPERATION["POST /shifts/start"],
    "stop_arrivals": ROUTES_BY_OPERATION["POST /stops/arrive"],
    "stop_failures": ROUTES_BY_OPERATION["POST /stops/fail"],
    "vehicle_swaps": ROUTES_BY_OPERATION["POST /shifts/swap"],
}

TARGETS = [
    *(Target(route) for route in ROUTES_BY_OPERATION.values()),
    *(
        Target(replace(ROUTES_BY_SYNC_TABLE[table], operation=f"POST /sync/{table}"), table)
        for table in SYNC_TABLES
    ),
]


def load_document():
    """Return openapi.json, plus one operation per sync table, whose payloads it leaves untyped."""
    document = json.loads(OPENAPI_PATH.read_text())
    for name, table in SYNC_TABLES.items():
        schema = table.schema.model_json_schema(ref_template=SCHEMA_REFERENCE)
        document["components"]["schemas"].update(schema.pop("$defs", {}))
        body = {"required": True, "content": {"application/json": {"schema": schema}}}
        responses = {"200": {"description": "Processed"}}
        document["paths"][f"/sync/{name}"] = {"post": {"requestBody": body, "responses": responses}}
    return document


DOCUMENT = load_document()
