import pytest

from haulbook.shifts.models import ShiftStatus
from tests.builders.api import post_json
from tests.builders.fleetbase import build_payload, build_place, build_vehicle, build_waypoint
from tests.builders.integrations import get_only_integration
from tests.builders.runsheets import build_failure, build_site, change_shift
from tests.builders.shifts import plan_shift
from tests.builders.time import format_time


@pytest.fixture
def order(fleetbase):
    return fleetbase.add_order()


def test_order_goes_to_the_shift_of_its_vehicle(fleetbase, poll_stops):
    fleetbase.add_order(vehicle_assigned=build_vehicle("xb 18 rd"))

    assert [stop["consignmentNo"] for stop in poll_stops()] == ["SF1"]


def test_order_without_a_vehicle_goes_to_the_shift_of_its_driver(fleetbase, fleet, poll_stops):
    driver = {"id": "driver_1", "email": fleet.driver.email.upper()}
    fleetbase.add_order(vehicle_assigned=None, driver_assigned=driver)

    assert len(poll_stops()) == 1


def test_order_after_midnight_goes_to_the_night_shift(fleetbase, fleet, poll_stops):
    night_shift_id = plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=12)
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)
    fleetbase.add_order(scheduled_at=format_time(hours=17))

    assert len(poll_stops(night_shift_id)) == 1


def test_repeated_poll_changes_nothing(order, poll_stops):
    assert poll_stops() == poll_stops()


def test_changed_order_updates_its_stop(order, poll_stops):
    poll_stops()

    order["notes"] = "Use gate 2"

    assert [stop["instructions"] for stop in poll_stops()] == ["Use gate 2"]


def test_rescheduled_order_moves_its_stop(order, fleet, poll_stops):
    next_shift_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)
    poll_stops()

    order["scheduled_at"] = format_time(hours=26)

    assert [len(poll_stops()), len(poll_stops(next_shift_id))] == [0, 1]


@pytest.mark.parametrize(
    "change",
    [
        {"status": "canceled"},
        {"scheduled_at": format_time(days=30)},
        {"vehicle_assigned": build_vehicle("ZZ99ZZ")},
    ],
)
def test_order_that_leaves_the_shift_loses_its_stop(change, order, poll_stops):
    poll_stops()

    order.update(change)

    assert poll_stops() == []


def test_deleted_order_loses_its_stop(order, fleetbase, poll_stops):
    poll_stops()

    fleetbase.orders.clear()

    assert poll_stops() == []


def test_removed_waypoint_loses_its_stop(fleetbase, poll_stops):
    order = fleetbase.add_order(payload=build_payload(waypoints=[build_waypoint("place_a")]))
    poll_stops()

    order["payload"]["waypoints"] = []

    assert [stop["siteName"] for stop in poll_stops()] == ["Hume Produce Markets"]


def test_unchanged_order_keeps_a_managers_edit(order, poll_stops, manager_client):
    [stop] = poll_stops()

    manager_client.put(f"/stops/{stop['id']}", json=build_site(siteName="Rear dock"))

    assert [stop["siteName"] for stop in poll_stops()] == ["Rear dock"]


def test_unchanged_order_keeps_a_managers_removal(order, poll_stops, manager_client):
    [stop] = poll_stops()

    manager_client.delete(f"/stops/{stop['id']}")

    assert poll_stops() == []


def test_order_of_a_cancelled_shift_moves_to_its_replacement(order, fleet, poll_stops):
    change_shift(fleet, poll_stops()[0], status=ShiftStatus.CANCELLED)

    replacement_id = plan_shift(fleet, fleet.other_driver, fleet.rigid)

    assert len(poll_stops(replacement_id)) == 1


def test_rescheduled_failure_becomes_a_new_stop(order, poll_stops, driver_client):
    post_json(driver_client, "/stops/fail", build_failure(poll_stops()[0]))

    order["scheduled_at"] = format_time(hours=6)

    assert [stop["status"] for stop in poll_stops()] == ["failed", "pending"]


def test_order_without_a_shift_is_explained(fleetbase, poll_stops, admin_client):
    fleetbase.add_order(vehicle_assigned=build_vehicle("XQ72LM"))

    poll_stops()

    assert get_only_integration(admin_client)["lastErrorDetail"] == (
        "Orders not imported: 1. 'SF1': no open shift on 2026-03-10 has vehicle XQ72LM."
    )


def test_order_is_imported_once_its_shift_exists(fleetbase, fleet, poll_stops):
    fleetbase.add_order(vehicle_assigned=build_vehicle("XQ72LM"))
    poll_stops()

    new_shift_id = plan_shift(fleet, fleet.other_driver, fleet.prime_mover)

    assert len(poll_stops(new_shift_id)) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"vehicle_assigned": None},
        {"payload": "unexpected"},
        {"payload": build_payload(dropoff=build_place(name=None, address=None))},
        {"notes": "null\x00byte"},
    ],
)
def test_unusable_order_does_not_block_the_next(overrides, fleetbase, poll_stops):
    fleetbase.add_order(**overrides)
    fleetbase.add_order()

    assert [stop["consignmentNo"] for stop in poll_stops()] == ["SF2"]
