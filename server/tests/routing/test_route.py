from dataclasses import replace
from uuid import UUID

import polyline
import pytest

from haulbook.main import create_app
from haulbook.routing.valhalla import ValhallaProvider
from haulbook.shifts.models import Shift
from tests.builders.api import get_error
from tests.builders.routing import RECORDED_KM, build_route_params
from tests.builders.shifts import start_shift
from tests.fixtures.clients import SignedInClient


@pytest.fixture
def request_route(driver_client, shift_id, valhalla):
    def request_route(**overrides):
        return driver_client.get("/route", params=build_route_params(shift_id, **overrides))

    return request_route


def get_truck_options(valhalla):
    return valhalla.requests[-1]["costing_options"]["truck"]


def test_request_uses_truck_costing_and_limits_snapping(request_route, valhalla):
    request_route()

    [request] = valhalla.requests
    assert request["costing"] == "truck"
    assert request["locations"] == [
        {"lat": -33.8688, "lon": 151.2045, "search_cutoff": 500},
        {"lat": -33.861, "lon": 151.213, "search_cutoff": 500},
    ]


def test_combination_has_greatest_height_and_width_and_summed_length_and_mass(
    request_route, valhalla
):
    request_route()

    expected = {"height": 4.3, "width": 2.5, "length": 20.9, "weight": 42.5}
    assert get_truck_options(valhalla) == expected


def test_length_and_mass_of_shift_replace_those_of_vehicles(
    request_route, valhalla, fleet, shift_id
):
    fleet.update_row(fleet.trailer, length_m=None, gross_mass_kg=None)
    fleet.update_row(Shift(id=UUID(shift_id)), length_m=19, gross_mass_kg=40_000)

    request_route()

    options = get_truck_options(valhalla)
    assert (options["length"], options["weight"]) == (19, 40)


def test_heading_applies_to_origin_only(request_route, valhalla):
    request_route(heading=0)

    assert [each.get("heading") for each in valhalla.requests[0]["locations"]] == [0, None]


def test_route_names_its_combination(request_route, fleet):
    combination = request_route().json()["combination"]

    assert combination["vehicleIds"] == [str(fleet.prime_mover.id), str(fleet.trailer.id)]


def test_route_has_distance_and_steps(request_route):
    route = request_route().json()

    assert route["distanceKm"] == RECORDED_KM
    manoeuvres = [step["manoeuvre"] for step in route["steps"]]
    assert manoeuvres == ["depart", "left", "right", "left", "arrive"]
    assert route["steps"][1]["instruction"] == "Turn left onto Elizabeth Street"


def test_arrival_step_indexes_destination_in_polyline_of_precision_6(request_route):
    route = request_route().json()

    point = polyline.decode(route["polyline"], 6)[route["steps"][-1]["pointIndex"]]
    assert point == pytest.approx((-33.861, 151.213), abs=0.001)


def test_shift_defaults_to_active_one(request_route, driver_client, fleet, shift_id):
    start_shift(driver_client, fleet, fleet.prime_mover, fleet.trailer, shiftId=shift_id)

    assert request_route(shiftId=None).json()["combination"]["heightM"] == 4.3


def test_shift_id_is_required_without_active_shift(request_route):
    assert get_error(request_route(shiftId=None)) == (422, "route_shift_required")


def test_missing_dimension_names_vehicle(request_route, fleet):
    fleet.update_row(fleet.trailer, height_m=None)

    expected = {"code": "route_dimensions_missing", "detail": "YT41KP has no heightM"}
    assert request_route().json() == expected


@pytest.mark.parametrize("values", [{"length_m": 53.5}, {"gross_mass_kg": 100_001}])
def test_dimension_out_of_range_is_refused(request_route, fleet, shift_id, values):
    fleet.update_row(Shift(id=UUID(shift_id)), **values)

    assert get_error(request_route()) == (422, "route_dimensions_unsupported")


def test_route_with_replaced_dimension_is_refused(request_route, valhalla):
    valhalla.warnings = [{"code": 500, "text": "length has been clamped"}]

    assert get_error(request_route()) == (422, "route_dimensions_unsupported")


@pytest.mark.parametrize(
    ("valhalla_code", "expected_code"),
    [
        (154, "route_too_long"),
        (170, "route_disconnected"),
        (171, "route_no_road_nearby"),
        (442, "route_not_found"),
    ],
)
def test_each_refusal_has_its_own_code(request_route, valhalla, valhalla_code, expected_code):
    valhalla.response = (400, {"error_code": valhalla_code, "error": "Refused"})

    assert get_error(request_route()) == (422, expected_code)


@pytest.mark.parametrize(
    "response",
    [(None, None), (502, "Bad gateway"), (200, {}), (400, {"error_code": 100, "error": "Syntax"})],
)
def test_unusable_response_is_an_outage(request_route, valhalla, response):
    valhalla.response = response

    assert get_error(request_route()) == (503, "routing_unavailable")


def test_routing_without_valhalla_url_is_not_configured(resources, fleet, shift_id):
    app = create_app(replace(resources, route_provider=ValhallaProvider(None)))
    client = SignedInClient(app, resources, fleet.driver)

    response = client.get("/route", params=build_route_params(shift_id))

    assert get_error(response) == (503, "routing_not_configured")


@pytest.mark.parametrize("text", ["", "Sydney", "-33.8", "151.2,-33.8", "nan,151", "1,2,3"])
def test_invalid_coordinates_are_refused(request_route, text):
    assert get_error(request_route(to=text)) == (422, "validation_failed")


def test_no_database_connection_is_held_during_routing(request_route, valhalla, resources):
    connection_counts = []
    valhalla.on_request = lambda: connection_counts.append(resources.engine.pool.checkedout())

    request_route()

    assert connection_counts == [0]
