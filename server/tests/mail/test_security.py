import ssl
from datetime import UTC, datetime
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from haulbook.mail.sender import MailDeliveryError, Message, SmtpSender

MESSAGE = Message("jo@example.com", "Subject", "Body")
USERNAME = "haulbook"
PASSWORD = "pässword of the mailbox"

pytestmark = [
    pytest.mark.parametrize("security", ["starttls", "tls"]),
    # aiosmtpd warns about its own deprecated attribute, and does not recognise implicit TLS.
    pytest.mark.filterwarnings("ignore:Session.login_data", "ignore:Requiring AUTH"),
]


def write_certificate(path, address):
    """Write a self-signed certificate for the IP `address`, followed by its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(address))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_format = serialization.PrivateFormat.PKCS8
    private_bytes = key.private_bytes(pem, key_format, serialization.NoEncryption())
    path.write_bytes(certificate.public_bytes(pem) + private_bytes)


def authenticate_client(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def secure_server(smtp_server, security, tmp_path, monkeypatch):
    """Return a function that restarts `smtp_server` so that it refuses unencrypted mail."""

    def secure_server(*, certified_address="127.0.0.1", is_trusted=True, **options):
        certificate_path = tmp_path / "certificate.pem"
        write_certificate(certificate_path, certified_address)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path)
        if security == "tls":
            options |= {"ssl_context": tls_context, "auth_require_tls": False}
        else:
            options |= {"tls_context": tls_context, "require_starttls": True}
        smtp_server.stop()
        smtp_server.start(authenticator=authenticate_client, **options)

    return secure_server


@pytest.fixture
def send_message(smtp_settings, security):
    def send_message(*, password=None):
        changes = {"smtp_security": security}
        if password:
            changes |= {"smtp_username": USERNAME, "smtp_password": SecretStr(password)}
        SmtpSender(smtp_settings.model_copy(update=changes)).send_message(MESSAGE)

    return send_message


def test_message_is_delivered(smtp_server, secure_server, send_message):
    secure_server()

    send_message()

    assert [message["To"] for message in smtp_server.messages] == [MESSAGE.recipient]


def test_message_is_delivered_after_authentication(smtp_server, secure_server, send_message):
    secure_server(auth_required=True)

    send_message(password=PASSWORD)

    assert [message["To"] for message in smtp_server.messages] == [MESSAGE.recipient]


def test_wrong_password_is_a_delivery_error(secure_server, send_message):
    secure_server(auth_required=True)

    with pytest.raises(MailDeliveryError, match="535"):
        send_message(password="wrong")


def test_untrusted_certificate_is_refused(secure_server, send_message):
    secure_server(is_trusted=False)

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message()


def test_certificate_of_another_host_is_refused(secure_server, send_message):
    secure_server(certified_address="127.0.0.2")

    with pytest.raises(MailDeliveryError, match="mismatch"):
        send_message()
