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


def test_change_waits_only_for_the_rest_of_a_shared_interval(resources, monkeypatch):
    operator_id = uuid4()
    announce_positions(resources, operator_id)
    [key] = resources.redis.keys(f"*:{operator_id}")
    resources.redis.expire(key, announcements.ANNOUNCEMENT_INTERVAL_SECONDS - 5)
    create_timer = Mock()
    monkeypatch.setattr(announcements, "Timer", create_timer)

    announce_positions(resources, operator_id)

    assert create_timer.call_args.args[0] <= announcements.ANNOUNCEMENT_INTERVAL_SECONDS - 5


def test_deferred_change_waits_again_when_another_process_announced_first(
    resources, published_events, timer_callbacks
):
    operator_id = uuid4()
    for _ in range(2):
        announce_positions(resources, operator_id)

    timer_callbacks[0]()

    assert (len(published_events), len(timer_callbacks)) == (1, 2)


def test_change_is_deferred_while_redis_is_down(resources_without_redis, timer_callbacks):
    announce_positions(resources_without_redis, uuid4())

    assert len(timer_callbacks) == 1
