from tests.builders.api import get_error, get_json
from tests.builders.routing import DEPOT_LAT, RECORDED_KM, add_located_stops
from tests.builders.runsheets import add_stop


def route_run_sheet(manager_client, shift_id):
    return manager_client.post(f"/runsheets/{shift_id}/route")


def test_sum_of_legs_is_stored_as_planned_distance(manager_client, shift_id):
    add_located_stops(manager_client, shift_id, stop_count=3)

    route_run_sheet(manager_client, shift_id)

    run_sheet = get_json(manager_client, f"/runsheets/{shift_id}")
    assert run_sheet["plannedKm"] == round(4 * RECORDED_KM, 1)
    assert run_sheet["plannedKmSource"] == "route"


def test_long_run_sheet_is_routed_in_order_in_overlapping_requests(
    manager_client, shift_id, valhalla
):
    lats = [stop["lat"] for stop in add_located_stops(manager_client, shift_id, stop_count=21)]

    route_run_sheet(manager_client, shift_id)

    batches = [[each["lat"] for each in request["locations"]] for request in valhalla.requests]
    assert batches == [[DEPOT_LAT, *lats[:19]], [*lats[18:], DEPOT_LAT]]


def test_single_stop_is_routed_from_the_depot_and_back(manager_client, shift_id, valhalla):
    [stop] = add_located_stops(manager_client, shift_id, stop_count=1)

    route_run_sheet(manager_client, shift_id)

    [request] = valhalla.requests
    assert [each["lat"] for each in request["locations"]] == [DEPOT_LAT, stop["lat"], DEPOT_LAT]


def test_operator_without_depot_is_refused(manager_client, shift_id, fleet):
    add_located_stops(manager_client, shift_id, stop_count=2)
    fleet.update_row(fleet.operator, depot_lat=None, depot_lng=None)

    assert get_error(route_run_sheet(manager_client, shift_id)) == (422, "route_depot_missing")


def test_run_sheet_without_stops_is_refused(manager_client, shift_id):
    assert get_error(route_run_sheet(manager_client, shift_id)) == (422, "route_too_few_stops")


def test_stop_without_coordinates_is_refused(manager_client, shift_id):
    add_located_stops(manager_client, shift_id, stop_count=2)
    add_stop(manager_client, shift_id)

    assert get_error(route_run_sheet(manager_client, shift_id)) == (422, "route_stop_not_located")


def test_change_during_routing_is_a_conflict(manager_client, shift_id, valhalla, fleet):
    add_located_stops(manager_client, shift_id, stop_count=2)
    valhalla.on_request = lambda: fleet.update_row(fleet.trailer, height_m=4.6)

    assert get_error(route_run_sheet(manager_client, shift_id)) == (409, "route_stale")
