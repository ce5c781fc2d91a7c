"""The stated limits, checked over a socket against uvicorn."""

import asyncio
import json
import os
import socket
import struct
import subprocess
import sys
import threading
import zlib
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from http.client import HTTPConnection
from uuid import uuid4

import httpx2
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode
from websockets.sync.client import connect

from haulbook.api.middleware import (
    LARGE_BODY_BYTES,
    MAX_CONCURRENT_LARGE_BODIES,
    BodyLimitMiddleware,
)
from haulbook.cli import MAX_SOCKET_MESSAGE_BYTES
from haulbook.core.schemas import MAX_REPORTED_ERRORS
from haulbook.imports.table import MAX_FILE_BYTES
from haulbook.main import MAX_JSON_BYTES, MULTIPART_OVERHEAD_BYTES, create_api
from haulbook.uploads import images
from tests.builders.api import get_error
from tests.builders.defects import build_defect_report, report_defect
from tests.builders.imports import VEHICLE_HEADER, build_upload
from tests.builders.photos import IMAGE, build_photo_reference, upload_photo

TIMEOUT_SECONDS = 120
MULTIPART_TYPE = "multipart/form-data; boundary=part"
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

parametrize_body_limits = pytest.mark.parametrize(
    ("path", "content_type", "max_bytes"),
    [
        ("/auth/login", "application/json", MAX_JSON_BYTES),
        ("/sync", "application/json", MAX_JSON_BYTES),
        ("/pings", "application/json", MAX_JSON_BYTES),
        ("/v1/positions", "application/json", MAX_JSON_BYTES),
        ("/uploads", MULTIPART_TYPE, images.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES),
        ("/imports/stops", MULTIPART_TYPE, MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES),
    ],
)


@pytest.fixture
def send_unfinished_request(live_server_url):
    """Return a function that sends part of an anonymous request, and returns (status, code)."""

    def send_unfinished_request(path, headers, content=b""):
        address = live_server_url.removeprefix("http://")
        with closing(HTTPConnection(address, timeout=TIMEOUT_SECONDS)) as connection:
            connection.putrequest("POST", path)
            for name, value in headers.items():
                connection.putheader(name, value)
            connection.endheaders(content)
            response = connection.getresponse()
            return response.status, json.load(response)["code"]

    return send_unfinished_request


@pytest.fixture
def create_live_client(live_server_url, create_client):
    def create_live_client(user):
        headers = {"Authorization": f"Bearer {create_client(user).issue_token()}"}
        options = {"headers": headers, "timeout": TIMEOUT_SECONDS, "trust_env": False}
        return httpx2.Client(base_url=live_server_url, **options)

    return create_live_client


@pytest.fixture
def live_driver_client(fleet, create_live_client):
    with create_live_client(fleet.driver) as client:
        yield client


@pytest.fixture
def live_admin_client(fleet, create_live_client):
    with create_live_client(fleet.admin) as client:
        yield client


@pytest.fixture
def serve_command_port(resources, tmp_path):
    """Run `haulbook serve`, because the command itself sets the limit of socket messages."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    settings = resources.settings
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_URL": settings.storage_url,
    }
    with subprocess.Popen(
        [sys.executable, "-m", "haulbook", "serve", "--port", str(port)],
        cwd=tmp_path,
        env={**os.environ, **environment},
    ) as process:
        try:
            wait_until_listening(port, process)
            yield port
        finally:
            process.kill()


def wait_until_listening(port, process):
    for _ in range(TIMEOUT_SECONDS * 10):
        with suppress(ConnectionRefusedError), socket.create_connection(("127.0.0.1", port)):
            return
        with suppress(subprocess.TimeoutExpired):
            pytest.fail(f"haulbook serve exited with code {process.wait(timeout=0.1)}")
    pytest.fail(f"haulbook serve did not listen within {TIMEOUT_SECONDS} s")


def build_png_header(width, height):
    """Return a PNG that declares a size and holds no pixels."""
    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 6, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in (header, b"IDAT", b"IEND")
    )


def list_unbounded_arrays(schema, components):
    if isinstance(schema, list):
        return [array for each in schema for array in list_unbounded_arrays(each, components)]
    if not isinstance(schema, dict):
        return []
    if "$ref" in schema:
        return list_unbounded_arrays(components[schema["$ref"].split("/")[-1]], components)
    if schema.get("type") == "array" and "maxItems" not in schema:
        return [schema]
    return list_unbounded_arrays(list(schema.values()), components)


@parametrize_body_limits
def test_declared_excess_is_refused_before_the_body_is_sent(
    send_unfinished_request, path, content_type, max_bytes
):
    headers = {"Content-Type": content_type, "Content-Length": max_bytes + 1}

    assert send_unfinished_request(path, headers) == (413, "payload_too_large")


@parametrize_body_limits
def test_chunked_excess_is_refused_before_the_body_ends(
    send_unfinished_request, path, content_type, max_bytes
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = b"%x\r\n%b\r\n" % (max_bytes + 1, FILE_PART_HEADER.ljust(max_bytes + 1))

    assert send_unfinished_request(path, headers, chunk) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_count"),
    [(LARGE_BODY_BYTES, 10), (LARGE_BODY_BYTES + 1, MAX_CONCURRENT_LARGE_BODIES)],
)
def test_only_large_bodies_wait_for_each_other(byte_count, expected_count):
    active_requests, active_counts = [], []

    async def receive_body():
        return {"type": "http.request", "body": bytes(byte_count)}

    async def handle_request(scope, receive, send):
        active_requests.append(await receive())
        active_counts.append(len(active_requests))
        await asyncio.sleep(0)
        active_requests.pop()

    async def send_requests():
        middleware = BodyLimitMiddleware(handle_request, MAX_JSON_BYTES, {})
        scope = {"type": "http", "path": "/sync", "headers": []}
        await asyncio.gather(*(middleware(scope, receive_body, None) for _ in range(10)))

    asyncio.run(send_requests())

    assert max(active_counts) == expected_count


def test_every_list_in_a_request_body_has_a_maximum_length():
    document = create_api().openapi()
    bodies = [
        each.get("requestBody") for path in document["paths"].values() for each in path.values()
    ]

    assert list_unbounded_arrays(bodies, document["components"]["schemas"]) == []


def test_invalid_pings_count_towards_the_batch_limit(live_driver_client):
    response = live_driver_client.post("/pings", json={"pings": [{}] * 1_001})

    assert get_error(response) == (422, "validation_failed")


def test_excess_sync_items_are_one_error(live_driver_client):
    response = live_driver_client.post("/sync", json={"items": [{}] * 201})

    assert [field["path"] for field in response.json()["fields"]] == ["items"]


@pytest.mark.parametrize(
    ("path", "overrides"),
    [
        ("note", {"note": "a" * 4_001}),
        ("photos", {"photos": [build_photo_reference() for _ in range(11)]}),
        (
            "signature.strokes",
            {"signature": {"width": 9, "height": 9, "strokes": [[[]] * 1_667] * 3}},
        ),
    ],
    ids=["note", "photos", "signature"],
)
def test_excess_in_a_record_is_one_error(fleet, live_driver_client, path, overrides):
    report = build_defect_report(fleet.rigid, **overrides)

    response = live_driver_client.post("/defects", json=report)

    assert [field["path"] for field in response.json()["fields"]] == [path]


def test_excess_of_unknown_fields_is_one_error(live_admin_client):
    body = {f"field{index}": 0 for index in range(1_000)}

    response = live_admin_client.patch(f"/reports/{uuid4()}", json=body)

    assert len(response.json()["fields"]) == 1


def test_response_lists_a_limited_number_of_errors(live_driver_client):
    response = live_driver_client.post("/sync", json={"items": [{}] * 200})

    assert len(response.json()["fields"]) == MAX_REPORTED_ERRORS


def test_deeply_nested_json_is_refused(live_driver_client):
    headers = {"Content-Type": "application/json"}

    response = live_driver_client.post("/sync", content=b"[" * MAX_JSON_BYTES, headers=headers)

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("size", [(4_001, 4_000), (60_000, 60_000)], ids=str)
def test_excess_pixels_are_refused_from_the_header(fleet, live_driver_client, size):
    content = build_png_header(*size)
    photo = build_photo_reference(content)
    report_defect(live_driver_client, fleet.rigid, photos=[photo])

    response = upload_photo(live_driver_client, photo, content)

    assert response.json()["detail"].startswith("file must have <= 16000000 pixels")


def test_concurrent_photos_are_decoded_on_one_thread(monkeypatch):
    thread_ids = set()
    monkeypatch.setattr(
        images, "_render_thumbnail", lambda _: thread_ids.add(threading.get_ident())
    )

    with ThreadPoolExecutor(max_workers=8) as executor:
        list(executor.map(images.decode_photo, [IMAGE] * 32))

    assert len(thread_ids) == 1


@pytest.mark.parametrize(
    "lines",
    [["XA11AA,Rigid,Isuzu,FVR"] * 10_001, [*[""] * 1_100_000, "XA11AA,Rigid,Isuzu,FVR"]],
    ids=["filled", "blank"],
)
def test_excess_import_rows_are_refused(live_admin_client, lines):
    response = live_admin_client.post(
        "/imports/vehicles", files=build_upload(VEHICLE_HEADER, *lines)
    )

    assert "over 10,000 rows" in response.json()["fileError"]


def test_oversized_socket_message_closes_the_socket(serve_command_port):
    url = f"ws://127.0.0.1:{serve_command_port}/events"
    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send("a" * (MAX_SOCKET_MESSAGE_BYTES + 1))

        with pytest.raises(ConnectionClosedError) as error:
            websocket.recv(TIMEOUT_SECONDS)

    assert error.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG
