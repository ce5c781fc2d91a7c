import pytest

from haulbook.runsheets.schemas import MAX_STOPS_PER_RUN_SHEET
from tests.builders.api import get_json, post_json
from tests.builders.imports import list_errors, list_statuses, post_file
from tests.builders.runsheets import build_site
from tests.builders.shifts import plan_shift
from tests.builders.time import format_time

HEADER = "Date,Rego,Driver,Site,Address,Window start,Window end"


@pytest.fixture
def shift_id(fleet):
    return plan_shift(fleet, fleet.driver, fleet.rigid)


def build_row(*, rego="", driver="", site="Coles", window=","):
    return f"10/3/2026,{rego},{driver},{site},1 Main St,{window}"


def import_rows(client, *rows):
    return post_file(client, "stops", HEADER, *rows)


def list_stops(client, shift_id):
    return get_json(client, f"/runsheets/{shift_id}")["stops"]


def test_rego_name_or_email_selects_the_shift(manager_client, fleet, shift_id):
    import_rows(
        manager_client,
        build_row(rego=fleet.rigid.rego.lower(), site="C"),
        build_row(driver=fleet.driver.name.upper(), site="A"),
        build_row(driver=fleet.driver.email, site="B"),
    )

    assert [stop["siteName"] for stop in list_stops(manager_client, shift_id)] == ["C", "A", "B"]


def test_driver_name_matches_with_a_curly_apostrophe(manager_client, fleet, shift_id):
    fleet.update_row(fleet.driver, name="Sean O'Neil")

    report = import_rows(manager_client, build_row(driver="Sean O\u2019Neil"))

    assert list_statuses(report) == ["new"]


def test_window_is_in_the_operators_time_zone(manager_client, fleet, shift_id):
    import_rows(manager_client, build_row(rego=fleet.rigid.rego, window="9am,14:00"))

    [stop] = list_stops(manager_client, shift_id)
    assert (stop["windowStart"], stop["windowEnd"]) == (format_time(), format_time(hours=5))


def test_window_of_an_overnight_shift_crosses_midnight(manager_client, fleet):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=12)

    import_rows(manager_client, build_row(rego=fleet.rigid.rego, window="11pm,2am"))

    assert list_stops(manager_client, shift_id)[0]["windowEnd"] == format_time(hours=17)


def test_reversed_window_is_an_error(manager_client, fleet, shift_id):
    report = import_rows(manager_client, build_row(rego=fleet.rigid.rego, window="11:00,2:00"))

    assert [column for _, column, _ in list_errors(report)] == ["Window end"]


def test_second_import_repeats_neither_visit_to_a_site(manager_client, fleet, shift_id):
    rows = [build_row(rego=fleet.rigid.rego, window=window) for window in ("9am,", "2pm,")]
    import_rows(manager_client, *rows)

    report = import_rows(manager_client, *rows)

    assert list_statuses(report) == ["existing", "existing"]
    assert len(list_stops(manager_client, shift_id)) == 2


def test_truck_without_a_shift_is_an_error(manager_client, fleet):
    report = import_rows(manager_client, build_row(rego=fleet.rigid.rego))

    assert "has no shift on 10 Mar 2026" in list_errors(report)[0][2]


def test_shift_of_another_operator_is_not_selected(manager_client, other_fleet):
    plan_shift(other_fleet, other_fleet.driver, other_fleet.rigid)

    report = import_rows(manager_client, build_row(driver=other_fleet.driver.email))

    assert list_statuses(report) == ["invalid"]


def test_truck_with_two_shifts_needs_a_window(manager_client, fleet, shift_id):
    plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=10)
    rego = fleet.rigid.rego

    report = import_rows(manager_client, build_row(rego=rego), build_row(rego=rego, window="8pm,"))

    assert list_statuses(report) == ["invalid", "new"]


def test_rows_beyond_a_full_run_sheet_are_errors(manager_client, fleet, shift_id):
    sites = range(MAX_STOPS_PER_RUN_SHEET + 1)

    report = import_rows(
        manager_client, *(build_row(rego=fleet.rigid.rego, site=site) for site in sites)
    )

    assert list_errors(report) == [(202, None, "A run-sheet holds up to 200 stops.")]


def save_site(client, *, name="Coles", address="1 Main St", lat=-33.8):
    post_json(client, "/sites", build_site(siteName=name, address=address, lat=lat, lng=151.0))


def import_latitude(client, fleet, shift_id):
    import_rows(client, build_row(rego=fleet.rigid.rego))
    return list_stops(client, shift_id)[0]["lat"]


def test_stop_takes_the_position_of_a_site_at_its_address(manager_client, fleet, shift_id):
    save_site(manager_client, name="Coles dock", address="1, MAIN  St.")

    assert import_latitude(manager_client, fleet, shift_id) == -33.8


def test_name_selects_among_the_sites_at_one_address(manager_client, fleet, shift_id):
    save_site(manager_client, name="Aldi", lat=-33.7)
    save_site(manager_client, name="Coles", lat=-33.9)

    assert import_latitude(manager_client, fleet, shift_id) == -33.9


def test_unit_number_is_not_read_as_a_street_number(manager_client, fleet, shift_id):
    save_site(manager_client, address="123 Main St")

    import_rows(manager_client, f"10/3/2026,{fleet.rigid.rego},,Coles,1/23 Main St,,")

    assert list_stops(manager_client, shift_id)[0]["lat"] is None


def test_position_in_the_file_outranks_a_saved_site(manager_client, fleet, shift_id):
    save_site(manager_client)
    row = f"{build_row(rego=fleet.rigid.rego)},-34.5,150.5"

    post_file(manager_client, "stops", f"{HEADER},Latitude,Longitude", row)

    assert list_stops(manager_client, shift_id)[0]["lat"] == -34.5


def test_report_names_the_shift_of_an_unlocated_stop(manager_client, fleet, shift_id):
    report = import_rows(manager_client, build_row(rego=fleet.rigid.rego))

    assert report["rows"][0]["unlocatedShiftId"] == str(shift_id)
