from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from pydantic import NameEmail

from haulbook.core.errors import ConfigurationError
from haulbook.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Message:
    """A plain-text e-mail."""

    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server is unreachable or did not accept the message."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server works, but refused this message's recipient."""


class MailSender(Protocol):
    def send_message(self, message: Message) -> None:
        """Return once the message is accepted, or raise `MailDeliveryError`."""


class SmtpSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_message(self, message: Message) -> None:
        settings = self._settings
        if not settings.smtp_host or not settings.mail_from:
            raise MailDeliveryError("SMTP_HOST or MAIL_FROM is not set")
        password = settings.smtp_password
        try:
            aiosmtplib.send_sync(
                _build_mime_message(message, sender=settings.mail_from),
                recipients=[message.recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                # The default, None, falls back to plain text when STARTTLS is not offered.
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise RecipientRefusedError(str(error)) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(str(error)) from error


def check_smtp_settings(settings: Settings) -> None:
    if not settings.smtp_host or not settings.mail_from:
        raise ConfigurationError(
            "Set SMTP_HOST and MAIL_FROM, which the worker needs to send mail."
        )
    if settings.smtp_username and settings.smtp_security == "none":
        raise ConfigurationError("SMTP_USERNAME needs SMTP_SECURITY starttls or tls, got none.")


def _build_mime_message(message: Message, *, sender: NameEmail) -> EmailMessage:
    sender_address = Address(sender.name, addr_spec=sender.email)
    mime_message = EmailMessage()
    mime_message["From"] = sender_address
    mime_message["To"] = message.recipient
    mime_message["Subject"] = _sanitize_header(message.subject)
    mime_message["Date"] = formatdate(usegmt=True)
    mime_message["Message-ID"] = make_msgid(domain=sender_address.domain)
    mime_message["Auto-Submitted"] = "auto-generated"
    mime_message.set_content(message.body, cte="quoted-printable")
    return mime_message


def _sanitize_header(text: str) -> str:
    """Remove line breaks, and split "=?", which would be decoded as an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")
