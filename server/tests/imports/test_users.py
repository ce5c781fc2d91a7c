from haulbook.imports.users import MAX_NEW_USER_COUNT
from tests.builders.api import get_json
from tests.builders.imports import list_errors, list_statuses, post_file
from tests.builders.mail import deliver_mail

HEADER = "Name,Email,Role"
ROW = "Zoe Hart,Zoe@Example.com,"


def test_preview_sends_no_invitation(admin_client, resources):
    post_file(admin_client, "users/preview", HEADER, ROW)

    assert deliver_mail(resources) == []


def test_two_imports_send_one_invitation(admin_client, resources):
    post_file(admin_client, "users", HEADER, ROW)
    post_file(admin_client, "users", HEADER, ROW)

    assert [message.recipient for message in deliver_mail(resources)] == ["zoe@example.com"]


def test_blank_role_means_driver(admin_client):
    post_file(admin_client, "users", HEADER, ROW)

    assert get_json(admin_client, "/users", search="Zoe")["items"][0]["role"] == "driver"


def test_address_of_another_operator_is_an_error(admin_client, other_fleet):
    report = post_file(admin_client, "users", HEADER, f"Zoe Hart,{other_fleet.driver.email},")

    assert list_statuses(report) == ["invalid"]


def test_invalid_address_is_explained(admin_client):
    report = post_file(admin_client, "users", HEADER, "Zoe Hart,zoe,")

    assert list_errors(report) == [
        (2, "Email", "“zoe” is not an e-mail address. Write it like mia@example.com.")
    ]


def test_too_many_new_users_are_refused(admin_client):
    rows = [f"Zoe,zoe{index}@example.com," for index in range(MAX_NEW_USER_COUNT + 1)]

    report = post_file(admin_client, "users", HEADER, *rows)

    assert "Invite up to 500 at a time" in report["fileError"]
