import json
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from pathlib import Path

from tests.builders.runsheets import add_stop
from tests.builders.shifts import plan_shift

RECORDING_PATH = Path(__file__).parents[1] / "routing" / "recordings" / "sydney_cbd.json"
RECORDED_KM = 1.668
DEPOT_LAT = -33.8
ORIGIN = "-33.8688,151.2045"
DESTINATION = "-33.861,151.213"


@dataclass
class ValhallaMock:
    """Repeats the recorded leg between each two locations, unless `response` is set."""

    requests: list = field(default_factory=list)
    warnings: list = field(default_factory=list)
    # (HTTP status, body)
    response: tuple | None = None
    on_request: object = None

    def answer_request(self, body):
        self.requests.append(body)
        if self.on_request:
            self.on_request()
        if self.response:
            return self.response
        trip = json.loads(RECORDING_PATH.read_text())["trip"]
        legs = trip["legs"] * (len(body["locations"]) - 1)
        return 200, {"trip": {**trip, "legs": legs, "warnings": self.warnings}}


class ValhallaHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, body = self.server.mock.answer_request(request_body)
        # A status of None closes the connection without a response.
        if status is not None:
            self.send_response(status if self.path == "/route" else 404)
            self.end_headers()
            self.wfile.write(json.dumps(body).encode())

    def log_message(self, *_):
        pass


def plan_routable_shift(fleet):
    """Plan a prime mover and trailer that have dimensions, set a depot, and return the shift id."""
    fleet.update_row(fleet.operator, depot_lat=DEPOT_LAT, depot_lng=150.8)
    fleet.update_row(fleet.prime_mover, height_m=4, width_m=2.5, length_m=7.2, gross_mass_kg=9_000)
    fleet.update_row(fleet.trailer, height_m=4.3, width_m=2.4, length_m=13.7, gross_mass_kg=33_500)
    return plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer)


def add_located_stops(manager_client, shift_id, *, stop_count):
    return [
        add_stop(manager_client, shift_id, lat=-33 - index / 100, lng=151)
        for index in range(stop_count)
    ]


def build_route_params(shift_id, **overrides):
    params = {"from": ORIGIN, "to": DESTINATION, "shiftId": shift_id, **overrides}
    return {name: value for name, value in params.items() if value is not None}
