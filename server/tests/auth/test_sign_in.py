from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from haulbook.auth.service import FAILURES_PER_ACCOUNT
from haulbook.main import create_app
from haulbook.users.models import Role
from tests.builders.api import get_error, get_json, post_json
from tests.builders.fleet import PASSWORD
from tests.builders.time import NOW

NEW_PASSWORD = "a new long password"


def log_in(client, user, password=PASSWORD):
    return client.post("/auth/login", json={"email": user.email, "password": password})


def refresh_token(client):
    return client.post("/auth/refresh", json={"refreshToken": client.refresh_token})


def change_password(client, current=PASSWORD, new=NEW_PASSWORD):
    return client.post("/me/password", json={"currentPassword": current, "newPassword": new})


def test_login_token_identifies_the_user(client, fleet):
    token = log_in(client, fleet.driver).json()["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["name"], user["timeZone"]) == ("Mia Nguyen", "Australia/Sydney")


def test_email_ignores_case_and_surrounding_spaces(client, fleet):
    body = {"email": f" {fleet.driver.email.upper()} ", "password": PASSWORD}

    assert post_json(client, "/auth/login", body)["user"]["id"] == str(fleet.driver.id)


def test_unknown_email_and_wrong_password_get_the_same_answer(client, fleet):
    unknown = client.post("/auth/login", json={"email": "no@example.com", "password": PASSWORD})
    wrong = log_in(client, fleet.driver, "wrong")

    assert unknown.status_code == wrong.status_code == 401
    assert unknown.json() == wrong.json()
    assert wrong.json() == {"code": "wrong_credentials", "detail": "Wrong credentials"}


def test_disabled_account_is_told_to_contact_the_operator(client, fleet):
    fleet.update_row(fleet.driver, active=False)

    response = log_in(client, fleet.driver)

    assert get_error(response) == (403, "account_disabled")
    assert response.json()["detail"] == "Account disabled – contact your operator"


def test_disabled_account_is_not_revealed_to_a_wrong_password(client, fleet):
    fleet.update_row(fleet.driver, active=False)

    assert get_error(log_in(client, fleet.driver, "wrong")) == (401, "wrong_credentials")


def test_expired_one_time_password_is_refused(client, fleet):
    fleet.update_row(fleet.driver, one_time_password_expires_at=NOW)

    assert get_error(log_in(client, fleet.driver)) == (401, "one_time_password_expired")


@pytest.mark.parametrize("resources_fixture", ["resources", "resources_without_redis"])
def test_repeated_failures_are_rate_limited(request, resources_fixture, fleet):
    client = TestClient(create_app(request.getfixturevalue(resources_fixture)))
    fleet.update_row(fleet.driver, password_hash=None)
    for _ in range(FAILURES_PER_ACCOUNT.amount):
        log_in(client, fleet.driver)

    assert get_error(log_in(client, fleet.driver)) == (429, "rate_limited")


def test_login_works_while_redis_is_down(resources_without_redis, fleet):
    client = TestClient(create_app(resources_without_redis))

    assert log_in(client, fleet.driver).status_code == 200


def test_access_token_expires(driver_client, clock):
    headers = {"Authorization": f"Bearer {driver_client.issue_token()}"}
    clock.advance(minutes=15)

    assert get_error(driver_client.get("/me", headers=headers)) == (401, "token_invalid")


def test_refresh_slides_the_expiry(driver_client, clock):
    clock.advance(days=45)
    refresh_token(driver_client)
    clock.advance(days=45)

    assert refresh_token(driver_client).status_code == 200


def test_unused_refresh_token_expires(driver_client, clock):
    clock.advance(days=60)

    assert get_error(refresh_token(driver_client)) == (401, "session_expired")


def test_logout_revokes_both_tokens(driver_client):
    driver_client.post("/auth/logout", json={"refreshToken": driver_client.refresh_token})

    assert get_error(driver_client.get("/me")) == (401, "token_invalid")
    assert get_error(refresh_token(driver_client)) == (401, "session_expired")


def test_logout_of_an_unknown_token_succeeds(client):
    assert client.post("/auth/logout", json={"refreshToken": "unknown"}).status_code == 204


def test_deactivation_ends_a_live_sign_in(fleet, driver_client):
    fleet.update_row(fleet.driver, active=False)

    assert get_error(driver_client.get("/me")) == (403, "account_disabled")
    assert get_error(refresh_token(driver_client)) == (403, "account_disabled")


def test_role_change_applies_to_the_next_request(fleet, manager_client):
    fleet.update_row(fleet.manager, role=Role.DRIVER)

    assert get_error(manager_client.get("/today")) == (403, "forbidden")


def test_password_change_revokes_only_other_sign_ins(fleet, driver_client, create_client):
    other_phone = create_client(fleet.driver)

    change_password(driver_client)

    assert driver_client.get("/me").status_code == 200
    assert get_error(other_phone.get("/me")) == (401, "token_invalid")


def test_password_change_replaces_a_one_time_password(fleet, driver_client):
    fleet.update_row(fleet.driver, one_time_password_expires_at=NOW + timedelta(days=1))

    change_password(driver_client)

    assert get_json(driver_client, "/me")["mustChangePassword"] is False
    assert log_in(driver_client, fleet.driver, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("current", "new", "code"),
    [
        ("wrong", NEW_PASSWORD, "wrong_current_password"),
        (PASSWORD, "too short", "validation_failed"),
        (PASSWORD, PASSWORD, "password_unchanged"),
    ],
)
def test_invalid_password_change_is_refused(driver_client, current, new, code):
    assert get_error(change_password(driver_client, current, new)) == (422, code)
