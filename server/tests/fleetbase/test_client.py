import httpx2
import pytest

from haulbook.fleetbase.client import MAX_PAGE_COUNT, PAGE_SIZE
from haulbook.fleetbase.tasks import poll_fleetbase
from haulbook.fleetbase.throttle import MAX_REQUESTS_PER_WINDOW
from tests.builders.api import post_json
from tests.builders.fleetbase import build_fleetbase_integration
from tests.builders.integrations import get_only_integration

pytestmark = pytest.mark.usefixtures("fleetbase")


def update_integration(admin_client, **overrides):
    path = f"/integrations/{get_only_integration(admin_client)['id']}"
    admin_client.put(path, json=build_fleetbase_integration(**overrides)).raise_for_status()


def check_connection(admin_client):
    path = f"/integrations/{get_only_integration(admin_client)['id']}/check"
    return post_json(admin_client, path, None)["errorCode"]


def raise_timeout(request):
    raise httpx2.ReadTimeout("timed out")


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/"])
def test_connection_check_passes_with_or_without_the_version(path, admin_client):
    update_integration(admin_client, url=f"https://fleetbase.example.com{path}")

    assert check_connection(admin_client) is None


def test_connection_check_reports_a_wrong_key(admin_client):
    update_integration(admin_client, secret="flb_live_another_key")

    assert check_connection(admin_client) == "remote_unauthorized"


def test_order_on_the_second_page_is_imported(fleetbase, poll_stops):
    for _ in range(PAGE_SIZE):
        fleetbase.add_order(status="completed")
    fleetbase.add_order()

    assert len(poll_stops()) == 1


def test_empty_page_is_a_success(resources, admin_client):
    poll_fleetbase(resources)

    assert get_only_integration(admin_client)["lastSuccessAt"] is not None


def test_paging_is_bounded(resources, remote):
    remote.answer = lambda request: httpx2.Response(200, json=[{}] * PAGE_SIZE)

    poll_fleetbase(resources)

    assert len(remote.requests) == MAX_PAGE_COUNT


@pytest.mark.parametrize(
    ("answer", "expected_code"),
    [
        (raise_timeout, "remote_timeout"),
        (lambda request: httpx2.Response(429), "remote_rate_limited"),
        (lambda request: httpx2.Response(200, text="<html>"), "remote_invalid"),
        (lambda request: httpx2.Response(200, json={"orders": []}), "remote_invalid"),
    ],
)
def test_failed_poll_is_recorded(answer, expected_code, resources, remote, admin_client):
    remote.answer = answer

    poll_fleetbase(resources)

    assert get_only_integration(admin_client)["lastErrorCode"] == expected_code


@pytest.mark.parametrize(("seconds", "expected_request_count"), [(299, 1), (300, 2)])
def test_poll_waits_for_retry_after(seconds, expected_request_count, resources, remote, clock):
    remote.answer = lambda request: httpx2.Response(429, headers={"Retry-After": "300"})
    poll_fleetbase(resources)

    clock.advance(seconds=seconds)
    poll_fleetbase(resources)

    assert len(remote.requests) == expected_request_count


def test_requests_stop_at_the_rate_limit(resources, remote):
    for _ in range(MAX_REQUESTS_PER_WINDOW + 1):
        poll_fleetbase(resources)

    assert len(remote.requests) == MAX_REQUESTS_PER_WINDOW


@pytest.mark.parametrize("overrides", [{"isEnabled": False}, {"scopes": ["maintenance"]}])
def test_orders_are_not_read_unless_enabled(overrides, admin_client, resources, remote):
    update_integration(admin_client, **overrides)

    poll_fleetbase(resources)

    assert remote.requests == []


def test_no_connection_is_held_during_a_request(fleetbase, resources, remote):
    connection_counts = []

    def count_connections(request):
        connection_counts.append(resources.engine.pool.checkedout())
        return fleetbase.handle_request(request)

    remote.answer = count_connections

    poll_fleetbase(resources)

    assert connection_counts == [0]
