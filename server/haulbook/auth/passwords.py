from threading import BoundedSemaphore

from passlib.context import CryptContext

# Each Argon2 hash takes 64 MiB.
MAX_CONCURRENT_HASHES = 4

_crypt_context = CryptContext(schemes=["argon2"])
_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


def hash_password(password: str) -> str:
    with _hash_semaphore:
        return _crypt_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails in the same time, so timing reveals no account."""
    with _hash_semaphore:
        return _crypt_context.verify(password, password_hash)
