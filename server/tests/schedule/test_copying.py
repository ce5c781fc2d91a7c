from tests.builders.api import get_json, post_json
from tests.builders.defects import report_defect
from tests.builders.schedule import build_plan, create_shift, list_shifts
from tests.builders.shifts import close_shift, plan_shift, start_shift
from tests.builders.time import format_time

NEXT_WEEK = ("2026-03-16", "2026-03-22")


def copy_week(client, week_start=NEXT_WEEK[0]):
    return post_json(client, "/schedule/copy", {"weekStart": week_start})


def list_skip_codes(result):
    return [skipped["problem"]["code"] for skipped in result["skipped"]]


def test_copy_repeats_the_plan_a_week_later(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer)

    copy_week(manager_client)

    [shift] = list_shifts(manager_client, *NEXT_WEEK)
    assert (shift["driver"]["name"], shift["start"]) == ("Mia Nguyen", format_time(days=7))
    assert [vehicle["rego"] for vehicle in shift["vehicles"]] == ["XQ72LM", "YT41KP"]


def test_copy_keeps_the_unpaid_break(fleet, manager_client):
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, unpaidBreakMinutes=45))

    copy_week(manager_client)

    [shift] = list_shifts(manager_client, *NEXT_WEEK)
    assert shift["unpaidBreakMinutes"] == 45


def test_preview_saves_nothing(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    preview = get_json(manager_client, "/schedule/copy", weekStart=NEXT_WEEK[0])

    assert preview == {"copiedCount": 1, "skipped": []}
    assert list_shifts(manager_client, *NEXT_WEEK) == []


def test_copy_keeps_wall_clock_times_when_daylight_saving_ends(fleet, manager_client):
    period = {"plannedStart": "2026-03-31T06:00+11:00", "plannedEnd": "2026-03-31T15:00+11:00"}
    create_shift(manager_client, build_plan(fleet.driver, fleet.rigid, **period))

    copy_week(manager_client, "2026-04-06")

    [shift] = list_shifts(manager_client, "2026-04-07")
    assert (shift["start"], shift["end"]) == ("2026-04-06T20:00:00Z", "2026-04-07T05:00:00Z")


def test_second_copy_skips_a_copy_that_was_cancelled(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    copy_week(manager_client)
    [shift] = list_shifts(manager_client, *NEXT_WEEK)
    post_json(manager_client, f"/schedule/shifts/{shift['id']}/cancel", None)

    result = copy_week(manager_client)

    assert (result["copiedCount"], list_skip_codes(result)) == (0, ["already_copied"])


def test_refused_shift_is_skipped_and_the_rest_are_copied(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)
    plan_shift(fleet, fleet.other_driver, fleet.prime_mover)
    report_defect(manager_client, fleet.rigid)

    result = copy_week(manager_client)

    assert (result["copiedCount"], list_skip_codes(result)) == (1, ["vehicle_out_of_service"])


def test_copies_that_overlap_each_other_are_skipped(fleet, manager_client, driver_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    start_shift(driver_client, fleet, fleet.rigid, shiftId=shift_id)
    close_shift(driver_client, shift_id)
    plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=8)

    assert list_skip_codes(copy_week(manager_client)) == ["vehicle_overlap"]


def test_copy_that_would_start_in_the_past_is_skipped(fleet, manager_client):
    plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=-24 * 8)

    assert list_skip_codes(copy_week(manager_client, "2026-03-09")) == ["start_in_past"]
