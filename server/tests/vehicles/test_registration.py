import pytest

from tests.builders.api import get_error, get_json, get_overview, get_vehicle, post_json
from tests.builders.defects import report_defect
from tests.builders.shifts import plan_shift, sign_pre_trips, start_shift
from tests.builders.vehicles import build_vehicle_details, update_vehicle


def register_vehicle(client, **overrides):
    return client.post("/vehicles", json=build_vehicle_details(**overrides))


def archive_vehicle(client, vehicle):
    return client.post(f"/vehicles/{vehicle.id}/archive")


def test_rego_is_normalised(admin_client):
    assert register_vehicle(admin_client, rego=" xn-55 ta").json()["rego"] == "XN55TA"


def test_duplicate_rego_is_refused(admin_client):
    assert get_error(register_vehicle(admin_client, rego="xb 18 rd")) == (409, "rego_taken")


def test_another_operator_can_use_the_same_rego(admin_client, other_fleet, create_client):
    register_vehicle(admin_client)

    assert register_vehicle(create_client(other_fleet.admin)).status_code == 200


@pytest.mark.parametrize(
    "details",
    [{"rego": "--"}, {"rego": "XN/55"}, {"heightM": 43}, {"grossMassKg": 22}, {"regoState": "NZ"}],
    ids=str,
)
def test_invalid_detail_is_refused(admin_client, details):
    assert get_error(register_vehicle(admin_client, **details)) == (422, "validation_failed")


def test_drivers_receive_a_registered_vehicle(admin_client, driver_client):
    register_vehicle(admin_client)

    assert "XN55TA" in [vehicle["rego"] for vehicle in get_overview(driver_client)["vehicles"]]


def test_edit_is_saved(fleet, admin_client):
    update_vehicle(admin_client, fleet.rigid, heightM=3.9)

    assert get_vehicle(admin_client, fleet.rigid)["heightM"] == 3.9


def test_edit_cannot_take_another_vehicles_rego(fleet, admin_client):
    response = update_vehicle(admin_client, fleet.rigid, rego=fleet.trailer.rego)

    assert get_error(response) == (409, "rego_taken")


def test_type_is_locked_by_an_inspection(fleet, admin_client, driver_client):
    sign_pre_trips(driver_client, fleet, fleet.rigid)

    response = update_vehicle(admin_client, fleet.rigid, type="trailer")

    assert get_error(response) == (409, "vehicle_type_locked")


def test_vehicle_in_use_cannot_be_archived_even_when_out_of_service(
    fleet, admin_client, driver_client
):
    start_shift(driver_client, fleet, fleet.rigid)
    report_defect(driver_client, fleet.rigid, "major")

    assert get_error(archive_vehicle(admin_client, fleet.rigid)) == (409, "vehicle_in_use")


def test_restore_returns_a_vehicle_to_the_list(fleet, admin_client):
    archive_vehicle(admin_client, fleet.rigid)

    post_json(admin_client, f"/vehicles/{fleet.rigid.id}/restore", None)

    assert len(get_json(admin_client, "/vehicles", type="rigid")["items"]) == 1


def test_restore_is_refused_when_the_rego_was_reused(fleet, admin_client):
    archive_vehicle(admin_client, fleet.rigid)
    register_vehicle(admin_client, rego=fleet.rigid.rego)

    response = admin_client.post(f"/vehicles/{fleet.rigid.id}/restore")

    assert get_error(response) == (409, "rego_taken")


def test_overview_lists_the_planned_shifts_that_archiving_affects(fleet, admin_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=-24)
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)

    overview = get_json(admin_client, f"/vehicles/{fleet.rigid.id}/overview")

    assert [shift["id"] for shift in overview["plannedShifts"]] == [shift_id]
