"""Which drivers are told that a vehicle changed."""

from haulbook.defects.reporting import submit_defect_report
from haulbook.defects.schemas import DefectReportCreate
from haulbook.vehicles.schemas import OdometerUpdate
from haulbook.vehicles.service import save_odometer
from tests.builders.api import post_json
from tests.builders.defects import build_defect_report, report_defect
from tests.builders.fleet import ODOMETER_KM
from tests.builders.shifts import plan_shift, sign_pre_trips, start_shift


def get_overview_audiences(context):
    return {event.audience for event in context.events if event.resource == "driverOverview"}


def report_defect_and_get_audiences(fleet, vehicle):
    with fleet.open_context(fleet.manager) as context:
        submit_defect_report(context, DefectReportCreate(**build_defect_report(vehicle)))
    return get_overview_audiences(context)


def list_synced_vehicle_ids(driver_client):
    return [each["id"] for each in post_json(driver_client, "/sync", {"items": []})["vehicles"]]


def test_defect_notifies_the_driver_on_shift(fleet, driver_client, clock):
    start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(days=2)

    assert report_defect_and_get_audiences(fleet, fleet.rigid) == {fleet.driver.id}


def test_defect_notifies_a_rostered_driver(fleet):
    plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer, start_hours=48)

    assert report_defect_and_get_audiences(fleet, fleet.trailer) == {fleet.driver.id}


def test_defect_notifies_a_driver_who_has_just_inspected(fleet, driver_client):
    sign_pre_trips(driver_client, fleet, fleet.rigid)

    assert report_defect_and_get_audiences(fleet, fleet.rigid) == {fleet.driver.id}


def test_defect_skips_a_driver_who_inspected_days_ago(fleet, driver_client, clock):
    sign_pre_trips(driver_client, fleet, fleet.rigid)
    clock.advance(days=2)

    assert report_defect_and_get_audiences(fleet, fleet.rigid) == set()


def test_defect_skips_the_driver_of_another_vehicle(fleet, driver_client):
    start_shift(driver_client, fleet, fleet.prime_mover)

    assert report_defect_and_get_audiences(fleet, fleet.rigid) == set()


def test_odometer_reading_notifies_only_the_vehicles_drivers(fleet):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover)

    with fleet.open_context(fleet.manager) as context:
        save_odometer(context, fleet.rigid.id, OdometerUpdate(odometer_km=ODOMETER_KM + 10))

    assert get_overview_audiences(context) == {fleet.driver.id}


def test_sync_lists_the_drivers_own_vehicle(fleet, driver_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover)

    assert list_synced_vehicle_ids(driver_client) == [str(fleet.rigid.id)]


def test_sync_lists_any_out_of_service_vehicle(fleet, driver_client, other_driver_client):
    report_defect(other_driver_client, fleet.trailer)

    assert list_synced_vehicle_ids(driver_client) == [str(fleet.trailer.id)]
