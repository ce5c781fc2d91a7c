import pytest

from tests.builders.api import get_error, get_json, get_vehicle
from tests.builders.fleet import ODOMETER_KM
from tests.builders.vehicles import add_service_record, get_next_service, save_odometer

TYPO_READING = {"odometerKm": 1_000_400, "nextServiceKm": 1_020_000}


def put_correction(client, record, **changes):
    return client.put(f"/service-records/{record['id']}", json=record | changes)


def correct_record(client, record, **changes):
    return put_correction(client, record, **changes).raise_for_status().json()


def remove_record(client, record):
    client.delete(f"/service-records/{record['id']}").raise_for_status()


def list_records(client, vehicle):
    return [
        entry["record"] for entry in get_json(client, f"/vehicles/{vehicle.id}/timeline")["items"]
    ]


def get_audit_details(admin_client, action):
    entries = get_json(admin_client, "/audit/entries")["items"]
    [details] = [entry["details"] for entry in entries if entry["action"] == action]
    return details


def list_open_alert_titles(client):
    return [alert["title"] for alert in get_json(client, "/alerts", status="open")["items"]]


def test_correction_replaces_the_record(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    correct_record(manager_client, record, cost="84.05")

    assert [each["cost"] for each in list_records(manager_client, vehicle)] == ["84.05"]


def test_corrected_reading_can_make_a_service_on_time(fleet, manager_client):
    fleet.update_row(fleet.rigid, next_service_km=ODOMETER_KM + 500)
    record = add_service_record(manager_client, fleet.rigid, **TYPO_READING)

    corrected = correct_record(manager_client, record, odometerKm=ODOMETER_KM + 400)

    assert (record["isOnTime"], corrected["isOnTime"]) == (False, True)


def test_correction_is_audited_with_both_values(vehicle, manager_client, admin_client):
    correct_record(manager_client, add_service_record(manager_client, vehicle), cost="84.05")

    details = get_audit_details(admin_client, "vehicle.service_corrected")

    assert details["changes"] == {"cost": {"from": "840.50", "to": "84.05"}}


def test_unchanged_details_do_not_mark_a_correction(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    assert correct_record(manager_client, record)["correctedAt"] is None


def test_correction_refuses_a_future_date(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    response = put_correction(manager_client, record, date="2026-03-11")

    assert get_error(response) == (422, "service_date_in_future")


def test_corrected_limit_can_make_the_next_service_earlier(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle, date="2026-03-08", nextServiceKm=210_000)

    correct_record(manager_client, record, nextServiceKm=120_000)

    assert get_next_service(manager_client, vehicle) == (120_000, "2026-09-10")


def test_corrected_limit_keeps_what_was_due(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    assert correct_record(manager_client, record, nextServiceKm=110_000)["dueKm"] == 100_500


def test_correction_keeps_a_limit_that_an_admin_changed(fleet, vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)
    fleet.update_row(vehicle, next_service_km=115_000)

    correct_record(manager_client, record, nextServiceKm=110_000, nextServiceDate="2026-10-10")

    assert get_next_service(manager_client, vehicle) == (115_000, "2026-10-10")


def test_correction_to_unscheduled_work_restores_the_schedule(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle)

    correct_record(manager_client, record, nextServiceKm=None, nextServiceDate=None)

    assert get_next_service(manager_client, vehicle) == (100_500, "2026-03-20")


def test_limit_added_by_a_correction_sets_the_schedule(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle, nextServiceKm=None, nextServiceDate=None)

    correct_record(manager_client, record, nextServiceKm=120_000)

    assert get_next_service(manager_client, vehicle) == (120_000, None)


class TestWithALaterService:
    @pytest.fixture
    def records(self, vehicle, manager_client):
        earlier = add_service_record(
            manager_client, vehicle, date="2026-02-01", nextServiceKm=110_000
        )
        return earlier, add_service_record(manager_client, vehicle)

    def test_correction_keeps_the_next_service(self, vehicle, manager_client, records):
        correct_record(manager_client, records[0], nextServiceKm=105_000)

        assert get_next_service(manager_client, vehicle) == (120_000, "2026-09-10")

    def test_correction_changes_when_the_later_one_was_due(self, vehicle, manager_client, records):
        correct_record(manager_client, records[0], nextServiceKm=105_000)

        assert list_records(manager_client, vehicle)[0]["dueKm"] == 105_000

    def test_date_moved_before_the_earlier_one_makes_it_history(
        self, vehicle, manager_client, records
    ):
        correct_record(manager_client, records[1], date="2026-01-10")

        assert get_next_service(manager_client, vehicle) == (110_000, "2026-09-10")

    def test_removing_both_restores_the_first_schedule(self, vehicle, manager_client, records):
        for record in records:
            remove_record(manager_client, record)

        assert get_next_service(manager_client, vehicle) == (100_500, "2026-03-20")


def test_corrected_reading_lowers_the_odometer_that_it_raised(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle, **TYPO_READING)

    correct_record(manager_client, record, odometerKm=100_040, nextServiceKm=120_000)

    details = get_vehicle(manager_client, vehicle)
    assert (details["odometerKm"], details["nextServiceKm"]) == (100_040, 120_000)


def test_corrected_reading_raises_the_odometer(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle, odometerKm=10_004)

    correct_record(manager_client, record, odometerKm=100_040)

    assert get_vehicle(manager_client, vehicle)["odometerKm"] == 100_040


def test_correction_keeps_a_newer_odometer_reading(vehicle, manager_client):
    record = add_service_record(manager_client, vehicle, odometerKm=100_400)
    save_odometer(manager_client, vehicle, 100_900)

    correct_record(manager_client, record, odometerKm=100_040)

    assert get_vehicle(manager_client, vehicle)["odometerKm"] == 100_900


def test_removal_restores_the_odometer(vehicle, manager_client):
    remove_record(manager_client, add_service_record(manager_client, vehicle, **TYPO_READING))

    assert get_vehicle(manager_client, vehicle)["odometerKm"] == ODOMETER_KM


def test_removal_raises_the_service_alert_again(vehicle, manager_client):
    remove_record(manager_client, add_service_record(manager_client, vehicle))

    assert list_open_alert_titles(manager_client) == ["XB18RD service due"]


def test_removing_history_keeps_an_equal_schedule(vehicle, manager_client):
    limits = {"nextServiceKm": 100_500, "nextServiceDate": "2026-03-20"}
    record = add_service_record(
        manager_client, vehicle, date="2025-09-20", odometerKm=80_500, **limits
    )

    remove_record(manager_client, record)

    assert get_next_service(manager_client, vehicle) == (100_500, "2026-03-20")


def test_removal_is_audited_with_the_record(vehicle, manager_client, admin_client):
    remove_record(manager_client, add_service_record(manager_client, vehicle))

    assert get_audit_details(admin_client, "vehicle.service_removed")["work"] == "Oil and filters"
