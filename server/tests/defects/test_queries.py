import pytest

from tests.builders.api import get_json
from tests.builders.defects import defer_defect_until, repair_defect, report_defect
from tests.builders.shifts import plan_shift


@pytest.fixture
def mixed_defects(fleet, driver_client):
    report_defect(driver_client, fleet.trailer, itemCode="brakes")
    report_defect(driver_client, fleet.rigid, "minor", itemCode="lights")
    defer_defect_until(fleet, report_defect(driver_client, fleet.rigid, "minor", itemCode="tyres"))
    repair_defect(fleet, report_defect(driver_client, fleet.rigid, itemCode="fluids"))


def list_item_codes(client, **params):
    return [item["itemCode"] for item in get_json(client, "/defects", **params)["items"]]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["brakes", "lights", "tyres", "fluids"]),
        ({"status": ["open", "deferred"]}, ["brakes", "lights", "tyres"]),
        ({"severity": "major"}, ["brakes", "fluids"]),
    ],
)
def test_list_puts_the_most_urgent_match_first(mixed_defects, manager_client, params, expected):
    assert list_item_codes(manager_client, **params) == expected


def test_list_filters_by_vehicle(mixed_defects, fleet, manager_client):
    assert list_item_codes(manager_client, vehicleId=str(fleet.trailer.id)) == ["brakes"]


def test_next_page_continues_the_order(mixed_defects, manager_client):
    cursor = get_json(manager_client, "/defects", limit=2)["nextCursor"]

    assert list_item_codes(manager_client, cursor=cursor) == ["tyres", "fluids"]


def test_history_holds_each_steps_evidence(fleet, driver_client, manager_client):
    defect_id = report_defect(driver_client, fleet.rigid)
    repair_defect(fleet, defect_id)

    report, repair = get_json(manager_client, f"/defects/{defect_id}")["events"]

    assert (report["actorName"], len(report["photos"])) == (fleet.driver.name, 1)
    assert (repair["repairer"], repair["cost"]) == ("Workshop", "120.50")


def test_detail_names_the_other_open_major_defects(fleet, driver_client, manager_client):
    report_defect(driver_client, fleet.rigid, itemCode="tyres")
    report_defect(driver_client, fleet.rigid, "minor", itemCode="lights")
    defect_id = report_defect(driver_client, fleet.rigid)

    others = get_json(manager_client, f"/defects/{defect_id}")["otherMajorDefects"]

    assert [other["itemCode"] for other in others] == ["tyres"]


@pytest.mark.parametrize(("severity", "expected_count"), [("major", 1), ("minor", 0)])
def test_only_a_major_defect_affects_planned_shifts(
    fleet, driver_client, manager_client, severity, expected_count
):
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover, fleet.trailer, start_hours=24)
    defect_id = report_defect(driver_client, fleet.trailer, severity)

    shifts = get_json(manager_client, f"/defects/{defect_id}")["affectedShifts"]

    assert len(shifts) == expected_count


def test_report_options_use_the_checklist_of_the_vehicles_type(fleet, manager_client):
    options = get_json(manager_client, f"/vehicles/{fleet.trailer.id}/defect-report-options")

    assert options["checklist"]["vehicleType"] == "trailer"
