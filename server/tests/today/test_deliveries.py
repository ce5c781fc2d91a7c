from tests.builders.api import get_json
from tests.builders.runsheets import add_stop, build_failure, deliver_stop, plan_stop
from tests.builders.sync import build_item, sync_items


def get_deliveries(client):
    return get_json(client, "/today/deliveries")


def test_totals_cover_todays_stops(fleet, manager_client, driver_client):
    stop = plan_stop(fleet, manager_client)
    add_stop(manager_client, stop["runSheetId"])
    deliver_stop(driver_client, stop)

    assert get_deliveries(manager_client) == {
        "runSheetCount": 1,
        "stopCount": 2,
        "deliveredCount": 1,
        "failedCount": 0,
        "latestFailure": None,
    }


def test_tomorrows_stops_are_left_out(fleet, manager_client):
    plan_stop(fleet, manager_client, start_hours=24)

    assert get_deliveries(manager_client)["stopCount"] == 0


def test_another_operators_stops_are_left_out(fleet, other_fleet, manager_client, create_client):
    plan_stop(fleet, manager_client)

    assert get_deliveries(create_client(other_fleet.manager))["stopCount"] == 0


def test_failure_names_its_site_and_driver(fleet, manager_client, driver_client):
    stop = plan_stop(fleet, manager_client)

    sync_items(driver_client, build_item("stop_failures", build_failure(stop)))

    assert get_deliveries(manager_client)["latestFailure"] == {
        "shiftId": stop["runSheetId"],
        "siteName": stop["siteName"],
        "driverName": fleet.driver.name,
    }
