from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.builders.api import get_error, get_vehicle, list_alert_conditions, post_json
from tests.builders.diary import (
    build_entry,
    change_activity,
    correct_diary,
    get_diary,
    sync_payload,
)
from tests.builders.time import format_time

SIGNATURE = {"width": 300, "height": 100, "strokes": [[[20, 80], [120, 20]]]}


def annotate(client, entry, **details):
    payload = {"entryId": entry["id"], "recordedAt": format_time(), **details}
    return sync_payload(client, "diary_annotations", **payload)


def confirm_day(client, date, confirmed_at=None):
    payload = {"date": date, "signature": SIGNATURE, "confirmedAt": confirmed_at or format_time()}
    return sync_payload(client, "diary_confirmations", **payload)


def build_replacement(entry, **changes):
    return build_entry(entry["activity"], entry["start"], correctsId=entry["id"]) | changes


def test_repeated_change_is_stored_once(driver_client):
    entry = build_entry("work", format_time())

    post_json(driver_client, "/diary", entry)
    post_json(driver_client, "/diary", entry)

    assert [each["id"] for each in get_diary(driver_client)["entries"]] == [entry["id"]]


def test_change_seconds_ahead_of_the_server_is_accepted(driver_client):
    entry = change_activity(driver_client, "work", format_time(seconds=40))

    assert entry["start"] == format_time(seconds=40)


def test_change_in_the_future_is_refused(driver_client):
    response = driver_client.post("/diary", json=build_entry("work", format_time(minutes=10)))

    assert get_error(response) == (422, "diary_future_time")


def test_change_cannot_correct_an_entry(driver_client):
    entry = change_activity(driver_client, "work", format_time(hours=-1))

    response = driver_client.post("/diary", json=build_replacement(entry))

    assert get_error(response) == (422, "validation_failed")


def test_late_change_from_another_phone_is_accepted_inside_a_corrected_period(driver_client):
    correct_diary(driver_client, build_entry("drive", format_time(hours=-3), end=format_time()))

    response = driver_client.post("/diary", json=build_entry("rest", format_time(hours=-1)))

    assert response.status_code == 200


def test_change_with_another_operators_vehicle_is_kept_without_it(driver_client, other_fleet):
    vehicle_id = str(other_fleet.rigid.id)

    entry = change_activity(driver_client, "drive", format_time(), vehicleId=vehicle_id)

    assert (entry["vehicleId"], entry["rego"]) == (None, None)


def test_odometer_of_a_change_reaches_the_vehicle(fleet, driver_client, manager_client):
    vehicle_id = str(fleet.rigid.id)

    change_activity(driver_client, "rest", format_time(), vehicleId=vehicle_id, startOdo=900_000)

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == 900_000


def test_odometer_added_later_reaches_the_vehicle(fleet, driver_client, manager_client):
    entry = change_activity(driver_client, "rest", format_time(), vehicleId=str(fleet.rigid.id))

    annotate(driver_client, entry, startOdo=900_000)

    assert get_vehicle(manager_client, fleet.rigid)["odometerKm"] == 900_000


def test_annotation_fills_only_what_the_entry_left_empty(driver_client):
    entry = change_activity(driver_client, "rest", format_time(), startOdo=100)

    annotate(driver_client, entry, startOdo=200, lat=-33.8, lng=150.8)

    [stored] = get_diary(driver_client)["entries"]
    assert (stored["startOdo"], stored["lat"], stored["lng"]) == (100, -33.8, 150.8)


def test_note_is_added_to_earlier_notes(driver_client):
    entry = change_activity(driver_client, "work", format_time(), note="Loading")

    annotate(driver_client, entry, note="Forklift broke down")

    assert get_diary(driver_client)["entries"][0]["note"] == "Loading\nForklift broke down"


def test_correction_links_to_the_unchanged_original(driver_client):
    original = change_activity(driver_client, "work", format_time(hours=-2))

    correct_diary(driver_client, build_replacement(original, end=format_time(hours=-1)))

    entries = {entry["correctsId"]: entry for entry in get_diary(driver_client)["entries"]}
    assert entries[None] == original
    assert entries[original["id"]]["reason"] == "Forgot to tap"


def test_correction_needs_a_reason(driver_client):
    original = change_activity(driver_client, "work", format_time(hours=-2))

    result = correct_diary(driver_client, build_replacement(original), reason=" ")

    assert result == (422, "validation_failed")


def test_second_correction_of_one_entry_is_refused(driver_client):
    original = change_activity(driver_client, "work", format_time(hours=-2))
    correct_diary(driver_client, build_replacement(original, activity="drive"))

    result = correct_diary(driver_client, build_replacement(original, activity="rest"))

    assert result == (409, "diary_entry_changed")


def test_refused_correction_stores_none_of_its_entries(driver_client):
    original = change_activity(driver_client, "work", format_time(hours=-2))

    correct_diary(
        driver_client,
        build_entry("work", format_time(hours=-9), end=format_time(hours=-8)),
        build_entry("rest", format_time(hours=-3), end=format_time(hours=-1)),
    )

    assert get_diary(driver_client)["entries"] == [original]


def test_refused_correction_sent_again_with_other_times_resolves_its_alert(
    driver_client, manager_client
):
    item_id, start = str(uuid4()), format_time(hours=-2)
    correct_diary(driver_client, build_entry("work", start, end=format_time(hours=1)), id=item_id)

    correct_diary(driver_client, build_entry("work", start, end=format_time()), id=item_id)

    assert "item_rejected" not in list_alert_conditions(manager_client)


def test_driver_cannot_correct_another_drivers_entry(driver_client, other_driver_client):
    original = change_activity(driver_client, "work", format_time(hours=-2))

    assert correct_diary(other_driver_client, build_replacement(original)) == (404, "not_found")


def test_driver_cannot_annotate_another_drivers_entry(driver_client, other_driver_client):
    entry = change_activity(driver_client, "work", format_time())

    assert annotate(other_driver_client, entry, note="Loading") == (404, "not_found")


def test_diary_holds_the_latest_confirmation_of_a_day(driver_client):
    confirm_day(driver_client, "2026-03-09", format_time())
    confirm_day(driver_client, "2026-03-09", format_time(hours=-1))

    [confirmation] = get_diary(driver_client)["confirmations"]

    assert (confirmation["confirmedAt"], confirmation["signature"]) == (format_time(), SIGNATURE)


@pytest.mark.parametrize(("date", "expected_status"), [("2026-03-10", 200), ("2026-03-11", 422)])
def test_day_can_be_confirmed_once_it_starts_in_the_drivers_zone(
    date, expected_status, driver_client
):
    status, _ = confirm_day(driver_client, date)

    assert status == expected_status


@pytest.mark.parametrize("table", ["diary_entries", "diary_annotations", "diary_confirmations"])
@pytest.mark.parametrize("statement", ["UPDATE {} SET retain_until = now()", "DELETE FROM {}"])
def test_diary_cannot_be_altered_by_sql(table, statement, fleet, create_client, clock):
    # The trigger compares retain_until with PostgreSQL's clock.
    clock.now = clock.now.replace(year=2099)
    client = create_client(fleet.driver)
    annotate(client, change_activity(client, "work", format_time()), note="Loading")
    confirm_day(client, "2026-03-09")

    with pytest.raises(IntegrityError, match="immutable"), fleet.resources.engine.begin() as sql:
        sql.execute(text(statement.format(table)))
