from tests.builders.api import get_error, get_overview, get_vehicle, post_json
from tests.builders.shifts import (
    build_shift_close,
    build_vehicle_swap,
    close_shift,
    plan_shift,
    sign_pre_trips,
    start_shift,
)
from tests.builders.time import format_time


def test_swap_needs_a_pre_trip_only_for_the_joining_vehicle(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.prime_mover)
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.trailer, odometerKm=None)
    swap = build_vehicle_swap(shift["id"], [fleet.prime_mover, fleet.trailer], pre_trips)

    swapped = post_json(driver_client, "/shifts/swap", swap)

    assert swapped == {**shift, "trailerIds": [str(fleet.trailer.id)]}


def test_swap_without_a_pre_trip_is_refused(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    swap = build_vehicle_swap(shift["id"], [fleet.prime_mover], [])

    assert get_error(driver_client.post("/shifts/swap", json=swap)) == (409, "pre_trip_missing")


def test_swap_releases_the_previous_truck(fleet, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.prime_mover)
    swap = build_vehicle_swap(shift["id"], [fleet.prime_mover], pre_trips, endOdometerKm=100_080)

    post_json(driver_client, "/shifts/swap", swap)

    previous_truck = get_vehicle(manager_client, fleet.rigid)
    assert (previous_truck["status"], previous_truck["odometerKm"]) == ("available", 100_080)
    assert get_vehicle(manager_client, fleet.prime_mover)["status"] == "in_use"


def test_swap_arriving_after_the_close_leaves_no_vehicle_in_use(
    fleet, driver_client, manager_client
):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    close_shift(driver_client, shift["id"])
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.prime_mover)
    swap = build_vehicle_swap(shift["id"], [fleet.prime_mover], pre_trips)

    post_json(driver_client, "/shifts/swap", swap)

    assert get_vehicle(manager_client, fleet.prime_mover)["status"] == "available"


def test_close_releases_the_vehicle_with_its_odometer(fleet, driver_client, manager_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)

    close_shift(driver_client, shift["id"], odometerKm=100_250)

    vehicle = get_vehicle(manager_client, fleet.rigid)
    assert (vehicle["status"], vehicle["odometerKm"]) == ("available", 100_250)


def test_close_without_a_post_trip_is_marked_skipped(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)

    closed = close_shift(driver_client, shift["id"], postTripSkipReason="Dark yard")

    assert (closed["isPostTripSkipped"], closed["postTripSkipReason"]) == (True, "Dark yard")


def test_later_post_trip_clears_the_skip(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    close_shift(driver_client, shift["id"])

    sign_pre_trips(driver_client, fleet, fleet.rigid, kind="post", shiftId=shift["id"])

    assert get_overview(driver_client)["shifts"][0]["isPostTripSkipped"] is False


def test_close_of_a_closed_shift_stores_the_drivers_figures(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    close_shift(driver_client, shift["id"])

    closed = close_shift(
        driver_client, shift["id"], closedAt=format_time(hours=6), odometerKm=100_190
    )

    assert (closed["closedAt"], closed["endOdometerKm"]) == (format_time(hours=6), 100_190)


def test_shift_cannot_close_before_it_started(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)

    closed = close_shift(driver_client, shift["id"], closedAt=format_time(hours=-1))

    assert closed["closedAt"] == shift["startedAt"]


def test_planned_shift_cannot_be_closed(fleet, driver_client):
    close = build_shift_close(plan_shift(fleet, fleet.driver, fleet.rigid))

    assert get_error(driver_client.post("/shifts/close", json=close)) == (409, "shift_not_started")
