"""Runs testdata/diary-cases.json, as src/domain/diary/cases.test.js does on the phone."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from uuid import NAMESPACE_OID, uuid4, uuid5

import pytest

from haulbook.core.context import open_user_context
from haulbook.diary.queries import list_effective_entries
from tests.builders.api import post_json
from tests.builders.sync import build_item

CASE_FILE = json.loads((Path(__file__).parents[3] / "testdata/diary-cases.json").read_text())
NOW = datetime.fromisoformat(CASE_FILE["now"])
ERROR_CODES = {
    "future": "diary_future_time",
    "order": "validation_failed",
    "overlap": "diary_overlap",
}


def parametrize_cases(key):
    cases = [case for case in CASE_FILE["cases"] if key in case]
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


def get_uuid(name):
    return str(uuid5(NAMESPACE_OID, name))


def convert_ids(entry):
    return entry | {key: get_uuid(entry[key]) for key in ("id", "correctsId") if key in entry}


def write_case(case, client, clock):
    """Return the sync result of the case's correction, if it has one."""
    clock.now = NOW
    for change in case["changes"]:
        post_json(client, "/diary", {"recordedAt": change["start"], **convert_ids(change)})
    if not case["correction"]:
        return None
    correction = {
        "id": str(uuid4()),
        "reason": "Forgot to tap",
        "recordedAt": CASE_FILE["now"],
        "entries": [convert_ids(entry) for entry in case["correction"]],
    }
    response = post_json(client, "/sync", {"items": [build_item("diary_corrections", correction)]})
    return response["results"][0]


@parametrize_cases("expected")
def test_effective_entries(case, fleet, driver_client, clock):
    write_case(case, driver_client, clock)

    with open_user_context(fleet.resources, fleet.driver.id) as context:
        entries = list_effective_entries(context, [fleet.driver.id], since=NOW - timedelta(days=1))

    assert [(str(entry.id), entry.start, entry.end) for entry in entries[fleet.driver.id]] == [
        (get_uuid(name), datetime.fromisoformat(start), end and datetime.fromisoformat(end))
        for name, start, end in case["expected"]
    ]


@parametrize_cases("conflict")
def test_conflict_is_refused_and_named(case, driver_client, clock):
    conflict = case["conflict"]

    result = write_case(case, driver_client, clock)

    assert result["code"] == ERROR_CODES[conflict["type"]]
    if "entryId" in conflict:
        assert f"entry {get_uuid(conflict['entryId'])} from" in result["detail"]
