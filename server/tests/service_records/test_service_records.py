from datetime import date

import pytest

from tests.builders.api import get_error, get_json, get_vehicle, post_json
from tests.builders.fleet import ODOMETER_KM
from tests.builders.time import NOW
from tests.builders.vehicles import add_service_record, build_service_record, get_next_service


def test_service_sets_the_next_service(vehicle, manager_client):
    add_service_record(manager_client, vehicle)

    assert get_next_service(manager_client, vehicle) == (120_000, "2026-09-10")


def test_service_clears_the_limit_that_it_omits(vehicle, manager_client):
    add_service_record(manager_client, vehicle, nextServiceDate=None)

    assert get_next_service(manager_client, vehicle) == (120_000, None)


def test_unscheduled_work_keeps_the_next_service(vehicle, manager_client):
    add_service_record(manager_client, vehicle, nextServiceKm=None, nextServiceDate=None)

    assert get_next_service(manager_client, vehicle) == (100_500, "2026-03-20")


def test_service_advances_the_odometer(vehicle, manager_client):
    add_service_record(manager_client, vehicle, odometerKm=ODOMETER_KM + 40)

    assert get_vehicle(manager_client, vehicle)["odometerKm"] == ODOMETER_KM + 40


def test_record_keeps_what_was_due(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    assert (record["dueKm"], record["dueDate"]) == (100_500, "2026-03-20")


@pytest.mark.parametrize(("odometer_km", "expected"), [(100_500, True), (100_501, False)])
def test_service_is_on_time_up_to_the_due_distance(vehicle, manager_client, odometer_km, expected):
    record = add_service_record(manager_client, vehicle, odometerKm=odometer_km)

    assert record["isOnTime"] is expected


def test_service_after_the_due_date_is_late(fleet, manager_client):
    fleet.update_row(fleet.rigid, next_service_date=date(2026, 3, 9))

    assert add_service_record(manager_client, fleet.rigid)["isOnTime"] is False


def test_old_record_does_not_move_the_next_service_backwards(vehicle, manager_client):
    add_service_record(
        manager_client,
        vehicle,
        date="2025-03-01",
        odometerKm=60_000,
        nextServiceKm=80_000,
        nextServiceDate="2025-09-01",
    )

    assert get_next_service(manager_client, vehicle) == (100_500, "2026-03-20")


def test_back_dated_record_moves_only_the_later_limit(vehicle, manager_client):
    add_service_record(manager_client, vehicle, date="2026-03-08", nextServiceDate="2026-03-15")

    assert get_next_service(manager_client, vehicle) == (120_000, "2026-03-20")


def test_record_before_the_latest_service_keeps_the_next_service(vehicle, manager_client):
    add_service_record(manager_client, vehicle)

    add_service_record(manager_client, vehicle, date="2026-02-01", nextServiceKm=150_000)

    assert get_next_service(manager_client, vehicle) == (120_000, "2026-09-10")


def test_inserted_record_was_due_as_the_record_before_it_set(vehicle, manager_client):
    add_service_record(manager_client, vehicle, date="2025-06-01", nextServiceKm=105_000)
    add_service_record(manager_client, vehicle)

    record = add_service_record(manager_client, vehicle, date="2025-12-01")

    assert record["dueKm"] == 105_000


def test_retry_adds_no_second_record(vehicle, manager_client):
    body = build_service_record(vehicle)
    post_json(manager_client, "/service-records", body)

    post_json(manager_client, "/service-records", body)

    assert len(get_json(manager_client, f"/vehicles/{vehicle.id}/timeline")["items"]) == 1


def test_same_id_with_other_content_is_a_conflict(vehicle, manager_client):
    record_id = add_service_record(manager_client, vehicle)["id"]

    body = build_service_record(vehicle, id=record_id, cost="1.00")

    assert get_error(manager_client.post("/service-records", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"date": "2026-03-11"}, "service_date_in_future"),
        ({"odometerKm": None}, "odometer_required"),
        ({"cost": "-1"}, "validation_failed"),
        ({"nextServiceKm": ODOMETER_KM}, "validation_failed"),
        ({"nextServiceDate": "2026-03-10"}, "validation_failed"),
    ],
    ids=str,
)
def test_invalid_record_is_refused(vehicle, manager_client, overrides, expected_code):
    body = build_service_record(vehicle, **overrides)

    assert get_error(manager_client.post("/service-records", json=body)) == (422, expected_code)


def test_archived_vehicle_takes_no_record(fleet, manager_client):
    fleet.update_row(fleet.rigid, archived_at=NOW)

    response = manager_client.post("/service-records", json=build_service_record(fleet.rigid))

    assert get_error(response) == (409, "vehicle_archived")
