from uuid import uuid4

import pytest

from tests.builders.api import get_error, get_json
from tests.builders.integrations import build_external_stop, create_key_client
from tests.builders.runsheets import deliver_stop
from tests.builders.shifts import plan_shift


@pytest.fixture
def shift_id(fleet):
    return plan_shift(fleet, fleet.driver, fleet.rigid)


def save_stop(key_client, shift_id, **overrides):
    return key_client.put("/v1/stops", json=build_external_stop(shift_id, **overrides))


def list_stops(manager_client, shift_id):
    return get_json(manager_client, f"/runsheets/{shift_id}")["stops"]


def test_shifts_of_a_day_are_listed(shift_id, key_client, manager_client):
    day = get_json(manager_client, f"/runsheets/{shift_id}")["date"]

    shifts = get_json(key_client, "/v1/shifts", date=day)["items"]

    assert [shift["id"] for shift in shifts] == [str(shift_id)]


def test_repeated_reference_updates_the_one_stop(shift_id, key_client, manager_client):
    save_stop(key_client, shift_id, items="8 pallets")

    save_stop(key_client, shift_id, items="9 pallets")

    assert [stop["items"] for stop in list_stops(manager_client, shift_id)] == ["9 pallets"]


def test_another_shift_moves_the_stop(shift_id, fleet, key_client, manager_client):
    next_shift_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)
    save_stop(key_client, shift_id)

    save_stop(key_client, next_shift_id)

    stop_counts = [len(list_stops(manager_client, each)) for each in (shift_id, next_shift_id)]
    assert stop_counts == [0, 1]


def test_refused_move_keeps_the_stop(shift_id, key_client, manager_client):
    save_stop(key_client, shift_id)

    save_stop(key_client, uuid4())

    assert len(list_stops(manager_client, shift_id)) == 1


def test_cancelled_stop_leaves_the_run_sheet(shift_id, key_client, manager_client):
    save_stop(key_client, shift_id)

    key_client.delete("/v1/stops", params={"reference": "ORDER-1"})

    assert list_stops(manager_client, shift_id) == []


def test_result_holds_the_proof(shift_id, key_client, manager_client, driver_client):
    save_stop(key_client, shift_id)
    deliver_stop(driver_client, list_stops(manager_client, shift_id)[0])

    result = get_json(key_client, "/v1/stops", reference="ORDER-1")

    assert (result["status"], result["proof"]["receiverName"]) == ("delivered", "Jo Marsh")


def test_reference_belongs_to_one_integration(shift_id, key_client, admin_client):
    save_stop(key_client, shift_id)

    response = create_key_client(admin_client).get("/v1/stops", params={"reference": "ORDER-1"})

    assert get_error(response) == (404, "not_found")
