import asyncio
import base64
import json
from dataclasses import replace

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.orm import Session

from haulbook.core.connections import create_database_engine
from haulbook.main import MAX_JSON_BYTES, create_app
from tests.builders.api import get_error
from tests.builders.defects import build_defect_report
from tests.builders.inspections import build_inspection, build_walk_around
from tests.builders.time import NOW

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_has_an_error_code(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_response_carries_the_injected_time(client):
    assert client.get("/me").headers["X-Server-Time"] == str(int(NOW.timestamp() * 1000))


def test_server_time_is_exposed_to_a_configured_origin(client):
    response = client.get("/me", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "X-Server-Time"


def test_other_origin_is_not_allowed(client):
    response = client.get("/me", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_validation_error_names_the_field(client):
    response = client.post("/auth/login", json={"email": "mia@example.com"})

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == [{"path": "password", "message": "Field required"}]


@pytest.mark.parametrize("wrap", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_oversized_body_is_refused(client, wrap):
    response = client.post("/sync", content=wrap(b" " * (MAX_JSON_BYTES + 1)), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": float("nan")},
        {"clockOffsetMs": float("inf")},
        {"odometerKm": 2**31},
        {"odometerKm": -5},
        {"signedAt": "0001-01-01T00:00:00+10:00"},
        {"signedAt": "2000-01-01T00:00:00+10:00"},
        {"signedAt": "9999-12-31T23:59:59-10:00"},
        {"signedAt": "2026-03-10T09:00:00"},
    ],
    ids=str,
)
def test_out_of_range_value_is_refused(fleet, driver_client, overrides):
    body = build_walk_around(build_inspection(fleet, fleet.rigid), **overrides)

    response = driver_client.post("/inspections", content=json.dumps(body), headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "note", ["a\x00b", "a\ud800b", "a" * 4_001], ids=["nul", "surrogate", "long"]
)
def test_unstorable_text_is_refused(fleet, driver_client, note):
    body = build_defect_report(fleet.rigid, note=note)

    response = driver_client.post("/defects", content=json.dumps(body), headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("query", ["search=%00", "limit=0", "from=0001-01-01", "to=9999-12-31"])
def test_invalid_query_is_refused(manager_client, query):
    assert get_error(manager_client.get(f"/inspections?{query}")) == (422, "validation_failed")


@pytest.mark.parametrize("content", [b"?", b"7", b"[]", b'["\\u0000", "x"]'])
def test_invalid_cursor_is_refused(manager_client, content):
    response = manager_client.get(
        "/vehicles", params={"cursor": base64.b64encode(content).decode()}
    )

    assert get_error(response) == (422, "cursor_invalid")


def test_failed_commit_is_not_acknowledged(fleet, driver_client):
    def fail_commit(session):
        raise RuntimeError("commit failed")

    event.listen(Session, "before_commit", fail_commit)
    try:
        response = driver_client.post("/defects", json=build_defect_report(fleet.rigid))
    finally:
        event.remove(Session, "before_commit", fail_commit)

    assert get_error(response) == (500, "internal_error")


def test_database_outage_is_reported_as_unavailable(resources, tmp_path):
    engine = create_database_engine(f"postgresql:///haulbook?host={tmp_path}")
    client = TestClient(create_app(replace(resources, engine=engine)))

    response = client.post("/auth/refresh", json={"refreshToken": "any"})

    assert get_error(response) == (503, "service_unavailable")


def test_more_concurrent_requests_than_connections_all_succeed(app, driver_client):
    async def send_requests():
        async with httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {driver_client.issue_token()}"},
        ) as client:
            return await asyncio.gather(*(client.get("/me") for _ in range(200)))

    responses = asyncio.run(send_requests())

    assert {response.status_code for response in responses} == {200}
