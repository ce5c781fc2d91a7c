from uuid import UUID

import pytest

from haulbook.events.messages import ResourceChanged
from haulbook.schedule.service import update_shift
from haulbook.shifts.schemas import ShiftPlan
from haulbook.users.service import deactivate_user
from tests.builders.api import get_error, get_json, get_overview, post_json
from tests.builders.defects import report_defect
from tests.builders.runsheets import add_stop
from tests.builders.schedule import build_plan, create_shift, list_messages, list_shifts
from tests.builders.shifts import plan_shift, start_shift
from tests.builders.time import format_time


@pytest.fixture
def shift_id(fleet):
    return plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer)


def put_plan(client, shift_id, plan):
    return client.put(f"/schedule/shifts/{shift_id}", json=plan)


def swap_vehicle(client, shift_id, from_vehicle, to_vehicle):
    body = {"fromVehicleId": str(from_vehicle.id), "toVehicleId": str(to_vehicle.id)}
    return client.post(f"/schedule/shifts/{shift_id}/swap", json=body)


def cancel_shift(client, shift_id):
    return post_json(client, f"/schedule/shifts/{shift_id}/cancel", None)


def test_reassigned_shift_moves_to_the_other_driver(
    fleet, shift_id, manager_client, driver_client, other_driver_client
):
    put_plan(manager_client, shift_id, build_plan(fleet.other_driver, fleet.prime_mover))

    assert get_overview(driver_client)["shifts"] == []
    assert [shift["id"] for shift in get_overview(other_driver_client)["shifts"]] == [shift_id]


def test_reassignment_notifies_both_drivers(fleet, shift_id):
    plan = ShiftPlan(**build_plan(fleet.other_driver, fleet.prime_mover))

    with fleet.open_context(fleet.manager) as context:
        update_shift(context, UUID(shift_id), plan)

    audiences = {event.audience for event in context.events if event.resource == "driverOverview"}
    assert audiences == {fleet.driver.id, fleet.other_driver.id}


def test_moved_shift_moves_its_stop_windows(fleet, shift_id, manager_client):
    add_stop(
        manager_client, shift_id, windowStart=format_time(hours=1), windowEnd=format_time(hours=2)
    )

    put_plan(manager_client, shift_id, build_plan(fleet.driver, fleet.rigid, start_hours=24))

    [stop] = get_json(manager_client, f"/runsheets/{shift_id}")["stops"]
    assert stop["windowStart"] == format_time(hours=25)


def test_shift_can_move_to_a_time_when_its_previous_truck_is_booked(
    fleet, shift_id, manager_client
):
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover, start_hours=24)
    plan = build_plan(fleet.driver, fleet.rigid, start_hours=24)

    assert put_plan(manager_client, shift_id, plan).json()["start"] == format_time(hours=24)


def test_edit_into_an_overlap_is_refused(fleet, shift_id, manager_client):
    plan_shift(fleet, fleet.other_driver, fleet.rigid)

    response = put_plan(manager_client, shift_id, build_plan(fleet.driver, fleet.rigid))

    assert get_error(response) == (409, "vehicle_overlap")


def test_started_shift_cannot_be_edited(fleet, shift_id, manager_client, driver_client):
    start_shift(driver_client, fleet, fleet.prime_mover, shiftId=shift_id)

    response = put_plan(manager_client, shift_id, build_plan(fleet.other_driver, fleet.rigid))

    assert get_error(response) == (409, "shift_not_planned")


def test_cancelled_shift_frees_its_vehicles(fleet, shift_id, manager_client):
    cancel_shift(manager_client, shift_id)

    shift = create_shift(manager_client, build_plan(fleet.other_driver, fleet.prime_mover))

    assert [each["id"] for each in list_shifts(manager_client)] == [shift["id"]]


def test_swap_replaces_one_of_two_out_of_service_vehicles(fleet, shift_id, manager_client):
    report_defect(manager_client, fleet.prime_mover)
    report_defect(manager_client, fleet.trailer)

    shift = swap_vehicle(manager_client, shift_id, fleet.prime_mover, fleet.rigid).json()

    assert [vehicle["rego"] for vehicle in shift["vehicles"]] == ["XB18RD", "YT41KP"]
    assert list_messages(shift["problems"]) == ["YT41KP is out of service."]


def test_swap_to_an_out_of_service_vehicle_is_refused(fleet, shift_id, manager_client):
    report_defect(manager_client, fleet.rigid)

    response = swap_vehicle(manager_client, shift_id, fleet.prime_mover, fleet.rigid)

    assert get_error(response) == (409, "vehicle_out_of_service")


def test_each_change_is_audited_once(fleet, shift_id, manager_client, admin_client):
    for _ in range(2):
        put_plan(manager_client, shift_id, build_plan(fleet.other_driver, fleet.prime_mover))
    for _ in range(2):
        swap_vehicle(manager_client, shift_id, fleet.prime_mover, fleet.rigid)
    for _ in range(2):
        cancel_shift(manager_client, shift_id)

    actions = [entry["action"] for entry in get_json(admin_client, "/audit/entries")["items"]]

    assert sorted(action for action in actions if action.startswith("shift.")) == [
        "shift.cancelled",
        "shift.planned",
        "shift.reassigned",
        "shift.vehicle_swapped",
    ]


def test_edit_sets_the_unpaid_break(fleet, shift_id, manager_client):
    put_plan(manager_client, shift_id, build_plan(fleet.driver, fleet.rigid, unpaidBreakMinutes=45))

    assert manager_client.get(f"/shifts/{shift_id}").json()["unpaidBreakMinutes"] == 45


@pytest.mark.parametrize(
    ("changes", "expected"),
    [({"hours": 6}, 90), ({"hours": 1}, None), ({"unpaidBreakMinutes": None}, None)],
)
def test_edit_keeps_an_omitted_break_that_still_fits(
    fleet, shift_id, manager_client, changes, expected
):
    put_plan(manager_client, shift_id, build_plan(fleet.driver, fleet.rigid, unpaidBreakMinutes=90))

    put_plan(manager_client, shift_id, build_plan(fleet.driver, fleet.rigid, **changes))

    assert manager_client.get(f"/shifts/{shift_id}").json()["unpaidBreakMinutes"] == expected


def test_unpaid_break_as_long_as_the_shift_is_refused(fleet, shift_id, manager_client):
    plan = build_plan(fleet.driver, fleet.rigid, hours=1, unpaidBreakMinutes=60)

    assert manager_client.put(f"/schedule/shifts/{shift_id}", json=plan).status_code == 422


def test_deactivating_a_driver_refreshes_the_schedule(fleet):
    with fleet.open_context(fleet.admin) as context:
        deactivate_user(context, fleet.driver.id)

    assert ResourceChanged(fleet.operator.id, "shifts", "managers") in context.events
