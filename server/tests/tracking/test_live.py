from unittest.mock import Mock

from sqlalchemy import event

from tests.builders.fatigue import scan_after, sync_changes
from tests.builders.runsheets import deliver_stop
from tests.builders.shifts import start_shift
from tests.builders.time import NOW, format_time
from tests.builders.tracking import get_live_vehicle, list_live_vehicles


def list_regos(manager_client):
    return [item["vehicle"]["rego"] for item in list_live_vehicles(manager_client)]


def count_live_queries(manager_client, engine):
    listener = Mock()
    event.listen(engine, "after_cursor_execute", listener)
    list_live_vehicles(manager_client)
    event.remove(engine, "after_cursor_execute", listener)
    return listener.call_count


def test_lists_the_operators_powered_vehicles(manager_client, other_fleet):
    assert list_regos(manager_client) == ["XB18RD", "XQ72LM"]


def test_omits_archived_vehicles(manager_client, fleet):
    fleet.update_row(fleet.rigid, archived_at=NOW)

    assert list_regos(manager_client) == ["XQ72LM"]


def test_vehicle_on_shift_has_its_driver_and_trailers(driver_client, manager_client, fleet):
    shift = start_shift(driver_client, fleet, fleet.prime_mover, fleet.trailer)

    item = get_live_vehicle(manager_client, fleet.prime_mover)

    assert item["shiftId"] == shift["id"]
    assert item["driver"]["name"] == "Mia Nguyen"
    assert item["trailerRegos"] == ["YT41KP"]


def test_vehicle_on_shift_has_its_drivers_fatigue(driver_client, manager_client, fleet, resources):
    start_shift(driver_client, fleet, fleet.rigid)
    sync_changes(driver_client, ("drive", 0))
    scan_after(resources, minutes=290)

    assert get_live_vehicle(manager_client, fleet.rigid)["fatigue"] == {
        "activity": "drive",
        "restDueAt": format_time(minutes=315),
        "severity": "warn",
    }


def test_vehicle_on_shift_has_its_progress(stops, driver_client, manager_client, fleet, clock):
    start_shift(driver_client, fleet, fleet.rigid, shiftId=stops[0]["runSheetId"])
    clock.advance(hours=3)
    deliver_stop(driver_client, stops[0])

    progress = get_live_vehicle(manager_client, fleet.rigid)["progress"]

    assert progress == {"stopCount": 3, "completedCount": 1}


def test_query_count_is_constant(driver_client, other_driver_client, manager_client, fleet):
    engine = fleet.resources.engine
    start_shift(driver_client, fleet, fleet.rigid)
    expected = count_live_queries(manager_client, engine)

    start_shift(other_driver_client, fleet, fleet.prime_mover, fleet.trailer)

    assert count_live_queries(manager_client, engine) == expected
