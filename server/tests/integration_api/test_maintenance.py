from tests.builders.api import get_json, get_vehicle, list_alert_conditions, post_json
from tests.builders.defects import repair_defect, report_defect
from tests.builders.integrations import build_external_repair
from tests.builders.vehicles import build_service_record


def propose_repair(key_client, defect_id):
    return post_json(key_client, "/v1/repairs", build_external_repair(defect_id))


def test_unresolved_defect_is_listed(fleet, driver_client, key_client):
    defect_id = report_defect(driver_client, fleet.rigid)

    assert [each["id"] for each in get_json(key_client, "/v1/defects")["items"]] == [str(defect_id)]


def test_service_record_names_the_integration(fleet, key_client, manager_client):
    post_json(key_client, "/v1/service-records", build_service_record(fleet.rigid))

    [entry] = get_json(manager_client, f"/vehicles/{fleet.rigid.id}/timeline")["items"]

    assert entry["record"]["recordedByName"] == "Depot system"


def test_repair_does_not_return_the_vehicle_to_service(
    fleet, driver_client, key_client, manager_client
):
    propose_repair(key_client, report_defect(driver_client, fleet.rigid))

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_repair_asks_managers_to_sign(fleet, driver_client, key_client, manager_client):
    propose_repair(key_client, report_defect(driver_client, fleet.rigid))

    assert "repair_proposed" in list_alert_conditions(manager_client)


def test_signing_ends_the_request(fleet, driver_client, key_client, manager_client):
    defect_id = report_defect(driver_client, fleet.rigid)
    propose_repair(key_client, defect_id)

    repair_defect(fleet, defect_id)

    assert list_alert_conditions(manager_client) == []


def test_repeated_repair_is_stored_once(fleet, driver_client, key_client):
    defect_id = report_defect(driver_client, fleet.rigid)

    assert propose_repair(key_client, defect_id) == propose_repair(key_client, defect_id)
