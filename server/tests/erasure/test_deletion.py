import pytest

from haulbook.users.models import User
from tests.builders.api import get_error, get_json, list_alerts
from tests.builders.diary import change_activity, get_diary
from tests.builders.retention import count_rows, delete_and_erase, request_deletion
from tests.builders.shifts import close_shift, plan_shift, sign_pre_trips, start_shift
from tests.builders.telematics import list_camera_events, send_camera_event
from tests.builders.time import format_time
from tests.builders.tracking import build_ping, send_pings
from tests.builders.users import get_user, invite_user, log_in


def test_wrong_password_deletes_nothing(driver_client):
    response = request_deletion(driver_client, "not the password")

    assert get_error(response) == (422, "wrong_current_password")
    assert driver_client.get("/me").is_success


def test_last_admin_cannot_be_deleted(admin_client):
    assert get_error(request_deletion(admin_client)) == (409, "last_admin")


def test_driver_with_active_shift_cannot_be_deleted(fleet, driver_client):
    start_shift(driver_client, fleet, fleet.rigid)

    assert get_error(request_deletion(driver_client)) == (409, "deletion_during_shift")


def test_access_token_is_refused_before_erasure_runs(driver_client):
    request_deletion(driver_client)

    assert get_error(driver_client.get("/me")) == (401, "account_deleted")


def test_other_phone_is_told_of_the_deletion(fleet, create_client, client):
    refresh_token = create_client(fleet.driver).refresh_token
    delete_and_erase(create_client(fleet.driver))

    response = client.post("/auth/refresh", json={"refreshToken": refresh_token})

    assert get_error(response) == (401, "account_deleted")


def test_deletion_is_audited(driver_client, admin_client):
    request_deletion(driver_client)

    entries = get_json(admin_client, "/audit/entries")["items"]

    assert "user.deleted" in [entry["action"] for entry in entries]


def test_planned_shift_raises_an_alert_to_reassign_it(fleet, driver_client, manager_client):
    shift_id = plan_shift(fleet, fleet.driver, fleet.rigid, start_hours=24)

    request_deletion(driver_client)

    [alert] = list_alerts(manager_client)
    assert (alert["condition"], alert["subjectId"]) == ("driver_deleted", str(shift_id))


def test_erasure_removes_credentials_and_contact_details(fleet, driver_client):
    fleet.update_row(fleet.driver, phone="0400 111 222")

    delete_and_erase(driver_client)

    with fleet.open_context(fleet.admin) as context:
        user = context.session.get_one(User, fleet.driver.id)
        assert (user.password_hash, user.phone) == (None, None)
        assert user.email != fleet.driver.email


def test_erased_user_cannot_sign_in(fleet, driver_client, client):
    delete_and_erase(driver_client)

    assert get_error(log_in(client, fleet.driver.email)) == (401, "wrong_credentials")


def test_erased_email_can_be_used_again(fleet, driver_client, admin_client):
    delete_and_erase(driver_client)

    assert invite_user(admin_client, email=fleet.driver.email)["email"] == fleet.driver.email


def test_erasure_removes_reset_codes_and_pending_mail(fleet, driver_client, client, resources):
    client.post("/auth/password-reset", json={"email": fleet.driver.email})
    assert count_rows(resources, "password_resets", "pending_mail") == [1, 1]

    delete_and_erase(driver_client)

    assert count_rows(resources, "password_resets", "pending_mail") == [0, 0]


def test_erasure_removes_only_that_drivers_location_history(
    fleet, driver_client, other_driver_client, resources, clock
):
    shift = start_shift(driver_client, fleet, fleet.rigid)
    start_shift(other_driver_client, fleet, fleet.prime_mover)
    clock.advance(hours=12)
    send_pings(driver_client, build_ping(fleet.rigid, minutes=30))
    send_pings(other_driver_client, build_ping(fleet.prime_mover, minutes=30))
    close_shift(driver_client, shift["id"])
    assert count_rows(resources, "pings", "vehicle_positions") == [2, 2]

    delete_and_erase(driver_client)

    assert count_rows(resources, "pings", "vehicle_positions") == [1, 1]


def test_erasure_removes_the_position_of_a_camera_event(
    fleet, tracked_vehicle, driver_client, key_client, manager_client, clock
):
    shift = start_shift(driver_client, fleet, tracked_vehicle)
    clock.advance(hours=12)
    send_camera_event(key_client, occurredAt=format_time(minutes=30), lat=-33.8, lng=150.9)
    close_shift(driver_client, shift["id"])

    delete_and_erase(driver_client)

    [event] = list_camera_events(manager_client, tracked_vehicle)
    assert (event["lat"], event["lng"]) == (None, None)


def test_inspection_is_unchanged_by_erasure(fleet, driver_client, manager_client):
    [summary] = sign_pre_trips(driver_client, fleet, fleet.rigid)
    inspection = get_json(manager_client, f"/inspections/{summary['id']}")

    delete_and_erase(driver_client)

    assert get_json(manager_client, f"/inspections/{summary['id']}") == inspection


def test_diary_is_unchanged_by_erasure(fleet, driver_client, manager_client):
    change_activity(driver_client, "rest", format_time(hours=-1))
    diary = get_diary(manager_client, driverId=str(fleet.driver.id))

    delete_and_erase(driver_client)

    assert get_diary(manager_client, driverId=str(fleet.driver.id)) == diary


def test_admin_sees_name_and_licence_but_no_email(fleet, driver_client, admin_client):
    delete_and_erase(driver_client)

    user = get_user(admin_client, fleet.driver.id)

    assert (user["status"], user["email"]) == ("deleted", None)
    assert (user["name"], user["licenceNo"]) == (fleet.driver.name, fleet.driver.licence_no)


@pytest.mark.parametrize(("status", "expected_count"), [("deleted", 1), ("deactivated", 0)])
def test_deleted_user_has_its_own_filter(status, expected_count, driver_client, admin_client):
    request_deletion(driver_client)

    assert len(get_json(admin_client, "/users", status=status)["items"]) == expected_count


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("POST", "/reactivation", None),
        ("POST", "/invitation", None),
        ("PUT", "/role", {"role": "manager"}),
        ("PUT", "", {"name": "Sam Ricci", "email": "sam@example.com"}),
    ],
)
def test_deleted_user_cannot_be_changed(method, suffix, body, fleet, driver_client, admin_client):
    request_deletion(driver_client)

    response = admin_client.request(method, f"/users/{fleet.driver.id}{suffix}", json=body)

    assert get_error(response) == (409, "user_deleted")
