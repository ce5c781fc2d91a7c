import pytest
from sqlalchemy import select

from haulbook.audit.models import AuditEntry
from tests.builders.api import get_error, get_json
from tests.builders.defects import repair_defect, report_defect
from tests.builders.fleet import ODOMETER_KM
from tests.builders.shifts import sign_pre_trips, start_shift
from tests.builders.time import format_time
from tests.builders.vehicles import add_service_record, save_odometer


def get_timeline(client, vehicle, **params):
    return get_json(client, f"/vehicles/{vehicle.id}/timeline", **params)


def get_vehicle_overview(client, vehicle):
    return get_json(client, f"/vehicles/{vehicle.id}/overview")


@pytest.fixture
def vehicle(fleet, driver_client, manager_client):
    """Has, newest first: a service and an inspection at one instant, a defect and a service."""
    add_service_record(manager_client, fleet.rigid, date="2026-01-05")
    report_defect(driver_client, fleet.rigid, "minor", reportedAt=format_time(hours=-30))
    sign_pre_trips(driver_client, fleet, fleet.rigid, signedAt=format_time())
    add_service_record(manager_client, fleet.rigid)
    return fleet.rigid


def test_timeline_merges_records_newest_first(vehicle, manager_client):
    types = [entry["type"] for entry in get_timeline(manager_client, vehicle)["items"]]

    assert (sorted(types[:2]), types[2:]) == (["inspection", "service"], ["defect", "service"])


@pytest.mark.parametrize("limit", [1, 2, 3])
def test_pages_hold_every_entry_once(vehicle, manager_client, limit):
    page = get_timeline(manager_client, vehicle, limit=limit)
    entries = page["items"]
    while page["nextCursor"]:
        page = get_timeline(manager_client, vehicle, limit=limit, cursor=page["nextCursor"])
        entries += page["items"]

    assert entries == get_timeline(manager_client, vehicle)["items"]


def test_type_filter_selects_one_source(vehicle, manager_client):
    entries = get_timeline(manager_client, vehicle, type="service")["items"]

    assert [entry["record"]["date"] for entry in entries] == ["2026-03-10", "2026-01-05"]


def test_timeline_omits_other_vehicles(vehicle, fleet, manager_client):
    assert get_timeline(manager_client, fleet.trailer)["items"] == []


def test_overview_names_the_current_driver(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.prime_mover, fleet.trailer)

    [shift] = get_vehicle_overview(manager_client, fleet.trailer)["activeShifts"]

    assert shift["driver"]["name"] == "Mia Nguyen"


def test_overview_lists_only_unresolved_defects(fleet, driver_client, manager_client):
    repair_defect(fleet, report_defect(driver_client, fleet.rigid))
    report_defect(driver_client, fleet.rigid, "minor", itemCode="lights")

    defects = get_vehicle_overview(manager_client, fleet.rigid)["openDefects"]

    assert [defect["itemCode"] for defect in defects] == ["lights"]


def test_higher_reading_needs_no_reason(fleet, manager_client):
    response = save_odometer(manager_client, fleet.rigid, ODOMETER_KM + 50)

    assert response.json()["odometerKm"] == ODOMETER_KM + 50


def test_lower_reading_needs_a_reason(fleet, manager_client):
    response = save_odometer(manager_client, fleet.rigid, ODOMETER_KM - 1, reason=" ")

    assert get_error(response) == (409, "odometer_reason_required")


def test_correction_is_audited_with_its_reason(fleet, manager_client):
    save_odometer(manager_client, fleet.rigid, 10_000, reason="Extra zero")

    with fleet.open_context(fleet.manager) as context:
        details = context.session.scalar(
            select(AuditEntry.details).where(AuditEntry.action == "vehicle.odometer_corrected")
        )

    assert details == {"fromKm": ODOMETER_KM, "toKm": 10_000, "reason": "Extra zero"}
