from itertools import permutations

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from haulbook.deliveries.schemas import PodCreate
from haulbook.deliveries.service import record_pod
from haulbook.shifts.models import ShiftStatus
from tests.builders.api import get_error, get_json, post_json
from tests.builders.photos import build_photo_reference, upload_photo
from tests.builders.runsheets import (
    add_stop,
    build_arrival,
    build_failure,
    build_load_sheet,
    build_pod,
    build_site,
    change_shift,
    deliver_stop,
    get_run_sheet,
    get_stop,
)
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time

BUILDERS = {"stop_arrivals": build_arrival, "stop_failures": build_failure, "pods": build_pod}
UNAVAILABLE = {"receiverName": None, "signature": None, "unavailableReason": "Nobody on site"}


def list_day_pod_ids(manager_client):
    run_sheets = get_json(manager_client, "/runsheets")["items"]
    return [pod["id"] for each in run_sheets for stop in each["stops"] for pod in stop["pods"]]


@pytest.mark.parametrize(
    ("table", "status"),
    [("stop_arrivals", "arrived"), ("stop_failures", "failed"), ("pods", "delivered")],
)
def test_record_sets_the_stop_status(table, status, stop, driver_client, manager_client):
    sync_items(driver_client, build_item(table, BUILDERS[table](stop)))

    assert get_stop(manager_client, stop)["status"] == status


@pytest.mark.parametrize("tables", list(permutations(BUILDERS)))
def test_delivery_wins_in_any_order(tables, stop, driver_client, manager_client):
    items = [build_item(table, BUILDERS[table](stop)) for table in tables]

    assert sync_items(driver_client, *items) == [(200, None)] * 3
    assert get_stop(manager_client, stop)["status"] == "delivered"


def test_latest_failure_gives_the_reason(stop, driver_client):
    later = build_failure(stop, failedAt=format_time(hours=5), reason="Refused")
    post_json(driver_client, "/stops/fail", later)

    assert (
        post_json(driver_client, "/stops/fail", build_failure(stop))["failureReason"] == "Refused"
    )


def test_repeated_pod_is_stored_once(stop, driver_client, manager_client):
    item = build_item("pods", build_pod(stop))

    sync_items(driver_client, item, item)

    assert list_day_pod_ids(manager_client) == [item["id"]]


def test_second_pod_for_a_stop_is_kept(stop, driver_client, manager_client):
    pods = [
        deliver_stop(driver_client, stop, capturedAt=format_time(hours=hour)) for hour in (1, 2)
    ]

    assert list_day_pod_ids(manager_client) == [pod["id"] for pod in pods]


@pytest.mark.parametrize(
    "overrides",
    [{"signature": None}, {"receiverName": " "}, UNAVAILABLE, {"unavailableReason": "Nobody"}],
)
def test_pod_without_complete_proof_is_refused(overrides, stop, driver_client):
    response = driver_client.post("/pods", json=build_pod(stop, **overrides))

    assert get_error(response) == (422, "validation_failed")


def test_unavailable_receiver_needs_no_signature(stop, driver_client):
    pod = deliver_stop(driver_client, stop, **UNAVAILABLE, photos=[build_photo_reference()])

    assert (pod["unavailableReason"], pod["signatureUri"]) == ("Nobody on site", None)


def test_signature_uri_serves_an_image(stop, driver_client, manager_client):
    pod = deliver_stop(driver_client, stop)

    assert manager_client.get(pod["signatureUri"]).text.startswith("<svg")


def test_pod_shows_which_photos_are_pending(stop, driver_client, manager_client):
    photos = [build_photo_reference(), build_photo_reference()]
    pod = deliver_stop(driver_client, stop, photos=photos)

    upload_photo(driver_client, photos[0])

    listed_photos = get_json(manager_client, f"/pods/{pod['id']}")["photos"]
    assert [photo["isUploaded"] for photo in listed_photos] == [True, False]


def test_pod_keeps_the_stop_that_the_driver_saw(stop, driver_client, manager_client):
    manager_client.put(f"/stops/{stop['id']}", json=build_site(address="3 Lackey Rd"))

    pod = deliver_stop(driver_client, stop)

    assert (pod["stop"]["address"], pod["flags"]) == (stop["address"], ["stop_changed"])


def test_delivered_stop_returns_last_after_its_removal(stops, driver_client, manager_client):
    manager_client.delete(f"/stops/{stops[0]['id']}")

    pod = deliver_stop(driver_client, stops[0])

    last_stop = get_run_sheet(manager_client, stops[0])["stops"][-1]
    assert (last_stop["id"], last_stop["seq"], pod["flags"]) == (pod["stopId"], 3, ["stop_removed"])


def test_pod_is_kept_after_reassignment(fleet, stop, driver_client, manager_client):
    change_shift(fleet, stop, driver_id=fleet.other_driver.id)

    pod = deliver_stop(driver_client, stop)

    assert (list_day_pod_ids(manager_client), pod["flags"]) == ([pod["id"]], ["shift_reassigned"])


def test_pod_is_kept_after_cancellation(fleet, stop, driver_client, manager_client):
    change_shift(fleet, stop, status=ShiftStatus.CANCELLED)

    pod = deliver_stop(driver_client, stop)

    assert (list_day_pod_ids(manager_client), pod["flags"]) == ([pod["id"]], ["shift_cancelled"])


def test_interim_driver_can_deliver(fleet, stop, other_driver_client, manager_client):
    change_shift(fleet, stop, driver_id=fleet.other_driver.id)
    change_shift(fleet, stop, driver_id=fleet.driver.id)

    pod = deliver_stop(other_driver_client, stop)

    assert list_day_pod_ids(manager_client) == [pod["id"]]


def test_stop_added_after_reassignment_is_not_found(fleet, stop, driver_client, manager_client):
    change_shift(fleet, stop, driver_id=fleet.other_driver.id)
    later_stop = add_stop(manager_client, stop["runSheetId"])

    assert get_error(driver_client.post("/pods", json=build_pod(later_stop))) == (404, "not_found")


def test_pod_notifies_managers_and_both_drivers(fleet, stop):
    change_shift(fleet, stop, driver_id=fleet.other_driver.id)

    with fleet.open_context(fleet.driver) as context:
        record_pod(context, PodCreate(**build_pod(stop)))

    audiences = {event.audience for event in context.events if event.resource == "runsheets"}
    assert audiences == {"managers", fleet.driver.id, fleet.other_driver.id}


def test_pod_cannot_be_altered_by_sql(fleet, stop, driver_client):
    deliver_stop(driver_client, stop)

    with pytest.raises(IntegrityError, match="immutable"), fleet.resources.engine.begin() as sql:
        sql.execute(text("UPDATE pods SET receiver_name = 'Kim Lee'"))


def test_load_sheet_is_shown_beside_the_plan(stop, driver_client, manager_client):
    capture = build_load_sheet(stop, photos=[build_photo_reference()])

    sync_items(driver_client, build_item("load_sheets", capture))

    result = get_stop(manager_client, stop)
    assert (result["items"], result["loadSheet"]["items"]) == ("8 pallets", "7 pallets")


def test_load_sheet_update_keeps_a_listed_photo(stop, driver_client):
    original = build_load_sheet(stop, photos=[build_photo_reference()])
    post_json(driver_client, "/load-sheets", original)
    [photo] = get_stop(driver_client, stop)["loadSheet"]["photos"]
    reference = {name: photo[name] for name in ("id", "sha256", "source")}
    update = build_load_sheet(stop, capturedAt=format_time(hours=2), photos=[reference])

    post_json(driver_client, "/load-sheets", update)

    assert get_stop(driver_client, stop)["loadSheet"]["photos"] == [photo]


def test_latest_load_sheet_wins_in_any_order(stop, driver_client):
    later = build_load_sheet(stop, capturedAt=format_time(hours=2), items="6 pallets")

    for capture in (later, build_load_sheet(stop)):
        post_json(driver_client, "/load-sheets", capture)

    assert get_stop(driver_client, stop)["loadSheet"]["items"] == "6 pallets"


def test_pod_states_the_counted_load(stop, driver_client):
    post_json(driver_client, "/load-sheets", build_load_sheet(stop))

    assert deliver_stop(driver_client, stop)["load"]["items"] == "7 pallets"
