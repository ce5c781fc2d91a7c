import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from haulbook.checklists.schemas import MAX_ITEM_COUNT
from haulbook.core.schemas import MAX_NOTE_LENGTH
from haulbook.core.signatures import MAX_SIGNATURE_POINTS
from haulbook.main import MAX_JSON_BYTES
from haulbook.uploads.schemas import MAX_PHOTOS_PER_RECORD
from haulbook.vehicles.models import MAX_TRAILERS
from tests.builders.api import get_error, get_json, get_overview
from tests.builders.checklists import (
    EXTINGUISHER,
    add_item,
    build_draft,
    get_checklist,
    publish_items,
)
from tests.builders.defects import report_defect
from tests.builders.inspections import (
    SIGNATURE,
    build_defect_answer,
    build_inspection,
    build_walk_around,
    sign_inspections,
)
from tests.builders.photos import build_photo_reference
from tests.builders.sync import build_item, sync_items
from tests.events.test_websocket import open_socket


def post_items(admin_client, checklist, items):
    return admin_client.post("/checklists", json=build_draft(checklist, items))


def test_drivers_receive_the_new_version_in_its_order(admin_client, driver_client):
    checklist = get_checklist(admin_client)

    publish_items(admin_client, checklist, [EXTINGUISHER, *checklist["items"]])

    checklists = get_overview(driver_client)["checklists"]
    [rigid] = [each for each in checklists if each["vehicleType"] == "rigid"]
    assert rigid["version"] == 2
    assert [item["label"] for item in rigid["items"][:2]] == ["Extinguisher", "Brakes"]


def test_connected_drivers_are_told_to_refetch(client, admin_client, driver_client):
    with open_socket(client, driver_client) as socket:
        add_item(admin_client)

        assert socket.receive_json()["resources"] == ["driverOverview"]


def test_other_vehicle_types_and_operators_are_unchanged(admin_client, other_fleet, create_client):
    add_item(admin_client)

    assert get_checklist(admin_client, "trailer")["version"] == 1
    assert get_checklist(create_client(other_fleet.admin))["version"] == 1


def test_unchanged_items_publish_no_version(admin_client):
    checklist = get_checklist(admin_client)

    assert publish_items(admin_client, checklist, checklist["items"]) == checklist


def test_draft_of_an_outdated_version_is_refused(admin_client):
    checklist = get_checklist(admin_client)
    add_item(admin_client)

    response = post_items(admin_client, checklist, checklist["items"][::-1])

    assert get_error(response) == (409, "checklist_outdated")


def test_only_one_of_several_simultaneous_drafts_is_published(admin_client):
    checklist = get_checklist(admin_client)
    items = [*checklist["items"], EXTINGUISHER]

    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(lambda _: post_items(admin_client, checklist, items), range(4))
        )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_default_item_cannot_be_removed(admin_client):
    checklist = get_checklist(admin_client)

    response = post_items(admin_client, checklist, checklist["items"][1:])

    assert get_error(response) == (422, "checklist_item_required")


def test_default_item_cannot_be_renamed(admin_client):
    checklist = get_checklist(admin_client)
    checklist["items"][0]["label"] = "Radio"

    response = post_items(admin_client, checklist, checklist["items"])

    assert get_error(response) == (422, "checklist_item_required")


def test_reports_merge_into_one_defect_after_a_rename(fleet, admin_client, driver_client):
    checklist = add_item(admin_client)
    code = checklist["items"][-1]["code"]
    defect_id = report_defect(driver_client, fleet.rigid, itemCode=code)
    checklist["items"][-1]["label"] = "Fire extinguisher"

    renamed = publish_items(admin_client, checklist, checklist["items"])["items"][-1]

    assert report_defect(driver_client, fleet.rigid, itemCode=renamed["code"]) == defect_id


def test_new_item_never_receives_a_removed_items_code(admin_client):
    checklist = add_item(admin_client)
    publish_items(admin_client, checklist, checklist["items"][:-1])

    assert add_item(admin_client)["items"][-1]["code"] != checklist["items"][-1]["code"]


def test_removed_items_code_is_refused(admin_client):
    checklist = add_item(admin_client)
    shortened = publish_items(admin_client, checklist, checklist["items"][:-1])

    response = post_items(admin_client, shortened, checklist["items"])

    assert get_error(response) == (422, "checklist_item_unknown")


@pytest.mark.parametrize(
    "extra_items",
    [
        [{**EXTINGUISHER, "label": " "}],
        [{**EXTINGUISHER, "label": "BRAKES"}],
        [{**EXTINGUISHER, "code": "brakes"}],
        [{**EXTINGUISHER, "commonFaults": ["Missing", "missing"]}],
        [{**EXTINGUISHER, "label": f"Item {index}"} for index in range(MAX_ITEM_COUNT)],
    ],
)
def test_invalid_items_are_refused(extra_items, admin_client):
    checklist = get_checklist(admin_client)

    response = post_items(admin_client, checklist, checklist["items"] + extra_items)

    assert get_error(response) == (422, "validation_failed")


def test_inspection_begun_on_an_older_version_syncs(fleet, admin_client, driver_client):
    walk_around = build_walk_around(build_inspection(fleet, fleet.rigid))
    add_item(admin_client)

    assert sync_items(driver_client, build_item("inspections", walk_around)) == [(200, None)]


def test_changing_a_checklist_changes_no_signed_record(fleet, admin_client, driver_client):
    [summary] = sign_inspections(driver_client, build_inspection(fleet, fleet.rigid))
    signed_record = get_json(admin_client, f"/inspections/{summary['id']}")
    checklist = get_checklist(admin_client)
    checklist["items"][0]["guidance"] = "Pump the pedal"

    publish_items(admin_client, checklist, [EXTINGUISHER, *checklist["items"][::-1]])

    assert get_json(admin_client, f"/inspections/{summary['id']}") == signed_record


def test_largest_walk_around_fits_in_one_request(fleet):
    photos = [build_photo_reference() for _ in range(MAX_PHOTOS_PER_RECORD)]
    answer = build_defect_answer("major", note="漏" * MAX_NOTE_LENGTH, photos=photos)
    items = [{"code": "custom_" + "0" * 32, **answer}] * MAX_ITEM_COUNT
    inspection = {**build_inspection(fleet, fleet.rigid), "items": items}
    signature = {**SIGNATURE, "strokes": [[[9_999, 9_999]]] * MAX_SIGNATURE_POINTS}

    walk_around = build_walk_around(*[inspection] * (1 + MAX_TRAILERS), signature=signature)

    assert len(json.dumps(walk_around, ensure_ascii=False).encode()) < MAX_JSON_BYTES
