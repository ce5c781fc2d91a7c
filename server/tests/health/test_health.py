from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from haulbook.core.connections import create_database_engine, create_redis_client
from haulbook.main import create_app
from tests.builders.api import get_error


@pytest.fixture
def client_without_database(resources, tmp_path):
    engine = create_database_engine(f"postgresql:///haulbook?host={tmp_path}")
    return TestClient(create_app(replace(resources, engine=engine)))


@pytest.fixture
def client_without_redis(resources, tmp_path):
    redis = create_redis_client(f"unix://{tmp_path}/missing.sock")
    return TestClient(create_app(replace(resources, redis=redis)))


def test_process_is_live_without_the_database(client_without_database):
    assert client_without_database.get("/health").status_code == 204


def test_process_is_ready_with_the_database_and_redis(client):
    assert client.get("/health/ready").json() == {"isRedisAvailable": True}


def test_process_is_ready_without_redis(client_without_redis):
    response = client_without_redis.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"isRedisAvailable": False})


def test_process_is_not_ready_without_the_database(client_without_database):
    assert get_error(client_without_database.get("/health/ready")) == (503, "service_unavailable")


def test_process_is_not_ready_at_another_migration(client, outdated_schema):
    assert get_error(client.get("/health/ready")) == (503, "service_unavailable")
