from tests.builders.api import get_json
from tests.builders.defects import report_defect
from tests.builders.inspections import build_defect_answer, build_inspection, sign_inspections
from tests.builders.shifts import close_shift, plan_shift, sign_pre_trips, start_shift
from tests.builders.time import format_time


def test_date_is_the_operators(manager_client):
    assert get_json(manager_client, "/today")["date"] == "2026-03-10"


def test_counts_cover_todays_shifts(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.rigid)
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover, start_hours=4)
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover, start_hours=24)

    today = get_json(manager_client, "/today")

    assert (today["preTripsSigned"], today["preTripsExpected"]) == (1, 2)
    assert (today["onRoadCount"], today["vehicleCount"]) == (1, 3)


def test_missing_pre_trip_names_the_uninspected_vehicle(fleet, driver_client, manager_client):
    plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer, start_hours=-1)
    sign_pre_trips(driver_client, fleet, fleet.prime_mover)

    [row] = get_json(manager_client, "/today")["missingPreTrips"]

    assert (row["vehicle"]["rego"], row["dueAt"]) == ("YT41KP", format_time(hours=-1))


def test_pre_trip_is_not_missing_before_the_shift_is_due(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=1)

    assert get_json(manager_client, "/today")["missingPreTrips"] == []


def test_multi_day_shift_needs_a_new_pre_trip(fleet, clock, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(hours=25)

    [row] = get_json(manager_client, "/today")["missingPreTrips"]

    assert row["shiftId"] == shift["id"]


def test_skipped_post_trip_is_listed(fleet, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    close_shift(driver_client, shift["id"], postTripSkipReason="Dark yard")

    [row] = get_json(manager_client, "/today")["skippedPostTrips"]

    assert (row["driver"]["name"], row["reason"]) == ("Mia Nguyen", "Dark yard")


def test_out_of_service_vehicle_lists_affected_shifts(fleet, driver_client, manager_client):
    shift_id = plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=24)
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major"))
    sign_inspections(driver_client, entry)

    [row] = get_json(manager_client, "/today")["outOfServiceVehicles"]

    assert (row["itemLabel"], row["inspectionId"]) == ("Brakes", entry["id"])
    assert [shift["id"] for shift in row["affectedShifts"]] == [shift_id]


def test_only_flagged_inspections_are_listed_as_flagged(fleet, driver_client, manager_client):
    sign_pre_trips(driver_client, fleet, fleet.prime_mover)
    flagged = sign_pre_trips(driver_client, fleet, fleet.rigid, startedAt=format_time(seconds=-38))

    assert get_json(manager_client, "/today")["flaggedInspections"] == flagged


def test_major_defect_is_not_repeated_as_an_alert(fleet, driver_client, manager_client):
    report_defect(driver_client, fleet.rigid)

    today = get_json(manager_client, "/today")

    assert (today["urgentAlerts"], today["otherAlertCount"]) == ([], 0)


def test_urgent_alert_names_the_driver_to_call(
    fleet, driver_client, other_driver_client, manager_client
):
    start_shift(driver_client, fleet, fleet.rigid)
    report_defect(other_driver_client, fleet.rigid, reportedAt=format_time(minutes=1))

    [alert] = get_json(manager_client, "/today")["urgentAlerts"]

    assert alert["driver"]["id"] == str(fleet.driver.id)


def test_minor_defect_counts_as_another_alert(fleet, driver_client, manager_client):
    report_defect(driver_client, fleet.rigid, "minor")

    today = get_json(manager_client, "/today")

    assert (today["urgentAlerts"], today["otherAlertCount"]) == ([], 1)
