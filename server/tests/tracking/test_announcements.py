from functools import partial
from unittest.mock import Mock
from uuid import uuid4

import pytest

from haulbook.tracking import announcements
from haulbook.tracking.announcements import announce_positions
from tests.builders.shifts import start_shift
from tests.builders.tracking import build_ping, send_pings


@pytest.fixture(autouse=True)
def timer_callbacks(monkeypatch):
    callbacks = []

    def create_timer(seconds, function, arguments):
        return Mock(start=lambda: callbacks.append(partial(function, *arguments)))

    monkeypatch.setattr(announcements, "Timer", create_timer)
    return callbacks


@pytest.fixture
def published_events(monkeypatch):
    published = []
    monkeypatch.setattr(
        announcements, "publish_events", lambda redis, namespace, events: published.extend(events)
    )
    return published


def test_new_position_is_announced_to_managers(driver_client, fleet, published_events):
    start_shift(driver_client, fleet, fleet.rigid)

    send_pings(driver_client, build_ping(fleet.rigid))

    [event] = published_events
    assert (event.resource, event.audience) == ("positions", "managers")


def test_unchanged_position_is_not_announced(driver_client, fleet, published_events):
    send_pings(driver_client, build_ping(fleet.rigid))

    assert published_events == []


def test_burst_of_changes_is_announced_once(resources, published_events):
    operator_id = uuid4()

    for _ in range(100):
        announce_positions(resources, operator_id)

    assert len(published_events) == 1


def test_last_change_is_announced_after_the_interval(resources, published_events, timer_callbacks):
    operator_id = uuid4()
    for _ in range(3):
        announce_positions(resources, operator_id)
    resources.redis.delete(*resources.redis.keys(f"*:{operator_id}"))

    [run_timer] = timer_callbacks
    run_timer()

    assert len(published_events) == 2


def test_change_is_deferred_while_redis_is_down(resources_without_redis, timer_callbacks):
    announce_positions(resources_without_redis, uuid4())

    assert len(timer_callbacks) == 1
