from tests.builders.api import get_error
from tests.builders.defects import report_defect
from tests.builders.runsheets import add_stop
from tests.builders.schedule import TODAY, list_messages, list_shifts
from tests.builders.shifts import close_shift, plan_shift, start_shift
from tests.builders.statements import record_statements
from tests.builders.time import format_time


def count_week_queries(client, engine):
    with record_statements(engine) as statements:
        list_shifts(client, TODAY, "2026-03-16")
    return len(statements)


def test_overnight_shift_is_on_both_days(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=12)

    days = ["2026-03-09", "2026-03-10", "2026-03-11", "2026-03-12"]

    assert [len(list_shifts(manager_client, day)) for day in days] == [0, 1, 1, 0]


def test_unrostered_shift_has_its_actual_times(fleet, driver_client, manager_client):
    close_shift(driver_client, start_shift(driver_client, fleet, fleet.rigid)["id"])

    [shift] = list_shifts(manager_client)

    assert (shift["start"], shift["end"]) == (format_time(), format_time(hours=8))


def test_shift_has_its_run_sheet_summary(fleet, manager_client):
    add_stop(manager_client, plan_shift(fleet, fleet.driver, fleet.rigid))

    assert list_shifts(manager_client)[0]["runSheet"]["stopCount"] == 1


def test_major_defect_is_a_problem_of_the_planned_shift(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    report_defect(manager_client, fleet.rigid)

    [shift] = list_shifts(manager_client)
    assert list_messages(shift["problems"]) == ["XB18RD is out of service."]


def test_other_operators_shifts_are_not_listed(other_fleet, manager_client):
    plan_shift(other_fleet, other_fleet.driver, other_fleet.rigid)

    assert list_shifts(manager_client) == []


def test_range_of_more_than_a_week_is_refused(manager_client):
    response = manager_client.get("/schedule", params={"from": TODAY, "to": "2026-03-17"})

    assert get_error(response) == (422, "validation_failed")


def test_query_count_is_constant(fleet, manager_client, resources):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    expected_count = count_week_queries(manager_client, resources.engine)

    for day_index in range(5):
        plan_shift(
            fleet, fleet.other_driver, fleet.prime_mover, fleet.trailer, start_hours=24 * day_index
        )

    assert count_week_queries(manager_client, resources.engine) == expected_count
