from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import select

from haulbook.audit.models import AuditEntry
from haulbook.core.errors import ConflictError
from haulbook.users.models import Role
from haulbook.users.service import deactivate_user
from tests.builders.api import get_error, get_json, post_json
from tests.builders.shifts import plan_shift, start_shift
from tests.builders.users import build_user_details, get_user, invite_user, log_in
from tests.events.test_websocket import open_socket, receive_close_code


def put_role(admin_client, user, role):
    return admin_client.put(f"/users/{user.id}/role", json={"role": role})


def post_deactivation(admin_client, user):
    return admin_client.post(f"/users/{user.id}/deactivation")


def list_user_audit_entries(resources):
    statement = select(AuditEntry.action, AuditEntry.details).where(
        AuditEntry.subject_table == "users"
    )
    with resources.engine.connect() as connection:
        return dict(connection.execute(statement).all())


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"search": "NGUY"}, ["Mia Nguyen"]),
        ({"search": "sam@"}, ["Sam Ricci"]),
        ({"search": "%"}, []),
        ({"role": ["manager", "admin"]}, ["Dan Murphy", "Grace Kelleher"]),
        ({"role": "driver", "status": "active"}, ["Mia Nguyen"]),
        ({"status": "invited"}, ["Sam Ricci"]),
        ({"status": "deactivated"}, ["Tom Walker"]),
    ],
)
def test_list_is_filtered(admin_client, fleet, params, expected_names):
    invite_user(admin_client)
    post_deactivation(admin_client, fleet.other_driver)

    users = get_json(admin_client, "/users", **params)["items"]

    assert [user["name"] for user in users] == expected_names


def test_detail_lists_the_active_shift_before_planned_ones(admin_client, driver_client, fleet):
    plan_shift(fleet, fleet.driver, fleet.prime_mover, fleet.trailer, start_hours=24)
    start_shift(driver_client, fleet, fleet.rigid)

    shifts = get_user(admin_client, fleet.driver.id)["shifts"]

    assert [(shift["status"], shift["regos"]) for shift in shifts] == [
        ("active", ["XB18RD"]),
        ("planned", ["XQ72LM", "YT41KP"]),
    ]


def test_edit_reaches_the_drivers_socket(client, admin_client, driver_client, fleet):
    details = build_user_details(baseTimeZone="Australia/Perth")
    with open_socket(client, driver_client) as socket:
        admin_client.put(f"/users/{fleet.driver.id}", json=details)

        assert "users" in socket.receive_json()["resources"]
    assert get_json(driver_client, "/me")["timeZone"] == "Australia/Perth"


def test_edit_to_an_email_in_use_is_refused(admin_client, fleet):
    details = build_user_details(email=fleet.manager.email)

    response = admin_client.put(f"/users/{fleet.driver.id}", json=details)

    assert get_error(response) == (409, "email_taken")


def test_changes_are_audited_without_contact_details(admin_client, fleet, resources):
    admin_client.put(f"/users/{fleet.driver.id}", json=build_user_details(licenceNo="21458876"))
    put_role(admin_client, fleet.driver, "manager")
    post_deactivation(admin_client, fleet.driver)
    post_json(admin_client, f"/users/{fleet.driver.id}/reactivation", None)

    assert list_user_audit_entries(resources) == {
        "user.updated": {"fields": ["name", "email"]},
        "user.role_changed": {"fromRole": "driver", "toRole": "manager"},
        "user.deactivated": {},
        "user.reactivated": {},
    }


def test_deactivation_ends_a_live_sign_in(client, admin_client, driver_client, fleet):
    with open_socket(client, driver_client) as socket:
        post_deactivation(admin_client, fleet.driver)

        assert receive_close_code(socket) == 4401
    assert get_error(driver_client.get("/me")) == (403, "account_disabled")


def test_reactivation_needs_a_new_sign_in(client, admin_client, driver_client, fleet):
    post_deactivation(admin_client, fleet.driver)

    post_json(admin_client, f"/users/{fleet.driver.id}/reactivation", None)

    assert get_error(driver_client.get("/me")) == (401, "token_invalid")
    assert log_in(client, fleet.driver.email).is_success


def test_role_change_applies_to_a_live_sign_in(client, admin_client, manager_client, fleet):
    with open_socket(client, manager_client) as socket:
        put_role(admin_client, fleet.manager, "driver")

        assert receive_close_code(socket) == 4401
    assert get_error(manager_client.get("/alerts")) == (403, "forbidden")


def test_role_cannot_change_during_a_shift(admin_client, driver_client, fleet):
    start_shift(driver_client, fleet, fleet.rigid)

    assert get_error(put_role(admin_client, fleet.driver, "manager")) == (409, "user_on_shift")


def test_last_admin_cannot_be_deactivated(admin_client, fleet, other_fleet):
    assert get_error(post_deactivation(admin_client, fleet.admin)) == (409, "last_admin")


def test_last_admin_cannot_be_demoted(admin_client, fleet):
    assert get_error(put_role(admin_client, fleet.admin, "manager")) == (409, "last_admin")


def test_invited_admin_does_not_replace_the_last_admin(admin_client, fleet):
    invite_user(admin_client, role="admin")

    assert get_error(post_deactivation(admin_client, fleet.admin)) == (409, "last_admin")


def test_two_admins_cannot_deactivate_each_other_at_once(fleet):
    fleet.update_row(fleet.manager, role=Role.ADMIN)
    barrier = Barrier(2)

    def attempt_deactivation(actor, target):
        try:
            with fleet.open_context(actor) as context:
                barrier.wait(timeout=10)
                deactivate_user(context, target.id)
        except ConflictError as error:
            return error.code
        return "deactivated"

    admins = [fleet.admin, fleet.manager]
    with ThreadPoolExecutor() as executor:
        outcomes = sorted(executor.map(attempt_deactivation, admins, reversed(admins)))

    assert outcomes == ["deactivated", "last_admin"]
