from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from haulbook.runsheets import planning
from haulbook.runsheets.stops import find_external_stops
from haulbook.shifts.models import ShiftStatus
from tests.builders.api import get_error, post_json
from tests.builders.runsheets import (
    add_stop,
    build_site,
    build_stop,
    change_shift,
    deliver_stop,
    get_run_sheet,
    get_stop,
    plan_stop,
)
from tests.builders.time import format_time

EXTERNAL_REFERENCE = {"externalSource": "fleetbase", "externalReference": "order_1"}


def get_path(stop, suffix):
    return f"/runsheets/{stop['runSheetId']}/{suffix}"


def get_order(client, stop):
    return [(each["seq"], each["id"]) for each in get_run_sheet(client, stop)["stops"]]


def number_stops(*stops):
    return list(enumerate((stop["id"] for stop in stops), start=1))


def test_stops_are_numbered_in_order_of_addition(stops, manager_client):
    assert get_order(manager_client, stops[0]) == number_stops(*stops)


def test_repeated_addition_adds_one_stop(stop, manager_client):
    body = build_stop(windowStart="2026-03-10T12:30:00+11:00", weightKg=6400)
    post_json(manager_client, get_path(stop, "stops"), body)

    run_sheet = post_json(manager_client, get_path(stop, "stops"), body)

    assert run_sheet["progress"]["stopCount"] == 2


def test_same_id_with_other_content_is_refused(stop, manager_client):
    body = build_stop(id=stop["id"], address="3 Lackey Rd")

    assert get_error(manager_client.post(get_path(stop, "stops"), json=body)) == (
        409,
        "id_conflict",
    )


@pytest.mark.parametrize(
    "overrides",
    [
        {"address": " "},
        {"lat": -34.7},
        {"weightKg": -1},
        {"externalSource": "fleetbase"},
        {"windowStart": format_time(hours=2), "windowEnd": format_time(hours=1)},
    ],
)
def test_invalid_stop_is_refused(overrides, stop, manager_client):
    response = manager_client.post(get_path(stop, "stops"), json=build_stop(**overrides))

    assert get_error(response) == (422, "validation_failed")


def test_stop_above_the_limit_is_refused(stop, manager_client, monkeypatch):
    monkeypatch.setattr(planning, "MAX_STOPS_PER_RUN_SHEET", 1)

    response = manager_client.post(get_path(stop, "stops"), json=build_stop())

    assert get_error(response) == (422, "too_many_stops")


def test_cancelled_shift_takes_no_stop(fleet, stop, manager_client):
    change_shift(fleet, stop, status=ShiftStatus.CANCELLED)

    response = manager_client.post(get_path(stop, "stops"), json=build_stop())

    assert get_error(response) == (409, "shift_ended")


def test_external_reference_names_one_stop(fleet, manager_client):
    stop = plan_stop(fleet, manager_client, **EXTERNAL_REFERENCE)

    response = manager_client.post(get_path(stop, "stops"), json=build_stop(**EXTERNAL_REFERENCE))

    assert get_error(response) == (409, "external_reference_taken")


def test_removal_releases_the_external_reference(fleet, manager_client):
    stop = plan_stop(fleet, manager_client, **EXTERNAL_REFERENCE)
    manager_client.delete(f"/stops/{stop['id']}")

    replacement = add_stop(manager_client, stop["runSheetId"], **EXTERNAL_REFERENCE)

    with fleet.open_context(fleet.manager) as context:
        found = find_external_stops(context, "fleetbase", ["order_1"])
        assert str(found["order_1"].id) == replacement["id"]


def test_edit_reaches_the_driver(stop, manager_client, driver_client):
    manager_client.put(f"/stops/{stop['id']}", json=build_site(address="3 Lackey Rd"))

    assert get_stop(driver_client, stop)["address"] == "3 Lackey Rd"


def test_removal_closes_the_gap_in_the_order(stops, manager_client):
    manager_client.delete(f"/stops/{stops[1]['id']}")

    assert get_order(manager_client, stops[0]) == number_stops(stops[0], stops[2])


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_completed_stop_cannot_be_changed(method, stop, manager_client, driver_client):
    deliver_stop(driver_client, stop)

    response = manager_client.request(method, f"/stops/{stop['id']}", json=build_site())

    assert get_error(response) == (409, "stop_completed")


def test_reorder_renumbers_the_stops(stops, manager_client):
    stop_ids = [stop["id"] for stop in reversed(stops)]

    manager_client.put(get_path(stops[0], "order"), json={"stopIds": stop_ids})

    assert get_order(manager_client, stops[0]) == number_stops(*reversed(stops))


@pytest.mark.parametrize("indexes", [[1, 0], [0, 1, 1], [0, 1, 2, 2]])
def test_order_must_name_each_stop_once(indexes, stops, manager_client):
    body = {"stopIds": [stops[index]["id"] for index in indexes]}

    response = manager_client.put(get_path(stops[0], "order"), json=body)

    assert get_error(response) == (409, "stop_order_stale")


def test_concurrent_edits_keep_seq_contiguous(fleet, stops, create_client, manager_client):
    clients = [create_client(fleet.manager) for _ in range(6)]

    with ThreadPoolExecutor(len(clients)) as executor:
        for client in clients[:4]:
            executor.submit(add_stop, client, stops[0]["runSheetId"])
        for client, stop in zip(clients[4:], stops[:2], strict=True):
            executor.submit(client.delete, f"/stops/{stop['id']}")

    assert [seq for seq, _ in get_order(manager_client, stops[0])] == [1, 2, 3, 4, 5]


@pytest.mark.parametrize(("source", "expected_km"), [("manager", 195), ("route", None)])
def test_new_stop_discards_only_a_route_distance(source, expected_km, stop, manager_client):
    manager_client.put(get_path(stop, "distance"), json={"plannedKm": 195, "source": source})

    add_stop(manager_client, stop["runSheetId"])

    assert get_run_sheet(manager_client, stop)["plannedKm"] == expected_km


def test_moved_shift_keeps_local_window_across_daylight_saving(fleet, manager_client):
    stop = plan_stop(fleet, manager_client, windowStart="2026-03-10T12:30:00+11:00")

    change_shift(fleet, stop, delay=timedelta(days=31))

    assert get_stop(manager_client, stop)["windowStart"] == "2026-04-10T02:30:00Z"
