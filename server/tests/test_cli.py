import json

import pytest
from click.testing import CliRunner

from haulbook.cli import cli
from haulbook.core.clock import get_system_time
from tests.builders.api import post_json
from tests.builders.mail import deliver_mail, get_one_time_password

CREATE_OPERATOR = [
    "create-operator",
    "--name=Hume Haulage",
    "--admin-name=Ann Lee",
    "--admin-email=Ann@Example.com",
]


@pytest.fixture
def run_command(resources, monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    settings = resources.settings
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_URL": settings.storage_url,
    }
    return lambda arguments, **overrides: CliRunner().invoke(
        cli, arguments, env=environment | overrides
    )


def test_first_admin_signs_in_with_the_printed_password(run_command, client):
    password = run_command(CREATE_OPERATOR).output.split()[-1]

    login = post_json(client, "/auth/login", {"email": "ann@example.com", "password": password})

    assert login["user"]["operatorName"] == "Hume Haulage"
    assert login["user"]["role"] == "admin"
    assert login["user"]["mustChangePassword"] is True


def test_first_admin_is_emailed_the_printed_password(run_command, resources, clock):
    password = run_command(CREATE_OPERATOR).output.split()[-1]
    # The command queues the e-mail by the system clock.
    clock.now = get_system_time()

    [message] = deliver_mail(resources)

    assert (message.recipient, get_one_time_password(message)) == ("ann@example.com", password)


def test_worker_refuses_to_start_without_smtp_settings(run_command):
    result = run_command(["worker"], SMTP_HOST=None)

    assert "Set SMTP_HOST and MAIL_FROM" in result.output


def test_worker_refuses_to_send_credentials_without_tls(run_command):
    result = run_command(
        ["worker"],
        SMTP_HOST="127.0.0.1",
        MAIL_FROM="haulbook@example.com",
        SMTP_SECURITY="none",
        SMTP_USERNAME="haulbook",
    )

    assert "SMTP_USERNAME needs SMTP_SECURITY" in result.output


def test_create_operator_refuses_an_email_in_use(run_command):
    run_command(CREATE_OPERATOR)

    result = run_command(CREATE_OPERATOR)

    assert result.output == "Error: email ann@example.com is in use\n"


def test_create_operator_refuses_an_unknown_time_zone(run_command):
    result = run_command([*CREATE_OPERATOR, "--timezone=Sydney"])

    assert "time zone must be an IANA name" in result.output


@pytest.mark.parametrize(
    ("setting", "value"),
    [
        ("SECRET_KEY", None),
        ("STORAGE_URL", "unknown://files"),
        ("TRUSTED_PROXIES", '["proxy"]'),
        ("DATABASE_URL", "postgresql:///haulbook?host={directory}"),
        ("REDIS_URL", "unix://{directory}/missing.sock"),
    ],
)
def test_start_up_problem_is_one_line_that_names_the_setting(run_command, tmp_path, setting, value):
    result = run_command(CREATE_OPERATOR, **{setting: value and value.format(directory=tmp_path)})

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert setting in line


def test_list_setting_that_is_not_json_is_reported_in_one_line(run_command):
    result = run_command(CREATE_OPERATOR, TRUSTED_PROXIES="127.0.0.1")

    [line] = result.output.splitlines()
    assert "trusted_proxies" in line


def test_command_refuses_a_database_at_another_migration(run_command, outdated_schema):
    result = run_command(CREATE_OPERATOR)

    assert "Run `haulbook migrate`" in result.output


def test_migrate_needs_only_the_database_url(run_command):
    result = run_command(["migrate"], SECRET_KEY=None, REDIS_URL=None, STORAGE_URL=None)

    assert result.exit_code == 0


def test_openapi_needs_no_database(run_command):
    result = run_command(["openapi"], DATABASE_URL=None)

    assert "/sync" in json.loads(result.output)["paths"]
