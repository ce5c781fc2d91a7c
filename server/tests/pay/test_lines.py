import csv
import io

import pytest

from haulbook.pay import queries
from tests.builders.api import get_error, get_json
from tests.builders.pay import (
    add_rate,
    build_distance,
    build_period,
    get_date,
    get_line,
    list_day_amounts,
    record_work,
)
from tests.builders.shifts import plan_shift, start_shift
from tests.builders.statements import record_statements

pytestmark = pytest.mark.usefixtures("default_rate_id")

# Sydney's clocks go forward on Sunday 5 October 2025, and back on Sunday 6 April 2025.
SATURDAY_BEFORE_SUMMER_TIME = -149
SATURDAY_BEFORE_STANDARD_TIME = -331


def record_four_day_trip(fleet, add_shift, first_index):
    add_shift(first_index, 6, 88, 3200)
    for day_index in range(first_index, first_index + 4):
        record_work(fleet, day_index, 6, 16, activity="drive")


def count_payroll_queries(engine, manager_client):
    with record_statements(engine) as statements:
        get_json(manager_client, "/payroll", **build_period())
    return len(statements)


def export_rows(manager_client):
    response = manager_client.get("/payroll/export", params=build_period())
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def test_ten_hours_against_nine_rostered_pay_540_and_are_flagged(fleet, manager_client, add_shift):
    add_shift(0, 6, 16, 200, roster_hours=9)
    record_work(fleet, 0, 6, 16, activity="drive")

    [line] = get_json(manager_client, "/payroll", **build_period())["lines"]

    assert (line["earnings"]["amount"], line["status"]) == ("540.00", "flagged")


def test_roster_worked_exactly_with_its_unpaid_break_is_not_flagged(
    fleet, manager_client, add_shift
):
    add_shift(0, 6, 15, 200, unpaid_break_minutes=60)
    record_work(fleet, 0, 6, 10)
    record_work(fleet, 0, 11, 15)

    line = get_line(manager_client, fleet)

    assert (line["rosterHours"], line["status"]) == (8, "draft")


def test_five_ten_hour_days_pay_2200(fleet, manager_client):
    for day_index in range(5):
        record_work(fleet, day_index, 6, 16)

    assert get_line(manager_client, fleet)["earnings"]["amount"] == "2200.00"


def test_shift_across_midnight_is_one_day_of_the_week_it_began(fleet, manager_client, add_shift):
    add_shift(6, 20, 31, 200)
    record_work(fleet, 6, 20, 25, activity="drive")
    record_work(fleet, 7, 2, 7, activity="drive")

    assert list_day_amounts(get_line(manager_client, fleet)) == {get_date(6): "540.00"}
    assert get_line(manager_client, fleet, build_period(7, 13))["days"] == []


def test_four_day_trip_is_four_days_that_share_its_distance(fleet, manager_client, add_shift):
    record_four_day_trip(fleet, add_shift, 0)

    assert list(list_day_amounts(get_line(manager_client, fleet)).values()) == ["840.00"] * 4


def test_trip_across_two_weeks_pays_each_kilometre_once(fleet, manager_client, add_shift):
    record_four_day_trip(fleet, add_shift, -3)

    assert get_line(manager_client, fleet, build_period(-7, -1))["actualKm"] == 2400
    assert get_line(manager_client, fleet)["actualKm"] == 800


@pytest.mark.parametrize(
    ("day_index", "expected"),
    [(SATURDAY_BEFORE_SUMMER_TIME, "280.00"), (SATURDAY_BEFORE_STANDARD_TIME, "380.00")],
)
def test_daylight_saving_night_pays_elapsed_hours(day_index, expected, fleet, manager_client):
    record_work(fleet, day_index, 22, 30)

    line = get_line(manager_client, fleet, build_period(day_index, day_index))

    assert line["earnings"]["amount"] == expected


@pytest.mark.parametrize(("resume_hour", "overtime_hours"), [(12.75, 2), (13, 0)])
def test_seven_hours_of_rest_begin_a_work_day(resume_hour, overtime_hours, fleet, manager_client):
    record_work(fleet, 0, 1, 6)
    record_work(fleet, 0, resume_hour, resume_hour + 5)

    assert get_line(manager_client, fleet)["earnings"]["overtimeHours"] == overtime_hours


def test_rate_change_applies_from_its_date(fleet, manager_client):
    add_rate(fleet, effectiveFrom=get_date(1), hourly=50)
    record_work(fleet, 0, 6, 14)
    record_work(fleet, 1, 6, 14)

    assert list(list_day_amounts(get_line(manager_client, fleet)).values()) == ["320.00", "400.00"]


def test_own_rate_overrides_a_later_default(fleet, manager_client):
    add_rate(fleet, driverId=fleet.driver.id, effectiveFrom="2024-01-01", hourly=45)
    record_work(fleet, 0, 6, 14)

    assert get_line(manager_client, fleet)["earnings"]["amount"] == "360.00"


def test_work_for_another_employer_is_not_paid(fleet, manager_client):
    record_work(fleet, 0, 6, 10, is_other_employer=True)
    record_work(fleet, 0, 10, 16)

    assert get_line(manager_client, fleet)["earnings"]["amount"] == "240.00"


def test_distance_adds_up_over_swapped_trucks(fleet, manager_client, add_shift):
    add_shift(0, 6, 14, 120, 80)

    assert get_line(manager_client, fleet)["actualKm"] == 200


@pytest.mark.parametrize("distance_km", [None, -50])
def test_unusable_end_odometer_leaves_pay_unknown(distance_km, fleet, manager_client, add_shift):
    add_shift(0, 6, 14, distance_km)
    record_work(fleet, 0, 6, 14, activity="drive")

    line = get_line(manager_client, fleet)

    assert (line["actualKm"], line["earnings"], line["status"]) == (None, None, "flagged")


def test_driving_with_no_shift_has_an_unknown_distance(fleet, manager_client):
    record_work(fleet, 0, 6, 14, activity="drive")

    assert get_line(manager_client, fleet)["blockers"] == ["pay_distance_unknown"]


def test_entered_distance_completes_the_amount(fleet, manager_client):
    record_work(fleet, 0, 6, 14, activity="drive")

    manager_client.post("/payroll/distances", json=build_distance(fleet, 200))

    assert get_line(manager_client, fleet)["earnings"]["amount"] == "420.00"


def test_unknown_planned_distance_is_not_a_variance(fleet, manager_client, add_shift):
    add_shift(0, 6, 14, 200)
    record_work(fleet, 0, 6, 14, activity="drive")

    line = get_line(manager_client, fleet)

    assert (line["plannedKm"], line["status"]) == (None, "draft")


def test_days_that_cancel_out_are_still_flagged(fleet, manager_client, add_shift):
    for day_index, end_hour in enumerate([13, 15]):
        add_shift(day_index, 6, end_hour, 0, roster_hours=8)
        record_work(fleet, day_index, 6, end_hour)

    line = get_line(manager_client, fleet)

    assert (line["hasHoursVariance"], line["status"]) == (False, "flagged")


def test_small_daily_variances_add_up_to_a_flag(fleet, manager_client, add_shift):
    for day_index in range(2):
        add_shift(day_index, 6, 14.5, 0, roster_hours=8)
        record_work(fleet, day_index, 6, 14.5)

    line = get_line(manager_client, fleet)

    assert (line["varianceDates"], line["status"]) == ([], "flagged")


def test_missed_shift_is_flagged(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=-24 * 5)

    line = get_line(manager_client, fleet)

    assert (line["rosterHours"], line["diaryHours"], line["status"]) == (9, 0, "flagged")


def test_shift_in_progress_is_blocked_but_not_flagged(fleet, driver_client, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)

    line = get_line(manager_client, fleet, build_period(7, 13))

    assert (line["blockers"], line["status"]) == (["pay_shift_open"], "draft")


def test_deactivated_driver_keeps_a_line(fleet, manager_client):
    record_work(fleet, 0, 6, 14)
    fleet.update_row(fleet.driver, active=False)

    assert get_json(manager_client, "/payroll", **build_period())["totalAmount"] == "320.00"


def test_period_that_ends_before_it_starts_is_refused(manager_client):
    response = manager_client.get("/payroll", params=build_period(1, 0))

    assert get_error(response) == (422, "validation_failed")


def test_query_count_does_not_grow_with_drivers(fleet, manager_client, add_shift):
    record_work(fleet, 0, 6, 14)
    query_count = count_payroll_queries(fleet.resources.engine, manager_client)

    record_work(fleet, 0, 6, 14, driver=fleet.other_driver)
    record_four_day_trip(fleet, add_shift, 1)

    assert count_payroll_queries(fleet.resources.engine, manager_client) == query_count


def test_export_keeps_a_formula_as_text_and_the_amount_as_a_number(fleet, manager_client):
    record_work(fleet, 0, 6, 14)
    fleet.update_row(fleet.driver, name="=1+1")

    [row] = export_rows(manager_client)

    assert (row["Driver"], row["Amount"]) == ("'=1+1", "320.00")


def test_export_marks_unknown_figures(fleet, manager_client):
    record_work(fleet, 0, 6, 14, activity="drive")

    [row] = export_rows(manager_client)

    assert (row["Actual km"], row["Amount"]) == ("unknown", "unknown")


def test_payroll_joins_the_batches_of_drivers(fleet, manager_client, monkeypatch):
    monkeypatch.setattr(queries, "DRIVER_BATCH_SIZE", 1)
    for driver in (fleet.other_driver, fleet.driver):
        record_work(fleet, 0, 6, 14, driver=driver)

    lines = get_json(manager_client, "/payroll", **build_period())["lines"]

    assert [line["driver"]["name"] for line in lines] == ["Mia Nguyen", "Tom Walker"]
