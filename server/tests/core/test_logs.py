import json
import logging

import pytest
from fastapi.testclient import TestClient
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DataError

from haulbook.api.middleware import RequestLogMiddleware
from haulbook.core.logs import JsonFormatter

SECRET = "correct-horse-battery"

logger = logging.getLogger("haulbook.test")


@pytest.fixture
def read_entry(caplog):
    """Returns a function that parses the only line logged."""
    caplog.set_level(logging.INFO, logger="haulbook")
    return lambda: json.loads("\n".join(map(JsonFormatter().format, caplog.records)))


@pytest.fixture
def logged_client(app, resources):
    return TestClient(RequestLogMiddleware(app))


def test_request_is_logged_with_its_outcome(logged_client, read_entry):
    logged_client.get("/me")

    expected = {"method": "GET", "path": "/me", "status": 401, "client_address": "testclient"}
    assert expected.items() <= read_entry().items()


def test_request_is_logged_without_its_query_string_headers_or_body(logged_client, read_entry):
    logged_client.post(
        "/auth/login",
        params={"key": SECRET},
        headers={"Authorization": f"Bearer {SECRET}"},
        json={"email": "ann@example.com", "password": SECRET},
    )

    assert SECRET not in str(read_entry())


def test_exception_is_logged_with_its_type_message_and_stack(read_entry):
    try:
        raise RuntimeError("first line\nsecond line")
    except RuntimeError:
        logger.exception("Job failed")

    entry = read_entry()
    assert (entry["error_type"], entry["error"]) == ("RuntimeError", "first line\nsecond line")
    assert __file__ in entry["stack"]


def test_database_error_is_logged_without_the_value_that_it_quotes(resources, read_entry):
    with resources.engine.connect() as connection, pytest.raises(DataError) as raised:
        connection.execute(text("SELECT CAST(:value AS integer)"), {"value": SECRET})

    logger.error("Query failed", exc_info=raised.value)

    assert SECRET not in str(read_entry())


def test_validation_error_is_logged_without_its_input(read_entry):
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python(SECRET)

    logger.error("Parsing failed", exc_info=raised.value)

    assert SECRET not in str(read_entry())


def test_url_is_logged_without_its_credentials_or_query_string(read_entry):
    logger.warning("Calling %s failed", f"https://user:{SECRET}@example.com/hook?key={SECRET}")

    assert read_entry()["message"] == "Calling https://example.com/hook failed"
