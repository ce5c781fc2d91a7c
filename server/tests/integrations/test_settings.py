import httpx2
from sqlalchemy import text

from tests.builders.api import get_error, post_json
from tests.builders.integrations import WEBHOOK_SECRET, build_webhook, get_only_integration


def update_webhook(admin_client, **overrides):
    integration = post_json(admin_client, "/integrations", build_webhook())
    return admin_client.put(f"/integrations/{integration['id']}", json=build_webhook(**overrides))


def test_secret_is_never_returned(admin_client):
    created = admin_client.post("/integrations", json=build_webhook())

    assert WEBHOOK_SECRET not in created.text + admin_client.get("/integrations").text


def test_secret_and_key_are_unreadable_in_the_database(admin_client, resources):
    integration = post_json(admin_client, "/integrations", build_webhook())
    api_key = post_json(admin_client, f"/integrations/{integration['id']}/key", None)["apiKey"]

    with resources.engine.connect() as connection:
        row_text = connection.scalar(text("SELECT integrations::text FROM integrations"))

    assert WEBHOOK_SECRET not in row_text
    assert api_key not in row_text


def test_update_keeps_the_stored_secret(admin_client):
    assert update_webhook(admin_client, name="Renamed", secret=None).json()["hasSecret"]


def test_stored_secret_does_not_follow_a_new_host(admin_client):
    response = update_webhook(admin_client, url="https://other.example.com/", secret=None)

    assert get_error(response) == (422, "secret_required")


def test_revoked_key_is_refused(admin_client, key_client):
    admin_client.delete(f"/integrations/{key_client.integration_id}/key")

    assert get_error(key_client.get("/v1/vehicles")) == (401, "token_invalid")


def test_key_of_an_integration_that_is_off_is_refused(admin_client, key_client):
    path = f"/integrations/{key_client.integration_id}"
    admin_client.put(path, json=build_webhook(isEnabled=False))

    assert get_error(key_client.get("/v1/vehicles")) == (401, "token_invalid")


def test_key_is_not_a_user_token(key_client):
    assert get_error(key_client.get("/vehicles")) == (401, "token_invalid")


def test_successful_call_is_shown_to_the_admin(admin_client, key_client):
    key_client.get("/v1/vehicles")

    assert get_only_integration(admin_client)["lastSuccessAt"] is not None


def test_refused_call_is_shown_to_the_admin(admin_client, key_client):
    key_client.get("/v1/stops", params={"reference": "ORDER-9"})

    assert get_only_integration(admin_client)["lastErrorCode"] == "not_found"


def test_connection_check_reports_a_refused_secret(admin_client, remote):
    integration = post_json(admin_client, "/integrations", build_webhook())
    remote.answer = lambda request: httpx2.Response(401)

    check = post_json(admin_client, f"/integrations/{integration['id']}/check", None)

    assert check["errorCode"] == "remote_unauthorized"
