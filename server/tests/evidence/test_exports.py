from pathlib import Path

import pytest

from haulbook.evidence import tasks
from haulbook.evidence.builder import write_evidence
from haulbook.evidence.tasks import MAX_ATTEMPTS, build_pending_exports
from tests.builders.api import get_error, get_json
from tests.builders.evidence import (
    build_export,
    build_export_request,
    download_export,
    list_exports,
    request_export,
)


def list_statuses(manager_client):
    return [export["status"] for export in list_exports(manager_client)]


def list_stored_files(fleet):
    return list(Path(fleet.resources.settings.storage_url, str(fleet.operator.id)).rglob("*.zip"))


def interrupt_build(resources, error):
    def raise_error(*args, **kwargs):
        raise error

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(tasks, "write_evidence", raise_error)
        build_pending_exports(resources)


def crash_build(resources):
    with pytest.raises(SystemExit):
        interrupt_build(resources, SystemExit())


def call_after_progress(monkeypatch, callback):
    def write_with_callback(*args, on_progress):
        def report_progress(percent):
            on_progress(percent)
            callback()

        return write_evidence(*args, on_progress=report_progress)

    monkeypatch.setattr(tasks, "write_evidence", write_with_callback)


@pytest.mark.parametrize(
    ("days", "code"),
    [
        (("2026-03-10", "2026-03-09"), "export_range_invalid"),
        (("2025-03-09", "2026-03-10"), "export_range_invalid"),
        (("2026-03-01", "2026-03-11"), "export_range_in_future"),
    ],
)
def test_invalid_range_is_refused(manager_client, days, code):
    response = manager_client.post("/evidence-exports", json=build_export_request(*days))

    assert get_error(response) == (422, code)


def test_repeated_request_returns_the_pending_export(manager_client):
    assert request_export(manager_client) == request_export(manager_client)


def test_fourth_pending_export_is_refused(manager_client):
    for from_day in ("2026-03-02", "2026-03-03", "2026-03-04"):
        request_export(manager_client, from_day)

    response = manager_client.post("/evidence-exports", json=build_export_request())

    assert get_error(response) == (409, "export_queue_full")


def test_request_and_download_are_audited(manager_client, admin_client):
    download_export(manager_client, build_export(manager_client))

    actions = {entry["action"] for entry in get_json(admin_client, "/audit/entries")["items"]}

    assert {"evidence_export.requested", "evidence_export.downloaded"} <= actions


def test_queued_export_cannot_be_downloaded(manager_client):
    response = download_export(manager_client, request_export(manager_client))

    assert get_error(response) == (409, "export_not_ready")


def test_size_is_that_of_the_download(manager_client):
    response = download_export(manager_client, build_export(manager_client))

    assert list_exports(manager_client)[0]["sizeBytes"] == len(response.content)


def test_progress_is_visible_during_the_build(manager_client, monkeypatch):
    percents = []
    call_after_progress(
        monkeypatch, lambda: percents.append(list_exports(manager_client)[0]["progressPercent"])
    )

    build_export(manager_client, "2026-02-11", "2026-03-10")

    assert percents == [0, 25, 50, 75]


def test_second_worker_builds_nothing_during_a_build(resources, manager_client, monkeypatch, clock):
    statuses = []

    def run_second_worker():
        build_pending_exports(resources)
        statuses.append(list_statuses(manager_client))

    request_export(manager_client, "2026-03-09")
    clock.advance(seconds=1)
    call_after_progress(monkeypatch, run_second_worker)

    build_export(manager_client, "2026-03-10")

    assert statuses == [["queued", "building"], ["building", "ready"]]


def test_build_restarts_after_a_crash(resources, fleet, manager_client):
    request_export(manager_client)
    crash_build(resources)

    build_pending_exports(resources)

    assert list_statuses(manager_client) == ["ready"]
    assert len(list_stored_files(fleet)) == 1


def test_export_that_keeps_crashing_fails(resources, manager_client):
    request_export(manager_client)
    for _ in range(MAX_ATTEMPTS):
        crash_build(resources)

    build_pending_exports(resources)

    assert list_statuses(manager_client) == ["failed"]


def test_failed_build_leaves_no_file(resources, fleet, manager_client):
    request_export(manager_client)

    interrupt_build(resources, OSError("No space left on device"))

    assert (list_statuses(manager_client), list_stored_files(fleet)) == (["failed"], [])


def test_retry_replaces_the_failed_export(resources, manager_client):
    request_export(manager_client)
    interrupt_build(resources, OSError("No space left on device"))

    build_export(manager_client)

    assert list_statuses(manager_client) == ["ready"]


def test_expired_export_cannot_be_downloaded(manager_client, clock):
    export = build_export(manager_client)
    clock.advance(days=7)

    assert get_error(download_export(manager_client, export)) == (409, "export_expired")


def test_expired_file_is_deleted(resources, fleet, manager_client, clock):
    build_export(manager_client)
    clock.advance(days=7)

    build_pending_exports(resources)

    assert (list_statuses(manager_client), list_stored_files(fleet)) == (["expired"], [])
