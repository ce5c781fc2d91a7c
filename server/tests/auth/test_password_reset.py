import pytest

from tests.builders.api import get_error, post_json
from tests.builders.fleet import PASSWORD
from tests.builders.mail import deliver_mail, request_reset_code
from tests.builders.users import INVITED_EMAIL, build_user_details, invite_user, log_in

NEW_PASSWORD = "a new long password"
CODE_INVALID = (422, "reset_code_invalid")


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirmation", json=body)


@pytest.fixture
def email(fleet):
    return fleet.driver.email


@pytest.fixture
def code(client, email):
    return request_reset_code(client, email)


def test_code_replaces_the_password(client, email, code):
    confirm_reset(client, email, code)

    assert log_in(client, email, NEW_PASSWORD).is_success
    assert get_error(log_in(client, email, PASSWORD)) == (401, "wrong_credentials")


@pytest.mark.usefixtures("code")
def test_request_leaves_the_current_password_valid(client, email):
    assert log_in(client, email, PASSWORD).is_success


def test_reset_ends_earlier_sign_ins(client, driver_client, email, code):
    confirm_reset(client, email, code)

    assert get_error(driver_client.get("/me")) == (401, "token_invalid")


def test_code_works_once(client, email, code):
    confirm_reset(client, email, code)

    assert get_error(confirm_reset(client, email, code)) == CODE_INVALID


def test_code_expires_after_thirty_minutes(client, email, code, clock):
    clock.advance(minutes=30)

    assert get_error(confirm_reset(client, email, code)) == CODE_INVALID


def test_new_code_supersedes_the_earlier_one(client, email, code):
    request_reset(client, email)

    assert get_error(confirm_reset(client, email, code)) == CODE_INVALID


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, email, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, email, "wrong")

    assert confirm_reset(client, email, code).status_code == expected_status


def test_change_of_email_cancels_the_code(client, admin_client, fleet, code):
    admin_client.put(f"/users/{fleet.driver.id}", json=build_user_details())

    assert get_error(confirm_reset(client, INVITED_EMAIL, code)) == CODE_INVALID


@pytest.mark.parametrize("is_known", [True, False])
def test_requests_are_limited_alike_for_any_address(client, email, is_known):
    address = email if is_known else "nobody@example.com"

    statuses = [request_reset(client, address).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.usefixtures("code")
def test_wrong_code_is_refused_alike_for_any_address(client, email):
    unknown_response = confirm_reset(client, "nobody@example.com", "wrong")

    assert confirm_reset(client, email, "wrong").json() == unknown_response.json()


def test_deactivated_user_gets_no_code(client, admin_client, fleet, email, resources):
    post_json(admin_client, f"/users/{fleet.driver.id}/deactivation", None)

    request_reset(client, email)

    assert deliver_mail(resources) == []


def test_code_also_replaces_a_one_time_password(client, admin_client, resources):
    invite_user(admin_client)
    deliver_mail(resources)

    response = confirm_reset(client, INVITED_EMAIL, request_reset_code(client, INVITED_EMAIL))

    assert response.json()["user"]["mustChangePassword"] is False
