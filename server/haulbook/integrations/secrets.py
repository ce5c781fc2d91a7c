"""API keys, which are stored hashed, and other systems' secrets, which are stored encrypted."""

import base64
import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet, InvalidToken

from haulbook.core.outbound import OutboundError
from haulbook.settings import Settings

API_KEY_PREFIX = "hbk_"


def generate_api_key() -> str:
    return API_KEY_PREFIX + secrets.token_urlsafe(32)


def hash_api_key(api_key: str) -> str:
    return hashlib.sha256(api_key.encode()).hexdigest()


def encrypt_secret(settings: Settings, secret: str) -> str:
    return _create_cipher(settings).encrypt(secret.encode()).decode()


def decrypt_secret(settings: Settings, encrypted_secret: str) -> str:
    try:
        return _create_cipher(settings).decrypt(encrypted_secret).decode()
    except InvalidToken as error:
        detail = "The stored secret was encrypted with another SECRET_KEY"
        raise OutboundError("secret_unreadable", detail) from error


def _create_cipher(settings: Settings) -> Fernet:
    secret_key = settings.secret_key.get_secret_value().encode()
    key = hmac.digest(secret_key, b"integration-secrets", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
