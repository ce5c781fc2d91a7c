import base64
import hmac

import httpx2
import pytest

from haulbook.integrations.tasks import deliver_outbound_events
from tests.builders.api import post_json
from tests.builders.defects import report_defect
from tests.builders.fleet import ODOMETER_KM
from tests.builders.integrations import WEBHOOK_SECRET, build_webhook, get_only_integration
from tests.builders.runsheets import deliver_stop, plan_stop
from tests.builders.vehicles import save_odometer


@pytest.fixture
def webhook(admin_client):
    return post_json(admin_client, "/integrations", build_webhook())


@pytest.fixture
def defect_id(webhook, fleet, driver_client):
    return report_defect(driver_client, fleet.rigid)


def raise_timeout(request):
    raise httpx2.ReadTimeout("timed out")


def test_defect_is_sent(defect_id, resources, remote):
    deliver_outbound_events(resources)

    [event] = remote.list_events()
    assert (event["type"], event["data"]["id"]) == ("defect.updated", str(defect_id))


def test_delivery_is_sent_with_its_proof(
    webhook, fleet, manager_client, driver_client, resources, remote
):
    deliver_stop(driver_client, plan_stop(fleet, manager_client))

    deliver_outbound_events(resources)

    [event] = remote.list_events()
    assert event["data"]["proof"]["receiverName"] == "Jo Marsh"


def test_odometer_is_sent(webhook, fleet, manager_client, resources, remote):
    save_odometer(manager_client, fleet.rigid, ODOMETER_KM + 5)

    deliver_outbound_events(resources)

    [event] = remote.list_events()
    assert event["data"]["odometerKm"] == ODOMETER_KM + 5


def test_signature_covers_id_timestamp_and_body(defect_id, resources, remote):
    deliver_outbound_events(resources)

    [request] = remote.requests
    prefix = f"{request.headers['webhook-id']}.{request.headers['webhook-timestamp']}."
    digest = hmac.digest(WEBHOOK_SECRET.encode(), prefix.encode() + request.content, "sha256")
    assert request.headers["webhook-signature"] == f"v1,{base64.b64encode(digest).decode()}"


def test_delivered_event_is_not_sent_again(defect_id, resources, remote, clock):
    deliver_outbound_events(resources)
    clock.advance(hours=2)

    deliver_outbound_events(resources)

    assert len(remote.requests) == 1


def test_event_outside_the_scopes_is_not_queued(admin_client, fleet, driver_client):
    post_json(admin_client, "/integrations", build_webhook(scopes=["operations"]))

    report_defect(driver_client, fleet.rigid)

    assert get_only_integration(admin_client)["pendingEventCount"] == 0


def test_event_of_another_operator_is_not_queued(webhook, admin_client, other_fleet, create_client):
    report_defect(create_client(other_fleet.driver), other_fleet.rigid)

    assert get_only_integration(admin_client)["pendingEventCount"] == 0


def test_timed_out_event_is_retried_with_the_same_id(defect_id, resources, remote, clock):
    remote.answer = raise_timeout
    deliver_outbound_events(resources)
    clock.advance(seconds=30)

    deliver_outbound_events(resources)

    first_id, second_id = (request.headers["webhook-id"] for request in remote.requests)
    assert first_id == second_id


def test_retry_after_holds_back_every_event(
    defect_id, fleet, driver_client, resources, remote, clock
):
    report_defect(driver_client, fleet.rigid)
    remote.answer = lambda request: httpx2.Response(429, headers={"Retry-After": "600"})
    deliver_outbound_events(resources)
    clock.advance(seconds=599)

    deliver_outbound_events(resources)

    assert len(remote.requests) == 1


def test_refused_event_does_not_block_the_next(
    defect_id, fleet, driver_client, admin_client, resources, remote
):
    report_defect(driver_client, fleet.rigid)
    remote.answer = lambda request: httpx2.Response(422 if len(remote.requests) == 1 else 200)

    deliver_outbound_events(resources)
    deliver_outbound_events(resources)

    assert get_only_integration(admin_client)["pendingEventCount"] == 1


def test_failure_is_shown_to_the_admin(defect_id, admin_client, resources, remote):
    remote.answer = lambda request: httpx2.Response(503)

    deliver_outbound_events(resources)

    assert get_only_integration(admin_client)["lastErrorCode"] == "remote_failed"
