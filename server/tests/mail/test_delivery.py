from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from haulbook.core.models import load_metadata
from haulbook.mail.sender import MailDeliveryError, Message, SmtpSender
from haulbook.mail.tasks import get_retry_delay, send_pending_mail
from tests.builders.api import get_json
from tests.builders.mail import deliver_mail, get_one_time_password, request_reset_code
from tests.builders.users import INVITED_EMAIL, get_user, invite_user


def dump_database(resources):
    with resources.engine.connect() as connection:
        tables = load_metadata().tables.values()
        return str([connection.execute(select(table)).all() for table in tables])


@pytest.fixture
def delayed_user(admin_client, smtp_server, smtp_resources):
    """A user whose invitation has failed once, with the SMTP server still down."""
    user = invite_user(admin_client)
    smtp_server.stop()
    send_pending_mail(smtp_resources)
    return user


def test_invitation_is_delivered_once(admin_client, smtp_server, smtp_resources, clock):
    invite_user(admin_client)

    send_pending_mail(smtp_resources)
    clock.advance(hours=1)
    send_pending_mail(smtp_resources)

    assert [message["To"] for message in smtp_server.messages] == [INVITED_EMAIL]


def test_outage_shows_on_the_user(admin_client, delayed_user):
    assert get_user(admin_client, delayed_user["id"])["mailProblem"] == "delayed"


@pytest.mark.usefixtures("delayed_user")
def test_outage_shows_in_the_mail_status(admin_client):
    assert get_json(admin_client, "/users/mail-status")["delayedCount"] == 1


@pytest.mark.usefixtures("delayed_user")
def test_mail_status_omits_another_operators_mail(create_client, other_fleet):
    assert get_json(create_client(other_fleet.admin), "/users/mail-status")["delayedCount"] == 0


def test_stopped_worker_shows_in_the_mail_status(admin_client, clock):
    invite_user(admin_client)

    clock.advance(minutes=2)

    assert get_json(admin_client, "/users/mail-status")["delayedCount"] == 1


@pytest.mark.usefixtures("delayed_user")
@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_mail_is_retried_after_its_backoff(
    smtp_server, smtp_resources, clock, elapsed_seconds, expected_count
):
    smtp_server.start()
    clock.advance(seconds=elapsed_seconds)

    send_pending_mail(smtp_resources)

    assert len(smtp_server.messages) == expected_count


@pytest.mark.parametrize(("failure_count", "seconds"), [(1, 30), (3, 120), (6, 900), (700, 900)])
def test_retry_delay_doubles_up_to_fifteen_minutes(failure_count, seconds):
    assert get_retry_delay(failure_count) == timedelta(seconds=seconds)


def test_refused_address_shows_on_the_user(admin_client, smtp_server, smtp_resources):
    smtp_server.refused_recipients.add(INVITED_EMAIL)
    user = invite_user(admin_client)

    send_pending_mail(smtp_resources)

    assert get_user(admin_client, user["id"])["mailProblem"] == "address_refused"


def test_refused_address_delays_no_other_mail(admin_client, smtp_server, smtp_resources, clock):
    smtp_server.refused_recipients.add(INVITED_EMAIL)
    invite_user(admin_client)
    clock.advance(seconds=1)
    invite_user(admin_client, email="jack@example.com")

    send_pending_mail(smtp_resources)

    assert [message["To"] for message in smtp_server.messages] == ["jack@example.com"]


def test_expired_invitation_is_not_sent(admin_client, resources, clock):
    invite_user(admin_client)

    clock.advance(days=7)

    assert deliver_mail(resources) == []


def test_parallel_workers_send_each_message_once(admin_client, resources):
    emails = [f"driver{index}@example.com" for index in range(6)]
    for email in emails:
        invite_user(admin_client, email=email)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_pending_mail, [resources] * 3))

    assert sorted(message.recipient for message in resources.mail_sender.messages) == emails


def test_mail_of_a_crashed_worker_is_sent_after_its_lease(admin_client, resources, clock):
    invite_user(admin_client)
    crashing_sender = Mock(send_message=Mock(side_effect=SystemExit))
    with pytest.raises(SystemExit):
        send_pending_mail(replace(resources, mail_sender=crashing_sender))

    clock.advance(minutes=5)

    assert len(deliver_mail(resources)) == 1


def test_database_never_holds_the_one_time_password(admin_client, resources):
    invite_user(admin_client)
    dump_while_queued = dump_database(resources)

    [message] = deliver_mail(resources)

    assert get_one_time_password(message) not in dump_while_queued + dump_database(resources)


def test_database_does_not_hold_the_reset_code(client, fleet, resources):
    code = request_reset_code(client, fleet.driver.email)

    assert code not in dump_database(resources)


def test_default_security_refuses_a_server_without_starttls(smtp_settings):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        SmtpSender(smtp_settings).send_message(Message(INVITED_EMAIL, "Subject", "Body"))


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Zoë\r\nBcc: jack@example.com", "Zoë Bcc: jack@example.com"),
        ("=?utf-8?q?a=0ABcc:_b?=", "= ?utf-8?q?a=0ABcc:_b?="),
    ],
)
def test_subject_stays_one_header(smtp_server, smtp_resources, subject, expected_subject):
    smtp_resources.mail_sender.send_message(Message(INVITED_EMAIL, subject, "Body"))

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == (expected_subject, None)


def test_name_stays_text_in_the_body(admin_client, smtp_server, smtp_resources):
    invite_user(admin_client, name="<b>Zoë</b> {password}")

    send_pending_mail(smtp_resources)

    [message] = smtp_server.messages
    assert message.get_content_type() == "text/plain"
    assert "Hi <b>Zoë</b> {password}," in message.get_content()
