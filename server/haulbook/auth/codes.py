"""One-time passwords and reset codes.

Each is derived from a random seed and SECRET_KEY. Queued mail stores only the seed, so the database
holds nothing readable, and a retry delivers the same code as the first attempt.
"""

import hmac
import secrets
import string
from datetime import timedelta

from pydantic import SecretStr

ONE_TIME_PASSWORD_LIFETIME = timedelta(days=7)
# Omits the characters that are misread when typed from an e-mail: 0, o, 1, i and l.
ONE_TIME_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
ONE_TIME_PASSWORD_HASH_PREFIX = "hmac-sha256:"
RESET_CODE_LIFETIME = timedelta(minutes=30)
RESET_CODE_LENGTH = 8


def generate_seed() -> str:
    return secrets.token_hex(16)


def derive_one_time_password(seed: str, secret_key: SecretStr) -> str:
    digest = _compute_digest(f"one-time-password:{seed}", secret_key)
    text = _encode_digest(digest, alphabet=ONE_TIME_PASSWORD_ALPHABET, length=12)
    return f"{text[:4]}-{text[4:8]}-{text[8:]}"


def hash_one_time_password(password: str, secret_key: SecretStr) -> str:
    """Keyed instead of slow, so that an import can invite hundreds of users in one request."""
    digest = _compute_digest(f"one-time-password-hash:{password}", secret_key)
    return ONE_TIME_PASSWORD_HASH_PREFIX + digest.hex()


def derive_reset_code(seed: str, secret_key: SecretStr) -> str:
    digest = _compute_digest(f"reset-code:{seed}", secret_key)
    return _encode_digest(digest, alphabet=string.digits, length=RESET_CODE_LENGTH)


def hash_reset_code(code: str, secret_key: SecretStr) -> str:
    """Keyed, because an unkeyed hash of a short code can be reversed by trying every code."""
    return _compute_digest(f"reset-code-hash:{code}", secret_key).hex()


def _compute_digest(text: str, secret_key: SecretStr) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), text.encode(), "sha256")


def _encode_digest(digest: bytes, *, alphabet: str, length: int) -> str:
    number = int.from_bytes(digest)
    characters = []
    for _ in range(length):
        number, index = divmod(number, len(alphabet))
        characters.append(alphabet[index])
    return "".join(characters)
