from sqlalchemy import select

from haulbook.audit.models import AuditEntry
from tests.builders.api import get_error, get_json, get_vehicle, post_json
from tests.builders.defects import report_defect
from tests.builders.shifts import close_shift, plan_shift, start_shift

REASON = {"reason": "Phone is flat"}


def test_detail_separates_the_plan_from_what_was_used(fleet, driver_client, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.prime_mover)
    start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    shift = get_json(manager_client, f"/shifts/{shift_id}")

    assert [vehicle["rego"] for vehicle in shift["plannedVehicles"]] == [fleet.prime_mover.rego]
    assert [use["vehicle"]["rego"] for use in shift["uses"]] == [fleet.rigid.rego]


def test_detail_lists_the_pre_trip_of_an_unrostered_start(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]

    inspections = get_json(manager_client, f"/shifts/{shift_id}")["inspections"]

    assert [inspection["kind"] for inspection in inspections] == ["pre"]


def test_manager_close_frees_the_vehicle(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]

    post_json(manager_client, f"/shifts/{shift_id}/close", REASON)

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "available"


def test_manager_close_keeps_a_vehicle_out_of_service(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]
    report_defect(driver_client, fleet.rigid)

    post_json(manager_client, f"/shifts/{shift_id}/close", REASON)

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_manager_close_is_audited_with_its_reason(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]

    post_json(manager_client, f"/shifts/{shift_id}/close", REASON)

    with fleet.open_context(fleet.admin) as context:
        entry = context.session.scalars(select(AuditEntry)).one()
        assert (entry.action, entry.details) == ("shift.closed", REASON)


def test_manager_cannot_close_a_planned_shift(fleet, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)

    response = manager_client.post(f"/shifts/{shift_id}/close", json=REASON)

    assert get_error(response) == (409, "shift_not_active")


def test_drivers_late_close_replaces_the_managers(fleet, driver_client, manager_client):
    shift_id = start_shift(driver_client, fleet, fleet.rigid)["id"]
    post_json(manager_client, f"/shifts/{shift_id}/close", REASON)

    close_shift(driver_client, shift_id, odometerKm=99_400)

    shift = get_json(manager_client, f"/shifts/{shift_id}")
    assert (shift["endOdometerKm"], shift["managerCloseReason"]) == (99_400, None)
