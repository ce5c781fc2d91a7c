import hashlib

from tests.builders.defects import repair_defect, report_defect
from tests.builders.diary import build_entry, change_activity, correct_diary, sync_payload
from tests.builders.evidence import build_archive, list_exports, read_csv
from tests.builders.fatigue import sync_changes
from tests.builders.inspections import (
    SIGNATURE,
    build_defect_answer,
    build_inspection,
    sign_inspections,
)
from tests.builders.photos import IMAGE, upload_photo
from tests.builders.reports import submit_report
from tests.builders.time import format_time
from tests.builders.vehicles import add_service_record


def sign_defective_inspection(fleet, driver_client):
    """Return the reference of its photo, which is not uploaded."""
    answer = build_defect_answer("minor")
    sign_inspections(driver_client, build_inspection(fleet, fleet.rigid, brakes=answer))
    return answer["photos"][0]


def test_inspection_page_shows_its_signature_and_photo(fleet, driver_client, manager_client):
    photo = sign_defective_inspection(fleet, driver_client)
    upload_photo(driver_client, photo)

    archive = build_archive(manager_client)

    page = archive.read(read_csv(archive, "inspections")[0]["Page"]).decode()
    assert "<svg" in page
    assert f'<img src="../photos/{photo["id"]}.jpeg"' in page
    assert archive.read(f"photos/{photo['id']}.jpeg") == IMAGE


def test_pending_photo_is_listed_as_pending(fleet, driver_client, manager_client):
    sign_defective_inspection(fleet, driver_client)

    archive = build_archive(manager_client)

    statuses = {row["Status"] for row in read_csv(archive, "photos")}
    assert statuses == {"Pending: not yet received from the phone"}
    assert list_exports(manager_client)[0]["pendingPhotoCount"] == 1


def test_manifest_has_the_hash_of_every_other_file(fleet, driver_client, manager_client):
    upload_photo(driver_client, sign_defective_inspection(fleet, driver_client))

    archive = build_archive(manager_client)

    assert sorted(archive.read("manifest-sha256.txt").decode().splitlines()) == sorted(
        f"{hashlib.sha256(archive.read(name)).hexdigest()}  {name}"
        for name in archive.namelist()
        if name != "manifest-sha256.txt"
    )


def test_older_defect_repaired_in_the_range_has_its_history(fleet, driver_client, manager_client):
    repair_defect(fleet, report_defect(driver_client, fleet.rigid, reportedAt=format_time(days=-5)))

    steps = read_csv(build_archive(manager_client, "2026-03-10"), "defect-steps")

    assert [(step["Step"], step["Cost (AUD)"]) for step in steps] == [
        ("Reported", ""),
        ("Repaired", "120.50"),
    ]


def test_services_are_included(fleet, manager_client):
    add_service_record(manager_client, fleet.rigid)

    [service] = read_csv(build_archive(manager_client), "services")

    assert (service["Vehicle"], service["Work"]) == (fleet.rigid.rego, "Oil and filters")


def test_diary_keeps_the_original_beside_its_correction(driver_client, manager_client):
    drive, _ = sync_changes(driver_client, ("drive", -120), ("rest", -10))
    correction = build_entry(
        "drive", format_time(minutes=-100), end=format_time(minutes=-10), correctsId=drive["id"]
    )
    correct_diary(driver_client, correction)

    entries = read_csv(build_archive(manager_client), "diary-entries")

    assert [entry["Entry"] for entry in entries] == [
        "Original, replaced",
        f"Corrects {entries[0]['Reference']}",
        "Original",
    ]


def test_only_rest_that_is_not_stationary_is_marked(driver_client, manager_client):
    sync_changes(driver_client, ("drive", -120), ("rest", -60))
    change_activity(driver_client, "rest", format_time(minutes=-30), isStationary=False)

    entries = read_csv(build_archive(manager_client), "diary-entries")

    assert [entry["Activity"] for entry in entries] == ["Drive", "Rest", "Rest, not stationary"]


def test_diary_day_shows_its_confirmation(driver_client, manager_client):
    sync_changes(driver_client, ("drive", -120), ("rest", -10))
    confirmation = {"date": "2026-03-10", "signature": SIGNATURE, "confirmedAt": format_time()}
    sync_payload(driver_client, "diary_confirmations", **confirmation)

    [day] = read_csv(build_archive(manager_client), "diaries")

    assert (day["Status"], day["Confirmed"]) == ("Confirmed", "10/03/2026 09:00 AEDT")


def test_diaries_follow_each_drivers_days(
    fleet, driver_client, other_driver_client, manager_client
):
    fleet.update_row(fleet.other_driver, base_time_zone="Australia/Perth")
    for client in (driver_client, other_driver_client):
        sync_changes(client, ("work", -8 * 60))

    days = read_csv(build_archive(manager_client, "2026-03-10"), "diaries")

    assert [day["Driver"] for day in days] == [fleet.driver.name]


def test_range_follows_the_operators_days(fleet, driver_client, manager_client):
    submit_report(driver_client, fleet.rigid, occurredAt=format_time(hours=-9, minutes=-1))
    submit_report(driver_client, fleet.rigid, occurredAt=format_time(hours=-9))

    reports = read_csv(build_archive(manager_client, "2026-03-10"), "reports")

    assert [report["Time"] for report in reports] == ["10/03/2026 00:00 AEDT"]


def test_another_operators_records_are_excluded(fleet, other_fleet, create_client, driver_client):
    sign_defective_inspection(fleet, driver_client)
    sync_changes(driver_client, ("drive", -120))

    archive = build_archive(create_client(other_fleet.manager))

    assert sorted(archive.namelist()) == ["index.html", "manifest-sha256.txt", "style.css"]


def test_formula_stays_text_in_csv(fleet, driver_client, manager_client):
    submit_report(driver_client, fleet.rigid, description="=1+1")

    [report] = read_csv(build_archive(manager_client), "reports")

    assert report["Description"] == "'=1+1"


def test_markup_stays_text_in_html(fleet, driver_client, manager_client):
    submit_report(driver_client, fleet.rigid, description="<b>Gate</b> & post")

    page = build_archive(manager_client).read("reports/2026-03-08.html").decode()

    assert "&lt;b&gt;Gate&lt;/b&gt; &amp; post" in page
