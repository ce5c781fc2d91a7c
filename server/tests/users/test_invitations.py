from datetime import timedelta

from tests.builders.api import get_error, post_json
from tests.builders.mail import deliver_mail, get_one_time_password
from tests.builders.time import NOW
from tests.builders.users import INVITED_EMAIL, build_user_details, get_user, invite_user, log_in


def test_new_user_signs_in_with_the_emailed_password(admin_client, client, resources):
    invite_user(admin_client, email=" Sam@Example.com ")
    [message] = deliver_mail(resources)

    response = log_in(client, INVITED_EMAIL, get_one_time_password(message))

    assert response.json()["user"]["mustChangePassword"] is True


def test_email_in_use_is_refused(admin_client, other_fleet):
    response = admin_client.post("/users", json=build_user_details(email=other_fleet.driver.email))

    assert get_error(response) == (409, "email_taken")


def test_invitation_is_queued_then_sent_then_expired(admin_client, resources, clock):
    queued = invite_user(admin_client)
    deliver_mail(resources)
    sent = get_user(admin_client, queued["id"])
    clock.advance(days=7)
    expired = get_user(admin_client, queued["id"])

    statuses = [user["invitation"]["status"] for user in (queued, sent, expired)]

    assert statuses == ["queued", "sent", "expired"]


def test_resend_invalidates_the_earlier_password(admin_client, client, resources):
    user = invite_user(admin_client)
    [message] = deliver_mail(resources)

    post_json(admin_client, f"/users/{user['id']}/invitation", None)

    assert log_in(client, INVITED_EMAIL, get_one_time_password(message)).status_code == 401


def test_superseded_invitation_is_not_sent(admin_client, client, resources):
    user = invite_user(admin_client)

    post_json(admin_client, f"/users/{user['id']}/invitation", None)

    [message] = deliver_mail(resources)
    assert log_in(client, INVITED_EMAIL, get_one_time_password(message)).is_success


def test_resend_cannot_replace_a_chosen_password(admin_client, fleet):
    response = admin_client.post(f"/users/{fleet.driver.id}/invitation")

    assert get_error(response) == (409, "user_not_invited")


def test_corrected_address_gets_a_new_password(admin_client, resources):
    user = invite_user(admin_client, email="typo@example.com")
    [first_message] = deliver_mail(resources)

    admin_client.put(f"/users/{user['id']}", json=build_user_details())

    [message] = deliver_mail(resources)
    assert message.recipient == INVITED_EMAIL
    assert get_one_time_password(message) != get_one_time_password(first_message)


def test_deactivation_cancels_the_invitation(admin_client, resources):
    user = invite_user(admin_client)

    post_json(admin_client, f"/users/{user['id']}/deactivation", None)

    assert deliver_mail(resources) == []


def test_reactivation_invites_a_user_who_has_no_password(admin_client, resources):
    user = invite_user(admin_client)
    post_json(admin_client, f"/users/{user['id']}/deactivation", None)

    post_json(admin_client, f"/users/{user['id']}/reactivation", None)

    assert [message.recipient for message in deliver_mail(resources)] == [INVITED_EMAIL]


def test_wrong_one_time_password_is_refused(admin_client, client):
    invite_user(admin_client)

    response = log_in(client, INVITED_EMAIL, "abcd-efgh-jkmn")

    assert get_error(response) == (401, "wrong_credentials")


def test_one_time_password_with_an_argon2_hash_is_accepted(fleet, client):
    fleet.update_row(fleet.driver, one_time_password_expires_at=NOW + timedelta(days=1))

    response = log_in(client, fleet.driver.email)

    assert response.json()["user"]["mustChangePassword"] is True
