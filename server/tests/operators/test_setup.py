from tests.builders.api import get_json
from tests.builders.inspections import build_inspection, sign_inspections
from tests.builders.time import NOW


def get_progress(client):
    return get_json(client, "/operator/setup")


def test_fleet_without_inspections_has_steps_left(manager_client):
    assert get_progress(manager_client) == {
        "hasVehicle": True,
        "hasPoweredVehicle": True,
        "hasDriver": True,
        "hasSignedInDriver": True,
        "hasOfficePhone": False,
        "hasInspection": False,
    }


def test_trailer_alone_is_not_a_powered_vehicle(fleet, manager_client):
    for vehicle in (fleet.rigid, fleet.prime_mover):
        fleet.update_row(vehicle, archived_at=NOW)

    progress = get_progress(manager_client)

    assert (progress["hasVehicle"], progress["hasPoweredVehicle"]) == (True, False)


def test_deactivated_drivers_do_not_count(fleet, manager_client):
    for driver in (fleet.driver, fleet.other_driver):
        fleet.update_row(driver, active=False)

    assert not get_progress(manager_client)["hasDriver"]


def test_driver_with_a_one_time_password_has_not_signed_in(fleet, manager_client):
    for driver in (fleet.driver, fleet.other_driver):
        fleet.update_row(driver, one_time_password_expires_at=NOW)

    assert not get_progress(manager_client)["hasSignedInDriver"]


def test_inspection_completes_only_its_own_operators_setup(
    fleet, other_fleet, driver_client, manager_client, create_client
):
    sign_inspections(driver_client, build_inspection(fleet, fleet.rigid))

    assert get_progress(manager_client)["hasInspection"]
    assert not get_progress(create_client(other_fleet.manager))["hasInspection"]
