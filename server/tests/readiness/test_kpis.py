from datetime import date

import pytest

from tests.builders.api import get_json, post_json
from tests.builders.defects import repair_defect, report_defect
from tests.builders.diary import build_entry, change_activity, correct_diary
from tests.builders.fatigue import scan_after, sync_changes
from tests.builders.fleet import ODOMETER_KM
from tests.builders.readiness import confirm_day, list_periods, work_on_days
from tests.builders.shifts import build_shift_start, sign_pre_trips, start_shift
from tests.builders.time import format_time
from tests.builders.vehicles import add_service_record


def get_ratio(manager_client, kpi_name):
    kpi = list_periods(manager_client)[-1][kpi_name]
    return kpi["numerator"], kpi["denominator"]


def get_record_page(manager_client, name, **params):
    return get_json(manager_client, f"/readiness/{name}", period="2026-03-10", **params)


def test_period_without_records_has_no_values(manager_client):
    [period] = list_periods(manager_client)

    names = ["preTrips", "repairs", "services", "breaches", "diaryDays"]
    assert [period[name]["value"] for name in names] == [None] * 5


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [
        ({"days": 12, "hours": 14, "minutes": 59}, ("2026-02-23", "2026-03-22")),
        ({"days": 12, "hours": 15}, ("2026-03-23", "2026-04-19")),
    ],
)
def test_period_changes_at_the_operators_midnight(manager_client, clock, elapsed, expected):
    clock.advance(**elapsed)

    period = list_periods(manager_client)[-1]

    assert (period["from"], period["to"]) == expected


def test_trend_starts_at_the_first_period_with_data(driver_client, manager_client):
    work_on_days(driver_client, -50)

    periods = list_periods(manager_client)

    assert [period["diaryDays"]["value"] for period in periods] == [0, None, None]


def test_another_operators_records_do_not_count(fleet, other_fleet, create_client, driver_client):
    start_shift(driver_client, fleet, fleet.rigid)

    assert get_ratio(create_client(other_fleet.manager), "preTrips") == (0, 0)


def test_second_day_of_driving_needs_a_pre_trip(fleet, driver_client, manager_client, clock):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(hours=25)
    change_activity(driver_client, "drive", format_time(hours=24))

    [record] = get_record_page(manager_client, "pre-trips")["items"]

    assert (record["id"], record["missedDay"]) == (shift["id"], "2026-03-11")
    assert get_ratio(manager_client, "preTrips") == (0, 1)


@pytest.mark.parametrize(("inspected_count", "expected"), [(1, (0, 1)), (2, (1, 1))])
def test_second_days_pre_trip_must_cover_each_vehicle(
    fleet, driver_client, manager_client, clock, inspected_count, expected
):
    vehicles = [fleet.prime_mover, fleet.trailer]
    start_shift(driver_client, fleet, *vehicles)
    clock.advance(hours=25)
    times = {"startedAt": format_time(hours=23), "signedAt": format_time(hours=23.5)}
    sign_pre_trips(driver_client, fleet, *vehicles[:inspected_count], **times)
    change_activity(driver_client, "drive", format_time(hours=24))

    assert get_ratio(manager_client, "preTrips") == expected


@pytest.mark.parametrize("drive_hour", [17, 27])
def test_night_shift_needs_no_pre_trip_after_midnight(
    fleet, driver_client, manager_client, clock, drive_hour
):
    clock.advance(hours=drive_hour + 1)
    times = {"startedAt": format_time(hours=10), "signedAt": format_time(hours=10.5)}
    pre_trips = sign_pre_trips(driver_client, fleet, fleet.rigid, **times)
    start = build_shift_start([fleet.rigid], pre_trips, startedAt=format_time(hours=11))
    post_json(driver_client, "/shifts/start", start)
    change_activity(driver_client, "drive", format_time(hours=drive_hour))

    assert get_ratio(manager_client, "preTrips") == (1, 1)


def test_repair_time_averages_only_repaired_defects(fleet, driver_client, manager_client, clock):
    first_id = report_defect(driver_client, fleet.rigid)
    second_id = report_defect(driver_client, fleet.prime_mover)
    report_defect(driver_client, fleet.trailer)
    for defect_id in (first_id, second_id):
        clock.advance(hours=2)
        repair_defect(fleet, defect_id)

    records = get_record_page(manager_client, "repairs")["items"]

    assert [record["repairMinutes"] for record in records] == [240, 120]
    assert list_periods(manager_client)[-1]["repairs"]["value"] == 180


def test_reopened_repair_does_not_count(fleet, driver_client, manager_client, clock):
    repair_defect(fleet, report_defect(driver_client, fleet.rigid))
    clock.advance(hours=2)
    report_defect(driver_client, fleet.rigid, reportedAt=format_time(hours=1))

    assert get_ratio(manager_client, "repairs") == (0, 0)


@pytest.mark.parametrize(
    ("due_km", "due_date", "expected"),
    [
        (ODOMETER_KM, date(2026, 3, 10), (1, 1)),
        (ODOMETER_KM, None, (1, 1)),
        (ODOMETER_KM - 1, date(2026, 3, 10), (0, 1)),
        (None, date(2026, 3, 9), (0, 1)),
        (None, None, (0, 0)),
    ],
)
def test_service_is_on_time_within_both_limits(fleet, manager_client, due_km, due_date, expected):
    fleet.update_row(fleet.rigid, next_service_km=due_km, next_service_date=due_date)
    add_service_record(manager_client, fleet.rigid)

    assert get_ratio(manager_client, "services") == expected


def test_overdue_service_counts_as_missed(fleet, manager_client):
    fleet.update_row(fleet.rigid, next_service_date=date(2026, 1, 5))

    [record] = get_record_page(manager_client, "services")["items"]

    assert (record["vehicleId"], record["isDone"]) == (str(fleet.rigid.id), False)
    assert get_ratio(manager_client, "services") == (0, 1)


def test_breaches_count_per_work_day_by_risk_category(resources, driver_client, manager_client):
    work_on_days(driver_client, -2)
    sync_changes(driver_client, ("drive", -340), ("rest", -10))
    scan_after(resources, minutes=1)

    period = list_periods(manager_client)[-1]

    assert period["breaches"]["value"] == 0.5
    assert period["breachCounts"] == [{"riskCategory": "minor", "count": 1}]


def test_removed_breach_does_not_count(resources, driver_client, manager_client):
    drive, _ = sync_changes(driver_client, ("drive", -340), ("rest", -10))
    scan_after(resources, minutes=1)
    correction = build_entry(
        "drive", format_time(minutes=-100), end=format_time(minutes=-10), correctsId=drive["id"]
    )
    correct_diary(driver_client, correction)
    scan_after(resources, minutes=1)

    assert get_ratio(manager_client, "breaches") == (0, 1)


def test_unconfirmed_today_does_not_count_as_a_diary_day(driver_client, manager_client):
    work_on_days(driver_client, -2, -1, 0)
    confirm_day(driver_client, "2026-03-09")

    assert get_ratio(manager_client, "diaryDays") == (1, 2)


def test_diary_day_is_in_the_drivers_base_time_zone(fleet, driver_client, manager_client):
    fleet.update_row(fleet.driver, base_time_zone="Australia/Perth")
    sync_changes(driver_client, ("work", -8 * 60), ("rest", -7 * 60))

    [record] = get_record_page(manager_client, "diary-days")["items"]

    assert record["day"] == "2026-03-09"


def test_drill_down_pages_list_missed_records_first(driver_client, manager_client):
    work_on_days(driver_client, -3, -2, -1)
    confirm_day(driver_client, "2026-03-09")

    first_page = get_record_page(manager_client, "diary-days", limit=2)
    last_page = get_record_page(manager_client, "diary-days", cursor=first_page["nextCursor"])

    days = [record["day"] for record in first_page["items"] + last_page["items"]]
    assert days == ["2026-03-08", "2026-03-07", "2026-03-09"]
