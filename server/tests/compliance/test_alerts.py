from datetime import date, timedelta

import pytest

from haulbook.compliance import tasks
from haulbook.compliance.tasks import scan_compliance
from haulbook.users.models import Role
from tests.builders.api import get_overview, list_alerts
from tests.builders.fleet import ODOMETER_KM
from tests.builders.shifts import sign_pre_trips
from tests.builders.vehicles import add_service_record, save_odometer, update_vehicle

# The date in Sydney at NOW.
TODAY = date(2026, 3, 10)
EXPIRY_CASES = [
    (31, []),
    (30, ["info"]),
    (8, ["info"]),
    (7, ["warn"]),
    (1, ["warn"]),
    (0, ["critical"]),
    (-40, ["critical"]),
]


def add_days(day_count):
    return TODAY + timedelta(days=day_count)


def list_severities(client):
    return [alert["severity"] for alert in list_alerts(client)]


def scan_after_update(fleet, row, **values):
    fleet.update_row(row, **values)
    scan_compliance(fleet.resources)


@pytest.mark.parametrize(("days_left", "expected"), EXPIRY_CASES)
def test_licence_alert_follows_days_left(fleet, manager_client, days_left, expected):
    scan_after_update(fleet, fleet.driver, licence_expiry=add_days(days_left))

    assert list_severities(manager_client) == expected


@pytest.mark.parametrize(("days_left", "expected"), EXPIRY_CASES)
def test_rego_alert_follows_days_left(fleet, manager_client, days_left, expected):
    scan_after_update(fleet, fleet.rigid, rego_expiry=add_days(days_left))

    assert list_severities(manager_client) == expected


def test_licence_alert_uses_the_drivers_own_day(fleet, manager_client, clock):
    # 1 am on 10 March in Sydney is 10 pm on 9 March in Perth.
    clock.advance(hours=-8)

    scan_after_update(fleet, fleet.driver, licence_expiry=TODAY, base_time_zone="Australia/Perth")

    assert [alert["title"] for alert in list_alerts(manager_client)] == ["Licence expires tomorrow"]


def test_licence_alert_reaches_only_its_driver(fleet, driver_client, other_driver_client):
    scan_after_update(fleet, fleet.driver, licence_expiry=add_days(26))

    assert len(get_overview(driver_client)["alerts"]) == 1
    assert get_overview(other_driver_client)["alerts"] == []


@pytest.mark.parametrize(
    "change",
    [{"licence_expiry": add_days(400)}, {"active": False}, {"role": Role.MANAGER}],
    ids=str,
)
def test_licence_alert_resolves_when_it_no_longer_applies(fleet, manager_client, change):
    scan_after_update(fleet, fleet.driver, licence_expiry=add_days(5))

    scan_after_update(fleet, fleet.driver, **change)

    assert list_alerts(manager_client) == []


@pytest.mark.parametrize(("elapsed_days", "expected"), [(1, "acknowledged"), (2, "open")])
def test_acknowledged_alert_reopens_only_at_the_next_stage(
    fleet, manager_client, clock, elapsed_days, expected
):
    scan_after_update(fleet, fleet.rigid, rego_expiry=add_days(9))
    [alert] = list_alerts(manager_client)
    manager_client.patch(f"/alerts/{alert['id']}", json={"status": "acknowledged"})

    clock.advance(days=elapsed_days)
    scan_compliance(fleet.resources)

    assert [(each["id"], each["status"]) for each in list_alerts(manager_client)] == [
        (alert["id"], expected)
    ]


def test_vehicle_edit_raises_the_rego_alert(fleet, admin_client):
    update_vehicle(admin_client, fleet.rigid, regoExpiry="2026-04-05")

    assert list_alerts(admin_client)[0]["title"] == "XB18RD rego expires in 26 days"


def test_renewal_resolves_the_rego_alert(fleet, admin_client):
    scan_after_update(fleet, fleet.rigid, rego_expiry=TODAY)

    update_vehicle(admin_client, fleet.rigid, regoExpiry="2027-03-10")

    assert list_alerts(admin_client) == []


def test_archiving_resolves_a_vehicles_alerts(fleet, admin_client):
    scan_after_update(fleet, fleet.rigid, rego_expiry=TODAY, next_service_date=TODAY)

    admin_client.post(f"/vehicles/{fleet.rigid.id}/archive")

    assert list_alerts(admin_client) == []


@pytest.mark.parametrize(
    ("odometer_km", "expected"),
    [(108_999, []), (109_000, ["warn"]), (110_000, ["warn"]), (110_001, ["critical"])],
)
def test_service_alert_follows_the_saved_odometer(fleet, manager_client, odometer_km, expected):
    fleet.update_row(fleet.rigid, next_service_km=110_000)

    save_odometer(manager_client, fleet.rigid, odometer_km)

    assert list_severities(manager_client) == expected


@pytest.mark.parametrize(
    ("days_left", "expected"), [(15, []), (14, ["warn"]), (0, ["warn"]), (-1, ["critical"])]
)
def test_service_alert_follows_days_left(fleet, manager_client, days_left, expected):
    scan_after_update(fleet, fleet.trailer, next_service_date=add_days(days_left))

    assert list_severities(manager_client) == expected


def test_drivers_reading_raises_the_service_alert(fleet, driver_client, manager_client):
    fleet.update_row(fleet.rigid, next_service_km=101_100)

    sign_pre_trips(driver_client, fleet, fleet.rigid, odometerKm=ODOMETER_KM + 300)

    assert list_alerts(manager_client)[0]["message"] == "Due at 101,100 km, 800 km to go."


def test_service_record_resolves_the_service_alert(fleet, manager_client):
    scan_after_update(fleet, fleet.rigid, next_service_km=ODOMETER_KM)

    add_service_record(manager_client, fleet.rigid)

    assert list_alerts(manager_client) == []


def test_failure_for_one_operator_stops_no_other(fleet, other_fleet, create_client, monkeypatch):
    scan_operator = tasks.scan_operator

    def fail_first_operator(context):
        if context.operator.id == fleet.operator.id:
            raise RuntimeError("Injected failure")
        scan_operator(context)

    monkeypatch.setattr(tasks, "scan_operator", fail_first_operator)

    scan_after_update(other_fleet, other_fleet.rigid, rego_expiry=TODAY)

    assert list_severities(create_client(other_fleet.manager)) == ["critical"]
