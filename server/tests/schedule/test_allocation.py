from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest

from haulbook.users.models import Role
from tests.builders.api import get_error, get_json, post_json
from tests.builders.defects import report_defect
from tests.builders.schedule import (
    build_plan,
    build_shift_create,
    check_plan,
    create_shift,
    list_messages,
    list_shifts,
)
from tests.builders.shifts import plan_shift, start_shift
from tests.builders.time import NOW, format_time

YESTERDAY = date(2026, 3, 9)


def post_plan(client, plan):
    return client.post("/schedule/shifts", json=build_shift_create(plan))


def test_repeated_create_makes_one_shift(fleet, manager_client):
    body = build_shift_create(build_plan(fleet.driver, fleet.rigid, lengthM=19))

    for _ in range(2):
        post_json(manager_client, "/schedule/shifts", body)

    assert [(each["id"], each["lengthM"]) for each in list_shifts(manager_client)] == [
        (body["id"], 19)
    ]


def test_same_id_with_another_plan_is_refused(fleet, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    body = {"id": shift_id, "plan": build_plan(fleet.other_driver, fleet.prime_mover)}

    assert get_error(manager_client.post("/schedule/shifts", json=body)) == (409, "id_conflict")


def test_id_of_another_operators_shift_is_refused(fleet, other_fleet, manager_client):
    shift_id = plan_shift(other_fleet, other_fleet.driver, other_fleet.rigid)
    body = {"id": shift_id, "plan": build_plan(fleet.driver, fleet.rigid)}

    assert get_error(manager_client.post("/schedule/shifts", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("row_name", "values", "expected_code", "expected_detail"),
    [
        ("driver", {"active": False}, "driver_inactive", "Mia Nguyen is deactivated."),
        ("driver", {"role": Role.MANAGER}, "not_a_driver", "Mia Nguyen is not a driver."),
        (
            "driver",
            {"licence_expiry": YESTERDAY},
            "licence_expired",
            "Mia Nguyen’s licence is only valid until 9 Mar 2026.",
        ),
        ("trailer", {"archived_at": NOW}, "vehicle_archived", "YT41KP is archived."),
        (
            "trailer",
            {"rego_expiry": YESTERDAY},
            "rego_expired",
            "YT41KP’s rego is only valid until 9 Mar 2026.",
        ),
    ],
)
def test_refusal_says_who_and_why(
    row_name, values, expected_code, expected_detail, fleet, manager_client
):
    fleet.update_row(getattr(fleet, row_name), **values)

    response = post_plan(manager_client, build_plan(fleet.driver, fleet.rigid, fleet.trailer))

    assert response.json() == {"code": expected_code, "detail": expected_detail}


@pytest.mark.parametrize(("hours", "expected_status"), [(15, 200), (16, 409)])
def test_licence_is_valid_until_midnight_on_its_expiry_date(
    hours, expected_status, fleet, manager_client
):
    fleet.update_row(fleet.driver, licence_expiry=date(2026, 3, 10))

    response = post_plan(manager_client, build_plan(fleet.driver, fleet.rigid, hours=hours))

    assert response.status_code == expected_status


def test_shift_of_more_than_seven_days_is_refused(fleet, manager_client):
    response = post_plan(manager_client, build_plan(fleet.driver, fleet.rigid, hours=169))

    assert get_error(response) == (422, "validation_failed")


def test_check_names_every_overlapping_shift(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.prime_mover)
    plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=10)

    check = check_plan(manager_client, build_plan(fleet.driver, fleet.rigid, start_hours=8))

    assert list_messages(check["refusals"]) == [
        "Mia Nguyen already has a shift on Tue 10 Mar, 9:00 am – 6:00 pm.",
        "XB18RD is with Tom Walker on Tue 10 Mar, 7:00 pm – Wed 11 Mar, 4:00 am.",
    ]


def test_edited_shift_does_not_overlap_itself(fleet, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    plan = build_plan(fleet.driver, fleet.rigid, start_hours=1)

    assert check_plan(manager_client, plan, shiftId=shift_id) == {"refusals": [], "warnings": []}


def test_check_warns_about_a_vehicle_on_an_unrostered_shift(fleet, driver_client, manager_client):
    start_shift(driver_client, fleet, fleet.rigid)

    check = check_plan(manager_client, build_plan(fleet.other_driver, fleet.rigid, start_hours=-1))

    assert list_messages(check["warnings"]) == ["XB18RD is on the road with Mia Nguyen."]


def test_only_one_concurrent_allocation_of_a_vehicle_succeeds(fleet, create_client):
    clients = [create_client(fleet.manager), create_client(fleet.admin)]
    plans = [build_plan(driver, fleet.rigid) for driver in (fleet.driver, fleet.other_driver)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(post_plan, clients, plans))

    assert sorted(map(get_error, responses)) == [(200, None), (409, "vehicle_overlap")]


def test_availability_gives_each_vehicles_problem(fleet, manager_client):
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid))
    report_defect(manager_client, fleet.trailer)

    availability = get_json(
        manager_client,
        "/schedule/availability",
        plannedStart=format_time(hours=8),
        plannedEnd=format_time(hours=12),
    )

    assert {
        each["vehicle"]["rego"]: each["problem"] and each["problem"]["code"]
        for each in availability["vehicles"]
    } == {"XB18RD": "vehicle_overlap", "XQ72LM": None, "YT41KP": "vehicle_out_of_service"}
