"""A mock of Fleetbase's v1 API, written from its Postman collection and controllers."""

import base64
import json
import re
from datetime import datetime

import httpx2

from tests.builders.integrations import build_integration
from tests.builders.time import format_time

API_KEY = "flb_live_0123456789abcdef"
FAILURE_REASONS = {
    "not_home",
    "refused",
    "damaged",
    "wrong_address",
    "no_access",
    "unsafe",
    "other",
}
FAILURE_OUTCOMES = {"try_later", "neighbour", "safe_place", "depot", "reschedule"}


def build_fleetbase_integration(**overrides):
    details = {
        "kind": "fleetbase",
        "name": "Fleetbase",
        "scopes": ["operations", "maintenance"],
        "url": "https://fleetbase.example.com",
        "secret": API_KEY,
    }
    return build_integration(**{**details, **overrides})


def build_place(place_id="place_goulburn", **overrides):
    return {
        "id": place_id,
        "name": "Hume Produce Markets",
        "address": "14 Finlay Rd, Goulburn",
        "location": {"type": "Point", "coordinates": [149.71, -34.77]},
        "phone": None,
        **overrides,
    }


def build_waypoint(place_id, **overrides):
    return build_place(place_id, **{"name": place_id, "status_code": "CREATED", **overrides})


def build_entity(**overrides):
    entity = {"id": "entity_1", "name": "Pallet", "weight": "10", "weight_unit": "kg"}
    return {**entity, "destination": None, **overrides}


def build_payload(**overrides):
    places = {"pickup": build_place("place_depot"), "dropoff": build_place(), "waypoints": []}
    return {**places, "entities": [], **overrides}


def build_vehicle(plate="XB18RD"):
    return {"id": f"vehicle_{plate.replace(' ', '')}", "plate_number": plate}


def build_response(status, body):
    return httpx2.Response(status, json=body)


def build_error(status, message, **fields):
    return build_response(status, {"error": message, **fields})


def select_page(records, query):
    offset, limit = int(query.get("offset", 0)), min(int(query.get("limit", 30)), 100)
    return build_response(200, records[offset : offset + limit])


class FleetbaseMock:
    def __init__(self):
        self.orders = {}
        self.proofs = []
        self.work_orders = {}
        self.vehicles = [build_vehicle("xb 18 rd")]
        # The next write to a path with this suffix is applied, and then its response times out.
        self.timeout_suffix = None

    def add_order(self, **overrides):
        number = len(self.orders) + 1
        order = {
            "id": f"order_{number}",
            "status": "dispatched",
            "dispatched": True,
            "started": False,
            "notes": None,
            "tracking_number": {"id": f"track_{number}", "tracking_number": f"SF{number}"},
            "scheduled_at": format_time(hours=2),
            "vehicle_assigned": build_vehicle(),
            "driver_assigned": None,
            "payload": build_payload(),
            "delivery_attempts": [],
            **overrides,
        }
        self.orders[order["id"]] = order
        return order

    def handle_request(self, request):
        if request.headers["Authorization"] != f"Bearer {API_KEY}":
            return build_error(401, "Invalid credentials")
        response = self._route_request(request)
        is_write = request.method != "GET"
        if is_write and self.timeout_suffix and request.url.path.endswith(self.timeout_suffix):
            self.timeout_suffix = None
            raise httpx2.ReadTimeout("timed out")
        return response

    def _route_request(self, request):
        query, body = request.url.params, json.loads(request.content or "{}")
        match [request.method, *re.fullmatch("/v1/(.+)", request.url.path)[1].split("/")]:
            case ["GET", "orders"]:
                return select_page(self._filter_orders(query), query)
            case [_, "orders", order_id, *_] if order_id not in self.orders:
                return build_error(404, "Order resource not found.")
            case [method, "orders", order_id, *action]:
                return self._route_order_request([method, *action], self.orders[order_id], body)
            case ["GET", "vehicles"]:
                return select_page(self.vehicles, query)
            case [method, "work-orders", *work_order_id]:
                return self._route_work_order_request([method, *work_order_id], query, body)
        raise AssertionError(f"Fleetbase has no route {request.method} {request.url.path}")

    def _filter_orders(self, query):
        if "scheduled_at" not in query:
            return list(self.orders.values())
        start, end = map(datetime.fromisoformat, query["scheduled_at"].split(","))
        return [
            order
            for order in self.orders.values()
            if start <= datetime.fromisoformat(order["scheduled_at"]) <= end
        ]

    def _route_order_request(self, route, order, body):
        match route:
            case ["GET"]:
                pass
            case ["GET", "proofs", place_id]:
                subject = (order["id"], place_id)
                proofs = [p for p in self.proofs if (p["order_id"], p["subject_id"]) == subject]
                return build_response(200, proofs)
            case ["POST", "capture-signature", place_id]:
                return self._add_proof(order, place_id, "signature", body["signature"], body)
            case ["POST", "capture-photo", place_id]:
                return self._add_proof(order, place_id, "photo", body["photos"][0], body)
            case ["POST", "start"]:
                if order["started"] or not order["dispatched"]:
                    return build_error(400, "Order cannot be started.")
                order.update(started=True, status="started")
            case ["POST", "set-destination", place_id]:
                order["payload"]["current_waypoint"] = place_id
            case ["POST", "update-activity"]:
                return self._update_activity(order, body)
            case ["POST", "complete"]:
                return self._complete_order(order)
            case ["POST", "fail"]:
                return self._fail_order(order, body)
            case _:
                raise AssertionError(f"Fleetbase has no order route {route}")
        return build_response(200, order)

    def _add_proof(self, order, place_id, kind, image, body):
        base64.b64decode(image, validate=True)
        proof = {
            "id": f"proof_{len(self.proofs) + 1}",
            "order_id": order["id"],
            "subject_id": place_id,
            "type": kind,
            "raw": image,
            "remarks": body.get("remarks"),
            "data": body.get("data", []),
        }
        self.proofs.append(proof)
        return build_response(200, proof)

    def _update_activity(self, order, body):
        if not order["started"] or (order.get("pod_required") and not body.get("proof")):
            return build_error(422, "The order must be started, and have any required proof.")
        payload = order["payload"]
        waypoint = next(w for w in payload["waypoints"] if w["id"] == payload["current_waypoint"])
        waypoint["status_code"] = body["activity"]["code"].upper()
        if waypoint is payload["waypoints"][-1] and payload["dropoff"] is None:
            order["status"] = "completed"
        return build_response(200, order)

    def _complete_order(self, order):
        if not order["dispatched"] and not order["started"]:
            return build_error(409, "Not dispatched yet.", code="order_not_dispatched")
        if any(each["status_code"] != "COMPLETED" for each in order["payload"]["waypoints"]):
            return build_error(400, "Not all waypoints completed for order.")
        order["status"] = "completed"
        return build_response(200, order)

    def _fail_order(self, order, body):
        is_valid = body.get("reason") in FAILURE_REASONS and body.get("outcome") in FAILURE_OUTCOMES
        if not is_valid or order["status"] in ("completed", "canceled"):
            return build_error(422, "The attempt is not valid.")
        attempt = {"id": f"attempt_{len(order['delivery_attempts']) + 1}", **body}
        order["delivery_attempts"].append(attempt)
        order["status"] = "attempt_failed"
        return build_response(200, {"attempt": attempt, "order": order})

    def _route_work_order_request(self, route, query, body):
        match route:
            case ["GET"]:
                work_orders = self.work_orders.values()
                matches = [each for each in work_orders if query["query"] in each["instructions"]]
                return select_page(matches, query)
            case ["POST"]:
                number = len(self.work_orders) + 1
                work_order = {"id": f"work_order_{number}", "code": f"WO-{number}", **body}
                self.work_orders[work_order["id"]] = work_order
                return build_response(201, work_order)
            case ["GET" | "PUT", work_order_id] if work_order_id in self.work_orders:
                self.work_orders[work_order_id].update(body)
                return build_response(200, self.work_orders[work_order_id])
        return build_error(404, "WorkOrder resource not found.")
