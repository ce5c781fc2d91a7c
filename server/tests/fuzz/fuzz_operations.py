from contextlib import suppress
from itertools import cycle
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import strategies
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

from haulbook.worker import SCHEDULED_JOBS
from tests.builders.time import NOW
from tests.fuzz.extreme_values import list_extreme_requests, replace_value
from tests.fuzz.generation import run_examples
from tests.fuzz.session import list_logged_errors
from tests.fuzz.targets import DOCUMENT, TARGETS

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
SCHEMA.config.generation.update(with_security_parameters=False)
# These responses mean that an earlier request changed the records that this one names.
STALE_STATUSES = (401, 404, 409)
TODAY = {"from": NOW.date().isoformat(), "to": NOW.date().isoformat()}
SUMMARY_PATHS = ["/today", "/alerts", "/vehicles/live", "/schedule", "/payroll", "/audit/entries"]


def has_input(target):
    operation = DOCUMENT["paths"][target.path][target.method.lower()]
    locations = [parameter["in"] for parameter in operation.get("parameters", [])]
    return "requestBody" in operation or "query" in locations


parametrize_targets = pytest.mark.parametrize(
    "target", TARGETS, ids=lambda target: target.route.operation
)


def renew_id(request):
    """Give a write a new idempotency key, so that it is not answered from a receipt."""
    body = request.get("json")
    has_id = isinstance(body, dict) and "id" in body
    return {**request, "json": {**body, "id": str(uuid4())}} if has_id else request


def merge_fields(valid, generated, random):
    """Return the generated value, or a mix whose valid fields still name real records."""
    if not (isinstance(valid, dict) and isinstance(generated, dict)) or random.random() < 0.2:
        return generated
    is_replaced = {
        name: not name.endswith(("Id", "Ids")) and random.random() < 0.5 for name in generated
    }
    return valid | {name: value for name, value in generated.items() if is_replaced[name]}


def build_request(session, case, random):
    request = renew_id(session.valid_request)
    request = {**request, "params": merge_fields(request.get("params", {}), case.query, random)}
    if case.media_type == "application/json":
        return {**request, "json": merge_fields(request.get("json"), case.body, random)}
    if isinstance(case.body, dict):
        return {**request, "files": {name: repr(each).encode() for name, each in case.body.items()}}
    return request


def read_stored_values(session, create_client):
    """Run the reads and jobs that a stored extreme value could break. They log any failure."""
    admin_client = create_client(session.fleet.admin)
    for path in SUMMARY_PATHS:
        admin_client.get(path, params=TODAY)
    create_client(session.fleet.driver).get("/driver/overview")
    for job in SCHEDULED_JOBS:
        job.function(session.fleet.resources)


@parametrize_targets
def test_generated_requests_cause_no_server_error(target, open_session, create_client, caplog):
    sessions = [open_session(target, caller) for caller in target.callers]
    statuses = [
        session.send_request(session.valid_request) for session in sessions if not has_input(target)
    ]
    session_cycle = cycle(sessions)
    failures = []

    def send_case(case, random):
        session = next(session_cycle)
        request = build_request(session, case, random)
        if session.send_request(request) >= 500:
            failures.append(request)

    for mode in GenerationMode if has_input(target) else []:
        cases = SCHEMA[target.path][target.method].as_strategy(generation_mode=mode)
        # Some operations have no invalid form.
        with suppress(Unsatisfiable):
            run_examples(send_case, cases, strategies.randoms(use_true_random=True))
    if target.method != "GET":
        read_stored_values(sessions[0], create_client)

    assert (failures, list_logged_errors(caplog)) == ([], [])
    assert all(status < 300 for status in statuses)


@parametrize_targets
def test_extreme_values_cause_no_server_error(target, open_session, create_client, caplog):
    session = open_session(target, target.callers[0])
    changes = list_extreme_requests(target, session.valid_request, session.list_record_ids())
    has_written = False
    failures = []

    def send_change(location, value):
        return session.send_request(replace_value(renew_id(session.valid_request), location, value))

    for location, value in changes:
        status = send_change(location, value)
        if has_written and status in STALE_STATUSES:
            session, has_written = open_session(target, target.callers[0]), False
            status = send_change(location, value)
        has_written |= status < 300 and target.method != "GET"
        if status >= 500:
            failures.append((location, repr(value)[:60]))
    if changes and target.method != "GET":
        read_stored_values(session, create_client)

    assert (failures, list_logged_errors(caplog)) == ([], [])
