from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from haulbook.runsheets.stops import summarize_run_sheets
from haulbook.shifts.models import ShiftStatus
from tests.builders.api import get_json, post_json
from tests.builders.runsheets import (
    build_arrival,
    build_failure,
    change_shift,
    deliver_stop,
    get_run_sheet,
    plan_stop,
)
from tests.builders.shifts import plan_shift, start_shift


def list_dates(client, **params):
    return [run_sheet["date"] for run_sheet in get_json(client, "/runsheets", **params)["items"]]


def test_shift_without_stops_reads_as_empty_run_sheet(fleet, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)

    run_sheet = get_json(manager_client, f"/runsheets/{shift_id}")

    assert (run_sheet["stops"], run_sheet["plannedKm"]) == ([], None)


def test_shift_without_stops_is_not_listed(fleet, driver_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    assert list_dates(driver_client) == []


def test_manager_gets_today_by_default(fleet, stop, manager_client):
    plan_stop(fleet, manager_client, start_hours=24)

    assert list_dates(manager_client) == ["2026-03-10"]


def test_date_is_in_the_drivers_base_time_zone(fleet, manager_client):
    fleet.update_row(fleet.driver, base_time_zone="Australia/Perth")

    plan_stop(fleet, manager_client, start_hours=-8)

    assert list_dates(manager_client, date="2026-03-09") == ["2026-03-09"]


def test_driver_gets_today_and_the_next_week(fleet, manager_client, driver_client):
    for day_offset in (-2, 0, 7, 8):
        plan_stop(fleet, manager_client, start_hours=24 * day_offset)

    assert list_dates(driver_client) == ["2026-03-10", "2026-03-17"]


def test_driver_keeps_an_active_shift_from_an_earlier_day(fleet, stop, driver_client, clock):
    start_shift(driver_client, fleet, fleet.rigid, shiftId=stop["runSheetId"])

    clock.advance(days=2)

    assert list_dates(driver_client) == ["2026-03-10"]


def test_run_sheet_follows_a_reassigned_shift(fleet, stop, driver_client, other_driver_client):
    change_shift(fleet, stop, driver_id=fleet.other_driver.id)

    assert (list_dates(driver_client), list_dates(other_driver_client)) == ([], ["2026-03-10"])


def test_run_sheet_follows_a_moved_shift(fleet, stop, driver_client):
    change_shift(fleet, stop, delay=timedelta(days=2))

    assert list_dates(driver_client) == ["2026-03-12"]


def test_cancelled_shift_is_not_listed(fleet, stop, manager_client):
    change_shift(fleet, stop, status=ShiftStatus.CANCELLED)

    assert list_dates(manager_client) == []


def test_progress_counts_deliveries_and_failures(stops, driver_client):
    deliver_stop(driver_client, stops[0])
    post_json(driver_client, "/stops/fail", build_failure(stops[1]))

    progress = get_run_sheet(driver_client, stops[0])["progress"]

    assert progress.pop("currentStop")["seq"] == 3
    assert progress == {"stopCount": 3, "completedCount": 2, "deliveredCount": 1, "failedCount": 1}


def test_arrival_out_of_order_sets_the_current_stop(stops, driver_client):
    post_json(driver_client, "/stops/arrive", build_arrival(stops[1]))

    assert get_run_sheet(driver_client, stops[0])["progress"]["currentStop"]["seq"] == 2


@pytest.mark.parametrize(("reader", "stop_count"), [("manager", 3), ("other_driver", 0)])
def test_summary_covers_only_visible_shifts(reader, stop_count, fleet, stops):
    shift_ids = [UUID(stops[0]["runSheetId"]), uuid4()]

    with fleet.open_context(getattr(fleet, reader)) as context:
        summaries = summarize_run_sheets(context, shift_ids)

    assert [summaries[shift_id].stop_count for shift_id in shift_ids] == [stop_count, 0]


def test_finished_run_sheet_has_no_current_stop(stop, driver_client):
    deliver_stop(driver_client, stop)

    assert get_run_sheet(driver_client, stop)["progress"]["currentStop"] is None
