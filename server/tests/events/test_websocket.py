from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from haulbook.events import hub, router
from haulbook.events.service import (
    queue_access_check,
    queue_all_drivers_change,
    queue_change,
    queue_driver_change,
)
from haulbook.main import create_app
from haulbook.users.models import Role
from tests.builders.defects import report_defect


@contextmanager
def open_socket(client, signed_in_client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": signed_in_client.issue_token()})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as closed:
        socket.receive_json()
    return closed.value.code


def publish_marker(fleet):
    """Events arrive in order, so receiving this first shows that nothing came before it."""
    with fleet.open_context(fleet.admin) as context:
        queue_change(context, "checklists")
        queue_all_drivers_change(context, "checklists")


def test_manager_hears_of_a_major_defect(fleet, client, driver_client, manager_client):
    with open_socket(client, manager_client) as socket:
        report_defect(driver_client, fleet.rigid)

        message = socket.receive_json()

    assert message == {
        "type": "changed",
        "resources": ["alerts", "defects", "shifts", "today", "vehicles"],
    }


def test_driver_receives_only_own_events(fleet, client, driver_client):
    with open_socket(client, driver_client) as socket:
        with fleet.open_context(fleet.manager) as context:
            queue_change(context, "alerts")
            queue_driver_change(context, fleet.other_driver.id, "inspections")
            queue_driver_change(context, fleet.driver.id, "shifts")

        assert socket.receive_json()["resources"] == ["shifts"]


def test_event_for_all_drivers_reaches_one_socket_per_interval(
    fleet, client, driver_client, other_driver_client, monkeypatch
):
    monkeypatch.setattr(hub, "BROADCAST_INTERVAL_SECONDS", 3_600)
    with open_socket(client, driver_client) as one, open_socket(client, other_driver_client) as two:
        publish_marker(fleet)
        with fleet.open_context(fleet.manager) as context:
            queue_driver_change(context, fleet.driver.id, "shifts")
            queue_driver_change(context, fleet.other_driver.id, "shifts")

        first_resources = [socket.receive_json()["resources"] for socket in (one, two)]

    assert sorted(first_resources) == [["checklists"], ["shifts"]]


def test_another_operators_events_are_not_delivered(
    fleet, other_fleet, client, manager_client, create_client
):
    with open_socket(client, manager_client) as socket:
        report_defect(create_client(other_fleet.driver), other_fleet.rigid)
        publish_marker(fleet)

        assert socket.receive_json()["resources"] == ["checklists"]


def test_rolled_back_change_is_not_delivered(fleet, client, manager_client):
    def fail_after_queuing():
        with fleet.open_context(fleet.manager) as context:
            queue_change(context, "alerts")
            raise RuntimeError("rollback")

    with open_socket(client, manager_client) as socket:
        with pytest.raises(RuntimeError):
            fail_after_queuing()
        publish_marker(fleet)

        assert socket.receive_json()["resources"] == ["checklists"]


def test_sockets_share_one_subscription(resources, client, driver_client, manager_client):
    with open_socket(client, driver_client), open_socket(client, manager_client):
        [(_, count)] = resources.redis.pubsub_numsub(f"{resources.settings.redis_namespace}:events")

    assert count == 1


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not json", "[]"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("change", [{"active": False}, {"role": Role.DRIVER}], ids=str)
def test_loss_of_access_closes_the_socket(fleet, client, manager_client, change):
    with open_socket(client, manager_client) as socket:
        fleet.update_row(fleet.manager, **change)
        with fleet.open_context(fleet.admin) as context:
            queue_access_check(context, fleet.manager)

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_only_that_phones_socket(fleet, client, driver_client, create_client):
    other_phone = create_client(fleet.driver)
    with open_socket(client, driver_client) as socket, open_socket(client, other_phone) as other:
        client.post("/auth/logout", json={"refreshToken": driver_client.refresh_token})
        publish_marker(fleet)

        assert receive_close_code(socket) == 4401
        assert other.receive_json()["resources"] == ["checklists"]


def test_lost_subscription_closes_the_socket(resources, client, manager_client):
    with open_socket(client, manager_client) as socket:
        name = f"{resources.settings.redis_namespace}:events"
        [connection] = [each for each in resources.redis.client_list() if each["name"] == name]
        resources.redis.client_kill_filter(_id=connection["id"])

        assert receive_close_code(socket) == 1013


def test_socket_closes_while_redis_is_down(resources_without_redis, manager_client):
    with (
        TestClient(create_app(resources_without_redis)) as client,
        client.websocket_connect("/events") as socket,
    ):
        socket.send_json({"token": manager_client.issue_token()})

        assert receive_close_code(socket) == 1013
