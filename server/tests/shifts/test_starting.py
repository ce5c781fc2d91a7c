import pytest
from sqlalchemy import update

from haulbook.shifts.models import Shift, ShiftStatus
from tests.builders.api import (
    get_error,
    get_overview,
    get_vehicle,
    list_alert_conditions,
    post_json,
)
from tests.builders.defects import repair_defect, report_defect
from tests.builders.inspections import build_defect_answer, build_inspection, sign_inspections
from tests.builders.shifts import (
    build_shift_start,
    close_shift,
    plan_shift,
    sign_pre_trips,
    start_shift,
)
from tests.builders.time import format_time


def list_driver_conditions(driver_client):
    return [alert["condition"] for alert in get_overview(driver_client)["alerts"]]


def test_planned_shift_starts_after_a_pre_trip(fleet, driver_client, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)

    shift = start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    assert (shift["id"], shift["status"]) == (shift_id, "active")
    assert get_vehicle(manager_client, fleet.rigid)["status"] == "in_use"
    assert list_alert_conditions(manager_client) == []


def test_unknown_shift_id_creates_an_unrostered_shift(fleet, driver_client):
    start = build_shift_start([fleet.rigid], sign_pre_trips(driver_client, fleet, fleet.rigid))

    shift = post_json(driver_client, "/shifts/start", start)

    assert (shift["id"], shift["plannedStart"]) == (start["shiftId"], None)


def test_start_needs_a_pre_trip_of_every_vehicle(fleet, driver_client):
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.prime_mover)
    start = build_shift_start([fleet.prime_mover, fleet.trailer], pre_trips)

    assert get_error(driver_client.post("/shifts/start", json=start)) == (409, "pre_trip_missing")


@pytest.mark.parametrize(
    "overrides", [{"kind": "post"}, {"signedAt": format_time(hours=-10)}], ids=["post", "yesterday"]
)
def test_other_inspection_does_not_open_the_gate(fleet, driver_client, overrides):
    inspections = sign_pre_trips(driver_client, fleet, fleet.rigid, **overrides)

    response = driver_client.post(
        "/shifts/start", json=build_shift_start([fleet.rigid], inspections)
    )

    assert get_error(response) == (409, "pre_trip_missing")


def test_same_day_follows_the_drivers_base_time_zone(fleet, driver_client):
    # 1 am in Sydney is the previous day in Perth, where the start is at 6 am.
    fleet.update_row(fleet.driver, base_time_zone="Australia/Perth")
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.rigid, signedAt=format_time(hours=-8))

    response = driver_client.post("/shifts/start", json=build_shift_start([fleet.rigid], pre_trips))

    assert get_error(response) == (409, "pre_trip_missing")


def test_another_drivers_pre_trip_does_not_open_the_gate(fleet, driver_client, other_driver_client):
    pre_trips = sign_pre_trips(other_driver_client, fleet, fleet.rigid)

    response = driver_client.post("/shifts/start", json=build_shift_start([fleet.rigid], pre_trips))

    assert get_error(response) == (409, "pre_trip_missing")


def test_pre_trip_with_a_major_defect_blocks_the_start(fleet, driver_client):
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major"))
    start = build_shift_start([fleet.rigid], sign_inspections(driver_client, entry))

    response = driver_client.post("/shifts/start", json=start)

    assert get_error(response) == (409, "pre_trip_has_major_defect")


def test_trailer_cannot_lead_a_shift(fleet, driver_client):
    start = build_shift_start([fleet.trailer], sign_pre_trips(driver_client, fleet, fleet.trailer))

    response = driver_client.post("/shifts/start", json=start)

    assert get_error(response) == (422, "combination_invalid")


@pytest.mark.parametrize("order", [("defect", "start"), ("start", "defect")], ids=str)
@pytest.mark.parametrize(
    ("reported_minutes", "condition"),
    [(-30, "started_out_of_service_vehicle"), (30, "using_out_of_service_vehicle")],
)
def test_major_defect_wins_in_either_arrival_order(
    fleet, clock, driver_client, manager_client, order, reported_minutes, condition
):
    clock.advance(hours=1)
    reported_at = format_time(minutes=reported_minutes)
    writes = {
        "defect": lambda: report_defect(manager_client, fleet.rigid, reportedAt=reported_at),
        "start": lambda: start_shift(driver_client, fleet, fleet.rigid),
    }

    for name in order:
        writes[name]()

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"
    assert list_driver_conditions(driver_client) == [condition]


def test_breach_alert_outlasts_the_shift(fleet, driver_client, manager_client):
    report_defect(manager_client, fleet.rigid, reportedAt=format_time(hours=-1))
    shift = start_shift(driver_client, fleet, fleet.rigid)

    close_shift(driver_client, shift["id"])

    assert "started_out_of_service_vehicle" in list_alert_conditions(manager_client)


@pytest.mark.parametrize(
    ("started_hours", "conditions"), [(0, ["started_out_of_service_vehicle"]), (2, [])]
)
def test_start_arriving_after_the_repair_is_judged_by_its_capture_time(
    fleet, clock, driver_client, manager_client, started_hours, conditions
):
    defect_id = report_defect(manager_client, fleet.rigid, reportedAt=format_time(hours=-1))
    clock.advance(hours=1)
    repair_defect(fleet, defect_id)
    clock.advance(hours=2)

    start_shift(driver_client, fleet, fleet.rigid, startedAt=format_time(hours=started_hours))

    assert list_alert_conditions(manager_client) == conditions


def test_repair_withdraws_the_drivers_notice(fleet, clock, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(hours=1)
    defect_id = report_defect(manager_client, fleet.rigid, reportedAt=format_time(hours=1))

    repair_defect(fleet, defect_id)

    assert list_driver_conditions(driver_client) == []
    assert get_vehicle(manager_client, fleet.rigid)["status"] == "in_use"


def test_start_of_a_cancelled_shift_is_stored(fleet, driver_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    with fleet.resources.engine.begin() as connection:
        connection.execute(update(Shift).values(status=ShiftStatus.CANCELLED))

    shift = start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    assert (shift["status"], shift["requestedShiftId"]) == ("active", shift_id)
    assert list_driver_conditions(driver_client) == ["allocation_conflict"]


def test_reassigned_shift_closes_under_its_original_id(fleet, driver_client, other_driver_client):
    shift_id = plan_shift(fleet, fleet.other_driver, fleet.rigid)
    start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    shift = close_shift(driver_client, shift_id)

    assert shift["status"] == "closed"
    assert [each["status"] for each in get_overview(other_driver_client)["shifts"]] == ["planned"]


def test_start_on_other_vehicles_than_planned_is_stored(fleet, driver_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.prime_mover)

    shift = start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    assert shift["vehicleId"] == str(fleet.rigid.id)
    assert list_driver_conditions(driver_client) == ["allocation_conflict"]


def test_start_on_a_vehicle_in_use_is_stored(fleet, driver_client, other_driver_client):
    start_shift(other_driver_client, fleet, fleet.rigid)

    start_shift(driver_client, fleet, fleet.rigid)

    assert list_driver_conditions(driver_client) == ["allocation_conflict"]


def test_new_start_closes_a_shift_left_open(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.rigid)

    start_shift(driver_client, fleet, fleet.prime_mover, startedAt=format_time(hours=1))

    assert [each["status"] for each in get_overview(driver_client)["shifts"]] == [
        "closed",
        "active",
    ]
    assert get_vehicle(manager_client, fleet.rigid)["status"] == "available"
    assert list_alert_conditions(manager_client) == ["shift_left_open"]


def test_start_from_a_second_phone_keeps_one_shift(fleet, driver_client):
    shift = start_shift(driver_client, fleet, fleet.rigid)

    start_shift(driver_client, fleet, fleet.rigid, shiftId=shift["id"])

    assert get_overview(driver_client)["shifts"] == [shift]
