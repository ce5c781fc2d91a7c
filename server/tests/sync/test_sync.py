import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest

from haulbook.main import create_app
from haulbook.sync.tables import SYNC_TABLES
from haulbook.users.models import User
from tests.builders.api import get_error, get_json, list_alerts, post_json
from tests.builders.defects import build_defect_report
from tests.builders.inspections import build_defect_answer, build_inspection, build_walk_around
from tests.builders.shifts import build_shift_close, build_shift_start
from tests.builders.sync import build_item, sync_items
from tests.builders.time import NOW
from tests.fixtures.clients import SignedInClient

APPLIED = (200, None)


@pytest.fixture
def walk_around(fleet):
    return build_walk_around(build_inspection(fleet, fleet.rigid))


def list_inspections(client):
    return get_json(client, "/inspections")["items"]


def test_offline_day_is_applied_in_order(fleet, driver_client, walk_around):
    start = build_shift_start([fleet.rigid], walk_around["inspections"])

    results = sync_items(
        driver_client,
        build_item("inspections", walk_around),
        build_item("shift_starts", start, depends_on=walk_around),
        build_item("shift_closes", build_shift_close(start["shiftId"]), depends_on=start),
    )

    assert results == [APPLIED] * 3


def test_item_resent_after_a_lost_response_is_stored_once(fleet, driver_client, manager_client):
    entry = build_inspection(fleet, fleet.rigid, brakes=build_defect_answer("major"))
    item = build_item("inspections", build_walk_around(entry))
    sync_items(driver_client, item)

    results = sync_items(driver_client, item)

    assert results == [APPLIED]
    assert len(list_inspections(manager_client)) == len(list_alerts(manager_client)) == 1


def test_concurrent_retries_are_stored_once(fleet, create_client, manager_client, walk_around):
    clients = [create_client(fleet.driver) for _ in range(4)]
    item = build_item("inspections", walk_around)

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda client: sync_items(client, item), clients))

    assert results == [[APPLIED]] * 4
    assert len(list_inspections(manager_client)) == 1


def test_batches_that_touch_vehicles_in_opposite_orders_both_apply(
    fleet, driver_client, other_driver_client
):
    def sync_reports(client, vehicles):
        reports = [build_defect_report(vehicle) for vehicle in vehicles * 3]
        return sync_items(client, *(build_item("defect_reports", each) for each in reports))

    with ThreadPoolExecutor() as executor:
        first = executor.submit(sync_reports, driver_client, [fleet.rigid, fleet.trailer])
        second = executor.submit(sync_reports, other_driver_client, [fleet.trailer, fleet.rigid])

    assert first.result() == second.result() == [APPLIED] * 6


def test_single_route_and_sync_share_one_receipt(driver_client, walk_around):
    post_json(driver_client, "/inspections", walk_around)

    assert sync_items(driver_client, build_item("inspections", walk_around)) == [APPLIED]


def test_same_id_with_other_content_is_a_conflict(driver_client, walk_around):
    sync_items(driver_client, build_item("inspections", walk_around))

    results = sync_items(driver_client, build_item("inspections", {**walk_around, "lat": -33.8}))

    assert results == [(409, "id_conflict")]


def test_reused_inspection_id_is_a_conflict(driver_client, other_driver_client, walk_around):
    sync_items(driver_client, build_item("inspections", walk_around))

    results = sync_items(other_driver_client, build_item("inspections", walk_around))

    assert results == [(409, "id_conflict")]


@pytest.mark.parametrize(
    ("table", "payload", "code"),
    [
        ("inspections", None, "validation_failed"),
        ("inspections", [1], "validation_failed"),
        ("inspections", {"id": "\x00", "\ud800": float("nan")}, "validation_failed"),
        ("unknown", {}, "table_unknown"),
    ],
    ids=["null", "list", "unstorable", "unknown_table"],
)
def test_rejected_item_does_not_block_the_next(driver_client, walk_around, table, payload, code):
    rejected_item = {"id": str(uuid4()), "table": table, "payload": payload}
    body = json.dumps({"items": [rejected_item, build_item("inspections", walk_around)]})

    response = driver_client.post(
        "/sync", content=body, headers={"Content-Type": "application/json"}
    )

    assert [result["code"] for result in response.json()["results"]] == [code, None]


def test_rejected_item_leaves_no_partial_write(fleet, driver_client):
    unanswered_trailer = build_inspection(fleet, fleet.trailer)
    unanswered_trailer["items"].pop()
    payload = build_walk_around(build_inspection(fleet, fleet.prime_mover), unanswered_trailer)

    results = sync_items(driver_client, build_item("inspections", payload))

    assert results == [(422, "checklist_mismatch")]
    assert list_inspections(driver_client) == []


def test_manager_is_alerted_once_with_a_copy(driver_client, manager_client, walk_around):
    payload = {**walk_around, "odometerKm": -5}

    sync_items(driver_client, *[build_item("inspections", payload)] * 2)

    [alert] = list_alerts(manager_client)
    copy = get_json(manager_client, f"/rejected-items/{alert['subjectId']}")
    assert (copy["payload"], copy["driver"]["name"]) == (payload, "Mia Nguyen")


def test_corrected_item_resolves_its_alert(driver_client, manager_client, walk_around):
    sync_items(driver_client, build_item("inspections", {**walk_around, "odometerKm": -5}))

    results = sync_items(driver_client, build_item("inspections", walk_around))

    assert results == [APPLIED]
    assert list_alerts(manager_client) == []


def test_dependent_item_waits_without_a_rejection(
    fleet, driver_client, manager_client, walk_around
):
    start = build_shift_start([fleet.rigid], walk_around["inspections"])

    results = sync_items(driver_client, build_item("shift_starts", start, depends_on=walk_around))

    assert results == [(424, "dependency_failed")]
    assert list_alerts(manager_client) == []


def test_unexpected_error_fails_only_its_item(fleet, driver_client, walk_around, monkeypatch):
    def raise_error(context, payload):
        raise RuntimeError("unexpected")

    failing_table = replace(SYNC_TABLES["defect_reports"], apply=raise_error)
    monkeypatch.setitem(SYNC_TABLES, "defect_reports", failing_table)

    results = sync_items(
        driver_client,
        build_item("defect_reports", build_defect_report(fleet.rigid)),
        build_item("inspections", walk_around),
    )

    assert results == [(500, "internal_error"), APPLIED]


def test_expired_token_fails_no_item(driver_client, manager_client, clock, walk_around):
    headers = {"Authorization": f"Bearer {driver_client.issue_token()}"}
    body = {"items": [build_item("inspections", walk_around)]}
    clock.advance(hours=1)

    response = driver_client.post("/sync", json=body, headers=headers)

    assert get_error(response) == (401, "token_invalid")
    assert list_alerts(manager_client) == []


def test_item_is_stored_in_the_name_of_the_tokens_user(fleet, driver_client, walk_around):
    payload = {**walk_around, "driverId": str(fleet.other_driver.id)}

    sync_items(driver_client, build_item("inspections", payload))

    assert list_inspections(driver_client)[0]["driver"]["id"] == str(fleet.driver.id)


def test_table_roles_apply_to_sync(manager_client, walk_around):
    assert sync_items(manager_client, build_item("inspections", walk_around)) == [
        (403, "forbidden")
    ]


def test_item_naming_another_operators_vehicle_is_not_found(other_fleet, driver_client):
    item = build_item("defect_reports", build_defect_report(other_fleet.rigid))

    assert sync_items(driver_client, item) == [(404, "not_found")]


def test_response_carries_vehicle_status(fleet, driver_client):
    item = build_item("defect_reports", build_defect_report(fleet.rigid))

    vehicles = post_json(driver_client, "/sync", {"items": [item]})["vehicles"]

    assert {"id": str(fleet.rigid.id), "status": "out_of_service"} in vehicles


def test_sync_records_when_the_phone_last_synced(fleet, driver_client):
    sync_items(driver_client)

    with fleet.open_context(fleet.manager) as context:
        assert context.session.get_one(User, fleet.driver.id).last_synced_at == NOW


def test_more_than_200_items_are_refused(driver_client):
    items = [build_item("inspections", {"id": str(uuid4())})] * 201

    assert get_error(driver_client.post("/sync", json={"items": items})) == (
        422,
        "validation_failed",
    )


def test_writes_succeed_while_redis_is_down(fleet, resources_without_redis, walk_around):
    app = create_app(resources_without_redis)
    client = SignedInClient(app, resources_without_redis, fleet.driver)

    assert sync_items(client, build_item("inspections", walk_around)) == [APPLIED]
