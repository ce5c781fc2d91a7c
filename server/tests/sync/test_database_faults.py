from dataclasses import replace

import pytest
from sqlalchemy import text

from haulbook.core import context as context_module
from haulbook.sync.tables import SYNC_TABLES
from tests.builders.api import get_error
from tests.builders.defects import build_defect_report
from tests.builders.diary import build_entry, get_diary
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time

CLOSE_OWN_CONNECTION = "SELECT pg_terminate_backend(pg_backend_pid())"
RAISE_DEADLOCK = "DO $$ BEGIN RAISE deadlock_detected; END $$"
EXCEED_PROGRAM_LIMIT = "DO $$ BEGIN RAISE program_limit_exceeded; END $$"


@pytest.fixture
def build_failing_item(fleet, monkeypatch):
    def build_failing_item(statement):
        def run_statement(context, payload):
            context.session.execute(text(statement))

        failing_table = replace(SYNC_TABLES["defect_reports"], apply=run_statement)
        monkeypatch.setitem(SYNC_TABLES, "defect_reports", failing_table)
        return build_item("defect_reports", build_defect_report(fleet.rigid))

    return build_failing_item


@pytest.fixture
def diary_item():
    return build_item("diary_entries", build_entry("work", format_time()))


@pytest.mark.parametrize("statement", [CLOSE_OWN_CONNECTION, RAISE_DEADLOCK])
def test_transient_error_ends_the_batch(driver_client, build_failing_item, diary_item, statement):
    items = [build_failing_item(statement), diary_item]

    response = driver_client.post("/sync", json={"items": items})

    assert get_error(response) == (503, "service_unavailable")
    assert get_diary(driver_client)["entries"] == []


def test_error_that_would_recur_fails_only_its_item(driver_client, build_failing_item, diary_item):
    results = sync_items(driver_client, build_failing_item(EXCEED_PROGRAM_LIMIT), diary_item)

    assert results == [(500, "internal_error"), (200, None)]


def test_items_committed_before_an_outage_are_announced(
    driver_client, build_failing_item, diary_item, monkeypatch
):
    published_events = []
    monkeypatch.setattr(
        context_module,
        "publish_events",
        lambda redis, *, namespace, events: published_events.extend(events),
    )
    items = [diary_item, build_failing_item(CLOSE_OWN_CONNECTION)]

    driver_client.post("/sync", json={"items": items})

    assert "diary" in {event.resource for event in published_events}
