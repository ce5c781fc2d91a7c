import json

from tests.builders.api import get_overview
from tests.builders.defects import repair_defect, report_defect
from tests.builders.shifts import close_shift, plan_shift, sign_pre_trips, start_shift
from tests.builders.statements import record_statements
from tests.builders.time import NOW


def count_overview_queries(client, engine):
    with record_statements(engine) as statements:
        get_overview(client)
    return len(statements)


def test_roster_covers_own_shifts_for_14_days(fleet, driver_client):
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover)
    _, today, last, _ = (
        plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24 * days)
        for days in (-1, 0, 14, 15)
    )

    assert [shift["id"] for shift in get_overview(driver_client)["shifts"]] == [today, last]


def test_older_history_is_left_out(fleet, clock, driver_client):
    close_shift(driver_client, start_shift(driver_client, fleet, fleet.rigid)["id"])
    clock.advance(days=2)

    overview = get_overview(driver_client)

    assert overview["shifts"] == overview["inspections"] == []


def test_pre_trip_of_a_long_active_shift_is_kept(fleet, clock, driver_client):
    start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(days=3)

    assert len(get_overview(driver_client)["inspections"]) == 1


def test_archived_vehicle_is_listed_only_while_on_a_shift(fleet, driver_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    fleet.update_row(fleet.rigid, archived_at=NOW)
    fleet.update_row(fleet.prime_mover, archived_at=NOW)

    vehicles = get_overview(driver_client)["vehicles"]

    assert [vehicle["rego"] for vehicle in vehicles] == ["XB18RD", "YT41KP"]


def test_known_defect_reveals_no_other_driver_or_cost(fleet, driver_client, other_driver_client):
    sign_pre_trips(other_driver_client, fleet, fleet.rigid)
    report_defect(other_driver_client, fleet.trailer)
    repair_defect(fleet, report_defect(other_driver_client, fleet.rigid))

    overview = get_overview(driver_client)

    assert {defect["status"] for defect in overview["defects"]} == {"open", "repaired"}
    for private_value in ("Tom Walker", str(fleet.other_driver.id), "120.5"):
        assert private_value not in json.dumps(overview)


def test_query_count_is_independent_of_row_count(fleet, driver_client):
    start_shift(driver_client, fleet, fleet.rigid)
    expected_count = count_overview_queries(driver_client, fleet.resources.engine)
    for days in range(1, 4):
        plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer, start_hours=24 * days)
        sign_pre_trips(driver_client, fleet, fleet.prime_mover, fleet.trailer)
    report_defect(driver_client, fleet.rigid)

    assert count_overview_queries(driver_client, fleet.resources.engine) == expected_count
