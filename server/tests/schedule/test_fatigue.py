import pytest

from tests.builders.diary import change_activity
from tests.builders.schedule import build_plan, check_plan, create_shift, list_messages, list_shifts
from tests.builders.shifts import plan_shift
from tests.builders.time import format_time

SHORT_REST = "Mia Nguyen gets 6 h rest before this shift; needs 7 h."


@pytest.fixture
def list_warnings(fleet, manager_client):
    def check_period(**period):
        plan = build_plan(fleet.driver, fleet.rigid, **period)
        return list_messages(check_plan(manager_client, plan)["warnings"])

    return check_period


def test_short_rest_after_a_planned_shift_warns(fleet, list_warnings):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    assert list_warnings(start_hours=15) == [SHORT_REST]


def test_short_rest_after_diary_work_warns(driver_client, list_warnings):
    change_activity(driver_client, "work", format_time(hours=-5))
    change_activity(driver_client, "rest", format_time(hours=-1))

    assert list_warnings(start_hours=5, hours=11) == [SHORT_REST]


def test_warning_names_the_later_shift_that_loses_its_rest(fleet, list_warnings):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=15)

    assert list_warnings() == [
        "Mia Nguyen gets 6 h rest before the shift on Wed 11 Mar; needs 7 h."
    ]


def test_warned_shift_is_saved_and_keeps_its_warning(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, start_hours=15))

    [shift] = list_shifts(manager_client, "2026-03-11")
    assert list_messages(shift["problems"]) == [SHORT_REST]


@pytest.mark.parametrize("hours", [13, 96])
def test_shift_that_fits_with_lawful_breaks_has_no_warning(hours, list_warnings):
    assert list_warnings(hours=hours) == []


def test_fourteen_hour_shift_warns(list_warnings):
    assert list_warnings(hours=14) == [
        "Mia Nguyen would work 13 h in 24 hours with this shift; the limit is 12 h."
    ]


def test_fourteen_hour_shift_with_two_hours_of_breaks_has_no_warning(list_warnings):
    assert list_warnings(hours=14, unpaidBreakMinutes=120) == []


def test_lawful_shift_over_the_rolling_limit_warns(fleet, manager_client, list_warnings):
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, hours=2))
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, start_hours=7, hours=10))

    assert list_warnings(start_hours=24) == [
        "Mia Nguyen would work 16 h in any 24 hours with this shift; the limit is 12 h."
    ]


def test_same_long_shift_on_consecutive_days_has_no_warning(fleet, manager_client, list_warnings):
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, hours=13))

    assert list_warnings(start_hours=24, hours=13) == []


def test_split_shift_within_the_limits_has_no_warning(fleet, manager_client, list_warnings):
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, hours=4))

    assert list_warnings(start_hours=7, hours=4) == []


def test_seventh_day_in_a_row_warns(fleet, list_warnings):
    for day_index in range(6):
        plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24 * day_index)

    assert list_warnings(start_hours=24 * 6) == [
        "Mia Nguyen gets no 24 h unbroken rest in 7 days with this shift."
    ]
