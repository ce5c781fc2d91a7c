from haulbook.imports.table import MAX_FILE_BYTES
from tests.builders.api import get_error, get_json, list_alert_conditions
from tests.builders.imports import (
    VEHICLE_HEADER,
    build_upload,
    list_errors,
    list_statuses,
    post_file,
)
from tests.builders.statements import record_statements
from tests.builders.time import NOW

ROW = "ab-12-cd,Rigid,Isuzu,FRR"


def list_imported_vehicles(client):
    return get_json(client, "/vehicles", search="Isuzu")["items"]


def test_filled_template_is_imported(admin_client):
    template = admin_client.get("/imports/vehicles/template").text.strip()

    post_file(admin_client, "vehicles", template, f'{ROW},"412,380",Victoria,5/3/2027')

    [vehicle] = list_imported_vehicles(admin_client)
    values = [vehicle[name] for name in ("rego", "odometerKm", "regoState", "regoExpiry")]
    assert values == ["AB12CD", 412_380, "VIC", "2027-03-05"]


def test_preview_saves_nothing(admin_client):
    report = post_file(admin_client, "vehicles/preview", VEHICLE_HEADER, ROW)

    assert list_statuses(report) == ["new"]
    assert list_imported_vehicles(admin_client) == []


def test_one_invalid_row_stops_every_row(admin_client):
    report = post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW, "EF34GH,Ute,Isuzu,D-Max")

    assert not report["isImported"]
    assert list_imported_vehicles(admin_client) == []


def test_errors_name_the_row_and_the_heading_in_the_file(admin_client):
    report = post_file(admin_client, "vehicles", f"{VEHICLE_HEADER},HEIGHT", "", "A1,Rigid,,FRR,9")

    assert list_errors(report) == [
        (3, "Make", "Fill this in."),
        (3, "HEIGHT", "“9” is too large. The most is 5."),
    ]


def test_repeated_rego_is_an_error(admin_client):
    report = post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW, "AB12CD,Rigid,Hino,500")

    assert list_errors(report) == [
        (3, "Rego", "“AB12CD” is also in row 2. Remove one of the rows.")
    ]


def test_second_import_adds_nothing(admin_client):
    post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW)

    report = post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW)

    assert list_statuses(report) == ["existing"]
    assert len(list_imported_vehicles(admin_client)) == 1


def test_difference_is_reported_and_not_saved(admin_client):
    post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW)

    report = post_file(admin_client, "vehicles", VEHICLE_HEADER, "AB12CD,Rigid,Isuzu,NPR")

    assert report["rows"][0]["note"] == "Different in Haulbook, and not changed: Model."
    assert list_imported_vehicles(admin_client)[0]["model"] == "FRR"


def test_archived_vehicle_is_not_registered_again(admin_client, fleet):
    fleet.update_row(fleet.rigid, archived_at=NOW)

    report = post_file(admin_client, "vehicles", VEHICLE_HEADER, f"{fleet.rigid.rego},Rigid,A,B")

    assert list_statuses(report) == ["existing"]


def test_file_above_the_byte_limit_is_refused(admin_client):
    response = admin_client.post("/imports/vehicles", files=build_upload("a" * 2 * MAX_FILE_BYTES))

    assert get_error(response) == (413, "payload_too_large")


def test_file_at_the_byte_limit_is_read(admin_client):
    report = post_file(admin_client, "vehicles/preview", "a" * MAX_FILE_BYTES)

    assert "no row of headings" in report["fileError"]


def test_repeated_telematics_id_is_an_error(admin_client):
    header = f"{VEHICLE_HEADER},IMEI"

    report = post_file(admin_client, "vehicles", header, f"{ROW},T1", "EF34GH,Rigid,Isuzu,FRR,T1")

    assert list_errors(report) == [(3, "IMEI", "“T1” already belongs to AB12CD. Check the ID.")]


def test_telematics_id_of_a_registered_vehicle_is_an_error(admin_client, fleet):
    fleet.update_row(fleet.rigid, telematics_id="T1")

    report = post_file(admin_client, "vehicles", f"{VEHICLE_HEADER},IMEI", f"{ROW},T1")

    assert list_errors(report) == [(2, "IMEI", "“T1” already belongs to XB18RD. Check the ID.")]


def test_imported_vehicle_with_an_expired_rego_raises_an_alert(admin_client):
    post_file(admin_client, "vehicles", f"{VEHICLE_HEADER},Rego expiry", f"{ROW},01/03/2026")

    assert list_alert_conditions(admin_client) == ["rego_expiry"]


def test_statement_count_does_not_grow_with_the_rows(admin_client, resources):
    rows = [f"NEW{index},Rigid,Isuzu,FRR" for index in range(20)]

    with record_statements(resources.engine) as one_row_statements:
        post_file(admin_client, "vehicles", VEHICLE_HEADER, ROW)
    with record_statements(resources.engine) as many_row_statements:
        post_file(admin_client, "vehicles", VEHICLE_HEADER, *rows)

    assert len(many_row_statements) == len(one_row_statements)
