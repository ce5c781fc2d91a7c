import base64
from io import BytesIO

import pytest
from PIL import Image

from haulbook.integrations.tasks import deliver_outbound_events
from tests.builders.api import post_json
from tests.builders.fleetbase import build_payload, build_place, build_waypoint
from tests.builders.integrations import get_only_integration
from tests.builders.photos import build_photo_reference, upload_photo
from tests.builders.runsheets import add_stop, build_failure, deliver_stop


@pytest.fixture
def order(fleetbase):
    return fleetbase.add_order()


@pytest.fixture
def deliver_events(resources, clock):
    """Deliver new events, and retry those that failed once."""

    def advance_and_deliver():
        clock.advance(seconds=61)
        deliver_outbound_events(resources)

    return advance_and_deliver


def add_waypoint_order(fleetbase, dropoff=None, **overrides):
    waypoints = [build_waypoint("place_a"), build_waypoint("place_b")]
    payload = build_payload(waypoints=waypoints, dropoff=dropoff)
    return fleetbase.add_order(payload=payload, pod_required=True, **overrides)


def list_proof_types(fleetbase):
    return [proof["type"] for proof in fleetbase.proofs]


def test_delivery_completes_the_order(order, poll_stops, driver_client, deliver_events):
    deliver_stop(driver_client, poll_stops()[0])

    deliver_events()

    assert order["status"] == "completed"


def test_signature_is_a_png_with_ink(order, fleetbase, poll_stops, driver_client, deliver_events):
    deliver_stop(driver_client, poll_stops()[0])

    deliver_events()

    image = Image.open(BytesIO(base64.b64decode(fleetbase.proofs[0]["raw"])))
    assert (image.format, image.getextrema()) == ("PNG", (0, 255))


def test_photo_is_sent_once_uploaded(order, fleetbase, poll_stops, driver_client, deliver_events):
    photo = build_photo_reference()
    deliver_stop(driver_client, poll_stops()[0], photos=[photo])
    deliver_events()

    upload_photo(driver_client, photo)
    deliver_events()

    assert list_proof_types(fleetbase) == ["signature", "photo"]


def test_missing_photo_delays_no_order(order, fleetbase, poll_stops, driver_client, deliver_events):
    next_order = fleetbase.add_order()
    for stop in poll_stops():
        deliver_stop(driver_client, stop, photos=[build_photo_reference()])

    deliver_events()

    assert [order["status"], next_order["status"]] == ["completed", "completed"]


@pytest.mark.parametrize("suffix", ["/capture-signature/place_goulburn", "/complete"])
def test_retry_after_a_lost_response_repeats_no_write(
    suffix, order, fleetbase, poll_stops, driver_client, deliver_events, remote
):
    deliver_stop(driver_client, poll_stops()[0])
    fleetbase.timeout_suffix = suffix

    deliver_events()
    deliver_events()

    assert [request.url.path for request in remote.requests if request.method == "POST"] == [
        "/v1/orders/order_1/capture-signature/place_goulburn",
        "/v1/orders/order_1/complete",
    ]


def test_order_stays_open_while_a_stop_is(fleetbase, poll_stops, driver_client, deliver_events):
    order = add_waypoint_order(fleetbase)
    deliver_stop(driver_client, poll_stops()[-1])

    deliver_events()

    assert order["status"] == "dispatched"


@pytest.mark.parametrize("dropoff", [None, build_place()])
def test_order_completes_with_all_its_stops(
    dropoff, fleetbase, poll_stops, driver_client, deliver_events
):
    order = add_waypoint_order(fleetbase, dropoff)
    for stop in poll_stops():
        deliver_stop(driver_client, stop)

    deliver_events()

    assert order["status"] == "completed"


@pytest.mark.parametrize("waypoints", [[], [build_waypoint("place_a")]])
def test_undispatched_order_is_reported(
    waypoints, fleetbase, poll_stops, driver_client, deliver_events, admin_client
):
    payload = build_payload(waypoints=waypoints)
    fleetbase.add_order(status="created", dispatched=False, payload=payload)
    for stop in poll_stops():
        deliver_stop(driver_client, stop)

    deliver_events()

    assert get_only_integration(admin_client)["lastErrorCode"] == "order_not_dispatched"


def test_order_completes_once_dispatched(fleetbase, poll_stops, driver_client, deliver_events):
    order = fleetbase.add_order(status="created", dispatched=False)
    deliver_stop(driver_client, poll_stops()[0])
    deliver_events()

    order["dispatched"] = True
    deliver_events()

    assert order["status"] == "completed"


def test_cancelled_order_is_not_completed(order, poll_stops, driver_client, deliver_events):
    deliver_stop(driver_client, poll_stops()[0])
    order["status"] = "canceled"

    deliver_events()

    assert order["status"] == "canceled"


def test_failure_is_sent_once_despite_a_lost_response(
    order, fleetbase, poll_stops, driver_client, deliver_events
):
    [stop] = poll_stops()
    post_json(driver_client, "/stops/fail", build_failure(stop))
    fleetbase.timeout_suffix = "/fail"

    deliver_events()
    deliver_events()

    notes = [attempt["note"] for attempt in order["delivery_attempts"]]
    assert notes == [f"Site closed (Haulbook stop {stop['id']})"]


def test_managers_own_stop_is_not_sent(
    fleetbase, shift_id, manager_client, driver_client, deliver_events, remote
):
    deliver_stop(driver_client, add_stop(manager_client, shift_id))

    deliver_events()

    assert remote.requests == []
